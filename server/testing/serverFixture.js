import { after, afterEach } from "node:test";
import { Logger as QueueLogger, runOnce } from "graphile-worker";
import { createStandInConverter } from "../../dev/server/testing/standInConverter.js";
import { PAGE_TASK } from "../src/conversions/backlog.js";
import { openDatabase } from "../src/database.js";
import { createApp, readConfig } from "../src/index.js";
import { createLogger } from "../src/logger.js";
import { processPage } from "../src/worker/processPage.js";
import { sweepDatabase } from "../src/worker/sweeper.js";
import { startWorker } from "../src/worker/worker.js";
import { createApiClient } from "./apiClient.js";
import { startServerProcess } from "./serverProcess.js";
import { countStoredRows, createTestDatabase } from "./testDatabase.js";

/** The request fields that the fixture's default verifier accepts. */
export const PREMIUM_FIELDS = { billingPlatform: "apple", purchaseToken: "valid-token" };

/** Creates one database for a test file. After each test, its servers stop and its rows go. */
export async function createServerFixture() {
  const { url: databaseUrl, drop } = await createTestDatabase();
  const silentLogger = createLogger("silent");
  const database = await openDatabase(databaseUrl, silentLogger);
  const cleanups = [];

  afterEach(async () => {
    for (const cleanup of cleanups.splice(0).reverse()) await cleanup();
    await database.query(`
      DELETE FROM jobs; DELETE FROM free_slots; DELETE FROM heartbeats;
      SELECT graphile_worker.complete_jobs(array(SELECT id FROM graphile_worker.jobs))`);
  });
  after(async () => {
    await database.end();
    await drop();
  });

  /** Starts the API on loopback. Its jobs run only through `processPages` or `startWorker`. */
  async function startServer({ settings, onRecognize, verifyPurchase } = {}) {
    const logLines = [];
    const logger = createLogger("debug", { write: (line) => logLines.push(line) });
    const config = readConfig({ DATABASE_URL: databaseUrl, WORKER_COUNT: 1, ...settings });
    const dependencies = {
      config,
      logger,
      database: await openDatabase(config.DATABASE_URL, logger),
      converter: createStandInConverter(onRecognize),
      verifyPurchase:
        verifyPurchase ?? (async (proof) => proof.purchaseToken === PREMIUM_FIELDS.purchaseToken),
    };
    cleanups.push(() => dependencies.database.end());
    const app = await createApp(dependencies);
    cleanups.push(() => app.close());
    const url = await app.listen({ host: "127.0.0.1", port: 0 });

    return {
      app,
      url,
      database: dependencies.database,
      api: createApiClient(url),
      logLines,
      startWorker: () => cleanups.push(startWorker(dependencies).stop),
      /** Runs the queued tasks, one at a time, in the queue's order. */
      processPages: () =>
        runOnce({
          pgPool: dependencies.database,
          taskList: { [PAGE_TASK]: (pageKey) => processPage(dependencies, pageKey) },
          logger: new QueueLogger(() => () => {}),
          noHandleSignals: true,
        }),
    };
  }

  async function startProcess(entryUrl) {
    const server = await startServerProcess(entryUrl, {
      DATABASE_URL: databaseUrl,
      WORKER_COUNT: 1,
    });
    cleanups.push(() => server.stop("SIGKILL"));
    return { ...server, api: createApiClient(server.url) };
  }

  /** The server reads only the database's clock, so this moves the stored times back instead. */
  async function advanceClock(durationMs) {
    const interval = `${durationMs} milliseconds`;
    await database.query("UPDATE jobs SET expires_at = expires_at - $1::interval", [interval]);
    await database.query("UPDATE heartbeats SET expires_at = expires_at - $1::interval", [
      interval,
    ]);
    await database.query("UPDATE free_slots SET ends_at = ends_at - $1::interval", [interval]);
  }

  /** The PostgreSQL processes on which a job watcher listens. */
  async function listWatcherPids() {
    const { rows } = await database.query(
      `SELECT pid FROM pg_stat_activity
       WHERE datname = current_database() AND query = 'LISTEN job_changes' AND state = 'idle'`,
    );
    return rows.map(({ pid }) => pid);
  }

  return {
    database,
    databaseUrl,
    startServer,
    startProcess,
    advanceClock,
    listWatcherPids,
    runSweep: () => sweepDatabase({ database, logger: silentLogger }),
    countRows: () => countStoredRows(databaseUrl),
  };
}
