const { getDefaultConfig } = require("expo/metro-config");

// Metro inlines the address into the bundle, so its absence must fail the build, not the launch.
if (process.env.NODE_ENV === "production" && !process.env.EXPO_PUBLIC_API_URL) {
  throw new Error("A release build requires EXPO_PUBLIC_API_URL, the address of the API.");
}

module.exports = getDefaultConfig(__dirname);
