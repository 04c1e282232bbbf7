import { createCanvas } from "@napi-rs/canvas";

/**
 * A clean line of text, before cropping and degradation.
 *
 * @typedef {object} InkImage
 * @property {Uint8Array} data Ink coverage, from 0 (paper) to 255.
 * @property {number} width
 * @property {number} height
 */

/** Generated text is drawn at this size, in pixels. */
export const FONT_SIZE = 44;
export const BASELINE = 64;
const IMAGE_HEIGHT = 96;
const SIDE_MARGIN = 24;

/**
 * Calls `draw` with a canvas context whose origin is the start of the baseline.
 *
 * @returns {InkImage}
 */
export function drawInkImage(textWidth, draw) {
  const width = Math.ceil(textWidth) + 2 * SIDE_MARGIN;
  const context = createCanvas(width, IMAGE_HEIGHT).getContext("2d");
  context.translate(SIDE_MARGIN, BASELINE);
  draw(context);
  const pixels = context.getImageData(0, 0, width, IMAGE_HEIGHT).data;
  const data = new Uint8Array(width * IMAGE_HEIGHT);
  for (let index = 0; index < data.length; index++) data[index] = pixels[4 * index + 3];
  return { data, width, height: IMAGE_HEIGHT };
}

const MIN_INK_COVERAGE = 30;

/** Returns the bounding box of the ink, or null if there is none. */
export function findInkBox({ data, width, height }) {
  const box = { left: width, top: height, right: 0, bottom: 0 };
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      if (data[y * width + x] < MIN_INK_COVERAGE) continue;
      box.left = Math.min(box.left, x);
      box.right = Math.max(box.right, x + 1);
      box.top = Math.min(box.top, y);
      box.bottom = y + 1;
    }
  }
  return box.right > 0 ? box : null;
}

/** Interpolates the coverage bilinearly. Points outside the image are paper. */
export function sampleInk({ data, width, height }, x, y) {
  if (x < 0 || y < 0 || x >= width - 1 || y >= height - 1) return 0;
  const column = Math.floor(x);
  const row = Math.floor(y);
  const index = row * width + column;
  const upper = data[index] + (data[index + 1] - data[index]) * (x - column);
  const lower =
    data[index + width] + (data[index + width + 1] - data[index + width]) * (x - column);
  return upper + (lower - upper) * (y - row);
}
