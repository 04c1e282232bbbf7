import { generateKeyPairSync } from "node:crypto";
import { APPLICATION_ID } from "@quadrille/api-contract";
import Fastify from "fastify";

const PURCHASES_PATH = `/androidpublisher/v3/applications/${APPLICATION_ID}/purchases`;

export const SERVICE_ACCOUNT = {
  client_email: "server@example.test",
  private_key: generateKeyPairSync("rsa", { modulusLength: 2048 }).privateKey.export({
    type: "pkcs8",
    format: "pem",
  }),
};

/** The OAuth endpoint's handler for a valid key. Each of its tokens is a new one. */
export function issueAccessToken(request) {
  return { access_token: request.id, expires_in: 3600 };
}

/**
 * Serves Google's OAuth endpoint and `purchases.subscriptionsv2.get` on loopback.
 *
 * @param {{onTokenRequest?: Function, onPurchaseRequest: Function}} handlers Fastify handlers.
 * @returns {Promise<{adapter: Function, close: () => Promise<void>}>} The gaxios `adapter` sends
 *   every request to the mock. The OAuth endpoint's address has no option of its own.
 */
export async function startMockPlayStore({ onTokenRequest = issueAccessToken, onPurchaseRequest }) {
  const app = Fastify({ forceCloseConnections: true });
  app.addContentTypeParser("*", async () => undefined);
  app.post("/token", onTokenRequest);
  app.get(`${PURCHASES_PATH}/subscriptionsv2/tokens/:token`, onPurchaseRequest);
  const origin = await app.listen({ host: "127.0.0.1", port: 0 });

  return {
    // Without `agent`, the request bypasses any proxy that the environment names.
    adapter: (options, sendRequest) =>
      sendRequest({ ...options, url: new URL(options.url.pathname, origin), agent: undefined }),
    close: () => app.close(),
  };
}
