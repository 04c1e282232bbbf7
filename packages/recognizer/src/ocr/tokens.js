// A token is the part of a line between two certain spaces. The language model has no context
// beyond a word, so tokens are decoded independently, each with its own list of alternatives.
import { findMaximum, findRanges, getSum, groupBy } from "../image/statistics.js";
import { searchBeam } from "./beamSearch.js";
import { compareProbabilities } from "./steps.js";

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

const getNeutralPrior = () => 1;
const hasManyCandidates = ({ candidates }) => candidates.length > 2;

function getSpaceProbability({ candidates }) {
  for (const { character, probability } of candidates) if (character === " ") return probability;
  return 0;
}

const isGap = (step) => getSpaceProbability(step) + step.blankProbability > MIN_GAP_PROBABILITY;

/** Returns the `{left, right}` of each token of a line. */
export function findTokenRanges(steps, lineWidth) {
  const boundaries = [];
  for (const { start, end } of findRanges(steps, isGap)) {
    let noSpaceProbability = 1;
    for (let index = start; index < end; index++) {
      noSpaceProbability *= 1 - getSpaceProbability(steps[index]);
    }
    if (1 - noSpaceProbability >= MIN_CERTAIN_SPACE_PROBABILITY) {
      boundaries.push((steps[start].x + steps[end - 1].x) / 2);
    }
  }
  return [0, ...boundaries].map((left, index) => ({ left, right: boundaries[index] ?? lineWidth }));
}

/**
 * Texts that differ only in a leader's length or in spaces around punctuation are one reading.
 * Inside a number or a date, a space does make a difference, except between a comma and a year.
 */
export function getReadingKey(text) {
  if (!/ |\.{4}/.test(text)) return text;
  return text
    .replace(/, (?=(?:19|20)\d\d\b)/g, ",")
    .replace(/(?<=\d) ?[-.,:/] ?(?=\d)/g, (separator) => separator.replaceAll(" ", "_"))
    .replace(/(?<![\p{L}\d]) | (?![\p{L}\d])/gu, "")
    .replace(/\.{3,}/g, "...");
}

/** Adds each item's share of the total `score` as its `probability`, and sorts the most probable first. */
export function normalizeScores(items) {
  let totalScore = 0;
  for (const { score } of items) totalScore += score;
  const results = [];
  for (const item of items) results.push({ probability: item.score / totalScore, ...item });
  return results.sort(compareProbabilities);
}

const getProbability = ({ probability }) => probability;
const getAlternativeKey = ({ text }) => getReadingKey(text);

function mergeAlternatives(alternatives, combineProbabilities) {
  const readings = [];
  for (const group of groupBy(alternatives, getAlternativeKey).values()) {
    const { text, positions } = findMaximum(group, getProbability);
    readings.push({ text, score: combineProbabilities(group.map(getProbability)), positions });
  }
  return normalizeScores(readings);
}

/** The search result if the steps allow one text only, as most do. That needs no language model. */
function findOnlyText(steps, { minRelativeScore }) {
  if (steps.some(hasManyCandidates)) return null;
  const [best, ...others] = searchBeam(steps, { getPrior: getNeutralPrior, minRelativeScore });
  return others.every(({ text }) => text === best.text) ? best : null;
}

/**
 * Decodes a range of a line from one view of it.
 *
 * @param {import("./steps.js").Step[]} steps With `x` in pixels of the line.
 * @param {import("./beamSearch.js").SearchSettings} searchSettings
 * @returns {Token}
 */
export function decodeToken({ left, right }, steps, searchSettings) {
  const tokenSteps = [];
  for (const step of steps) if (step.x > left && step.x <= right) tokenSteps.push(step);

  const result = findOnlyText(tokenSteps, searchSettings);
  const alternatives = result
    ? [{ text: result.text, positions: result.positions, probability: 1 }]
    : mergeAlternatives(normalizeScores(searchBeam(tokenSteps, searchSettings)), getSum);
  return { left, right, alternatives };
}

/** Of `count` values: the `probabilities`, and `absentProbability` for the rest. */
function getGeometricMean(count, absentProbability, probabilities) {
  let sum = 0;
  for (let index = 0; index < count; index++)
    sum += Math.log(probabilities[index] ?? absentProbability);
  return Math.exp(sum / count);
}

/**
 * Combines the tokens that several views give for one range, by the geometric mean of each text's
 * probabilities.
 *
 * @returns {Token}
 */
export function combineTokens(tokens, { minRelativeScore }) {
  // A text that one view did not propose was under that search's limit.
  const absentProbability = minRelativeScore / 2;
  const combineProbabilities = getGeometricMean.bind(null, tokens.length, absentProbability);
  const alternatives = tokens.flatMap((token) => token.alternatives);
  return { ...tokens[0], alternatives: mergeAlternatives(alternatives, combineProbabilities) };
}
