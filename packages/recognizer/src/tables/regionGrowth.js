import { getCenterX, getHeight, getOverlapX, getOverlapY, getWidth } from "../image/box.js";
import { getFraction, getMedian } from "../image/statistics.js";
import { getBounds, getTextHeight } from "../layout/lines.js";
import { countMatches, listPairs, sortBy } from "../layout/sequences.js";
import {
  countAlphabeticWords,
  isAmount,
  isCaption,
  isTableNote,
  isValue,
  startsInLowerCase,
} from "../layout/tokens.js";
import { hasFullRulingBetween, listRulingsBetween } from "./rulingCoverage.js";
import { findStrips, isAlignedWithStrip, listOverlappedStrips } from "./strips.js";

// Lines without values, such as wrapped text and section labels, between two rows.
const MAX_PENDING_LINE_COUNT = 8;
const MAX_HEADER_LINE_COUNT = 9;
// In text heights, beyond the table's usual gap between lines.
const MAX_SECTION_GAP = 3;
const MAX_ROW_GAP = 0.7;

/** What a line must agree with to be part of the table that `lines` belong to. */
function createModel(lines) {
  const textHeight = getTextHeight(lines);
  const strips = findStrips(lines);
  const gaps = listPairs(sortBy(lines, ({ box }) => box.top)).map(([upper, lower]) =>
    getGap(upper, lower),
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
    box: getBounds(lines),
    lineGap: Math.max(0, getMedian(gaps) ?? 0),
  };
}

function hasAmount(line) {
  return line.words.some(({ text }) => isAmount(text));
}

function getGap(first, second) {
  return -getOverlapY(first.box, second.box);
}

function getExcessGap(first, second, model) {
  return (getGap(first, second) - model.lineGap) / model.textHeight;
}

/** Counts how the phrases of a line relate to the columns of the model. */
function compareLine(line, { strips, textHeight }) {
  const matches = line.phrases.map((phrase) => ({
    phrase,
    strips: listOverlappedStrips(phrase, strips),
  }));
  const fitting = matches.filter((match) => match.strips.length === 1);
  const aligned = fitting.filter((match) =>
    isAlignedWithStrip(match.phrase, match.strips[0], textHeight),
  );
  const inValueColumns = fitting.filter((match) => match.strips[0].hasValues);
  return {
    fittingCount: new Set(fitting.map((match) => match.strips[0])).size,
    alignedCount: aligned.length,
    bridgingCount: countMatches(
      matches,
      (match) => match.strips.length > 1 && !isValue(match.phrase.text),
    ),
    strayCount: countMatches(matches, (match) => match.strips.length === 0),
    valueCount: countMatches(inValueColumns, (match) => isValue(match.phrase.text)),
    labelCount: countMatches(inValueColumns, (match) => !isValue(match.phrase.text)),
  };
}

/** @returns {"row" | "header" | "partial" | "spanning" | "foreign"} */
function classifyLine(line, model) {
  if (isCaption(line.text) || isTableNote(line.text)) return "foreign";
  const counts = compareLine(line, model);
  if (line.phrases.length === 1) {
    if (counts.bridgingCount === 0) return "partial";
    const isProse =
      countAlphabeticWords(line.text) > 6 && getWidth(line.box) > 0.75 * getWidth(model.box);
    return isProse ? "foreign" : "spanning";
  }
  if (counts.valueCount === 0 && counts.labelCount > 0) return "header";
  if (counts.labelCount > counts.valueCount + 1) return "header";
  if (counts.valueCount > 0)
    return counts.bridgingCount <= 1 || counts.fittingCount > 2 ? "row" : "foreign";
  if (counts.bridgingCount > 0) return counts.fittingCount > 2 ? "row" : "foreign";
  const hasValueColumn = model.strips.some((strip) => strip.hasValues);
  return !hasValueColumn && counts.alignedCount > 1 ? "row" : "partial";
}

/** Cells that are centred vertically share no line with the wrapped cells beside them. */
function isBesideLine(line, neighbour, model) {
  return (
    getGap(line, neighbour) < -0.2 * model.textHeight &&
    classifyLine(line, model) === "partial" &&
    compareLine(line, model).alignedCount > 0
  );
}

/**
 * Takes lines from the start of `candidates` while they continue the body.
 *
 * @returns {number} The count of lines up to the last one that is a row.
 */
function countBodyLines(bodyLines, edgeLine, candidates) {
  let model = createModel(bodyLines);
  let acceptedCount = 0;
  for (const [index, line] of candidates.entries()) {
    const pending = candidates.slice(acceptedCount, index);
    const excessGap = getExcessGap(candidates[index - 1] ?? edgeLine, line, model);
    const kind = isBesideLine(line, candidates[index - 1] ?? edgeLine, model)
      ? "row"
      : classifyLine(line, model);
    if (kind === "foreign" || excessGap > MAX_SECTION_GAP) break;
    if (pending.length > MAX_PENDING_LINE_COUNT) break;

    const pendingKinds = pending.map((other) => classifyLine(other, model));
    if (countMatches([...pendingKinds, kind], (other) => other === "spanning") > 2) break;
    if (kind !== "row") continue;

    const stretch = [candidates[acceptedCount - 1] ?? edgeLine, ...pending, line];
    const isDetached = listPairs(stretch).some(
      (pair) => getExcessGap(...pair, model) > MAX_ROW_GAP,
    );
    // Text in the value columns is a row only within an unbroken body. Otherwise it is a header.
    if (pendingKinds.includes("header") && (isDetached || pendingKinds.includes("spanning"))) break;
    const { alignedCount, fittingCount, strayCount } = compareLine(line, model);
    if (isDetached && (alignedCount === 0 || strayCount > fittingCount)) break;
    if (isDetached && model.hasAmounts && !hasAmount(line)) break;

    acceptedCount = index + 1;
    model = createModel([...bodyLines, ...candidates.slice(0, acceptedCount)]);
  }
  return acceptedCount;
}

