import { isCarryLabel, isSubtotalLabel, isTotalLabel } from "../arithmetic/labels.js";
import { isWithinOneEdit } from "../text.js";
import {
  introducesContent,
  isContinuationNote,
  listProseTexts,
  restartsPageNumbers,
} from "./pageProse.js";
import { countRepeatedRows, hasSameColumns, listRowTexts } from "./tableParts.js";

/** The total of a receipt is among its last rows, above such lines as cash and change. */
const CLOSING_ROW_COUNT = 5;

function isFinalTotal(text) {
  return isTotalLabel(text) && !isCarryLabel(text) && !isSubtotalLabel(text);
}

/** A total further up than CLOSING_ROW_COUNT belongs to a section, as do the totals after it. */
function endsWithTotal(rows) {
  const hasTotal = (texts) => texts.some(isFinalTotal);
  const hasSections = rows.slice(0, -CLOSING_ROW_COUNT).some(hasTotal);
  return rows.slice(hasSections ? -1 : -CLOSING_ROW_COUNT).some(hasTotal);
}

/** Returns the values of the first column if they count up by one, else an empty array. */
function listRowNumbers(rows) {
  const numbers = rows.filter(([text]) => /^\d+\.?$/.test(text)).map(([text]) => Number(text));
  return numbers.every((number, index) => number === numbers[0] + index) ? numbers : [];
}

/** The same form filled in twice has the same row labels or row numbers. */
function restartsRows(previousRows, rows) {
  const labels = rows.map(([text]) => text);
  const hasSameLabels =
    new Set(labels).size > 2 && labels.every((label, row) => label === previousRows[row]?.[0]);
  const numbers = listRowNumbers(rows);
  return hasSameLabels || (numbers.length > 1 && listRowNumbers(previousRows)[1] === numbers[1]);
}

function continuesRowNumbers(previousRows, rows) {
  const previousNumbers = listRowNumbers(previousRows);
  return previousNumbers.length > 2 && listRowNumbers(rows)[0] === previousNumbers.at(-1) + 1;
}

/** The statements of two accounts each carry a balance forward, but not the same one. */
function carriesTotalOver(lastRow = [], firstRow = []) {
  if (!lastRow.some(isCarryLabel)) return false;
  return !firstRow.some(isCarryLabel) || isWithinOneEdit(lastRow.at(-1), firstRow.at(-1));
}

/**
 * Weighs the signs for and against a continuation, strongest first.
 *
 * @param {import("../recognizedPage.js").TableBlock[]} parts The table so far.
 * @param {import("../recognizedPage.js").RecognizedPage[]} partPages The page of each part.
 * @param {import("../recognizedPage.js").TableBlock} table The first table of the next page.
 * @param {import("../recognizedPage.js").RecognizedPage} page That page.
 */
function continuesTable(parts, partPages, table, page) {
  if (!hasSameColumns(parts[0], table)) return false;
  const previousBlocks = partPages.at(-1).blocks;
  const blocksAfter = previousBlocks.slice(previousBlocks.indexOf(parts.at(-1)) + 1);
  const textsAfter = listProseTexts(blocksAfter);
  const textsBefore = listProseTexts(page.blocks.slice(0, page.blocks.indexOf(table)));
  if (table.caption && table.caption !== parts[0].caption) textsBefore.push(table.caption);
  const [previousRows, rows] = [parts.at(-1), table].map((part) =>
    listRowTexts(part).slice(countRepeatedRows(parts[0], part)),
  );

  if ([...textsAfter, ...textsBefore].some(isContinuationNote)) return true;
  if (carriesTotalOver(previousRows.at(-1), rows[0])) return true;
  if (endsWithTotal(previousRows) || textsAfter.some(isFinalTotal)) return false;
  if (restartsRows(previousRows, rows) || restartsPageNumbers(partPages.at(-1), page)) return false;
  if (continuesRowNumbers(previousRows, rows)) return true;
  if (blocksAfter.some(({ type }) => type === "heading")) return false;
  return !introducesContent(textsBefore, partPages);
}

/**
 * Groups the tables of a document. A group has several parts where a table runs on over pages.
 *
 * @param {import("../recognizedPage.js").RecognizedPage[]} pages
 * @returns {import("../recognizedPage.js").TableBlock[][]}
 */
export function groupContinuedTables(pages) {
  const groups = [];
  pages.forEach((page, pageIndex) => {
    for (const table of page.blocks.filter(({ type }) => type === "table")) {
      const parts = groups.at(-1) ?? [];
      const isContinuation =
        pages[pageIndex - 1]?.blocks.includes(parts.at(-1)) &&
        continuesTable(parts, pages.slice(pageIndex - parts.length, pageIndex), table, page);
      if (isContinuation) parts.push(table);
      else groups.push([table]);
    }
  });
  return groups;
}
