import { allocateBytes } from "./arena.js";
import { pixelMath } from "./pixelMath.js";

const { PACK_SIZE, createPack, createPackView, readPack, sumPairs, writePack } = pixelMath;

/** @typedef {import("../pageContent.js").Raster} Raster */

export const WHITE = 255;

// One pack would do, but Node 24 deoptimizes a loop that comes that close to a buffer's end.
const PADDING_LENGTH = 2 * PACK_SIZE;

/** @returns {Raster} A raster of zeros. Its buffer has room for a pack after the last pixel. */
export function createRaster(width, height, channels = 1) {
  const length = width * height * channels;
  const data = allocateBytes(length + PADDING_LENGTH).subarray(0, length);
  // A size that comes from a box is a float to V8. One such raster would make the sizes of all
  // rasters floats, and with them the indices in every pixel loop.
  return { data, width: width | 0, height: height | 0, channels };
}

function getPixelIndex({ width, height }, x, y) {
  const column = Math.min(width - 1, Math.max(0, Math.floor(x)));
  const row = Math.min(height - 1, Math.max(0, Math.floor(y)));
  return row * width + column;
}

/** The value of a 1-channel raster at a point, or at the nearest pixel for a point outside it. */
export function getPixel(raster, x, y) {
  return raster.data[getPixelIndex(raster, x, y)];
}

/** As `getPixel`, for a 3-channel raster. */
export function getColorPixel(raster, x, y) {
  const index = 3 * getPixelIndex(raster, x, y);
  return [raster.data[index], raster.data[index + 1], raster.data[index + 2]];
}

/** (77 red + 150 green + 29 blue) / 256 of a pack's first three values, in the top byte of a sum. */
const getLuma = (pack) =>
  (Math.imul(pack & 0xff00ff, (77 << 16) | 29) + Math.imul(pack & 0xff00, 150 << 8)) >>> 24;

/** BT.601 luma, from 0 to 255. */
export function convertToLuma({ data, width, height }) {
  const luma = createRaster(width, height);
  const view = createPackView(data);
  const output = createPackView(luma.data);
  const pixelCount = width * height;
  const packedCount = pixelCount - (pixelCount % PACK_SIZE);
  for (let index = packedCount; index < pixelCount; index++) {
    luma.data[index] = getLuma(createPack(...data.subarray(3 * index, 3 * index + 3), 0));
  }
  for (let index = 0, offset = 0; index < packedCount; index += PACK_SIZE, offset += 12) {
    const pack = createPack(
      getLuma(readPack(view, offset)),
      getLuma(readPack(view, offset + 3)),
      getLuma(readPack(view, offset + 6)),
      getLuma(readPack(view, offset + 8) >> 8),
    );
    writePack(output, index, pack);
  }
  return luma;
}

export function invertRaster({ data, width, height, channels }) {
  const inverted = createRaster(width, height, channels);
  for (let index = 0; index < data.length; index++) inverted.data[index] = WHITE - data[index];
  return inverted;
}

export function copyRaster({ data, width, height, channels }) {
  const copy = createRaster(width, height, channels);
  copy.data.set(data);
  return copy;
}

export function getRasterBox({ width, height }) {
  return { left: 0, top: 0, right: width, bottom: height };
}

/** The smallest box of whole pixels that contains the part of `box` inside the raster. */
export function clipBox(box, { width, height }) {
  const left = Math.min(width - 1, Math.max(0, Math.floor(box.left)));
  const top = Math.min(height - 1, Math.max(0, Math.floor(box.top)));
  const right = Math.max(left + 1, Math.min(width, Math.ceil(box.right)));
  const bottom = Math.max(top + 1, Math.min(height, Math.ceil(box.bottom)));
  // In this order, the keys get a hidden class apart from that of boxes with fractions.
  return { top: top | 0, bottom: bottom | 0, left: left | 0, right: right | 0 };
}

/** Copies a box from `clipBox` out of a 1-channel raster. */
export function cropRaster({ data, width }, { left, top, right, bottom }) {
  const crop = createRaster(right - left, bottom - top);
  for (let y = top; y < bottom; y++) {
    crop.data.set(data.subarray(y * width + left, y * width + right), (y - top) * crop.width);
  }
  return crop;
}

/** Sets the pixels of a 1-channel raster that `box` touches. */
export function fillBox(raster, box, value) {
  const { left, top, right, bottom } = clipBox(box, raster);
  for (let y = top; y < bottom; y++) {
    raster.data.fill(value, y * raster.width + left, y * raster.width + right);
  }
}

/** Overwrites part of the 1-channel `target`, which must contain `patch` at that offset. */
export function pasteRaster(target, patch, { left, top }) {
  for (let y = 0; y < patch.height; y++) {
    const row = patch.data.subarray(y * patch.width, (y + 1) * patch.width);
    target.data.set(row, (top + y) * target.width + left);
  }
}

/** Averages blocks of 2×2 pixels of a 1-channel raster. An odd size is rounded up. */
export function halveRaster({ data, width, height }) {
  const half = createRaster(Math.ceil(width / 2), Math.ceil(height / 2));
  const view = createPackView(data);
  const output = half.data;
  for (let y = 0; y < half.height; y++) {
    const upper = 2 * y * width;
    const lower = Math.min(2 * y + 1, height - 1) * width;
    for (let x = 0, index = y * half.width; x < width; x += PACK_SIZE) {
      const sums = sumPairs(readPack(view, upper + x)) + sumPairs(readPack(view, lower + x));
      output[index++] = ((sums & 0xffff) + 2) >> 2;
      output[index++] = ((sums >> 16) + 2) >> 2;
    }
    if (width % 2 === 1) {
      output[(y + 1) * half.width - 1] =
        (data[upper + width - 1] + data[lower + width - 1] + 1) >> 1;
    }
  }
  return half;
}
