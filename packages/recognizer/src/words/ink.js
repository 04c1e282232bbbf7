import { findComponents } from "../image/components.js";
import { erodeRaster } from "../image/morphology.js";
import { pixelMath } from "../image/pixelMath.js";
import { createRaster, WHITE } from "../image/raster.js";
import { getMedian, sampleAtInterval } from "../image/statistics.js";

const {
  PACK_SIZE,
  WHITE_PACK,
  comparePacks,
  createPackView,
  getMinima,
  getMinimum,
  readPack,
  repeatPixel,
  writePack,
} = pixelMath;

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

/** Sets `minima` to the darkest pixel of each column in the row of blocks from `top`. */
function findColumnMinima({ data, width, height }, top, minima) {
  const view = createPackView(data);
  const output = createPackView(minima);
  const end = Math.min(height, top + BLOCK_SIZE) * width;
  for (let x = 0; x < width; x += PACK_SIZE) {
    let pack = WHITE_PACK;
    for (let index = top * width + x; index < end; index += width) {
      pack = getMinima(pack, readPack(view, index));
    }
    writePack(output, x, pack);
  }
}

function findBlockMinima(gray) {
  const { width, height } = gray;
  const minima = createRaster(Math.ceil(width / BLOCK_SIZE), Math.ceil(height / BLOCK_SIZE));
  const columnMinima = createRaster(width, 1).data;
  for (let top = 0, blockIndex = 0; top < height; top += BLOCK_SIZE) {
    findColumnMinima(gray, top, columnMinima);
    for (let left = 0; left < width; left += BLOCK_SIZE) {
      minima.data[blockIndex++] = findMinimum(
        columnMinima,
        left,
        Math.min(width, left + BLOCK_SIZE),
      );
    }
  }
  return minima;
}

/** For each block, the level below which its pixels are ink. */
function findThresholds(gray) {
  const minima = findBlockMinima(gray);
  const noise = Math.min(30, WHITE - getMedian(sampleAtInterval(minima.data, 7)));
  const thresholds = erodeRaster(minima, 1);
  const { data } = thresholds;
  for (let index = 0; index < data.length; index++) {
    data[index] = WHITE - Math.max(noise + MIN_INK_DARKNESS, INK_FRACTION * (WHITE - data[index]));
  }
  return thresholds;
}

function applyThresholds({ data, width, height }, thresholds) {
  const mask = createRaster(width, height);
  const view = createPackView(data);
  const output = createPackView(mask.data);
  const levels = thresholds.data;
  for (let y = 0; y < height; y++) {
    const rowStart = y * width;
    const firstBlock = Math.floor(y / BLOCK_SIZE) * thresholds.width;
    for (let x = 0; x < width; x += PACK_SIZE) {
      const threshold = repeatPixel(levels[firstBlock + ((x / BLOCK_SIZE) | 0)]);
      writePack(output, rowStart + x, comparePacks(readPack(view, rowStart + x), threshold));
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
  return findComponents(applyThresholds(gray, findThresholds(gray)));
}
