import { countMatches, sumValues } from "../arrays.js";
import { foldText, isSameWord } from "../text.js";
import { listReadings } from "../values/readings.js";

/** Columns are the same if their shares of the table's width differ by no more than this. */
const MAX_WIDTH_SHARE_DIFFERENCE = 0.15;
/** A row repeats a header row if this share of its cells does. It allows for misread cells. */
const MIN_REPEATED_SHARE = 0.8;

/** Returns the texts of a TableBlock by row and column. */
export function listRowTexts({ cells, rowHeights, columnWidths }) {
  const rows = rowHeights.map(() => columnWidths.map(() => ""));
  for (const { row, column, text } of cells) rows[row][column] = text;
  return rows;
}

function isSameText(first, second) {
  const [firstKey, secondKey] = [first, second].map((text) =>
    foldText(text).replace(/[ .,:]/g, ""),
  );
  return isSameWord(firstKey, secondKey);
}

/** A header that differs in a number, such as a year, belongs to another table. */
function repeatsRow(headerTexts, texts) {
  const differentTexts = headerTexts.filter((text, column) => !isSameText(text, texts[column]));
  const sameCount = texts.length - differentTexts.length;
  return (
    sameCount >= MIN_REPEATED_SHARE * texts.length &&
    !differentTexts.some((text) => /\d/.test(text))
  );
}

/** Returns how many of the first rows of `table` repeat the header of `firstTable`. */
export function countRepeatedRows(firstTable, table) {
  const rows = listRowTexts(table);
  const headerRows = listRowTexts(firstTable).slice(0, Math.max(1, firstTable.headerRowCount));
  if (firstTable.headerRowCount === 0 && headerRows[0].some(isValue)) return 0;
  const differentRow = headerRows.findIndex(
    (texts, row) => !rows[row] || !repeatsRow(texts, rows[row]),
  );
  return differentRow < 0 ? headerRows.length : differentRow;
}

function isValue(text) {
  return listReadings(text).length > 0;
}

function hasSimilarWidths(first, second) {
  const [firstShares, secondShares] = [first, second].map(({ columnWidths }) =>
    columnWidths.map((width) => width / sumValues(columnWidths)),
  );
  return firstShares.every(
    (share, column) => Math.abs(share - secondShares[column]) <= MAX_WIDTH_SHARE_DIFFERENCE,
  );
}

/** Returns for each column whether it mostly holds values, or undefined where it is empty. */
function listValueColumns(rows) {
  return rows[0].map((_, column) => {
    const texts = rows.map((row) => row[column]).filter((text) => /[^-–—]/.test(text));
    return texts.length === 0 ? undefined : countMatches(texts, isValue) >= texts.length / 2;
  });
}

function hasSameColumnTypes(firstRows, secondRows) {
  const secondTypes = listValueColumns(secondRows);
  return listValueColumns(firstRows).every(
    (type, column) => type === undefined || [undefined, type].includes(secondTypes[column]),
  );
}

/** Returns true if the rows of `table` fit under the header of `firstTable`. */
export function hasSameColumns(firstTable, table) {
  if (firstTable.columnWidths.length !== table.columnWidths.length) return false;
  if (countRepeatedRows(firstTable, table) >= Math.max(1, firstTable.headerRowCount)) return true;
  const bodyRows = listRowTexts(firstTable).slice(firstTable.headerRowCount);
  if (bodyRows.length === 0 || !hasSimilarWidths(firstTable, table)) return false;
  // Recognition can take the first row of a page for a header. A real header has other types.
  const rows = listRowTexts(table);
  const startsWithData = rows[0].some(isValue) && hasSameColumnTypes(bodyRows, [rows[0]]);
  return (table.headerRowCount === 0 || startsWithData) && hasSameColumnTypes(bodyRows, rows);
}

/** Returns the parts of a table as one table, without the repeated header rows. */
export function joinTables([firstTable, ...continuations]) {
  const cells = [...firstTable.cells];
  const rowHeights = [...firstTable.rowHeights];
  for (const table of continuations) {
    const repeatedCount = countRepeatedRows(firstTable, table);
    const rowOffset = rowHeights.length - repeatedCount;
    for (const cell of table.cells) {
      if (cell.row >= repeatedCount) cells.push({ ...cell, row: cell.row + rowOffset });
    }
    rowHeights.push(...table.rowHeights.slice(repeatedCount));
  }
  return { ...firstTable, cells, rowHeights };
}
