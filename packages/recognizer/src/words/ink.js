import { findComponents } from "../image/components.js";
import { erodeRaster, getMinimum } from "../image/morphology.js";
import { createRaster, WHITE } from "../image/raster.js";
import { getMedian } from "../image/statistics.js";

// Contrast is measured in a block of this many pixels a side, and in its neighbours.
const BLOCK_SIZE = 8;
// Ink reaches this fraction of the darkest ink nearby. Lower values fuse letters, and higher ones
// lose decimal points on blurred pages.
const INK_FRACTION = 0.36;
// In gray levels beyond the paper's noise.
const MIN_INK_DARKNESS = 16;

function findMinimum(data, start, end) {
  let minimum = data[start];
  for (let index = start + 1; index < end; index++) minimum = getMinimum(minimum, data[index]);
  return minimum;
}

function findBlockMinima({ data, width, height }) {
  const minima = createRaster(Math.ceil(width / BLOCK_SIZE), Math.ceil(height / BLOCK_SIZE));
  const output = minima.data.fill(WHITE);
  for (let y = 0; y < height; y++) {
    let blockIndex = Math.floor(y / BLOCK_SIZE) * minima.width;
    for (let x = 0; x < width; x += BLOCK_SIZE, blockIndex++) {
      const minimum = findMinimum(data, y * width + x, y * width + Math.min(width, x + BLOCK_SIZE));
      output[blockIndex] = getMinimum(output[blockIndex], minimum);
    }
  }
  return minima;
}

function applyThresholds({ data, width, height }, minima, thresholds) {
  const mask = createRaster(width, height);
  const output = mask.data;
  for (let y = 0; y < height; y++) {
    let blockIndex = Math.floor(y / BLOCK_SIZE) * minima.width;
    for (let x = 0; x < width; x += BLOCK_SIZE, blockIndex++) {
      const threshold = thresholds[blockIndex];
      if (minima.data[blockIndex] >= threshold) continue;
      const end = y * width + Math.min(width, x + BLOCK_SIZE);
      for (let index = y * width + x; index < end; index++)
        output[index] = data[index] < threshold ? 1 : 0;
    }
  }
  return mask;
}

/** The darkest pixel of a component, as its distance from white. */
export function measureDarkness({ runs }, { data, width }) {
  let minimum = WHITE;
  for (const { y, left, right } of runs) {
    minimum = Math.min(minimum, findMinimum(data, y * width + left, y * width + right));
  }
  return WHITE - minimum;
}

/** The connected pieces of ink. The threshold is local, so pencil beside print is found too. */
export function findInkComponents(gray) {
  const minima = findBlockMinima(gray);
  const noise = Math.min(30, WHITE - getMedian(minima.data.filter((_, index) => index % 7 === 0)));
  const thresholds = erodeRaster(minima, 1).data.map(
    (minimum) => WHITE - Math.max(noise + MIN_INK_DARKNESS, INK_FRACTION * (WHITE - minimum)),
  );
  return findComponents(applyThresholds(gray, minima, thresholds));
}
