// Short texts around the characters that are most often confused: accents, S and $, I, l and 1,
// O and 0, points and commas, and footnote marks.
import { ACCENTED_LETTERS } from "../../src/ocr/alphabet.js";
import { getWords } from "../wordLists.js";
import { capitalizeWord, createFootnoteMark, createPhrase } from "./lineText.js";
import {
  createCode,
  createDate,
  createDigits,
  createNumber,
  createPlainNumber,
  createTime,
} from "./valueText.js";

const WORDS = ["german", "french", "spanish", "italian", "portuguese"].flatMap(getWords);
const WORDS_BY_ACCENT = [...`${ACCENTED_LETTERS}ßéèêäöüíó`]
  .map((letter) => WORDS.filter((word) => word.includes(letter)))
  .filter((words) => words.length > 0);
const WORDS_WITH_I = [...getWords("english"), ...WORDS].filter((word) => /^i./i.test(word));
const NARROW_WORDS = getWords("english").filter((word) => /(.)\1|[fijlrt]{2}/.test(word));

function createAccentedWord(random) {
  const word = random.pickItem(random.pickItem(WORDS_BY_ACCENT));
  return random.pickItem([word, word, capitalizeWord(word), word.toUpperCase()]);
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
    [1, () => capitalizeWord(random.pickItem(WORDS_WITH_I))],
    [
      2,
      () => `${createPhrase(random, 1)} ${random.pickItem([digits, createAbbreviation(random)])}`,
    ],
    [3, () => createPlainNumber(random)],
    [2, () => random.pickItem([createDate, createDate, createTime, createCode])(random)],
    [0.5, () => random.pickItem(["RM", "CHF ", "EUR ", "R$", "US$"]) + createPlainNumber(random)],
    [2, () => createPlainNumber(random) + createFootnoteMark(random)],
    [1, () => createPhrase(random, 1) + createFootnoteMark(random)],
    [
      0.7,
      () => createFootnoteMark(random) + random.pickItem([` ${createPhrase(random, 1)}`, digits]),
    ],
    [1.5, () => `${random.pickItem("••••-–○■✓✗☐☐☑☒")} ${createPhrase(random, 1)}`],
  ])();
}

/** Quotation marks resemble each other and footnote marks, and brackets resemble I, l and 1. */
export function createQuotedText(random) {
  const [opening, closing] = random.pickItem([
    "‘’",
    "‘’",
    "‘’",
    "“”",
    "“”",
    "''",
    '""',
    "[]",
    "()",
  ]);
  return opening + createPhrase(random, 1) + closing + random.pickItem(["", "", "", ",", "."]);
}

/** Narrow and doubled characters, which merge in a squeezed crop. */
export function createNarrowText(random) {
  const createWord = () => {
    const word = random.pickItem(NARROW_WORDS);
    const casedWord = random.pickWeightedItem([
      [7, word],
      [3, capitalizeWord(word)],
      [0.7, word.toUpperCase()],
    ]);
    return (
      casedWord +
      (random.getBoolean(0.2) ? random.pickItem([",", ",", ".", ".", ":", ".,", ".-"]) : "")
    );
  };
  const createToken = () =>
    random.pickWeightedItem([
      [8, createWord],
      [5, () => createPhrase(random, 1)],
      [2, () => createNumber(random)],
      [0.5, () => random.pickItem(["x", "-", "e.g.,", "i.e.,", "a", "I", "mg/L", "µg/l", "km/h"])],
    ])();
  return random.pickWeightedItem([
    [
      6,
      () => Array.from({ length: random.pickItem([1, 1, 2, 2, 3, 4, 8]) }, createToken).join(" "),
    ],
    [3, () => createPlainNumber(random)],
    [2, () => createNumber(random)],
  ])();
}
