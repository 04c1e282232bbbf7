import { getCenter, getHeight, getWidth } from "../image/box.js";
import { findMaximum, getSum } from "../image/statistics.js";
import { createCropper } from "./crops.js";
import { findInkComponents } from "./ink.js";
import { findSegments } from "./segments.js";
import { splitIntoWords } from "./wordBoundaries.js";

const QUARTER_TURN = Math.PI / 2;

/** A lone horizontal bar is a dash, and its length says which. The network often misses it. */
function readDash({ components, box, fontSize }) {
  const [width, height] = [getWidth(box), getHeight(box)];
  if (components.length > 1 || height > 0.3 * fontSize || width < 1.3 * height) return null;
  if (width < 0.47 * fontSize) return "-";
  return width < 0.75 * fontSize ? "–" : "—";
}

async function readTurnedSegment(segment, cropSegment, ocr) {
  const readings = [];
  for (const angle of [-QUARTER_TURN, QUARTER_TURN, 0]) {
    const fontSize = angle === 0 ? 1.2 * getHeight(segment.box) : segment.fontSize;
    const reading = await ocr.readLine(cropSegment({ ...segment, fontSize }, angle).raster);
    readings.push({ ...reading, isTurned: angle !== 0 });
    if (reading.text.length > 2 && reading.confidence > 0.9) break;
  }
  const { text, confidence, isHandwritten, isTurned } = findMaximum(readings, (reading) =>
    getSum(reading.characters.map(({ probability }) => probability ** 4)),
  );
  return [{ text, confidence, isHandwritten, isTurned, box: segment.box }];
}

async function readSegment(segment, cropSegment, ocr) {
  if (segment.isTurned) return readTurnedSegment(segment, cropSegment, ocr);
  const dash = readDash(segment);
  if (dash) return [{ text: dash, confidence: 1, isHandwritten: false, box: segment.lineBox }];

  const { raster, mapToPage } = cropSegment(segment);
  const reading = await ocr.readLine(raster);
  const { isHandwritten } = reading;
  const characters = reading.characters.map((item) => ({ ...item, x: mapToPage(item.x) }));
  return splitIntoWords(segment, characters, isHandwritten).map((word) => ({
    text: word.characters.map(({ text }) => text).join(""),
    confidence:
      word.characters.length > 0
        ? Math.min(...word.characters.map(({ probability }) => probability))
        : 0,
    isHandwritten,
    box: { ...segment.lineBox, left: word.left, right: word.right },
  }));
}

function isNoise(segment, words, { isOnPaper, textHeight }) {
  const isLegible = words.some(
    ({ text, confidence }) => /[\p{L}\p{N}]{2}/u.test(text) && confidence > 0.8,
  );
  if (!isOnPaper(...getCenter(segment.box))) return !isLegible;
  const isSmall = getHeight(segment.box) < 0.5 * textHeight;
  return !segment.isDetected && isSmall && words.every(({ confidence }) => confidence < 0.8);
}

export async function readWords(page, extraction, ocr) {
  const components = findInkComponents(extraction.textGray);
  const { segments, drawings } = findSegments(components, page, extraction);
  const cropSegment = createCropper(extraction.textGray, [
    ...segments.flatMap((segment) => segment.components),
    ...drawings,
  ]);
  const words = [];
  for (const [segmentIndex, segment] of segments.entries()) {
    const segmentWords = await readSegment(segment, cropSegment, ocr);
    if (isNoise(segment, segmentWords, page)) continue;
    words.push(
      ...segmentWords.map((word) => ({ ...word, segmentIndex, isDetected: segment.isDetected })),
    );
  }
  return { words, drawings };
}
