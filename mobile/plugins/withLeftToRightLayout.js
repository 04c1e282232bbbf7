const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

function disableRightToLeft(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$["android:supportsRtl"] = "false";
  return config;
}

/**
 * In a right-to-left system language, Android swaps `left` and `right` in every style. The corner
 * handles and the sheet's cells, which are positioned by coordinates, would leave the screen.
 */
module.exports = function withLeftToRightLayout(config) {
  return withAndroidManifest(config, disableRightToLeft);
};
