import { PRODUCT_IDS } from "@quadrille/api-contract";
import { getActiveSubscriptions, getAvailablePurchases, getPendingTransactionsIOS } from "expo-iap";

/**
 * What differs between the two stores.
 *
 * @typedef {object} BillingPlatform
 * @property {"apple" | "google"} name
 * @property {() => Promise<import("expo-iap").Purchase[]>} getUnfinishedPurchases
 * @property {() => Promise<{productId: string, purchaseToken: string, expiresAt: string | null} | undefined>}
 *   findSubscription
 */

const PREMIUM_PRODUCT_IDS = Object.values(PRODUCT_IDS);

/** `isActive` is false during a billing grace period, in which the subscriber keeps premium. */
function getAppleExpiry({ expirationDateIOS, renewalInfoIOS }) {
  return Math.max(expirationDateIOS ?? 0, renewalInfoIOS?.gracePeriodExpirationDate ?? 0);
}

/** @type {BillingPlatform} */
export const APPLE_PLATFORM = {
  name: "apple",
  // expo-iap emits no event for a transaction that was left unfinished in an earlier launch.
  getUnfinishedPurchases: getPendingTransactionsIOS,
  async findSubscription() {
    const subscriptions = await getActiveSubscriptions(PREMIUM_PRODUCT_IDS);
    const subscription = subscriptions.find((candidate) => getAppleExpiry(candidate) > Date.now());
    if (!subscription) return undefined;
    return { ...subscription, expiresAt: new Date(getAppleExpiry(subscription)).toISOString() };
  },
};

/** Google Play also lists pending purchases, which must be neither granted nor acknowledged. */
async function getPaidGooglePurchases() {
  const purchases = await getAvailablePurchases();
  return purchases.filter(
    ({ productId, purchaseState }) =>
      PREMIUM_PRODUCT_IDS.includes(productId) && purchaseState === "purchased",
  );
}

/** @type {BillingPlatform} */
export const GOOGLE_PLATFORM = {
  name: "google",
  async getUnfinishedPurchases() {
    const purchases = await getPaidGooglePurchases();
    return purchases.filter((purchase) => !purchase.isAcknowledgedAndroid);
  },
  async findSubscription() {
    const [purchase] = await getPaidGooglePurchases();
    // Google Play tells the device no expiry. It stops listing an expired purchase.
    return purchase && { ...purchase, expiresAt: null };
  },
};
