import { findMaximum, getFraction } from "../image/statistics.js";
import { createPhrase } from "../layout/lines.js";
import { countMatches, listPairs } from "../layout/sequences.js";
import { isAmount, isListMarker, isNamedDate, isValue } from "../layout/tokens.js";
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
  const hasDigit = (text) => isValue(text) && /\d/.test(text);
  const isComplete = (text) => hasDigit(text) || startsWithName(text);
  return (
    hasSplitHeader &&
    !isOneNumber &&
    [left, right].some(hasDigit) &&
    [left, right].every(isComplete)
  );
}

function splitPhrase({ words }, x) {
  return [words.filter(({ box }) => box.left < x), words.filter(({ box }) => box.left >= x)].map(
    (part) => (part.length > 0 ? createPhrase(part) : null),
  );
}

function isInsideWord({ words }, x) {
  return words.some(({ box }) => box.left < x && box.right > x);
}

function countSeparatePairs(strip, x, headerLines) {
  const crossingCount = countMatches(strip.phrases, (phrase) => isInsideWord(phrase, x));
  if (crossingCount > 0.5 * strip.phrases.length) return 0;
  const pairs = strip.phrases
    .filter((phrase) => !isInsideWord(phrase, x))
    .map((phrase) => splitPhrase(phrase, x))
    .filter((pair) => pair.every(Boolean));

  const headerWords = (headerLines.at(-1)?.words ?? []).filter(
    ({ box }) => box.right > strip.box.left && box.left < strip.box.right,
  );
  const header = { words: headerWords };
  const [leftHeader, rightHeader] = splitPhrase(header, x);
  if (isInsideWord(header, x) || /^\p{Ll}/u.test(rightHeader?.text ?? "")) return 0;
  const hasSplitHeader = Boolean(leftHeader && rightHeader);
  const isSeparate = ([left, right]) => isSeparatePair(left.text, right.text, hasSplitHeader);
  const isUnit = pairs.every(
    ([, right]) => right.text === pairs[0][1].text && !isTaxCode(right.text),
  );
  const isPrefix = pairs.every(([left]) => left.text === pairs[0][0].text && !isValue(left.text));
  return !isUnit && !isPrefix && getFraction(pairs, isSeparate) >= 0.7 ? pairs.length : 0;
}

/**
 * Splits a strip into the columns that only a space separates.
 *
 * @returns {import("./strips.js").Strip[]}
 */
export function splitAtAlignedSpaces(strip, headerLines) {
  const positions = strip.phrases.flatMap(({ words }) =>
    listPairs(words).map(([first, second]) => Math.round((first.box.right + second.box.left) / 2)),
  );
  const getPairCount = (x) => countSeparatePairs(strip, x, headerLines);
  const x = findMaximum([...new Set(positions)], getPairCount);
  if (x === undefined || getPairCount(x) < Math.max(2, 0.3 * strip.phrases.length)) return [strip];

  const pairs = strip.phrases
    .filter((phrase) => !isInsideWord(phrase, x))
    .map((phrase) => splitPhrase(phrase, x));
  return [0, 1]
    .map((side) => createStrip(pairs.map((pair) => pair[side]).filter(Boolean)))
    .flatMap((part) => splitAtAlignedSpaces(part, headerLines));
}
