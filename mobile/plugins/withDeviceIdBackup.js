const { mkdir, writeFile } = require("node:fs/promises");
const path = require("node:path");
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require("expo/config-plugins");

// With an <include> rule, Auto Backup skips every other file. The path is DEVICE_ID_BACKUP_PATH of
// app/services/deviceIdentity.js.
const INCLUDE_RULE = '<include domain="file" path="device-id" />';

const RULE_FILES = [
  // Android 11 and earlier.
  {
    attribute: "android:fullBackupContent",
    name: "backup_rules",
    xml: `<full-backup-content>${INCLUDE_RULE}</full-backup-content>`,
  },
  // Android 12 and later.
  {
    attribute: "android:dataExtractionRules",
    name: "data_extraction_rules",
    xml: `<data-extraction-rules>
  <cloud-backup>${INCLUDE_RULE}</cloud-backup>
  <device-transfer>${INCLUDE_RULE}</device-transfer>
</data-extraction-rules>`,
  },
];

function referenceRuleFiles(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  for (const { attribute, name } of RULE_FILES) application.$[attribute] = `@xml/${name}`;
  return config;
}

async function writeRuleFiles(config) {
  const directory = path.join(config.modRequest.platformProjectRoot, "app/src/main/res/xml");
  await mkdir(directory, { recursive: true });
  for (const { name, xml } of RULE_FILES) await writeFile(path.join(directory, `${name}.xml`), xml);
  return config;
}

/** Limits Android's Auto Backup to the device id, so that the free quota survives a reinstall. */
module.exports = function withDeviceIdBackup(config) {
  return withDangerousMod(withAndroidManifest(config, referenceRuleFiles), [
    "android",
    writeRuleFiles,
  ]);
};
