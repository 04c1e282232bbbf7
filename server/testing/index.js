export { createTestDatabase } from "./testDatabase.js";
