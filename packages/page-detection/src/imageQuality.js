/** @import { Image } from "./index.js" */

/** Largest long side in pixels at which `isBlurry` applies. A larger image is softer per pixel. */
export const SHARPNESS_LONG_SIDE = 1200;

/** Below this, small print starts to be misread. Higher also marks pages that read well. */
const MIN_SHARPNESS = 0.4;

/** Rows, and as many columns, that are read. More finds sparser print, and takes longer. */
const SCANLINE_COUNT = 40;

/** Pixels of a scanline in which one edge is measured; wider than any readable blur. */
const WINDOW_LENGTH = 16;

/** Gray levels that a window must span to hold an edge. Lower measures noise, which is sharp. */
const MIN_WINDOW_RANGE = 24;
const MIN_EDGE_COUNT = 10;

/** Most edges cross a scanline obliquely and look soft, so a high quantile represents them. */
const SHARPNESS_QUANTILE = 0.75;

/** The brightest part of a frame is the paper, however dark the desk is. */
const BRIGHTNESS_QUANTILE = 0.95;
const BRIGHTNESS_SAMPLE_COUNT = 500;

const GREEN_OFFSET = 1;

function computeQuantile(values, quantile) {
  return Float32Array.from(values).sort()[Math.floor(quantile * values.length)];
}

/** Returns the steepest step of each window that holds an edge, as a fraction of its range. */
function measureScanline(data, start, stride, pixelCount) {
  const slopes = [];
  for (let first = 0; first + WINDOW_LENGTH <= pixelCount; first += WINDOW_LENGTH) {
    let previous = data[start + first * stride];
    let minimum = previous;
    let maximum = previous;
    let maxStep = 0;
    for (let index = first + 1, end = first + WINDOW_LENGTH; index < end; index++) {
      const value = data[start + index * stride];
      const step = value > previous ? value - previous : previous - value;
      if (step > maxStep) maxStep = step;
      if (value < minimum) minimum = value;
      if (value > maximum) maximum = value;
      previous = value;
    }
    if (maximum - minimum >= MIN_WINDOW_RANGE) slopes.push(maxStep / (maximum - minimum));
  }
  return slopes;
}

/** `along` and `across` are the image's two axes, each as `{count, stride}`. */
function measureDirection(data, along, across) {
  const slopes = Array.from({ length: SCANLINE_COUNT }, (_, index) => {
    const position = Math.floor(((index + 1) * across.count) / (SCANLINE_COUNT + 1));
    return measureScanline(
      data,
      position * across.stride + GREEN_OFFSET,
      along.stride,
      along.count,
    );
  }).flat();
  return slopes.length < MIN_EDGE_COUNT ? null : computeQuantile(slopes, SHARPNESS_QUANTILE);
}

/**
 * Measures how abrupt the edges of the print are, whatever their contrast. Camera shake blurs one
 * direction only, so the result is the lower of the horizontal and the vertical value.
 * @param {Image} image A rectified page.
 * @returns {number | null} About 1 divided by the width of an edge in pixels; null without print.
 */
export function measureSharpness({ data, width, height, channels }) {
  const xAxis = { count: width, stride: channels };
  const yAxis = { count: height, stride: width * channels };
  const values = [measureDirection(data, xAxis, yAxis), measureDirection(data, yAxis, xAxis)];
  const measuredValues = values.filter((value) => value !== null);
  return measuredValues.length > 0 ? Math.min(...measuredValues) : null;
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
  const levels = Array.from({ length: BRIGHTNESS_SAMPLE_COUNT }, (_, index) => {
    const offset = Math.floor((index * width * height) / BRIGHTNESS_SAMPLE_COUNT) * channels;
    return Math.max(data[offset], data[offset + 1], data[offset + 2]);
  });
  return computeQuantile(levels, BRIGHTNESS_QUANTILE) / 255;
}
