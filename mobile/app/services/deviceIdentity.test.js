import { createMemoryFiles } from "@quadrille/dev-mobile/testing/memoryFiles";
import * as SecureStore from "expo-secure-store";
import { Platform } from "react-native";
import { createDeviceIdentity } from "./deviceIdentity";

jest.mock("expo-secure-store", () => ({ getItemAsync: jest.fn(), setItemAsync: jest.fn() }));

let secureValues;
let files;

beforeEach(() => {
  secureValues = new Map();
  files = createMemoryFiles();
  SecureStore.getItemAsync.mockImplementation(async (key) => secureValues.get(key) ?? null);
  SecureStore.setItemAsync.mockImplementation(async (key, value) => secureValues.set(key, value));
});

test("creates one id for simultaneous first requests", async () => {
  const { getDeviceId } = createDeviceIdentity({ files });

  const ids = await Promise.all([getDeviceId(), getDeviceId()]);

  expect(ids[0]).toMatch(/^[0-9a-f-]{36}$/);
  expect(ids).toEqual([secureValues.get("deviceId"), secureValues.get("deviceId")]);
});

test("keeps the id across a reinstall", async () => {
  const expected = await createDeviceIdentity({ files }).getDeviceId();

  // Android restores the backup file, and iOS keeps the keychain.
  if (Platform.OS === "android") secureValues.clear();
  else files.stored.clear();

  expect(await createDeviceIdentity({ files }).getDeviceId()).toBe(expected);
});

if (Platform.OS === "ios") {
  const LOCKED_ERROR = new Error("User interaction is not allowed.");

  test("reports a locked keychain by its own errorCode", async () => {
    SecureStore.getItemAsync.mockRejectedValue(LOCKED_ERROR);

    await expect(createDeviceIdentity({ files }).getDeviceId()).rejects.toMatchObject({
      errorCode: "device_id_unavailable",
    });
  });

  test("returns the stored id once the keychain is unlocked", async () => {
    secureValues.set("deviceId", "stored-id");
    SecureStore.getItemAsync.mockRejectedValueOnce(LOCKED_ERROR);
    const { getDeviceId } = createDeviceIdentity({ files });

    await expect(getDeviceId()).rejects.toThrow();

    expect(await getDeviceId()).toBe("stored-id");
  });
} else {
  test("keeps the id when the keystore can no longer decrypt it", async () => {
    const expected = await createDeviceIdentity({ files }).getDeviceId();

    SecureStore.getItemAsync.mockRejectedValue(new Error("Could not decrypt the value"));

    expect(await createDeviceIdentity({ files }).getDeviceId()).toBe(expected);
  });

  test("keeps one id across restarts when the keystore cannot encrypt", async () => {
    SecureStore.setItemAsync.mockRejectedValue(new Error("Could not encrypt the value"));

    const expected = await createDeviceIdentity({ files }).getDeviceId();

    expect(await createDeviceIdentity({ files }).getDeviceId()).toBe(expected);
  });
}
