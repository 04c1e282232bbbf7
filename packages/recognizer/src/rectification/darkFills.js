import {
  containsPoint,
  expandBox,
  getCenter,
  getCenterX,
  getItemWidth,
  getWidth,
} from "../image/box.js";
import { clipBox, WHITE } from "../image/raster.js";
import { getAxisLayout } from "../image/ridges.js";
import { getSum } from "../image/statistics.js";

// In gray levels.
const MIN_TEXT_CONTRAST = 30;
// Light text lies this many times farther above its ground than anything in its box lies below it.
const LIGHT_TEXT_RATIO = 1.6;
// The ground is sampled this many text heights beside the text.
const MARGIN_WIDTH = 0.4;
// A pixel belongs to the fill if it differs from it by less than this fraction of the contrast.
const FILL_TOLERANCE = 0.28;
// How fast the expected fill level follows the lighting, per pixel.
const ADAPTATION_RATE = 0.15;
// Letter strokes and white rulings interrupt a fill for at most this many text heights.
const MAX_INTERRUPTION = { horizontal: 0.5, vertical: 0.3 };
// Of a region's height, at its top and at its bottom.
const MAX_TRIMMED_FRACTION = 0.25;
// A row or column of a fill that passes through text still shows this fraction of fill pixels.
const MIN_FILL_FRACTION = { horizontal: 0.35, vertical: 0.3 };

const getTextLength = (regions) => getSum(regions.map(getItemWidth));

// Reused, because each region of a page is measured at least twice.
const histogram = new Int32Array(WHITE + 1);

/** The gray levels below which the `fractions` of the pixels of a box lie. */
function measureLevels(luma, box, fractions) {
  const { left, top, right, bottom } = clipBox(box, luma);
  const counts = histogram.fill(0);
  for (let y = top; y < bottom; y++) {
    for (let x = left; x < right; x += 2) counts[luma.data[y * luma.width + x]]++;
  }
  const totalCount = (bottom - top) * Math.ceil((right - left) / 2);
  return fractions.map((fraction) => {
    let level = 0;
    for (let count = counts[0]; count <= fraction * totalCount; count += counts[level]) level++;
    return level;
  });
}

/** Whether half of a region, the left one for `side` -1, shows light text on a darker ground. */
function isLightHalf(luma, { box, textHeight }, side) {
  const edge = side < 0 ? box.left : box.right;
  const getSlice = (...xs) => ({ ...box, left: Math.min(...xs), right: Math.max(...xs) });
  const [dark, median, light] = measureLevels(
    luma,
    getSlice(edge, getCenterX(box)),
    [0.03, 0.5, 0.98],
  );
  const isGround = (level) =>
    light - level > Math.max(MIN_TEXT_CONTRAST, LIGHT_TEXT_RATIO * (level - dark));
  // Regular dark text leaves most of its box light, which settles most regions at once.
  if (median - dark > LIGHT_TEXT_RATIO * (light - median)) return false;
  const [margin] = measureLevels(
    luma,
    getSlice(edge, edge + side * MARGIN_WIDTH * textHeight),
    [0.5],
  );
  const [surroundings] = measureLevels(
    luma,
    expandBox(getSlice(edge, getCenterX(box)), 0.12 * textHeight),
    [0.5],
  );
  return isGround(margin) || isGround(surroundings);
}

/** The regions whose text is lighter than its background, with the levels of both. */
function findLightText(luma, regions) {
  return (
    regions
      // Where dark text leaves a shadow, the lit paper passes for light text, but in one half only.
      .filter((region) => isLightHalf(luma, region, -1) && isLightHalf(luma, region, 1))
      .map((region) => {
        const [fillLevel, textLevel] = measureLevels(
          luma,
          expandBox(region.box, 0.12 * region.textHeight),
          [0.27, 0.98],
        );
        return { fillLevel, textLevel, ...region };
      })
  );
}

/** Whether most text is lighter than its background, as in a screenshot in dark mode. */
export function isDarkPage(luma, regions) {
  return getTextLength(findLightText(luma, regions)) > 0.6 * getTextLength(regions);
}

