import concurrently from "concurrently";
import { networkInterfaces } from "node:os";

import { EXPO_OFFLINE_ENVIRONMENT } from "./expo-cli";
import { PROJECT_DIRECTORY } from "./paths";
import { copyPdfjsFiles } from "./pdfjs-files";

/** The port that a development build and the preview expect on the host that serves them. */
const SYNC_SERVER_PORT = 8787;
const METRO_PORT = 8081;
const PREVIEW_PORT = 8082;

function getLocalNetworkAddress(): string {
  const addresses = Object.values(networkInterfaces()).flatMap((entries) => entries ?? []);
  return addresses.find(({ family, internal }) => family === "IPv4" && !internal)?.address ?? "localhost";
}

const host = getLocalNetworkAddress();
console.log(`
  Browser preview  http://localhost:${PREVIEW_PORT}  (with sample scores: http://localhost:${PREVIEW_PORT}/?samples=1)
  Metro            http://${host}:${METRO_PORT}  (enter this in a phone's development build)
  Sync server      ws://${host}:${SYNC_SERVER_PORT}

  Ctrl-C stops all three.
`);

copyPdfjsFiles();
const { result } = concurrently(
  [
    { name: "server", command: "tsx server/main.ts", env: { PORT: SYNC_SERVER_PORT } },
    { name: "metro", command: `expo start --dev-client --port ${METRO_PORT}`, env: EXPO_OFFLINE_ENVIRONMENT },
    { name: "preview", command: `expo start dev/preview --port ${PREVIEW_PORT}`, env: EXPO_OFFLINE_ENVIRONMENT },
  ],
  { cwd: PROJECT_DIRECTORY, killOthersOn: ["failure", "success"] },
);
result.catch(() => (process.exitCode = 1));
