import { MAX_TITLE_LENGTH } from "@quadrille/api-contract";
import { foldText } from "@quadrille/workbook";
import { format } from "date-fns/format";

function truncateText(text, codePointCount) {
  return [...text].slice(0, codePointCount).join("").trimEnd();
}

/** Returns a title such as "Scan 12 Mar 14:05". */
export function createDefaultTitle(date) {
  return `Scan ${format(date, "d MMM HH:mm")}`;
}

/** Returns `text` as one line within the length limit; empty if `text` is blank. */
export function normalizeTitle(text) {
  return truncateText(text.replace(/[\s\p{Cc}]+/gu, " ").trim(), MAX_TITLE_LENGTH);
}

/** Appends `suffix`, shortening `title` if the result would exceed the length limit. */
export function appendToTitle(title, suffix) {
  return truncateText(title, MAX_TITLE_LENGTH - suffix.length) + suffix;
}

/** Returns the first of "name", "name (2)", … that is not in `existingNames`, ignoring case. */
export function createUniqueName(name, existingNames) {
  const lowerCaseNames = new Set(existingNames.map((existing) => existing.toLowerCase()));
  let candidate = name;
  for (let number = 2; lowerCaseNames.has(candidate.toLowerCase()); number += 1) {
    candidate = `${name} (${number})`;
  }
  return candidate;
}

/** Returns a predicate for titles that contain every word of `query`, ignoring case and accents. */
export function createTitleMatcher(query) {
  const words = foldText(query).split(/\s+/);
  return (title) => {
    const searchText = foldText(title);
    return words.every((word) => searchText.includes(word));
  };
}
