// A view is a line of text at one of the sizes at which the recognition network reads it. Training
// samples are rendered the same way.
import { expandBox, getHeight, scaleBox } from "../image/box.js";
import { halveRaster } from "../image/raster.js";
import { resampleBox } from "../image/warp.js";
import { FRAME_WIDTH } from "./recognitionGraph.js";

/** The height of a line crop whose font size is 33 px. Widths and positions are at this scale. */
export const LINE_HEIGHT = 48;

/** @typedef {{height: number, trimmedFraction: number}} ViewFormat */

/** The network's time is linear in the area, and this height is enough for most print. */
export const LOW_FORMAT = { height: 32, trimmedFraction: 1 / 16 };
export const FULL_FORMAT = { height: LINE_HEIGHT, trimmedFraction: 0 };

const MIN_FRAME_COUNT = 3;
// Beyond this reduction, interpolation alone would skip thin strokes.
const MAX_REDUCTION = 1.7;

function scaleRaster(raster, box, width, height) {
  return getHeight(box) > MAX_REDUCTION * height
    ? scaleRaster(halveRaster(raster), scaleBox(box, 0.5), width, height)
    : resampleBox(raster, box, width, height);
}

/**
 * Renders `box` of a one-channel raster, with `minWidth` rounded up to whole frames.
 *
 * @param {ViewFormat} format
 */
export function renderView(raster, box, minWidth, { height, trimmedFraction }) {
  const width = FRAME_WIDTH * Math.max(MIN_FRAME_COUNT, Math.ceil(minWidth / FRAME_WIDTH));
  return scaleRaster(raster, expandBox(box, 0, -trimmedFraction * getHeight(box)), width, height);
}