/**
 * Moves a cross-section `{start, end}` from `origin` along `axis` by `step`, while it shows the fill.
 * Returns the last position at which it did.
 */
function findFillEnd(luma, axis, origin, step, { start, end }, text) {
  const { alongSize, alongStride, acrossStride } = getAxisLayout(luma, axis);
  const tolerance = FILL_TOLERANCE * (text.textLevel - text.fillLevel);
  const maxInterruption = MAX_INTERRUPTION[axis] * text.textHeight;
  let level = text.fillLevel;
  let last = origin;
  for (let along = origin + step; along >= 0 && along < alongSize; along += step) {
    let count = 0;
    let sum = 0;
    for (let across = start; across < end; across++) {
      const value = luma.data[along * alongStride + across * acrossStride];
      if (Math.abs(value - level) > tolerance) continue;
      count++;
      sum += value;
    }
    // After an interruption, dark text on the paper beside the fill must not pass for more fill.
    const isInterrupted = Math.abs(along - last) > 1;
    const minFraction = isInterrupted ? 0.6 : MIN_FILL_FRACTION[axis];
    if (count >= minFraction * (end - start)) {
      last = along;
      level += ADAPTATION_RATE * (sum / count - level);
    } else if (Math.abs(along - last) > maxInterruption) break;
  }
  return last;
}

/** The box of light text, without the rows in which it reaches beyond a tight fill. */
function trimPaperRows(luma, text) {
  const box = clipBox(text.box, luma);
  const isPaper = (y) =>
    measureLevels(luma, { ...box, top: y, bottom: y + 1 }, [0.1])[0] >
    (text.fillLevel + text.textLevel) / 2;
  const { top, bottom } = box;
  for (let depth = 0; depth < MAX_TRIMMED_FRACTION * (bottom - top) - 1; depth++) {
    if (isPaper(top + depth)) box.top = top + depth + 1;
    if (isPaper(bottom - depth - 1)) box.bottom = bottom - depth - 1;
  }
  return box;
}

function growFill(luma, text) {
  const box = trimPaperRows(luma, text);
  const row = { start: box.left, end: box.right };
  box.top = findFillEnd(luma, "vertical", box.top, -1, row, text);
  box.bottom = findFillEnd(luma, "vertical", box.bottom - 1, 1, row, text) + 1;
  const section = { start: box.top, end: box.bottom };
  const inset = Math.floor(Math.min(text.textHeight, getWidth(box)) / 2);
  box.left = findFillEnd(luma, "horizontal", box.left + inset, -1, section, text);
  box.right = findFillEnd(luma, "horizontal", box.right - 1 - inset, 1, section, text) + 1;
  return box;
}

/**
 * Finds the dark rectangles that carry light text, such as header rows.
 *
 * @returns {Array<{box: import("../pageContent.js").Box, fillLevel: number, textLevel: number,
 *   textHeight: number}>}
 */
export function findDarkFills(luma, regions) {
  const fills = [];
  const texts = findLightText(luma, regions).sort(
    (first, second) => getWidth(second.box) - getWidth(first.box),
  );
  for (const text of texts) {
    if (fills.some(({ box }) => containsPoint(box, getCenter(text.box)))) continue;
    const box = growFill(luma, text);
    // Heavy black type also has a dark median, but nothing dark around it.
    const surroundsText =
      (box.top < text.box.top - 1 && box.bottom > text.box.bottom + 1) ||
      getWidth(box) > getWidth(text.box) + 2 * text.textHeight;
    if (!surroundsText) continue;
    // Around a light heading on a mid-tone page, the rest of the text is dark.
    const getInnerLength = (items) =>
      getTextLength(items.filter((item) => containsPoint(box, getCenter(item.box))));
    const isPage = getInnerLength(regions) > 5 * getInnerLength(texts);
    fills.push({ ...text, box: isPage ? expandBox(text.box, text.textHeight / 5) : box });
  }
  return fills;
}
