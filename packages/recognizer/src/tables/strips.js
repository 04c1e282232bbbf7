import { compareLeftEdges, getBounds, getCenterX, getOverlapX, getOverlapY } from "../image/box.js";
import { findMaximum, getFraction, getMedian, getSum } from "../image/statistics.js";
import { hasWordAt, splitPhrase } from "../layout/lines.js";
import { countMatches, groupConsecutive, listPairs } from "../layout/sequences.js";
import { isValue } from "../layout/tokens.js";

/**
 * Phrases that stand above each other.
 *
 * @typedef {object} Strip
 * @property {import("../layout/lines.js").Phrase[]} phrases
 * @property {import("../pageContent.js").Box} box
 * @property {boolean} hasValues Most phrases are numbers, dates or the like.
 */

// How much a phrase counts against a column gap if it crosses the gap with a space, not a word.
const SPACE_CROSSING_WEIGHT = 0.2;
const EDGE_GETTERS = [(box) => box.left, getCenterX, (box) => box.right];

const isValuePhrase = ({ text }) => isValue(text);

/** @returns {Strip} */
export function createStrip(phrases) {
  const hasValues = getFraction(phrases, isValuePhrase) > 0.5;
  return { phrases, box: getBounds(phrases), hasValues };
}

/** @returns {Strip} */
export function joinStrips(strips) {
  return createStrip(strips.flatMap((strip) => strip.phrases));
}

function sharesLine({ box }, phrases) {
  for (const other of phrases) {
    if (getOverlapY(box, other.box) > 0.5 * (box.bottom - box.top)) return true;
  }
  return false;
}

export function countSharedLines(first, second) {
  return countMatches(first.phrases, (phrase) => sharesLine(phrase, second.phrases));
}

/**
 * Splits phrases at each vertical band that none of them enters.
 *
 * @returns {Strip[]} From left to right.
 */
export function projectStrips(phrases) {
  return groupConsecutive(phrases.toSorted(compareLeftEdges), (phrase, group) =>
    group.some(({ box }) => box.right > phrase.box.left),
  ).map(createStrip);
}

export function listOverlappedStrips(phrase, strips) {
  return strips.filter((strip) => getOverlapX(strip.box, phrase.box) > 0);
}

/** Whether two boxes share their left edge, their centre or their right edge. */
export function sharesEdge(first, second, tolerance) {
  return EDGE_GETTERS.some((getEdge) => Math.abs(getEdge(first) - getEdge(second)) < tolerance);
}

/** Whether `phrase` shares the left edge, the centre or the right edge of the strip's phrases. */
export function isAlignedWithStrip(phrase, strip, tolerance) {
  return EDGE_GETTERS.some((getEdge) => {
    const edge = getMedian(strip.phrases.map(({ box }) => getEdge(box)));
    return Math.abs(getEdge(phrase.box) - edge) < tolerance;
  });
}

/** Splits a strip where more lines have a gap than cross it, and omits the crossing phrases. */
function splitBridgedStrip(strip, gaps) {
  const innerGaps = gaps.filter(
    ({ left, right }) => left > strip.box.left && right < strip.box.right,
  );
  const contains = ({ left, right }, x) => left < x && right > x;
  const getSupport = (x) => {
    const crossing = strip.phrases.filter(({ box }) => contains(box, x));
    return (
      countMatches(innerGaps, (gap) => contains(gap, x)) -
      getSum(crossing.map((phrase) => (hasWordAt(phrase, x) ? 1 : SPACE_CROSSING_WEIGHT)))
    );
  };
  const positions = innerGaps.flatMap(({ left, right }) => [
    Math.floor(left) + 1,
    Math.ceil(right) - 1,
  ]);
  const x = findMaximum([...new Set(positions)], getSupport);
  if (x === undefined || getSupport(x) <= 0) return [strip];
  const parts = strip.phrases
    .filter((phrase) => !hasWordAt(phrase, x))
    .flatMap((phrase) => (contains(phrase.box, x) ? splitPhrase(phrase, x) : phrase));
  return projectStrips(parts).flatMap((part) => splitBridgedStrip(part, innerGaps));
}

/**
 * The strips that white space separates in the lines with more than one phrase.
 *
 * @returns {Strip[]} From left to right.
 */
export function findStrips(lines) {
  const rows = lines.map((line) => line.phrases).filter((phrases) => phrases.length > 1);
  const gaps = [];
  for (const [first, second] of rows.flatMap(listPairs)) {
    gaps.push({ left: first.box.right, right: second.box.left });
  }
  return projectStrips(rows.flat()).flatMap((strip) => splitBridgedStrip(strip, gaps));
}
