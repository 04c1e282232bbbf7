import { countMatches } from "../arrays.js";
import { foldText } from "../text.js";
import {
  ARTICLE_LABEL,
  CODE_LABEL,
  DATE_LABEL,
  NOTE_LABEL,
  NUMBERING_LABEL,
  PHONE_LABEL,
  POSTCODE_ABBREVIATION,
  RATIO_LABEL,
  SECTION_LABEL,
  TIME_LABEL,
} from "./codeLabels.js";
import { hasDateShape } from "./dates.js";
import { listReadings } from "./readings.js";

/** Unseparated integers of one length, at least this long, are phone numbers or barcodes. */
const MIN_UNLABELLED_CODE_LENGTH = 10;
/** A smaller share of texts that cannot be values is taken for misread values. */
const MIN_COUNTEREXAMPLE_SHARE = 0.25;

const ARTICLE_NUMBER = /^\d+[-.](?:\d{3}|\d+[-.]\d+)$/;
const OUTLINE_NUMBER = /^\d{1,2}(?:\.\d{1,2})*\.?$/;
const FIRST_ITEM_NUMBER = /^\d+(?:\.(?:0?1|10)(?:\.\d+)?)?$/;
/** "Ext" also heads extended prices, and "Fecha de ref." dates. */
const AMOUNT_OR_DATE = /[$€£%]|,\d|\.\d{1,2}$|\/\d\d\/\d{4}$/;
const DOTTED_PARTIAL_DATE = /^(?:[0-3]?\d\.(?:0[1-9]|1[0-2])|[01]?\d\.(?:19|20)\d\d)$/;
const DOTTED_TIME = /^[0-2]?\d\.[0-5]\d$/;
export const FOOTNOTE_MARK = /^\([1-9]\)$/;
export const PARENTHESIZED_NUMBER = /^\([\d.,]+ ?%?\)$/;

function hasCodeLabel(label, texts) {
  if (PHONE_LABEL.test(label)) {
    return countMatches(texts, (text) => /^\+?(?:[-.()/ ]*\d){7,}$/.test(text)) > texts.length / 2;
  }
  if (POSTCODE_ABBREVIATION.test(label)) return texts.every((text) => /^\d{5}$/.test(text));
  return CODE_LABEL.test(label) && !texts.some((text) => AMOUNT_OR_DATE.test(text));
}

/** 10115 is a postcode where it stands beside 01067. */
function hasFixedWidthCodes(texts) {
  const { length } = texts[0];
  if (!texts.every((text) => text.length === length && /^\d+$/.test(text))) return false;
  if (texts.some((text) => /^0\d/.test(text))) return true;
  return texts.length > 1 && length >= MIN_UNLABELLED_CODE_LENGTH;
}

/** 100.200 and 100.210 under "Artikel". Amounts would differ in length, or end with cents. */
function hasArticleNumbers(label, texts) {
  if (!ARTICLE_LABEL.test(label) || !ARTICLE_NUMBER.test(texts[0])) return false;
  const layouts = new Set(texts.map((text) => text.replace(/\d/g, "0")));
  return texts.length > 1 && layouts.size === 1;
}

function isAscending(values) {
  return values.every((value, index) => index === 0 || value > values[index - 1]);
}

function hasNoReading(text) {
  return listReadings(text).length === 0;
}

function hasCounterexamples(items, isCounterexample) {
  return countMatches(items, isCounterexample) >= MIN_COUNTEREXAMPLE_SHARE * items.length;
}

/** 1.9, 1.10 ascends as an outline but not as decimals, and 1.2.1 is no value at all. */
function hasSectionNumbers(label, texts) {
  if (!texts.every((text) => OUTLINE_NUMBER.test(text))) return false;
  if (!texts.some((text) => /\.\d/.test(text))) return false;
  if (SECTION_LABEL.test(label) || CODE_LABEL.test(label)) return true;
  const hasThirdLevel = (text) => /\.\d+\.\d$/.test(text);
  const isPadded = texts.some((text) => /\.0\d/.test(text));
  if (!isPadded && hasCounterexamples(texts, hasThirdLevel)) return true;

  const sortKeys = texts.map((text) => text.replace(/\d+/g, (digits) => digits.padStart(2, "0")));
  if (texts.length === 1 || !isAscending(sortKeys)) return false;
  if (NUMBERING_LABEL.test(label) && FIRST_ITEM_NUMBER.test(texts[0])) return true;
  if (isPadded) return false;
  if (texts.some(hasThirdLevel)) return true;
  const isNumeric = texts.every((text) => listReadings(text)[0]?.kind === "number");
  return isNumeric && texts.some((text) => /\.\d0$/.test(text)) && !isAscending(texts.map(Number));
}

