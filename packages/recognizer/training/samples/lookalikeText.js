// Short texts around the characters that are most often confused: accents, S and $, I, l and 1,
// O and 0, points and commas, and footnote marks.
import { ACCENTED_LETTERS } from "../../src/ocr/alphabet.js";
import { getWords } from "../wordLists.js";
import { createPhrase, FOOTNOTE_MARKS } from "./lineText.js";
import { createDigits, createPlainNumber } from "./valueText.js";

const WORDS = ["german", "french", "spanish", "italian", "portuguese"].flatMap(getWords);
const WORDS_BY_ACCENT = [...`${ACCENTED_LETTERS}ßéèêäöüíó`].map((letter) =>
  WORDS.filter((word) => word.includes(letter)),
);

function createAccentedWord(random) {
  const word = random.pickItem(random.pickItem(WORDS_BY_ACCENT));
  return random.pickItem([word, word, word[0].toUpperCase() + word.slice(1), word.toUpperCase()]);
}

function createAbbreviation(random) {
  const letters = Array.from({ length: random.getInteger(2, 4) }, () =>
    random.pickItem("ABCCDEFGHIIJKLMNOOPQRSSTUVWXYZ"),
  ).join("");
  return random.pickItem([
    letters,
    `(${letters})`,
    `${letters}s`,
    `${letters}-${createDigits(random, 2)}`,
  ]);
}

export function createLookalikeText(random) {
  const digits = createDigits(random, random.getInteger(1, 3));
  return random.pickWeightedItem([
    [6, () => createAccentedWord(random)],
    [3, () => random.shuffleItems([createAccentedWord(random), random.pickItem(WORDS)]).join(" ")],
    [3, () => random.pickItem("SSS$$$E€£BQZGT#<≤≥") + digits],
    [
      1,
      () => `${digits} ${random.pickItem(["l", "l", "ml", "g", "lb", "oz", "t", "s", "x", "€"])}`,
    ],
    [2, () => createAbbreviation(random)],
    [
      2,
      () => `${createPhrase(random, 1)} ${random.pickItem([digits, createAbbreviation(random)])}`,
    ],
    [4, () => createPlainNumber(random)],
    [2, () => createPlainNumber(random) + random.pickItem(FOOTNOTE_MARKS)],
    [1, () => createPhrase(random, 1) + random.pickItem(FOOTNOTE_MARKS)],
    [
      0.7,
      () =>
        random.pickItem(FOOTNOTE_MARKS) + random.pickItem([` ${createPhrase(random, 1)}`, digits]),
    ],
    [1.5, () => `${random.pickItem("••••-–○■✓✗☐☐☑☒")} ${createPhrase(random, 1)}`],
  ])();
}
