import { createRaster, cropRaster, getRasterBox, pasteRaster, WHITE } from "./raster.js";

const HIGH_BITS = 0x80808080 | 0;

/** Branch-free, because comparisons of noisy pixels defeat branch prediction. */
export function getMaximum(first, second) {
  const difference = first - second;
  return first - (difference & (difference >> 31));
}

export function getMinimum(first, second) {
  const difference = first - second;
  return second + (difference & (difference >> 31));
}

/** Compares the four bytes of two integers: 0xff in each byte in which `first` >= `second`. */
function compareBytes(first, second) {
  // The set high bits keep a borrow from crossing into the next byte.
  const lowBitsResult = (first | HIGH_BITS) - (second & ~HIGH_BITS);
  const result = ((first & ~second) | (~(first ^ second) & lowBitsResult)) & HIGH_BITS;
  return Math.imul(result >>> 7, 0xff);
}

/** Replaces each pixel by the larger or smaller of it and the one `offset` later, four at a time. */
function spreadExtremes(data, offset, isMaximum) {
  const view = new DataView(data.buffer);
  const inversionMask = isMaximum ? 0 : -1;
  for (let index = 0, end = data.length - offset - 3; index < end; index += 4) {
    const first = view.getInt32(index, true);
    const second = view.getInt32(index + offset, true);
    const firstMask = compareBytes(first, second) ^ inversionMask;
    view.setInt32(index, (first & firstMask) | (second & ~firstMask), true);
  }
}

/** Doubles the window in each pass, so the time is logarithmic in `radius`. */
function filterExtremes(raster, radius, isMaximum) {
  // `spreadExtremes` leaves out up to three pixels at the end.
  const padded = createRaster(raster.width + 2 * radius + 3, raster.height + 2 * radius);
  padded.data.fill(isMaximum ? 0 : WHITE);
  pasteRaster(padded, raster, { left: radius, top: radius });
  for (let size = 1; size < 2 * radius + 1; size *= 2) {
    const offset = Math.min(size, 2 * radius + 1 - size);
    spreadExtremes(padded.data, offset, isMaximum);
    spreadExtremes(padded.data, offset * padded.width, isMaximum);
  }
  return cropRaster(padded, getRasterBox(raster));
}

/** The maximum over a square of side `2 * radius + 1`. */
export function dilateRaster(raster, radius) {
  return filterExtremes(raster, radius, true);
}

/** The minimum over a square of side `2 * radius + 1`. */
export function erodeRaster(raster, radius) {
  return filterExtremes(raster, radius, false);
}
