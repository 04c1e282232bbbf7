/**
 * @typedef {object} Planes The channels that detection reads, one value per pixel.
 * @property {number} width
 * @property {number} height
 * @property {Int16Array} luma
 * @property {Int16Array} closedLuma Luma without thin dark marks, such as text and rulings.
 * @property {Int16Array} chroma Blue minus red. Office paper is bluer than most white desks.
 * @property {Uint8Array} print 1 on a thin dark mark, else 0.
 */

/** Planes hold integers, which interpreters compute fastest, in quarters of a gray level. */
export const UNITS_PER_GRAY_LEVEL = 4;

/** Print is at most this percentage as bright as its paper. Higher takes creases for print. */
const MAX_PRINT_LUMA_PERCENT = 91;

/** Print is also darker by this much, which the noise on a black desk is not. */
const MIN_PRINT_CONTRAST = 5 * UNITS_PER_GRAY_LEVEL;

/** Returns the first source index of each of `count` bins, and the end of the last. */
function computeBinStarts(sourceLength, count) {
  return Array.from({ length: count + 1 }, (_, index) =>
    Math.round((index * sourceLength) / count),
  );
}

function convertPixels({ data, channels }, luma, chroma) {
  for (let index = 0, offset = 0; index < luma.length; index++, offset += channels) {
    const red = data[offset];
    const blue = data[offset + 2];
    luma[index] = red + 2 * data[offset + 1] + blue;
    chroma[index] = UNITS_PER_GRAY_LEVEL * (blue - red);
  }
}

/** Averages the source pixels under each target pixel. */
function downsampleImage(image, width, height) {
  const { data, channels } = image;
  const columnStarts = computeBinStarts(image.width, width);
  const rowStarts = computeBinStarts(image.height, height);
  const output = new Float32Array(width * height * 3);
  for (let y = 0, outputOffset = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const columnCount = columnStarts[x + 1] - columnStarts[x];
      let red = 0;
      let green = 0;
      let blue = 0;
      for (let row = rowStarts[y]; row < rowStarts[y + 1]; row++) {
        const start = (row * image.width + columnStarts[x]) * channels;
        const end = start + columnCount * channels;
        for (let offset = start; offset < end; offset += channels) {
          red += data[offset];
          green += data[offset + 1];
          blue += data[offset + 2];
        }
      }
      const pixelCount = columnCount * (rowStarts[y + 1] - rowStarts[y]);
      output[outputOffset++] = red / pixelCount;
      output[outputOffset++] = green / pixelCount;
      output[outputOffset++] = blue / pixelCount;
    }
  }
  return { data: output, width, height, channels: 3 };
}

/** Replaces each value by the maximum of itself and its two neighbours `stride` values away. */
function dilatePlane(plane, stride) {
  const output = plane.slice();
  for (let index = stride, end = plane.length - stride; index < end; index++) {
    const before = plane[index - stride];
    const after = plane[index + stride];
    const maximum = before > after ? before : after;
    if (maximum > plane[index]) output[index] = maximum;
  }
  return output;
}

/** Replaces each value by the minimum of itself and its two neighbours `stride` values away. */
function erodePlane(plane, stride) {
  const output = plane.slice();
  for (let index = stride, end = plane.length - stride; index < end; index++) {
    const before = plane[index - stride];
    const after = plane[index + stride];
    const minimum = before < after ? before : after;
    if (minimum < plane[index]) output[index] = minimum;
  }
  return output;
}

/** A 3 × 3 morphological closing. Rows wrap around, which matters only in the outer columns. */
function closePlane(plane, width) {
  return erodePlane(erodePlane(dilatePlane(dilatePlane(plane, 1), width), width), 1);
}

function findPrint(luma, closedLuma, width) {
  const print = new Uint8Array(luma.length);
  // The closing is inexact within two pixels of the border.
  for (let rowStart = 2 * width; rowStart < luma.length - 2 * width; rowStart += width) {
    for (let index = rowStart + 2, end = rowStart + width - 2; index < end; index++) {
      if (
        closedLuma[index] - luma[index] > MIN_PRINT_CONTRAST &&
        100 * luma[index] < MAX_PRINT_LUMA_PERCENT * closedLuma[index]
      ) {
        print[index] = 1;
      }
    }
  }
  return print;
}

/**
 * @param {import("./index.js").Image} image
 * @param {number} maxLongSide A larger image is reduced to this many pixels.
 * @returns {Planes}
 */
export function createPlanes(image, maxLongSide) {
  const scale = Math.min(1, maxLongSide / Math.max(image.width, image.height));
  const width = Math.max(1, Math.round(image.width * scale));
  const height = Math.max(1, Math.round(image.height * scale));
  const luma = new Int16Array(width * height);
  const chroma = new Int16Array(width * height);
  convertPixels(scale < 1 ? downsampleImage(image, width, height) : image, luma, chroma);
  const closedLuma = closePlane(luma, width);
  return { width, height, luma, closedLuma, chroma, print: findPrint(luma, closedLuma, width) };
}
