import { expandBox, getCenterX, getOverlapX } from "../image/box.js";
import { groupNeighbors } from "../image/boxIndex.js";
import { findMaximum } from "../image/statistics.js";
import { QUARTER_TURN } from "../image/views.js";
import { createCropper } from "./crops.js";
import { listComponents, mergeGroups } from "./inkGroups.js";
import { isSeparated } from "./rulingContacts.js";

// Bounds the time for a page of noise.
const MAX_CANDIDATE_COUNT = 100;
const MIN_CERTAIN_CONFIDENCE = 0.9;
const MIN_LEGIBLE_PROBABILITY = 0.6;
// In text heights: the gaps between the lines, and between the parts of a line, of one header.
const MAX_LINE_GAP = 0.7;
const MAX_PART_GAP = 1.2;

function countLegibleCharacters({ characters }) {
  return characters.filter(
    ({ text, probability }) => /[\p{L}\d]/u.test(text) && probability > MIN_LEGIBLE_PROBABILITY,
  ).length;
}

/** Reads a segment upward and then downward; null if neither reading is text. */
async function readBothDirections(segment, cropSegment, ocr) {
  const readings = [];
  for (const direction of [-1, 1]) {
    const [reading] = await ocr.readLines([
      cropSegment(segment, { angle: direction * QUARTER_TURN }),
    ]);
    readings.push({ ...reading, direction });
    if (reading.text.length > 2 && reading.confidence > MIN_CERTAIN_CONFIDENCE) break;
  }
  const best = findMaximum(readings, countLegibleCharacters);
  // Strokes of two handwritten lines that nearly touch often read as a short word.
  const minCount = Math.max(best.isHandwritten ? 4 : 2, best.text.length / 3);
  return countLegibleCharacters(best) >= minCount ? best : null;
}

function joinLines(lines, textHeight) {
  const { direction, isHandwritten } = lines[0];
  const compareLines = ({ box: first }, { box: second }) =>
    getOverlapX(first, second) > textHeight / 3
      ? first.top - second.top
      : getCenterX(second) - getCenterX(first);
  const texts = lines
    .toSorted((first, second) => direction * compareLines(first, second))
    .map(({ text }) => text);
  const confidence = Math.min(...lines.map((line) => line.confidence));
  const group = mergeGroups(lines);
  const word = { text: texts.join(" "), confidence, isHandwritten, isTurned: true, box: group.box };
  return { ...group, lineBox: group.box, words: [word] };
}

/**
 * Reads the candidates of `findTurnedSegments`, and omits those that are no text. The lines of one
 * header become one segment with one word.
 */
export async function readTurnedSegments(candidates, { extraction, textHeight, rulingIndex }, ocr) {
  if (candidates.length === 0) return [];
  const cropSegment = createCropper(extraction, listComponents(candidates));
  const lines = [];
  for (const segment of candidates.slice(0, MAX_CANDIDATE_COUNT)) {
    const reading = await readBothDirections(segment, cropSegment, ocr);
    if (reading) lines.push({ ...segment, ...reading });
  }
  return groupNeighbors(
    lines,
    ({ box }) => expandBox(box, MAX_LINE_GAP * textHeight, MAX_PART_GAP * textHeight),
    (first, second) => !isSeparated(first.box, second.box, rulingIndex),
  ).map((group) => joinLines(group, textHeight));
}
