/**
 * @typedef {Int16Array} Fingerprint The fine detail of a page's print, one value per pixel.
 */

/** Large enough to tell two sheets of one form apart by their entries. */
export const FINGERPRINT_SIZE = { width: 264, height: 360 };

const { width: WIDTH, height: HEIGHT } = FINGERPRINT_SIZE;

/** Pixels between the samples of a difference. Smaller sees finer print, and more noise. */
const DIFFERENCE_DISTANCE = 2;

/** Blocks are aligned one by one, since paper is not flat. */
const BLOCK_SIZE = 24;
const MAX_SHIFT = 3;

/** Skips the border, where the desk may show. At least `MAX_SHIFT` plus `DIFFERENCE_DISTANCE`. */
const MARGIN = 12;

/** Root mean square, in gray levels, above which a block has print and not only noise. */
const MIN_BLOCK_DETAIL = 7;

/** Higher tells more similar sheets apart, but takes a shaken copy for a new page. */
const MIN_CORRELATION = 0.6;

/** Fraction of the printed blocks that may differ, as under a thumb or a reflection. */
const MAX_MISMATCH_FRACTION = 0.15;

/** Index offsets of every shift, the shortest first, since it is the likeliest to match. */
const SHIFTS = listShifts();

function listShifts() {
  const distances = Array.from({ length: 2 * MAX_SHIFT + 1 }, (_, index) => index - MAX_SHIFT);
  return distances
    .flatMap((y) => distances.map((x) => ({ offset: y * WIDTH + x, length: Math.hypot(x, y) })))
    .sort((first, second) => first.length - second.length)
    .map(({ offset }) => offset);
}

function multiplyBlocks(first, firstStart, second, secondStart) {
  const shift = secondStart - firstStart;
  let sum = 0;
  for (let row = 0; row < BLOCK_SIZE; row++) {
    for (let index = firstStart + row * WIDTH, end = index + BLOCK_SIZE; index < end; index++) {
      sum += first[index] * second[index + shift];
    }
  }
  return sum;
}

function computeBlockNorm(fingerprint, start) {
  return Math.sqrt(multiplyBlocks(fingerprint, start, fingerprint, start));
}

/** Returns the start index of each block that has print in either fingerprint. */
function findPrintedBlocks(first, second) {
  const minNorm = MIN_BLOCK_DETAIL * BLOCK_SIZE;
  const starts = [];
  for (let y = MARGIN; y + BLOCK_SIZE <= HEIGHT - MARGIN; y += BLOCK_SIZE) {
    for (let x = MARGIN; x + BLOCK_SIZE <= WIDTH - MARGIN; x += BLOCK_SIZE) {
      const start = y * WIDTH + x;
      if (computeBlockNorm(first, start) > minNorm || computeBlockNorm(second, start) > minNorm) {
        starts.push(start);
      }
    }
  }
  return starts;
}

function isSameBlock(first, second, start) {
  const minProduct = MIN_CORRELATION * computeBlockNorm(first, start);
  return SHIFTS.some((shift) => {
    const product = multiplyBlocks(first, start, second, start + shift);
    return product > 0 && product > minProduct * computeBlockNorm(second, start + shift);
  });
}

/**
 * Keeps the mixed second difference of the green channel. It cancels lighting, fills and rulings,
 * which different sheets share, and leaves the characters.
 * @param {import("./index.js").Image} image A page rectified to `FINGERPRINT_SIZE`.
 * @returns {Fingerprint}
 */
export function createFingerprint({ data, channels }) {
  const right = DIFFERENCE_DISTANCE * channels;
  const down = right * WIDTH;
  const fingerprint = new Int16Array(WIDTH * HEIGHT);
  const end = data.length - down - right;
  for (let index = 0, offset = 1; offset < end; index++, offset += channels) {
    fingerprint[index] =
      data[offset] - data[offset + right] - data[offset + down] + data[offset + down + right];
  }
  return fingerprint;
}

/**
 * @param {Fingerprint} first
 * @param {Fingerprint} second
 * @returns {boolean} Whether both show the same print, the same way up. Blank pages are the same.
 */
export function isSamePage(first, second) {
  const starts = findPrintedBlocks(first, second);
  let mismatchCount = 0;
  for (const start of starts) {
    if (!isSameBlock(first, second, start)) mismatchCount++;
    if (mismatchCount > MAX_MISMATCH_FRACTION * starts.length) return false;
  }
  return true;
}
