import { invertRaster } from "./raster.js";

/** Branch-free, because comparisons of noisy pixels defeat branch prediction. */
export function getMaximum(first, second) {
  const difference = first - second;
  return first - (difference & (difference >> 31));
}

export function getMinimum(first, second) {
  return first + second - getMaximum(first, second);
}

/** The running maximum of each row (van Herk's algorithm), transposed for the second pass. */
function dilateRowsAndTranspose({ data, width, height }, radius) {
  const windowSize = 2 * radius + 1;
  const paddedWidth = Math.ceil((width + 2 * radius) / windowSize) * windowSize;
  const row = new Uint8Array(paddedWidth);
  const prefixes = new Uint8Array(paddedWidth);
  const suffixes = new Uint8Array(paddedWidth);
  const output = new Uint8Array(data.length);
  for (let y = 0; y < height; y++) {
    row.set(data.subarray(y * width, (y + 1) * width), radius);
    for (let start = 0; start < paddedWidth; start += windowSize) {
      const last = start + windowSize - 1;
      let prefix = 0;
      let suffix = 0;
      for (let offset = 0; offset < windowSize; offset++) {
        prefixes[start + offset] = prefix = getMaximum(prefix, row[start + offset]);
        suffixes[last - offset] = suffix = getMaximum(suffix, row[last - offset]);
      }
    }
    for (let x = 0; x < width; x++) {
      output[x * height + y] = getMaximum(suffixes[x], prefixes[x + 2 * radius]);
    }
  }
  return { data: output, width: height, height: width, channels: 1 };
}

/** The maximum over a square of side `2 * radius + 1`, in time independent of `radius`. */
export function dilateRaster(raster, radius) {
  return dilateRowsAndTranspose(dilateRowsAndTranspose(raster, radius), radius);
}

/** The minimum over a square of side `2 * radius + 1`. */
export function erodeRaster(raster, radius) {
  return invertRaster(dilateRaster(invertRaster(raster), radius));
}
