import assert from "node:assert/strict";
import { once } from "node:events";
import { createServer } from "node:net";
import { userInfo } from "node:os";
import { test } from "node:test";
import pg from "pg";
import { startDatabaseProxy } from "../testing/databaseProxy.js";
import { createServerFixture } from "../testing/serverFixture.js";
import { openDatabase } from "./database.js";

const { database, databaseUrl, startServer, countRows } = await createServerFixture();

/** Returns the first message that `openDatabase` sends to a server, which then disconnects. */
async function readStartupMessage(t) {
  let message;
  const server = createServer((socket) => {
    socket.once("data", (bytes) => {
      message = bytes.toString();
      socket.end();
    });
  });
  t.after(() => server.close());
  await once(server.listen(0, "127.0.0.1"), "listening");
  await assert.rejects(openDatabase(`postgres://127.0.0.1:${server.address().port}/x`));
  return message;
}

test("sends no timeout as a startup parameter, which a pooler would reject", async () => {
  const proxy = await startDatabaseProxy(databaseUrl);
  proxy.dropConnectionAt("_timeout\0");

  const { api } = await startServer({ settings: { DATABASE_URL: proxy.url } });

  assert.equal((await api.sendRequest("/healthz")).status, 200);
});

test("has PostgreSQL cancel a statement before the client stops waiting for it", async () => {
  const { rows } = await database.query("SHOW statement_timeout");

  assert.deepEqual(rows, [{ statement_timeout: "15s" }]);
});

test("reads times from a database whose DateStyle is not ISO", async () => {
  const url = new URL(databaseUrl);
  url.searchParams.set("options", "-c DateStyle=German");
  const { api } = await startServer({ settings: { DATABASE_URL: url.href } });

  const { body } = await api.postConversion();

  assert.match(body.nextFreeAt, /^\d{4}-\d\d-\d\dT/);
});

test("rejects, without an uncaught exception, when a migration loses its connection", async () => {
  const proxy = await startDatabaseProxy(databaseUrl);
  proxy.dropConnectionAt("pg_advisory_lock");

  await assert.rejects(startServer({ settings: { DATABASE_URL: proxy.url } }), /terminated/);
});

test("charges nothing for a request whose transaction loses its connection", async () => {
  const proxy = await startDatabaseProxy(databaseUrl);
  const { api } = await startServer({ settings: { DATABASE_URL: proxy.url } });
  proxy.dropConnectionAt("INSERT INTO job_pages");

  const { status } = await api.postConversion();

  assert.equal(status, 500);
  assert.deepEqual(await countRows(), { jobs: 0, pages: 0, results: 0, slots: 0 });
});

test("connects as the OS user when neither the URL nor the environment names one", async (t) => {
  delete process.env.PGUSER;
  pg.defaults.user = undefined;

  const message = await readStartupMessage(t);

  assert.ok(message.includes(`user\0${userInfo().username}\0`));
});
