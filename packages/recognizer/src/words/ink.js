import { findComponents } from "../image/components.js";
import { erodeRaster } from "../image/morphology.js";
import { createRaster, WHITE } from "../image/raster.js";
import { getMedian } from "../image/statistics.js";

// Contrast is measured in blocks of 2³ = 8 pixels, and their neighbours.
const BLOCK_SHIFT = 3;
// Ink reaches this fraction of the darkest ink nearby. Lower values fuse letters, and higher ones
// lose decimal points on blurred pages.
const INK_FRACTION = 0.36;
// In gray levels beyond the paper's noise.
const MIN_INK_DARKNESS = 16;

function findBlockMinima({ data, width, height }) {
  const minima = createRaster((width >> BLOCK_SHIFT) + 1, (height >> BLOCK_SHIFT) + 1);
  const output = minima.data.fill(WHITE);
  for (let y = 0; y < height; y++) {
    const offset = (y >> BLOCK_SHIFT) * minima.width;
    for (let x = 0; x < width; x++) {
      const value = data[y * width + x];
      if (value < output[offset + (x >> BLOCK_SHIFT)]) output[offset + (x >> BLOCK_SHIFT)] = value;
    }
  }
  return minima;
}

/** The darkest pixel of a component, as its distance from white. */
export function measureDarkness({ runs }, { data, width }) {
  let minimum = WHITE;
  for (const { y, left, right } of runs) {
    for (let x = left; x < right; x++) minimum = Math.min(minimum, data[y * width + x]);
  }
  return WHITE - minimum;
}

/** The connected pieces of ink. The threshold is local, so pencil beside print is found too. */
export function findInkComponents(gray) {
  const { data, width, height } = gray;
  const minima = findBlockMinima(gray);
  const noise = Math.min(30, WHITE - getMedian(minima.data.filter((_, index) => index % 7 === 0)));
  const thresholds = erodeRaster(minima, 1).data.map(
    (minimum) => WHITE - Math.max(noise + MIN_INK_DARKNESS, INK_FRACTION * (WHITE - minimum)),
  );
  const mask = createRaster(width, height);
  const output = mask.data;
  for (let y = 0; y < height; y++) {
    const offset = (y >> BLOCK_SHIFT) * minima.width;
    for (let x = 0; x < width; x++) {
      if (data[y * width + x] < thresholds[offset + (x >> BLOCK_SHIFT)]) output[y * width + x] = 1;
    }
  }
  return findComponents(mask);
}

/** The number of ink pixels in each column and each row of `box`, which contains the components. */
export function getInkProfiles({ components, box }) {
  const columns = new Int32Array(box.right - box.left);
  const rows = new Int32Array(box.bottom - box.top);
  for (const { runs } of components) {
    for (const { y, left, right } of runs) {
      rows[y - box.top] += right - left;
      for (let x = left; x < right; x++) columns[x - box.left]++;
    }
  }
  return { columns, rows };
}
