import { getHeight, getItemWidth, getOverlapY, getWidth } from "../image/box.js";
import { getSum, groupBy } from "../image/statistics.js";
import { assignInkToRegions } from "./assignment.js";
import { createCropper } from "./crops.js";
import { createGroup, listComponents } from "./inkGroups.js";
import { removeNoise } from "./noise.js";
import { addWords } from "./reading.js";
import { indexRulings, isCrossed } from "./rulingContacts.js";
import { findSegments } from "./segments.js";
import { readTurnedSegments } from "./turnedReading.js";
import { findTurnedSegments } from "./turnedText.js";

// A page with more of its text in another script is refused. With less, that text is flagged.
const MAX_UNSUPPORTED_FRACTION = 0.5;
// In text heights. A drawing of this height may be a scrawl in a cell, which must not pass as blank.
const MAX_SCRAWL_HEIGHT = 4;
// Bounds the time for a noisy page: undetected ink is read until failures outnumber numbers by this.
const MAX_FAILURE_SURPLUS = 40;
const MIN_SUCCESS_CONFIDENCE = 0.5;
// Flagged, but still legible to the stages that tell text from noise.
const MAX_CROSSED_CONFIDENCE = 0.95;

function assertSupportedScript(segments) {
  const getLength = (items) => getSum(items.map(getItemWidth));
  const fraction =
    getLength(segments.filter((segment) => segment.isUnsupportedScript)) / getLength(segments);
  if (fraction > MAX_UNSUPPORTED_FRACTION) {
    const error = new Error(
      `${Math.round(100 * fraction)}% of the text is not in the Latin script.`,
    );
    throw Object.assign(error, { code: "unsupported_script" });
  }
}

function createUnreadableSegment({ components, box, lineBox = box }) {
  const words = [{ text: "", confidence: 0, isHandwritten: false, box: lineBox }];
  return { components, box, lineBox, isDetected: false, words };
}

function isInRow({ lineBox }, segments) {
  for (const other of segments) {
    const height = Math.max(getHeight(other.lineBox), getHeight(lineBox));
    if (getOverlapY(other.lineBox, lineBox) > 0.8 * height) return true;
  }
  return false;
}

/** Reads the ink that is in line with detected text first, and gives up on the texture of a picture. */
async function readUndetectedSegments(segments, detectedSegments, cropSegment, ocr) {
  if (detectedSegments.length === 0) return [];
  const segmentsByAlignment = groupBy(segments, (segment) => isInRow(segment, detectedSegments));
  const results = [];
  let failureSurplus = 0;
  for (const segment of [true, false].flatMap((key) => segmentsByAlignment.get(key) ?? [])) {
    if (failureSurplus >= MAX_FAILURE_SURPLUS) {
      results.push(createUnreadableSegment(segment));
      continue;
    }
    const [{ words }] = await addWords([segment], cropSegment, ocr);
    if (words.every(({ confidence }) => confidence < MIN_SUCCESS_CONFIDENCE)) failureSurplus++;
    else if (/\d/.test(words[0].text)) failureSurplus--;
    results.push({ words, ...segment });
  }
  return results;
}

function listSegmentWords(segments) {
  const pageWords = [];
  for (const [segmentIndex, { words, isDetected }] of segments.entries()) {
    for (const word of words) pageWords.push({ segmentIndex, isDetected, ...word });
  }
  return pageWords;
}

/**
 * Reads all ink of a page that is not a ruling.
 *
 * @param {import("../rectification/index.js").RectifiedPage} page
 * @param {ReturnType<import("../rulings/index.js").extractRulings>} extraction
 * @returns {Promise<{words: import("../pageContent.js").Word[],
 *   drawings: import("../pageContent.js").Box[]}>} `drawings` is the ink that is too large for text.
 * @throws {Error} With `code` "unsupported_script".
 */
export async function readWords(page, extraction, ocr) {
  const ink = assignInkToRegions(extraction.textGray, page);
  const rulingIndex = indexRulings(extraction, page.textHeight);
  const turnedSegments = await readTurnedSegments(
    findTurnedSegments(ink, page.textHeight, rulingIndex),
    { extraction, textHeight: page.textHeight, rulingIndex },
    ocr,
  );
  const turnedComponents = new Set(listComponents(turnedSegments));
  const { segments, drawings } = findSegments(ink, turnedComponents, page, rulingIndex);

  const cropSegment = createCropper(extraction, [
    ...listComponents(segments),
    ...turnedComponents,
    ...drawings,
  ]);
  const detectedSegments = segments.filter(({ isDetected }) => isDetected);
  const readSegments = [...turnedSegments, ...(await addWords(detectedSegments, cropSegment, ocr))];
  assertSupportedScript(readSegments);
  const undetectedSegments = segments.filter(({ isDetected }) => !isDetected);
  readSegments.push(
    ...(await readUndetectedSegments(undetectedSegments, readSegments, cropSegment, ocr)),
  );

  const scrawls = drawings
    .filter(({ box }) => getHeight(box) > page.textHeight && getWidth(box) > page.textHeight / 5)
    .filter(({ box }) => getHeight(box) < MAX_SCRAWL_HEIGHT * page.textHeight)
    .map((drawing) => createUnreadableSegment(createGroup([drawing], false)));
  const words = listSegmentWords(removeNoise([...readSegments, ...scrawls], page, extraction));
  for (const word of words) {
    if (!word.isHandwritten && isCrossed(word.box, rulingIndex)) {
      word.confidence = Math.min(word.confidence, MAX_CROSSED_CONFIDENCE);
    }
  }
  return { words, drawings: drawings.map(({ box }) => box) };
}
