import { useEffect } from "react";
import { AppState } from "react-native";
import { useServices } from "../context/ServicesContext";

/** Tells the queue whether the app is online and in the foreground. */
export default function useQueueConditions() {
  const { network, conversionQueue } = useServices();
  const { setConditions } = conversionQueue;

  useEffect(
    () => network.subscribe((isOnline) => setConditions({ isOnline })),
    [network, setConditions],
  );

  useEffect(() => {
    // iOS reports "inactive" under a system sheet, where the app keeps running.
    const applyAppState = (state) => setConditions({ isForeground: state !== "background" });
    applyAppState(AppState.currentState);
    const subscription = AppState.addEventListener("change", applyAppState);
    return () => {
      subscription.remove();
      setConditions({ isForeground: false });
    };
  }, [setConditions]);
}
