import { execFileSync, spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

const outputDirectory = mkdtempSync(path.join(tmpdir(), "attacca-server-"));
const bundlePath = path.join(outputDirectory, "server.cjs");

/** Runs the bundle where no node_modules can be resolved, and returns its first log record. */
async function startBundle(environment) {
  const child = spawn(process.execPath, [bundlePath], { env: { BIND_ADDRESS: "127.0.0.1", ...environment } });
  const exitCode = once(child, "exit").then(([code]) => code);
  return { child, exitCode, logRecord: JSON.parse((await once(child.stdout, "data"))[0]) };
}

beforeAll(() => execFileSync("npm", ["run", "server:build", "--", bundlePath], { stdio: "pipe" }));
afterAll(() => rmSync(outputDirectory, { recursive: true }));

test("the bundle serves on Node alone until SIGTERM", async () => {
  const { child, exitCode, logRecord } = await startBundle({ PORT: "0" });
  const response = await fetch(`http://127.0.0.1:${logRecord.port}/healthz`).finally(() => child.kill("SIGTERM"));

  expect(response.status).toBe(200);
  expect(await exitCode).toBe(0);
});

test("the bundle names an invalid variable and fails", async () => {
  const { exitCode, logRecord } = await startBundle({ PORT: "http" });

  expect(logRecord.msg).toContain("PORT");
  expect(await exitCode).toBe(1);
});
