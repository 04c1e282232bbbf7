import Constants from "expo-constants";
import { Platform } from "react-native";

/** Reads the ports that dev/launch.js sets. In a browser, query parameters take precedence. */
export function readDevConfig() {
  // The API runs on the machine that serves the bundle.
  const bundleUrl =
    Platform.OS === "web" ? location.href : `http://${Constants.expoConfig.hostUri}`;
  const { hostname, searchParams } = new URL(bundleUrl);
  const apiPort = searchParams.get("apiPort") ?? process.env.EXPO_PUBLIC_API_PORT;
  const fixturePort = searchParams.get("fixturePort") ?? process.env.EXPO_PUBLIC_FIXTURE_PORT;
  return {
    apiUrl: `http://${hostname}:${apiPort}`,
    fixtureUrl: `http://${hostname}:${fixturePort}`,
    hasPanel: searchParams.get("hasPanel") !== "false",
  };
}
