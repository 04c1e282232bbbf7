import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import path from "node:path";
import { test } from "node:test";
import { APPLICATION_ID } from "@quadrille/api-contract";
import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from "@quadrille/dev/expoCli.js";

// The configuration after every config plugin has run.
const config = JSON.parse(
  execFileSync(process.execPath, [EXPO_CLI_PATH, "config", "--type", "introspect", "--json"], {
    cwd: path.join(import.meta.dirname, "../../mobile"),
    env: { ...process.env, ...EXPO_ENVIRONMENT },
  }),
);
const { manifest } = config._internal.modResults.android.manifest;

test("Android asks for no microphone, storage or location permission", () => {
  const permissions = manifest["uses-permission"]
    .filter(({ $: attributes }) => attributes["tools:node"] !== "remove")
    .map(({ $: attributes }) => attributes["android:name"]);

  assert.deepEqual(permissions.sort(), [
    "android.permission.CAMERA",
    "android.permission.INTERNET",
    "com.android.vending.BILLING",
  ]);
});

test("iOS asks for no microphone or location permission", () => {
  const keys = Object.keys(config.ios.infoPlist).filter((key) => key.endsWith("UsageDescription"));

  assert.deepEqual(keys.sort(), [
    "NSCameraUsageDescription",
    // expo-dev-client adds this key, and removes it from a release build.
    "NSLocalNetworkUsageDescription",
    // Never requested. App Store Connect rejects a build that links the picker without this key.
    "NSPhotoLibraryUsageDescription",
  ]);
});

test("Android backs up by the rules that name the device id only", () => {
  const [{ $: attributes }] = manifest.application;

  assert.equal(attributes["android:fullBackupContent"], "@xml/backup_rules");
  assert.equal(attributes["android:dataExtractionRules"], "@xml/data_extraction_rules");
});

test("Android does not mirror the layout in a right-to-left language", () => {
  assert.equal(manifest.application[0].$["android:supportsRtl"], "false");
});

test("iOS backs up the records, without which a restored phone would delete the files", () => {
  assert.equal(config.ios.infoPlist.RCTAsyncStorageExcludeFromBackup, false);
});

test("both platforms use the application id that the server verifies purchases for", () => {
  assert.deepEqual(
    [config.ios.bundleIdentifier, config.android.package],
    [APPLICATION_ID, APPLICATION_ID],
  );
});
