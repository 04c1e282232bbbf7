import { getBounds, getHeight, getWidth } from "../image/box.js";
import { getFraction, getMedian, sortBy } from "../image/statistics.js";
import { getLineGap, getTextHeight, MIN_LINE_GAP } from "../layout/lines.js";
import { listPairs } from "../layout/sequences.js";
import {
  countAlphabeticWords,
  isAmount,
  isCaption,
  isReference,
  isTableNote,
  isValue,
} from "../layout/tokens.js";
import { findStrips, isAlignedWithStrip, listOverlappedStrips } from "./strips.js";

// In text heights, beyond the usual gap between lines.
export const MAX_SECTION_GAP = 3;

function getMedianGap(linePairs) {
  return Math.max(0, getMedian(linePairs.map((pair) => getLineGap(...pair))) ?? 0);
}

/** What a line must agree with to be part of the table that `lines` belong to. */
export function createRowModel(lines) {
  const textHeight = getTextHeight(lines);
  const strips = findStrips(lines);
  const pairs = listPairs(sortBy(lines, ({ box }) => box.top)).filter(
    (pair) => getLineGap(...pair) >= MIN_LINE_GAP * textHeight,
  );
  const hasAmounts =
    getFraction(
      lines.filter((line) => line.phrases.length > 1),
      hasAmount,
    ) > 0.8 && strips.length <= 4;
  return {
    strips,
    textHeight,
    hasAmounts,
    hasValues: strips.some((strip) => strip.hasValues),
    box: getBounds(lines),
    lineGap: getMedianGap(pairs),
    rowGap: getMedianGap(pairs.filter(([, lower]) => lower.phrases.length > 1)),
  };
}

export function hasAmount(line) {
  return [...line.phrases, ...line.words].some(({ text }) => isAmount(text));
}

export function getExcessGap(first, second, model) {
  return (getLineGap(first, second) - model.lineGap) / model.textHeight;
}

/** Counts how the phrases of a line relate to the columns of the model. */
export function compareLine(line, { strips, textHeight }) {
  const fittedStrips = new Set();
  const counts = { alignedCount: 0, bridgingCount: 0, strayCount: 0, valueCount: 0, labelCount: 0 };
  for (const phrase of line.phrases) {
    const overlapped = listOverlappedStrips(phrase, strips);
    if (overlapped.length === 0) counts.strayCount++;
    if (overlapped.length > 1 && !isValue(phrase.text)) counts.bridgingCount++;
    if (overlapped.length !== 1) continue;
    const strip = overlapped[0];
    fittedStrips.add(strip);
    if (isAlignedWithStrip(phrase, strip, textHeight)) counts.alignedCount++;
    if (!strip.hasValues) continue;
    if (isValue(phrase.text)) counts.valueCount++;
    else counts.labelCount++;
  }
  return { fittingCount: fittedStrips.size, ...counts };
}

export function isLargeText({ box, phrases }, textHeight) {
  return getHeight(box) > 1.35 * textHeight && phrases.length <= 2;
}

/** The total of a receipt and a handwritten entry may be as large as a title. */
export function isLargeTitle(line, textHeight) {
  return (
    isLargeText(line, textHeight) &&
    !line.words.some(({ text, isHandwritten }) => isHandwritten || /\d/.test(text))
  );
}

/** @returns {"row" | "header" | "partial" | "spanning" | "note" | "foreign"} */
export function classifyLine(line, model) {
  if (isCaption(line.text) || isLargeTitle(line, model.textHeight)) return "foreign";
  const counts = compareLine(line, model);
  if (isTableNote(line.text)) {
    return line.phrases.length === 1 && counts.fittingCount === 1 ? "note" : "foreign";
  }
  if (line.phrases.length === 1) {
    if (counts.bridgingCount === 0) return "partial";
    const isProse =
      countAlphabeticWords(line.text) > 6 && getWidth(line.box) > 0.75 * getWidth(model.box);
    return isProse ? "foreign" : "spanning";
  }
  if (counts.valueCount === 0 && counts.labelCount > 0) return "header";
  if (counts.labelCount > counts.valueCount + 1) return "header";
  if (model.hasAmounts && !hasAmount(line) && isReference(line.phrases.at(-1).text))
    return "partial";
  if (counts.valueCount > 0)
    return counts.bridgingCount <= 1 || counts.fittingCount > 2 ? "row" : "foreign";
  if (counts.bridgingCount > 0) return counts.fittingCount > 2 ? "row" : "foreign";
  return !model.hasValues && counts.alignedCount > 1 ? "row" : "partial";
}
