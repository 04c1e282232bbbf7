import { getItemHeight } from "../image/box.js";
import { clamp, findMaximum, getFraction, getMedian, groupBy } from "../image/statistics.js";
import { formatColor, getColorLuma, PAPER_COLOR, unifyColors } from "./colors.js";
import { measureFills } from "./fills.js";
import { isBoldText } from "./fontWeight.js";
import { measureTextColor } from "./textColor.js";

// In points.
const BODY_FONT_SIZE = 11;
const MIN_FONT_SIZE = 8;
const MAX_FONT_SIZE = 28;
// Sizes within this ratio of each other are within the error of the measurement.
const SIZE_TOLERANCE = 1.2;
// Measurements of one printed colour differ by up to this much in a channel.
const FILL_TOLERANCE = 20;
const TEXT_COLOR_TOLERANCE = 50;
// Black text is illegible on a darker fill.
const MIN_LIGHT_FILL_LUMA = 90;
const MAX_HANDWRITING_FRACTION = 0.3;

function measureTextHeight(words) {
  const printedWords = words.filter(
    ({ text, isHandwritten, isTurned }) => text && !isHandwritten && !isTurned,
  );
  return getMedian(printedWords.map(getItemHeight));
}

/** The size of each item in points, or null for body text. Similar sizes become the commonest one. */
function measureFontSizes(items, textHeight) {
  const sizes = [];
  for (const { words } of items) {
    sizes.push(
      Math.round((BODY_FONT_SIZE * (measureTextHeight(words) ?? textHeight)) / textHeight),
    );
  }
  const isSimilar = (first, second) => Math.max(first / second, second / first) < SIZE_TOLERANCE;
  const distinctSizes = [BODY_FONT_SIZE];
  const groups = [...groupBy(sizes, (size) => size).values()];
  for (const [size] of groups.sort((first, second) => second.length - first.length)) {
    if (!distinctSizes.some((other) => isSimilar(size, other))) distinctSizes.push(size);
  }
  const fontSizeBySize = new Map();
  for (const [size] of groups) {
    const nearestSize = findMaximum(distinctSizes, (other) => -Math.abs(other - size));
    if (nearestSize === BODY_FONT_SIZE) continue;
    fontSizeBySize.set(size, clamp(nearestSize, MIN_FONT_SIZE, MAX_FONT_SIZE));
  }
  return sizes.map((size) => fontSizeBySize.get(size) ?? null);
}

function measureTextColors(items, fills, content) {
  // Some handwritten words pass for print, and would alone get the colour of the pen.
  const isFilledByHand =
    getFraction(content.words, (word) => word.isHandwritten) > MAX_HANDWRITING_FRACTION;
  const colors = [];
  for (const [index, { words }] of items.entries()) {
    const fill = fills[index];
    const isOnDarkFill = getColorLuma(fill ?? PAPER_COLOR) < MIN_LIGHT_FILL_LUMA;
    colors.push(
      isOnDarkFill
        ? PAPER_COLOR
        : measureTextColor(isFilledByHand && !fill ? [] : words, fill, content),
    );
  }
  return colors;
}

/**
 * Measures how cells and lines of text are printed. Pass all items of a page in one call, so that
 * equal colours get equal values.
 *
 * @param {import("../pageContent.js").PageContent} content
 * @param {Array<{box: import("../pageContent.js").Box, words: import("../pageContent.js").Word[]}>} items
 * @returns {Array<{bold?: true, fontSize?: number, color?: string, fill?: string}>} For each item,
 *   what differs from black, regular body text on white.
 */
export function measureStyles(content, items) {
  const boxes = items.map(({ box }) => box);
  const fills = unifyColors(measureFills(boxes, content), FILL_TOLERANCE);
  const colors = unifyColors(measureTextColors(items, fills, content), TEXT_COLOR_TOLERANCE);
  const fontSizes = measureFontSizes(items, content.textHeight);
  return items.map(({ words }, index) => ({
    ...(isBoldText(words) && { bold: true }),
    ...(fontSizes[index] && { fontSize: fontSizes[index] }),
    ...(colors[index] && { color: formatColor(colors[index]) }),
    ...(fills[index] && { fill: formatColor(fills[index]) }),
  }));
}
