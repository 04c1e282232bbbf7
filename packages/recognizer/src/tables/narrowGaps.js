import { getBounds, getCenterX, getOverlapX } from "../image/box.js";
import { findMaximum, getFraction } from "../image/statistics.js";
import { getTextHeight, hasWordAt, splitPhrase } from "../layout/lines.js";
import { countMatches, listPairs } from "../layout/sequences.js";
import {
  hasOpenEnding,
  isAmount,
  isListMarker,
  isNamedDate,
  isValue,
  startsInLowerCase,
} from "../layout/tokens.js";
import { createStrip } from "./strips.js";

// Receipts and dense reports separate columns by one space. A space that lines up in every row also
// occurs inside dates, amounts and phone numbers, so the text on both sides decides.

const isQuantity = (text) => /^\d+(?:[.,]\d+)? ?[x×]?$/.test(text);
const startsWithName = (text) => /^\p{Lu}\P{N}{2}/u.test(text);
const isTaxCode = (text) => /^[A-Z]{1,2}$/.test(text);

function isSeparatePair(left, right, hasSplitHeader) {
  if (isNamedDate(`${left} ${right}`) || isListMarker(left)) return false;
  if (isQuantity(left) && startsWithName(right)) return true;
  if (isAmount(left) && isTaxCode(right)) return true;
  const isOneNumber = /(?:^| )\d{1,3}$/.test(left) && /^\d{3}(?!\d)/.test(right);
  const hasDigit = (text) => isValue(text) && /\d/.test(text) && !/^\W | \W$/.test(text);
  const isComplete = (text) => hasDigit(text) || startsWithName(text);
  return (
    hasSplitHeader &&
    !isOneNumber &&
    [left, right].some(hasDigit) &&
    [left, right].every(isComplete)
  );
}

function splitUncrossedPhrases(strip, x) {
  return strip.phrases
    .filter((phrase) => !hasWordAt(phrase, x))
    .map((phrase) => splitPhrase(phrase, x));
}

/** Whether the band that all pairs leave blank is clearly wider than a space. */
function isWiderThanSpace(pairs, page) {
  const [left, right] = [0, 1].map((side) => getBounds(pairs.map((pair) => pair[side])));
  return (
    pairs.length > 2 &&
    -getOverlapX(left, right) > (page.spaceWidth + 0.25) * getTextHeight(pairs.flat())
  );
}

function countSeparatePairs(strip, x, headerLines, page) {
  const parts = splitUncrossedPhrases(strip, x);
  const pairs = parts.filter((pair) => pair.every(Boolean));
  const headerWords = headerLines.at(-1)?.words ?? [];
  const header = { words: headerWords.filter(({ box }) => getOverlapX(box, strip.box) > 0) };
  if (parts.length < 0.3 * strip.phrases.length || hasWordAt(header, x)) return 0;

  const isUnit = pairs.every(
    ([, right]) => right.text === pairs[0][1].text && !isTaxCode(right.text),
  );
  const isPrefix = pairs.every(
    ([left]) => isListMarker(left.text) || (left.text === pairs[0][0].text && !isValue(left.text)),
  );
  if (isUnit || isPrefix) return 0;
  if (parts.length === strip.phrases.length && isWiderThanSpace(pairs, page)) return pairs.length;

  const [leftHeader, rightHeader] = splitPhrase(header, x);
  if (rightHeader && startsInLowerCase(rightHeader.text)) return 0;
  const hasSplitHeader = Boolean(leftHeader && rightHeader) && !hasOpenEnding(leftHeader.text);
  const isSeparate = ([left, right]) => isSeparatePair(left.text, right.text, hasSplitHeader);
  return getFraction(pairs, isSeparate) >= 0.7 ? pairs.length : 0;
}

const getSpace = ([first, second]) => ({ left: first.box.right, right: second.box.left });
const listSpaces = ({ words }) => listPairs(words).map(getSpace);

/**
 * Splits a strip into the columns that only a space separates.
 *
 * @returns {import("./strips.js").Strip[]}
 */
export function splitAtAlignedSpaces(strip, headerLines, page) {
  const minPairCount = Math.max(2, 0.25 * strip.phrases.length);
  const spaces = strip.phrases.flatMap(listSpaces);
  const positions = [...new Set(spaces.map((space) => Math.round(getCenterX(space))))].filter(
    (x) => countMatches(spaces, ({ left, right }) => left <= x && right >= x) >= minPairCount,
  );
  const getPairCount = (x) => countSeparatePairs(strip, x, headerLines, page);
  const x = findMaximum(positions, getPairCount);
  if (x === undefined || getPairCount(x) < minPairCount) return [strip];

  const parts = splitUncrossedPhrases(strip, x);
  return [0, 1]
    .map((side) => createStrip(parts.map((part) => part[side]).filter(Boolean)))
    .flatMap((part) => splitAtAlignedSpaces(part, headerLines, page));
}
