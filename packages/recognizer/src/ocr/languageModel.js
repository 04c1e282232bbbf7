// A character n-gram model of single words, in all supported languages at once. It ignores case
// and tells no digit from another, so it never prefers one number to another of the same form.
import { gunzipSync, gzipSync } from "node:zlib";

import { CLASS_COUNT } from "./alphabet.js";

const MAX_CONTEXT_LENGTH = 6;
// Rarer contexts are not stored. Lower knows more words, and makes the file larger.
const MIN_CONTEXT_COUNT = 6;
// The number of occurrences that the estimate from the next shorter context counts as.
const SMOOTHING_COUNT = 12;
const WORD_BOUNDARY = " ";

const foldText = (text) => text.toLowerCase().replace(/\d/g, "0");
const isUpperCase = (character = "") => character !== character.toLowerCase();
const isLowerCase = (character = "") => character !== character.toUpperCase();

function getCapitalProbability(prefix) {
  if (isLowerCase(prefix.at(-1))) return 0.003;
  if (isUpperCase(prefix.at(-1))) return isUpperCase(prefix.at(-2)) ? 0.99 : 0.25;
  return 0.4;
}

/** The probability of `character` among the characters that fold to the same one. */
function getUnfoldingProbability(prefix, character) {
  if (/\d/.test(character)) return 0.1;
  if (isUpperCase(character)) return getCapitalProbability(prefix);
  return isLowerCase(character) ? 1 - getCapitalProbability(prefix) : 1;
}

/** @param {Iterable<[word: string, count: number]>} wordCounts */
export function encodeLanguageModel(wordCounts) {
  const counts = new Map();
  for (const [word, count] of wordCounts) {
    const text = WORD_BOUNDARY + foldText(word) + WORD_BOUNDARY;
    for (let end = 2; end <= text.length; end++) {
      for (let length = 0; length <= Math.min(end, MAX_CONTEXT_LENGTH + 1); length++) {
        const ngram = text.slice(end - length, end);
        counts.set(ngram, (counts.get(ngram) ?? 0) + count);
      }
    }
  }
  const entries = [...counts].filter(
    ([ngram]) => counts.get(ngram.slice(0, -1)) >= MIN_CONTEXT_COUNT,
  );
  return gzipSync(JSON.stringify(entries.sort()));
}

/**
 * @returns {(prefix: string, character: string) => number} The probability that `character` follows
 *   `prefix`. A space is the end of the word.
 */
export function decodeLanguageModel(bytes) {
  const counts = new Map(JSON.parse(gunzipSync(bytes)));

  return function getProbability(prefix, character) {
    const word = prefix.slice(prefix.lastIndexOf(WORD_BOUNDARY) + 1);
    const history = foldText((WORD_BOUNDARY + word).slice(-MAX_CONTEXT_LENGTH));
    const symbol = foldText(character);
    let probability = 1 / CLASS_COUNT;
    for (let start = history.length; start >= 0; start--) {
      const context = history.slice(start);
      const contextCount = counts.get(context) ?? 0;
      if (contextCount < MIN_CONTEXT_COUNT) break;
      probability =
        ((counts.get(context + symbol) ?? 0) + SMOOTHING_COUNT * probability) /
        (contextCount + SMOOTHING_COUNT);
    }
    return probability * getUnfoldingProbability(word, character);
  };
}
