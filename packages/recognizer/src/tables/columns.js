import { getBounds, getCenterX, getCenterY, getOverlapX, getOverlapY } from "../image/box.js";
import { getFraction } from "../image/statistics.js";
import { getTextHeight, hasWordAt, listWords, selectWords } from "../layout/lines.js";
import { countMatches, groupConsecutive, listPairs, sortBy } from "../layout/sequences.js";
import { isListMarker, isValue } from "../layout/tokens.js";
import { splitAtAlignedSpaces } from "./narrowGaps.js";
import { getCoverage, groupRulings } from "./rulingCoverage.js";
import { createStrip, findStrips, listOverlappedStrips, projectStrips } from "./strips.js";

/**
 * @typedef {import("./strips.js").Strip & {start: number, end: number,
 *   rulings: import("../pageContent.js").Ruling[]}} Column
 *   `box` bounds the text of the body, `start` and `end` are the cell edges, and `rulings` lie on
 *   the left edge.
 */

// A wide gap in this many lines separates columns, even if the others are wrapped or blank there.
const MIN_CERTAIN_LINE_COUNT = 8;

const joinStrips = (strips) => createStrip(strips.flatMap((strip) => strip.phrases));

function holdsListMarkers({ phrases }) {
  return getFraction(phrases, ({ text }) => isListMarker(text) || /^\W$/.test(text)) > 0.5;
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
  // The labels of totals have no header, and stand wherever they fit.
  if (hasOwnHeader(first, second) && !second.hasValues) return true;
  return first.hasValues === second.hasValues && (!first.hasValues || headerLines.length > 0);
}

/** Columns that have a header, but no entry. */
function findEmptyStrips(strips, headerLines) {
  const phrases = headerLines.flatMap((line) => line.phrases);
  const unassigned = phrases.filter((phrase) => listOverlappedStrips(phrase, strips).length === 0);
  // A header between two columns belongs to one of them, unless both have a header beside it.
  return projectStrips(unassigned).filter((candidate) => {
    const hasHeaderBeside = (strip) =>
      phrases.some(
        ({ box }) =>
          getOverlapX(box, strip.box) > 0 &&
          getOverlapX(box, candidate.box) < 0 &&
          getOverlapY(box, candidate.box) > 0,
      );
    const before = strips.findLast((strip) => strip.box.right <= candidate.box.left);
    const after = strips.find((strip) => strip.box.left >= candidate.box.right);
    return [before, after].filter(Boolean).every(hasHeaderBeside);
  });
}

/** Adds wrapped lines and section labels to the strip that they lie in, unless it holds values. */
function addLonePhrases(strips, lines) {
  const lonePhrases = lines
    .filter((line) => line.phrases.length === 1 && listOverlappedStrips(line, strips).length === 1)
    .map((line) => line.phrases[0]);
  return strips.map((strip, index) =>
    createStrip([
      ...strip.phrases,
      ...lonePhrases.filter(
        ({ box, text }) =>
          getOverlapX(box, strip.box) > 0 && (index === 0 || !strip.hasValues || isValue(text)),
      ),
    ]),
  );
}

/** Below a few items, the labels of the totals would join the columns that they run across. */
function findItemStrips(lines) {
  const strips = findStrips(lines);
  const itemCount = lines.findLastIndex(({ phrases }) => phrases.length > 2) + 1;
  if (itemCount === lines.length) return strips;
  const itemStrips = findStrips(lines.slice(0, itemCount));
  return strips.flatMap((strip) => {
    const parts = listOverlappedStrips(strip, itemStrips);
    return parts.length > 1 && parts.some(({ hasValues }) => hasValues) ? parts : strip;
  });
}

function findUnruledStrips(headerLines, bodyLines, page) {
  const joinedStrips = groupConsecutive(findItemStrips(bodyLines), (strip, group) =>
    group.every((other) => isSameColumn(other, strip, headerLines)),
  ).map(joinStrips);
  const strips = addLonePhrases(joinedStrips, bodyLines).flatMap((strip) =>
    splitAtAlignedSpaces(strip, headerLines, page),
  );
  return sortBy([...strips, ...findEmptyStrips(strips, headerLines)], ({ box }) => box.left);
}

function clipLines(lines, start, end) {
  const isInside = ({ box }) => getCenterX(box) > start && getCenterX(box) <= end;
  return lines
    .map((line) => ({ ...line, phrases: line.phrases.filter(isInside) }))
    .filter((line) => line.phrases.length > 0);
}

function hasHeaderPerStrip(strips, headerLines) {
  const labelsOneStrip = (phrase) => listOverlappedStrips(phrase, strips).length <= 1;
  return (
    strips.length > 1 &&
    headerLines.some(
      ({ phrases }) => phrases.length === strips.length && phrases.every(labelsOneStrip),
    )
  );
}

/** Between two rulings, white space separates columns only if the header or most lines agree on it. */
function findRuledStrips(headerLines, bodyLines, start, end, page) {
  const lines = clipLines(bodyLines, start, end);
  const phrases = lines
    .flatMap((line) => line.phrases)
    .filter(({ box }) => box.left > start - 3 && box.right < end + 3);
  if (phrases.length === 0)
    return [{ phrases, box: { left: start, right: end }, hasValues: false }];
  const strips = findStrips(lines);
  const headers = clipLines(headerLines, start, end);
  if (hasHeaderPerStrip(strips, headers)) return findUnruledStrips(headers, lines, page);
  // A label that is centred between two rows shares no line with them.
  const looseStrips = projectStrips(phrases);
  if (hasHeaderPerStrip(looseStrips, headers)) return looseStrips;

  const hasSplitHeader = headers.some((line) => line.phrases.length > 1);
  const minLineCount = Math.max(
    hasSplitHeader ? 2 : 4,
    (hasSplitHeader ? 0.3 : 0.6) * lines.length,
  );
  const startsColumn = (strip, stripsBefore) => {
    const before = joinStrips(stripsBefore);
    const lineCount = countSharedLines(strip, before);
    if (lineCount >= minLineCount && (strip.hasValues || hasSplitHeader)) return true;
    const isWideGap = -getOverlapX(before.box, strip.box) > page.textHeight;
    return lineCount >= MIN_CERTAIN_LINE_COUNT && isWideGap && !holdsListMarkers(before);
  };
  const groups = groupConsecutive(strips, (strip, group) => !startsColumn(strip, group));
  return groups.length > 1 ? groups.map(joinStrips) : [createStrip(phrases)];
}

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
  const headerYs = [lines[0], ...headerLines].map((line) => getCenterY(line.box));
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
