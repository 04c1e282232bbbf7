// The cells of a column mostly share one format: one decimal, dd.mm.yy, capitals. That decides
// between readings that the ink alone does not, such as "119", "11.9" and "1l,9".
import { findMaximum, getFraction } from "../image/statistics.js";
import { SUPERSCRIPTS } from "./alphabet.js";
import { getReadingKey, normalizeScores } from "./tokens.js";

// The share of a column that a format has when no other cell has it. Lower overrules clearer ink.
const UNSEEN_FORMAT_SHARE = { printed: 0.02, handwritten: 0.002 };
const MIN_CELL_COUNT = 4;
// Longer cells are prose, which has no format.
const MAX_WORD_COUNT = 4;
const ITERATION_COUNT = 3;
// A small comma can be read as a point with certainty. With this score, a printed separator that
// contradicts its column is flagged, but not changed.
const SWAPPED_SEPARATOR_SCORE = 0.003;
// Higher would flag a column of codes, such as IP addresses, that look like malformed numbers.
const REGROUPED_SCORE = 0.15;
// In a serif face, only its column tells "25l" from 251. The result stays flagged.
const LOOKALIKE_SCORE = 0.15;
// Not part of a format, so that a column can neither drop a minus nor make a digit of a mark.
const SIGN_OR_FOOTNOTE_MARK = new RegExp(
  `^[-+](?=.?\\d)|(?<=.)[*†‡${Object.values(SUPERSCRIPTS).join("")}]+$`,
  "g",
);

/** "1,234.50" and "12.99" have the format "9.00"; "03.08.25" has "9.00.00"; "Oak Rd" has "Aa". */
function getFormat(text) {
  // Accounts print a detached currency sign in only some rows.
  return getReadingKey(text.replace(/^\p{Sc} /u, ""))
    .replace(SIGN_OR_FOOTNOTE_MARK, "")
    .replace(/\d/g, "0")
    .replace(/0+(([,.' ])000(?=\2[0]00|(?!\2)[,.' ]0))*/, "9")
    .replace(/\p{Lu}\p{Ll}+( \p{L}\p{Ll}*)*/gu, "Aa")
    .replace(/\p{Lu}+( \p{Lu}+)*/gu, "A")
    .replace(/\p{Ll}+( \p{Ll}+)*/gu, "a");
}

const isNumber = (text) => /^\P{L}*\d\P{L}*$/u.test(text);

function swapSeparators(text) {
  return text.replace(/(?<=\d)[.,](?=\d)/g, (separator) => (separator === "." ? "," : "."));
}

/** No number has one separator for both groups and decimals: "1.260.00" is "1,260.00". */
function swapGroupSeparators(text) {
  return text.replace(/^\D*\d{1,3}(?:([.,])\d{3})+(?=\1\d\d?\D*$)/, swapSeparators);
}

/**
 * Returns the cell's text and its variants with one token replaced, or null if its words do not
 * spell their best alternatives, as after a correction by another stage.
 */
function listAlternatives({ text, words }, isNumberColumn) {
  if (words.length > MAX_WORD_COUNT) return null;
  const tokens = [];
  for (let index = 0; index < words.length; index += tokens.at(-1)[0].text.split(" ").length) {
    if (!words[index].alternatives?.length) return null;
    tokens.push(words[index].alternatives);
  }
  const bestTexts = tokens.map(([best]) => best.text);
  if (bestTexts.join(" ") !== text) return null;

  const variants = tokens.flatMap(([best, ...others], index) =>
    others.map((other) => ({
      text: bestTexts.with(index, other.text).filter(Boolean).join(" "),
      score: other.probability / best.probability,
    })),
  );
  const swappedText = swapSeparators(text);
  if (swappedText !== text) {
    variants.push({ text: swappedText, score: SWAPPED_SEPARATOR_SCORE });
  }
  const regroupedText = swapGroupSeparators(text);
  if (regroupedText !== text) variants.push({ text: regroupedText, score: REGROUPED_SCORE });
  const digitText = text.replace(/[Il]/g, "1");
  if (isNumberColumn && digitText !== text && /\d/.test(text) && isNumber(digitText)) {
    variants.push({ text: digitText, score: LOOKALIKE_SCORE });
  }
  return normalizeScores([{ text, score: 1 }, ...variants]);
}

function sumByFormat(alternatives) {
  const sums = new Map();
  for (const { format, probability } of alternatives) {
    sums.set(format, (sums.get(format) ?? 0) + probability);
  }
  return sums;
}

function createEstimate({ text, probability }) {
  return { text, format: getFormat(text), inkProbability: probability, probability };
}

/** Weighs a cell's estimates by their formats' shares of the column, without the cell's own vote. */
function updateEstimates(estimates, { counts, cellCount }, isHandwritten) {
  const unseenShare = UNSEEN_FORMAT_SHARE[isHandwritten ? "handwritten" : "printed"];
  const ownCounts = sumByFormat(estimates);
  let totalProbability = 0;
  for (const estimate of estimates) {
    const share = (counts.get(estimate.format) - ownCounts.get(estimate.format)) / cellCount;
    estimate.probability = estimate.inkProbability * (share + unseenShare);
    totalProbability += estimate.probability;
  }
  for (const estimate of estimates) estimate.probability /= totalProbability;
}

/**
 * Chooses among each cell's alternatives by the formats of the other cells, without running the
 * network again.
 *
 * @param {{text: string, confidence: number, isHandwritten: boolean, words: object[]}[]} cells The
 *   non-empty body cells of one column. Each word has the `alternatives` of its first character.
 * @returns {{text: string, confidence: number}[]}
 */
export function decodeColumn(cells) {
  if (cells.length < MIN_CELL_COUNT)
    return cells.map(({ text, confidence }) => ({ text, confidence }));
  const isNumberColumn = getFraction(cells, ({ text }) => isNumber(text)) > 0.6;
  const cellAlternatives = cells.map((cell) => listAlternatives(cell, isNumberColumn));
  const cellEstimates = cells.map(({ text }, index) =>
    (cellAlternatives[index] ?? [{ text, probability: 1 }]).map(createEstimate),
  );

  // Expectation-maximization.
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    const column = { counts: sumByFormat(cellEstimates.flat()), cellCount: cells.length };
    for (const [index, estimates] of cellEstimates.entries()) {
      if (estimates.length > 1) updateEstimates(estimates, column, cells[index].isHandwritten);
    }
  }

  return cells.map(({ text, confidence }, index) => {
    if (!cellAlternatives[index]) return { text, confidence };
    const best = findMaximum(cellEstimates[index], ({ probability }) => probability);
    // Doubt that did not come from the alternatives, such as about the script, remains.
    const otherConfidence = Math.min(1, confidence / cellAlternatives[index][0].probability);
    return { text: best.text, confidence: best.probability * otherConfidence };
  });
}
