import { clamp } from "./statistics.js";

/**
 * A rectangle of pixels, and the point of another image that each of its points shows. Pixel
 * centres are at half-integer coordinates.
 *
 * @typedef {object} View
 * @property {number} width
 * @property {number} height
 * @property {(x: number, y: number) => [number, number]} mapPoint A smooth mapping.
 */

export const QUARTER_TURN = Math.PI / 2;
// In pixels. Interpolating over this distance is exact to 0.1 px on a curled page.
const TABLE_STEP = 32;

// The mappings are bound functions, because V8 would compile a closure again for each page.

function mapScaledPoint(mapPoint, viewScale, sourceScale, x, y) {
  const point = mapPoint(x / viewScale, y / viewScale);
  return [point[0] * sourceScale, point[1] * sourceScale];
}

/** The same view with `viewScale` times its size, of a source with `sourceScale` times its size. */
export function scaleView({ width, height, mapPoint }, viewScale, sourceScale = 1) {
  return {
    width: Math.max(1, Math.round(width * viewScale)),
    height: Math.max(1, Math.round(height * viewScale)),
    mapPoint: mapScaledPoint.bind(null, mapPoint, viewScale, sourceScale),
  };
}

function readMappedPoint(mapPoint, readPoint, x, y) {
  const point = mapPoint(x, y);
  return readPoint(point[0], point[1]);
}

/** Converts a function of the source's (x, y) to one of the view's. */
export function createViewReader({ mapPoint }, readSourcePoint) {
  return readMappedPoint.bind(null, mapPoint, readSourcePoint);
}

/** The view that `outer` has of the source of `inner`. */
export function chainViews(outer, inner) {
  return { ...outer, mapPoint: createViewReader(outer, inner.mapPoint) };
}

function interpolateTable({ xs, ys, columnCount, rowCount }, x, y) {
  const gridX = (x - 0.5) / TABLE_STEP;
  const gridY = (y - 0.5) / TABLE_STEP;
  const column = clamp(Math.floor(gridX), 0, columnCount - 2);
  const row = clamp(Math.floor(gridY), 0, rowCount - 2);
  const point = [0, 0];
  for (let corner = 0; corner < 4; corner++) {
    const node = (row + (corner >> 1)) * columnCount + column + (corner & 1);
    const weightX = corner & 1 ? gridX - column : column + 1 - gridX;
    const weightY = corner >> 1 ? gridY - row : row + 1 - gridY;
    point[0] += weightX * weightY * xs[node];
    point[1] += weightX * weightY * ys[node];
  }
  return point;
}

/** Replaces a costly mapping by interpolation in a table of its values. */
export function tabulateView({ width, height, mapPoint }) {
  const [columnCount, rowCount] = [width, height].map((size) => Math.ceil(size / TABLE_STEP) + 1);
  const xs = [];
  const ys = [];
  for (let row = 0; row < rowCount; row++) {
    for (let column = 0; column < columnCount; column++) {
      const point = mapPoint(column * TABLE_STEP + 0.5, row * TABLE_STEP + 0.5);
      xs.push(point[0]);
      ys.push(point[1]);
    }
  }
  return {
    width,
    height,
    mapPoint: interpolateTable.bind(null, { xs, ys, columnCount, rowCount }),
  };
}

const createPoint = (x, y) => [x, y];
const mapShiftedPoint = (mapPoint, left, top, x, y) => mapPoint(left + x, top + y);

/** The view of `box`, in the coordinates that `mapPoint` takes. */
export function createBoxView({ left, top, right, bottom }, mapPoint = createPoint) {
  return {
    width: Math.max(1, Math.round(right - left)),
    height: Math.max(1, Math.round(bottom - top)),
    mapPoint: mapShiftedPoint.bind(null, mapPoint, left, top),
  };
}

function mapRotatedPoint({ centerX, centerY, cosine, sine, width, height }, x, y) {
  return [
    centerX + (x - width / 2) * cosine - (y - height / 2) * sine,
    centerY + (x - width / 2) * sine + (y - height / 2) * cosine,
  ];
}

/** A view around `center` whose x axis points along `angle`, in radians clockwise. */
export function createRotatedView([centerX, centerY], angle, width, height) {
  const rotation = {
    centerX,
    centerY,
    cosine: Math.cos(angle),
    sine: Math.sin(angle),
    width,
    height,
  };
  return { width, height, mapPoint: mapRotatedPoint.bind(null, rotation) };
}

/** The smallest view that shows all of an image with its x axis along `angle`. */
export function createRotatedImageView({ width, height }, angle) {
  const cosine = Math.abs(Math.cos(angle));
  const sine = Math.abs(Math.sin(angle));
  return createRotatedView(
    [width / 2, height / 2],
    angle,
    Math.round(width * cosine + height * sine),
    Math.round(width * sine + height * cosine),
  );
}
