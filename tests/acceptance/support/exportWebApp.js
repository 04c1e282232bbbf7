// Builds the app for the browser once, for all acceptance tests.
import { execFileSync } from "node:child_process";
import {
  copyCanvasKit,
  DEV_APP_DIRECTORY,
  EXPO_CLI_PATH,
  EXPO_ENVIRONMENT,
} from "@quadrille/dev/expoCli.js";
import { WEB_EXPORT_DIRECTORY } from "./paths.js";

copyCanvasKit();
execFileSync(
  process.execPath,
  [
    EXPO_CLI_PATH,
    "export",
    "--platform",
    "web",
    "--no-minify",
    "--output-dir",
    WEB_EXPORT_DIRECTORY,
  ],
  { cwd: DEV_APP_DIRECTORY, env: { ...process.env, ...EXPO_ENVIRONMENT }, stdio: "inherit" },
);
