import { getCenterX, getHeight, getOverlapX } from "../image/box.js";
import { countAlphabeticWords, isCaption, isValue } from "../layout/tokens.js";
import { MAX_HEADER_LINE_COUNT } from "./headerLines.js";
import {
  classifyLine,
  compareLine,
  createRowModel,
  getExcessGap,
  getLineGap,
  MAX_SECTION_GAP,
} from "./rowModel.js";
import { hasFullRulingBetween, listRulingsBetween } from "./rulingCoverage.js";
import { listOverlappedStrips } from "./strips.js";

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
export function countLeadingLines(bodyLines, candidates, page) {
  const model = createRowModel(bodyLines);
  let hasHeader = classifyLine(bodyLines[0], model) === "header" || !model.hasValues;
  let acceptedCount = 0;
  for (const [index, line] of candidates.slice(0, MAX_HEADER_LINE_COUNT).entries()) {
    const below = candidates[index - 1] ?? bodyLines[0];
    const gap = getLineGap(line, below) / model.textHeight;
    if (isOutsideHeader(line, model) || getExcessGap(line, below, model) > MAX_SECTION_GAP) break;

    const hasRulingBelow = hasFullRulingBetween(line.box, below.box, model.box, page);
    const reach = { top: line.box.top - 4 * model.textHeight, bottom: line.box.top };
    const above = candidates[index + 1]?.box.bottom > reach.top ? candidates[index + 1].box : reach;
    const hasRulingAbove = hasFullRulingBetween(above, line.box, model.box, page);
    const isUnderlined =
      !hasRulingBelow && listRulingsBetween(line.box, below.box, page).length > 0;
    const isClose = gap < 0.8 || getExcessGap(line, below, model) < 0.3;
    const isSpanner = line.box.left > model.strips[0].box.right && !isTitle(line, model);

    const coversColumns = line.phrases.length > Math.max(1, model.strips.length / 2);

    if (hasHeader) {
      if (hasRulingBelow && !(hasRulingAbove && (isSpanner || coversColumns))) break;
      if (!hasRulingAbove && !isUnderlined && !isClose) break;
    }
    const isFirstHeaderLine = !hasHeader && line.phrases.length > 1;
    if (isFirstHeaderLine) {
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
