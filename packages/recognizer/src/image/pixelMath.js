// Arithmetic for the loops that visit every pixel. There, an array access or a mispredicted branch
// costs more than several operations, so these functions are branch-free and work on packs. A pack
// is four consecutive 8-bit pixels in one 32-bit integer, with the first in the lowest byte.
// The last pack of a row may reach into the next one, so loops write rows from top to bottom.

const PACK_SIZE = 4;
const WHITE_PACK = -1;
const HIGH_BITS = 0x80808080 | 0;

const getMinimum = (first, second) => second + ((first - second) & ((first - second) >> 31));
const getMaximum = (first, second) => first - ((first - second) & ((first - second) >> 31));

/** Limits an integer to the range from 0 to 255. */
const clampLevel = (value) => ((value & ~(value >> 31)) | ((0xff - value) >> 31)) & 0xff;

/** The view of a raster's `data` that `readPack` and `writePack` take, up to the buffer's end. */
const createPackView = (data) => new DataView(data.buffer, data.byteOffset);
const readPack = (view, index) => view.getInt32(index, true);
const writePack = (view, index, pack) => view.setInt32(index, pack, true);

const createPack = (first, second, third, fourth) =>
  first | (second << 8) | (third << 16) | (fourth << 24);
const repeatPixel = (level) => Math.imul(level, 0x01010101);
const unpackPixel = (pack, index) => (pack >> (index << 3)) & 0xff;

/** The first and third pixel, with 16 bits for each, so that sums do not overflow. */
const getEvenPixels = (pack) => pack & 0x00ff00ff;
const getOddPixels = (pack) => (pack >> 8) & 0x00ff00ff;
const sumPairs = (pack) => getEvenPixels(pack) + getOddPixels(pack);
const sumPixels = (pack) => Math.imul(sumPairs(pack), 0x00010001) >> 16;

/** A pack with 1 where the pixel of `first` is less than that of `second`, and 0 elsewhere. */
const comparePacks = (first, second) => {
  // The set high bits keep a borrow from crossing into the next byte.
  const lowBitsResult = (first | HIGH_BITS) - (second & ~HIGH_BITS);
  return (~((first & ~second) | (~(first ^ second) & lowBitsResult)) & HIGH_BITS) >>> 7;
};

/** A pack with the smaller of each pair of pixels. */
const getMinima = (first, second) =>
  second ^ ((first ^ second) & Math.imul(comparePacks(first, second), 0xff));
const getMaxima = (first, second) => first ^ second ^ getMinima(first, second);

/**
 * Destructure this at the top of a module. V8 treats the result as constants, but checks an imported
 * binding at each use, which doubles the time of a pixel loop.
 */
export const pixelMath = {
  PACK_SIZE,
  WHITE_PACK,
  clampLevel,
  comparePacks,
  createPack,
  createPackView,
  getEvenPixels,
  getMaxima,
  getMaximum,
  getMinima,
  getMinimum,
  getOddPixels,
  readPack,
  repeatPixel,
  sumPairs,
  sumPixels,
  unpackPixel,
  writePack,
};
