import { isIncompleteNumber, isNumber, joinCharacters, readLoneMark, spellWord } from "./marks.js";
import { splitIntoWords } from "./wordBoundaries.js";

// The network merges narrow, repeated characters, and keeps them apart in a wider crop.
const REREADING_STRETCH = 1.6;
const MAX_INCOMPLETE_CONFIDENCE = 0.5;
const LEADER_REMNANT_PATTERN = /^(\.{1,2}|\.{4,})$/;

/** The ends of an underline can be read as underscores. */
function trimUnderscores(characters) {
  const isText = ({ text }) => text !== "_" && text !== " ";
  return characters.slice(characters.findIndex(isText), characters.findLastIndex(isText) + 1);
}

/** The reading of an upright segment, with the x of each character in page coordinates. */
async function readCharacters(segment, cropSegment, ocr, stretch = 1) {
  const crop = cropSegment(segment, { stretch });
  const reading = await ocr.readLine(crop);
  for (const character of reading.characters) character.x = crop.mapToPage(character.x);
  if (crop.isUnderlined) reading.characters = trimUnderscores(reading.characters);
  return reading;
}

async function readAllCharacters(segment, cropSegment, ocr) {
  const reading = await readCharacters(segment, cropSegment, ocr);
  if (!isIncompleteNumber(reading.text, segment)) return reading;
  const widerReading = await readCharacters(segment, cropSegment, ocr, REREADING_STRETCH);
  const isComplete = isNumber(widerReading.text) && !isIncompleteNumber(widerReading.text, segment);
  return isComplete ? widerReading : { ...reading, isIncomplete: true };
}

function createWord(word, { isHandwritten, isUnsupportedScript, isIncomplete }, segment) {
  const { characters, left, right } = word;
  let confidence = isIncomplete ? MAX_INCOMPLETE_CONFIDENCE : 1;
  for (const { probability } of characters) confidence = Math.min(confidence, probability);
  return {
    text: isHandwritten ? joinCharacters(characters) : spellWord(word, segment),
    confidence: characters.length === 0 || isUnsupportedScript ? 0 : confidence,
    isHandwritten,
    alternatives: characters[0]?.alternatives,
    box: { left, top: segment.lineBox.top, right, bottom: segment.lineBox.bottom },
  };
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
  const words = splitIntoWords(segment, characters, isHandwritten).map((word) =>
    createWord(word, reading, segment),
  );
  const remainingWords = words.filter(({ text }) => !LEADER_REMNANT_PATTERN.test(text));
  return { words: remainingWords.length > 0 ? remainingWords : words, isUnsupportedScript };
}
