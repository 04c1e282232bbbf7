import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import { useServices } from "../context/ServicesContext";
import { getErrorMessage } from "../conversion/errorMessages";
import { isQuotaError } from "../conversion/quotaRules";
import { playErrorHaptic, playSuccessHaptic } from "../utils/haptics";

/** Signals the end of each job on any screen, and opens the Paywall after a 402. */
export default function useJobEndFeedback(navigationRef) {
  const { conversionQueue, entitlementStore } = useServices();

  useEffect(() => {
    return conversionQueue.onJobEnd(async ({ title, errorCode }) => {
      if (errorCode) playErrorHaptic();
      else playSuccessHaptic();
      AccessibilityInfo.announceForAccessibility(
        `${title}: ${errorCode ? getErrorMessage(errorCode).title : "Done"}`,
      );
      if (!isQuotaError(errorCode)) return;

      // The server found no subscription, so a cached one may be out of date.
      if (entitlementStore.getState().isPremium) await entitlementStore.getState().refresh();
      if (!entitlementStore.getState().isPremium) navigationRef.navigate("Paywall");
    });
  }, [conversionQueue, entitlementStore, navigationRef]);
}
