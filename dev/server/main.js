// The server's dev entry point: the release server plus CORS, a fake verifier and a quota reset.
import cors from "@fastify/cors";
import {
  createApp,
  createDependencies,
  DEVICE_HEADERS_SCHEMA,
  readConfig,
  runServer,
} from "@quadrille/server";
import { FAKE_PURCHASE_PROOF } from "../fakePurchase.js";

const dependencies = {
  ...(await createDependencies(readConfig(process.env))),
  verifyPurchase: async ({ purchaseToken }) => purchaseToken === FAKE_PURCHASE_PROOF.purchaseToken,
};

const app = await createApp(dependencies);
await app.register(cors, {
  methods: ["GET", "POST", "DELETE"],
  exposedHeaders: ["Date", "Retry-After"],
});
app.delete(
  "/dev/quota",
  { schema: { hide: true, headers: DEVICE_HEADERS_SCHEMA } },
  async (request) => {
    const deviceId = request.headers["x-device-id"];
    await dependencies.database.query("DELETE FROM free_slots WHERE device_id = $1", [deviceId]);
    return { nextFreeAt: null };
  },
);

await runServer(app, dependencies);
