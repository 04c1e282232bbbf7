import { createRandom } from "./random.js";
import { createLabel, createPrintedText, isInAlphabet } from "./samples/lineText.js";
import { getWords } from "./wordLists.js";

const LANGUAGE_WEIGHTS = {
  english: 2,
  german: 1,
  french: 1,
  spanish: 0.7,
  italian: 0.7,
  portuguese: 0.7,
};
// Zipf's law, flattened: documents use rarer words than the subtitles that the lists come from.
const getRankCount = (rank) => 1500 / (rank + 5) ** 0.7;
// Generated lines supply the forms of numbers, dates, codes and punctuation.
const GENERATED_LINE_COUNT = 60000;
// Forms write "Name(s)", which is easily read as "Name($)".
const OPTIONAL_PLURAL_COUNT = 1000;
// Each word of the handwriting labels counts this many times.
const LABEL_WORD_COUNT = 3;

/** Yields the `[word, count]` pairs that the language model is estimated from. */
export function* generateWordCounts(handwrittenLines) {
  for (const [language, weight] of Object.entries(LANGUAGE_WEIGHTS)) {
    for (const [rank, word] of getWords(language).filter(isInAlphabet).entries()) {
      yield [word, Math.round(weight * getRankCount(rank))];
    }
  }
  for (const word of getWords("english").slice(0, OPTIONAL_PLURAL_COUNT)) yield [`${word}(s)`, 1];
  const random = createRandom("language-model");
  for (let index = 0; index < GENERATED_LINE_COUNT; index++) {
    for (const word of createLabel(createPrintedText(random)).split(" ")) yield [word, 1];
  }
  for (const { text } of handwrittenLines) {
    for (const word of createLabel(text).split(" ")) yield [word, LABEL_WORD_COUNT];
  }
}
