import { APPLICATION_ID, PRODUCT_IDS } from "@quadrille/api-contract";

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

/**
 * @param {import("@googleapis/androidpublisher").androidpublisher_v3.Androidpublisher} client
 * @returns {import("./purchaseVerifier.js").Store}
 */
export function createGoogleStore(client) {
  async function fetchSubscription(token) {
    try {
      const { data } = await client.purchases.subscriptionsv2.get({
        packageName: APPLICATION_ID,
        token,
      });
      return data;
    } catch (error) {
      if (isInvalidTokenError(error)) return null;
      throw error;
    }
  }

  async function getPremiumExpiry(purchaseToken) {
    const subscription = await fetchSubscription(purchaseToken);
    if (!ENTITLED_STATES.includes(subscription?.subscriptionState)) return null;
    // During a deferred change of plan there are two items, and the new one has no expiry yet.
    const expiries = subscription.lineItems
      .filter((item) => Object.values(PRODUCT_IDS).includes(item.productId) && item.expiryTime)
      .map((item) => Date.parse(item.expiryTime));
    return expiries.length > 0 ? Math.max(...expiries) : null;
  }

  return { getPremiumExpiry };
}

/** The OAuth endpoint also responds with 400, when the operator's key is revoked. */
function isInvalidTokenError(error) {
  const isFromPurchasesApi = String(error.config?.url).includes("/purchases/");
  return isFromPurchasesApi && INVALID_TOKEN_STATUSES.includes(error.status);
}
