import NetInfo from "@react-native-community/netinfo";

export function createNetwork() {
  // By default NetInfo polls a Google address on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    /**
     * Calls `listener(isOnline)` with the current state and on each change. An unknown state counts
     * as online. Returns the function that unsubscribes.
     */
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
