// Random text for a table cell or a line of prose.
import {
  ACCENTED_LETTERS,
  ALPHABET,
  encodeText,
  GREEK_LETTERS,
  MARKS,
  RARE_LETTERS,
  SUPERSCRIPTS,
  SYMBOLS,
} from "../../src/ocr/alphabet.js";
import { getWords } from "../wordLists.js";
import { createTechnicalText } from "./technicalText.js";
import {
  createCode,
  createDate,
  createDigits,
  createNumber,
  createPlainNumber,
  createTime,
} from "./valueText.js";

const LANGUAGES = [
  [50, "english"],
  [10, "german"],
  [10, "french"],
  [8, "spanish"],
  [6, "italian"],
  [8, "portuguese"],
  ...["polish", "czech", "turkish", "danish"].map((language) => [1, language]),
];
const SHORT_TOKENS = (
  "I II III IV VI XI (i) (ii) (a) (b) (1) n/a N/A n.a. No. Nº nº n° 1º 2ª e.g. i.e. U.S. 1st 2nd " +
  "10th Q1 (%) ($) (€) (£) & & - – — / = + % # Qty VAT"
).split(" ");

export const capitalizeWord = (word) => word[0].toUpperCase() + word.slice(1);

export function createFootnoteMark(random) {
  const digit = random.pickItem("111222334456789");
  const mark = random.pickWeightedItem([
    [12, digit],
    [6, random.pickItem("aabbcde")],
    [4, digit + createDigits(random, 1)],
    [2, `${digit})`],
    [2, `(${random.pickItem([digit, digit, "a", "b"])})`],
  ]);
  return [...mark].map((character) => SUPERSCRIPTS[character]).join("");
}

function createWord(random, language) {
  const words = getWords(language);
  // Frequent words are favoured, but far less than in prose, so that the layer reads letters.
  const pickWord = () => words[Math.floor(words.length * random.getFloat() ** 3.5)];
  const candidates = Array.from({ length: random.getBoolean(0.4) ? 12 : 1 }, pickWord);
  const word = candidates.find((candidate) => /[^ -~]/.test(candidate)) ?? candidates[0];
  if (!random.getBoolean(language === "english" ? 0.004 : 0.06)) return word;
  const letter = random.pickItem(`${ACCENTED_LETTERS.repeat(2)}${RARE_LETTERS}ßjkqwxyz`);
  return word.replace(random.pickItem(word), letter);
}

function addPunctuation(random, word, language) {
  const createOtherWord = () => createWord(random, language);
  return random.pickWeightedItem([
    [8, () => `${word},`],
    [7, () => `${word}.`],
    [4, () => word + random.pickItem(":::;;?!*")],
    [3, () => random.pickItem([`(${word})`, `(${word})`, `(${word}`, `${word})`, `${word}).`])],
    [
      2,
      () => [...random.pickItem(["“”", '""', "‘’", "[]", "[]", "«»", "¿?", "¡!", "{}"])].join(word),
    ],
    [4, () => word + random.pickItem("----//—_") + createOtherWord()],
    [1.5, () => random.pickItem([`${word}’s`, `${word}'s`, `l’${word}`, `d'${word}`])],
    [0.7, () => `${random.pickItem([`${word}@`, "www."])}${createOtherWord()}.com`],
  ])();
}

export function createPhrase(random, wordCount) {
  const language = random.pickWeightedItem(LANGUAGES);
  const applyCase = random.pickWeightedItem([
    [3, (word) => word],
    [4, (word, index) => (index === 0 ? capitalizeWord(word) : word)],
    [2, capitalizeWord],
    [2, (word) => word.toUpperCase()],
  ]);
  const createToken = (_, index) => {
    const word = applyCase(createWord(random, language), index);
    return random.pickWeightedItem([
      [72, () => word],
      [18, () => addPunctuation(random, word, language)],
      [5, createNumber],
      [4, () => random.pickItem(SHORT_TOKENS)],
      [1, createCode],
    ])(random);
  };
  return Array.from({ length: wordCount }, createToken).join(" ");
}

function createSymbolText(random) {
  const symbol = random.pickItem(GREEK_LETTERS + MARKS + SYMBOLS + "•••✓✓≤≥±µ");
  const createOperand = () =>
    random.pickItem(["", createPhrase(random, 1), createPlainNumber(random)]);
  const separator = MARKS.includes(symbol) ? " " : random.pickItem(["", " "]);
  return [createOperand(), symbol, createOperand()].join(separator).trim();
}

function createLeaderText(random) {
  const leader = random.pickItem([".", ".", " ."]).repeat(random.getInteger(3, 18));
  const value = random.pickItem(["", ` ${createNumber(random)}`]);
  return `${createPhrase(random, 1)}${random.pickItem(["", " "])}${leader.trim()}${value}`;
}

function createLoneCharacter(random) {
  return random.pickItem(
    random.pickWeightedItem([
      [5, "01234567890"],
      [1.5, "-–—"],
      [2, `${MARKS}✓✓✓✗•xX*#%$€£†‡`],
      [1.5, ALPHABET.filter((character) => /[A-Za-z]/.test(character))],
      [0.5, ["..", "...", "--", ":", "(X)", "(†)"]],
    ]),
  );
}

export function createPrintedText(random) {
  return random.pickWeightedItem([
    [27, () => createPhrase(random, random.getInteger(1, 3))],
    [7, () => createPhrase(random, random.getInteger(4, 13))],
    [25, createNumber],
    [
      3,
      () => Array.from({ length: random.getInteger(2, 4) }, () => createNumber(random)).join(" "),
    ],
    [4, createDate],
    [2, createTime],
    [6, createCode],
    [10, createLoneCharacter],
    [8, createSymbolText],
    [1.5, createLeaderText],
    [1.5, () => random.pickItem(SHORT_TOKENS)],
    [
      3,
      () => random.pickItem([createPlainNumber, createNumber])(random) + createFootnoteMark(random),
    ],
    [7, createTechnicalText],
    [
      3,
      () =>
        createPhrase(random, random.getInteger(1, 3)).replace(
          / |$/,
          `${random.pickItem(["", "", ".", ","])}${createFootnoteMark(random)}$&`,
        ),
    ],
  ])(random);
}

export function createHandwrittenText(random) {
  return random.pickWeightedItem([
    [34, () => createPhrase(random, random.pickItem([1, 1, 1, 2, 2]))],
    [1, () => createPhrase(random, random.getInteger(4, 7))],
    [16, createPlainNumber],
    [
      10,
      () =>
        createDigits(random, random.getInteger(2, 4)).replace(
          /\d$/,
          `${random.pickItem([".", ",", ""])}$&`,
        ),
    ],
    [12, createNumber],
    [9, createDate],
    [4, createTime],
    [3, createCode],
    [7, () => random.pickItem("01234567890123456789-xX✓✓")],
  ])(random);
}

/**
 * Returns the text that the layer should output: one dash, straight quotes, single spaces, and
 * subscripts and ordinal suffixes as ordinary characters.
 */
export function createLabel(text) {
  return text
    .replace(/[–—−]/g, "-")
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/[₀-₉]|ˢᵗ|ⁿᵈ|ʳᵈ|ᵗʰ|ᵉʳ/g, (characters) => characters.normalize("NFKC"))
    .replace(/ +/g, " ")
    .trim();
}

export function isInAlphabet(text) {
  return !encodeText(createLabel(text)).includes(-1);
}
