import { ALPHABET, BLANK_CLASS, CLASS_COUNT } from "./alphabet.js";
import { STEPS_PER_FRAME, STYLES } from "./outputLayerGraph.js";

/**
 * The output layer's prediction at one position of a line.
 *
 * @typedef {object} Step
 * @property {number} x
 * @property {number} blankProbability
 * @property {{character: string, probability: number}[]} candidates Most probable first, which
 *   speeds up the search.
 * @property {number} handwrittenProbability
 * @property {number} unsupportedProbability That the text is in another script or upside down.
 */

// Less probable characters are dropped. Lower keeps more alternatives, and slows decoding.
const MIN_CANDIDATE_PROBABILITY = 2e-4;
const HANDWRITTEN_INDEX = STYLES.indexOf("handwritten");
const UNSUPPORTED_INDEX = STYLES.indexOf("unsupported");

export const compareProbabilities = (first, second) => second.probability - first.probability;

function listCandidates(classProbabilities, offset) {
  const candidates = [];
  let remainder = 1 - classProbabilities[offset + BLANK_CLASS];
  for (let classIndex = BLANK_CLASS + 1; classIndex < CLASS_COUNT; classIndex++) {
    if (remainder < MIN_CANDIDATE_PROBABILITY) break;
    const probability = classProbabilities[offset + classIndex];
    if (probability >= MIN_CANDIDATE_PROBABILITY) {
      candidates.push({ character: ALPHABET[classIndex], probability });
    }
    remainder -= probability;
  }
  return candidates.length > 1 ? candidates.sort(compareProbabilities) : candidates;
}

/**
 * @param {import("./outputLayer.js").LineProbabilities} probabilities
 * @returns {Step[]} With `x` from `left` to `right`.
 */
export function createSteps({ classProbabilities, styleProbabilities }, { left, right }) {
  const stepCount = classProbabilities.length / CLASS_COUNT;
  const steps = [];
  for (let index = 0; index < stepCount; index++) {
    const styleOffset = Math.floor(index / STEPS_PER_FRAME) * STYLES.length;
    steps.push({
      // A character is emitted about one step before its center.
      x: left + Math.min(1, (index + 1.5) / stepCount) * (right - left),
      blankProbability: classProbabilities[index * CLASS_COUNT + BLANK_CLASS],
      candidates: listCandidates(classProbabilities, index * CLASS_COUNT),
      handwrittenProbability: styleProbabilities[styleOffset + HANDWRITTEN_INDEX],
      unsupportedProbability: styleProbabilities[styleOffset + UNSUPPORTED_INDEX],
    });
  }
  return steps;
}

/** @typedef {{handwritten: number, unsupported: number}} StyleProbabilities */

/** @returns {StyleProbabilities} Means over the steps, weighted to those that hold a character. */
export function getStyleProbabilities(steps) {
  let totalWeight = 0;
  let handwritten = 0;
  let unsupported = 0;
  for (const step of steps) {
    const weight = 1.01 - step.blankProbability;
    totalWeight += weight;
    handwritten += weight * step.handwrittenProbability;
    unsupported += weight * step.unsupportedProbability;
  }
  return { handwritten: handwritten / totalWeight, unsupported: unsupported / totalWeight };
}
