import { getCenterX, getOverlapX } from "../image/box.js";
import { getFraction } from "../image/statistics.js";
import { groupConsecutive, listPairs } from "../layout/sequences.js";
import { isListMarker } from "../layout/tokens.js";
import {
  countSharedLines,
  createStrip,
  findStrips,
  joinStrips,
  listOverlappedStrips,
  projectStrips,
} from "./strips.js";
import { isBracketed } from "./tableLines.js";
import { findUnruledStrips } from "./unruledStrips.js";

// A wide gap in this many lines separates columns, even if the others are wrapped or blank there.
const MIN_CERTAIN_LINE_COUNT = 8;
const MIN_VALUE_LINE_COUNT = 3;

function holdsListMarkers({ phrases }) {
  return getFraction(phrases, ({ text }) => isListMarker(text) || /^\W$/.test(text)) > 0.5;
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

const getGap = (first, second, page) => -getOverlapX(first.box, second.box) / page.textHeight;

/** One strip for each header, if each has values or nothing below it; otherwise null. */
function findValueStrips(strips, headerLines, page) {
  const headers = projectStrips(headerLines.flatMap((line) => line.phrases));
  // Justified text has wide spaces too, but not in its only line.
  const areApart =
    headerLines.length === 1 && listPairs(headers).every((pair) => getGap(...pair, page) > 2);
  const isLabelled = (strip) =>
    strip.hasValues && listOverlappedStrips(strip, headers).length === 1;
  const isLabel = (header) =>
    header.phrases.some(({ text }) => /^\p{Lu}/u.test(text)) &&
    listOverlappedStrips(header, strips).length <= 1;
  const hasSeveralColumns = headers.length > 1 && (strips.length > 1 || areApart);
  if (!hasSeveralColumns || !strips.every(isLabelled) || !headers.every(isLabel)) return null;
  return headers.map((header) => listOverlappedStrips(header, strips)[0] ?? header);
}

/** Whether values have the only header, beside row labels that have none. */
function followsRowLabels(strip, before, headerLines) {
  const isLabelled = ({ box }) => headerLines.some((line) => getOverlapX(line.box, box) > 0);
  return (
    strip.hasValues &&
    isLabelled(strip) &&
    !isLabelled(before) &&
    getFraction(before.phrases, ({ text }) => /\p{Ll}{3}/u.test(text)) > 0.5
  );
}

/** Groups the strips between which too few of `lineCount` lines have a gap. */
function groupStrips(strips, lineCount, headerLines, page) {
  const hasSplitHeader = headerLines.some((line) => line.phrases.length > 1);
  const minCount = hasSplitHeader ? Math.max(2, 0.3 * lineCount) : Math.max(4, 0.6 * lineCount);
  function startsColumn(strip, before) {
    const count = countSharedLines(strip, before);
    if (count >= 2 && followsRowLabels(strip, before, headerLines)) return true;
    if (count >= minCount && (strip.hasValues || hasSplitHeader)) return true;
    const holdsOwnValues = strip.hasValues && getFraction(strip.phrases, isBracketed) < 0.5;
    return (
      count >= (holdsOwnValues ? MIN_VALUE_LINE_COUNT : MIN_CERTAIN_LINE_COUNT) &&
      getGap(before, strip, page) > 1 &&
      !holdsListMarkers(before)
    );
  }
  return groupConsecutive(strips, (strip, group) => !startsColumn(strip, joinStrips(group)));
}

/** Between two rulings, white space separates columns only if the header or many lines agree on it. */
export function findRuledStrips(headerLines, bodyLines, start, end, page) {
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
  const valueStrips = findValueStrips(looseStrips, headers, page);
  if (valueStrips) return valueStrips;

  const groups = groupStrips(strips, lines.length, headers, page);
  return groups.length > 1 ? groups.map(joinStrips) : [createStrip(phrases)];
}
