import { getBounds, getCenterY, getItemCenterY, getOverlapX } from "../image/box.js";
import { getFraction } from "../image/statistics.js";
import { getTextHeight, hasWordAt, listWords, selectWords } from "../layout/lines.js";
import { listPairs } from "../layout/sequences.js";
import { findRuledStrips } from "./ruledStrips.js";
import { getCoverage, groupRulings } from "./rulingCoverage.js";
import { listOverlappedStrips } from "./strips.js";
import { findUnruledStrips } from "./unruledStrips.js";

/**
 * @typedef {import("./strips.js").Strip & {start: number, end: number,
 *   rulings: import("../pageContent.js").Ruling[]}} Column
 *   `box` bounds the text of the body, `start` and `end` are the cell edges, and `rulings` lie on
 *   the left edge.
 */

function findColumnRulings({ headerLines, bodyLines, box }, page) {
  const lines = [...headerLines, ...bodyLines];
  const textHeight = getTextHeight(lines);
  const inner = page.rulings.vertical.filter(
    ({ position, start, end }) =>
      position > box.left + 0.7 * textHeight &&
      position < box.right - 0.7 * textHeight &&
      lines.some((line) => start < getCenterY(line.box) && end > getCenterY(line.box)),
  );
  const measureCoverage = ({ rulings }) => getCoverage(rulings, box.top, box.bottom);
  // A stray stroke is short, and the text of other lines runs across its position.
  const groups = groupRulings(inner, textHeight).filter(
    (group) =>
      getFraction(lines, (line) => hasWordAt(line, group.position)) < measureCoverage(group),
  );
  const headerYs = [lines[0], ...headerLines].map(getItemCenterY);
  const dividesHeader = ({ rulings }) =>
    rulings.some(({ start, end }) => headerYs.some((y) => start < y && end > y));
  const dividers = groups.filter((group) => measureCoverage(group) > 0.3 || dividesHeader(group));
  // A narrow blank strip is the spacing of a double ruling or a frame, not a column.
  const isSpacing = (left, right) =>
    right - left < 1.5 * textHeight &&
    selectWords(listWords(lines), { ...box, left, right }).length === 0;
  return dividers.filter(
    ({ position }, index) =>
      !isSpacing(dividers[index - 1]?.position ?? box.left, position) &&
      !isSpacing(position, box.right),
  );
}

/** The middle of the gap between two strips, or between their headers if these are wider. */
function findEdge(strips, headerLines) {
  const headers = headerLines.at(-1)?.phrases ?? [];
  const ownHeaders = headers.filter((header) => listOverlappedStrips(header, strips).length === 1);
  const [first, second] = strips.map((strip) =>
    getBounds([strip, ...ownHeaders.filter(({ box }) => getOverlapX(box, strip.box) > 0)]),
  );
  return first.right < second.left
    ? (first.right + second.left) / 2
    : (strips[0].box.right + strips[1].box.left) / 2;
}

function createColumns(strips, headerLines, { start, end, rulings }) {
  const innerEdges = listPairs(strips).map((pair) => findEdge(pair, headerLines));
  const edges = [start, ...innerEdges, end];
  return strips.map((strip, index) => ({
    start: edges[index],
    end: edges[index + 1],
    rulings: index === 0 ? rulings : [],
    ...strip,
  }));
}

/**
 * Finds the columns of a table from its vertical rulings and from white space.
 *
 * @returns {Column[]}
 */
export function findColumns({ headerLines, bodyLines, box }, page) {
  const groups = findColumnRulings({ headerLines, bodyLines, box }, page);
  if (groups.length === 0) {
    const strips = findUnruledStrips(headerLines, bodyLines, page);
    return createColumns(strips, headerLines, { start: box.left, end: box.right, rulings: [] });
  }
  const edges = [{ position: box.left, rulings: [] }, ...groups, { position: box.right }];
  return listPairs(edges).flatMap(([{ position: start, rulings }, { position: end }]) => {
    const strips = findRuledStrips(headerLines, bodyLines, start, end, page);
    return createColumns(strips, headerLines, { start, end, rulings });
  });
}
