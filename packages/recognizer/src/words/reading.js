import { getHeight } from "../image/box.js";
import { findMaximum, getSum } from "../image/statistics.js";
import { QUARTER_TURN } from "../image/views.js";
import { isIncompleteNumber, isNumber, joinCharacters, readLoneMark, spellWord } from "./marks.js";
import { splitIntoWords } from "./wordBoundaries.js";

const MIN_CERTAIN_CONFIDENCE = 0.9;
// The network merges narrow, repeated characters, and keeps them apart in a wider crop.
const REREADING_STRETCH = 1.6;
const MAX_INCOMPLETE_CONFIDENCE = 0.5;
const LEADER_REMNANT_PATTERN = /^(\.{1,2}|\.{4,})$/;

/** Reads a tall segment upward, downward and upright, until one reading is certain. */
async function readTurnedSegment(segment, cropSegment, ocr) {
  const readings = [];
  for (const angle of [-QUARTER_TURN, QUARTER_TURN, 0]) {
    const fontSize = angle === 0 ? 1.2 * getHeight(segment.box) : segment.fontSize;
    const reading = await ocr.readLine(cropSegment({ ...segment, fontSize }, { angle }).raster);
    readings.push({ ...reading, isTurned: angle !== 0 });
    if (reading.text.length > 2 && reading.confidence > MIN_CERTAIN_CONFIDENCE) break;
  }
  const { text, confidence, isHandwritten, isTurned } = findMaximum(readings, (reading) =>
    getSum(reading.characters.map(({ probability }) => probability ** 4)),
  );
  return {
    words: [{ text, confidence: text ? confidence : 0, isHandwritten, isTurned, box: segment.box }],
  };
}

/** The reading of an upright segment, with the x of each character in page coordinates. */
async function readCharacters(segment, cropSegment, ocr, stretch = 1) {
  const { raster, mapToPage } = cropSegment(segment, { stretch });
  const reading = await ocr.readLine(raster);
  return {
    ...reading,
    characters: reading.characters.map((item) => ({ ...item, x: mapToPage(item.x) })),
  };
}

async function readAllCharacters(segment, cropSegment, ocr) {
  const reading = await readCharacters(segment, cropSegment, ocr);
  if (!isIncompleteNumber(reading.text, segment)) return reading;
  const widerReading = await readCharacters(segment, cropSegment, ocr, REREADING_STRETCH);
  const isComplete = isNumber(widerReading.text) && !isIncompleteNumber(widerReading.text, segment);
  return isComplete ? widerReading : { ...reading, isIncomplete: true };
}

/**
 * @param {import("./segments.js").Segment} segment
 * @returns {Promise<{words: object[], isUnsupportedScript?: boolean}>} At least one word.
 */
export async function readSegment(segment, cropSegment, ocr) {
  if (segment.isTurned) return readTurnedSegment(segment, cropSegment, ocr);
  const mark = readLoneMark(segment);
  if (mark)
    return { words: [{ text: mark, confidence: 1, isHandwritten: false, box: segment.lineBox }] };

  const reading = await readAllCharacters(segment, cropSegment, ocr);
  const { characters, isHandwritten, isUnsupportedScript } = reading;
  const maxConfidence = reading.isIncomplete ? MAX_INCOMPLETE_CONFIDENCE : 1;
  const words = splitIntoWords(segment, characters, isHandwritten).map((word) => {
    const probabilities = word.characters.map(({ probability }) => probability);
    return {
      text: isHandwritten ? joinCharacters(word.characters) : spellWord(word, segment),
      confidence:
        probabilities.length === 0 || isUnsupportedScript
          ? 0
          : Math.min(maxConfidence, ...probabilities),
      isHandwritten,
      alternatives: word.characters[0]?.alternatives,
      box: { ...segment.lineBox, left: word.left, right: word.right },
    };
  });
  const remainingWords = words.filter(({ text }) => !LEADER_REMNANT_PATTERN.test(text));
  return { words: remainingWords.length > 0 ? remainingWords : words, isUnsupportedScript };
}
