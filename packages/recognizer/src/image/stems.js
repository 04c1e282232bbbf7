import { getHeight } from "./box.js";
import { clipBox, WHITE } from "./raster.js";

// Rows that cross stems but few bars or serifs, as fractions of the line's height.
const SCAN_ROWS = [0.4, 0.5, 0.58, 0.66];
// A stem ends where the darkness has fallen to this fraction of its peak, and rises again.
const VALLEY_RATIO = 0.8;
const MIN_PEAK_DARKNESS = 45;

/**
 * Finds the upright strokes of a line of text, also where blur has fused them.
 *
 * @returns {Array<{mass: number, peak: number, x: number}>} For a few pixel rows in turn, the stems
 *   from left to right, with the sum and the maximum of their darkness.
 */
export function findStems(gray, lineBox) {
  const { left, right } = clipBox(
    { ...lineBox, left: lineBox.left - 1, right: lineBox.right + 2 },
    gray,
  );
  const stems = [];
  for (const fraction of SCAN_ROWS) {
    const offset = Math.floor(lineBox.top + fraction * getHeight(lineBox)) * gray.width;
    let mass = 0;
    let peak = 0;
    let peakX = left;
    for (let x = left; x < right; x++) {
      const darkness = WHITE - gray.data[offset + x];
      mass += darkness;
      if (darkness > peak) {
        peak = darkness;
        peakX = x;
      }
      const isValley =
        darkness < VALLEY_RATIO * peak && WHITE - gray.data[offset + x + 1] >= darkness;
      if (!isValley && x < right - 1) continue;
      if (peak >= MIN_PEAK_DARKNESS) stems.push({ mass, peak, x: peakX });
      mass = peak = 0;
    }
  }
  return stems;
}
