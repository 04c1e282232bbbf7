import { hash } from "node:crypto";
import { ErrorCode } from "@quadrille/api-contract";
import { LRUCache } from "lru-cache";
import pTimeout from "p-timeout";
import { ApiError } from "../http/errors.js";

/**
 * @typedef {object} Store
 * @property {(purchaseToken: string) => Promise<number | null>} getPremiumExpiry Returns the end
 *   of the paid period in epoch milliseconds, or null if the token is not for a premium
 *   subscription in good standing. Rejects if the store gives no verdict.
 */

/**
 * @callback VerifyPurchase
 * @param {import("@quadrille/api-contract").PurchaseProof} proof
 * @returns {Promise<boolean>} Whether the proof grants premium. Rejects with store_unavailable.
 */

/** Trades requests to the store against the time that a refunded subscription still works. */
const CACHE_TTL_MS = 60 * 60 * 1000;
const MAX_CACHE_SIZE = 100_000;

/** Time limit of a whole verification, with any retries of a store's client. */
export const STORE_TIMEOUT_MS = 10_000;
const RETRY_AFTER_SECONDS = 15;

/**
 * @param {{apple?: Store, google?: Store}} stores A platform without a store grants no premium.
 * @param {{timeoutMs?: number}} [options]
 * @returns {VerifyPurchase}
 */
export function createPurchaseVerifier(stores, { timeoutMs = STORE_TIMEOUT_MS } = {}) {
  const expiryByTokenHash = new LRUCache({
    max: MAX_CACHE_SIZE,
    ttl: CACHE_TTL_MS,
    ttlAutopurge: true,
  });

  async function fetchExpiry(billingPlatform, purchaseToken) {
    try {
      const request = stores[billingPlatform].getPremiumExpiry(purchaseToken);
      return await pTimeout(request, { milliseconds: timeoutMs });
    } catch (error) {
      const message = `the ${billingPlatform} store did not verify purchaseToken; retry later`;
      throw new ApiError(ErrorCode.STORE_UNAVAILABLE, message, {
        retryAfterSeconds: RETRY_AFTER_SECONDS,
        cause: error,
      });
    }
  }

  return async function verifyPurchase({ billingPlatform, purchaseToken }) {
    if (!stores[billingPlatform]) return false;
    const tokenHash = hash("sha256", `${billingPlatform}:${purchaseToken}`);
    if (expiryByTokenHash.get(tokenHash) > Date.now()) return true;

    const expiry = await fetchExpiry(billingPlatform, purchaseToken);
    const isPremium = expiry !== null && expiry > Date.now();
    if (isPremium) expiryByTokenHash.set(tokenHash, Math.min(expiry, Date.now() + CACHE_TTL_MS));
    return isPremium;
  };
}
