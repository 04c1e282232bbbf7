import { cpSync } from "node:fs";
import { createRequire } from "node:module";
import path from "node:path";

const require = createRequire(import.meta.url);

export const DEV_APP_DIRECTORY = path.join(import.meta.dirname, "mobile");

/** Bundling needs none of Expo's servers, so its CLI runs offline and without telemetry. */
export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };

export const EXPO_CLI_PATH = require.resolve("expo/bin/cli");

/** Puts Skia's WebAssembly build where Expo serves and exports static files. */
export function copyCanvasKit() {
  for (const name of ["canvaskit.js", "canvaskit.wasm"]) {
    cpSync(
      require.resolve(`canvaskit-wasm/bin/full/${name}`),
      path.join(DEV_APP_DIRECTORY, "public", name),
    );
  }
}
