import { useMutation } from "@tanstack/react-query";
import { useServices } from "../context/ServicesContext";
import { playErrorHaptic, playSuccessHaptic } from "../utils/haptics";
import { STORE_NAME } from "../utils/plans";
import useFeedback from "./useFeedback";

const ALERT_BY_OUTCOME = {
  pending: {
    title: "Waiting for your payment",
    message: "Premium starts by itself as soon as the payment is approved.",
  },
  inactive: {
    title: "Premium is not active yet",
    message: `Tap Restore in a moment. If that does not help, check the subscription in your ${STORE_NAME} account.`,
  },
};

const FAILURE_ALERT = {
  title: "The purchase did not go through",
  message: "Check your connection and payment method, then try again.",
};

/** Returns a mutation that buys the plan with the given id and tells the user the result. */
export default function useBuyPlan() {
  const { entitlementStore } = useServices();
  const { showAlert, showNotice } = useFeedback();

  return useMutation({
    mutationFn: (planId) => entitlementStore.getState().buy(planId),
    onSuccess(outcome) {
      if (outcome in ALERT_BY_OUTCOME) showAlert(ALERT_BY_OUTCOME[outcome]);
      if (outcome === "premium") {
        playSuccessHaptic();
        showNotice("Premium is active");
      }
    },
    onError() {
      playErrorHaptic();
      showAlert(FAILURE_ALERT);
    },
  });
}
