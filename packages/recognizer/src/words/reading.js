import {
  hasUnreadMark,
  isIncompleteNumber,
  isNumber,
  joinCharacters,
  readLoneMark,
  spellWord,
} from "./marks.js";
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

/** The readings of upright segments, with the x of each character in page coordinates. */
async function readCharacters(segments, cropSegment, ocr, stretch = 1) {
  const crops = segments.map((segment) => cropSegment(segment, { stretch }));
  const readings = await ocr.readLines(crops);
  for (const [index, reading] of readings.entries()) {
    const { mapToPage, isUnderlined } = crops[index];
    for (const character of reading.characters) character.x = mapToPage(character.x);
    if (isUnderlined) reading.characters = trimUnderscores(reading.characters);
  }
  return readings;
}

async function rereadNumber(reading, segment, cropSegment, ocr) {
  const [widerReading] = await readCharacters([segment], cropSegment, ocr, REREADING_STRETCH);
  const isComplete = isNumber(widerReading.text) && !isIncompleteNumber(widerReading.text, segment);
  return isComplete ? widerReading : { ...reading, isIncomplete: true };
}

function createWord(word, { isHandwritten, isUnsupportedScript, isIncomplete }, segment) {
  const { characters, left, right } = word;
  const text = isHandwritten ? joinCharacters(characters) : spellWord(word, segment);
  let confidence =
    isIncomplete || hasUnreadMark(text, word, segment) ? MAX_INCOMPLETE_CONFIDENCE : 1;
  for (const { probability } of characters) confidence = Math.min(confidence, probability);
  return {
    text,
    confidence: characters.length === 0 || isUnsupportedScript ? 0 : confidence,
    isHandwritten,
    alternatives: characters[0]?.alternatives,
    box: { left, top: segment.lineBox.top, right, bottom: segment.lineBox.bottom },
  };
}

const isNotLeaderRemnant = ({ text }) => !LEADER_REMNANT_PATTERN.test(text);

function createWords(reading, segment) {
  const words = [];
  for (const word of splitIntoWords(segment, reading.characters, reading.isHandwritten)) {
    words.push(createWord(word, reading, segment));
  }
  const remainingWords = words.filter(isNotLeaderRemnant);
  return remainingWords.length > 0 ? remainingWords : words;
}

function createMarkWord(segment) {
  return { text: readLoneMark(segment), confidence: 1, isHandwritten: false, box: segment.lineBox };
}

/**
 * Adds `words`, at least one, and `isUnsupportedScript` to each segment.
 *
 * @param {import("./segments.js").Segment[]} segments
 */
export async function addWords(segments, cropSegment, ocr) {
  const textSegments = segments.filter((segment) => !readLoneMark(segment));
  const readings = await readCharacters(textSegments, cropSegment, ocr);
  const results = [];
  for (const segment of segments) {
    let reading = readings[textSegments.indexOf(segment)];
    if (reading && isIncompleteNumber(reading.text, segment)) {
      reading = await rereadNumber(reading, segment, cropSegment, ocr);
    }
    const words = reading ? createWords(reading, segment) : [createMarkWord(segment)];
    results.push({ words, isUnsupportedScript: reading?.isUnsupportedScript, ...segment });
  }
  return results;
}
