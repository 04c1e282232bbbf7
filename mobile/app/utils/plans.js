import { Platform } from "react-native";

export const STORE_NAME = Platform.OS === "android" ? "Google Play" : "App Store";

export const PLAN_LABELS = {
  monthly: { name: "Monthly", period: "a month" },
  yearly: { name: "Yearly", period: "a year" },
};

/** Formats a plan's price as "$4.99 a month". */
export function formatPlanPrice(plan) {
  return `${plan.displayPrice} ${PLAN_LABELS[plan.id].period}`;
}

/** Returns the whole percentage that the yearly plan saves over 12 monthly payments, or 0. */
export function getYearlySavingPercent(plans) {
  const { monthly, yearly } = Object.fromEntries(plans.map(({ id, price }) => [id, price]));
  if (!monthly || !yearly) return 0;
  return Math.max(0, Math.floor(100 - (100 * yearly) / (12 * monthly)));
}
