import { isBoldText } from "../formatting/fontWeight.js";
import { getBounds, getCenterY, getHeight } from "../image/box.js";
import { getFraction, getMedian } from "../image/statistics.js";
import { getLineGap, listWords } from "../layout/lines.js";
import { createRange, listPairs } from "../layout/sequences.js";
import { isAmount, isDate, isValue, startsInLowerCase } from "../layout/tokens.js";
import { hasFullRulingBetween } from "./rulingCoverage.js";
import { createStrip, findStrips, listOverlappedStrips } from "./strips.js";

export const MAX_HEADER_LINE_COUNT = 9;
const PERIOD_PATTERN = /^(?:19|20)\d\d(?:[-–/]\d{2,4})?(?!\d|[.,]\d)|^\d{1,3}(?:[-–]\d{1,3}|\+)$/;
const THOUSANDS_PATTERN = /^\D+000\D*$/;

/** Years, ranges and 1, 2, 3 label columns more often than they are data. */
export function isLabelSequence(texts) {
  const numbers = texts.map((text) => Number(text.replace(/[()]/g, "")));
  const isCounting =
    texts.length > 2 &&
    getFraction(listPairs(numbers), ([first, second]) => second === first + 1) > 0.7;
  return isCounting || getFraction(texts, (text) => PERIOD_PATTERN.test(text)) > 0.7;
}

function selectValueStrips(strips) {
  // The upper half of a short table's column may still be header.
  return strips.filter(
    ({ phrases, box }) =>
      createStrip(phrases.filter((phrase) => phrase.box.bottom >= getCenterY(box))).hasValues,
  );
}

function listEntries(line, strips) {
  return line.phrases.filter((phrase) => listOverlappedStrips(phrase, strips).length > 0);
}

function canBeLabels(phrases) {
  const texts = phrases.map(({ text }) => text);
  return (
    isLabelSequence(texts) ||
    getFraction(
      texts,
      (text) => isDate(text) || PERIOD_PATTERN.test(text) || THOUSANDS_PATTERN.test(text),
    ) > 0.7
  );
}

function isDataLine(line, valueStrips) {
  const entries = listEntries(line, valueStrips);
  const values = entries.filter(({ text }) => isValue(text));
  if (values.length === 0 || values.length < entries.length / 2) return false;
  const isTypical = (phrase) => canBeLabels(listOverlappedStrips(phrase, valueStrips)[0].phrases);
  const labels = values.filter((phrase) => canBeLabels([phrase]));
  return !canBeLabels(values) || (labels.length > 0 ? labels : values).every(isTypical);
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
  const gaps = listPairs(lines).map(([upper, lower]) => getLineGap(upper, lower));
  const gap = getLineGap(previous, line);
  const height = getHeight(line.box);
  const isWrapped = line.phrases.every(
    ({ text }) => startsInLowerCase(text) || text.startsWith("("),
  );
  return (
    gap < Math.min(height, getMedian(gaps) - 0.25 * height) ||
    (isWrapped && line.phrases.length < previous.phrases.length)
  );
}

/** Adds the `[start, end]` bands of lines below a header that hold bold labels or column numbers. */
function includeLowerHeaders(headerLineCount, bands, lines, strips) {
  let count = headerLineCount;
  for (const [start, end] of bands) {
    const band = lines.slice(start, end);
    const texts = band.flatMap(({ phrases }) => phrases.map(({ text }) => text));
    const hasLabels = isBoldText(listWords(band)) || isLabelSequence(texts);
    if (!hasLabels || texts.length < 3 || !isCompleteHeader(band, strips)) break;
    count = end;
  }
  return count;
}

