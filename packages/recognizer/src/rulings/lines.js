import { createBoxIndex } from "../image/boxIndex.js";
import { WHITE } from "../image/raster.js";
import { getAxisLayout, orientPoint } from "../image/ridges.js";
import { clamp, getMedian } from "../image/statistics.js";
import { STRIP_WIDTH } from "../image/valleys.js";

/**
 * A traced line at full resolution.
 *
 * @typedef {object} Line
 * @property {import("../image/ridges.js").Axis} axis
 * @property {number} start The `along` coordinate of its first pixel. It is cast to an integer,
 *   because V8 would else compute the pixels' indices as floats.
 * @property {Int16Array} path The `across` pixel index at each `along` pixel from `start`.
 */

// Ridge points to either side whose median gives the path. Touching text displaces single points.
const SMOOTHING_RADIUS = 4;
const GOLDEN_RATIO = 1.618;

export const getLength = ({ start, end }) => end - start;

/** `WHITE - value` at (along, across) of the result of `getAxisLayout`; 0 outside it. */
export function readDarkness(layout, along, across) {
  return across < 0 || across >= layout.acrossSize
    ? 0
    : WHITE - layout.data[along * layout.alongStride + across * layout.acrossStride];
}

/** @returns {Line} The ridge, extended by a strip at both ends so that it contains its ink. */
export function createLine(ridge, axis, raster) {
  const { alongSize } = getAxisLayout(raster, axis);
  const start = Math.max(0, ridge[0].along - 2 * STRIP_WIDTH);
  const end = Math.min(alongSize, ridge.at(-1).along + 2 * STRIP_WIDTH);
  const positions = ridge.map(({ across }) => across);
  const path = new Int16Array(end - start);
  let filledLength = 0;
  for (let index = 0; index < ridge.length; index += 2) {
    const first = Math.max(0, index - SMOOTHING_RADIUS);
    const position = getMedian(positions.slice(first, index + SMOOTHING_RADIUS + 1));
    const length = index + 2 < ridge.length ? ridge[index + 1].along - start : path.length;
    path.fill(position, filledLength, length);
    filledLength = length;
  }
  return { axis, start: start | 0, path };
}

/** @returns {Line} The part of a line in a range of its path's indices. */
export function sliceLine(line, { start, end }) {
  return { ...line, start: (line.start + start) | 0, path: line.path.subarray(start, end) };
}

/** The [x, y] of the pixel at an index of the path. */
export function getLinePoint({ axis, start, path }, index) {
  return orientPoint(axis, start + index + 0.5, path[clamp(index, 0, path.length - 1)] + 0.5);
}

/** At most `count` indices of the path. Uneven steps keep them from always missing the dashes. */
export function sampleIndices({ path }, count) {
  const length = Math.min(count, path.length);
  const indices = [];
  for (let index = 0; index < length; index++) {
    const jitter = (0.5 + index * GOLDEN_RATIO) % 1;
    indices.push(Math.floor(((index + jitter) * path.length) / length));
  }
  return indices;
}

/** The box of a Ruling of the given axis. */
export function getRulingBox({ position, start, end, thickness }, axis) {
  const [left, top] = orientPoint(axis, start, position - thickness / 2);
  const [right, bottom] = orientPoint(axis, end, position + thickness / 2);
  return { left, top, right, bottom };
}

/** Returns a search for the rulings that touch a box, as `{ruling, box}` items. */
export function createRulingIndex(rulings, axis) {
  const items = [];
  for (const ruling of rulings) items.push({ ruling, box: getRulingBox(ruling, axis) });
  return createBoxIndex(items);
}

/** The boxes of a page's horizontal and vertical rulings that satisfy `predicate`. */
export function getRulingBoxes(rulings, predicate = () => true) {
  return Object.entries(rulings).flatMap(([axis, items]) =>
    items.filter(predicate).map((ruling) => getRulingBox(ruling, axis)),
  );
}

/** @returns {import("../pageContent.js").Ruling} */
export function convertToRuling(stroke) {
  const { start, path, thickness, darkness } = stroke;
  const position = getMedian(sampleIndices(stroke, 31).map((index) => path[index])) + 0.5;
  return { position, start, end: start + path.length, thickness, darkness, kind: "stroke" };
}
