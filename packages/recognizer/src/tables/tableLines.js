import { getCenterY } from "../image/box.js";
import { getQuantile } from "../image/statistics.js";
import { MIN_LINE_GAP } from "../layout/lines.js";
import { listPairs } from "../layout/sequences.js";
import { isAmount, isValue } from "../layout/tokens.js";
import { sharesColumn } from "./fragments.js";

/**
 * @typedef {object} TableLine
 * @property {import("./fragments.js").Fragment[]} fragments
 * @property {import("../pageContent.js").Box} box
 */

// In text heights: the error of a measured gap.
export const GAP_ERROR = 0.12;

/** The fragments that cannot wrap, so that a row has at most one of them in each column. */
export function listValues(line, columns) {
  return line.fragments.filter(({ column, text }) =>
    columns[column].hasValues ? isValue(text) : column > 0 && isAmount(text),
  );
}

/** A value in the first column is the key of its row, such as a date, and does not count. */
export function hasValues(line, columns) {
  return listValues(line, columns).some(({ column }) => column > 0);
}

/** Whether text runs into the column of a value, so that in one row they would become one cell. */
export function coversValue(lines, columns) {
  const spanners = lines.flatMap(({ fragments }) =>
    fragments.filter(({ columnSpan }) => columnSpan > 1),
  );
  const isCovered = (value) =>
    spanners.some((spanner) => spanner.column < value.column && sharesColumn(spanner, value));
  return spanners.length > 0 && lines.some((line) => listValues(line, columns).some(isCovered));
}

export function hasValueConflict(upperLines, lowerLines, columns) {
  const [upper, lower] = [upperLines, lowerLines].map((lines) =>
    lines.flatMap((line) => listValues(line, columns)),
  );
  return upper.some((first) => lower.some((second) => sharesColumn(first, second)));
}

/** In text heights. The distance of the centres is less noisy than that of the edges. */
export function getGap(upper, lower, textHeight) {
  return (getCenterY(lower.box) - getCenterY(upper.box)) / textHeight - 1;
}

/**
 * The gap between rows, in text heights. It is certain if some consecutive lines both have values.
 *
 * @returns {{rowGap: number, isRowGapCertain: boolean}}
 */
export function measureRowGap(lines, columns, textHeight) {
  const listGaps = (pairs) => pairs.map((pair) => getGap(...pair, textHeight));
  const pairs = listPairs(lines);
  const rowPairs = pairs.filter(([upper, lower]) => hasValueConflict([upper], [lower], columns));
  const lineGaps = listGaps(pairs).filter((gap) => gap >= MIN_LINE_GAP);
  const rowGap = getQuantile(listGaps(rowPairs), 0.3) ?? getQuantile(lineGaps, 0.85) ?? 0;
  return { rowGap, isRowGapCertain: rowPairs.length > 0 };
}

export function isBracketed({ text }) {
  return /^[([]/.test(text);
}
