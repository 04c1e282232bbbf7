import { cropRaster } from "../image/raster.js";
import { getSum } from "../image/statistics.js";
import { LINE_HEIGHT } from "./networks.js";
import { resizeRaster } from "./resizeRaster.js";
import { decodeToken, findTokenRanges, listCharacters } from "./tokens.js";

/**
 * @typedef {object} Reading
 * @property {string} text
 * @property {number} confidence The lowest probability of its characters; 1 without any.
 * @property {boolean} isHandwritten
 * @property {boolean} isUnsupportedScript Also true for text that is upside down.
 * @property {Character[]} characters Spaces included.
 */

/**
 * @typedef {object} Character
 * @property {string} text
 * @property {number} probability
 * @property {number} x About its center, in pixels of the crop.
 * @property {{text: string, probability: number}[]} alternatives The possible readings of the word
 *   that it is part of, most probable first. Where a space is uncertain, they span both words.
 */

export const P = {
  first: 0.6,
  certain: 0.97,
  pw: 0.25,
  hw: 0.45,
  neutral: 0.08,
  floor: 1e-4,
  scales: [1, 1.25],
};
// The context on each side of a word that is read again, in pixels.
const CONTEXT_WIDTH = 40;

/** The mean of a property over the steps, weighted to those that hold a character. */
function getStyleProbability(steps, propertyName) {
  const weights = steps.map(({ blankProbability }) => 1.01 - blankProbability);
  return getSum(steps.map((step, index) => step[propertyName] * weights[index])) / getSum(weights);
}

function createReading(tokens, steps) {
  const unsupportedProbability = getStyleProbability(steps, "unsupportedProbability");
  const characters = tokens
    .filter(({ alternatives }) => alternatives[0].text !== "")
    .flatMap((token) => [
      { text: " ", probability: 1, x: token.left, alternatives: [] },
      ...listCharacters(token),
    ])
    .slice(1);
  for (const character of characters) character.probability *= 1 - unsupportedProbability;
  return {
    text: characters.map(({ text }) => text).join(""),
    confidence: Math.min(1, ...characters.map(({ probability }) => probability)),
    isHandwritten: getStyleProbability(steps, "handwrittenProbability") > 0.5,
    isUnsupportedScript: unsupportedProbability > 0.5,
    characters,
  };
}

/** @returns {(raster: import("../pageContent.js").Raster) => Promise<Reading>} */
export function createLineReader({ extractFeatures, predictSteps, getLanguageProbability }) {
  const createPrior = (weight) => (prefix, character) =>
    ((getLanguageProbability(prefix, character) + P.floor) / P.neutral) ** P[weight];
  const getPrintPrior = createPrior("pw");
  const getHandwritingPrior = createPrior("hw");

  /** Runs the network on columns of the line, stretched by `scale`. */
  async function readView(raster, scale, left = 0, right = raster.width) {
    const crop = cropRaster(raster, { left, right, top: 0, bottom: raster.height });
    const width = Math.ceil(crop.width * scale);
    const steps = await predictSteps(await extractFeatures(resizeRaster(crop, width, LINE_HEIGHT)));
    for (const step of steps) step.x = left + Math.min(1, step.x / width) * crop.width;
    return steps;
  }

  async function readPrint(raster, steps) {
    const tokens = [];
    for (const range of findTokenRanges(steps, raster.width)) {
      let token = decodeToken(range, [steps], getPrintPrior);
      if (token.alternatives[0].probability < P.certain) {
        const left = Math.max(0, Math.round(range.left - CONTEXT_WIDTH));
        const right = Math.min(raster.width, Math.round(range.right + CONTEXT_WIDTH));
        token = decodeToken(range, [steps, await readView(raster, 1, left, right)], getPrintPrior);
      }
      tokens.push(token);
    }
    return createReading(tokens, steps);
  }

  function decodeViews(raster, views, getPrior) {
    const tokens = findTokenRanges(views[0], raster.width).map((range) =>
      decodeToken(range, views, getPrior),
    );
    return createReading(tokens, views.flat());
  }

  return async function readLine(raster) {
    const steps = await readView(raster, P.first);
    const unsupportedProbability = getStyleProbability(steps, "unsupportedProbability");
    if (unsupportedProbability > 0.9) return decodeViews(raster, [steps], getPrintPrior);
    if (unsupportedProbability + getStyleProbability(steps, "handwrittenProbability") < 0.5) {
      return readPrint(raster, steps);
    }
    const views = [];
    for (const scale of P.scales) views.push(await readView(raster, scale));
    return decodeViews(raster, views, getHandwritingPrior);
  };
}
