import {
  containsPoint,
  expandBox,
  getBounds,
  getCenter,
  getDistance,
  getHeight,
  getOverlapX,
  getOverlapY,
  getWidth,
  uniteBoxes,
} from "../image/box.js";
import { groupNeighbors } from "../image/boxIndex.js";
import { getFraction, getMean, groupBy } from "../image/statistics.js";
import { countMatches, excludeItems } from "../layout/sequences.js";
import { countAlphabeticWords, startsInLowerCase } from "../layout/tokens.js";

/**
 * The words of one segment.
 *
 * @typedef {{text: string, box: import("../pageContent.js").Box, confidence: number,
 *   isLegible: boolean, isHandwritten: boolean, words: object[]}} Label
 */

// All in text heights.
const MAX_LABEL_GAP = 1.2;
const MAX_LABEL_OVERHANG = 9;
const MAX_LABEL_DEPTH = 7;
const MAX_LINE_GAP = 1.5;
const MIN_SIGNATURE_HEIGHT = 2;
// Illegible "text" of this height is a curve or a picture that the detector mistook.
const MIN_PICTURE_HEIGHT = 5;
const MIN_LEGIBLE_CONFIDENCE = 0.5;
// This many adjoining pieces of undetected, uncertain ink are a dashed curve or a drawing.
const MIN_SCATTERED_COUNT = 4;
const MIN_CERTAIN_CONFIDENCE = 0.9;
// A page with more handwriting is a filled-in form, whose entries must stay editable.
const MAX_SIGNATURE_COUNT = 4;
// In characters. A longer doubtful reading is two lines of text that were read as one.
const MAX_SIGNATURE_LENGTH = 24;
const MIN_CELL_COUNT = 4;
const CAPTION_PATTERN = /^(fig|chart|graph|gr[aá]fico|abb|tab|source|quelle|fuente|fonte|note)/i;
const TICK_PATTERN = /^\W*\d[\d\s.,%]*$/;

function isLegibleWord({ text, confidence, isDetected }) {
  return isDetected && confidence > MIN_LEGIBLE_CONFIDENCE && /[\p{L}\p{N}]/u.test(text);
}

/** @returns {Label} */
function createLabel(words) {
  return {
    text: words.map(({ text }) => text).join(" "),
    box: getBounds(words),
    confidence: getMean(words.map(({ confidence }) => confidence)),
    isLegible: words.some(isLegibleWord),
    isHandwritten: words[0].isHandwritten,
    words,
  };
}

/** @returns {Label[]} */
export function getLabels(words) {
  return Array.from(groupBy(words, ({ segmentIndex }) => segmentIndex).values(), createLabel);
}

/** Whether the labels in `box` stand in rows and columns, as under a stamp or in a drawn grid. */
export function containsTable(box, labels) {
  const boxes = labels
    .map((label) => label.box)
    .filter((other) => containsPoint(box, getCenter(other)));
  const isCell = (cell) =>
    boxes.some((other) => other !== cell && getOverlapY(cell, other) > 0.7 * getHeight(cell)) &&
    boxes.some((other) => other !== cell && getOverlapX(cell, other) > 0);
  return boxes.length >= MIN_CELL_COUNT && getFraction(boxes, isCell) > 0.75;
}

/** The labels that are really signatures or parts of pictures. */
export function findDrawnLabels(labels, textHeight) {
  const isLarge = ({ box }, minHeight) =>
    getHeight(box) >= minHeight * textHeight && getWidth(box) >= MIN_SIGNATURE_HEIGHT * textHeight;
  const handwriting = labels.filter(({ isHandwritten, text }) => isHandwritten && text.length > 1);
  const isSignature = (label) =>
    handwriting.length <= MAX_SIGNATURE_COUNT &&
    isLarge(label, MIN_SIGNATURE_HEIGHT) &&
    label.text.length <= MAX_SIGNATURE_LENGTH &&
    !/\d\W?\d/.test(label.text);
  return labels.filter(
    (label) =>
      (label.confidence < MIN_LEGIBLE_CONFIDENCE && isSignature(label)) ||
      ((!label.isLegible || label.text.length < 2) && isLarge(label, MIN_PICTURE_HEIGHT)),
  );
}

/** The boxes of dashed curves and logos, which fall apart into uncertain words and short rulings. */
export function findScatteredInk(labels, rulingBoxes, textHeight) {
  const pieces = [
    ...labels.filter(({ words }) => !words[0].isDetected),
    ...rulingBoxes
      .filter((box) => Math.max(getWidth(box), getHeight(box)) < MIN_PICTURE_HEIGHT * textHeight)
      .map((box) => ({ box })),
  ];
  const isJunk = ({ confidence, text }) =>
    confidence < MIN_CERTAIN_CONFIDENCE && !/^[\dxX✓✗]+$/.test(text);
  return groupNeighbors(pieces, ({ box }) => expandBox(box, textHeight))
    .filter(
      (group) =>
        group.length >= MIN_SCATTERED_COUNT &&
        group.filter(isJunk).length >= Math.max(2, group.length / 5),
    )
    .map(getBounds);
}

/** The labels of the paragraphs beside a figure, and of the lists that run far above or below it. */
function findRunningText(figure, labels, textHeight) {
  const areAligned = ({ box: first }, { box: second }) =>
    getOverlapY(first, second) > textHeight / 2 ||
    ["left", "right"].some((side) => Math.abs(first[side] - second[side]) < textHeight / 2);
  const blocks = groupNeighbors(
    labels.filter(
      ({ text, box }) => countAlphabeticWords(text) > 0 && !containsPoint(figure, getCenter(box)),
    ),
    ({ box }) => expandBox(box, MAX_LINE_GAP * textHeight),
    areAligned,
  );
  const isLineOfProse = ({ text }) => startsInLowerCase(text) && countAlphabeticWords(text) > 4;
  const isDistant = ({ box }) => -getOverlapY(box, figure) > MAX_LABEL_DEPTH * textHeight;
  return blocks
    .filter((block) => countMatches(block, isLineOfProse) > 1 || block.some(isDistant))
    .flat();
}

/**
 * Extends a figure over its tick labels, axis titles and legend, but not its caption. A frame
 * without tick labels around it already encloses all of them.
 */
export function includeLabels(figure, labels, textHeight, isFramed) {
  const limit = expandBox(figure, MAX_LABEL_OVERHANG * textHeight, 0);
  const otherLabels = labels.filter(({ text }) => !CAPTION_PATTERN.test(text));
  const candidates = excludeItems(
    otherLabels,
    findRunningText(figure, otherLabels, textHeight),
  ).filter(
    ({ box }) =>
      getOverlapX(box, limit) >= getWidth(box) &&
      getWidth(box) < Math.min(0.7 * getWidth(figure), 2 * MAX_LABEL_OVERHANG * textHeight),
  );
  const findNearest = (box) =>
    candidates.filter((label) => getDistance(label.box, box) < MAX_LABEL_GAP * textHeight);
  const outerTicks = findNearest(figure).filter(
    ({ text, box }) => TICK_PATTERN.test(text) && getDistance(box, figure) > -textHeight / 2,
  );
  if (isFramed && outerTicks.length < 3) return figure;
  const includeNearest = (box) => uniteBoxes([box, ...findNearest(box).map((label) => label.box)]);
  return includeNearest(includeNearest(figure));
}
