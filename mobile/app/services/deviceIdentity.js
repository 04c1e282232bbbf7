import { randomUUID } from "expo-crypto";
import * as SecureStore from "expo-secure-store";
import { Platform } from "react-native";

const DEVICE_ID_KEY = "deviceId";
// Android deletes secure storage on uninstall. Auto Backup restores this one file; see
// plugins/withDeviceIdBackup.js. The iOS keychain outlives the app.
const DEVICE_ID_BACKUP_PATH = "device-id";

export function createDeviceIdentity({ files }) {
  const hasBackupFile = Platform.OS === "android";
  let deviceIdPromise = null;

  async function loadDeviceId() {
    const storedId = await SecureStore.getItemAsync(DEVICE_ID_KEY);
    if (storedId) return storedId;

    const restoredId =
      hasBackupFile && (await files.readText(DEVICE_ID_BACKUP_PATH).catch(() => null));
    const deviceId = restoredId || randomUUID();
    if (hasBackupFile) await files.write(DEVICE_ID_BACKUP_PATH, deviceId);
    await SecureStore.setItemAsync(DEVICE_ID_KEY, deviceId, {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK,
    });
    return deviceId;
  }

  return {
    /** Returns the random id of this installation, and creates it on first use. */
    getDeviceId() {
      deviceIdPromise ??= loadDeviceId().catch((error) => {
        deviceIdPromise = null;
        throw error;
      });
      return deviceIdPromise;
    },
  };
}
