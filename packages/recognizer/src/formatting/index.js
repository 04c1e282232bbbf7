import { getHeight } from "../image/box.js";
import { clamp, getMedian } from "../image/statistics.js";
import { formatColor, getColorLuma, PAPER_COLOR, unifyColors } from "./colors.js";
import { createFillMeter } from "./fills.js";
import { isBoldText } from "./fontWeight.js";
import { measureTextColor } from "./textColor.js";

// In points.
const BODY_FONT_SIZE = 11;
const MIN_FONT_SIZE = 8;
const MAX_FONT_SIZE = 28;
// Sizes within this ratio of the body text's are within the error of the measurement.
const BODY_SIZE_TOLERANCE = 1.2;
// Measurements of one printed colour differ by up to this much in a channel.
const FILL_TOLERANCE = 20;
const TEXT_COLOR_TOLERANCE = 50;
// Black text is illegible on a darker fill.
const MIN_LIGHT_FILL_LUMA = 90;

function measureFontSize(words, textHeight) {
  const heights = words
    .filter(({ text, isHandwritten, isTurned }) => text.length > 1 && !isHandwritten && !isTurned)
    .map(({ box }) => getHeight(box));
  const ratio = (getMedian(heights) ?? textHeight) / textHeight;
  if (Math.max(ratio, 1 / ratio) < BODY_SIZE_TOLERANCE) return null;
  return clamp(Math.round(BODY_FONT_SIZE * ratio), MIN_FONT_SIZE, MAX_FONT_SIZE);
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
  const measureFill = createFillMeter(content);
  const fills = unifyColors(
    items.map(({ box }) => measureFill(box)),
    FILL_TOLERANCE,
  );
  const colors = unifyColors(
    items.map(({ words }, index) =>
      getColorLuma(fills[index] ?? PAPER_COLOR) < MIN_LIGHT_FILL_LUMA
        ? PAPER_COLOR
        : measureTextColor(words, fills[index], content),
    ),
    TEXT_COLOR_TOLERANCE,
  );
  return items.map(({ words }, index) => {
    const fontSize = measureFontSize(words, content.textHeight);
    return {
      ...(isBoldText(words) && { bold: true }),
      ...(fontSize && { fontSize }),
      ...(colors[index] && { color: formatColor(colors[index]) }),
      ...(fills[index] && { fill: formatColor(fills[index]) }),
    };
  });
}
