import { buildSync } from "esbuild";
import path from "node:path";

const projectDirectory = path.resolve(__dirname, "..");
const outputPath = process.argv[2] ?? path.join(projectDirectory, "server/dist/server.cjs");

buildSync({
  entryPoints: [path.join(projectDirectory, "server/main.ts")],
  outfile: outputPath,
  bundle: true,
  platform: "node",
  target: "node20",
  logLevel: "info",
});
