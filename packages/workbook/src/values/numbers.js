import { createNumberFormat } from "./numberFormats.js";

/**
 * @typedef {object} NumberParts
 * @property {string} prefix The sign and the currency before the digits.
 * @property {string} suffix The sign, and the currency or percent sign, after the digits.
 * @property {"" | "+" | "-" | "()"} sign
 * @property {string} dash The printed form of each "-" in the other parts, such as "−".
 * @property {string} apostrophe The printed form of a `groupSeparator` "'".
 * @property {string} integer The digits before the decimal separator.
 * @property {string} fraction The digits after it.
 * @property {string} dashFraction The ",-" that German and Swiss prices have for "no cents".
 * @property {"." | "," | undefined} decimalSeparator Printed, or implied by the group separator.
 * @property {string | undefined} groupSeparator
 * @property {boolean} isIndian Groups of two digits precede the last group, as in 1,23,456.
 */

/** A spreadsheet number holds no more decimal digits than this. */
const MAX_DIGIT_COUNT = 15;

const CURRENCY_CODES =
  "AED|ARS|AUD|BRL|CAD|CHF|CLP|CNY|COP|CZK|DKK|EUR|GBP|HKD|HUF|INR|JPY|KRW|MXN|MYR|NOK|NZD|PLN|" +
  "RON|SEK|SGD|USD|ZAR";
const CURRENCY = `(?:(?:US|AU|CA|NZ|HK|MX|[ACR])?\\$|[€£¥₹₩₽₺]|${CURRENCY_CODES})`;
const NUMBER_PATTERN = new RegExp(
  `^((?:[-+(] ?)?(?:${CURRENCY} ?(?:[-+(] ?)?)?)` +
    `([.,]?\\d(?:[\\d.,' ]{0,30}\\d)?)` +
    `([.,]--?)?` +
    `((?:\\)| ?[-+])?(?: ?(?:%|${CURRENCY}))?(?: ?[-+)])?)$`,
);
const DIGIT_PATTERNS = {
  ".": /^(0?|[1-9]\d*|[1-9]\d{0,2}([,' ])\d{3}(?:\2\d{3})*|[1-9]\d?(,\d\d)+,\d{3})(?:\.(\d+))?$/,
  ",": /^(0?|[1-9]\d*|[1-9]\d{0,2}([.' ])\d{3}(?:\2\d{3})*)()(?:,(\d+))?$/,
};
const DASHES = /[‐‑‒–—−]/g;
const VALID_SIGNS = ["", "+", "-", "()"];
const PHONE_NUMBER_PATTERN = /^\+(?: ?\d){8,}$/;
/** "-,50" is 0,50 in a German price list, and negative in a German statistics table. */
const DASH_FOR_ZERO = /-,\d\d$/;

function listDecimalSeparators(digits, dashFraction) {
  if (dashFraction) return [dashFraction[0]];
  return /[.,]/.test(digits) ? [".", ","] : [undefined];
}

function splitDigits(digits, decimalSeparator) {
  const match = DIGIT_PATTERNS[decimalSeparator ?? "."].exec(digits);
  if (!match) return null;
  const [, groupedInteger, groupSeparator, indianGroup, fraction = ""] = match;
  const integer = groupedInteger.replace(/\D/g, "");
  if (integer.length + fraction.length > MAX_DIGIT_COUNT) return null;
  return {
    integer,
    fraction,
    decimalSeparator,
    groupSeparator: indianGroup ? "," : groupSeparator,
    isIndian: Boolean(indianGroup),
  };
}

function createReading(parts) {
  // An exponent scales a percentage without the rounding error of a division.
  const exponent = parts.suffix.includes("%") ? -2 : 0;
  const magnitude = Number(`0${parts.integer}.${parts.fraction}0e${exponent}`);
  const isNegative = magnitude !== 0 && (parts.sign === "-" || parts.sign === "()");
  return {
    kind: "number",
    value: isNegative ? -magnitude : magnitude,
    format: createNumberFormat(parts),
    decimalSeparator: parts.decimalSeparator,
    decimalCount: parts.fraction.length,
  };
}

/**
 * @param {string} text
 * @returns {import("./readings.js").Reading[]} Two readings for text such as `1.234`.
 */
export function listNumberReadings(text) {
  const match = NUMBER_PATTERN.exec(text.replace(DASHES, "-").replace(/’/g, "'"));
  if (!match || PHONE_NUMBER_PATTERN.test(text)) return [];
  const [, prefix, digits, dashFraction = "", suffix] = match;
  const sign = (prefix + suffix).replace(/[^-+()]/g, "");
  if (!VALID_SIGNS.includes(sign) || DASH_FOR_ZERO.test(prefix + digits)) return [];
  // A bank statement prints "12,00 +" and "14,00 -", but "50+" and "1990 -" are open ranges.
  if (/\+| -/.test(suffix) && !/[.,]\d\d$/.test(digits)) return [];

  const dash = text.match(DASHES)?.[0] ?? "-";
  const apostrophe = text.includes("’") ? "’" : "'";
  return listDecimalSeparators(digits, dashFraction)
    .map((decimalSeparator) => splitDigits(digits, decimalSeparator))
    .filter((digitParts) => digitParts && !(dashFraction && digitParts.fraction))
    .map((digitParts) =>
      createReading({ dashFraction, prefix, suffix, sign, dash, apostrophe, ...digitParts }),
    );
}
