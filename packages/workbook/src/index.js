export { WORKBOOK_VERSION } from "./model.js";
