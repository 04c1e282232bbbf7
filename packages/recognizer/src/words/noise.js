import {
  getCenter,
  getCenterY,
  getDistance,
  getHeight,
  getOverlapX,
  getOverlapY,
  getWidth,
  uniteBoxes,
} from "../image/box.js";
import { getFraction, getQuantile } from "../image/statistics.js";
import { measureDarkness } from "./ink.js";

/** @typedef {import("./segments.js").Segment & {words: object[]}} ReadSegment */

const MIN_LEGIBLE_CONFIDENCE = 0.8;
// Mirrored digits resemble digits, so very pale text must be more certain.
const MIN_PALE_TEXT_CONFIDENCE = 0.9;
// As a fraction of the text's darkness. Higher values lose faint pencil.
const MAX_SHOW_THROUGH_DARKNESS = 0.24;
// In text heights.
const MAX_DASH_HEIGHT = 0.3;
// A facing page shows as a strip of at most this fraction of the width, with this many lines.
const MAX_STRIP_WIDTH = 0.18;
const MIN_STRIP_LINE_COUNT = 4;

const hasLegibleText = ({ words }, pattern, minConfidence = MIN_LEGIBLE_CONFIDENCE) =>
  words.some(({ text, confidence }) => pattern.test(text) && confidence >= minConfidence);
const hasWord = (segment, minConfidence) =>
  hasLegibleText(segment, /[\p{L}\p{N}]{2}/u, minConfidence);
const hasCharacter = (segment) => hasLegibleText(segment, /./);

const compareStarts = (first, second) => first.start - second.start;

/** The segments beyond a blank vertical band near one side; `getDepth(x)` is the distance to it. */
function findEdgeStrips(segments, getDepth, maxDepth, textHeight) {
  const spans = [];
  for (const segment of segments) {
    const leftDepth = getDepth(segment.box.left);
    const rightDepth = getDepth(segment.box.right);
    spans.push({
      segment,
      start: Math.min(leftDepth, rightDepth),
      end: Math.max(leftDepth, rightDepth),
    });
  }
  spans.sort(compareStarts);
  const strips = [];
  let end = 0;
  for (const [index, span] of spans.entries()) {
    if (end > maxDepth) break;
    if (index >= MIN_STRIP_LINE_COUNT && span.start > end + textHeight / 2) {
      strips.unshift(spans.slice(0, index).map(({ segment }) => segment));
    }
    end = Math.max(end, span.end);
  }
  return strips;
}

/**
 * The line fragments of a book's facing page: the photo's frame cuts them off, and unlike the
 * outer column of a tightly cropped table, they are not in line with the page's own rows.
 */
function findFacingPage(segments, { gray, textHeight, isInPhoto }) {
  const isCutOff = ({ box }) =>
    [box.left - textHeight / 2, box.right + textHeight / 2].some(
      (x) => !isInPhoto(x, getCenterY(box)),
    );
  function isFacingPage(strip) {
    if (getFraction(strip, isCutOff) < 0.4) return false;
    const rows = segments
      .filter((segment) => !strip.includes(segment))
      .map(({ lineBox }) => getCenterY(lineBox));
    const isInRow = ({ lineBox }) =>
      rows.some((y) => Math.abs(y - getCenterY(lineBox)) < 0.2 * textHeight);
    return getFraction(strip, isInRow) < 0.6;
  }
  return [(x) => x, (x) => gray.width - x].flatMap(
    (getDepth) =>
      findEdgeStrips(segments, getDepth, MAX_STRIP_WIDTH * gray.width, textHeight).find(
        isFacingPage,
      ) ?? [],
  );
}

function sampleDarkness({ components }, textGray) {
  let darkness = 0;
  for (const component of components.slice(0, 5)) {
    darkness = Math.max(darkness, measureDarkness(component, textGray));
  }
  return darkness;
}

/** The print on the back of the sheet, and watermarks: far paler than the text, and illegible. */
function findShowThrough(segments, textGray) {
  const darknesses = [];
  for (const segment of segments) darknesses.push(sampleDarkness(segment, textGray));
  const maxDarkness = MAX_SHOW_THROUGH_DARKNESS * getQuantile(darknesses, 0.75);
  return segments.filter(
    (segment, index) =>
      darknesses[index] < maxDarkness && !hasWord(segment, MIN_PALE_TEXT_CONFIDENCE),
  );
}

function isBetweenRulings({ box }, { horizontal, vertical }) {
  const [x, y] = getCenter(box);
  const isEnclosed = (rulings, along, across) =>
    [-1, 1].every((side) =>
      rulings.some(
        ({ position, start, end, kind }) =>
          kind === "stroke" && start < along && end > along && side * (position - across) > 0,
      ),
    );
  return isEnclosed(horizontal, x, y) && isEnclosed(vertical, y, x);
}

function isText(segment, textHeight) {
  return (
    hasWord(segment) ||
    (segment.isDetected &&
      getHeight(segment.box) > 0.35 * textHeight &&
      (hasCharacter(segment) || getWidth(segment.box) > textHeight))
  );
}

function isContent({ textBoxes, textArea, rulings, textHeight }, segment) {
  if (isText(segment, textHeight)) return true;
  const { box } = segment;
  const isInCell = isBetweenRulings(segment, rulings);
  const minHeight =
    (isInCell && getWidth(box) >= 0.25 * textHeight ? MAX_DASH_HEIGHT : 0.5) * textHeight;
  if (getHeight(box) < minHeight && !hasCharacter(segment)) return false;
  if (isInCell) return true;
  const row = textBoxes.filter((other) => getOverlapY(other, box) > -0.3 * textHeight);
  const isInColumn = textBoxes.some((other) => getOverlapX(other, box) > 0);
  if (getHeight(box) >= MAX_DASH_HEIGHT * textHeight) {
    const isAligned = row.length > 0 || isInColumn;
    return getDistance(textArea, box) < 2 * textHeight || (isAligned && hasCharacter(segment));
  }
  // A dash outside every row of text is a piece of a ruling, or a scratch.
  const isListMark = row.some(({ left }) => left > box.left && left < box.right + 3 * textHeight);
  return row.length > 0 && (isListMark || getOverlapX(textArea, box) > 0);
}

/**
 * Drops what is not this page's text: the desk, specks in the margins and other pages.
 *
 * @param {ReadSegment[]} segments
 * @param {import("../rectification/index.js").RectifiedPage} page
 */
export function removeNoise(segments, page, { rulings, textGray }) {
  const { isOnPaper, textHeight } = page;
  const otherPages = new Set([
    ...findFacingPage(segments, page),
    ...findShowThrough(segments, textGray),
  ]);
  const candidates = [];
  const textBoxes = [];
  for (const segment of segments) {
    if (otherPages.has(segment)) continue;
    if (!hasWord(segment) && !isOnPaper(...getCenter(segment.box))) continue;
    candidates.push(segment);
    if (isText(segment, textHeight)) textBoxes.push(segment.box);
  }
  if (textBoxes.length === 0) return [];
  const context = { textBoxes, textArea: uniteBoxes(textBoxes), rulings, textHeight };
  return candidates.filter(isContent.bind(null, context));
}
