import { isBoldText } from "../formatting/fontWeight.js";
import { getCenterX, getCenterY, getHeight, getOverlapX } from "../image/box.js";
import { getLineGap } from "../layout/lines.js";
import {
  countAlphabeticWords,
  hasOpenEnding,
  isCaption,
  isListMarker,
  isReference,
  isValue,
  startsInLowerCase,
} from "../layout/tokens.js";
import { isLabelSequence, MAX_HEADER_LINE_COUNT } from "./headerLines.js";
import {
  classifyLine,
  compareLine,
  createRowModel,
  getExcessGap,
  isLargeText,
  MAX_SECTION_GAP,
} from "./rowModel.js";
import { getCoverage, hasFullRulingBetween, listRulingsBetween } from "./rulingCoverage.js";
import { listOverlappedStrips } from "./strips.js";

/** A title starts in the first column or is centred on the table; a spanning header is neither. */
function isTitle(line, model) {
  if (line.phrases.length > 1) return false;
  const startsInFirstColumn = line.box.left < model.strips[0].box.right;
  const isCentered =
    Math.abs(getCenterX(line.box) - getCenterX(model.box)) < 1.5 * model.textHeight;
  return startsInFirstColumn || (isCentered && compareLine(line, model).alignedCount === 0);
}

/** Whether most columns have a vertical ruling between them at the height of `line`. */
function isInGrid(line, { box, strips }, page) {
  const y = getCenterY(line.box);
  const dividers = page.rulings.vertical.filter(
    ({ position, start, end }) =>
      position > box.left && position < box.right && start < y && end > y,
  );
  return dividers.length >= Math.max(2, strips.length / 2);
}

/** The first line of a header may be only the top of one wrapped label. */
function startsWithHeader(lines, model) {
  const firstFullLine = lines.find(({ phrases }) => phrases.length > 1);
  return classifyLine(firstFullLine, model) === "header";
}

function isSentence({ phrases }, { strips }) {
  const first = phrases.find(({ text }) => !isListMarker(text)) ?? phrases[0];
  return (
    countAlphabeticWords(first.text) > 3 &&
    getOverlapX(first.box, strips[0].box) > 0 &&
    listOverlappedStrips(first, strips).length > 1
  );
}

function isOutsideHeader(line, model) {
  const overhang = Math.max(model.box.left - line.box.left, line.box.right - model.box.right);
  const isTooWide =
    overhang > 12 * model.textHeight &&
    compareLine(line, model).alignedCount < Math.max(2, line.phrases.length);
  return isCaption(line.text) || isSentence(line, model) || isTooWide;
}

/** The first row of a table of words passes for its header, unless a ruling has labels above it. */
function labelsTextColumns(line, firstRow, { hasRulingBelow, hasCloseRulingAbove }, model) {
  return (
    !model.hasValues &&
    hasRulingBelow &&
    line.phrases.length >= Math.max(hasCloseRulingAbove ? 2 : 3, model.strips.length - 1) &&
    compareLine(line, model).fittingCount === line.phrases.length &&
    !isBoldText(firstRow.words)
  );
}

/** Whether a long line is the first section label: a ruling parts it from a header, not from the body. */
function isSectionLabel(line, lineAbove, { hasCloseRulingAbove, hasRulingBelow, isClose }, model) {
  return (
    isSentence(line, model) &&
    !isCaption(line.text) &&
    hasCloseRulingAbove &&
    !hasRulingBelow &&
    isClose &&
    lineAbove?.phrases.length > model.strips.length / 2 &&
    !isRowOfOtherTable(lineAbove, model)
  );
}

/** @param {import("../layout/lines.js").Line[]} lines The line in question, then those above it. */
function continuesCaption([line, ...linesAbove]) {
  const [above] = linesAbove;
  return (
    above !== undefined &&
    line.phrases.length === 1 &&
    (startsInLowerCase(line.text) || hasOpenEnding(above.text)) &&
    getLineGap(above, line) < 0.7 * getHeight(line.box) &&
    (isCaption(above.text) || continuesCaption(linesAbove))
  );
}

function isRowOfOtherTable(line, model) {
  const values = line.phrases.map(({ text }) => text).filter(isValue);
  return (
    model.hasValues &&
    line.phrases.length >= model.strips.length &&
    classifyLine(line, model) === "row" &&
    !isLabelSequence(values)
  );
}

