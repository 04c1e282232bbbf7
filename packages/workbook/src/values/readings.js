import { applyDateContext } from "./dateContext.js";
import { listDateReadings } from "./dates.js";
import { listNumberReadings } from "./numbers.js";

/**
 * One typed value that a printed text can stand for.
 *
 * @typedef {object} Reading
 * @property {"number" | "date"} kind A time is a `date`.
 * @property {number} value
 * @property {string} format The XLSX number format that displays `value` as printed.
 * @property {"." | ","} [decimalSeparator] The notation that this reading assumes, if any.
 * @property {"DMY" | "MDY"} [dateOrder] The notation that this reading assumes, if any.
 * @property {number} [decimalCount] The printed decimal places of a number.
 */

/** No number or date is longer, so prose is rejected without running the patterns. */
const MAX_VALUE_LENGTH = 48;

/** The property of a Notation that selects between two readings, by their kind. */
export const NOTATION_KEYS = { number: "decimalSeparator", date: "dateOrder" };

/**
 * @param {string} text
 * @returns {Reading[]} No reading for plain text, and two where the notation decides.
 */
export function listReadings(text) {
  if (text.length > MAX_VALUE_LENGTH || !/\d/.test(text)) return [];
  const numberReadings = listNumberReadings(text);
  return numberReadings.length > 0 ? numberReadings : listDateReadings(text);
}

export function isAmbiguous(readings) {
  return readings.length === 2 && readings[0].value !== readings[1].value;
}

/** Returns the reading that agrees with `notation`, else the only one, else undefined. */
export function selectReading(readings, notation) {
  const key = NOTATION_KEYS[readings[0]?.kind];
  const reading = readings.find((item) => readings.length === 1 || item[key] === notation[key]);
  return reading && applyDateContext(reading, notation);
}

/** Returns the `v`, `text` and `format` of a cell. Without `reading`, the cell is text. */
export function createCellValue(text, reading) {
  if (reading) return { v: reading.value, text, format: reading.format };
  return { v: text === "" ? null : text };
}
