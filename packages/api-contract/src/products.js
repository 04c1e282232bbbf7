/** The iOS bundle identifier and Android package name. */
export const APPLICATION_ID = "app.quadrille.mobile";

/** Subscription product ids by billing period. Both stores use the same ids. */
export const PRODUCT_IDS = Object.freeze({
  monthly: "quadrille_premium_monthly",
  yearly: "quadrille_premium_yearly",
});
