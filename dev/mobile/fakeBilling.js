import AsyncStorage from "@react-native-async-storage/async-storage";
import { addMonths } from "date-fns/addMonths";
import { createStore } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { FAKE_PURCHASE_PROOF } from "../fakePurchase";

const PLANS = [
  { id: "monthly", displayPrice: "$4.99", price: 4.99 },
  { id: "yearly", displayPrice: "$29.99", price: 29.99 },
];

const MONTH_COUNT_BY_PLAN_ID = { monthly: 1, yearly: 12 };

const INITIAL_SWITCHES = {
  /** @type {"completed" | "cancelled" | "failed" | "pending" | "unreachable"} */
  behavior: "completed",
  /** @type {"none" | "restorable" | "active"} A restorable subscription needs Restore. */
  subscription: "none",
  planId: "monthly",
};

/**
 * A store that takes no money. Its state is the zustand store `switches`, which survives a reload.
 *
 * @returns {import("@quadrille/mobile/app/services/billing").Billing & {switches: object}}
 */
export function createFakeBilling() {
  const switches = createStore(
    persist(() => INITIAL_SWITCHES, {
      name: "dev-billing",
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    }),
  );
  const hydration = switches.persist.rehydrate();

  async function readSwitches() {
    await hydration;
    if (switches.getState().behavior === "unreachable") throw new Error("The fake store is down.");
    return switches.getState();
  }

  return {
    switches,

    async getPlans() {
      await readSwitches();
      return PLANS;
    },

    async buy(planId) {
      const { behavior } = await readSwitches();
      if (behavior === "failed") throw new Error("The fake store declined the payment.");
      if (behavior === "completed") switches.setState({ subscription: "active", planId });
      return behavior;
    },

    async restore() {
      const { subscription } = await readSwitches();
      if (subscription === "restorable") switches.setState({ subscription: "active" });
    },

    async getEntitlement() {
      const { subscription, planId } = await readSwitches();
      if (subscription !== "active") {
        return { isPremium: false, expiresAt: null, purchaseProof: null };
      }
      const expiresAt = addMonths(new Date(), MONTH_COUNT_BY_PLAN_ID[planId]).toISOString();
      return { isPremium: true, expiresAt, purchaseProof: FAKE_PURCHASE_PROOF };
    },

    async openManagement() {
      throw new Error("The fake store has no page for subscriptions.");
    },

    subscribe: (listener) => switches.subscribe(() => listener()),
  };
}
