import { format as formatNumber, getFormatInfo } from "numfmt";

// A format code always uses "." and ",". LibreOffice and numfmt swap them under this German locale
// tag. Excel ignores the tag and uses the separators of the user's region.
const DECIMAL_COMMA_TAG = "[$-407]";
/** A bracketed tag or condition, or the last integer digit of a section with its fraction. */
const TAG_OR_FRACTION = /\[.*?\]|[#0]\.0+|0(?:"[.,][^"]+")?/g;

/** Returns `text` as a part of a format code that displays it unchanged. */
export function quoteLiteral(text) {
  return text === "" ? "" : `"${text}"`;
}

/** `%` stays unquoted, because it must also scale the value. */
function quoteAffix(affix) {
  return affix.replace(/[^-+()%]+/g, quoteLiteral);
}

/** Returns a pattern for `digitCount` integer digits with each group separator as a literal. */
function createLiteralPattern(digitCount, { groupSeparator, isIndian, apostrophe }) {
  const separator = groupSeparator.replace("'", apostrophe);
  const groupBoundary = isIndian ? /#(?=(##)*##0$)/g : /#(?=(###)*##0$)/g;
  return `${"#".repeat(digitCount - 1)}0`.replace(groupBoundary, `#\\${separator}`);
}

function createSection(integerPattern, parts, prefix, suffix) {
  const tag = parts.decimalSeparator === "," ? DECIMAL_COMMA_TAG : "";
  const restoreDashes = (text) => text.replace(/-/g, parts.dash);
  const fractionPattern =
    parts.fraction === ""
      ? quoteLiteral(restoreDashes(parts.dashFraction))
      : `.${"0".repeat(parts.fraction.length)}`;
  const [start, end] = [prefix, suffix].map(restoreDashes).map(quoteAffix);
  return tag + start + integerPattern + fractionPattern + end;
}

function createSignedFormat(integerPattern, parts) {
  const { prefix, suffix, sign } = parts;
  const printed = createSection(integerPattern, parts, prefix, suffix);
  if (sign === "") return printed;
  if (sign === "+") return `${printed};${printed.replace("+", "-")}`;

  const unsignedPrefix = prefix.replace(/[-(] ?/, "");
  const unsignedSuffix = suffix.replace(/ ?[-)]/, "");
  const unsigned = createSection(integerPattern, parts, unsignedPrefix, unsignedSuffix);
  const isNegativeZero = Number(parts.integer + parts.fraction) === 0;
  if (isNegativeZero) return `${unsigned};${printed};${printed}`;
  const hasDefaultSign = parts.dash === "-" && prefix === `-${unsignedPrefix}`;
  return hasDefaultSign ? unsigned : `${unsigned};${printed}`;
}

/**
 * A literal separator shows even where a value has too few digits for it. Conditions select a
 * pattern by magnitude, but they use up the sections that a sign needs.
 */
function createLiteralGroupFormat(parts) {
  const [oneGroupLength, twoGroupLength, maxLength] = parts.isIndian ? [4, 6, 7] : [4, 7, 9];
  if (parts.sign !== "" || parts.integer.length > maxLength) {
    return createSignedFormat(createLiteralPattern(parts.integer.length, parts), parts);
  }
  const scale = parts.suffix.includes("%") ? 100 : 1;
  return [twoGroupLength, oneGroupLength, 1]
    .map((digitCount) => {
      const condition = digitCount > 1 ? `[>=${10 ** (digitCount - 1) / scale}]` : "";
      return condition + createSignedFormat(createLiteralPattern(digitCount, parts), parts);
    })
    .join(";");
}

/**
 * @param {import("./numbers.js").NumberParts} parts
 * @returns {string} The XLSX number format that displays the number as it is printed.
 */
export function createNumberFormat(parts) {
  const { integer, fraction, groupSeparator, isIndian } = parts;
  if (isIndian || groupSeparator === " " || groupSeparator === "'") {
    return createLiteralGroupFormat(parts);
  }
  if (integer === "") return createSignedFormat("#", parts);
  // An amount under 1,000 gets the format of the larger amounts in its column.
  const isSmallAmount = integer.length <= 3 && fraction.length === 2 && !parts.suffix.includes("%");
  return createSignedFormat(groupSeparator || isSmallAmount ? "#,##0" : "0", parts);
}

/** Returns the text that a spreadsheet program displays for `value` under the XLSX `format`. */
export function formatValue(value, format) {
  return formatNumber(format, value, { nbsp: false });
}

/**
 * @param {string} format
 * @returns {{isDate: boolean, isTime: boolean, isPercent: boolean, decimalCount: number}} A time is
 *   also a date. `decimalCount` is the precision of the value: 3 for "12.5%".
 */
export function describeFormat(format) {
  const { type, isDate, isPercent, maxDecimals } = getFormatInfo(format);
  const decimalCount = maxDecimals + (isPercent ? 2 : 0);
  return { isDate, isTime: type === "time", isPercent, decimalCount };
}

/** Returns `format` with enough decimal places for a value of precision `decimalCount`. */
export function extendDecimals(format, decimalCount) {
  const current = describeFormat(format);
  if (current.isDate || decimalCount <= current.decimalCount) return format;
  const fraction = "0".repeat(decimalCount - (current.isPercent ? 2 : 0));
  return format.replace(TAG_OR_FRACTION, (match) =>
    match.startsWith("[") ? match : `${match[0]}.${fraction}`,
  );
}

/** Returns `format` with hours that do not start again at 24. Other formats are unchanged. */
export function createElapsedFormat(format) {
  return format.replace(/^h+(?!.*AM)/, "[$&]");
}
