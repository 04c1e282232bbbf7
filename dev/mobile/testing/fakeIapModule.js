import { PRODUCT_IDS } from "@quadrille/api-contract";
import { Platform } from "react-native";

const IS_IOS = Platform.OS === "ios";

function createProduct(id, price) {
  const googleOffers = [
    { id: "trial", basePlanIdAndroid: "base", offerTokenAndroid: "trial-offer" },
    { id: "base", basePlanIdAndroid: "base", offerTokenAndroid: "base-offer" },
  ];
  const subscriptionOffers = IS_IOS ? null : googleOffers;
  return { id, platform: Platform.OS, price, displayPrice: `${price},00 €`, subscriptionOffers };
}

/** Returns a paid monthly purchase that is not finished. */
export function createPurchase(changes) {
  const platformFields = IS_IOS
    ? { store: "apple", expirationDateIOS: Date.parse("2100-01-01T00:00:00Z") }
    : { store: "google" };
  return {
    id: "1",
    transactionId: "1",
    transactionDate: 0,
    productId: PRODUCT_IDS.monthly,
    purchaseToken: "token",
    purchaseState: "purchased",
    quantity: 1,
    isAutoRenewing: true,
    isFinished: false,
    ...platformFields,
    ...changes,
  };
}

function createNativeError(code) {
  return Object.assign(new Error(code), { code });
}

/**
 * Stands in for the native module under expo-iap 5.8's JavaScript, and reports results in the ways
 * that its Swift and Kotlin sources do. A test steers it through `state`.
 */
export function createFakeIapModule() {
  const listeners = new Set();
  const state = {};

  function emitEvent(eventName, payload) {
    for (const listener of listeners)
      if (listener.eventName === eventName) listener.callback(payload);
  }

  function failPurchase(code) {
    emitEvent("purchase-error", { code });
    if (IS_IOS) throw createNativeError(code);
    return [];
  }

  function addPurchase(purchase) {
    state.purchases.push(purchase);
    emitEvent("purchase-updated", purchase);
    return IS_IOS ? purchase : [purchase];
  }

  function assertStoreResponds() {
    if (state.storeErrorCode) throw createNativeError(state.storeErrorCode);
  }

  async function finishPurchase(token) {
    assertStoreResponds();
    state.purchases.find(({ purchaseToken }) => purchaseToken === token).isFinished = true;
  }

  return {
    state,
    addPurchase,
    resetState() {
      listeners.clear();
      state.products = [
        createProduct(PRODUCT_IDS.yearly, 30),
        createProduct(PRODUCT_IDS.monthly, 5),
      ];
      state.purchases = [];
      /** "purchased", "pending" or an error code. */
      state.result = "purchased";
      /** Fails the calls that finish and restore purchases. */
      state.storeErrorCode = null;
    },

    addListener(eventName, callback) {
      const listener = { eventName, callback };
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    initConnection: async () => true,
    fetchProducts: async () => state.products,
    async requestPurchase({ request, skus, subscriptionOffers }) {
      state.requestedOffers = subscriptionOffers;
      if (state.purchases.length > 0)
        return IS_IOS ? state.purchases[0] : failPurchase("already-owned");
      if (state.result === "pending" && IS_IOS) return failPurchase("deferred-payment");
      if (!["purchased", "pending"].includes(state.result)) return failPurchase(state.result);
      const productId = IS_IOS ? request.apple.sku : skus[0];
      return addPurchase(createPurchase({ productId, purchaseState: state.result }));
    },
    getAvailableItems: async () =>
      state.purchases.map((purchase) => ({
        ...purchase,
        isAcknowledgedAndroid: purchase.isFinished,
      })),
    getActiveSubscriptions: async (productIds) =>
      state.purchases.filter(({ productId }) => productIds.includes(productId)),
    getPendingTransactionsIOS: async () => state.purchases.filter(({ isFinished }) => !isFinished),
    finishTransaction: ({ purchaseToken }) => finishPurchase(purchaseToken),
    acknowledgePurchaseAndroid: finishPurchase,
    async syncIOS() {
      assertStoreResponds();
      return true;
    },
    deepLinkToSubscriptionsAndroid: async (link) => (state.openedLink = link),
  };
}
