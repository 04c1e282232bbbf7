import { getBounds, getCenterY, getOverlapX } from "../image/box.js";
import { sortBy } from "../image/statistics.js";
import { getTextHeight, listWords } from "../layout/lines.js";
import { countMatches } from "../layout/sequences.js";
import { createFragments, sharesColumn } from "./fragments.js";
import { findSpannedRange, isSeparated } from "./headerSpans.js";
import { groupRulings, listRulingsBetween } from "./rulingCoverage.js";

function createHeaderFragments(lines, columns, page) {
  const words = listWords(lines);
  function isCellBoundary({ phrase, right, gap, alignedCount, leftColumn, rightColumn }) {
    if (gap > page.spaceWidth + 0.25) return true;
    const isInParentheses = /^[^(]*\)/.test(right.text) && phrase.text.includes("(");
    if (isInParentheses) return false;
    const hasHeaderBelow = ({ box }) =>
      words.some((word) => word.box.top > getCenterY(phrase.box) && getOverlapX(word.box, box) > 0);
    const isSpanner =
      [leftColumn, rightColumn].every(hasHeaderBelow) ||
      (hasHeaderBelow(phrase) && alignedCount < 2);
    return rightColumn.rulings.length === 0 && !isSpanner;
  }
  const fragments = lines.flatMap((line) => createFragments(line, columns, isCellBoundary));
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
  return stacks.map((stack) => ({ box: getBounds(stack.fragments), ...stack }));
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
