import { expandBox, getHeight, getItemWidth } from "../image/box.js";
import { createBoxIndex } from "../image/boxIndex.js";
import { getQuantile, getSum } from "../image/statistics.js";
import { findStems } from "../image/stems.js";

// Bold stems are 1.4 to 1.9 times as heavy as regular ones; blur narrows the difference.
const BOLD_RATIO = 1.25;
// Below this fraction of the threshold, a word's neighbours are not consulted.
const CLEARLY_REGULAR_RATIO = 0.88;
// Regular text is assumed to make up at least this fraction of the words.
const REGULAR_QUANTILE = 0.35;
// Below 1, because blur widens the strokes of small text more than those of large text.
const SIZE_EXPONENT = 0.85;
// Blur hardly affects text of this many times the usual size, so its stems are judged by their width.
const LARGE_TEXT_RATIO = 1.3;
const MIN_BOLD_STEM_WIDTH = 0.115;
// Text with fewer characters has too few stems to be judged without its neighbours.
const MIN_RELIABLE_LENGTH = 6;
// In text heights.
const COLUMN_REACH = 4;

const hasLetters = ({ text }) => /[\p{L}\p{N}]/u.test(text);
const getWeight = ({ weight }) => weight;
const getTypicalWeight = (measurements) => getQuantile(measurements.map(getWeight), 0.45) ?? 0;

/** The typical ink (`weight`) and `width` of a word's stems, relative to its size; null without stems. */
function measureStems({ text, box, segmentIndex, isHandwritten, isTurned }, gray) {
  if (!hasLetters({ text }) || isHandwritten || isTurned) return null;
  const stems = findStems(gray, box);
  if (stems.length < 2) return null;
  const mass = getQuantile(
    stems.map((stem) => stem.mass),
    0.4,
  );
  const peak = Math.max(...stems.map((stem) => stem.peak));
  // Ink mass survives blur but depends on the ink's colour; mass / peak does the opposite.
  const weight = mass / Math.sqrt(peak) / getHeight(box) ** SIZE_EXPONENT;
  return { box, segmentIndex, weight, width: mass / peak / getHeight(box) };
}

/** The stem weight of the text that a word is bold along with: its segment, its row or its column. */
function measureNeighborWeight({ segmentIndex, box }, { findReferences, textHeight }) {
  const row = findReferences(expandBox(box, Infinity, -0.4 * getHeight(box)));
  const segment = row.filter((other) => other.segmentIndex === segmentIndex);
  if (segment.length > 1) return getTypicalWeight(segment);
  const column = findReferences(expandBox(box, 0, COLUMN_REACH * textHeight));
  return Math.max(getTypicalWeight(row), getTypicalWeight(column));
}

function isBold(word, stems, page) {
  const isLarge = getHeight(word.box) >= LARGE_TEXT_RATIO * page.textHeight;
  if (isLarge && stems?.width >= MIN_BOLD_STEM_WIDTH) return true;
  if (word.isHandwritten || stems?.weight < CLEARLY_REGULAR_RATIO * page.threshold) return false;
  const neighborWeight = measureNeighborWeight(word, page);
  if (!stems) return neighborWeight > page.threshold;
  const ownShare = 0.75 * Math.min(1, word.text.length / MIN_RELIABLE_LENGTH);
  return ownShare * stems.weight + (1 - ownShare) * neighborWeight > page.threshold;
}

/** Adds `isBold` to each word, by comparing its stems with those of the page's regular text. */
export function addFontWeights(words, gray, textHeight) {
  const measurements = [];
  for (const word of words) measurements.push(measureStems(word, gray));
  const references = measurements.filter(Boolean);
  const page = {
    threshold: BOLD_RATIO * getQuantile(references.map(getWeight), REGULAR_QUANTILE),
    findReferences: createBoxIndex(references),
    textHeight,
  };
  const results = [];
  for (const [index, word] of words.entries()) {
    results.push({ isBold: isBold(word, measurements[index], page), ...word });
  }
  return results;
}

/** Whether most of the letters and digits of the words are bold. */
export function isBoldText(words) {
  const letters = words.filter(hasLetters);
  const getLength = (items) => getSum(items.map(getItemWidth));
  return getLength(letters.filter((word) => word.isBold)) > getLength(letters) / 2;
}
