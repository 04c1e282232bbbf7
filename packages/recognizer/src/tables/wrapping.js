import { sortBy } from "../image/statistics.js";
import { countMatches, createRange, listPairs } from "../layout/sequences.js";
import { sharesColumn } from "./fragments.js";
import { coversValue, GAP_ERROR, getGap, hasValueConflict, hasValues } from "./tableLines.js";
import { scoreLink } from "./wrapEvidence.js";

// In text heights: more than one blank line.
const MAX_WRAP_GAP = 1.8;

/** Whether several cells would go on after blank lines, as wrapped text never does. */
function resumesCells(upperRow, lowerRow, textHeight) {
  const upperFragments = upperRow.flatMap((line) => line.fragments);
  const isDetached = (fragment) => {
    const above = upperFragments.findLast((other) => sharesColumn(other, fragment));
    return above !== undefined && getGap(above, fragment, textHeight) > MAX_WRAP_GAP;
  };
  return countMatches(lowerRow[0].fragments, isDetached) > 1;
}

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
    if (resumesCells(upperRow, lowerRow, table.textHeight)) continue;
    upperRow.push(...lowerRow);
    rowByLine.fill(upperRow, index + 1, index + 1 + lowerRow.length);
  }
  return [...new Set(rowByLine)];
}
