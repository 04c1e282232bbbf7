import { expandBox, scaleBox } from "../image/box.js";
import { dilateRaster, erodeRaster, getMinimum } from "../image/morphology.js";
import {
  clipBox,
  createRaster,
  cropRaster,
  fillBox,
  getPixel,
  halveRaster,
  invertRaster,
  pasteRaster,
  WHITE,
} from "../image/raster.js";
import { findDarkFills } from "./darkFills.js";

/** Page pixels per pixel of the background. */
export const BACKGROUND_STEP = 2;
// Dark shapes that are thicker than this many text heights are fills or shadows, not ink.
const MAX_STROKE_WIDTH = 0.75;
// Text of this many times the page's text height can have thicker strokes than that.
const LARGE_TEXT_RATIO = 2.2;
// Limits the gain on dark backgrounds, where it would turn noise into ink.
const MIN_BACKGROUND_LEVEL = 70;
// The blurred edge of a dark fill, in pixels to either side.
const FILL_EDGE_WIDTH = 2;
// Thin light strokes reach about this fraction of their true level.
const BLURRED_PEAK_RATIO = 0.91;
// On a dark fill, lighter values are the ringing around its text.
const MAX_RULING_LEVEL = 140;

/** A morphological closing of a half-size image. */
function removeStrokes(halfLuma, textHeight) {
  const radius = Math.max(2, Math.round((MAX_STROKE_WIDTH * textHeight - 2) / 4));
  return erodeRaster(dilateRaster(halfLuma, radius), radius);
}

/** Row `y` of the background, with the darker side at a fill's edge, which would else become ink. */
function readBackgroundRow({ data, width, height }, y, levels) {
  const above = Math.max(0, y - 1) * width;
  const below = Math.min(height - 1, y + 1) * width;
  for (let x = 0, index = y * width; x < width; x++, index++) {
    const beside = getMinimum(
      data[x > 0 ? index - 1 : index],
      data[x < width - 1 ? index + 1 : index],
    );
    levels[x] = getMinimum(getMinimum(data[above + x], data[below + x]), beside);
  }
}

/** `output` clamps, and each level serves two pixels. */
function divideRow(data, output, offset, width, levels, gains) {
  for (let x = 0; x < width; x++) {
    const level = levels[x >> 1];
    output[offset + x] = 255 - (Math.imul(level - data[offset + x], gains[level]) >> 8);
  }
}

/** Maps the background to white and `inkLevel` to black. */
function divideByBackground({ data, width, height }, background, inkLevel = 0) {
  const gains = Int32Array.from(
    { length: WHITE + 1 },
    (_, level) => (WHITE << 8) / Math.max(MIN_BACKGROUND_LEVEL, level - inkLevel),
  );
  const levels = new Uint8Array(background.width);
  const gray = createRaster(width, height);
  const output = new Uint8ClampedArray(gray.data.buffer);
  for (let y = 0; y < height; y++) {
    if (y % BACKGROUND_STEP === 0) readBackgroundRow(background, y / BACKGROUND_STEP, levels);
    divideRow(data, output, y * width, width, levels, gains);
  }
  return gray;
}

/** Paints over the paper that shows at the ends of a fill's rows, as at rounded corners. */
function squareOffFill(patch, { fillLevel, textLevel }) {
  const { data, width, height } = patch;
  const maxRadius = Math.min(width, height) / 2;
  for (const [edge, step] of [
    [0, 1],
    [width - 1, -1],
  ]) {
    const level = getPixel(patch, edge + 2 * step, height / 2);
    const minPaperLevel = level + (textLevel - fillLevel) / 4;
    for (let y = 0; y < height; y++) {
      let index = y * width + edge;
      for (let count = 0; count < maxRadius && data[index] > minPaperLevel; count++, index += step)
        data[index] = level;
    }
  }
}

/** Renders both the light text and the black rulings on a dark fill as ink. */
function flattenDarkFill(patch, fill) {
  squareOffFill(patch, fill);
  const inverted = invertRaster(patch);
  const invertedGround = removeStrokes(halveRaster(inverted), fill.textHeight);
  const lightInk = divideByBackground(
    inverted,
    invertedGround,
    WHITE - fill.textLevel / BLURRED_PEAK_RATIO,
  );
  const darkInk = divideByBackground(
    patch,
    removeStrokes(invertRaster(invertedGround), fill.textHeight),
  ).data;
  // The fill's box cuts through the rulings above and below it.
  const margin = (FILL_EDGE_WIDTH + 1) * patch.width;
  for (let index = margin; index < darkInk.length - margin; index++) {
    if (darkInk[index] < MAX_RULING_LEVEL) lightInk.data[index] = darkInk[index];
  }
  return lightInk;
}

/**
 * Removes lighting and fills, and turns light text into dark text.
 *
 * @param {import("../pageContent.js").Raster} luma
 * @param {import("./textRegions.js").TextRegion[]} regions
 * @returns `gray` as in PageContent, and `background`, the page without ink at half size.
 */
export function flattenPage(luma, regions, textHeight) {
  const background = removeStrokes(halveRaster(luma), textHeight);
  for (const region of regions) {
    if (region.textHeight < LARGE_TEXT_RATIO * textHeight) continue;
    const margin = region.textHeight / 3;
    const backgroundBox = clipBox(
      scaleBox(expandBox(region.box, margin), 1 / BACKGROUND_STEP),
      background,
    );
    const localBackground = removeStrokes(
      cropRaster(background, backgroundBox),
      0.6 * region.textHeight,
    );
    pasteRaster(background, localBackground, backgroundBox);
  }
  const gray = divideByBackground(luma, background);

  const darkFills = findDarkFills(luma, regions);
  for (const { box, fillLevel } of darkFills) {
    fillBox(gray, expandBox(box, FILL_EDGE_WIDTH), WHITE);
    fillBox(background, scaleBox(box, 1 / BACKGROUND_STEP), fillLevel);
  }
  for (const fill of darkFills) {
    const box = clipBox(expandBox(fill.box, -1), luma);
    pasteRaster(gray, flattenDarkFill(cropRaster(luma, box), fill), box);
  }
  return { gray, background };
}
