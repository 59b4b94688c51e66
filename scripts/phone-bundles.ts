import { readdirSync, readFileSync, statSync } from "node:fs";
import { join } from "node:path";

import { runExpo } from "@dev/expo-cli";
import { PROJECT_DIRECTORY } from "@dev/paths";

const OUTPUT_DIRECTORY = join(PROJECT_DIRECTORY, "dist/phone");
const PLATFORMS = ["ios", "android"];
/** These bundles are only inspected, and the reserved domain never resolves. */
const SYNC_SERVER_URL = "wss://sync.invalid";

export interface BundledModule {
  /** Relative to the project's root. */
  path: string;
  source: string;
}

export interface PhoneBundle {
  platform: string;
  byteCount: number;
  modules: BundledModule[];
}

function readBundle(platform: string): PhoneBundle {
  const directory = join(OUTPUT_DIRECTORY, "_expo/static/js", platform);
  const fileName = readdirSync(directory).find((name) => !name.endsWith(".map"));
  const bundlePath = join(directory, String(fileName));
  const sourceMap: { sources: string[]; sourcesContent: (string | null)[] } = JSON.parse(
    readFileSync(`${bundlePath}.map`, "utf8"),
  );
  const modules = sourceMap.sources.map((path, index) => ({
    path: path.replace(/^\//, ""),
    source: sourceMap.sourcesContent[index] ?? "",
  }));
  return { platform, byteCount: statSync(bundlePath).size, modules };
}

/** Makes the release bundles, and lists their modules from the source maps. */
export function exportPhoneBundles(): PhoneBundle[] {
  const platformArguments = PLATFORMS.flatMap((platform) => ["--platform", platform]);
  // Hermes's compiler ships no binary for Linux on Arm.
  const bytecodeArguments = process.platform === "linux" && process.arch !== "x64" ? ["--no-bytecode"] : [];
  runExpo(["export", ...platformArguments, ...bytecodeArguments, "--source-maps", "--output-dir", OUTPUT_DIRECTORY], {
    EXPO_PUBLIC_SYNC_SERVER_URL: SYNC_SERVER_URL,
  });
  return PLATFORMS.map(readBundle);
}

/** Returns each bundled package's directory, relative to the project's root, by its name. */
export function getPackageDirectories(bundles: PhoneBundle[]): Map<string, string> {
  const matches = bundles.flatMap(({ modules }) =>
    modules.map(({ path }) => /^(?:.*\/)?node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(path)),
  );
  return new Map(matches.flatMap((match) => (match?.[1] ? [[match[1], match[0]]] : [])));
}
