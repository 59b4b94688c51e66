import pino from "pino";

import { parseConfig } from "./config";
import { startSyncServer } from "./sync-server";

const logger = pino();

async function runServer(): Promise<void> {
  const config = parseConfig(process.env);
  logger.level = config.LOG_LEVEL;
  const server = await startSyncServer(config, logger);
  const stopSignal = new Promise<NodeJS.Signals>((resolve) => process.on("SIGINT", resolve).on("SIGTERM", resolve));
  logger.info({ port: server.port }, "Listening");
  logger.info({ signal: await stopSignal }, "Shutting down");
  await server.stop();
}

runServer().catch((error: Error) => {
  logger.fatal(error.message);
  process.exitCode = 1;
});
