import { once } from "node:events";
import { connect, createServer } from "node:net";

/** Starts a TCP proxy on loopback, with which a test breaks its own connections to PostgreSQL. */
export async function startDatabaseProxy(databaseUrl) {
  const url = new URL(databaseUrl);
  const upstreamAddress = { host: url.hostname, port: url.port || 5432 };
  const sockets = new Set();
  let isOnline = true;
  let dropTrigger = null;

  function forwardBytes(source, destination) {
    sockets.add(source);
    source.on("error", () => {});
    source.on("close", () => destination.end());
    source.on("data", (bytes) => {
      if (dropTrigger && bytes.includes(dropTrigger.text)) {
        source.destroy();
        dropTrigger.resolve();
        dropTrigger = null;
      } else {
        destination.write(bytes);
      }
    });
  }

  const server = createServer((client) => {
    if (!isOnline) return client.destroy();
    const upstream = connect(upstreamAddress);
    forwardBytes(client, upstream);
    forwardBytes(upstream, client);
  });
  await once(server.listen(0, "127.0.0.1").unref(), "listening");
  url.host = `127.0.0.1:${server.address().port}`;

  return {
    url: url.href,

    /** Drops the next connection that carries `text` in either direction, and then resolves. */
    dropConnectionAt: (text) => new Promise((resolve) => (dropTrigger = { text, resolve })),

    /** Drops every connection, and each new one until `goOnline`. */
    goOffline() {
      isOnline = false;
      for (const socket of sockets) socket.destroy();
    },

    goOnline() {
      isOnline = true;
    },
  };
}
