/** @typedef {import("./recognizedPage.js").RecognizedPage} RecognizedPage */
/** @typedef {import("./recognizedPage.js").RecognizedText} RecognizedText */

export { buildWorkbook } from "./buildWorkbook.js";
export { formatCellAddress, formatColumnName, getCellStyle, getCellText } from "./cells.js";
export {
  correctCell,
  listFlaggedPositions,
  listInterpretations,
  MAX_CELL_TEXT_LENGTH,
  resolveAmbiguity,
} from "./corrections/corrections.js";
export { applyPatch, createPatch } from "./corrections/patches.js";
export { DEFAULT_FONT_SIZE, WORKBOOK_VERSION } from "./model.js";
export { fitSheetToWidth } from "./sheets/dimensions.js";
export { foldText } from "./text.js";
export { writeXlsx } from "./xlsx/writeXlsx.js";
