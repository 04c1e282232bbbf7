import {
  compareLeftEdges,
  compareTopEdges,
  containsPoint,
  getBounds,
  getCenter,
  getHeight,
  getItemCenterY,
  getItemHeight,
  getOverlapX,
  getOverlapY,
  getWidth,
} from "../image/box.js";
import { findMaximum, getMedian, sortBy } from "../image/statistics.js";
import { splitAtGaps } from "./spaces.js";
import { isAmount, isValue } from "./tokens.js";

/**
 * Words that follow each other at the distance of a space.
 *
 * @typedef {object} Phrase
 * @property {import("../pageContent.js").Word[]} words
 * @property {string} text
 * @property {import("../pageContent.js").Box} box
 */

/** @typedef {Phrase & {phrases: Phrase[]}} Line All words at one height, from left to right. */

/** @typedef {import("../pageContent.js").PageContent & {spaceWidth: number}} Page */

// Of the smaller height. A cell centred beside a two-line cell overlaps each line by up to 0.5.
const MIN_LINE_OVERLAP = 0.55;
// In text heights. Lines that overlap more are a wrapped cell and a cell that is centred beside it.
export const MIN_LINE_GAP = -0.2;
// The lines above and below that show where a column of amounts is.
const AMOUNT_REACH = 3;

export function listWords(items) {
  // Several times as fast as flatMap.
  const words = [];
  for (const item of items) words.push(...item.words);
  return words;
}

export function selectWords(words, box) {
  const selectedWords = [];
  for (const word of words) if (containsPoint(box, getCenter(word.box))) selectedWords.push(word);
  return selectedWords;
}

export function getTextHeight(items) {
  return getMedian(items.map(getItemHeight));
}

/** In pixels; negative if the lines overlap. */
export function getLineGap(first, second) {
  return -getOverlapY(first.box, second.box);
}

/** @returns {Phrase} */
export function createPhrase(words) {
  if (words.length === 1) return { words, text: words[0].text, box: words[0].box };
  const { left, right } = getBounds(words);
  const top = -getMedian(words.map((word) => -word.box.top));
  const bottom = getMedian(words.map((word) => word.box.bottom));
  const texts = words.map((word) => word.text).filter(Boolean);
  return { words, text: texts.join(" "), box: { left, top, right, bottom } };
}

/** The words that start to the left of `x`, and the others. */
export function splitWords(words, x) {
  return [words.filter(({ box }) => box.left < x), words.filter(({ box }) => box.left >= x)];
}

/** The parts of a phrase to the left and to the right of `x`; null for a part without words. */
export function splitPhrase({ words }, x) {
  return splitWords(words, x).map((part) => (part.length > 0 ? createPhrase(part) : null));
}

export function hasWordAt({ words }, x) {
  return words.some(({ box }) => box.left < x && box.right > x);
}

/** @returns {Line} */
function createLine(words, page) {
  const phrases = splitAtGaps(words, page).map(createPhrase);
  const { text, box } = phrases.length === 1 ? phrases[0] : createPhrase(words);
  return { words, text, box, phrases };
}

function getLineAffinity(lineWords, { box }) {
  const previous = lineWords.at(-1).box;
  const overlap = getOverlapY(previous, box);
  if (overlap <= 0) return -Infinity;
  const heights = [getHeight(previous), getHeight(box)];
  const isStacked = getOverlapX(previous, box) > 0.6 * Math.min(getWidth(previous), getWidth(box));
  const minOverlap = (isStacked ? 0.8 : MIN_LINE_OVERLAP) * Math.min(...heights);
  return overlap < minOverlap ? -Infinity : overlap / Math.max(...heights);
}

/** Chains each word to its left neighbour, so that a line may drift on a curved page. */
function chainWords(words) {
  const chains = [];
  for (const word of words.toSorted(compareLeftEdges)) {
    const chain = findMaximum(chains, (lineWords) => getLineAffinity(lineWords, word));
    if (chain) chain.push(word);
    else chains.push([word]);
  }
  return chains;
}

/** Splits items, from top to bottom, at each blank horizontal band of at least `minGap` pixels. */
export function splitAtBlankBands(items, minGap) {
  const bands = [];
  let bottom = -Infinity;
  for (const item of items.toSorted(compareTopEdges)) {
    if (item.box.top - bottom < minGap) bands.at(-1).push(item);
    else bands.push([item]);
    bottom = Math.max(bottom, item.box.bottom);
  }
  return bands;
}

/** Separates a long label from its amount, if the lines around it end with an amount there too. */
function detachAmount(line, index, lines) {
  const { words, box, text } = line.phrases.at(-1);
  if (words.length === 1 || !/\d[.,]\d/.test(text)) return line;
  const amounts = lines
    .slice(Math.max(0, index - AMOUNT_REACH), index + AMOUNT_REACH + 1)
    .map(({ phrases }) => phrases.at(-1))
    .filter(
      (other) =>
        Math.abs(other.box.right - box.right) < 0.3 * getHeight(box) && isAmount(other.text),
    );
  if (amounts.length < 2 || isValue(text)) return line;

  const labelLength = words.length - getMedian(amounts.map((amount) => amount.words.length));
  if (labelLength < 1) return line;
  const parts = [words.slice(0, labelLength), words.slice(labelLength)].map(createPhrase);
  if (!isAmount(parts[1].text)) return line;
  return { ...line, phrases: [...line.phrases.slice(0, -1), ...parts] };
}

/** @returns {Line[]} From top to bottom. */
export function groupLines(words, page) {
  const lines = [];
  for (const band of splitAtBlankBands(words, 0)) {
    for (const lineWords of chainWords(band)) lines.push(createLine(lineWords, page));
  }
  return sortBy(lines, getItemCenterY).map(detachAmount);
}

/** Joins wrapped lines. A hyphen at the end of a line stays, as it may belong to the word. */
export function joinLines(lines) {
  return lines
    .map((line) => line.text)
    .filter(Boolean)
    .join("\n")
    .replace(/(?<=\S-)\n/g, "")
    .replaceAll("\n", " ");
}
