import { getHeight, getWidth } from "../image/box.js";
import { getMedian, getQuantile, getSum, groupBy } from "../image/statistics.js";
import { findStems } from "../image/stems.js";

// Bold stems are 1.4 to 1.9 times as heavy as regular ones; blur narrows the difference.
const BOLD_RATIO = 1.27;
// Regular text is assumed to make up at least this fraction of the words.
const REGULAR_QUANTILE = 0.35;
// Below 1, because blur widens the strokes of small text more than those of large text.
const SIZE_EXPONENT = 0.85;

/** The typical ink per stem, relative to the font size; undefined if the word has no stem. */
function measureStemWeight({ box }, gray) {
  const stems = findStems(gray, box).flat();
  if (stems.length < 2) return undefined;
  const masses = stems.map(({ mass }) => mass);
  const peak = Math.max(...stems.map((stem) => stem.peak));
  // Ink mass survives blur but depends on the ink's colour; mass / peak does the opposite.
  return getQuantile(masses, 0.4) / Math.sqrt(peak) / getHeight(box) ** SIZE_EXPONENT;
}

/** Adds `isBold` to each word, by comparing its stems with those of the page's regular text. */
export function addFontWeights(words, gray) {
  const weights = new Map(
    words
      .filter(
        ({ text, isHandwritten, isTurned }) =>
          /[\p{L}\p{N}]/u.test(text) && !isHandwritten && !isTurned,
      )
      .map((word) => [word, measureStemWeight(word, gray)])
      .filter(([, weight]) => weight > 0),
  );
  const threshold = BOLD_RATIO * getQuantile([...weights.values()], REGULAR_QUANTILE);
  const segments = groupBy([...weights.keys()], ({ segmentIndex }) => segmentIndex);
  return words.map((word) => {
    const neighbors = segments.get(word.segmentIndex) ?? [];
    const segmentWeight = getMedian(neighbors.map((neighbor) => weights.get(neighbor)));
    // A short word has too few stems to be judged without its neighbours.
    const ownShare = weights.has(word) ? Math.min(0.7, word.text.length / 8) : 0;
    const weight = ownShare * (weights.get(word) ?? 0) + (1 - ownShare) * segmentWeight;
    return { ...word, isBold: weight > threshold };
  });
}

/** Whether most of the letters and digits of the words are bold. */
export function isBoldText(words) {
  const letters = words.filter(({ text }) => /[\p{L}\p{N}]/u.test(text));
  const getLength = (items) => getSum(items.map(({ box }) => getWidth(box)));
  return getLength(letters.filter(({ isBold }) => isBold)) > getLength(letters) / 2;
}
