import { isIncompleteNumber, isNumber, joinCharacters, readLoneMark, spellWord } from "./marks.js";
import { splitIntoWords } from "./wordBoundaries.js";

// The network merges narrow, repeated characters, and keeps them apart in a wider crop.
const REREADING_STRETCH = 1.6;
const MAX_INCOMPLETE_CONFIDENCE = 0.5;
const LEADER_REMNANT_PATTERN = /^(\.{1,2}|\.{4,})$/;

/** The reading of an upright segment, with the x of each character in page coordinates. */
async function readCharacters(segment, cropSegment, ocr, stretch = 1) {
  const crop = cropSegment(segment, { stretch });
  const reading = await ocr.readLine(crop);
  return {
    ...reading,
    characters: reading.characters.map((item) => ({ ...item, x: crop.mapToPage(item.x) })),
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
