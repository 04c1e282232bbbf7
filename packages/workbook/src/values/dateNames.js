import { getLocale } from "numfmt";

import { foldText } from "../text.js";

/** The tag makes a spreadsheet program display month names in the language of the page. */
const LOCALE_TAGS = {
  en: "[$-409]",
  de: "[$-407]",
  fr: "[$-40C]",
  es: "[$-C0A]",
  it: "[$-410]",
  pt: "[$-416]",
};
const MIN_MONTH_PREFIX_LENGTH = 3;
/** Each starts a month's name, but "jui" starts two, and the others are words of their own. */
const NON_ABBREVIATIONS = ["jui", "marc", "sette", "otto", "nove", "sete"];
const MIN_WEEKDAY_PREFIX_LENGTH = 2;

/** The languages whose dates are parsed. Weekdays start at Sunday. */
export const DATE_LANGUAGES = Object.entries(LOCALE_TAGS).map(([language, tag]) => {
  const { mmmm, mmm, dddd, ddd } = getLocale(language);
  return {
    tag,
    // Spreadsheet programs display French abbreviations with their full stop.
    hasDottedAbbreviations: language === "fr",
    printedMonths: [...mmmm, ...mmm],
    months: mmmm.map(foldText),
    shortMonths: mmm.map(foldText),
    weekdays: dddd.map(foldText),
    shortWeekdays: ddd.map(foldText),
  };
});

/** Returns the month (1 to 12) that `name` spells or abbreviates, and its format code, or null. */
export function findMonth(name, { printedMonths, months, shortMonths }) {
  const folded = foldText(name);
  if (folded.length < MIN_MONTH_PREFIX_LENGTH || NON_ABBREVIATIONS.includes(folded)) return null;
  // Print can omit an accent, but adds none: "Mär" is not English.
  const lowerName = name.toLowerCase();
  const hasSameAccents = (month) => month.toLowerCase().startsWith(lowerName);
  if (lowerName !== folded && !printedMonths.some(hasSameAccents)) return null;
  const index = months.findIndex(
    (month, monthIndex) => month.startsWith(folded) || shortMonths[monthIndex] === folded,
  );
  return index < 0 ? null : { month: index + 1, code: months[index] === folded ? "mmmm" : "mmm" };
}

/** Returns the format code of `name` if it spells or abbreviates day `weekdayIndex`, or null. */
export function findWeekdayCode(name, weekdayIndex, { weekdays }) {
  const folded = foldText(name);
  const weekday = weekdays[weekdayIndex];
  if (folded.length < MIN_WEEKDAY_PREFIX_LENGTH || !weekday.startsWith(folded)) return null;
  return weekday === folded ? "dddd" : "ddd";
}

/** Returns DATE_LANGUAGES, first those that display a weekday as `name`: "Mo" is German. */
export function rankLanguages(name, isDotted) {
  const scoreLanguage = ({ shortWeekdays, hasDottedAbbreviations }) =>
    Number(shortWeekdays.includes(foldText(name)) && (isDotted || !hasDottedAbbreviations));
  return [...DATE_LANGUAGES].sort((first, second) => scoreLanguage(second) - scoreLanguage(first));
}
