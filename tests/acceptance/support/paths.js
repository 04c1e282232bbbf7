import path from "node:path";

export const DEV_DIRECTORY = path.join(import.meta.dirname, "../../../dev");

/** Where exportWebApp.js writes the web build of the dev entry point, and the tests read it. */
export const WEB_EXPORT_DIRECTORY = path.resolve(
  process.env.WEB_EXPORT_DIRECTORY ?? path.join(DEV_DIRECTORY, "mobile/dist/web"),
);
