import { getCenterX, getCenterY, getHeight, getOverlapX } from "../image/box.js";
import { getMedian } from "../image/statistics.js";
import { groupConsecutive, listPairs } from "./sequences.js";
import { isAmount, isBullet, isCurrencySign } from "./tokens.js";

// In text heights. A wider margin keeps justified text together, and fuses close columns.
const SPACE_MARGIN = 0.45;
const DEFAULT_SPACE_WIDTH = 0.35;

/** The usual gap between words, in text heights. It depends on the typeface. */
export function measureSpaceWidth(words) {
  const spaceWidths = [];
  for (const [first, second] of listPairs(words)) {
    if (first.segmentIndex !== second.segmentIndex) continue;
    if (!/\p{L}$/u.test(first.text) || !/^\p{L}/u.test(second.text)) continue;
    spaceWidths.push(-getOverlapX(first.box, second.box) / getHeight(first.box));
  }
  return spaceWidths.length < 3 ? DEFAULT_SPACE_WIDTH : getMedian(spaceWidths);
}

function hasRulingBetween(first, second, page) {
  const y = getCenterY(first.box);
  return page.rulings.vertical.some(
    ({ position, start, end }) =>
      position > getCenterX(first.box) && position < getCenterX(second.box) && start < y && end > y,
  );
}

/** Whether `text` starts an amount of its own, however close it is to the one before it. */
function startsNextAmount(text, phraseWords) {
  const previousText = phraseWords.at(-1).text;
  if (isCurrencySign(text))
    return phraseWords[0].text.startsWith(text) && /[-–—\d)]$/.test(previousText);
  return isAmount(previousText) && isAmount(text) && !/^[([±]/.test(text);
}

function continuesPhrase(word, phraseWords, page) {
  const previous = phraseWords.at(-1);
  const height = Math.max(getHeight(previous.box), getHeight(word.box));
  const gap = (word.box.left - previous.box.right) / height;
  if (phraseWords.length === 1) {
    // Accounting formats put the sign at the left edge of the cell.
    if (isCurrencySign(previous.text) && /^(?:[-(]?\d|[-–—]$)/.test(word.text)) return gap < 14;
    if (isBullet(previous.text) && /\p{L}/u.test(word.text)) return gap < 3;
  }
  const maxGap =
    (page.spaceWidth + SPACE_MARGIN) * (word.isHandwritten && previous.isHandwritten ? 1.3 : 1);
  return gap < maxGap && !startsNextAmount(word.text, phraseWords);
}

function joinsPhrase(page, word, phraseWords) {
  return (
    continuesPhrase(word, phraseWords, page) && !hasRulingBetween(phraseWords.at(-1), word, page)
  );
}

/** Splits the words of a line at each ruling, and at each gap that is wider than a space. */
export function splitAtGaps(words, page) {
  return groupConsecutive(words, joinsPhrase.bind(null, page));
}
