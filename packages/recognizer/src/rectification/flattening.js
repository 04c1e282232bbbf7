import { expandBox, scaleBox } from "../image/box.js";
import { dilateRaster, erodeRaster } from "../image/morphology.js";
import { pixelMath } from "../image/pixelMath.js";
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

const {
  PACK_SIZE,
  clampLevel,
  createPack,
  createPackView,
  getMinima,
  readPack,
  unpackPixel,
  writePack,
} = pixelMath;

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

/** The background with the darker side at a fill's edge, which would else become ink. */
function darkenFillEdges({ data, width, height }) {
  const levels = createRaster(width, height);
  // One row, with its first and last pixel repeated.
  const row = createRaster(width + 2, 1).data;
  const [view, rowView, output] = [data, row, levels.data].map(createPackView);
  for (let y = 0; y < height; y++) {
    row.set(data.subarray(y * width, (y + 1) * width), 1);
    row[0] = row[1];
    row[width + 1] = row[width];
    const above = Math.max(0, y - 1) * width;
    const below = Math.min(height - 1, y + 1) * width;
    for (let x = 0; x < width; x += PACK_SIZE) {
      const horizontal = getMinima(readPack(rowView, x), readPack(rowView, x + 2));
      const vertical = getMinima(readPack(view, above + x), readPack(view, below + x));
      writePack(output, y * width + x, getMinima(horizontal, vertical));
    }
  }
  return levels;
}

/** The result for each background level (the index's high byte) and pixel (its low byte). */
function createQuotientTable(inkLevel) {
  const table = createRaster(WHITE + 1, WHITE + 1).data.fill(WHITE);
  for (let level = 0; level <= WHITE; level++) {
    const gain = Math.floor((WHITE << 8) / Math.max(MIN_BACKGROUND_LEVEL, level - inkLevel));
    for (let value = 0; value < level; value++) {
      table[(level << 8) | value] = clampLevel(WHITE - (((level - value) * gain) >> 8));
    }
  }
  return table;
}

/** Each of the `levels` serves 2×2 pixels. */
function divideRow(view, output, y, width, levels, table) {
  const { data } = levels;
  const end = (y + 1) * width;
  for (
    let index = y * width, levelIndex = (y >> 1) * levels.width;
    index < end;
    index += PACK_SIZE
  ) {
    const pack = readPack(view, index);
    const first = data[levelIndex++] << 8;
    const second = data[levelIndex++] << 8;
    const quotients = createPack(
      table[first | unpackPixel(pack, 0)],
      table[first | unpackPixel(pack, 1)],
      table[second | unpackPixel(pack, 2)],
      table[second | unpackPixel(pack, 3)],
    );
    writePack(output, index, quotients);
  }
}

/** Maps the background to white and `inkLevel` to black. */
function divideByBackground({ data, width, height }, background, inkLevel = 0) {
  const table = createQuotientTable(inkLevel);
  const levels = darkenFillEdges(background);
  const gray = createRaster(width, height);
  const view = createPackView(data);
  const output = createPackView(gray.data);
  for (let y = 0; y < height; y++) divideRow(view, output, y, width, levels, table);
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
