import { sanitizeText, truncateText } from "../text.js";

export const TEXT_SHEET_NAME = "Text";

const MAX_NAME_LENGTH = 31;
/** Excel reserves "History" for its change log. */
const RESERVED_NAMES = [TEXT_SHEET_NAME, "History"];

/** A name must not start or end with an apostrophe, which quotes it in a formula. */
function trimName(name, maxLength) {
  return truncateText(name.replace(/^[' ]+/, ""), maxLength).replace(/[' ]+$/, "");
}

/** Both conversions are needed for pairs such as "ß" and "SS", or "K" and the Kelvin sign. */
function foldCase(name) {
  return name.toLowerCase().toUpperCase();
}

/**
 * @param {Array<string | null>} captions One for each table.
 * @returns {string[]} Valid XLSX sheet names, unique without regard to case.
 */
export function createSheetNames(captions) {
  const usedNames = new Set(RESERVED_NAMES.map(foldCase));
  return captions.map((caption, index) => {
    const validText = sanitizeText((caption ?? "").replace(/[[\]:*?/\\]/g, ""));
    const baseName = trimName(validText, MAX_NAME_LENGTH) || `Table ${index + 1}`;
    let name = baseName;
    for (let copyNumber = 2; usedNames.has(foldCase(name)); copyNumber += 1) {
      const suffix = ` (${copyNumber})`;
      name = trimName(baseName, MAX_NAME_LENGTH - suffix.length) + suffix;
    }
    usedNames.add(foldCase(name));
    return name;
  });
}
