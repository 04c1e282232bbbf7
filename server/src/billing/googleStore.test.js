import assert from "node:assert/strict";
import { test } from "node:test";
import { PRODUCT_IDS } from "@quadrille/api-contract";
import { startMockPlayStore } from "../../../dev/server/testing/mockPlayStore.js";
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

/** Runs Google's client against a loopback mock that knows only TOKEN. */
async function verifyToken({
  status = 200,
  body = {},
  purchaseToken = TOKEN,
  credentials = { access_token: "static" },
}) {
  const { createClient, close } = await startMockPlayStore({ [TOKEN]: { status, body } });
  const google = createGoogleStore(createClient(credentials));
  const verifyPurchase = createPurchaseVerifier({ google });
  return verifyPurchase({ billingPlatform: "google", purchaseToken }).finally(close);
}

for (const state of ["ACTIVE", "IN_GRACE_PERIOD", "CANCELED"]) {
  test(`grants premium to an unexpired subscription in state ${state}`, async () => {
    assert.equal(await verifyToken({ body: createSubscription(state) }), true);
  });
}

for (const state of ["EXPIRED", "PENDING", "ON_HOLD", "PAUSED"]) {
  test(`grants no premium to a subscription in state ${state}`, async () => {
    assert.equal(await verifyToken({ body: createSubscription(state) }), false);
  });
}

test("grants no premium to a cancelled subscription after its expiry", async () => {
  const body = createSubscription("CANCELED", { expiryTime: YESTERDAY });

  assert.equal(await verifyToken({ body }), false);
});

test("grants no premium to another product", async () => {
  const body = createSubscription("ACTIVE", { productId: "other_product" });

  assert.equal(await verifyToken({ body }), false);
});

test("grants no premium to a forged token", async () => {
  const body = createSubscription("ACTIVE");

  assert.equal(await verifyToken({ body, purchaseToken: "forged" }), false);
});

test("keeps a token with slashes within its path segment", async () => {
  const body = createSubscription("ACTIVE");

  assert.equal(await verifyToken({ body, purchaseToken: `forged/../${TOKEN}` }), false);
});

test("grants no premium to another app's token", async () => {
  const body = { error: { errors: [{ reason: "purchaseTokenDoesNotMatchPackageName" }] } };

  assert.equal(await verifyToken({ status: 400, body }), false);
});

test("grants no premium to a token that expired too long ago to query", async () => {
  assert.equal(await verifyToken({ status: 410 }), false);
});

for (const status of [401, 403, 429, 503]) {
  test(`gives no verdict when the store responds with ${status}`, async () => {
    await assert.rejects(verifyToken({ status }), { statusCode: 503 });
  });
}

test("gives no verdict when the operator's key is revoked", async () => {
  await assert.rejects(verifyToken({ credentials: { refresh_token: "revoked" } }), {
    statusCode: 503,
  });
});
