import { randomUUID } from "expo-crypto";
import * as SecureStore from "expo-secure-store";
import { Platform } from "react-native";
import { ConversionError, LocalErrorCode } from "../conversion/errors";

const DEVICE_ID_KEY = "deviceId";
// Auto Backup restores this one file; see plugins/withDeviceIdBackup.js.
const DEVICE_ID_BACKUP_PATH = "device-id";

/** The keychain outlives the app. It rejects until the phone's first unlock after a restart. */
async function loadIosDeviceId() {
  const storedId = await SecureStore.getItemAsync(DEVICE_ID_KEY);
  if (storedId) return storedId;

  const deviceId = randomUUID();
  await SecureStore.setItemAsync(DEVICE_ID_KEY, deviceId, {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK,
  });
  return deviceId;
}

/**
 * Secure storage is deleted on uninstall, and rejects every call once its keystore entry is damaged.
 * The backup file covers both cases.
 */
async function loadAndroidDeviceId(files) {
  const storedId = await SecureStore.getItemAsync(DEVICE_ID_KEY).catch(() => null);
  if (storedId) return storedId;

  const backupId = await files.readText(DEVICE_ID_BACKUP_PATH).catch(() => null);
  const deviceId = backupId || randomUUID();
  if (!backupId) await files.write(DEVICE_ID_BACKUP_PATH, deviceId);
  await SecureStore.setItemAsync(DEVICE_ID_KEY, deviceId).catch(() => {});
  return deviceId;
}

export function createDeviceIdentity({ files }) {
  let deviceIdPromise = null;

  async function loadDeviceId() {
    try {
      return await (Platform.OS === "android" ? loadAndroidDeviceId(files) : loadIosDeviceId());
    } catch (cause) {
      deviceIdPromise = null;
      throw new ConversionError(LocalErrorCode.DEVICE_ID_UNAVAILABLE, { cause });
    }
  }

  return {
    /** Returns the random id of this installation, and creates it on first use. */
    getDeviceId() {
      deviceIdPromise ??= loadDeviceId();
      return deviceIdPromise;
    },
  };
}
