export { buildWorkbook } from "./buildWorkbook.js";
export { formatCellAddress, formatColumnName, getCellStyle, getCellText } from "./cells.js";
export { DEFAULT_FONT_SIZE, WORKBOOK_VERSION } from "./model.js";
export { writeXlsx } from "./xlsx/writeXlsx.js";
