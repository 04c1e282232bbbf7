export { createApiClient } from "./apiClient.js";
export { RELEASE_ENTRY_URL, startServerProcess } from "./serverProcess.js";
export { countStoredRows, createTestDatabase } from "./testDatabase.js";
export { waitUntil } from "./waitUntil.js";
