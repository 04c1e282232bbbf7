// A server process with the converter of standInProcess.js.
import { openDatabase } from "../src/database.js";
import { createApp, readConfig, runServer } from "../src/index.js";
import { createLogger } from "../src/logger.js";
import { createConverterPool } from "../src/worker/converterPool.js";

const config = readConfig(process.env);
const logger = createLogger(config.LOG_LEVEL);
const dependencies = {
  config,
  logger,
  database: await openDatabase(config.DATABASE_URL, logger),
  converter: await createConverterPool({
    moduleUrl: new URL("./standInProcess.js", import.meta.url),
    processCount: config.WORKER_COUNT,
    logger,
  }),
};
await runServer(await createApp(dependencies), dependencies);
