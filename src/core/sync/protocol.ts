import { z } from "zod";

import { metronomeSettingsSchema } from "@/core/metronome/metronome-settings";
import { practicePlanSchema } from "@/core/metronome/practice-plan";
import { progressSchema } from "@/core/metronome/scheduled-state";

import { joinCodeSchema } from "./join-code";

/** This long without a frame is a drop, on either side. */
export const DROP_TIMEOUT_MS = 10_000;
/** From the leader's last frame until the session ends. */
export const LEADER_TIMEOUT_MS = 30_000;
/** From a member's last frame until its token is revoked. */
export const MEMBER_TIMEOUT_MS = 60_000;
export const TOKEN_LIFETIME_MS = 12 * 60 * 60_000;

export const SESSION_NOT_FOUND_MESSAGE = "Session not found";

const roleSchema = z.enum(["leader", "member"]);
const endReasonSchema = z.enum(["leader-ended", "leader-timeout", "expired", "server-shutdown"]);
const errorReasonSchema = z.enum([
  "session-not-found",
  "invalid-token",
  "not-leader",
  "invalid-message",
  "rate-limited",
]);
const shortStringSchema = z.string().max(64);
const pingIdSchema = z.union([z.number(), shortStringSchema]);

const settingsShape = metronomeSettingsSchema.shape;
const stateMessageSchema = z
  .object({
    type: z.literal("state"),
    bpm: settingsShape.bpm,
    beats: settingsShape.beatsPerBar,
    unit: settingsShape.beatUnit,
    subdivision: settingsShape.subdivision,
    accents: settingsShape.accents,
    /** Not an enum: the leader's app may be newer and have more sounds. */
    soundId: shortStringSchema,
    running: z.boolean(),
    /** The bound keeps bar arithmetic finite on every member. */
    startAt: z.number().min(Number.MIN_SAFE_INTEGER).max(Number.MAX_SAFE_INTEGER),
    practice: practicePlanSchema.optional(),
    progress: progressSchema.optional(),
  })
  .refine(({ accents, beats }) => accents.length === beats, { path: ["accents"], error: "Expected one per beat" });

/** A malformed `code` or `token` is a wrong one, which has its own error, so both are plain strings here. */
const clientMessageSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("host") }),
  z.object({ type: z.literal("join"), code: z.string() }),
  z.object({ type: z.literal("resume"), code: z.string(), token: z.string() }),
  z.object({ type: z.literal("ping"), id: pingIdSchema }),
  stateMessageSchema,
  z.object({ type: z.literal("end") }),
  z.object({ type: z.literal("leave") }),
]);

const serverMessageSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("hosted"), code: joinCodeSchema, token: z.string() }),
  z.object({ type: z.literal("joined"), token: z.string() }),
  z.object({ type: z.literal("resumed"), role: roleSchema }),
  z.object({ type: z.literal("pong"), id: pingIdSchema, serverTime: z.number() }),
  stateMessageSchema,
  z.object({ type: z.literal("members"), count: z.int().min(0) }),
  z.object({ type: z.literal("ended"), reason: endReasonSchema }),
  z.object({ type: z.literal("error"), reason: errorReasonSchema, message: z.string() }),
]);

export type Role = z.infer<typeof roleSchema>;
export type EndReason = z.infer<typeof endReasonSchema>;
export type ErrorReason = z.infer<typeof errorReasonSchema>;
export type PingId = z.infer<typeof pingIdSchema>;
export type StateMessage = z.infer<typeof stateMessageSchema>;
export type ClientMessage = z.infer<typeof clientMessageSchema>;
export type ServerMessage = z.infer<typeof serverMessageSchema>;

/** The message without its unknown fields, or the reason why the frame is invalid. */
type ParseResult<Message> = { message: Message; problem?: undefined } | { message: null; problem: string };

function parseMessage<Message>(schema: z.ZodType<Message>, text: string): ParseResult<Message> {
  try {
    return { message: schema.parse(JSON.parse(text)) };
  } catch (error) {
    const issue = error instanceof z.ZodError ? error.issues[0] : undefined;
    const problem = issue ? `${issue.path.join(".") || "message"}: ${issue.message}` : "The frame is not valid JSON";
    return { message: null, problem };
  }
}

export function parseClientMessage(text: string): ParseResult<ClientMessage> {
  return parseMessage(clientMessageSchema, text);
}

/** Returns `null` for an invalid frame, which can be a message of a newer server. */
export function parseServerMessage(text: string): ServerMessage | null {
  return parseMessage(serverMessageSchema, text).message;
}
