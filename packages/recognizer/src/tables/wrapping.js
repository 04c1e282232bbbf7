import { createRange, listPairs, sortBy } from "../layout/sequences.js";
import { coversValue, GAP_ERROR, getGap, hasValueConflict, hasValues } from "./tableLines.js";
import { scoreLink } from "./wrapEvidence.js";

/**
 * Groups lines into rows, joining the pairs with the strongest evidence first.
 *
 * @param {import("./tableLines.js").TableLine[]} lines
 * @param {object} table Its `columns` and `textHeight`, and the result of `measureRowGap`.
 * @returns {import("./tableLines.js").TableLine[][]}
 */
export function groupWrappedLines(lines, table) {
  const scores = listPairs(lines).map(([upper, lower]) => scoreLink(upper, lower, table));
  const rowByLine = lines.map((line) => [line]);
  const linkIndexes = createRange(0, scores.length).filter((index) => scores[index] > 0);
  for (const index of sortBy(linkIndexes, (linkIndex) => -scores[linkIndex])) {
    const [upperRow, lowerRow] = rowByLine.slice(index, index + 2);
    const gap = getGap(lines[index], lines[index + 1], table.textHeight);
    // A debit and the credit below it share no column of values, but are two rows.
    const areRecords =
      gap > table.rowGap - GAP_ERROR &&
      [upperRow, lowerRow].every((row) => row.some((line) => hasValues(line, table.columns)));
    if (areRecords || hasValueConflict(upperRow, lowerRow, table.columns)) continue;
    if (coversValue([...upperRow, ...lowerRow], table.columns)) continue;
    upperRow.push(...lowerRow);
    rowByLine.fill(upperRow, index + 1, index + 1 + lowerRow.length);
  }
  return [...new Set(rowByLine)];
}
