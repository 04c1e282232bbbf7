import {
  APIError,
  Environment,
  SignedDataVerifier,
  Status,
  VerificationException,
} from "@apple/app-store-server-library";
import { APPLICATION_ID, PRODUCT_IDS } from "@quadrille/api-contract";

/**
 * App Review and TestFlight buy in Sandbox against the production server. The library's other
 * environments accept unsigned data.
 */
const ENVIRONMENTS = [Environment.PRODUCTION, Environment.SANDBOX];

const ENTITLED_STATUSES = [Status.ACTIVE, Status.BILLING_GRACE_PERIOD];

/** Any other error is the store's or the operator's, and says nothing about the token. */
const UNKNOWN_TRANSACTION_ERRORS = [
  APIError.INVALID_TRANSACTION_ID,
  APIError.TRANSACTION_ID_NOT_FOUND,
  APIError.ORIGINAL_TRANSACTION_ID_NOT_FOUND,
  APIError.ACCOUNT_NOT_FOUND,
];

function isPremiumTransaction({ productId, revocationDate }) {
  return Object.values(PRODUCT_IDS).includes(productId) && revocationDate === undefined;
}

async function decodeToken(verifier, purchaseToken) {
  try {
    return await verifier.verifyAndDecodeTransaction(purchaseToken);
  } catch (error) {
    if (error instanceof VerificationException) return null;
    throw error;
  }
}

async function fetchSubscriptions(client, transactionId) {
  try {
    const { data } = await client.getAllSubscriptionStatuses(transactionId);
    // The client accepts any JSON object in a 2xx response, since each of its fields is optional.
    if (!data) throw new Error("the response has no data");
    return data.flatMap((group) => group.lastTransactions ?? []);
  } catch (error) {
    if (UNKNOWN_TRANSACTION_ERRORS.includes(error.apiError)) return [];
    throw error;
  }
}

async function findExpiry(verifier, subscriptions) {
  for (const { status, signedTransactionInfo, signedRenewalInfo } of subscriptions) {
    if (!ENTITLED_STATUSES.includes(status)) continue;
    const transaction = await verifier.verifyAndDecodeTransaction(signedTransactionInfo);
    if (!isPremiumTransaction(transaction)) continue;
    if (status === Status.ACTIVE) return transaction.expiresDate;
    const renewalInfo = await verifier.verifyAndDecodeRenewalInfo(signedRenewalInfo);
    return renewalInfo.gracePeriodExpiresDate;
  }
  return null;
}

/**
 * The token, a signed transaction, only identifies the subscription. It can predate a renewal or a
 * refund, so the current status comes from the App Store Server API.
 *
 * @param {object} options
 * @param {Buffer[]} options.rootCertificates
 * @param {number} options.appId The app's numeric Apple ID.
 * @param {(environment: string) => import("@apple/app-store-server-library").AppStoreServerAPIClient}
 *   options.createClient
 * @returns {import("./purchaseVerifier.js").Store}
 */
export function createAppleStore({ rootCertificates, appId, createClient }) {
  // Online checks would reject a year-old token whose signing certificate has since expired.
  const enableOnlineChecks = false;
  const environments = ENVIRONMENTS.map((environment) => ({
    client: createClient(environment),
    verifier: new SignedDataVerifier(
      rootCertificates,
      enableOnlineChecks,
      environment,
      APPLICATION_ID,
      appId,
    ),
  }));

  async function getPremiumExpiry(purchaseToken) {
    for (const { client, verifier } of environments) {
      const transaction = await decodeToken(verifier, purchaseToken);
      if (transaction && isPremiumTransaction(transaction)) {
        const subscriptions = await fetchSubscriptions(client, transaction.originalTransactionId);
        return findExpiry(verifier, subscriptions);
      }
    }
    return null;
  }

  return { getPremiumExpiry };
}
