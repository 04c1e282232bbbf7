import App from "@quadrille/mobile/app/App";
import { Platform } from "react-native";
import { createBrowserServices } from "./browser/createBrowserServices";
import { readDevConfig } from "./devConfig";
import DevPanel from "./DevPanel";
import { createFakeBilling } from "./fakeBilling";
import { createSwitchableApi } from "./switchableApi";

function createPlatformServices(options) {
  if (Platform.OS === "web") return createBrowserServices(options);
  // Some of its native modules throw when a browser imports them.
  return require("@quadrille/mobile/app/services/createServices").createServices(options);
}

const config = readDevConfig();
const platformServices = createPlatformServices({
  apiUrl: config.apiUrl,
  billing: createFakeBilling(),
});
const services = {
  ...platformServices,
  api: createSwitchableApi({ ...platformServices, ...config }),
};

export default function DevApp() {
  return <App services={services}>{config.hasPanel && <DevPanel />}</App>;
}