/** The line count of a header that a ruling ends, or null if there is no such header. */
function countRuledHeaderLines(lines, strips, dataIndex, page) {
  const box = getBounds(lines);
  const ruledIndexes = createRange(1, lines.length).filter((index) =>
    hasFullRulingBetween(lines[index - 1].box, lines[index].box, box, page),
  );
  const count = ruledIndexes.find((index) => isCompleteHeader(lines.slice(0, index), strips));
  if (count === undefined || count > MAX_HEADER_LINE_COUNT) return null;
  if (dataIndex < 0) return count;
  if (count <= dataIndex) {
    const bands = listPairs(ruledIndexes.filter((index) => index >= count && index <= dataIndex));
    return includeLowerHeaders(count, bands, lines, strips);
  }
  const isBold = (index) => isBoldText(lines[index].words);
  if (dataIndex > 0 && createRange(0, count).every(isBold) && !isBold(count)) return count;

  // Numbers above the ruling are labels if they are few, or if the body has no such rulings.
  const texts = lines.slice(0, count).flatMap((line) => line.phrases.map(({ text }) => text));
  const hasFewValues = !texts.some(isAmount) && getFraction(texts, isValue) < 0.2;
  const isOnlyRuling =
    count === dataIndex + 1 && ruledIndexes.length <= 2 && count < 0.4 * lines.length;
  return count <= lines.length / 2 && (hasFewValues || isOnlyRuling) ? count : null;
}

/** The first line of the row whose values are in `lines[dataIndex]`, as its text may start higher. */
function findRowStart(lines, dataIndex, valueStrips) {
  const startsRow = (index) => {
    const maxGap = getLineGap(lines[index - 1], lines[index]) - 0.2 * getHeight(lines[index].box);
    return listPairs(lines.slice(index, dataIndex + 1)).every(
      ([upper, lower]) =>
        listEntries(upper, valueStrips).length === 0 && getLineGap(upper, lower) < maxGap,
    );
  };
  return createRange(1, dataIndex).find(startsRow) ?? dataIndex;
}

function countLinesAboveData(lines, strips, page) {
  const valueStrips = selectValueStrips(strips);
  const dataIndex = lines.findIndex((line) => isDataLine(line, valueStrips));
  const ruledCount = countRuledHeaderLines(lines, strips, dataIndex, page);
  if (ruledCount !== null) return ruledCount;

  const isWrapped = (index) => index > 0 && continuesHeader(lines[index], lines[index - 1], lines);
  if (dataIndex < 0 || dataIndex > MAX_HEADER_LINE_COUNT) {
    return createRange(1, lines.length).find((index) => !isWrapped(index)) ?? 1;
  }
  const isBodyText = ({ phrases, words, box }) =>
    phrases.length === 1 &&
    (box.left < strips[0].box.right ||
      (words.length > 3 && isBoldText(lines[0].words) && !isBoldText(words)));
  return (
    lines
      .slice(0, findRowStart(lines, dataIndex, valueStrips))
      .findLastIndex(
        (line, index) => !isBodyText(line) || (isWrapped(index) && !line.text.endsWith(":")),
      ) + 1
  );
}

/** A row of words is told from the header by the end of the bold text, and by its own label. */
function startsTextBody(line, linesAbove, strips) {
  const hasLabel = ({ box }) => box.left < strips[0].box.right;
  return (
    hasLabel(line) &&
    linesAbove.some(hasLabel) &&
    line.phrases.length > 0.6 * strips.length &&
    line.phrases.every(({ text }) => /^[\p{Lu}\d]/u.test(text)) &&
    !isBoldText(line.words) &&
    linesAbove.every(({ words }) => isBoldText(words)) &&
    isCompleteHeader(linesAbove, strips) &&
    getLineGap(linesAbove.at(-1), line) > 0.4 * getHeight(line.box)
  );
}

/** Counts the lines at the top of a table that label its columns. */
export function countHeaderLines(lines, page) {
  const strips = findStrips(lines.slice(Math.max(1, Math.floor(lines.length / 3))));
  if (strips.length === 0) return 0;
  const count = countLinesAboveData(lines, strips, page);
  const isBody = (index) => startsTextBody(lines[index], lines.slice(0, index), strips);
  return createRange(1, count).find(isBody) ?? count;
}
