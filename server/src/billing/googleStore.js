import { androidpublisher, auth } from "@googleapis/androidpublisher";
import { APPLICATION_ID, PRODUCT_IDS } from "@quadrille/api-contract";
import { STORE_TIMEOUT_MS } from "./purchaseVerifier.js";

/** A cancelled subscription does not renew, but is paid until its expiry. */
const ENTITLED_STATES = [
  "SUBSCRIPTION_STATE_ACTIVE",
  "SUBSCRIPTION_STATE_IN_GRACE_PERIOD",
  "SUBSCRIPTION_STATE_CANCELED",
];

/**
 * An invalid or other app's token, an unknown token, and one that expired over 60 days ago. Any
 * other error is the store's or the operator's, and says nothing about the token.
 */
const INVALID_TOKEN_STATUSES = [400, 404, 410];

/** The OAuth endpoint also responds with 400, when the operator's key is revoked. */
function isInvalidTokenError(error) {
  const isFromPurchasesApi = String(error.config?.url).includes("/purchases/");
  return isFromPurchasesApi && INVALID_TOKEN_STATUSES.includes(error.status);
}

function createClient(serviceAccount, transporterOptions) {
  // GoogleAuth would also probe the cloud metadata address.
  const authClient = new auth.JWT({
    scopes: "https://www.googleapis.com/auth/androidpublisher",
    // gaxios has no default timeout, and all verifications wait for the same access token request.
    transporterOptions: { timeout: STORE_TIMEOUT_MS, ...transporterOptions },
  });
  authClient.fromJSON(serviceAccount);
  // The app repeats the request. The library's three retries would only add to a rate limit.
  return androidpublisher({ version: "v3", auth: authClient, retry: false });
}

async function fetchSubscription(client, token) {
  try {
    const { data } = await client.purchases.subscriptionsv2.get({
      packageName: APPLICATION_ID,
      token,
    });
    // gaxios resolves with any body of a 2xx response, also an empty one or a proxy's page.
    if (!data?.subscriptionState) throw new Error("the response has no subscriptionState");
    return data;
  } catch (error) {
    if (isInvalidTokenError(error)) return null;
    throw error;
  }
}

/**
 * @param {{client_email: string, private_key: string}} serviceAccount
 * @param {import("gaxios").GaxiosOptions} [transporterOptions] Defaults of every request.
 * @returns {import("./purchaseVerifier.js").Store}
 */
export function createGoogleStore(serviceAccount, transporterOptions) {
  const client = createClient(serviceAccount, transporterOptions);

  async function getPremiumExpiry(purchaseToken) {
    const subscription = await fetchSubscription(client, purchaseToken);
    if (!ENTITLED_STATES.includes(subscription?.subscriptionState)) return null;
    // During a deferred change of plan there are two items, and the new one has no expiry yet.
    const expiries = subscription.lineItems
      .filter((item) => Object.values(PRODUCT_IDS).includes(item.productId) && item.expiryTime)
      .map((item) => Date.parse(item.expiryTime));
    return expiries.length > 0 ? Math.max(...expiries) : null;
  }

  return { getPremiumExpiry };
}
