import fastifyStatic from "@fastify/static";
import { createFixtureApi } from "@quadrille/dev/server/fixtureApi.js";
import { createTestDatabase, startServerProcess } from "@quadrille/server/testing";
import Fastify from "fastify";
import { WEB_EXPORT_DIRECTORY } from "./paths.js";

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

/** Starts the server's dev entry point, with the real recognizer, on a database of its own. */
export async function startRealApi() {
  const database = await createTestDatabase();
  const entryUrl = new URL("../../../dev/server/main.js", import.meta.url);
  const server = await startServerProcess(entryUrl, {
    DATABASE_URL: database.url,
    HOST,
    WORKER_COUNT: 1,
  });
  return { port: new URL(server.url).port, close: () => server.stop().then(database.drop) };
}
