import { getHeight } from "../image/box.js";
import { findMaximum, getSum } from "../image/statistics.js";
import { QUARTER_TURN } from "../image/views.js";
import { readLoneMark, spellWord } from "./marks.js";
import { splitIntoWords } from "./wordBoundaries.js";

const MIN_CERTAIN_CONFIDENCE = 0.9;
const LEADER_REMNANT_PATTERN = /^(\.{1,2}|\.{4,})$/;

/** Reads a tall segment upward, downward and upright, until one reading is certain. */
async function readTurnedSegment(segment, cropSegment, ocr) {
  const readings = [];
  for (const angle of [-QUARTER_TURN, QUARTER_TURN, 0]) {
    const fontSize = angle === 0 ? 1.2 * getHeight(segment.box) : segment.fontSize;
    const reading = await ocr.readLine(cropSegment({ ...segment, fontSize }, angle).raster);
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

/**
 * @param {import("./segments.js").Segment} segment
 * @returns {Promise<{words: object[], isUnsupportedScript?: boolean}>} At least one word.
 */
export async function readSegment(segment, cropSegment, ocr) {
  if (segment.isTurned) return readTurnedSegment(segment, cropSegment, ocr);
  const mark = readLoneMark(segment);
  if (mark)
    return { words: [{ text: mark, confidence: 1, isHandwritten: false, box: segment.lineBox }] };

  const { raster, mapToPage } = cropSegment(segment);
  const reading = await ocr.readLine(raster);
  const { isHandwritten, isUnsupportedScript } = reading;
  const characters = reading.characters.map((item) => ({ ...item, x: mapToPage(item.x) }));
  const words = splitIntoWords(segment, characters, isHandwritten).map((word) => {
    const probabilities = word.characters.map(({ probability }) => probability);
    return {
      text: isHandwritten
        ? word.characters.map(({ text }) => text).join("")
        : spellWord(word, segment),
      confidence:
        probabilities.length === 0 || isUnsupportedScript ? 0 : Math.min(...probabilities),
      isHandwritten,
      alternatives: word.characters[0]?.alternatives,
      box: { ...segment.lineBox, left: word.left, right: word.right },
    };
  });
  const remainingWords = words.filter(({ text }) => !LEADER_REMNANT_PATTERN.test(text));
  return { words: remainingWords.length > 0 ? remainingWords : words, isUnsupportedScript };
}
