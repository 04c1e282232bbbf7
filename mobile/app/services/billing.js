import { APPLICATION_ID, PRODUCT_IDS } from "@quadrille/api-contract";
import {
  deepLinkToSubscriptions,
  ErrorCode,
  fetchProducts,
  finishTransaction,
  initConnection,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
} from "expo-iap";
import { Platform } from "react-native";
import { APPLE_PLATFORM, GOOGLE_PLATFORM } from "./billingPlatforms";

/**
 * @typedef {object} Plan
 * @property {"monthly" | "yearly"} id
 * @property {string} displayPrice As the store formats it.
 * @property {number} price In the store's currency.
 */

/**
 * @typedef {object} Entitlement
 * @property {boolean} isPremium
 * @property {string | null} expiresAt An ISO time, where the store gives one.
 * @property {import("@quadrille/api-contract").PurchaseProof | null} purchaseProof
 */

/**
 * Each asynchronous method rejects when the store fails or is unreachable.
 *
 * @typedef {object} Billing
 * @property {() => Promise<Plan[]>} getPlans
 * @property {(planId: string) => Promise<"completed" | "pending" | "cancelled">} buy After
 *   "completed", `getEntitlement` tells whether the plan is active.
 * @property {() => Promise<void>} restore Also rejects when the user cancels the App Store's
 *   sign-in, which expo-iap reports with the same error code as a failure.
 * @property {() => Promise<Entitlement>} getEntitlement
 * @property {() => Promise<void>} openManagement Opens the store's page for subscriptions.
 * @property {(listener: () => void) => () => void} subscribe Reports each new transaction, such as
 *   a renewal or an approved pending purchase. Returns the function that unsubscribes.
 */

const OUTCOME_BY_ERROR_CODE = {
  [ErrorCode.UserCancelled]: "cancelled",
  [ErrorCode.DeferredPayment]: "pending",
  [ErrorCode.AlreadyOwned]: "completed",
};

/** Google Play needs an offer. The base plan's has the price that the Paywall shows. */
function createPurchaseRequest({ id: sku, subscriptionOffers }) {
  const offer = subscriptionOffers?.find(({ id, basePlanIdAndroid }) => id === basePlanIdAndroid);
  const googleOffers = offer ? [{ sku, offerToken: offer.offerTokenAndroid }] : [];
  return {
    type: "subs",
    request: { apple: { sku }, google: { skus: [sku], subscriptionOffers: googleOffers } },
  };
}

/**
 * Resolves to the purchase, or to undefined if the store returns none.
 *
 * The call reports every error, while error events also come from other requests. On Android the
 * call never resolves if the phone's clock is ahead of the purchase time, and only the event arrives.
 */
function purchaseProduct(product) {
  let subscription;
  return new Promise((resolve, reject) => {
    subscription = purchaseUpdatedListener((purchase) => {
      if (purchase.productId === product.id) resolve(purchase);
    });
    requestPurchase(createPurchaseRequest(product)).then(
      (result) => resolve(Array.isArray(result) ? result[0] : result),
      reject,
    );
  }).finally(() => subscription?.remove());
}

/**
 * Every method calls `initConnection`, which returns at once when connected and otherwise
 * reconnects.
 *
 * @returns {Billing}
 */
export function createBilling() {
  const platform = Platform.OS === "ios" ? APPLE_PLATFORM : GOOGLE_PLATFORM;

  async function getPlans() {
    await initConnection();
    const products = await fetchProducts({ skus: Object.values(PRODUCT_IDS), type: "subs" });
    return Object.entries(PRODUCT_IDS).flatMap(([id, productId]) => {
      // Google Play lists an unavailable product without a price.
      const product = products.find((item) => item.id === productId && item.displayPrice);
      return product ? [{ id, displayPrice: product.displayPrice, price: product.price }] : [];
    });
  }

  async function buy(planId) {
    await initConnection();
    const [product] = await fetchProducts({ skus: [PRODUCT_IDS[planId]], type: "subs" });
    if (!product) throw new Error(`The store has no product for planId "${planId}".`);
    try {
      const purchase = await purchaseProduct(product);
      return purchase?.purchaseState === "pending" ? "pending" : "completed";
    } catch (error) {
      const outcome = OUTCOME_BY_ERROR_CODE[error.code];
      if (!outcome) throw error;
      return outcome;
    }
  }

  async function restore() {
    await initConnection();
    await restorePurchases();
  }

  /** Google refunds a purchase that is not finished within 3 days. */
  async function finishPurchases() {
    const purchases = await platform.getUnfinishedPurchases();
    await Promise.all(purchases.map((purchase) => finishTransaction({ purchase })));
  }

  async function getEntitlement() {
    await initConnection();
    // A paid purchase counts even if it cannot be finished now. The next call tries again.
    finishPurchases().catch(() => {});
    const subscription = await platform.findSubscription();
    if (!subscription) return { isPremium: false, expiresAt: null, purchaseProof: null };
    return {
      isPremium: true,
      expiresAt: subscription.expiresAt,
      purchaseProof: { billingPlatform: platform.name, purchaseToken: subscription.purchaseToken },
    };
  }

  async function openManagement() {
    // The link needs no connection. Without a product, Google Play lists every subscription, also
    // one that is on hold.
    const subscription = await initConnection()
      .then(platform.findSubscription)
      .catch(() => undefined);
    await deepLinkToSubscriptions({
      skuAndroid: subscription?.productId,
      packageNameAndroid: APPLICATION_ID,
    });
  }

  function subscribe(listener) {
    const subscription = purchaseUpdatedListener(() => listener());
    return () => subscription.remove();
  }

  return { getPlans, buy, restore, getEntitlement, openManagement, subscribe };
}
