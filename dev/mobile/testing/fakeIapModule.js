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
  return Object.assign(new Error(`OPENIAP_ERROR_JSON:${JSON.stringify({ code })}`), { code });
}

/** Only fetchProducts and requestPurchase pass the store's error code on. */
function createGenericError() {
  const code = IS_IOS ? "ERR_UNEXPECTED" : "service-error";
  return Object.assign(new Error("The store's localized message."), { code });
}

/**
 * Stands in for the native module under expo-iap 5.8's JavaScript. It reports results as that
 * module does with OpenIAP Apple 3.6.0 and OpenIAP Google 3.6.1. A test steers it through `state`.
 */
export function createFakeIapModule() {
  const listeners = new Set();
  const state = {};

  function emitEvent(eventName, payload) {
    for (const listener of listeners) {
      if (listener.eventName === eventName) listener.callback(payload);
    }
  }

  function failPurchase(code) {
    emitEvent("purchase-error", { code });
    throw createNativeError(code);
  }

  function addPurchase(purchase) {
    state.purchases.push(purchase);
    emitEvent("purchase-updated", purchase);
  }

  function assertAvailable() {
    if (!state.isAvailable) throw createGenericError();
  }

  async function requestPurchase({ request, skus, subscriptionOffers }) {
    const productId = IS_IOS ? request.apple.sku : skus[0];
    state.requestedOffers = subscriptionOffers;
    await state.onPaymentSheet();

    const ownedPurchase = state.purchases.find((purchase) => purchase.productId === productId);
    if (ownedPurchase) return IS_IOS ? ownedPurchase : [ownedPurchase];
    if (state.result === "empty") return IS_IOS ? null : [];
    if (state.result === "pending" && IS_IOS) failPurchase("deferred-payment");
    if (!["purchased", "pending"].includes(state.result)) failPurchase(state.result);

    const purchase = createPurchase({ productId, purchaseState: state.result });
    addPurchase(purchase);
    if (IS_IOS) return purchase;
    return state.isDeviceClockAhead ? new Promise(() => {}) : [purchase];
  }

  /** Android resolves also when Google Play refuses the acknowledgement. */
  async function finishPurchase(token) {
    const purchase = state.purchases.find(({ purchaseToken }) => purchaseToken === token);
    if (state.isOnline) purchase.isFinished = true;
  }

  return {
    state,
    addPurchase,
    emitEvent,
    resetState() {
      listeners.clear();
      state.products = [
        createProduct(PRODUCT_IDS.yearly, 30),
        createProduct(PRODUCT_IDS.monthly, 5),
      ];
      state.purchases = [];
      /** "purchased", "pending", "empty" or an error code. */
      state.result = "purchased";
      /** Runs while the payment sheet is open. */
      state.onPaymentSheet = () => {};
      /** False if Screen Time forbids purchases, or the phone has no Google Play. */
      state.isAvailable = true;
      state.isOnline = true;
      state.isDeviceClockAhead = false;
    },

    addListener(eventName, callback) {
      const listener = { eventName, callback };
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    async initConnection() {
      if (!state.isAvailable && !IS_IOS) throw createNativeError("init-connection");
      return state.isAvailable;
    },
    fetchProducts: async () => state.products,
    requestPurchase,
    async getAvailableItems() {
      assertAvailable();
      return state.purchases.map((purchase) => ({
        ...purchase,
        isAcknowledgedAndroid: purchase.isFinished,
      }));
    },
    async getActiveSubscriptions(productIds) {
      assertAvailable();
      return state.purchases.filter(({ productId }) => productIds.includes(productId));
    },
    async getPendingTransactionsIOS() {
      assertAvailable();
      return state.purchases.filter(({ isFinished }) => !isFinished);
    },
    finishTransaction: ({ purchaseToken }) => finishPurchase(purchaseToken),
    acknowledgePurchaseAndroid: finishPurchase,
    async syncIOS() {
      if (!state.isOnline) throw createGenericError();
      return true;
    },
    deepLinkToSubscriptionsAndroid: async (link) => (state.openedLink = link),
  };
}
