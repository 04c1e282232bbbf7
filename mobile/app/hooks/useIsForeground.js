import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

function subscribeToAppState(listener) {
  const subscription = AppState.addEventListener("change", listener);
  return () => subscription.remove();
}

// iOS reports "inactive" under a system sheet, where the app keeps running.
const getIsForeground = () => AppState.currentState !== "background";

export default function useIsForeground() {
  return useSyncExternalStore(subscribeToAppState, getIsForeground);
}
