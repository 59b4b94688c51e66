import { execFileSync } from "node:child_process";

import { copyPdfjsFiles, EXPO_ENVIRONMENT, PREVIEW_DIRECTORY } from "./preview-files";

copyPdfjsFiles();
execFileSync(process.execPath, [require.resolve("expo/bin/cli"), "export", "--platform", "web", "--no-minify"], {
  cwd: PREVIEW_DIRECTORY,
  env: EXPO_ENVIRONMENT,
  stdio: "inherit",
});
