export * from "./errorCodes.js";
export * from "./limits.js";
export * from "./products.js";
export * from "./schemas.js";
