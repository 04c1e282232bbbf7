import assert from "node:assert/strict";
import { mock, test } from "node:test";
import { PRODUCT_IDS } from "@quadrille/api-contract";
import {
  issueAccessToken,
  SERVICE_ACCOUNT,
  startMockPlayStore,
} from "../../../dev/server/testing/mockPlayStore.js";
import { waitUntil } from "../../testing/waitUntil.js";
import { createLogger } from "../logger.js";
import { createGoogleStore } from "./googleStore.js";
import { createPurchaseVerifier } from "./purchaseVerifier.js";

const TOKEN = "play-token";
const TOMORROW = new Date(Date.now() + 86_400_000).toISOString();
const YESTERDAY = new Date(Date.now() - 86_400_000).toISOString();

function createSubscription(state, lineItem) {
  return {
    subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    lineItems: [{ productId: PRODUCT_IDS.yearly, expiryTime: TOMORROW, ...lineItem }],
  };
}

/** Returns a function that verifies a token with Google's client, against a loopback mock. */
async function startVerifier(t, handlers, transporterOptions) {
  const onPurchaseRequest = () => createSubscription("ACTIVE");
  const { adapter, close } = await startMockPlayStore({ onPurchaseRequest, ...handlers });
  t.after(close);
  const google = createGoogleStore(SERVICE_ACCOUNT, { ...transporterOptions, adapter });
  const verifyPurchase = createPurchaseVerifier({ google });
  return (purchaseToken) => verifyPurchase({ billingPlatform: "google", purchaseToken });
}

/** Verifies `purchaseToken` at a store that knows only TOKEN. */
async function verifyToken(t, { status = 200, body = {}, purchaseToken = TOKEN }) {
  const verifyPurchase = await startVerifier(t, {
    onPurchaseRequest: ({ params }, reply) =>
      params.token === TOKEN ? reply.code(status).send(body) : reply.code(404).send({}),
  });
  return verifyPurchase(purchaseToken);
}

for (const state of ["ACTIVE", "IN_GRACE_PERIOD", "CANCELED"]) {
  test(`grants premium to an unexpired subscription in state ${state}`, async (t) => {
    assert.equal(await verifyToken(t, { body: createSubscription(state) }), true);
  });
}

for (const state of ["EXPIRED", "PENDING", "ON_HOLD", "PAUSED"]) {
  test(`grants no premium to a subscription in state ${state}`, async (t) => {
    assert.equal(await verifyToken(t, { body: createSubscription(state) }), false);
  });
}

test("grants no premium to a cancelled subscription after its expiry", async (t) => {
  const body = createSubscription("CANCELED", { expiryTime: YESTERDAY });

  assert.equal(await verifyToken(t, { body }), false);
});

test("grants no premium to another product", async (t) => {
  const body = createSubscription("ACTIVE", { productId: "other_product" });

  assert.equal(await verifyToken(t, { body }), false);
});

test("grants no premium to a forged token", async (t) => {
  const body = createSubscription("ACTIVE");

  assert.equal(await verifyToken(t, { body, purchaseToken: "forged" }), false);
});

test("keeps a token with slashes within its path segment", async (t) => {
  const body = createSubscription("ACTIVE");

  assert.equal(await verifyToken(t, { body, purchaseToken: `forged/../${TOKEN}` }), false);
});

test("grants no premium to another app's token", async (t) => {
  const body = { error: { errors: [{ reason: "purchaseTokenDoesNotMatchPackageName" }] } };

  assert.equal(await verifyToken(t, { status: 400, body }), false);
});

test("grants no premium to a token that expired too long ago to query", async (t) => {
  assert.equal(await verifyToken(t, { status: 410 }), false);
});

for (const status of [401, 403, 429, 503]) {
  test(`gives no verdict when the store responds with ${status}`, async (t) => {
    await assert.rejects(verifyToken(t, { status }), { statusCode: 503 });
  });
}

for (const [description, body] of [
  ["no body", ""],
  ["a proxy's page", "<html></html>"],
]) {
  test(`gives no verdict on a 200 with ${description}`, async (t) => {
    await assert.rejects(verifyToken(t, { body }), { statusCode: 503 });
  });
}

test("gives no verdict when the operator's key is revoked", async (t) => {
  const verifyPurchase = await startVerifier(t, {
    onTokenRequest: (request, reply) => reply.code(400).send({ error: "invalid_grant" }),
  });

  await assert.rejects(verifyPurchase(TOKEN), { statusCode: 503 });
});

test("recovers from an access token request that gets no response", async (t) => {
  const onTokenRequest = mock.fn(issueAccessToken);
  onTokenRequest.mock.mockImplementationOnce(() => new Promise(() => {}));
  const verifyPurchase = await startVerifier(t, { onTokenRequest }, { timeout: 500 });
  await assert.rejects(verifyPurchase(TOKEN), { statusCode: 503 });

  // On a busy machine, a later request can exceed the timeout too.
  assert.ok(await waitUntil(() => verifyPurchase(TOKEN).catch(() => false)));
});

test("logs a network error without the token that its message quotes", async (t) => {
  const verifyPurchase = await startVerifier(t, {
    onPurchaseRequest(request) {
      request.socket.destroy();
    },
  });
  const error = await verifyPurchase(TOKEN).catch((error) => error);
  const logLines = [];

  createLogger("error", { write: (line) => logLines.push(line) }).error({ err: error }, "failed");

  assert.ok(error.cause.message.includes(TOKEN));
  assert.ok(!logLines[0].includes(TOKEN));
});
