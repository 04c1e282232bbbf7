import { countMatches } from "../arrays.js";
import { FOOTNOTE_MARK } from "./codes.js";
import { hasDateShape } from "./dates.js";
import { findIntegerReading } from "./notation.js";

/** A column has a regular form if this share of its cells, and this many, are written in it. */
const MIN_REGULAR_SHARE = 0.75;
const MIN_REGULAR_COUNT = 3;

/** Digits and separators, mixed with the letters that recognition confuses with digits. */
const MALFORMED_VALUE = /^(?=.*\d)[-($€£]?[\dOoIlSB|.,:' ]+[)%€]?$/;

/** Returns true if `text`, which has no reading, is probably meant to be a number or a date. */
export function isMalformedValue(text) {
  return MALFORMED_VALUE.test(text) || hasDateShape(text);
}

function isRegular(entries, hasForm) {
  const count = countMatches(entries, hasForm);
  return count >= MIN_REGULAR_COUNT && count >= MIN_REGULAR_SHARE * entries.length;
}

function countDigits(text) {
  return text.replace(/\D/g, "").length;
}

/** Returns a predicate for numbers that seem to have lost or gained a digit or a separator. */
function createDecimalTest(entries, notation) {
  const usualCount = [0, 1, 2, 3].find((count) =>
    isRegular(entries, ({ reading }) => reading?.decimalCount === count),
  );
  const usualEntries = entries.filter(({ reading }) => reading?.decimalCount === usualCount);
  const usualLengths = new Set(usualEntries.map(({ text }) => countDigits(text)));
  // A column that prints 14.20 would not print 12.5, unless that is a rate among its amounts.
  const paddedEntry = usualEntries.find(({ text }) => /0\D*$/.test(text));

  return ({ text, reading: { decimalCount, decimalSeparator } }) => {
    if (usualCount === undefined || decimalCount === usualCount) return false;
    if (usualCount === 0) return decimalSeparator !== notation.decimalSeparator;
    if (usualCount === 2 && /^\D*\d{3,}\D*$/.test(text)) return true;
    if (paddedEntry?.text.includes("%") !== text.includes("%")) return false;
    return decimalCount > 0 || usualLengths.has(countDigits(text));
  };
}

/** Returns a predicate for "(1)" in a column without negative numbers, and for 20211 among years. */
function createFootnoteTest(entries) {
  const hasNegatives = entries.some(
    ({ text, reading }) => reading?.value < 0 && !FOOTNOTE_MARK.test(text),
  );
  const hasYears = isRegular(entries, ({ text }) => /^(?:19|20)\d\d$/.test(text));
  return (text) =>
    (!hasNegatives && FOOTNOTE_MARK.test(text)) || (hasYears && /^(?:19|20)\d{3}$/.test(text));
}

/** Returns a predicate for the entries that look like a misread value of their column. */
export function createIrregularityTest(entries, notation) {
  const digitEntries = entries.filter(({ text }) => /\d/.test(text));
  const hasValues = isRegular(digitEntries, ({ text, reading }) => reading ?? hasDateShape(text));
  const hasIrregularDecimals = createDecimalTest(digitEntries, notation);
  const hasFootnoteMark = createFootnoteTest(digitEntries);
  return ({ text, reading }) => {
    if (!reading) return hasValues && isMalformedValue(text);
    if (hasFootnoteMark(text)) return true;
    if (reading.kind === "number") return hasIrregularDecimals({ text, reading });
    return reading.dateOrder !== undefined && reading.dateOrder !== notation.dateOrder;
  };
}

/**
 * In a column of integers such as 2,345, 1.094 has a misread separator. Returns its integer
 * reading, since the decimal one would be wrong by a factor of 1,000.
 */
export function createStraySeparatorReader(readingLists, notation) {
  const isIntegerColumn =
    readingLists.some(
      (readings) => findIntegerReading(readings)?.decimalSeparator === notation.decimalSeparator,
    ) && !readingLists.some((readings) => readings.length === 1 && readings[0].decimalCount > 0);
  return ({ readings, reading }) =>
    isIntegerColumn && reading?.decimalCount > 0 ? findIntegerReading(readings) : undefined;
}
