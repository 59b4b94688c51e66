import { z } from "zod";

/** Converts the data of one format version to the next. */
export type Migration = (data: unknown) => unknown;

export interface RecordFormat<Data> {
  schema: z.ZodType<Data>;
  /** `migrations[n]` converts version n + 1 to n + 2, so the current version is one more than their count. */
  migrations: readonly Migration[];
}

export type DecodedRecord<Data> = { status: "valid"; data: Data } | { status: "invalid" | "newer-version" };

const envelopeSchema = z.object({ version: z.int().positive(), data: z.unknown() });

function getCurrentVersion(format: RecordFormat<unknown>): number {
  return format.migrations.length + 1;
}

/** Throws if `data` fails the schema, so that nothing is stored that could not be read back. */
export function encodeRecord<Data>(format: RecordFormat<Data>, data: Data): string {
  return JSON.stringify({ version: getCurrentVersion(format), data: format.schema.parse(data) });
}

export function decodeRecord<Data>(format: RecordFormat<Data>, text: string): DecodedRecord<Data> {
  try {
    const { version, data } = envelopeSchema.parse(JSON.parse(text));
    if (version > getCurrentVersion(format)) return { status: "newer-version" };
    const migratedData = format.migrations.slice(version - 1).reduce((current, migrate) => migrate(current), data);
    return { status: "valid", data: format.schema.parse(migratedData) };
  } catch {
    return { status: "invalid" };
  }
}
