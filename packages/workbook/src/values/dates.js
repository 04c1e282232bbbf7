import { DATE_LANGUAGES, findMonth, findWeekdayCode, rankLanguages } from "./dateNames.js";
import { quoteLiteral } from "./numberFormats.js";

const DAY_MS = 86_400_000;
export const DAY_SECONDS = 86_400;
const SERIAL_EPOCH_MS = Date.UTC(1899, 11, 30);
/** 1 March 1900. Spreadsheet programs disagree about earlier serial numbers. */
const MIN_SERIAL = 61;
/** Four digits above this are more likely a part of a code than a year. */
const MAX_YEAR = 2199;
/** A two-digit year below this is in the 2000s. */
export const CENTURY_PIVOT = 50;

const NAME = "([A-Za-zÀ-ÿ]+)";
const DAY = "(\\d{1,2})";
const YEAR = "(\\d{4}|\\d{2})";
const ORDINAL = "(?:st|nd|rd|th|er|º|°)?";
const GAP = "(?:\\.? del? | of |[.,]{0,2} ?|[-/])";
const YEAR_FIRST_PATTERN = /^(\d{4})([-/.])(\d{1,2})\2(\d{1,2})$/;
const YEAR_LAST_PATTERN = /^(\d{1,2})([-/]|\. ?)(\d{1,2})\2(\d{4}|\d{2})$/;
const WEEKDAY_PATTERN = /^([A-Za-zÀ-ÿ]+(?:-feira)?)(\.?,? )(.+)$/;
const HOURS = "(\\d{1,2}|[1-9]\\d\\d)";
const MINUTES_AND_SECONDS = "([:.h]| h )([0-5]\\d)(?::([0-5]\\d))?";
const MERIDIEM_OR_UNIT = "( ?)([ap])\\.?m\\.?|( Uhr| ?h)";
const TIME_PATTERN = new RegExp(
  `^${HOURS}(?:${MINUTES_AND_SECONDS})?(?:${MERIDIEM_OR_UNIT})?$`,
  "i",
);
const DATE_TIME_PATTERN = /^(.+\d)(,? |T)(\d{1,2}:\d\d.*)$/;

/** In each pattern, the groups alternate between a field and the literal text after it. */
const NAMED_MONTH_LAYOUTS = [
  { fields: ["day", "month", "year"], source: `${DAY}(${ORDINAL}${GAP})${NAME}(${GAP})${YEAR}` },
  {
    fields: ["month", "day", "year"],
    source: `${NAME}(${GAP})${DAY}(${ORDINAL}(?:, ?|[-/ ]))${YEAR}`,
  },
  { fields: ["month", "year"], source: `${NAME}(\\.? de |\\.? |[-/])(\\d{4})` },
].map(({ fields, source }) => ({ fields, pattern: new RegExp(`^${source}$`) }));

export function convertToDate(serial) {
  return new Date(SERIAL_EPOCH_MS + serial * DAY_MS);
}

export function convertToSerial(date) {
  return (date.getTime() - SERIAL_EPOCH_MS) / DAY_MS;
}

/** Uses UTC only, so the result is the same in every time zone. Returns null for an invalid date. */
function computeSerial(yearDigits, month, day) {
  let year = Number(yearDigits);
  if (yearDigits.length === 2) year += year < CENTURY_PIVOT ? 2000 : 1900;
  const date = new Date(Date.UTC(year, month - 1, day));
  const serial = convertToSerial(date);
  const isCalendarDate = date.getUTCFullYear() === year && date.getUTCMonth() === month - 1;
  return isCalendarDate && serial >= MIN_SERIAL && year <= MAX_YEAR ? serial : null;
}

function createReadings(value, format, dateOrder) {
  return value === null ? [] : [{ kind: "date", value, format, dateOrder }];
}

/** A bare "/" in a format would display as the date separator of the user's region. */
function createNumericFormat(letters, fields, separator) {
  const escapedSeparator = separator.replace(/./g, "\\$&");
  return fields.map((field, index) => letters[index].repeat(field.length)).join(escapedSeparator);
}

function appendLiteral(code, literal, language) {
  const includesDot = language.hasDottedAbbreviations && (code === "mmm" || code === "ddd");
  return code + quoteLiteral(includesDot ? literal.replace(/^\./, "") : literal);
}

function readYearFirstDate(text) {
  const match = YEAR_FIRST_PATTERN.exec(text);
  if (!match) return [];
  const [, year, separator, month, day] = match;
  const format = createNumericFormat("ymd", [year, month, day], separator);
  return createReadings(computeSerial(year, Number(month), Number(day)), format);
}

