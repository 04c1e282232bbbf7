/** @typedef {import("../pageContent.js").Raster} Raster */

export const WHITE = 255;

/** @returns {Raster} A raster of zeros. */
export function createRaster(width, height, channels = 1) {
  return { data: new Uint8Array(width * height * channels), width, height, channels };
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

/** BT.601 luma, from 0 to 255. */
export function convertToLuma({ data, width, height }) {
  const luma = new Uint8Array(width * height);
  for (let index = 0, offset = 0, end = luma.length; index < end; index++, offset += 3) {
    luma[index] = (77 * data[offset] + 150 * data[offset + 1] + 29 * data[offset + 2]) >> 8;
  }
  return { data: luma, width, height, channels: 1 };
}

export function invertRaster(raster) {
  const data = new Uint8Array(raster.data.length);
  for (let index = 0; index < data.length; index++) data[index] = WHITE - raster.data[index];
  return { ...raster, data };
}

export function getRasterBox({ width, height }) {
  return { left: 0, top: 0, right: width, bottom: height };
}

/** The smallest box of whole pixels that contains the part of `box` inside the raster. */
export function clipBox(box, { width, height }) {
  const left = Math.min(width - 1, Math.max(0, Math.floor(box.left)));
  const top = Math.min(height - 1, Math.max(0, Math.floor(box.top)));
  return {
    left,
    top,
    right: Math.max(left + 1, Math.min(width, Math.ceil(box.right))),
    bottom: Math.max(top + 1, Math.min(height, Math.ceil(box.bottom))),
  };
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
  const output = half.data;
  let index = 0;
  for (let y = 0; y < height; y += 2) {
    const upper = y * width;
    const lower = Math.min(y + 1, height - 1) * width;
    for (let x = 0; x < width; x += 2) {
      const next = x + 1 < width ? x + 1 : x;
      output[index++] =
        (data[upper + x] + data[upper + next] + data[lower + x] + data[lower + next] + 2) >> 2;
    }
  }
  return half;
}
