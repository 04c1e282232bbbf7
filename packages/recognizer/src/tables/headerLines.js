import { getCenterY, getHeight, getOverlapY } from "../image/box.js";
import { getFraction, getMedian } from "../image/statistics.js";
import { getBounds } from "../layout/lines.js";
import { countMatches, listPairs } from "../layout/sequences.js";
import { isValue, startsInLowerCase } from "../layout/tokens.js";
import { hasFullRulingBetween } from "./rulingCoverage.js";
import { createStrip, findStrips, listOverlappedStrips } from "./strips.js";

export const MAX_HEADER_LINE_COUNT = 9;
const PERIOD_PATTERN = /^(?:19|20)\d\d(?:[-–/]\d{2,4})?(?!\d|[.,]\d)|^\d{1,3}(?:[-–]\d{1,3}|\+)$/;

/** Years, ranges and 1, 2, 3 label columns more often than they are data. */
function isLabelSequence(texts) {
  const numbers = texts.map((text) => Number(text.replace(/[()]/g, "")));
  const isCounting =
    texts.length > 2 &&
    getFraction(listPairs(numbers), ([first, second]) => second === first + 1) > 0.7;
  return isCounting || getFraction(texts, (text) => PERIOD_PATTERN.test(text)) > 0.7;
}

function isDataLine(line, strips) {
  // The upper half of a short table's column may still be header.
  const valueStrips = strips.filter(
    ({ phrases, box }) =>
      createStrip(phrases.filter((phrase) => phrase.box.bottom >= getCenterY(box))).hasValues,
  );
  const entries = line.phrases.filter(
    (phrase) => listOverlappedStrips(phrase, valueStrips).length > 0,
  );
  const values = entries.filter(({ text }) => isValue(text));
  if (values.length === 0 || values.length < entries.length / 2) return false;
  const isTypical = (phrase) =>
    isLabelSequence(listOverlappedStrips(phrase, valueStrips)[0].phrases.map(({ text }) => text));
  return !isLabelSequence(values.map(({ text }) => text)) || values.every(isTypical);
}

/** Whether each column after the first has a header that it shares with no other column. */
function isCompleteHeader(lines, strips) {
  const phraseCount = Math.max(...lines.map((line) => line.phrases.length));
  const labelled = lines
    .flatMap((line) => line.phrases)
    .map((phrase) => listOverlappedStrips(phrase, strips))
    .filter((overlapped) => overlapped.length === 1);
  return Math.max(phraseCount, new Set(labelled.flat()).size) > 0.6 * (strips.length - 1);
}

function continuesHeader(line, previous, lines) {
  const gaps = listPairs(lines).map(([upper, lower]) => -getOverlapY(upper.box, lower.box));
  const gap = -getOverlapY(previous.box, line.box);
  const isWrapped = line.phrases.every(
    ({ text }) => startsInLowerCase(text) || text.startsWith("("),
  );
  return (
    gap < getMedian(gaps) - 0.25 * getHeight(line.box) ||
    (isWrapped && line.phrases.length < previous.phrases.length)
  );
}

/** Counts the lines at the top of a table that label its columns. */
export function countHeaderLines(lines, page) {
  const strips = findStrips(lines.slice(Math.floor(lines.length / 3) || 1));
  if (strips.length === 0) return 0;
  const box = getBounds(lines);
  const dataIndex = lines.findIndex((line) => isDataLine(line, strips));
  const hasData = dataIndex >= 0 && dataIndex <= MAX_HEADER_LINE_COUNT;

  const isBelowRuling = (line, index) =>
    index > 0 && hasFullRulingBetween(lines[index - 1].box, line.box, box, page);
  const ruledIndex = lines.findIndex(
    (line, index) => isBelowRuling(line, index) && isCompleteHeader(lines.slice(0, index), strips),
  );
  if (ruledIndex > 0 && ruledIndex <= (hasData ? dataIndex : MAX_HEADER_LINE_COUNT))
    return ruledIndex;
  // Numbers above the table's only ruling near the top are labels too.
  const isOnlyRuling = countMatches(lines, isBelowRuling) <= 2 && ruledIndex < lines.length / 3;
  if (ruledIndex > 0 && ruledIndex === dataIndex + 1 && isOnlyRuling) return ruledIndex;

  let count = hasData ? dataIndex : 1;
  if (hasData) {
    const isSectionLabel = (line) =>
      line.phrases.length === 1 && line.box.left < strips[0].box.right;
    while (
      count > 0 &&
      isSectionLabel(lines[count - 1]) &&
      !(count > 1 && continuesHeader(lines[count - 1], lines[count - 2], lines))
    )
      count--;
  } else {
    while (count < lines.length - 1 && continuesHeader(lines[count], lines[count - 1], lines))
      count++;
  }
  return count;
}
