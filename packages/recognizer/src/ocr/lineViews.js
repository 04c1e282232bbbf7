// A view is a line of text at one of the sizes at which the recognition network reads it. Training
// samples are rendered the same way.
import { allocateBytes } from "../image/arena.js";
import { expandBox, getHeight, scaleBox } from "../image/box.js";
import { halveRaster } from "../image/raster.js";
import { resampleBox } from "../image/sampling.js";
import { groupBy } from "../image/statistics.js";
import { FRAME_WIDTH } from "./recognitionGraph.js";

/** The height of a line crop whose font size is 33 px. Widths and positions are at this scale. */
export const LINE_HEIGHT = 48;

/** @typedef {{height: number, trimmedFraction: number}} ViewFormat */

/** The network's time is linear in the area, and this height is enough for most print. */
export const LOW_FORMAT = { height: 32, trimmedFraction: 1 / 16 };
export const FULL_FORMAT = { height: LINE_HEIGHT, trimmedFraction: 0 };

const MIN_FRAME_COUNT = 3;
// In pixels. Each run of the network has a fixed cost, and a wider batch outgrows the CPU's cache.
const BATCH_WIDTH = 512;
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

/** Groups views of one width into the batches that the network reads fastest. */
export function listBatches(views) {
  const batches = [];
  for (const [width, group] of groupBy(views, (view) => view.width)) {
    while (group.length > 0) batches.push(group.splice(0, Math.ceil(BATCH_WIDTH / width)));
  }
  return batches;
}

/** The views of a batch as one raster, whose `data` holds the pixels of each in turn. */
export function stackViews(views) {
  const data = allocateBytes(views.length * views[0].data.length);
  views.forEach((view, index) => data.set(view.data, index * view.data.length));
  return { ...views[0], data };
}
