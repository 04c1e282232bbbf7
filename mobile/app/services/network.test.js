import { waitFor } from "@testing-library/react-native";
import { DeviceEventEmitter, NativeModules } from "react-native";
import { setAppState } from "../testing/userActions";
import { createNetwork } from "./network";

let values;
let unsubscribe;

beforeEach(async () => {
  // Only the native module is mocked, so NetInfo's own reachability check would run.
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({ type: "wifi", isConnected: true });
  globalThis.fetch = jest.fn();
  values = [];
  unsubscribe = createNetwork().subscribe((isOnline) => values.push(isOnline));
  await waitFor(() => expect(values).toContain(true));
});

afterEach(() => unsubscribe());

test("contacts no host to test the connection", () => {
  expect(fetch).not.toHaveBeenCalled();
});

test.each([
  [{ type: "none", isConnected: false }, false],
  [{ type: "unknown", isConnected: null }, true],
  [{ type: "cellular", isConnected: true }, true],
])("reports state %j as isOnline %s", (state, expected) => {
  DeviceEventEmitter.emit("netInfo.networkStatusDidChange", state);

  expect(values.at(-1)).toBe(expected);
});

test("notices a connection that returned while the app was in the background", async () => {
  DeviceEventEmitter.emit("netInfo.networkStatusDidChange", { type: "none", isConnected: false });

  await setAppState("active");

  expect(values.at(-1)).toBe(true);
});
