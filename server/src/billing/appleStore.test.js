import assert from "node:assert/strict";
import { test } from "node:test";
import { APIError, Status } from "@apple/app-store-server-library";
import { APPLICATION_ID, PRODUCT_IDS } from "@quadrille/api-contract";
import { createSigner, startMockAppStore } from "../../../dev/server/testing/mockAppStore.js";
import { createAppleStore } from "./appleStore.js";
import { createPurchaseVerifier } from "./purchaseVerifier.js";

const TOMORROW = Date.now() + 86_400_000;
const YESTERDAY = Date.now() - 86_400_000;

const signer = createSigner();

function signTransaction(changes, { signPayload } = signer) {
  return signPayload({
    bundleId: APPLICATION_ID,
    environment: "Production",
    productId: PRODUCT_IDS.monthly,
    originalTransactionId: "1000",
    expiresDate: TOMORROW,
    ...changes,
  });
}

function createStatusResponse({ status = Status.ACTIVE, transaction, renewal } = {}) {
  const subscription = {
    status,
    signedTransactionInfo: signTransaction(transaction),
    signedRenewalInfo: signer.signPayload({ environment: "Production", ...renewal }),
  };
  return { body: { data: [{ lastTransactions: [subscription] }] } };
}

async function verifyToken(
  purchaseToken,
  response = createStatusResponse(),
  environment = "Production",
) {
  const { createClient, close } = await startMockAppStore({ [`${environment}/1000`]: response });
  const apple = createAppleStore({
    rootCertificates: [signer.rootCertificate],
    appId: 1,
    createClient,
  });
  return createPurchaseVerifier({ apple })({ billingPlatform: "apple", purchaseToken }).finally(
    close,
  );
}

test("grants premium to an active subscription", async () => {
  assert.equal(await verifyToken(signTransaction()), true);
});

test("grants premium to a Sandbox purchase, as App Review makes", async () => {
  const transaction = { environment: "Sandbox" };
  const response = createStatusResponse({ transaction });

  assert.equal(await verifyToken(signTransaction(transaction), response, "Sandbox"), true);
});

test("grants premium to an old token whose subscription has renewed", async () => {
  assert.equal(await verifyToken(signTransaction({ expiresDate: YESTERDAY })), true);
});

test("grants premium during a billing grace period", async () => {
  const response = createStatusResponse({
    status: Status.BILLING_GRACE_PERIOD,
    transaction: { expiresDate: YESTERDAY },
    renewal: { gracePeriodExpiresDate: TOMORROW },
  });

  assert.equal(await verifyToken(signTransaction(), response), true);
});

function replacePayload(token, otherToken) {
  return token.split(".").with(1, otherToken.split(".")[1]).join(".");
}

const REJECTED_TOKENS = {
  "that is not a JWS": "forged",
  "signed by another certificate chain": signTransaction({}, createSigner()),
  "whose payload was altered": replacePayload(
    signTransaction({ productId: "x" }),
    signTransaction(),
  ),
  "of another app": signTransaction({ bundleId: "com.example.other" }),
  "of another product": signTransaction({ productId: "other_product" }),
  "of the Xcode environment": signTransaction({ environment: "Xcode" }),
  "that is revoked": signTransaction({ revocationDate: YESTERDAY }),
  "that the store does not know": signTransaction({ originalTransactionId: "2000" }),
};

for (const [description, token] of Object.entries(REJECTED_TOKENS)) {
  test(`grants no premium to a token ${description}`, async () => {
    assert.equal(await verifyToken(token), false);
  });
}

const ENDED_SUBSCRIPTIONS = {
  "has expired": { status: Status.EXPIRED },
  "is past its expiry date": { transaction: { expiresDate: YESTERDAY } },
  "is in billing retry": { status: Status.BILLING_RETRY },
  "was refunded": { status: Status.REVOKED },
  "has a revoked transaction": { transaction: { revocationDate: YESTERDAY } },
  "moved to another product": { transaction: { productId: "other_product" } },
};

for (const [description, subscription] of Object.entries(ENDED_SUBSCRIPTIONS)) {
  test(`grants no premium to a valid token whose subscription ${description}`, async () => {
    assert.equal(await verifyToken(signTransaction(), createStatusResponse(subscription)), false);
  });
}

const STORE_FAILURES = {
  "has an internal error": { status: 500, body: { errorCode: APIError.GENERAL_INTERNAL } },
  "limits the rate": { status: 429, body: { errorCode: APIError.RATE_LIMIT_EXCEEDED } },
  "rejects the operator's key": { status: 401, body: {} },
  "responds with an empty object": { body: {} },
  "asks for a retry": { status: 404, body: { errorCode: APIError.ACCOUNT_NOT_FOUND_RETRYABLE } },
};

for (const [description, response] of Object.entries(STORE_FAILURES)) {
  test(`gives no verdict when the store ${description}`, async () => {
    await assert.rejects(verifyToken(signTransaction(), response), { statusCode: 503 });
  });
}
