import { createRaster, WHITE } from "./raster.js";
import { clamp } from "./statistics.js";

// The mapping is evaluated at the corners of tiles of this size and interpolated inside them.
const TILE_SIZE = 16;
// Where neighbouring pixels differ by less, interpolation changes nothing visible and is skipped.
const FLAT_DIFFERENCE = 10;

/** Catmull-Rom interpolation between `second` and `third`. */
function interpolateCubic(first, second, third, fourth, fraction) {
  const cubic = 3 * (second - third) + fourth - first;
  const quadratic = 2 * first - 5 * second + 4 * third - fourth;
  return second + 0.5 * fraction * (third - first + fraction * (quadratic + fraction * cubic));
}

function interpolateRow(data, index, step, fraction) {
  return interpolateCubic(
    data[index - step],
    data[index],
    data[index + step],
    data[index + 2 * step],
    fraction,
  );
}

/** Writes `count` samples of one channel, starting at (x, y) in pixel indices of `source`. */
function sampleSpan(source, channel, output, outputIndex, count, x, y, stepX, stepY) {
  const { data, width, height, channels } = source;
  const stride = width * channels;
  for (; count > 0; count--, outputIndex += channels, x += stepX, y += stepY) {
    if (x < 1 || y < 1 || x >= width - 2 || y >= height - 2) {
      if (x >= -0.5 && y >= -0.5 && x < width - 0.5 && y < height - 0.5) {
        output[outputIndex] = data[((y + 0.5) | 0) * stride + ((x + 0.5) | 0) * channels + channel];
      }
      continue;
    }
    const column = x | 0;
    const row = y | 0;
    const index = row * stride + column * channels + channel;
    const topLeft = data[index];
    const topRight = data[index + channels];
    const bottomLeft = data[index + stride];
    const bottomRight = data[index + stride + channels];
    const farDifference = Math.abs(topLeft - data[index - stride - channels]);
    const difference = Math.abs(topLeft - bottomRight) + Math.abs(topRight - bottomLeft);
    if (difference + farDifference < FLAT_DIFFERENCE) {
      output[outputIndex] = (topLeft + topRight + bottomLeft + bottomRight + 2) >> 2;
      continue;
    }
    output[outputIndex] = interpolateCubic(
      interpolateRow(data, index - stride, channels, x - column),
      interpolateRow(data, index, channels, x - column),
      interpolateRow(data, index + stride, channels, x - column),
      interpolateRow(data, index + 2 * stride, channels, x - column),
      y - row,
    );
  }
}

/**
 * A rectangle of pixels, and the point of another image that each of its points shows. Pixel
 * centres are at half-integer coordinates.
 *
 * @typedef {object} View
 * @property {number} width
 * @property {number} height
 * @property {(x: number, y: number) => [number, number]} mapPoint A smooth mapping.
 */

/** Renders a {@link View} of `source`, with `outsideValue` where the view leaves the source. */
export function warpRaster(source, { width, height, mapPoint }, outsideValue = WHITE) {
  const { channels } = source;
  const warped = createRaster(width, height, channels);
  const output = new Uint8ClampedArray(warped.data.buffer).fill(outsideValue);
  const mapTileCorners = (y) =>
    Array.from({ length: Math.ceil(width / TILE_SIZE) + 1 }, (_, index) =>
      mapPoint(index * TILE_SIZE + 0.5, y + 0.5),
    );

  let lower = mapTileCorners(0);
  let upper;
  for (let y = 0; y < height; y++) {
    if (y % TILE_SIZE === 0) [upper, lower] = [lower, mapTileCorners(y + TILE_SIZE)];
    const fraction = (y % TILE_SIZE) / TILE_SIZE;
    const getCoordinate = (tile, axis) =>
      upper[tile][axis] + fraction * (lower[tile][axis] - upper[tile][axis]) - 0.5;
    for (let tile = 0; tile * TILE_SIZE < width; tile++) {
      const startX = getCoordinate(tile, 0);
      const startY = getCoordinate(tile, 1);
      const stepX = (getCoordinate(tile + 1, 0) - startX) / TILE_SIZE;
      const stepY = (getCoordinate(tile + 1, 1) - startY) / TILE_SIZE;
      const count = Math.min(TILE_SIZE, width - tile * TILE_SIZE);
      const index = (y * width + tile * TILE_SIZE) * channels;
      for (let channel = 0; channel < channels; channel++) {
        sampleSpan(source, channel, output, index + channel, count, startX, startY, stepX, stepY);
      }
    }
  }
  return warped;
}

/** The same view with `viewScale` times its size, of a source with `sourceScale` times its size. */
export function scaleView({ width, height, mapPoint }, viewScale, sourceScale = 1) {
  return {
    width: Math.max(1, Math.round(width * viewScale)),
    height: Math.max(1, Math.round(height * viewScale)),
    mapPoint(x, y) {
      const [sourceX, sourceY] = mapPoint(x / viewScale, y / viewScale);
      return [sourceX * sourceScale, sourceY * sourceScale];
    },
  };
}

/** Replaces a costly mapping by interpolation in a table of its values. */
export function tabulateView({ width, height, mapPoint }) {
  const step = 2 * TILE_SIZE;
  const [columnCount, rowCount] = [width, height].map((size) => Math.ceil(size / step) + 1);
  const nodes = Array.from({ length: columnCount * rowCount }, (_, index) =>
    mapPoint((index % columnCount) * step + 0.5, Math.floor(index / columnCount) * step + 0.5),
  );
  function interpolate(gridX, gridY, axis) {
    const column = clamp(Math.floor(gridX), 0, columnCount - 2);
    const row = clamp(Math.floor(gridY), 0, rowCount - 2);
    const getInRow = (index) =>
      nodes[index][axis] + (gridX - column) * (nodes[index + 1][axis] - nodes[index][axis]);
    const upper = getInRow(row * columnCount + column);
    return upper + (gridY - row) * (getInRow((row + 1) * columnCount + column) - upper);
  }
  return {
    width,
    height,
    mapPoint: (x, y) => [0, 1].map((axis) => interpolate((x - 0.5) / step, (y - 0.5) / step, axis)),
  };
}

/** The view of `box`, in the coordinates that `mapPoint` takes. */
export function createBoxView({ left, top, right, bottom }, mapPoint = (x, y) => [x, y]) {
  return {
    width: Math.max(1, Math.round(right - left)),
    height: Math.max(1, Math.round(bottom - top)),
    mapPoint: (x, y) => mapPoint(left + x, top + y),
  };
}

/** A view around `center` whose x axis points along `angle`, in radians clockwise. */
export function createRotatedView([centerX, centerY], angle, width, height) {
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  return {
    width,
    height,
    mapPoint: (x, y) => [
      centerX + (x - width / 2) * cosine - (y - height / 2) * sine,
      centerY + (x - width / 2) * sine + (y - height / 2) * cosine,
    ],
  };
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
