/** @typedef {{row: number, column: number, cell: import("./model.js").Cell}} CellUpdate */

const DEFAULT_STYLE = Object.freeze({});
const LETTER_COUNT = 26;
const FIRST_LETTER_CODE = "A".charCodeAt(0);

/**
 * @param {import("./model.js").Cell} cell
 * @returns {string} The text that the cell displays.
 */
export function getCellText(cell) {
  return cell.text ?? String(cell.v ?? "");
}

/**
 * @param {import("./model.js").Sheet} sheet
 * @param {import("./model.js").Cell} cell
 * @returns {import("./recognizedPage.js").CellStyle}
 */
export function getCellStyle(sheet, cell) {
  return cell.styleIndex === undefined ? DEFAULT_STYLE : sheet.styles[cell.styleIndex];
}

/**
 * @param {number} column Zero-based.
 * @returns {string} "A" for 0, "AA" for 26.
 */
export function formatColumnName(column) {
  const letter = String.fromCharCode(FIRST_LETTER_CODE + (column % LETTER_COUNT));
  if (column < LETTER_COUNT) return letter;
  return formatColumnName(Math.floor(column / LETTER_COUNT) - 1) + letter;
}

/**
 * @param {{row: number, column: number}} position Zero-based.
 * @returns {string} An A1-style address.
 */
export function formatCellAddress({ row, column }) {
  return `${formatColumnName(column)}${row + 1}`;
}

/** The inverse of `formatCellAddress`. */
export function parseCellAddress(address) {
  const [, letters, rowNumber] = /^([A-Z]+)(\d+)$/.exec(address);
  const columnNumber = [...letters].reduce(
    (number, letter) => number * LETTER_COUNT + letter.charCodeAt(0) - FIRST_LETTER_CODE + 1,
    0,
  );
  return { row: Number(rowNumber) - 1, column: columnNumber - 1 };
}

/** Returns a copy of `cell` that has exactly `flags`, and the `lowConf` that follows from them. */
export function replaceFlags(cell, flags) {
  // On Node 20, a spread that is followed by new keys is ten times slower.
  const result = Object.assign({}, cell, { lowConf: flags.length > 0 });
  if (result.lowConf) result.flags = flags;
  else delete result.flags;
  return result;
}

/**
 * Returns a copy of `sheet` with `updates` applied. Other rows and cells keep their identity.
 *
 * @param {import("./model.js").Sheet} sheet
 * @param {CellUpdate[]} updates
 */
export function replaceCells(sheet, updates) {
  const rows = [...sheet.rows];
  for (const { row, column, cell } of updates) {
    if (rows[row] === sheet.rows[row]) rows[row] = [...rows[row]];
    rows[row][column] = cell;
  }
  return { ...sheet, rows };
}

/** The inverse of `replaceCells`: returns the updates that turned `original` into `sheet`. */
export function listCellUpdates(original, sheet) {
  return sheet.rows.flatMap((cells, row) => {
    if (cells === original.rows[row]) return [];
    return cells.flatMap((cell, column) =>
      cell === original.rows[row][column] ? [] : [{ row, column, cell }],
    );
  });
}
