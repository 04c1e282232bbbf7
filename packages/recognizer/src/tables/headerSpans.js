import {
  getBounds,
  getCenterX,
  getCenterY,
  getHeight,
  getOverlapX,
  getOverlapY,
  getWidth,
} from "../image/box.js";
import { findMaximum } from "../image/statistics.js";
import { joinLines } from "../layout/lines.js";
import { createRange } from "../layout/sequences.js";
import { startsInLowerCase } from "../layout/tokens.js";
import { sharesColumn } from "./fragments.js";
import { getCoverage, listRulingsBetween } from "./rulingCoverage.js";
import { sharesEdge } from "./strips.js";

function isRuledAt(column, y) {
  return column.rulings.some(({ start, end }) => start < y && end > y);
}

/** The columns that `fragment` can reach without meeting a ruling or another header. */
function findFreeRange(fragment, fragments, columns) {
  const y = getCenterY(fragment.box);
  const neighbours = fragments.filter(
    (other) =>
      other !== fragment && Math.abs(getCenterY(other.box) - y) < 0.75 * getHeight(fragment.box),
  );
  const isFree = (column) =>
    !neighbours.some((other) => sharesColumn(other, { column, columnSpan: 1 }));
  let start = fragment.column;
  let end = fragment.column + fragment.columnSpan;
  while (start > 0 && !isRuledAt(columns[start], y) && isFree(start - 1)) start--;
  while (end < columns.length && !isRuledAt(columns[end], y) && isFree(end)) end++;
  return { start, end };
}

function findUnderlinedRange(fragment, nextBox, columns, page) {
  const x = getCenterX(fragment.box);
  const underline = listRulingsBetween(fragment.box, nextBox, page).find(
    ({ start, end }) => start < x && end > x,
  );
  if (!underline) return null;
  const covered = createRange(0, columns.length).filter((index) => {
    const { box } = columns[index];
    return getOverlapX(box, { left: underline.start, right: underline.end }) > 0.5 * getWidth(box);
  });
  const isPartial = covered.length > 1 && covered.length < columns.length;
  return isPartial ? { start: covered[0], end: covered.at(-1) + 1 } : null;
}

function selectOwnHeaders(fragments, columnIndex) {
  return fragments.filter(({ column, columnSpan }) => column === columnIndex && columnSpan === 1);
}

/** Where the headers below repeat, as in `No. % No. %`, the repetition that `fragment` heads. */
function findRepeatedRange(fragment, lowerFragments, columns) {
  const labels = columns.map((_, column) => joinLines(selectOwnHeaders(lowerFragments, column)));
  const first = labels.findIndex(
    (label, index) => label !== "" && labels.includes(label, index + 2),
  );
  const period = labels.indexOf(labels[first], first + 1) - first;
  if (first < 0 || period < 2 || labels[first + 1] !== labels[first + period + 1]) return null;
  const start = first + period * Math.floor((fragment.column - first) / period);
  return labels[start] === labels[first] ? { start, end: start + period } : null;
}

/** The widest range of columns within `free` on which `fragment` is centred. */
function findCenteredRange(fragment, free, lowerFragments, columns) {
  // The header of a column of short numbers shows its width better than the numbers do.
  const boxes = columns.map((column, index) =>
    getBounds([column, ...selectOwnHeaders(lowerFragments, index)]),
  );
  const starts = createRange(
    Math.min(Math.max(1, free.start), fragment.column),
    fragment.column + 1,
  );
  const ends = createRange(fragment.column + fragment.columnSpan, free.end + 1);
  const ranges = starts.flatMap((start) => ends.map((end) => ({ start, end })));
  return findMaximum(ranges, ({ start, end }) => {
    const extent = { left: boxes[start].left, right: boxes[end - 1].right };
    const tolerance = getHeight(fragment.box) + 0.05 * getWidth(extent);
    const offset = Math.abs(getCenterX(extent) - getCenterX(fragment.box)) / tolerance;
    return (offset < 1 ? end - start : 0) - offset;
  });
}

/** The spanning header of which `fragment` is the next line. */
function findWrappedSpanner(fragment, fragments, page) {
  const { box } = fragment;
  const above = fragments.findLast(
    (other) => other.box.bottom < getCenterY(box) && getOverlapX(other.box, box) > 0,
  );
  const isBesideFragment = (other) =>
    other !== fragment && getOverlapY(other.box, box) > 0.5 * getHeight(box);
  const isWrapped =
    above?.columnSpan > 1 &&
    box.top - above.box.bottom < 0.35 * getHeight(box) &&
    sharesEdge(above.box, box, 0.3 * getHeight(box)) &&
    !isSeparated(above, fragment, page) &&
    !fragments.some((other) => isBesideFragment(other) && sharesColumn(other, above));
  return isWrapped ? above : null;
}

/** The columns that a header labels, from `start` up to, but excluding, `end`. */
export function findSpannedRange(fragment, fragments, columns, page) {
  const free = findFreeRange(fragment, fragments, columns);
  const own = { start: fragment.column, end: fragment.column + fragment.columnSpan };
  const isEnclosed =
    columns.slice(free.start + 1, free.end).every((column) => column.rulings.length > 0) &&
    columns.some((column) => isRuledAt(column, getCenterY(fragment.box)));
  if (isEnclosed) return free;

  const lower = fragments.filter((other) => other.box.top > getCenterY(fragment.box));
  const below = lower.find((other) => sharesColumn(other, fragment));
  if (!below) return own;
  const spanner = findWrappedSpanner(fragment, fragments, page);
  if (spanner) return { start: spanner.column, end: spanner.column + spanner.columnSpan };
  const hasSpannerAbove = fragments.some(
    (other) =>
      other.box.bottom < getCenterY(fragment.box) &&
      other.columnSpan > 1 &&
      sharesColumn(other, fragment),
  );
  const marked = [
    findUnderlinedRange(fragment, below.box, columns, page),
    !startsInLowerCase(below.text) &&
      !hasSpannerAbove &&
      findRepeatedRange(fragment, lower, columns),
  ].find((range) => range && range.start >= free.start && range.end <= free.end);
  if (marked)
    return { start: Math.min(own.start, marked.start), end: Math.max(own.end, marked.end) };

  const tolerance = 0.5 * getHeight(fragment.box);
  const isStacked =
    fragment.columnSpan === 1 &&
    below.box.top - fragment.box.bottom < getHeight(fragment.box) &&
    !isSeparated(fragment, below, page) &&
    sharesEdge(fragment.box, below.box, tolerance);
  return isStacked ? own : findCenteredRange(fragment, free, lower, columns);
}

export function isSeparated(upper, lower, page) {
  const rulings = listRulingsBetween(upper.box, lower.box, page);
  return [upper, lower].every(({ box }) => getCoverage(rulings, box.left, box.right) > 0.8);
}
