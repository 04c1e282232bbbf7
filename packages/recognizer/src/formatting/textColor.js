import { getCenterY } from "../image/box.js";
import { getPixel } from "../image/raster.js";
import { sampleEvenly } from "../image/statistics.js";
import { getChroma, getColorLuma, getMedianColor, PAPER_COLOR } from "./colors.js";

// Black ink shows up to this much chroma under coloured light and JPEG compression.
const MIN_CHROMA = 32;
// Light text is kept only on a fill that is darker than this, so that it stays legible.
const MAX_DARK_FILL_LUMA = 175;
const MAX_WORD_COUNT = 3;

/** The colours of the darkest and the lightest pixel of `gray` along the middle of a word. */
function sampleWord({ box }, { gray, getColor }) {
  const y = getCenterY(box);
  let inkX = box.left;
  let backgroundX = box.left;
  let minLevel = getPixel(gray, box.left, y);
  let maxLevel = minLevel;
  for (let x = box.left - 3; x < box.right + 3; x++) {
    const level = getPixel(gray, x, y);
    if (level < minLevel) inkX = x;
    if (level > maxLevel) backgroundX = x;
    minLevel = Math.min(minLevel, level);
    maxLevel = Math.max(maxLevel, level);
  }
  const getPixelColor = (x) => getColor(Math.floor(x) + 0.5, Math.floor(y) + 0.5);
  return { ink: getPixelColor(inkX), background: getPixelColor(backgroundX) };
}

/**
 * @param {import("./colors.js").Color | null} fill The colour behind the words.
 * @returns {import("./colors.js").Color | null} Null for black or gray text, and for handwriting.
 */
export function measureTextColor(words, fill, content) {
  const printedWords = words.filter(({ text, isHandwritten }) => text !== "" && !isHandwritten);
  if (printedWords.length === 0) return null;
  const samples = sampleEvenly(printedWords, MAX_WORD_COUNT).map((word) =>
    sampleWord(word, content),
  );
  const ink = getMedianColor(samples.map((sample) => sample.ink));
  const background = getMedianColor(samples.map((sample) => sample.background));
  if (getColorLuma(ink) > getColorLuma(background)) {
    return fill && getColorLuma(fill) < MAX_DARK_FILL_LUMA ? PAPER_COLOR : null;
  }
  // JPEG spreads the chroma of a fill over the thin strokes on it.
  if (fill && getChroma(fill) >= MIN_CHROMA) return null;
  const color = ink.map(
    (value, channel) => (value * (fill ?? PAPER_COLOR)[channel]) / (background[channel] + 1),
  );
  return getChroma(color) >= MIN_CHROMA + getChroma(fill ?? PAPER_COLOR) ? color : null;
}
