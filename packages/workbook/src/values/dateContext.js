// What the text of a date or a time leaves to its column: the century, and the unit of "58:12".
import { foldText } from "../text.js";
import { CENTURY_PIVOT, convertToDate, convertToSerial, DAY_SECONDS } from "./dates.js";

/** Two-digit years this close to each other are in one century, even across CENTURY_PIVOT. */
const MAX_YEAR_GAP = 10;
/** A date this near is an expected birth rather than that of a centenarian. */
const MAX_DAYS_TO_BIRTH = 280;
/** A maturity before this year is as likely one of a long loan, a century later. */
const MIN_MATURITY_YEAR = 1980;

const BIRTH_LABEL =
  /birth|\bborn\b|\bd\.?o\.?b\b|geburt|\bgeb(?:oren)?\b|naissance|\bnee? le\b|nacimiento|nasci|\bnat[ao] il\b/;
const MATURITY_LABEL = /matur|expir|\bdue\b|fallig|laufzeit|echeance|vencim|scadenza|valid/;
const MINUTE_LABEL = /\b(?:mm?|min):s|\(min\.?\)|\bpace\b/;

function hasTwoDigitYear(format = "") {
  return format.includes("yy") && !format.includes("yyyy");
}

function getYear(serial) {
  return convertToDate(serial).getUTCFullYear();
}

/**
 * @param {string} label
 * @param {string[]} texts
 * @returns {Pick<import("../model.js").Notation, "isPast" | "omitsHours">}
 */
export function findDateContext(label, texts) {
  const foldedLabel = foldText(label);
  if (BIRTH_LABEL.test(foldedLabel)) return { isPast: true };
  // A list of durations prints 58:12 beside 1:02:03. A form can print the time 9:30 beside it.
  const hasMixedDurations =
    texts.some((text) => /^[1-9]:\d\d:\d\d$/.test(text)) &&
    texts.some((text) => /^(?:2[4-9]|[3-5]\d):\d\d$/.test(text));
  return hasMixedDurations || MINUTE_LABEL.test(foldedLabel) ? { omitsHours: true } : {};
}

function moveToPast(reading) {
  if (reading.value <= convertToSerial(new Date()) + MAX_DAYS_TO_BIRTH) return reading;
  const date = convertToDate(reading.value);
  date.setUTCFullYear(date.getUTCFullYear() - 100);
  return { ...reading, value: convertToSerial(date) };
}

function readAsMinutes(reading) {
  const secondCount = Math.round((reading.value * DAY_SECONDS) / 60);
  const format = reading.format === "hh:mm" ? "[mm]:ss" : "[m]:ss";
  return { ...reading, value: secondCount / DAY_SECONDS, format };
}

/** Returns `reading` as it is meant under the result of `findDateContext`. */
export function applyDateContext(reading, { isPast, omitsHours }) {
  if (isPast && hasTwoDigitYear(reading.format)) return moveToPast(reading);
  if (omitsHours && /^(?:hh?|\[h\]):mm$/.test(reading.format)) return readAsMinutes(reading);
  return reading;
}

/** Returns true for a cell whose two-digit year has the century that only `isPast` gives it. */
export function isMovedToPast({ v, format }) {
  return hasTwoDigitYear(format) && getYear(v) < 1900 + CENTURY_PIVOT;
}

/** Returns true for years such as 48, 49, 50, 51, or for 54 as a maturity: either century fits. */
export function hasUnknownCentury(label, readings) {
  const foldedLabel = foldText(label);
  if (BIRTH_LABEL.test(foldedLabel)) return false;
  const years = readings
    .filter((reading) => hasTwoDigitYear(reading?.format))
    .map(({ value }) => getYear(value));
  if (MATURITY_LABEL.test(foldedLabel) && Math.min(...years) < MIN_MATURITY_YEAR) return true;
  return Math.max(...years) - Math.min(...years) >= 100 - MAX_YEAR_GAP;
}
