import { cropRaster } from "../image/raster.js";
import { getSum } from "../image/statistics.js";
import { createSearchSettings } from "./searchSettings.js";
import { stretchRaster } from "./stretchRaster.js";
import { decodeToken, findTokenRanges, joinTokens } from "./tokens.js";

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

// The network's time is linear in the width. Narrower than this, rereading cancels the gain.
const FIRST_VIEW_SCALE = 0.6;
// A printed word that is less certain is read again. Higher corrects more words, in more time.
const MIN_CERTAIN_PROBABILITY = 0.97;
const REREADING_SCALE = 1.2;
// On each side of a word that is read again, in pixels.
const REREADING_MARGIN = 12;
const HANDWRITING_SCALES = [1, 1.25];
// A narrower crop can resemble another script when squeezed, as a handwritten "111" does Hebrew.
const MIN_UNSUPPORTED_LINE_WIDTH = 150;
const MIN_CERTAIN_UNSUPPORTED_PROBABILITY = 0.9;

/** The mean of a property over the steps, weighted to those that hold a character. */
function getStyleProbability(steps, propertyName) {
  const weights = steps.map(({ blankProbability }) => 1.01 - blankProbability);
  return getSum(steps.map((step, index) => step[propertyName] * weights[index])) / getSum(weights);
}

function createReading(tokens, steps) {
  const unsupportedProbability = getStyleProbability(steps, "unsupportedProbability");
  const characters = joinTokens(tokens);
  // Squared, since a few percent are normal for a short, symmetric text such as "0" or "11".
  for (const character of characters) character.probability *= 1 - unsupportedProbability ** 2;
  return {
    text: characters.map(({ text }) => text).join(""),
    confidence: Math.min(1, ...characters.map(({ probability }) => probability)),
    isHandwritten: getStyleProbability(steps, "handwrittenProbability") > 0.5,
    isUnsupportedScript: unsupportedProbability > 0.5,
    characters,
  };
}

function decodeViews(views, lineWidth, searchSettings) {
  const tokens = findTokenRanges(views[0], lineWidth).map((range) =>
    decodeToken(range, views, searchSettings),
  );
  return createReading(tokens, views.flat());
}

/** @returns {(raster: import("../pageContent.js").Raster) => Promise<Reading>} */
export function createLineReader({ extractFeatures, predictSteps, getLanguageProbability }) {
  const printSettings = createSearchSettings("printed", getLanguageProbability);
  const handwritingSettings = createSearchSettings("handwritten", getLanguageProbability);

  /** A view is the steps of some columns of the line, read with their width times `scale`. */
  async function readView(raster, scale, left = 0, right = raster.width) {
    const crop = cropRaster(raster, { left, right, top: 0, bottom: raster.height });
    const width = Math.ceil(crop.width * scale);
    const steps = await predictSteps(await extractFeatures(stretchRaster(crop, width)));
    for (const step of steps) step.x = left + Math.min(1, step.x / width) * crop.width;
    return steps;
  }

  async function readPrintedToken(raster, firstView, range) {
    const token = decodeToken(range, [firstView], printSettings);
    if (token.alternatives[0].probability >= MIN_CERTAIN_PROBABILITY) return token;

    const left = Math.max(0, Math.round(range.left - REREADING_MARGIN));
    const right = Math.min(raster.width, Math.round(range.right + REREADING_MARGIN));
    const wideView = await readView(raster, REREADING_SCALE, left, right);
    // The wide view is the more reliable one, and counts twice.
    return decodeToken(range, [firstView, wideView, wideView], printSettings);
  }

  async function readPrintedLine(raster, firstView) {
    const tokens = [];
    for (const range of findTokenRanges(firstView, raster.width)) {
      tokens.push(await readPrintedToken(raster, firstView, range));
    }
    return createReading(tokens, firstView);
  }

  return async function readLine(raster) {
    const firstView = await readView(raster, FIRST_VIEW_SCALE);
    const unsupportedProbability = getStyleProbability(firstView, "unsupportedProbability");
    if (unsupportedProbability + getStyleProbability(firstView, "handwrittenProbability") < 0.5) {
      return readPrintedLine(raster, firstView);
    }
    if (
      unsupportedProbability >= MIN_CERTAIN_UNSUPPORTED_PROBABILITY &&
      raster.width >= MIN_UNSUPPORTED_LINE_WIDTH
    ) {
      return decodeViews([firstView], raster.width, printSettings);
    }
    const views = [];
    for (const scale of HANDWRITING_SCALES) views.push(await readView(raster, scale));
    return decodeViews(views, raster.width, handwritingSettings);
  };
}
