import assert from "node:assert/strict";
import { once } from "node:events";
import { createServer } from "node:net";
import { userInfo } from "node:os";
import { test } from "node:test";
import pg from "pg";
import { openDatabase } from "./database.js";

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

test("connects as the OS user when neither the URL nor the environment names one", async (t) => {
  delete process.env.PGUSER;
  pg.defaults.user = undefined;

  const message = await readStartupMessage(t);

  assert.ok(message.includes(`user\0${userInfo().username}\0`));
});
