export { createApp } from "./app.js";
export { readConfig } from "./config.js";
export { createDependencies } from "./dependencies.js";
export { DEVICE_HEADERS_SCHEMA } from "./quota/routes.js";
export { runServer } from "./runServer.js";
