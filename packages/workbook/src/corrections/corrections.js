import { checkArithmetic } from "../arithmetic/checkArithmetic.js";
import { recalculateDependents, removeStaleFormulas } from "../arithmetic/formulas.js";
import {
  getCellStyle,
  getCellText,
  listCellUpdates,
  replaceCells,
  replaceFlags,
} from "../cells.js";
import { fitDimensions, needsWrapping } from "../sheets/dimensions.js";
import { sanitizeText } from "../text.js";
import { isMalformedValue } from "../values/irregularities.js";
import { formatValue } from "../values/numberFormats.js";
import { createCellValue, listReadings, NOTATION_KEYS } from "../values/readings.js";
import { parseEnteredValue, readCellText } from "./enteredValues.js";

/** @typedef {import("../model.js").Workbook} Workbook */
/** @typedef {import("../model.js").CellPosition} CellPosition */
/** @typedef {import("../model.js").Notation} Notation */

/** The longest text that `correctCell` accepts. It fits the largest cell that XLSX can show. */
export const MAX_CELL_TEXT_LENGTH = 2000;

/** Returns `workbook` with `editedSheet`, after checking its arithmetic and fitting its new texts. */
function replaceSheet(workbook, sheetIndex, editedSheet) {
  const checkedSheet = checkArithmetic(editedSheet);
  const updates = listCellUpdates(workbook.sheets[sheetIndex], checkedSheet);
  const sheet = fitDimensions(checkedSheet, updates);
  return { ...workbook, sheets: workbook.sheets.toSpliced(sheetIndex, 1, sheet) };
}

/**
 * @param {Workbook} workbook
 * @returns {CellPosition[]} The flagged cells, by sheet, row and column.
 */
export function listFlaggedPositions(workbook) {
  const positions = [];
  workbook.sheets.forEach(({ rows }, sheetIndex) => {
    rows.forEach((cells, row) => {
      cells.forEach((cell, column) => {
        if (cell.lowConf) positions.push({ sheetIndex, row, column });
      });
    });
  });
  return positions;
}

/** Marks a cell as matching the page. It loses its flags and is never flagged again. */
function confirmCell(workbook, { sheetIndex, row, column }) {
  const sheet = workbook.sheets[sheetIndex];
  const cell = replaceFlags({ ...sheet.rows[row][column], isReviewed: true }, []);
  return replaceSheet(workbook, sheetIndex, replaceCells(sheet, [{ row, column, cell }]));
}

/**
 * Sets a cell to what the user entered, and keeps its style. Formulas over the cell get new values,
 * and the sheet's arithmetic is checked again. The text is never treated as a formula. Entering
 * the cell's own text only removes its flags.
 *
 * @param {Workbook} workbook
 * @param {CellPosition} position
 * @param {string} enteredText
 * @returns {Workbook}
 */
export function correctCell(workbook, position, enteredText) {
  if (enteredText.length > MAX_CELL_TEXT_LENGTH) {
    throw new RangeError(
      `enteredText has ${enteredText.length} characters; the limit is ${MAX_CELL_TEXT_LENGTH}`,
    );
  }
  const { sheetIndex, row, column } = position;
  let sheet = workbook.sheets[sheetIndex];
  const original = sheet.rows[row][column];
  const text = sanitizeText(enteredText);
  if (text === getCellText(original)) return confirmCell(workbook, position);

  const value = parseEnteredValue(sheet, position, text);
  // A mistyped number, such as "12..5", is text, and would silently drop out of its totals.
  const isMistyped =
    typeof original.v === "number" && value.format === undefined && isMalformedValue(text);
  const flags = isMistyped ? [{ reason: "irregular" }] : [];
  const cell = replaceFlags({ ...value, isReviewed: true }, flags);
  if (original.source) cell.source = original.source;
  if (original.styleIndex !== undefined) cell.styleIndex = original.styleIndex;
  const style = getCellStyle(sheet, original);
  if (!style.wrap && needsWrapping(text, style)) {
    cell.styleIndex = sheet.styles.length;
    sheet = { ...sheet, styles: [...sheet.styles, { ...style, wrap: true }] };
  }
  sheet = recalculateDependents(replaceCells(sheet, [{ row, column, cell }]), position);
  return replaceSheet(workbook, sheetIndex, sheet);
}

function findAmbiguity({ flags = [] }) {
  return flags.find(({ reason }) => reason.startsWith("ambiguous_"))?.reason;
}

/**
 * @param {import("../model.js").Cell} cell
 * @returns {Array<{text: string, value: number, notation: Partial<Notation>}>} What an
 *   ambiguous cell can mean, each in unambiguous form. Empty for any other cell.
 */
export function listInterpretations(cell) {
  if (!findAmbiguity(cell)) return [];
  return listReadings(getCellText(cell)).map((reading) => {
    const key = NOTATION_KEYS[reading.kind];
    const notation = { [key]: reading[key] };
    const { value } = readCellText(cell, cell.text, notation);
    const text = reading.kind === "date" ? formatValue(value, "d mmmm yyyy") : String(value);
    return { text, value, notation };
  });
}

/**
 * Applies the user's interpretation of one cell to every cell of its sheet that is ambiguous in the
 * same way, since a table has one notation.
 *
 * @param {Workbook} workbook
 * @param {CellPosition} position
 * @param {Partial<Notation>} notation From `listInterpretations`.
 * @returns {Workbook}
 */
export function resolveAmbiguity(workbook, position, notation) {
  const original = workbook.sheets[position.sheetIndex];
  const ambiguity = findAmbiguity(original.rows[position.row][position.column]);
  if (!ambiguity) return workbook;
  const updates = original.rows.flatMap((cells, row) =>
    cells.flatMap((cell, column) => {
      if (findAmbiguity(cell) !== ambiguity) return [];
      const value = createCellValue(cell.text, readCellText(cell, cell.text, notation));
      const flags = cell.flags.filter(({ reason }) => reason !== ambiguity);
      return [{ row, column, cell: replaceFlags({ ...cell, ...value }, flags) }];
    }),
  );
  const notations = original.notations.map((current, column) =>
    updates.some((update) => update.column === column) ? { ...current, ...notation } : current,
  );
  const sheet = removeStaleFormulas(replaceCells({ ...original, notations }, updates));
  return replaceSheet(workbook, position.sheetIndex, sheet);
}
