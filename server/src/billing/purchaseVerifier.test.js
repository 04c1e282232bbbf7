import assert from "node:assert/strict";
import { mock, test } from "node:test";
import { createPurchaseVerifier } from "./purchaseVerifier.js";

const HOUR_MS = 3_600_000;
const PROOF = { billingPlatform: "google", purchaseToken: "token" };

function createVerifier(t, expiry) {
  t.mock.timers.enable({ apis: ["Date"], now: 0 });
  const getPremiumExpiry = mock.fn(async () => expiry);
  const verifyPurchase = createPurchaseVerifier({ google: { getPremiumExpiry } });
  return { verifyPurchase, storeMock: getPremiumExpiry.mock };
}

test("grants no premium on a platform without credentials", async () => {
  assert.equal(await createPurchaseVerifier({})(PROOF), false);
});

test("reuses a positive response within the hour", async (t) => {
  const { verifyPurchase, storeMock } = createVerifier(t, 24 * HOUR_MS);
  await verifyPurchase(PROOF);

  t.mock.timers.tick(HOUR_MS - 1);

  assert.equal(await verifyPurchase(PROOF), true);
  assert.equal(storeMock.callCount(), 1);
});

test("notices a refund after an hour", async (t) => {
  const { verifyPurchase, storeMock } = createVerifier(t, 24 * HOUR_MS);
  await verifyPurchase(PROOF);
  storeMock.mockImplementation(async () => null);

  t.mock.timers.tick(HOUR_MS);

  assert.equal(await verifyPurchase(PROOF), false);
});

test("does not reuse a response beyond the subscription's expiry", async (t) => {
  const { verifyPurchase } = createVerifier(t, 1000);
  await verifyPurchase(PROOF);

  t.mock.timers.tick(1000);

  assert.equal(await verifyPurchase(PROOF), false);
});

test("does not reuse a negative response, which a pending payment can outdate", async (t) => {
  const { verifyPurchase, storeMock } = createVerifier(t, null);
  await verifyPurchase(PROOF);

  storeMock.mockImplementation(async () => HOUR_MS);

  assert.equal(await verifyPurchase(PROOF), true);
});

test("reports store_unavailable when the store never responds", async () => {
  const google = { getPremiumExpiry: () => new Promise(() => {}) };
  const verifyPurchase = createPurchaseVerifier({ google }, { timeoutMs: 1 });

  await assert.rejects(verifyPurchase(PROOF), ({ body }) => body.errorCode === "store_unavailable");
});
