import { z } from "zod";

export const JOIN_CODE_LENGTH = 6;
const JOIN_CODE_ALPHABET = "ABCDEFGHIJKLMNOPQRSTUVWXYZ23456789";
const JOIN_LINK_PREFIX = "attacca://join/";
const JOIN_LINK_PATTERN = new RegExp(`${JOIN_LINK_PREFIX}([\\w-]*)`, "i");

export const joinCodeSchema = z.string().regex(new RegExp(`^[${JOIN_CODE_ALPHABET}]{${JOIN_CODE_LENGTH}}$`));

/** `getRandomIndex` returns an integer from 0 to `length - 1`. */
export function generateJoinCode(getRandomIndex: (length: number) => number): string {
  return Array.from({ length: JOIN_CODE_LENGTH }, () =>
    JOIN_CODE_ALPHABET.charAt(getRandomIndex(JOIN_CODE_ALPHABET.length)),
  ).join("");
}

export function createJoinLink(code: string): string {
  return JOIN_LINK_PREFIX + code;
}

/**
 * Converts typed or pasted text to the code alphabet. Text that contains a join link yields the link's code.
 * The result has any length: truncating it could turn unrelated text into a valid code.
 */
export function normalizeJoinCode(text: string): string {
  return (JOIN_LINK_PATTERN.exec(text)?.[1] ?? text)
    .normalize("NFKC") // East Asian keyboards type full-width letters and digits.
    .toUpperCase()
    .replaceAll("0", "O")
    .replaceAll("1", "I")
    .replace(new RegExp(`[^${JOIN_CODE_ALPHABET}]`, "g"), "");
}

/** Returns the complete join code in `text`, or `null` if there is none. */
export function parseJoinCode(text: string): string | null {
  return joinCodeSchema.safeParse(normalizeJoinCode(text)).data ?? null;
}

/** Splits a code into two groups that are easy to read aloud: "K7M 4QX". */
export function formatJoinCode(code: string): string {
  const groupLength = JOIN_CODE_LENGTH / 2;
  return `${code.slice(0, groupLength)} ${code.slice(groupLength)}`.trim();
}
