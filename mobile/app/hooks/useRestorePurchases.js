import { useMutation } from "@tanstack/react-query";
import { useServices } from "../context/ServicesContext";
import { STORE_NAME } from "../utils/plans";
import useFeedback from "./useFeedback";

/** Returns a mutation that restores the subscription and tells the user the result. */
export default function useRestorePurchases() {
  const { entitlementStore } = useServices();
  const { showAlert, showNotice } = useFeedback();

  return useMutation({
    mutationFn: () => entitlementStore.getState().restore(),
    onSuccess(outcome) {
      if (outcome === "premium") showNotice("Premium restored");
      if (outcome === "not_found") {
        showAlert({
          title: "No subscription found",
          message: `Check that this phone uses the ${STORE_NAME} account that bought Premium.`,
        });
      }
    },
    onError() {
      showAlert({
        title: "Restore did not finish",
        message: `Check your connection, sign in to your ${STORE_NAME} account if asked, and try again.`,
      });
    },
  });
}
