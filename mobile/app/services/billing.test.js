import { APPLICATION_ID, PRODUCT_IDS } from "@quadrille/api-contract";
import { createFakeIapModule, createPurchase } from "@quadrille/dev-mobile/testing/fakeIapModule";
import { waitFor } from "@testing-library/react-native";
import { Linking, Platform } from "react-native";
import { createBilling } from "./billing";

const IS_IOS = Platform.OS === "ios";

const nativeModule = createFakeIapModule();
const { state } = nativeModule;
globalThis.expo.modules.ExpoIap = nativeModule;
const billing = createBilling();

beforeEach(() => {
  nativeModule.resetState();
  Linking.openURL.mockClear();
});

test("lists the monthly and the yearly plan at the store's prices", async () => {
  expect(await billing.getPlans()).toEqual([
    { id: "monthly", displayPrice: "5,00 €", price: 5 },
    { id: "yearly", displayPrice: "30,00 €", price: 30 },
  ]);
});

test("omits a plan that the store does not sell", async () => {
  state.products[0].displayPrice = "";

  expect(await billing.getPlans()).toMatchObject([{ id: "monthly" }]);
});

test("buys the chosen plan", async () => {
  expect(await billing.buy("yearly")).toBe("completed");
  expect(state.purchases).toMatchObject([{ productId: PRODUCT_IDS.yearly }]);
});

test("reports a cancelled purchase", async () => {
  state.result = "user-cancelled";

  expect(await billing.buy("monthly")).toBe("cancelled");
});

test("rejects a failed purchase", async () => {
  state.result = "network-error";

  await expect(billing.buy("monthly")).rejects.toMatchObject({ code: "network-error" });
});

test("ends a purchase for which the store returns no transaction", async () => {
  state.result = "empty";

  expect(await billing.buy("monthly")).toBe("completed");
});

test("ignores another product's transaction during a purchase", async () => {
  const otherPurchase = createPurchase({ id: "other", productId: "other_product" });
  state.onPaymentSheet = () => nativeModule.addPurchase(otherPurchase);
  state.result = "user-cancelled";

  expect(await billing.buy("monthly")).toBe("cancelled");
});

test("neither grants nor finishes a pending purchase", async () => {
  state.result = "pending";

  expect(await billing.buy("monthly")).toBe("pending");
  expect(await billing.getEntitlement()).toMatchObject({ isPremium: false });
  expect(state.purchases.filter(({ isFinished }) => isFinished)).toEqual([]);
});

test("completes the purchase of a plan that is already owned", async () => {
  state.purchases = [createPurchase()];

  expect(await billing.buy("monthly")).toBe("completed");
});

test("gives a subscriber the store's token as proof", async () => {
  state.purchases = [createPurchase()];

  expect(await billing.getEntitlement()).toEqual({
    isPremium: true,
    expiresAt: IS_IOS ? "2100-01-01T00:00:00.000Z" : null,
    purchaseProof: { billingPlatform: IS_IOS ? "apple" : "google", purchaseToken: "token" },
  });
});

test("grants nothing for another product", async () => {
  state.purchases = [createPurchase({ productId: "other_product" })];

  expect(await billing.getEntitlement()).toEqual({
    isPremium: false,
    expiresAt: null,
    purchaseProof: null,
  });
});

test("finishes a purchase that completed while the app was closed", async () => {
  state.purchases = [createPurchase()];

  await billing.getEntitlement();

  await waitFor(() => expect(state.purchases[0].isFinished).toBe(true));
});

test("grants a paid purchase that cannot be finished yet", async () => {
  state.purchases = [createPurchase()];
  state.isOnline = false;

  expect(await billing.getEntitlement()).toMatchObject({ isPremium: true });
});

test("rejects, and does not report a free user, while the store is unavailable", async () => {
  state.isAvailable = false;

  await expect(billing.getEntitlement()).rejects.toThrow();
});

test("notifies a subscriber of a renewal", () => {
  const listener = jest.fn();
  billing.subscribe(listener);

  nativeModule.addPurchase(createPurchase({ id: "renewal" }));

  expect(listener).toHaveBeenCalledTimes(1);
});

test("restores without an error when the store responds", async () => {
  await expect(billing.restore()).resolves.toBeUndefined();
});

if (IS_IOS) {
  test("grants nothing after the expiry", async () => {
    state.purchases = [createPurchase({ expirationDateIOS: 1 })];

    expect(await billing.getEntitlement()).toMatchObject({ isPremium: false });
  });

  test("keeps premium until a billing grace period ends", async () => {
    const expiresAt = "2099-01-01T00:00:00.000Z";
    const renewalInfoIOS = { gracePeriodExpirationDate: Date.parse(expiresAt) };
    state.purchases = [createPurchase({ expirationDateIOS: 1, renewalInfoIOS })];

    expect(await billing.getEntitlement()).toMatchObject({ isPremium: true, expiresAt });
  });

  test("ignores the error event of another request during a purchase", async () => {
    state.onPaymentSheet = () =>
      nativeModule.emitEvent("purchase-error", { code: "query-product" });

    expect(await billing.buy("monthly")).toBe("completed");
  });

  test("rejects a restore that cannot sync with the store", async () => {
    state.isOnline = false;

    await expect(billing.restore()).rejects.toMatchObject({ code: "ERR_UNEXPECTED" });
  });

  test("opens the store's page for subscriptions, also while purchases are forbidden", async () => {
    state.isAvailable = false;

    await billing.openManagement();

    expect(Linking.openURL).toHaveBeenCalledWith("https://apps.apple.com/account/subscriptions");
  });
} else {
  test("opens the store's page of the subscribed product", async () => {
    state.purchases = [createPurchase({ productId: PRODUCT_IDS.yearly })];

    await billing.openManagement();

    expect(state.openedLink).toEqual({
      skuAndroid: PRODUCT_IDS.yearly,
      packageNameAndroid: APPLICATION_ID,
    });
  });

  test("opens the list of subscriptions when none is active", async () => {
    await billing.openManagement();

    expect(state.openedLink).toEqual({ packageNameAndroid: APPLICATION_ID });
  });

  test("completes a purchase on a phone whose clock is ahead of the store's", async () => {
    state.isDeviceClockAhead = true;

    expect(await billing.buy("monthly")).toBe("completed");
  });

  test("ends the purchase of a plan that is owned but on hold", async () => {
    state.result = "already-owned";

    expect(await billing.buy("monthly")).toBe("completed");
  });

  test("buys the base plan's offer", async () => {
    await billing.buy("monthly");

    expect(state.requestedOffers).toEqual([{ sku: PRODUCT_IDS.monthly, offerToken: "base-offer" }]);
  });
}
