import { spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { createInterface } from "node:readline";
import fastifyStatic from "@fastify/static";
import { createFixtureApi } from "@quadrille/dev/server/fixtureApi.js";
import { createTestDatabase } from "@quadrille/server/testing";
import Fastify from "fastify";
import { DEV_DIRECTORY, WEB_EXPORT_DIRECTORY } from "./paths.js";

export const HOST = "127.0.0.1";

// Each function starts a server on a free port and resolves to `{port, close}`.

async function listenOnFreePort(app) {
  await app.listen({ host: HOST, port: 0 });
  return { port: app.server.address().port, close: () => app.close() };
}

export function startWebServer() {
  const app = Fastify({ forceCloseConnections: true });
  app.register(fastifyStatic, { root: WEB_EXPORT_DIRECTORY });
  return listenOnFreePort(app);
}

export async function startFixtureApi() {
  return listenOnFreePort(await createFixtureApi());
}

function readListeningPort(serverProcess) {
  return new Promise((resolve, reject) => {
    createInterface({ input: serverProcess.stdout }).on("line", (line) => {
      const match = line.match(/Server listening at http:\/\/[\d.]+:(\d+)/);
      if (match) resolve(Number(match[1]));
    });
    serverProcess.on("exit", (code) => reject(new Error(`The API exited with code ${code}.`)));
  });
}

/** Starts the server's dev entry point, with the real recognizer, on a database of its own. */
export async function startRealApi() {
  const database = await createTestDatabase();
  const serverProcess = spawn(process.execPath, [path.join(DEV_DIRECTORY, "server/main.js")], {
    env: {
      ...process.env,
      DATABASE_URL: database.url,
      HOST,
      PORT: "0",
      WORKER_COUNT: "1",
      LOG_LEVEL: "info",
    },
    stdio: ["ignore", "pipe", "inherit"],
  });
  const cleanup = once(serverProcess, "exit").then(database.drop);

  return {
    port: await readListeningPort(serverProcess),
    async close() {
      serverProcess.kill();
      await cleanup;
    },
  };
}
