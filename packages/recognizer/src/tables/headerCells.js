import { getCenterX, getCenterY, getHeight, getOverlapX, getWidth } from "../image/box.js";
import { findMaximum } from "../image/statistics.js";
import { getBounds, getTextHeight } from "../layout/lines.js";
import { countMatches, createRange, sortBy } from "../layout/sequences.js";
import { createFragments, sharesColumn } from "./fragments.js";
import { getCoverage, groupRulings, listRulingsBetween } from "./rulingCoverage.js";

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

/** The widest range of columns within `free` on which `fragment` is centred. */
function findCenteredRange(fragment, free, columns) {
  const starts = createRange(
    Math.min(Math.max(1, free.start), fragment.column),
    fragment.column + 1,
  );
  const ends = createRange(fragment.column + fragment.columnSpan, free.end + 1);
  const getOffset = ({ start, end }) =>
    Math.abs(
      (columns[start].box.left + columns[end - 1].box.right) / 2 - getCenterX(fragment.box),
    ) / getHeight(fragment.box);
  const ranges = starts.flatMap((start) => ends.map((end) => ({ start, end })));
  return findMaximum(
    ranges,
    (range) => (getOffset(range) < 1.5 ? range.end - range.start : 0) - getOffset(range),
  );
}

function findSpannedRange(fragment, fragments, columns, page) {
  const free = findFreeRange(fragment, fragments, columns);
  const own = { start: fragment.column, end: fragment.column + fragment.columnSpan };
  if (columns.slice(free.start + 1, free.end).every((column) => column.rulings.length > 0))
    return free;

  const lower = fragments.filter((other) => other.box.top > getCenterY(fragment.box));
  const below = lower.find((other) => sharesColumn(other, fragment));
  if (!below) return own;
  const underlined = findUnderlinedRange(fragment, below.box, columns, page);
  if (underlined && underlined.start >= free.start && underlined.end <= free.end) {
    return { start: Math.min(own.start, underlined.start), end: Math.max(own.end, underlined.end) };
  }
  const tolerance = 0.5 * getHeight(fragment.box);
  const isStacked =
    fragment.columnSpan === 1 &&
    !isSeparated(fragment, below, page) &&
    [(box) => box.left, getCenterX, (box) => box.right].some(
      (getEdge) => Math.abs(getEdge(fragment.box) - getEdge(below.box)) < tolerance,
    );
  return isStacked ? own : findCenteredRange(fragment, free, columns);
}

function isSeparated(upper, lower, page) {
  const rulings = listRulingsBetween(upper.box, lower.box, page);
  return [upper, lower].every(({ box }) => getCoverage(rulings, box.left, box.right) > 0.8);
}

function createHeaderFragments(lines, columns, page) {
  const words = lines.flatMap((line) => line.words);
  const isUnruled = columns.every((column) => column.rulings.length === 0);
  const isLeaf = ({ box }) =>
    isUnruled &&
    !words.some((word) => word.box.top > getCenterY(box) && getOverlapX(word.box, box) > 0);
  const fragments = lines.flatMap((line) => createFragments(line, columns, isLeaf));
  // In place and from left to right, so that each span limits the next one.
  for (const fragment of fragments) {
    const { start, end } = findSpannedRange(fragment, fragments, columns, page);
    Object.assign(fragment, { column: start, columnSpan: end - start });
  }
  return fragments;
}

/** Joins the lines of each wrapped header. */
function stackFragments(fragments, page) {
  const stacks = [];
  for (const fragment of fragments) {
    const above = stacks.findLast((stack) => sharesColumn(stack, fragment));
    const { column, columnSpan } = fragment;
    const coversAbove =
      above && column <= above.column && column + columnSpan >= above.column + above.columnSpan;
    const isOnlyAbove = !stacks.some(
      (stack) => sharesColumn(stack, fragment) && !sharesColumn(stack, above),
    );
    if (coversAbove && isOnlyAbove && !isSeparated(above.fragments.at(-1), fragment, page)) {
      Object.assign(above, { column, columnSpan, fragments: [...above.fragments, fragment] });
    } else {
      stacks.push({ column, columnSpan, fragments: [fragment] });
    }
  }
  return stacks.map((stack) => ({ ...stack, box: getBounds(stack.fragments) }));
}

/** The fewest edges that separate each header from the headers below it. */
function findRowEdges(stacks, page) {
  const intervals = stacks.flatMap((upper, index) =>
    stacks
      .slice(index + 1)
      .filter((lower) => sharesColumn(upper, lower))
      .map((lower) => ({ upper: upper.fragments.at(-1).box, lower: lower.fragments.at(-1).box })),
  );
  const edges = [];
  for (const { upper, lower } of sortBy(intervals, (interval) => -getCenterY(interval.upper))) {
    if (edges.some((y) => y > getCenterY(upper) && y < getCenterY(lower))) continue;
    const [ruling] = groupRulings(
      listRulingsBetween(upper, lower, page),
      getTextHeight(stacks[0].fragments),
    );
    edges.unshift(
      ruling?.position ?? Math.min(upper.bottom, (getCenterY(upper) + getCenterY(lower)) / 2),
    );
  }
  return sortBy(edges, Number);
}

/**
 * Arranges the header lines in rows of cells, with spanning headers above their columns.
 *
 * @returns {{cells: import("./index.js").TableCell[], innerEdges: number[]}}
 */
export function buildHeader(lines, columns, page) {
  const stacks = stackFragments(createHeaderFragments(lines, columns, page), page);
  const innerEdges = findRowEdges(stacks, page);
  const cells = stacks.map(({ column, columnSpan, fragments }) => {
    const row = countMatches(innerEdges, (y) => y < getCenterY(fragments.at(-1).box));
    return { row, rowSpan: 1, column, columnSpan, fragments };
  });
  return { cells, innerEdges };
}
