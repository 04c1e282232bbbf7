const { expo } = require("@quadrille/mobile/app.json");

// Native projects are built from mobile/, so this root needs no plugins or icons.
const { name, slug, scheme, version, orientation, userInterfaceStyle, backgroundColor } = expo;

module.exports = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  backgroundColor,
  platforms: ["ios", "android", "web"],
  ios: { bundleIdentifier: expo.ios.bundleIdentifier },
  android: { package: expo.android.package },
  web: { output: "single", favicon: "../../mobile/assets/icon.png" },
};
