/** The proof that the fake Billing sends, and the only one that the dev server accepts. */
export const FAKE_PURCHASE_PROOF = Object.freeze({
  billingPlatform: "apple",
  purchaseToken: "fake-purchase-token",
});
