// The app's dev entry point: the release app with the fake store, the dev panel and, in a browser,
// stand-ins for the native modules that a browser lacks.
import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { Platform } from "react-native";
import { prepareBrowser } from "./browser/prepareBrowser";

function registerApp() {
  // Skia reads the global CanvasKit when it is first imported.
  registerRootComponent(require("./DevApp").default);
}

if (Platform.OS === "web") prepareBrowser().then(registerApp);
else registerApp();
