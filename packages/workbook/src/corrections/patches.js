import { listCellUpdates, replaceCells } from "../cells.js";
import { WORKBOOK_VERSION } from "../model.js";

/**
 * What corrections changed in a workbook. It is JSON-serializable and far smaller than the
 * workbook. It holds results rather than edits, so it applies alike in every later release.
 *
 * @typedef {object} WorkbookPatch
 * @property {number} version WORKBOOK_VERSION at the time of writing.
 * @property {Array<{
 *   sheetIndex: number,
 *   properties: Partial<import("../model.js").Sheet>,
 *   updates: import("../cells.js").CellUpdate[],
 * }>} sheets
 */

/**
 * @param {import("../model.js").Workbook} original
 * @param {import("../model.js").Workbook} corrected Must derive from `original` through this
 *   package's functions, because cells are compared by identity.
 * @returns {WorkbookPatch}
 */
export function createPatch(original, corrected) {
  const sheets = corrected.sheets.flatMap((sheet, sheetIndex) => {
    if (sheet === original.sheets[sheetIndex]) return [];
    const { columnWidths, rowHeights, styles, notations } = sheet;
    const updates = listCellUpdates(original.sheets[sheetIndex], sheet);
    return [{ sheetIndex, properties: { columnWidths, rowHeights, styles, notations }, updates }];
  });
  return { version: WORKBOOK_VERSION, sheets };
}

/**
 * @param {import("../model.js").Workbook} original
 * @param {WorkbookPatch} patch
 * @returns {import("../model.js").Workbook} The corrected workbook.
 */
export function applyPatch(original, patch) {
  const sheets = [...original.sheets];
  for (const { sheetIndex, properties, updates } of patch.sheets) {
    sheets[sheetIndex] = replaceCells({ ...sheets[sheetIndex], ...properties }, updates);
  }
  return { ...original, sheets };
}
