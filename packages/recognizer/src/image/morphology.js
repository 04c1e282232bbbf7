import { createRaster, cropRaster, getRasterBox, pasteRaster, WHITE } from "./raster.js";

/** Branch-free, because comparisons of noisy pixels defeat branch prediction. */
export function getMaximum(first, second) {
  const difference = first - second;
  return first - (difference & (difference >> 31));
}

export function getMinimum(first, second) {
  const difference = first - second;
  return second + (difference & (difference >> 31));
}

/** Replaces each value by the one `offset` later if that is larger (`sign` 1) or smaller (-1). */
function spreadExtremes(data, offset, sign) {
  for (let index = 0, end = data.length - offset; index < end; index++) {
    const value = data[index];
    const difference = value - data[index + offset];
    data[index] = value - (difference & (Math.imul(sign, difference) >> 31));
  }
}

/** Doubles the window in each pass, so the time is logarithmic in `radius`. */
function filterExtremes(raster, radius, sign) {
  const padded = createRaster(raster.width + 2 * radius, raster.height + 2 * radius);
  padded.data.fill(sign > 0 ? 0 : WHITE);
  pasteRaster(padded, raster, { left: radius, top: radius });
  for (let size = 1; size < 2 * radius + 1; size *= 2) {
    const offset = Math.min(size, 2 * radius + 1 - size);
    spreadExtremes(padded.data, offset, sign);
    spreadExtremes(padded.data, offset * padded.width, sign);
  }
  return cropRaster(padded, getRasterBox(raster));
}

/** The maximum over a square of side `2 * radius + 1`. */
export function dilateRaster(raster, radius) {
  return filterExtremes(raster, radius, 1);
}

/** The minimum over a square of side `2 * radius + 1`. */
export function erodeRaster(raster, radius) {
  return filterExtremes(raster, radius, -1);
}
