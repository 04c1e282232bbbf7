// A token is the part of a line between two certain spaces. The language model has no context
// beyond a word, so tokens are decoded independently, each with its own list of alternatives.
import { findMaximum, findRanges, getMean, getSum, groupBy } from "../image/statistics.js";
import { searchBeam } from "./beamSearch.js";

/**
 * @typedef {object} Token
 * @property {number} left
 * @property {number} right
 * @property {{text: string, probability: number, positions: number[]}[]} alternatives Most
 *   probable first.
 */

const MIN_CERTAIN_SPACE_PROBABILITY = 0.95;
// A step is between characters if the blank and the space together are this probable.
const MIN_GAP_PROBABILITY = 0.9;

function getSpaceProbability({ candidates }) {
  return candidates.find(({ character }) => character === " ")?.probability ?? 0;
}

/** Returns the `{left, right}` of each token of a line. */
export function findTokenRanges(steps, lineWidth) {
  const boundaries = findRanges(
    steps,
    (step) => getSpaceProbability(step) + step.blankProbability > MIN_GAP_PROBABILITY,
  )
    .map(({ start, end }) => steps.slice(start, end))
    .filter((gapSteps) => {
      const noSpaceProbability = gapSteps.reduce(
        (product, step) => product * (1 - getSpaceProbability(step)),
        1,
      );
      return 1 - noSpaceProbability >= MIN_CERTAIN_SPACE_PROBABILITY;
    })
    .map((gapSteps) => getMean(gapSteps.map(({ x }) => x)));
  return [0, ...boundaries].map((left, index) => ({ left, right: boundaries[index] ?? lineWidth }));
}

/**
 * Texts that differ only in a leader's length or in spaces around punctuation are one reading.
 * Inside a number or a date, a space does make a difference.
 */
export function getReadingKey(text) {
  return text
    .replace(/(?<=\d) ?[-.,:/] ?(?=\d)/g, (separator) => separator.replaceAll(" ", "_"))
    .replace(/(?<![\p{L}\d]) | (?![\p{L}\d])/gu, "")
    .replace(/\.{3,}/g, "...");
}

/** Converts each item's `score` to a `probability`, and sorts the most probable first. */
export function normalizeScores(items) {
  const totalScore = getSum(items.map(({ score }) => score));
  return items
    .map(({ score, ...item }) => ({ ...item, probability: score / totalScore }))
    .sort((first, second) => second.probability - first.probability);
}

function mergeAlternatives(alternatives, combineProbabilities) {
  const groups = groupBy(alternatives, ({ text }) => getReadingKey(text));
  return normalizeScores(
    [...groups.values()].map((group) => ({
      ...findMaximum(group, ({ probability }) => probability),
      score: combineProbabilities(group.map(({ probability }) => probability)),
    })),
  );
}

/**
 * Decodes a range of a line from one or more views of it, whose probabilities are combined by their
 * geometric mean.
 *
 * @param {import("./steps.js").Step[][]} views With `x` in pixels of the line.
 * @param {import("./beamSearch.js").SearchSettings} searchSettings
 * @returns {Token}
 */
export function decodeToken({ left, right }, views, searchSettings) {
  const alternatives = views.flatMap((steps) => {
    const tokenSteps = steps.filter(({ x }) => x > left && x <= right);
    return mergeAlternatives(normalizeScores(searchBeam(tokenSteps, searchSettings)), getSum);
  });
  // A text that one view did not propose was under that search's limit.
  const absentProbability = searchSettings.minRelativeScore / 2;
  const getGeometricMean = (probabilities) =>
    Math.exp(getMean(views.map((_, index) => Math.log(probabilities[index] ?? absentProbability))));
  return { left, right, alternatives: mergeAlternatives(alternatives, getGeometricMean) };
}

/** Returns the characters of `text` that `otherText` changes or, for an insertion, adjoins. */
function findDifference(text, otherText) {
  const commonLength = Math.min(text.length, otherText.length);
  let start = 0;
  while (start < commonLength && text[start] === otherText[start]) start++;
  let suffixLength = 0;
  while (
    start + suffixLength < commonLength &&
    text.at(-1 - suffixLength) === otherText.at(-1 - suffixLength)
  ) {
    suffixLength++;
  }
  const end = text.length - suffixLength;
  return text.slice(start, end).trim() === "" ? { start: start - 1, end: end + 1 } : { start, end };
}

/** Returns the characters of a token's best text. Each loses the alternatives that dispute it. */
function listCharacters(token) {
  const [{ text, positions }, ...others] = token.alternatives;
  const differences = others.map((other) => ({
    ...findDifference(text, other.text),
    probability: other.probability,
  }));
  const alternatives = token.alternatives.map((item) => ({
    text: item.text,
    probability: item.probability,
  }));
  return [...text].map((character, index) => {
    const disputes = differences.filter(({ start, end }) => index >= start && index < end);
    return {
      text: character,
      probability: 1 - getSum(disputes.map(({ probability }) => probability)),
      x: positions[index],
      alternatives,
    };
  });
}

/**
 * Returns the characters of a line, with spaces between its tokens. A token that is most probably
 * empty passes its doubt to the nearest character, so that a dropped dash or digit is flagged.
 *
 * @param {Token[]} tokens
 * @returns {import("./lineReader.js").Character[]}
 */
export function joinTokens(tokens) {
  const isEmpty = ({ alternatives }) => alternatives[0].text === "";
  const characters = tokens
    .filter((token) => !isEmpty(token))
    .flatMap((token) => [
      { text: " ", probability: 1, x: token.left, alternatives: [] },
      ...listCharacters(token),
    ])
    .slice(1);
  const visibleCharacters = characters.filter(({ text }) => text !== " ");
  for (const { left, alternatives } of tokens.filter(isEmpty)) {
    const nearest = findMaximum(visibleCharacters, ({ x }) => -Math.abs(x - left));
    if (nearest) nearest.probability *= alternatives[0].probability;
  }
  return characters;
}
