import { performAndroidHapticsAsync, selectionAsync } from "expo-haptics";
import { Platform } from "react-native";
import { playSelectionHaptic } from "./haptics";

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  performAndroidHapticsAsync: jest.fn(async () => {}),
  selectionAsync: jest.fn(async () => {}),
}));

test("plays a selection as the system's touch feedback, not on Android's vibrator", () => {
  playSelectionHaptic();

  const isAndroid = Platform.OS === "android";
  expect(performAndroidHapticsAsync.mock.calls).toEqual(isAndroid ? [["clock-tick"]] : []);
  expect(selectionAsync).toHaveBeenCalledTimes(isAndroid ? 0 : 1);
});
