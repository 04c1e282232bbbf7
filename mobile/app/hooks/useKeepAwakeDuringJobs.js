import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { useEffect } from "react";
import { useStore } from "zustand";
import { useServices } from "../context/ServicesContext";

const KEEP_AWAKE_TAG = "jobs";

/** Auto-lock can come after 30 s, and would abort a longer upload on every attempt. */
export default function useKeepAwakeDuringJobs() {
  const { schedulerStore } = useServices().conversionQueue;
  const hasRunningJobs = useStore(schedulerStore, (state) => state.hasRunningJobs);

  useEffect(() => {
    if (!hasRunningJobs) return undefined;
    // Android rejects both calls while the app has no activity.
    activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(() => {});
    return () => deactivateKeepAwake(KEEP_AWAKE_TAG).catch(() => {});
  }, [hasRunningJobs]);
}
