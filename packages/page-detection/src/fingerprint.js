/**
 * @typedef {object} Fingerprint
 * @property {Int16Array} detail The fine detail of a page's print, one value per pixel.
 * @property {number[]} amplitudes The root mean square of `detail` in each block.
 */

/** Large enough to tell two sheets of one form apart by their entries. */
export const FINGERPRINT_SIZE = { width: 264, height: 360 };

const { width: WIDTH, height: HEIGHT } = FINGERPRINT_SIZE;

/** Pixels between the samples of a difference. Smaller sees finer print, and more noise. */
const DIFFERENCE_DISTANCE = 2;

/** Blocks are aligned one by one, since paper is not flat. */
const BLOCK_SIZE = 24;
const MAX_SHIFT = 2;

/** Skips the border, where the desk may show. At least `MAX_SHIFT` plus `DIFFERENCE_DISTANCE`. */
const MARGIN = 12;

/** A block has print, and not only noise, above this many gray levels and this part of the most. */
const MIN_AMPLITUDE = 8;
const MIN_RELATIVE_AMPLITUDE = 0.4;

/** Higher tells more similar sheets apart, but takes a shaken copy for a new page. */
const MIN_CORRELATION = 0.48;

/** Fraction of the printed blocks that may differ, as under a thumb or a reflection. */
const MAX_MISMATCH_FRACTION = 0.25;

/** More blocks estimate that fraction better, and take longer. */
const MAX_COMPARED_BLOCK_COUNT = 40;

/** Index offsets of every shift, the shortest first, since it is the likeliest to match. */
const SHIFTS = listShifts();

/** The index of the first pixel of each block. */
const BLOCK_STARTS = listBlockStarts();

function listBlockStarts() {
  const starts = [];
  for (let y = MARGIN; y + BLOCK_SIZE <= HEIGHT - MARGIN; y += BLOCK_SIZE) {
    for (let x = MARGIN; x + BLOCK_SIZE <= WIDTH - MARGIN; x += BLOCK_SIZE) {
      starts.push(y * WIDTH + x);
    }
  }
  return starts;
}

function listShifts() {
  const distances = Array.from({ length: 2 * MAX_SHIFT + 1 }, (_, index) => index - MAX_SHIFT);
  return distances
    .flatMap((y) => distances.map((x) => ({ offset: y * WIDTH + x, length: Math.hypot(x, y) })))
    .sort((first, second) => first.length - second.length)
    .map(({ offset }) => offset);
}

/** The mean product of two blocks, over every other row: neighbouring rows are much alike. */
function multiplyBlocks(first, firstStart, second, secondStart) {
  const shift = secondStart - firstStart;
  let sum = 0;
  for (let row = 0; row < BLOCK_SIZE; row += 2) {
    for (let index = firstStart + row * WIDTH, end = index + BLOCK_SIZE; index < end; index++) {
      sum += first[index] * second[index + shift];
    }
  }
  return (2 * sum) / BLOCK_SIZE ** 2;
}

function computeRootMeanSquare(detail, start) {
  return Math.sqrt(multiplyBlocks(detail, start, detail, start));
}

/** The mixed second difference of the green channel. */
function extractDetail({ data, channels }) {
  const right = DIFFERENCE_DISTANCE * channels;
  const down = right * WIDTH;
  const detail = new Int16Array(WIDTH * HEIGHT);
  const end = data.length - down - right;
  for (let index = 0, offset = 1; offset < end; index++, offset += channels) {
    detail[index] =
      data[offset] - data[offset + right] - data[offset + down] + data[offset + down + right];
  }
  return detail;
}

/** Returns the starts of the blocks that have the most print in either fingerprint. */
function selectPrintedBlocks(first, second) {
  const blocks = BLOCK_STARTS.map((start, index) => ({
    start,
    amplitude: Math.max(first.amplitudes[index], second.amplitudes[index]),
  })).sort((left, right) => right.amplitude - left.amplitude);
  const minAmplitude = Math.max(MIN_AMPLITUDE, MIN_RELATIVE_AMPLITUDE * blocks[0].amplitude);
  return blocks
    .slice(0, MAX_COMPARED_BLOCK_COUNT)
    .filter(({ amplitude }) => amplitude > minAmplitude)
    .map(({ start }) => start);
}

function isSameBlock(first, second, start) {
  const minProduct = MIN_CORRELATION * computeRootMeanSquare(first, start);
  return SHIFTS.some((shift) => {
    const product = multiplyBlocks(first, start, second, start + shift);
    return product > 0 && product > minProduct * computeRootMeanSquare(second, start + shift);
  });
}

/**
 * Describes a page by its characters. Lighting, fills and rulings, which sheets share, cancel out.
 * @param {import("./index.js").Image} image A page rectified to `FINGERPRINT_SIZE`.
 * @returns {Fingerprint}
 */
export function createFingerprint(image) {
  const detail = extractDetail(image);
  return { detail, amplitudes: BLOCK_STARTS.map((start) => computeRootMeanSquare(detail, start)) };
}

/**
 * @param {Fingerprint} first
 * @param {Fingerprint} second
 * @returns {boolean} Whether both show the same print, the same way up. Blank pages are the same.
 */
export function isSamePage(first, second) {
  const starts = selectPrintedBlocks(first, second);
  let mismatchCount = 0;
  for (const start of starts) {
    if (!isSameBlock(first.detail, second.detail, start)) mismatchCount++;
    if (mismatchCount > MAX_MISMATCH_FRACTION * starts.length) return false;
  }
  return true;
}