function readYearLastDate(text) {
  const match = YEAR_LAST_PATTERN.exec(text);
  if (!match) return [];
  const [, first, separator, second, year] = match;
  const fields = [first, second, year];
  const dayFirst = createReadings(
    computeSerial(year, Number(second), Number(first)),
    createNumericFormat("dmy", fields, separator),
    "DMY",
  );
  // The regions that write dates with full stops all put the day first.
  if (separator.startsWith(".")) return dayFirst;
  const monthFirst = createReadings(
    computeSerial(year, Number(first), Number(second)),
    createNumericFormat("mdy", fields, separator),
    "MDY",
  );
  return [...dayFirst, ...monthFirst];
}

function readNamedMonthDate(text, languages) {
  const layout = NAMED_MONTH_LAYOUTS.find(({ pattern }) => pattern.test(text));
  if (!layout) return [];
  const groups = layout.pattern.exec(text).slice(1);
  const printed = Object.fromEntries(
    layout.fields.map((field, index) => [field, groups[2 * index]]),
  );
  const language =
    languages.find(({ printedMonths }) => printedMonths.includes(printed.month)) ??
    languages.find((candidate) => findMonth(printed.month, candidate));
  if (!language) return [];

  const { month, code } = findMonth(printed.month, language);
  const { day = "1", year } = printed;
  const codes = { day: "d".repeat(day.length), month: code, year: "y".repeat(year.length) };
  const format = layout.fields
    .map((field, index) => appendLiteral(codes[field], groups[2 * index + 1] ?? "", language))
    .join("");
  return createReadings(computeSerial(year, month, Number(day)), language.tag + format);
}

function readDate(text, languages = DATE_LANGUAGES) {
  return [
    ...readYearFirstDate(text),
    ...readYearLastDate(text),
    ...readNamedMonthDate(text, languages),
  ];
}

/** A date whose weekday is wrong stays text, because a format would display another weekday. */
function readWeekdayDate(text) {
  const match = WEEKDAY_PATTERN.exec(text);
  if (!match) return [];
  const [, name, gap, dateText] = match;
  for (const language of rankLanguages(name, gap.startsWith("."))) {
    const readings = readDate(dateText, [language]).flatMap((reading) => {
      const weekdayIndex = convertToDate(reading.value).getUTCDay();
      const code = findWeekdayCode(name, weekdayIndex, language);
      if (!code) return [];
      const dateFormat = reading.format.replace(language.tag, "");
      return [
        { ...reading, format: language.tag + appendLiteral(code, gap, language) + dateFormat },
      ];
    });
    if (readings.length > 0) return readings;
  }
  return [];
}

function readTime(text) {
  const match = TIME_PATTERN.exec(text);
  if (!match) return [];
  const [, hourDigits, separator = "", minutes, seconds, gap, meridiem, unit = ""] = match;
  // "9.30" is a number, and "7.50 h" a number of hours.
  const isNumeric = separator === "" || separator === ".";
  if (isNumeric && !meridiem && unit !== " Uhr") return [];
  let hours = Number(hourDigits);
  if (meridiem) {
    if (hours < 1 || hours > 12) return [];
    hours = (hours % 12) + (meridiem.toLowerCase() === "p" ? 12 : 0);
  }
  const format = [
    hours < 24 ? "h".repeat(hourDigits.length) : "[h]",
    separator === ":" ? separator : quoteLiteral(separator),
    minutes ? "mm" : "",
    seconds ? ":ss" : "",
    meridiem ? `${gap}AM/PM` : quoteLiteral(unit),
  ].join("");
  const secondCount = hours * 3600 + Number(minutes ?? 0) * 60 + Number(seconds ?? 0);
  return createReadings(secondCount / DAY_SECONDS, format);
}

function readDateTime(text) {
  const match = DATE_TIME_PATTERN.exec(text);
  if (!match) return [];
  const [, dateText, gap, timeText] = match;
  const [time] = readTime(timeText);
  if (!time || time.value >= 1) return [];
  return readDate(dateText).map((date) => ({
    ...date,
    value: date.value + time.value,
    format: date.format + quoteLiteral(gap) + time.format,
  }));
}

/** Returns true for three groups of digits that are laid out as a date, valid or not. */
export function hasDateShape(text) {
  return YEAR_FIRST_PATTERN.test(text) || YEAR_LAST_PATTERN.test(text);
}

/**
 * @param {string} text A date with its year, a time, or both.
 * @returns {import("./readings.js").Reading[]} Two readings for text such as `03/04/26`.
 */
export function listDateReadings(text) {
  return [...readDate(text), ...readWeekdayDate(text), ...readTime(text), ...readDateTime(text)];
}