/** Counts the lines below the last row that continue one of its cells. */
function countTrailingLines(bodyLines, candidates, page) {
  const model = createModel(bodyLines);
  const endIndex = candidates.findIndex((line, index) => {
    const previous = candidates[index - 1] ?? bodyLines.at(-1);
    const next = candidates[index + 1]?.box ?? { top: page.height, bottom: page.height };
    const kind = classifyLine(line, model);
    if (hasFullRulingBetween(previous.box, line.box, model.box, page)) return true;
    if (kind === "header") {
      return (
        getExcessGap(previous, line, model) > 0.3 ||
        compareLine(line, model).alignedCount < line.phrases.length
      );
    }
    if (kind !== "partial" || getGap(previous, line) > 0.7 * model.textHeight) return true;
    const isIndented = line.box.left > model.box.left + 0.5 * model.textHeight;
    const isEnclosed = hasFullRulingBetween(line.box, next, model.box, page);
    return !(isIndented || isEnclosed || startsInLowerCase(line.text));
  });
  return endIndex < 0 ? candidates.length : endIndex;
}

/** A title starts in the first column or is centred on the table; a spanning header is neither. */
function isTitle(line, model) {
  if (line.phrases.length > 1) return false;
  const startsInFirstColumn = line.box.left < model.strips[0].box.right;
  const isCentered =
    Math.abs(getCenterX(line.box) - getCenterX(model.box)) < 1.5 * model.textHeight;
  return startsInFirstColumn || (isCentered && compareLine(line, model).alignedCount === 0);
}

function isOutsideHeader(line, model) {
  const overhang = Math.max(model.box.left - line.box.left, line.box.right - model.box.right);
  const first = line.phrases[0];
  const isSentence =
    countAlphabeticWords(first.text) > 3 &&
    getOverlapX(first.box, model.strips[0].box) > 0 &&
    listOverlappedStrips(first, model.strips).length > 1;
  return (
    isCaption(line.text) ||
    isSentence ||
    overhang > 12 * model.textHeight ||
    (getHeight(line.box) > 1.5 * model.textHeight && line.phrases.length <= 2)
  );
}

/** Counts the lines above the first row that form the header and the first section label. */
function countLeadingLines(bodyLines, candidates, page) {
  const model = createModel(bodyLines);
  let hasHeader =
    classifyLine(bodyLines[0], model) === "header" ||
    !model.strips.some((strip) => strip.hasValues);
  let acceptedCount = 0;
  for (const [index, line] of candidates.slice(0, MAX_HEADER_LINE_COUNT).entries()) {
    const below = candidates[index - 1] ?? bodyLines[0];
    const gap = getGap(line, below) / model.textHeight;
    if (isOutsideHeader(line, model) || getExcessGap(line, below, model) > MAX_SECTION_GAP) break;

    const hasRulingBelow = hasFullRulingBetween(line.box, below.box, model.box, page);
    const reach = { top: line.box.top - 4 * model.textHeight, bottom: line.box.top };
    const above = candidates[index + 1]?.box.bottom > reach.top ? candidates[index + 1].box : reach;
    const hasRulingAbove = hasFullRulingBetween(above, line.box, model.box, page);
    const isUnderlined =
      !hasRulingBelow && listRulingsBetween(line.box, below.box, page).length > 0;
    const isClose = gap < 0.8 || getExcessGap(line, below, model) < 0.3;
    const isSpanner = line.box.left > model.strips[0].box.right && !isTitle(line, model);

    if (hasHeader) {
      if (hasRulingBelow && !(hasRulingAbove && isSpanner)) break;
      if (!hasRulingAbove && !isUnderlined && !isClose) break;
    }
    const isFirstHeaderLine = !hasHeader && line.phrases.length > 1;
    if (isFirstHeaderLine) {
      const coversColumns = line.phrases.length > model.strips.length / 2;
      const startsWithValue =
        isValue(line.phrases[0].text) &&
        line.box.left < model.strips[0].box.right &&
        line.phrases.length <= 3;
      if ((!isClose && !coversColumns) || startsWithValue) break;
      hasHeader = true;
    }
    const isEnclosed = hasRulingAbove && !hasRulingBelow;
    if (
      isEnclosed ||
      (!isTitle(line, model) && (hasHeader || isUnderlined || (isClose && !hasRulingBelow)))
    ) {
      acceptedCount = index + 1;
    }
  }
  return acceptedCount;
}

/**
 * Extends `lines` downward over the rows that continue them.
 *
 * @param {import("../layout/lines.js").Line[]} lines At least one has two phrases.
 * @param {import("../layout/lines.js").Line[]} linesBelow From top to bottom.
 */
export function growDownward(lines, linesBelow) {
  return [...lines, ...linesBelow.slice(0, countBodyLines(lines, lines.at(-1), linesBelow))];
}

/** Extends `seedLines`, a run within `lines`, to the whole table with its header. */
export function growTable(seedLines, lines, page) {
  const listAbove = (run) => lines.slice(0, lines.indexOf(run[0])).reverse();
  const listBelow = (run) => lines.slice(lines.indexOf(run.at(-1)) + 1);
  const prependLines = (run, count) => [...listAbove(run).slice(0, count).reverse(), ...run];

  let run = growDownward(seedLines, listBelow(seedLines));
  run = prependLines(run, countBodyLines(run, run[0], listAbove(run)));
  run = [...run, ...listBelow(run).slice(0, countTrailingLines(run, listBelow(run), page))];
  return prependLines(run, countLeadingLines(run, listAbove(run), page));
}
