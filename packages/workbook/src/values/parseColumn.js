import { countMatches } from "../arrays.js";
import { isCodeColumn } from "./codes.js";
import { hasDateShape } from "./dates.js";
import { findEvidence, findIntegerReading, mergeEvidence } from "./notation.js";
import { isAmbiguous, listReadings, NOTATION_KEYS, selectReading } from "./readings.js";

/** A column has a regular form if this share of its cells, and this many, are written in it. */
const MIN_REGULAR_SHARE = 0.75;
const MIN_REGULAR_COUNT = 3;

/** Digits and separators, mixed with the letters that recognition confuses with digits. */
const MALFORMED_VALUE = /^[-($€£]?[\dOoIlSB|.,:' ]+[)%€]?$/;
const UNSEPARATED_DIGITS = /^\D*\d{3,}\D*$/;

function isRegular(entries, hasForm) {
  const count = countMatches(entries, hasForm);
  return count >= MIN_REGULAR_COUNT && count >= MIN_REGULAR_SHARE * entries.length;
}

/** Returns a predicate for the entries that look like a misread value of their column. */
function createIrregularityTest(entries, notation) {
  const digitEntries = entries.filter(({ text }) => /\d/.test(text));
  const hasValues = isRegular(digitEntries, ({ reading }) => reading);
  const hasCents = isRegular(digitEntries, ({ reading }) => reading?.decimalCount === 2);
  const hasIntegers = isRegular(digitEntries, ({ reading }) => reading?.decimalCount === 0);
  return ({ text, reading }) => {
    if (!reading)
      return hasValues && /\d/.test(text) && (MALFORMED_VALUE.test(text) || hasDateShape(text));
    if (reading.decimalCount === 0) return hasCents && UNSEPARATED_DIGITS.test(text);
    return (
      hasIntegers &&
      reading.decimalCount > 0 &&
      reading.decimalSeparator !== notation.decimalSeparator
    );
  };
}

/**
 * In a column of integers such as 2,345, 1.094 has a misread separator. Returns its integer
 * reading, since the decimal one would be wrong by a factor of 1,000.
 */
function createStraySeparatorReader(readingLists, notation) {
  const isIntegerColumn =
    readingLists.some(
      (readings) => findIntegerReading(readings)?.decimalSeparator === notation.decimalSeparator,
    ) && !readingLists.some((readings) => readings.length === 1 && readings[0].decimalCount > 0);
  return ({ readings, reading }) =>
    isIntegerColumn && reading?.decimalCount > 0 ? findIntegerReading(readings) : undefined;
}

function isUndecided({ readings, reading }, evidence, page) {
  if (!isAmbiguous(readings) || evidence[NOTATION_KEYS[reading.kind]]) return false;
  return !(page.isEnglish && reading.decimalCount === 0);
}

/**
 * Decides what the texts of one column stand for, from the column first and then from its page.
 *
 * @param {string[]} texts
 * @param {string} label The column's header.
 * @param {import("./notation.js").PageContext} page
 * @returns {{
 *   notation: import("../model.js").Notation,
 *   values: Array<{reading?: import("./readings.js").Reading, flagReason?: string}>,
 * }} `values[i]` belongs to `texts[i]`, and has no `reading` where that stays text.
 */
export function parseColumn(texts, label, page) {
  const readingLists = texts.map(listReadings);
  const evidence = mergeEvidence(findEvidence(readingLists), page.evidence);
  const notation = mergeEvidence(evidence, page.fallback);
  const entries = readingLists.map((readings, index) => ({
    text: texts[index],
    readings,
    reading: selectReading(readings, notation),
  }));
  if (isCodeColumn(label, entries)) {
    return { notation: { ...notation, isCode: true }, values: texts.map(() => ({})) };
  }

  const isIrregular = createIrregularityTest(entries, notation);
  const readStraySeparator = createStraySeparatorReader(readingLists, notation);
  const values = entries.map((entry) => {
    const { reading } = entry;
    const integerReading = readStraySeparator(entry);
    if (integerReading) return { reading: integerReading, flagReason: "irregular" };
    if (isUndecided(entry, evidence, page)) {
      return { reading, flagReason: `ambiguous_${reading.kind}` };
    }
    return isIrregular(entry) ? { reading, flagReason: "irregular" } : { reading };
  });
  return { notation, values };
}
