import { getCenterX, getOverlapX } from "../image/box.js";
import { getFraction, getMedian } from "../image/statistics.js";
import { getBounds } from "../layout/lines.js";
import { groupConsecutive, sortBy } from "../layout/sequences.js";
import { isValue } from "../layout/tokens.js";

/**
 * Phrases that stand above each other.
 *
 * @typedef {object} Strip
 * @property {import("../layout/lines.js").Phrase[]} phrases
 * @property {import("../pageContent.js").Box} box
 * @property {boolean} hasValues Most phrases are numbers, dates or the like.
 */

const EDGE_GETTERS = [(box) => box.left, getCenterX, (box) => box.right];

/** @returns {Strip} */
export function createStrip(phrases) {
  const hasValues = getFraction(phrases, ({ text }) => isValue(text)) >= 0.6;
  return { phrases, box: getBounds(phrases), hasValues };
}

/**
 * Splits phrases at each vertical band that none of them enters.
 *
 * @returns {Strip[]} From left to right.
 */
export function projectStrips(phrases) {
  return groupConsecutive(
    sortBy(phrases, ({ box }) => box.left),
    (phrase, group) => group.some(({ box }) => box.right > phrase.box.left),
  ).map(createStrip);
}

export function listOverlappedStrips(phrase, strips) {
  return strips.filter((strip) => getOverlapX(strip.box, phrase.box) > 0);
}

/** Whether `phrase` shares the left edge, the centre or the right edge of the strip's phrases. */
export function isAlignedWithStrip(phrase, strip, tolerance) {
  return EDGE_GETTERS.some((getEdge) => {
    const edge = getMedian(strip.phrases.map(({ box }) => getEdge(box)));
    return Math.abs(getEdge(phrase.box) - edge) < tolerance;
  });
}