/** The accounts 1.1.01, 1.1.02, 1.2.01 are valid dates, but count up in what would be the year. */
function hasAccountNumbers(texts) {
  return texts.some(
    (text, index) => /^\d\.\d\.01$/.test(text) && texts[index + 1] === text.replace(/1$/, "2"),
  );
}

/** Parentheses mark a numbering, footnotes and statistics such as "(%)", not negatives. */
function hasParenthesizedNotes(label, texts) {
  if (texts.length > 1 && texts.every((text, index) => text === `(${index + 1})`)) return true;
  if (texts.length > 1 && texts.every((text) => FOOTNOTE_MARK.test(text))) return true;
  const parenthesizedCount = countMatches(texts, (text) => PARENTHESIZED_NUMBER.test(text));
  return NOTE_LABEL.test(label) && parenthesizedCount > 0.8 * texts.length;
}

/** A list of sources prints (2019) and (2021). A single (2000) is as likely a negative amount. */
function hasParenthesizedYears(texts) {
  if (!texts.every((text) => /^\(?(?:19|20)\d\d\)?$/.test(text))) return false;
  return new Set(texts).size > 1 && texts.some((text) => PARENTHESIZED_NUMBER.test(text));
}

/** Sort codes such as 20-45-77 are laid out as dates, and a few of them are valid ones. */
function hasDateShapedCodes(texts) {
  const invalidDateCount = countMatches(texts, (text) => hasDateShape(text) && hasNoReading(text));
  return invalidDateCount > 1 && invalidDateCount >= texts.length / 2;
}

/** Scores and scales such as 28:25 are laid out as times, but 3:1 and 61:65 beside them are none. */
function hasRatios(label, texts) {
  if (!texts.every((text) => /^\d+:\d+$/.test(text) && !/\b0\d/.test(text))) return false;
  return RATIO_LABEL.test(label) || hasCounterexamples(texts, hasNoReading);
}

/** "-5" and "15-" beside "65+" or "5-14", and "2019–", are open ranges, not negative numbers. */
function hasOpenRanges(texts) {
  if (!texts.every((text) => /^(?:\d+\+|\d* ?[-–] ?\d*)$/.test(text))) return false;
  const hasOnlyYears = texts.every((text) => /^(?:19|20)\d\d\D/.test(text));
  return hasOnlyYears || texts.some((text) => /^\d.*[\d+]$/.test(text));
}

/** 192.168.100.200 is laid out as thousands, but 192.168.1.1 beside it is not. */
function hasIpAddresses(texts) {
  if (!texts.every((text) => /^\d{1,3}(?:\.\d{1,3}){3}$/.test(text))) return false;
  return hasCounterexamples(texts, hasNoReading);
}

/** Spanish handwriting has a decimal apostrophe: 1'250 beside 0'750 or 12'50 has no thousands. */
function hasDecimalApostrophes(texts) {
  return hasCounterexamples(texts, (text) => /^0['’]\d|^\d+['’]\d\d?(?: ?€)?$/.test(text));
}

/** Under "Date" or "Departs", or beside 08.15, 12.03 is no decimal. A single one can be a price. */
function hasDottedDatesOrTimes(label, texts) {
  const hasForm = (pattern) => texts.length > 1 && texts.every((text) => pattern.test(text));
  if (DATE_LABEL.test(label)) return hasForm(DOTTED_PARTIAL_DATE);
  if (!hasForm(DOTTED_TIME)) return false;
  return TIME_LABEL.test(label) || hasCounterexamples(texts, (text) => /^0\d/.test(text));
}

/**
 * Returns true if the digits of a column stay text, because they are neither quantities nor dates.
 *
 * @param {string} label The column's header, or the label beside a single value.
 * @param {string[]} columnTexts
 */
export function isCodeColumn(label, columnTexts) {
  const texts = columnTexts.filter((text) => /\d/.test(text));
  if (texts.length === 0) return false;
  const foldedLabel = foldText(label);
  return (
    hasCodeLabel(foldedLabel, texts) ||
    hasFixedWidthCodes(texts) ||
    hasArticleNumbers(foldedLabel, texts) ||
    hasSectionNumbers(foldedLabel, texts) ||
    hasAccountNumbers(texts) ||
    hasParenthesizedNotes(foldedLabel, texts) ||
    hasParenthesizedYears(texts) ||
    hasDateShapedCodes(texts) ||
    hasRatios(foldedLabel, texts) ||
    hasOpenRanges(texts) ||
    hasIpAddresses(texts) ||
    hasDecimalApostrophes(texts) ||
    hasDottedDatesOrTimes(foldedLabel, texts)
  );
}
