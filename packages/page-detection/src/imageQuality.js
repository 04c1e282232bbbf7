/** @import { Image } from "./index.js" */

/** Largest long side in pixels at which `isBlurry` applies. A larger image is softer per pixel. */
export const SHARPNESS_LONG_SIDE = 1200;

/** Below this, small print starts to be misread. Higher also marks pages that read well. */
const MIN_SHARPNESS = 0.33;

/** Rows and columns of the grid of samples. More finds sparser print, and takes longer. */
const GRID_SIZE = 36;

/** Pixels of one sample; longer than any readable blur. */
const SEGMENT_LENGTH = 16;

/** Pixels at the border that are skipped, since the desk may show there. */
const MARGIN = 16;

/** Gray levels that a sample must span to hold an edge. Lower measures noise, which is sharp. */
const MIN_EDGE_RANGE = 24;
const MIN_EDGE_COUNT = 5;

/** Only this fraction of the edges, the strongest, count. The others are crossed obliquely. */
const STRONG_EDGE_FRACTION = 1 / 8;

/** The brightest part of a frame is the paper, however dark the desk is. */
const BRIGHTNESS_QUANTILE = 0.95;
const BRIGHTNESS_SAMPLE_COUNT = 500;

const GREEN_OFFSET = 1;

/** Returns evenly spaced positions from which a segment in any direction avoids the margin. */
function listGridPositions(length) {
  const inset = MARGIN + SEGMENT_LENGTH;
  if (length <= 2 * inset) return [];
  const spacing = (length - 2 * inset) / GRID_SIZE;
  return Array.from({ length: GRID_SIZE }, (_, index) => inset + Math.floor(index * spacing));
}

/** Returns the range and the steepest step of the segment at each of `offsets`, both ascending. */
function measureSegments(data, offsets, stride) {
  const ranges = [];
  const steps = [];
  for (const start of offsets) {
    let previous = data[start];
    let minimum = previous;
    let maximum = previous;
    let maxStep = 0;
    for (
      let offset = start + stride, end = start + SEGMENT_LENGTH * stride;
      offset < end;
      offset += stride
    ) {
      const value = data[offset];
      const step = value > previous ? value - previous : previous - value;
      if (step > maxStep) maxStep = step;
      if (value < minimum) minimum = value;
      else if (value > maximum) maximum = value;
      previous = value;
    }
    if (maximum - minimum >= MIN_EDGE_RANGE) {
      ranges.push(maximum - minimum);
      steps.push(maxStep);
    }
  }
  return { ranges: Uint8Array.from(ranges).sort(), steps: Uint8Array.from(steps).sort() };
}

function sumLargest(ascendingValues, count) {
  return ascendingValues.slice(-count).reduce((sum, value) => sum + value, 0);
}

/**
 * Measures how abrupt the edges of the print are, whatever their contrast. Camera shake blurs one
 * direction only, so this relates the steps of the worst direction to the contrast of the best.
 * @param {Image} image A rectified page.
 * @returns {number | null} About 1 divided by the width of an edge in pixels; null without print.
 */
export function measureSharpness({ data, width, height, channels }) {
  const columns = listGridPositions(width);
  const offsets = listGridPositions(height).flatMap((y) =>
    columns.map((x) => (y * width + x) * channels + GREEN_OFFSET),
  );
  // Right, down, and down along both diagonals.
  const directions = [1, width, width + 1, width - 1]
    .map((pixelStride) => measureSegments(data, offsets, pixelStride * channels))
    .filter(({ ranges }) => ranges.length >= MIN_EDGE_COUNT);
  if (directions.length === 0) return null;

  const edgeCount = Math.min(...directions.map(({ ranges }) => ranges.length));
  const count = Math.max(MIN_EDGE_COUNT, Math.ceil(STRONG_EDGE_FRACTION * edgeCount));
  return (
    Math.min(...directions.map(({ steps }) => sumLargest(steps, count))) /
    Math.max(...directions.map(({ ranges }) => sumLargest(ranges, count)))
  );
}

/**
 * @param {Image} image A rectified page of at most `SHARPNESS_LONG_SIDE`.
 * @returns {boolean} Whether the print is too soft to read reliably. A blank page is not blurry.
 */
export function isBlurry(image) {
  const sharpness = measureSharpness(image);
  return sharpness !== null && sharpness < MIN_SHARPNESS;
}

/**
 * @param {Image} image
 * @returns {number} The level of the image's brightest part, from 0 to 1.
 */
export function measureBrightness({ data, width, height, channels }) {
  const levels = Uint8Array.from({ length: BRIGHTNESS_SAMPLE_COUNT }, (_, index) => {
    const offset = Math.floor((index * width * height) / BRIGHTNESS_SAMPLE_COUNT) * channels;
    return Math.max(data[offset], data[offset + 1], data[offset + 2]);
  });
  return levels.sort()[Math.floor(BRIGHTNESS_QUANTILE * levels.length)] / 255;
}
