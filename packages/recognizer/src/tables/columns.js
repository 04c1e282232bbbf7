import { getCenterX, getCenterY, getOverlapX, getOverlapY } from "../image/box.js";
import { findMaximum, getFraction } from "../image/statistics.js";
import { getTextHeight } from "../layout/lines.js";
import { countMatches, groupConsecutive, listPairs, sortBy } from "../layout/sequences.js";
import { splitAtAlignedSpaces } from "./narrowGaps.js";
import { getCoverage, groupRulings } from "./rulingCoverage.js";
import { createStrip, listOverlappedStrips, projectStrips } from "./strips.js";

/**
 * @typedef {import("./strips.js").Strip & {start: number, end: number,
 *   rulings: import("../pageContent.js").Ruling[]}} Column
 *   `box` bounds the text of the body, `start` and `end` are the cell edges, and `rulings` lie on
 *   the left edge.
 */

/** Splits a strip where more lines have a gap than cross it, and omits the crossing phrases. */
function splitBridgedStrip(strip, lines) {
  const members = new Set(strip.phrases);
  const gaps = lines.flatMap((line) =>
    listPairs(line.phrases.filter((phrase) => members.has(phrase))).map(([first, second]) => ({
      left: first.box.right,
      right: second.box.left,
    })),
  );
  const contains = ({ left, right }, x) => left < x && right > x;
  const getSupport = (x) =>
    countMatches(gaps, (gap) => contains(gap, x)) -
    countMatches(strip.phrases, ({ box }) => contains(box, x));
  const x = findMaximum(
    gaps.flatMap(({ left, right }) => [left + 0.5, right - 0.5]),
    getSupport,
  );
  if (x === undefined || getSupport(x) <= 0) return [strip];
  const strips = projectStrips(strip.phrases.filter(({ box }) => !contains(box, x)));
  return strips.flatMap((part) => splitBridgedStrip(part, lines));
}

/** The strips that white space separates in the lines with more than one phrase. */
export function findBodyStrips(lines) {
  const rowLines = lines.filter((line) => line.phrases.length > 1);
  const strips = projectStrips(rowLines.flatMap((line) => line.phrases));
  return strips.flatMap((strip) => splitBridgedStrip(strip, rowLines));
}

function countSharedLines(first, second) {
  return countMatches(first.phrases, ({ box }) =>
    second.phrases.some((other) => getOverlapY(box, other.box) > 0.5 * (box.bottom - box.top)),
  );
}

/** Indented or centred labels form a strip of their own, although they share a column. */
function isSameColumn(first, second, headerLines) {
  if (countSharedLines(first, second) > 0) return false;
  const hasOwnHeader = (strip, other) =>
    headerLines.some((line) =>
      line.phrases.some(
        ({ box }) => getOverlapX(box, strip.box) > 0 && getOverlapX(box, other.box) <= 0,
      ),
    );
  if (hasOwnHeader(first, second) && hasOwnHeader(second, first)) return false;
  return first.hasValues === second.hasValues && (!first.hasValues || headerLines.length > 0);
}

/** Columns that have a header, but no entry. */
function findEmptyStrips(strips, headerLines) {
  const line = findMaximum(headerLines.toReversed(), ({ phrases }) => phrases.length);
  if (!line || line.phrases.length < strips.length) return [];
  const hasHeader = (strip) => line.phrases.some(({ box }) => getOverlapX(box, strip.box) > 0);
  return line.phrases
    .filter((phrase) => listOverlappedStrips(phrase, strips).length === 0)
    .filter(({ box }) => {
      const before = strips.slice(1).findLast((strip) => strip.box.right < box.left);
      const after = strips.find((strip) => strip.box.left > box.right);
      const isFirstHeader = box === line.phrases[0].box && !before && after !== strips[0];
      return !isFirstHeader && [before, after].filter(Boolean).every(hasHeader);
    })
    .map((phrase) => createStrip([phrase]));
}

function findUnruledStrips(headerLines, bodyLines) {
  const strips = groupConsecutive(findBodyStrips(bodyLines), (strip, group) =>
    group.every((other) => isSameColumn(other, strip, headerLines)),
  )
    .map((group) => createStrip(group.flatMap((strip) => strip.phrases)))
    .flatMap((strip) => splitAtAlignedSpaces(strip, headerLines));
  return sortBy([...strips, ...findEmptyStrips(strips, headerLines)], ({ box }) => box.left);
}

function clipLines(lines, start, end) {
  const isInside = ({ box }) => getCenterX(box) > start && getCenterX(box) <= end;
  return lines
    .map((line) => ({ ...line, phrases: line.phrases.filter(isInside) }))
    .filter((line) => line.phrases.length > 0);
}

/** Between two rulings, white space separates columns only if most lines agree on it. */
function findRuledStrips(headerLines, bodyLines, start, end) {
  const lines = clipLines(bodyLines, start, end);
  const phrases = lines
    .flatMap((line) => line.phrases)
    .filter(({ box }) => box.left > start - 3 && box.right < end + 3);
  if (phrases.length === 0)
    return [{ phrases, box: { left: start, right: end }, hasValues: false }];
  const strips = findBodyStrips(lines);
  const headers = clipLines(headerLines, start, end);
  const hasSplitHeader = headers.some((line) => line.phrases.length > 1);
  const minLineCount = Math.max(
    hasSplitHeader ? 2 : 4,
    (hasSplitHeader ? 0.3 : 0.6) * lines.length,
  );
  const isSplit =
    strips.length > 1 &&
    listPairs(strips).every(
      ([first, second]) =>
        countSharedLines(first, second) >= minLineCount && (second.hasValues || hasSplitHeader),
    );
  return isSplit ? strips : [createStrip(phrases)];
}

function findColumnRulings(lines, box, page) {
  const textHeight = getTextHeight(lines);
  const inner = page.rulings.vertical.filter(
    ({ position, start, end }) =>
      position > box.left + 0.7 * textHeight &&
      position < box.right - 0.7 * textHeight &&
      lines.some((line) => start < getCenterY(line.box) && end > getCenterY(line.box)),
  );
  // A stray stroke is short, and the text of other lines runs across its position.
  return groupRulings(inner, textHeight).filter(({ position, rulings }) => {
    const isCrossed = (line) =>
      line.phrases.some(({ box }) => box.left < position && box.right > position);
    return getFraction(lines, isCrossed) < Math.max(0.2, getCoverage(rulings, box.top, box.bottom));
  });
}

function createColumns(strips, start, end, rulings) {
  const innerEdges = listPairs(strips).map(
    ([first, second]) => (first.box.right + second.box.left) / 2,
  );
  const edges = [start, ...innerEdges, end];
  return strips.map((strip, index) => ({
    ...strip,
    start: edges[index],
    end: edges[index + 1],
    rulings: index === 0 ? rulings : [],
  }));
}

/**
 * Finds the columns of a table from its vertical rulings and from white space.
 *
 * @returns {Column[]}
 */
export function findColumns({ headerLines, bodyLines, box, isRuled }, page) {
  const groups = isRuled ? findColumnRulings([...headerLines, ...bodyLines], box, page) : [];
  if (groups.length === 0) {
    return createColumns(findUnruledStrips(headerLines, bodyLines), box.left, box.right, []);
  }
  const edges = [{ position: box.left, rulings: [] }, ...groups, { position: box.right }];
  return listPairs(edges).flatMap(([{ position: start, rulings }, { position: end }]) =>
    createColumns(findRuledStrips(headerLines, bodyLines, start, end), start, end, rulings),
  );
}
