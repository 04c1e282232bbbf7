import { useEffect } from "react";
import { AppState } from "react-native";
import { useStore } from "zustand";
import { useServices } from "../context/ServicesContext";
import { getTrustExpiry } from "../stores/entitlementStore";

/**
 * Asks the store again after each transaction, on each return to the foreground, and when the
 * cached entitlement runs out. Neither store sends an event for an expiry or a refund.
 */
export default function useEntitlementRefresh() {
  const { billing, entitlementStore } = useServices();
  const refresh = useStore(entitlementStore, (state) => state.refresh);
  const trustExpiry = useStore(entitlementStore, (state) =>
    state.isPremium ? getTrustExpiry(state) : null,
  );

  useEffect(() => billing.subscribe(refresh), [billing, refresh]);

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active") refresh();
    });
    return () => subscription.remove();
  }, [refresh]);

  useEffect(() => {
    if (trustExpiry === null) return undefined;
    const timer = setTimeout(refresh, trustExpiry - Date.now());
    return () => clearTimeout(timer);
  }, [refresh, trustExpiry]);
}
