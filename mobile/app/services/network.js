import NetInfo from "@react-native-community/netinfo";
import { AppState } from "react-native";

export function createNetwork() {
  // By default NetInfo polls a Google address on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  // iOS sends no event for a change that happened while the app was in the background.
  AppState.addEventListener("change", (appState) => {
    if (appState === "active") NetInfo.refresh();
  });

  return {
    /**
     * Calls `listener(isOnline)` with the current state and on each change. An unknown state counts
     * as online. Returns the function that unsubscribes.
     */
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
