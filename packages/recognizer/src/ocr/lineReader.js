import { freeBuffer } from "../image/arena.js";
import { getWidth } from "../image/box.js";
import { getRasterBox } from "../image/raster.js";
import { joinTokens } from "./characters.js";
import { MIN_PRINT_CONFIDENCE } from "./confidence.js";
import { FULL_FORMAT, listBatches, LOW_FORMAT, renderView, stackViews } from "./lineViews.js";
import { selectLine } from "./outputLayer.js";
import { createSearchSettings } from "./searchSettings.js";
import { createSteps, getStyleProbabilities } from "./steps.js";
import { combineTokens, decodeToken, findTokenRanges } from "./tokens.js";

/**
 * @typedef {object} LineCrop
 * @property {import("../pageContent.js").Raster} raster One channel, dark on white.
 * @property {import("../pageContent.js").Box} [box] The part that holds the line, by default all.
 *   The font size is about 0.7 of its height.
 * @property {number} [width] That of the box at a height of LINE_HEIGHT, by default the raster's.
 */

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
 * @property {number} x About its center, from 0 to the crop's `width`.
 * @property {{text: string, probability: number}[]} alternatives The possible readings of the word
 *   that it is part of, most probable first. Where a space is uncertain, they span both words.
 */

// The network's time is linear in the width. Narrower than this, rereading cancels the gain.
const FIRST_VIEW_SCALE = 0.72;
// On each side of a word that is read again, in pixels.
const REREADING_MARGIN = 12;
const HANDWRITING_SCALES = [1, 1.25];
// A narrower crop can resemble another script when squeezed, as a handwritten "111" does Hebrew.
const MIN_UNSUPPORTED_LINE_WIDTH = 150;
const MIN_CERTAIN_UNSUPPORTED_PROBABILITY = 0.9;

/** @param {import("./steps.js").StyleProbabilities} style */
function createReading(tokens, style) {
  const characters = joinTokens(tokens);
  let text = "";
  let confidence = 1;
  for (const character of characters) {
    // Squared, since a few percent are normal for a short, symmetric text such as "0" or "11".
    character.probability *= 1 - style.unsupported ** 2;
    text += character.text;
    confidence = Math.min(confidence, character.probability);
  }
  return {
    text,
    confidence,
    isHandwritten: style.handwritten > 0.5,
    isUnsupportedScript: style.unsupported > 0.5,
    characters,
  };
}

function decodeViews(views, lineWidth, searchSettings) {
  const tokens = findTokenRanges(views[0], lineWidth).map((range) =>
    combineTokens(
      views.map((steps) => decodeToken(range, steps, searchSettings)),
      searchSettings,
    ),
  );
  return createReading(tokens, getStyleProbabilities(views.flat()));
}

function addDefaults({ raster, box = getRasterBox(raster), width = raster.width }) {
  return { raster, box, width };
}

/** A view of the line from `left` to `right`, with that width times `scale`. */
function renderColumns({ raster, box, width }, format, scale, left = 0, right = width) {
  const getRasterX = (x) => box.left + (x / width) * getWidth(box);
  const viewBox = { ...box, left: getRasterX(left), right: getRasterX(right) };
  return renderView(raster, viewBox, scale * (right - left), format);
}

const renderFirstView = (crop) => renderColumns(crop, LOW_FORMAT, FIRST_VIEW_SCALE);

/** @returns {(crops: LineCrop[]) => Promise<Reading[]>} */
export function createLineReader(recognizeText, getLanguageProbability) {
  const printSettings = createSearchSettings("printed", getLanguageProbability);
  const handwritingSettings = createSearchSettings("handwritten", getLanguageProbability);

  /** The steps of each of the views, which have one size and show `ranges` of their lines. */
  async function readViews(views, ranges) {
    const probabilities = await recognizeText(stackViews(views));
    const stepLists = ranges.map((range, index) =>
      createSteps(selectLine(probabilities, index, views.length), range),
    );
    freeBuffer(probabilities.classProbabilities.buffer);
    return stepLists;
  }

  async function readFullView(crop, scale, left = 0, right = crop.width) {
    const view = renderColumns(crop, FULL_FORMAT, scale, left, right);
    const [steps] = await readViews([view], [{ left, right }]);
    return steps;
  }

  async function rereadToken(crop, token) {
    const left = Math.max(0, token.left - REREADING_MARGIN);
    const right = Math.min(crop.width, token.right + REREADING_MARGIN);
    const fullView = await readFullView(crop, 1, left, right);
    const fullToken = decodeToken(token, fullView, printSettings);
    // The full view is the more reliable one, and counts twice.
    return combineTokens([token, fullToken, fullToken], printSettings);
  }

  async function readPrintedTokens(crop, firstView) {
    const tokens = [];
    for (const range of findTokenRanges(firstView, crop.width)) {
      const token = decodeToken(range, firstView, printSettings);
      const isCertain = token.alternatives[0].probability >= MIN_PRINT_CONFIDENCE;
      tokens.push(isCertain ? token : await rereadToken(crop, token));
    }
    return tokens;
  }

  async function completeReading(crop, firstView) {
    const style = getStyleProbabilities(firstView);
    if (style.unsupported + style.handwritten < 0.5) {
      return createReading(await readPrintedTokens(crop, firstView), style);
    }
    if (
      style.unsupported >= MIN_CERTAIN_UNSUPPORTED_PROBABILITY &&
      crop.width >= MIN_UNSUPPORTED_LINE_WIDTH
    ) {
      return decodeViews([firstView], crop.width, printSettings);
    }
    const views = [];
    for (const scale of HANDWRITING_SCALES) views.push(await readFullView(crop, scale));
    return decodeViews(views, crop.width, handwritingSettings);
  }

  return async function readLines(lineCrops) {
    const crops = lineCrops.map(addDefaults);
    const views = crops.map(renderFirstView);
    const readings = new Array(crops.length);
    for (const batch of listBatches(views)) {
      const indices = batch.map((view) => views.indexOf(view));
      const ranges = indices.map((index) => ({ left: 0, right: crops[index].width }));
      const stepLists = await readViews(batch, ranges);
      for (const [batchIndex, index] of indices.entries()) {
        readings[index] = await completeReading(crops[index], stepLists[batchIndex]);
      }
    }
    return readings;
  };
}
