import { countMatches } from "../arrays.js";
import { foldText } from "../text.js";
import { hasDateShape } from "./dates.js";

/** Unseparated integers of one length, at least this long, are phone numbers or barcodes. */
const MIN_UNLABELLED_CODE_LENGTH = 10;

const CODE_LABEL = new RegExp(
  "(?:^|[^a-z])(?:zip|postcode|plz|postleitzahl|cep|postal|code|codigo|codice|id|sku|ean|upc|isbn|" +
    "barcode|iban|ref|reference|serial|ext|[a-z]*nummer|[a-z]+[-. ]+nr|" +
    "(?:account|acct|card|customer|invoice|order|part|policy|serial|tracking) (?:no|number|#))[.:]*$",
);
const PHONE_LABEL = /\b(?:tel|phone|telephone|telefon[eo]?|fax|mobile?|movil|cell|celular|handy)\b/;
const SECTION_LABEL =
  /^(?:§|section|clause|chapter|version|abschnitt|kapitel|chapitre|seccion|sezione|secao)\.?$/;
/** "No" also heads the answers of a survey, so the numbers below it must ascend. */
const NUMBERING_LABEL = /^(?:#|no|nr|pos|item)\.?$/;
const STATISTIC_LABEL = /\((?:%|n|s\.?[de]\.?)\)$/;
const OUTLINE_NUMBER = /^\d{1,2}(?:\.\d{1,2})*\.?$/;
const PARENTHESIZED_NUMBER = /^\([\d.,]+%?\)$/;

function hasCodeLabel(label, texts) {
  if (PHONE_LABEL.test(label)) return texts.every((text) => /^\+?(?:[-.()/ ]*\d){7,}$/.test(text));
  return CODE_LABEL.test(label) && !texts.some((text) => /[$€£%]|[.,]\d{1,2}$/.test(text));
}

/** 10115 is a postcode where it stands beside 01067. */
function hasFixedWidthCodes(texts) {
  const { length } = texts[0];
  if (!texts.every((text) => text.length === length && /^\d+$/.test(text))) return false;
  if (texts.some((text) => /^0\d/.test(text))) return true;
  return texts.length > 1 && length >= MIN_UNLABELLED_CODE_LENGTH;
}

function isAscending(values) {
  return values.every((value, index) => index === 0 || value > values[index - 1]);
}

/** 1.9, 1.10 ascends as an outline but not as decimals, and 1.2.1 is no value at all. */
function hasSectionNumbers(label, entries) {
  const texts = entries.map(({ text }) => text);
  if (!texts.every((text) => OUTLINE_NUMBER.test(text))) return false;
  if (!texts.some((text) => /\.\d/.test(text))) return false;
  if (SECTION_LABEL.test(label) || CODE_LABEL.test(label)) return true;
  const sortKeys = texts.map((text) => text.replace(/\d+/g, (digits) => digits.padStart(2, "0")));
  if (!isAscending(sortKeys) || texts.some((text) => /\.0\d/.test(text))) return false;
  if (NUMBERING_LABEL.test(label) && texts.length > 1 && /^\d+(?:\.1)?$/.test(texts[0]))
    return true;
  if (texts.some((text) => /\.\d+\.\d$/.test(text))) return true;
  const isNumeric = entries.every(({ readings }) => readings[0]?.kind === "number");
  return isNumeric && texts.some((text) => /\.\d0$/.test(text)) && !isAscending(texts.map(Number));
}

/** Parentheses mark the numbering (1), (2), (3) and statistics such as "(%)", not negatives. */
function hasParenthesizedNotes(label, texts) {
  if (texts.length > 1 && texts.every((text, index) => text === `(${index + 1})`)) return true;
  const parenthesizedCount = countMatches(texts, (text) => PARENTHESIZED_NUMBER.test(text));
  return STATISTIC_LABEL.test(label) && parenthesizedCount > 0.8 * texts.length;
}

/** Sort codes such as 20-45-77 are laid out as dates, and a few of them are valid ones. */
function hasDateShapedCodes(entries) {
  const invalidDateCount = countMatches(
    entries,
    ({ text, readings }) => readings.length === 0 && hasDateShape(text),
  );
  return invalidDateCount > entries.length / 2;
}

/**
 * Returns true if the digits of a column are identifiers rather than quantities or dates.
 *
 * @param {string} label The column's header, or the label beside a single value.
 * @param {Array<{text: string, readings: import("./readings.js").Reading[]}>} entries
 */
export function isCodeColumn(label, entries) {
  const digitEntries = entries.filter(({ text }) => /\d/.test(text));
  if (digitEntries.length === 0) return false;
  const texts = digitEntries.map(({ text }) => text);
  const foldedLabel = foldText(label);
  return (
    hasCodeLabel(foldedLabel, texts) ||
    hasFixedWidthCodes(texts) ||
    hasSectionNumbers(foldedLabel, digitEntries) ||
    hasParenthesizedNotes(foldedLabel, texts) ||
    hasDateShapedCodes(digitEntries)
  );
}
