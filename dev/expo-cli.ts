import { execFileSync } from "node:child_process";

import { PROJECT_DIRECTORY } from "./paths";

/** With these variables the Expo CLI contacts no Expo service. */
export const EXPO_OFFLINE_ENVIRONMENT = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };

/** Runs the Expo CLI in the project's root and returns its output. Throws, with its errors, if it fails. */
export function runExpo(cliArguments: string[], environment: Record<string, string> = {}): string {
  return execFileSync(process.execPath, [require.resolve("expo/bin/cli"), ...cliArguments], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, ...EXPO_OFFLINE_ENVIRONMENT, ...environment },
    encoding: "utf8",
    stdio: "pipe",
  });
}
