import { useEffect, useState } from "react";
import { useStore } from "zustand";
import { useServices } from "../context/ServicesContext";
import { getQuota } from "../conversion/quotaRules";

const TICK_INTERVAL_MS = 1000;

/** Returns `{isPremium, remainingMs, canConvert, pageLimit}`, and counts `remainingMs` down. */
export default function useQuota() {
  const { quotaStore, entitlementStore } = useServices();
  const quotaState = useStore(quotaStore);
  const isPremium = useStore(entitlementStore, (state) => state.isPremium);
  const [deviceTime, setDeviceTime] = useState(Date.now);
  const quota = getQuota({ ...quotaState, isPremium }, deviceTime);

  useEffect(() => quotaStore.subscribe(() => setDeviceTime(Date.now())), [quotaStore]);

  useEffect(() => {
    if (quota.canConvert) return undefined;
    const timer = setInterval(() => setDeviceTime(Date.now()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [quota.canConvert]);

  return quota;
}
