export type CancelTimer = () => void;

export interface ServerClock {
  /** The shared clock of the protocol. */
  getMonotonicTimeMs(): number;
  startTimeout(callback: () => void, delayMs: number): CancelTimer;
}

export interface SecretSource {
  createJoinCode(): string;
  createToken(): string;
}

/** Counts attempts of one kind per client address. */
export interface AddressLimit {
  isExhausted(address: string): boolean;
  recordAttempt(address: string): void;
}

export interface EventLogger {
  /** `fields` never holds a join code, a token or an address. */
  info(fields: Record<string, string | number>, message: string): void;
}

/** Everything the session logic takes from its host, so that it runs on Node, in a browser and in simulated time. */
export interface SyncHubDependencies {
  clock: ServerClock;
  secrets: SecretSource;
  failedJoinLimit: AddressLimit;
  newSessionLimit: AddressLimit;
  logger: EventLogger;
}
