import pTimeout from "p-timeout";
import { createStore } from "zustand";
import { createRecordRepository } from "./recordRepository";

/**
 * The store's last response.
 *
 * @typedef {object} EntitlementRecord
 * @property {boolean} isPremium
 * @property {string | null} expiresAt
 * @property {string | null} checkedAt Null until the store has responded once.
 */

const OFFLINE_TRUST_MS = 24 * 60 * 60 * 1000;

// Limit on the time for which a slow store delays an upload.
const PROOF_TIMEOUT_MS = 5000;

const INITIAL_RECORD = { isPremium: false, expiresAt: null, checkedAt: null };

/**
 * @param {EntitlementRecord} record
 * @returns {number} The time, in epoch milliseconds, from which the record is no longer trusted.
 */
export function getTrustExpiry({ checkedAt, expiresAt }) {
  const offlineLimit = Date.parse(checkedAt) + OFFLINE_TRUST_MS;
  return expiresAt ? Math.min(offlineLimit, Date.parse(expiresAt)) : offlineLimit;
}

/** A check in the future means that the device's clock was set back. */
function isTrusted(record) {
  return Date.parse(record.checkedAt) <= Date.now() && Date.now() < getTrustExpiry(record);
}

/**
 * Holds the entitlement. In the state, `isPremium` is false once the record is no longer trusted.
 *
 * @param {{billing: import("../services/billing").Billing, storage: object}} services
 */
export function createEntitlementStore({ billing, storage }) {
  const repository = createRecordRepository(storage, { key: "entitlement" });
  let record = INITIAL_RECORD;
  // A credential, so it stays in memory.
  let purchaseProof = null;
  let checkCount = 0;
  let appliedCheckNumber = 0;

  return createStore((set, get) => {
    function publishRecord() {
      set({ ...record, isPremium: record.isPremium && isTrusted(record) });
    }

    async function checkEntitlement() {
      const checkNumber = ++checkCount;
      const entitlement = await billing.getEntitlement();
      // A slow check that started before a purchase must not undo it.
      if (checkNumber < appliedCheckNumber) return;
      appliedCheckNumber = checkNumber;

      const { isPremium, expiresAt } = entitlement;
      record = { isPremium, expiresAt, checkedAt: new Date().toISOString() };
      purchaseProof = entitlement.purchaseProof;
      publishRecord();
      // The record is only a cache, so a full disk does not fail a purchase.
      await repository.save(record).catch(() => {});
    }

    return {
      ...INITIAL_RECORD,

      /** Resolves with the cached record in place, and asks the store in the background. */
      async load() {
        record = (await repository.load()) ?? INITIAL_RECORD;
        publishRecord();
        get().refresh();
      },

      /** Never rejects: the cached record applies while the store is unreachable. */
      refresh: () => checkEntitlement().catch(publishRecord),

      /** @returns {Promise<"premium" | "pending" | "cancelled" | "inactive">} */
      async buy(planId) {
        const outcome = await billing.buy(planId);
        if (outcome !== "completed") return outcome;
        await get().refresh();
        return get().isPremium ? "premium" : "inactive";
      },

      /** @returns {Promise<"premium" | "not_found">} */
      async restore() {
        await billing.restore();
        await checkEntitlement();
        return get().isPremium ? "premium" : "not_found";
      },

      /**
       * Resolves to null for a free user. Rejects if a subscriber's proof is unavailable, since a
       * request without it would be charged or refused as a free one.
       *
       * @returns {Promise<import("@quadrille/api-contract").PurchaseProof | null>}
       */
      async getPurchaseProof() {
        const isKnownFreeUser = record.checkedAt !== null && !record.isPremium;
        if (!isKnownFreeUser) {
          await pTimeout(get().refresh(), {
            milliseconds: PROOF_TIMEOUT_MS,
            fallback: publishRecord,
          });
        }
        if (!get().isPremium) return null;
        if (!purchaseProof) throw new Error("The store returned no purchase token.");
        return purchaseProof;
      },
    };
  });
}
