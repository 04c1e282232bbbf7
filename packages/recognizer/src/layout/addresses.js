import { countMatches } from "./sequences.js";
import { isValue } from "./tokens.js";

const POSTCODE_PATTERN =
  /^(?:[A-Z]-)?\d{4,5} \p{Lu}\P{N}{3,}$|^\p{Lu}\P{N}+ \d{5}(?:-\d{4})?$|(?:^| )[A-Z]{1,2}\d[A-Z\d]? \d[A-Z][A-Z\d]$/u;
const STREET_PATTERN =
  /^\d+\w?,? .*\b(?:street|road|lane|avenue|drive|way|square|boulevard|st|rd|ave|blvd|rue|chemin|place)\b|(?:stra(?:ß|ss)e|str\.|weg|platz|allee|gasse|straat|laan) \d+\w?$|^(?:via|calle|avenida|rua|p\.? ?o\.? box) .*\d/iu;
// Any other postcode, or a phone number.
const LONG_NUMBER_PATTERN = /\D\d{4}|^\d{4,6} [A-Z]{2} /;

// An address has a line of each kind once or twice; a column of a directory has it in every row.
const MAX_LINE_COUNT_PER_KIND = 2;
const MAX_LINE_COUNT = 9;

/**
 * Whether lines that stand above each other are one postal address.
 *
 * @param {Array<{text: string}>} lines
 */
export function isAddress(lines) {
  if (lines.length < 3 || lines.length > MAX_LINE_COUNT) return false;
  // A column of numbers under a header such as `2024 Budget`.
  if (countMatches(lines, ({ text }) => isValue(text)) >= lines.length / 2) return false;
  const hasLine = (pattern) => {
    const count = countMatches(lines, ({ text }) => pattern.test(text));
    return count > 0 && count <= MAX_LINE_COUNT_PER_KIND && count < lines.length / 2;
  };
  return hasLine(POSTCODE_PATTERN) || (hasLine(STREET_PATTERN) && hasLine(LONG_NUMBER_PATTERN));
}
