// A character n-gram model of single words, in all supported languages at once. It ignores case
// and tells no digit from another, so it never prefers one number to another of the same form.
import { gunzipSync, gzipSync } from "node:zlib";

import { groupBy } from "../image/statistics.js";
import { CLASS_COUNT } from "./alphabet.js";

const MAX_CONTEXT_LENGTH = 6;
// Rarer contexts are not stored. Lower knows more words, and makes the file larger.
const MIN_CONTEXT_COUNT = 6;
// The number of occurrences that the estimate from the next shorter context counts as.
const SMOOTHING_COUNT = 12;
const WORD_BOUNDARY = " ";
const ROOT_NODE = 0;

const foldText = (text) => text.toLowerCase().replace(/\d/g, "0");

const traitsByCharacter = new Map();

/** The code of the character's folded form, and its case. Cached, as a search asks for few. */
function getTraits(character = WORD_BOUNDARY) {
  let traits = traitsByCharacter.get(character);
  if (!traits) {
    traits = {
      symbolCode: foldText(character).charCodeAt(0),
      isDigit: /\d/.test(character),
      isUpperCase: character !== character.toLowerCase(),
      isLowerCase: character !== character.toUpperCase(),
    };
    traitsByCharacter.set(character, traits);
  }
  return traits;
}

function getCapitalProbability(prefix) {
  const { isLowerCase, isUpperCase } = getTraits(prefix.at(-1));
  if (isLowerCase) return 0.003;
  if (isUpperCase) return getTraits(prefix.at(-2)).isUpperCase ? 0.99 : 0.25;
  return 0.4;
}

/** The probability of a character among the characters that fold to the same one. */
function getUnfoldingProbability({ isDigit, isUpperCase, isLowerCase }, capitalProbability) {
  if (isDigit) return 0.1;
  if (isUpperCase) return capitalProbability;
  return isLowerCase ? 1 - capitalProbability : 1;
}

function countNgrams(wordCounts) {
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
  return counts;
}

/**
 * Serializes the n-gram counts as a trie in breadth-first order, in which the children of a node
 * are consecutive. It takes a fraction of the memory and loading time of a Map.
 *
 * @param {Iterable<[word: string, count: number]>} wordCounts
 */
export function encodeLanguageModel(wordCounts) {
  const counts = countNgrams(wordCounts);
  const extensions = groupBy([...counts.keys()].filter(Boolean), (ngram) => ngram.slice(0, -1));
  const ngrams = [""];
  const childCounts = [];
  for (let index = 0; index < ngrams.length; index++) {
    const isContext = counts.get(ngrams[index]) >= MIN_CONTEXT_COUNT;
    const children = (isContext && extensions.get(ngrams[index])) || [];
    ngrams.push(...children.sort((first, second) => counts.get(second) - counts.get(first)));
    childCounts.push(children.length);
  }
  return gzipSync(
    JSON.stringify({
      symbols: ngrams.map((ngram) => ngram.at(-1) ?? WORD_BOUNDARY).join(""),
      counts: ngrams.map((ngram) => counts.get(ngram)),
      childCounts,
    }),
  );
}

/**
 * @returns {(prefix: string, character: string) => number} The probability that `character` follows
 *   `prefix`. A space is the end of the word.
 */
export function decodeLanguageModel(bytes) {
  const trie = JSON.parse(gunzipSync(bytes));
  const { childCounts } = trie;
  // The garbage collector does not scan a typed array.
  const symbolCodes = Uint16Array.from(trie.symbols, (symbol) => symbol.charCodeAt(0));
  const counts = Uint32Array.from(trie.counts);
  const firstChildren = new Int32Array(counts.length + 1).fill(ROOT_NODE + 1);
  childCounts.forEach((count, node) => (firstChildren[node + 1] = firstChildren[node] + count));

  function findChild(node, symbolCode) {
    const end = firstChildren[node + 1];
    for (let child = firstChildren[node]; child < end; child++) {
      if (symbolCodes[child] === symbolCode) return child;
    }
    return null;
  }

  function findContext(history, start) {
    let node = ROOT_NODE;
    for (let index = start; index < history.length && node !== null; index++) {
      node = findChild(node, history.charCodeAt(index));
    }
    return node;
  }

  /** `contexts` are the nodes of the known endings of the prefix's last word, shortest first. */
  function analyzePrefix(prefix) {
    const word = prefix.slice(prefix.lastIndexOf(WORD_BOUNDARY) + 1);
    const history = foldText((WORD_BOUNDARY + word).slice(-MAX_CONTEXT_LENGTH));
    const contexts = [];
    for (let start = history.length; start >= 0; start--) {
      const context = findContext(history, start);
      if (context === null || counts[context] < MIN_CONTEXT_COUNT) break;
      contexts.push(context);
    }
    return { prefix, contexts, capitalProbability: getCapitalProbability(word) };
  }

  // A search asks for several characters after each prefix.
  let analysis = analyzePrefix("");

  return function getProbability(prefix, character) {
    if (analysis.prefix !== prefix) analysis = analyzePrefix(prefix);
    const traits = getTraits(character);
    let probability = 1 / CLASS_COUNT;
    for (const context of analysis.contexts) {
      const child = findChild(context, traits.symbolCode);
      const count = child === null ? 0 : counts[child];
      probability = (count + SMOOTHING_COUNT * probability) / (counts[context] + SMOOTHING_COUNT);
    }
    return probability * getUnfoldingProbability(traits, analysis.capitalProbability);
  };
}
