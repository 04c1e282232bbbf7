import AsyncStorage from "@react-native-async-storage/async-storage";
import { notifyManager, timeoutManager } from "@tanstack/react-query";
import { configure } from "@testing-library/react-native";
import { AppState, BackHandler } from "react-native";
import { setUpTests } from "react-native-reanimated";

setUpTests();

// Generous, because a first render transpiles modules while the cache is cold.
configure({ asyncUtilTimeout: 30_000 });

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

jest.mock("expo-crypto", () => ({ randomUUID: require("node:crypto").randomUUID }));

// Otherwise each icon renders again, outside act, when its font has loaded.
jest.mock("expo-font", () => ({ ...jest.requireActual("expo-font"), isLoaded: () => true }));

// FlashList's own jestSetup.js uses an export that the package no longer has.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 100 }),
}));

// React Query's five-minute cache timers would keep Jest from exiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearInterval: (timer) => clearInterval(timer),
});

// By default React Query renders from a timer, after the act scope that caused it has ended.
notifyManager.setScheduler((callback) => Promise.resolve().then(callback));

// For pressBackButton, under either preset.
BackHandler.addEventListener = jest.fn(() => ({ remove: jest.fn() }));

beforeEach(async () => {
  AppState.currentState = "active";
  AppState.addEventListener.mockClear();
  await AsyncStorage.clear();
});
