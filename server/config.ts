import { z } from "zod";

function createIntegerSchema(minimum: number, maximum: number, defaultValue: number): z.ZodType<number> {
  return z.coerce.number().int().min(minimum).max(maximum).default(defaultValue);
}

const configSchema = z.object({
  /** 0 takes any free port. */
  PORT: createIntegerSchema(0, 65_535, 8787),
  /** The default is every interface, so that a phone on the same network reaches a development server. */
  BIND_ADDRESS: z.union([z.ipv4(), z.ipv6()], "Invalid IP address").optional(),
  /** The number of proxies in front of the server that each append to X-Forwarded-For. */
  TRUSTED_PROXY_COUNT: createIntegerSchema(0, 10, 0),
  /** Per address in 10 minutes. An orchestra of 100 behind one router can mistype the code three times each. */
  MAX_FAILED_JOINS: createIntegerSchema(1, 1e9, 300),
  /** Per address in 10 minutes. */
  MAX_NEW_SESSIONS: createIntegerSchema(1, 1e9, 120),
  LOG_LEVEL: z.enum(["debug", "info", "warn", "error", "silent"]).default("info"),
});

export type ServerConfig = z.infer<typeof configSchema>;

/** Throws an error that names each invalid variable. An empty variable counts as unset. */
export function parseConfig(environment: Record<string, string | undefined>): ServerConfig {
  const setVariables = Object.entries(environment).filter(([, value]) => value?.trim());
  const result = configSchema.safeParse(Object.fromEntries(setVariables));
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => `${path.join(".")}: ${message}`);
  throw new Error(`Invalid configuration. ${problems.join("; ")}`);
}
