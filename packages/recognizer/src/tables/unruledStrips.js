import { getOverlapX, getOverlapY } from "../image/box.js";
import { sortBy } from "../image/statistics.js";
import { groupConsecutive } from "../layout/sequences.js";
import { isValue } from "../layout/tokens.js";
import { splitAtAlignedSpaces } from "./narrowGaps.js";
import {
  countSharedLines,
  createStrip,
  findStrips,
  joinStrips,
  listOverlappedStrips,
  projectStrips,
} from "./strips.js";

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

/** @returns {import("./strips.js").Strip[]} The columns that white space separates. */
export function findUnruledStrips(headerLines, bodyLines, page) {
  const joinedStrips = groupConsecutive(findItemStrips(bodyLines), (strip, group) =>
    group.every((other) => isSameColumn(other, strip, headerLines)),
  ).map(joinStrips);
  const strips = addLonePhrases(joinedStrips, bodyLines).flatMap((strip) =>
    splitAtAlignedSpaces(strip, headerLines, page),
  );
  return sortBy([...strips, ...findEmptyStrips(strips, headerLines)], ({ box }) => box.left);
}
