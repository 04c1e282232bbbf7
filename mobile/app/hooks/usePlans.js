import { useQuery } from "@tanstack/react-query";
import { useServices } from "../context/ServicesContext";

/** Queries the store's plans. The App Store reports some failures as an empty list. */
export default function usePlans() {
  const { billing } = useServices();
  return useQuery({
    queryKey: ["plans"],
    async queryFn() {
      const plans = await billing.getPlans();
      if (plans.length === 0) throw new Error("The store returned no plans.");
      return plans;
    },
  });
}