/** How a line above the table relates to the columns, to its neighbours and to the rulings. */
function describeLine(line, lineBelow, lineAbove, model, page) {
  const hasRulingWithin = (distance) => {
    const y = line.box.top - distance * model.textHeight;
    const boxAbove = lineAbove?.box.bottom > y ? lineAbove.box : { top: y, bottom: y };
    return hasFullRulingBetween(boxAbove, line.box, model.box, page);
  };
  const rulingsBelow = listRulingsBetween(line.box, lineBelow.box, page);
  const isRuledBelow = ({ box }) => getCoverage(rulingsBelow, box.left, box.right) > 0;
  // The rulings under spanning headers may meet, but leave out the first column.
  const hasRulingBelow =
    isRuledBelow(model.strips[0]) && hasFullRulingBetween(line.box, lineBelow.box, model.box, page);
  const hasRulingAbove = hasRulingWithin(4);
  const isWrapped =
    lineAbove?.phrases.length > line.phrases.length &&
    getLineGap(lineAbove, line) < 0.5 * model.textHeight;
  return {
    hasRulingBelow,
    hasRulingAbove,
    isInGrid: isInGrid(line, model, page),
    isAboveHeaderRuling: hasRulingBelow && line.phrases.length > 1 && (hasRulingAbove || isWrapped),
    hasCloseRulingAbove: hasRulingWithin(1),
    isUnderlined: !hasRulingBelow && line.phrases.some(isRuledBelow),
    isClose:
      getLineGap(line, lineBelow) < 0.8 * model.textHeight ||
      getExcessGap(line, lineBelow, model) < 0.3,
    isSpanner:
      line.box.left > model.strips[0].box.right &&
      !isTitle(line, model) &&
      !/^[([\p{Ll}]/u.test(line.text),
    coversColumns:
      line.phrases.length > 1 &&
      (line.phrases.length > model.strips.length / 2 ||
        model.strips
          .slice(model.strips.length > 3 ? 1 : 0)
          .every((strip) => line.words.some(({ box }) => getOverlapX(box, strip.box) > 0))),
  };
}

/** Whether a line with several phrases can be the lowest line of a header. */
function canStartHeader(line, { isClose, coversColumns, hasRulingBelow }, model) {
  if (!isClose && !coversColumns) return false;
  if (line.phrases.length > 3) return true;

  // A short line with a value is more likely a field of the document, such as its date or number.
  if (isValue(line.phrases[0].text) && line.box.left < model.strips[0].box.right) return false;
  const values = line.phrases.map(({ text }) => text).filter(isValue);
  if (values.length === 0 || hasRulingBelow || isLabelSequence(values)) return true;
  return isClose && !(model.hasAmounts && values.length === 1 && isReference(values[0]));
}

/** A ruling along the whole table ends the header, unless another one encloses the next line. */
function canExtendHeader({
  hasRulingAbove,
  hasRulingBelow,
  isUnderlined,
  isClose,
  isSpanner,
  coversColumns,
}) {
  if (hasRulingBelow) return hasRulingAbove && (isSpanner || coversColumns);
  return hasRulingAbove || isUnderlined || isClose;
}

/**
 * Counts the lines above the first row that form the header and the first section label.
 *
 * @param {import("../layout/lines.js").Line[]} candidates From bottom to top.
 */
export function countLeadingLines(bodyLines, candidates, page) {
  const model = createRowModel(bodyLines);
  let hasHeader = !model.hasValues || startsWithHeader(bodyLines, model);
  let acceptedCount = 0;
  for (const [index, line] of candidates.slice(0, MAX_HEADER_LINE_COUNT).entries()) {
    const lineBelow = candidates[index - 1] ?? bodyLines[0];
    if (getExcessGap(line, lineBelow, model) > MAX_SECTION_GAP) break;

    const traits = describeLine(line, lineBelow, candidates[index + 1], model, page);
    if (!hasHeader && isSectionLabel(line, candidates[index + 1], traits, model)) continue;
    const isBolder = isBoldText(line.words) && !isBoldText(lineBelow.words);
    const isCertain =
      traits.isInGrid ||
      ((!hasHeader || isBolder) && traits.isAboveHeaderRuling) ||
      (index === 0 && labelsTextColumns(line, lineBelow, traits, model));
    if (isOutsideHeader(line, model) || (isLargeText(line, model.textHeight) && !isCertain)) break;
    if (hasHeader && isRowOfOtherTable(line, model)) break;
    if (!traits.hasCloseRulingAbove && continuesCaption(candidates.slice(index))) break;
    const isBolderHeader = index === 0 && traits.coversColumns && isBolder;
    const canExtend = isCertain || canExtendHeader(traits) || (isBolderHeader && traits.isClose);
    if (hasHeader && !canExtend) break;
    if (!hasHeader && line.phrases.length > 1) {
      if (!isCertain && !canStartHeader(line, traits, model)) break;
      hasHeader = true;
    }

    // A title is part of the table only if a header line follows above it.
    const isEnclosed = traits.hasCloseRulingAbove && !traits.hasRulingBelow && traits.isClose;
    const isLoneHeader =
      traits.isUnderlined ||
      (traits.isClose && (!traits.hasRulingBelow || model.strips.length === 2));
    if (isEnclosed || (!isTitle(line, model) && (hasHeader || isLoneHeader)))
      acceptedCount = index + 1;
  }
  return acceptedCount;
}
