// A server process with the converter of standInProcess.js.
import { openDatabase } from "../../../server/src/database.js";
import { createApp, readConfig, runServer } from "../../../server/src/index.js";
import { createLogger } from "../../../server/src/logger.js";
import { createConverterPool } from "../../../server/src/worker/converterPool.js";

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
