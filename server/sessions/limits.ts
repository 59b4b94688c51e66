/** A `state` with a practice plan is about 500 bytes. */
export const MAX_MESSAGE_BYTES = 4_096;

export const FRAME_RATE_WINDOW_MS = 5_000;
/** The app's peak is about 125: 20 pings and 5 states a second. */
export const MAX_FRAMES_PER_WINDOW = 1_000;

/** How long a socket may stay open without hosting, joining or resuming. */
export const JOIN_TIMEOUT_MS = 30_000;

/** The state in effect and the pending ones. The app has two or three at a time. */
export const MAX_STORED_STATES = 256;

/** Bytes queued for a receiver that has stopped reading. Holds the longest replay of pending states. */
export const MAX_SEND_BUFFER_BYTES = 256 * 1_024;

export const MEMBER_COUNT_INTERVAL_MS = 250;
