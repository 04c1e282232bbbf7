import { androidpublisher, auth } from "@googleapis/androidpublisher";
import { APPLICATION_ID } from "@quadrille/api-contract";
import Fastify from "fastify";

const PURCHASES_PATH = `/androidpublisher/v3/applications/${APPLICATION_ID}/purchases`;

/**
 * Serves `purchases.subscriptionsv2.get` on loopback. Its OAuth endpoint rejects every key.
 *
 * @param {Record<string, {status: number, body: object}>} responses By purchase token.
 */
export async function startMockPlayStore(responses) {
  const app = Fastify();
  app.get(`${PURCHASES_PATH}/subscriptionsv2/tokens/:token`, ({ params }, reply) => {
    const { status, body } = responses[params.token] ?? { status: 404, body: {} };
    reply.code(status).send(body);
  });
  app.addContentTypeParser("*", async () => undefined);
  app.post("/token", (request, reply) => reply.code(400).send({ error: "invalid_grant" }));
  const rootUrl = await app.listen({ host: "127.0.0.1", port: 0 });

  function createClient(credentials) {
    const authClient = new auth.OAuth2({ endpoints: { oauth2TokenUrl: `${rootUrl}/token` } });
    authClient.setCredentials(credentials);
    return androidpublisher({ version: "v3", auth: authClient, rootUrl, retry: false });
  }

  return { createClient, close: () => app.close() };
}
