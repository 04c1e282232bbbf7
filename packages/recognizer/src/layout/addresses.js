import { getFraction } from "../image/statistics.js";
import { getBounds, groupLines, listWords, splitAtBlankBands } from "./lines.js";
import { groupTextRows } from "./paragraphs.js";
import { countMatches, groupConsecutive, sortBy } from "./sequences.js";

const POSTCODE_PATTERN =
  /^(?:[A-Z]-)?\d{4,5} \p{Lu}\P{N}{3,}$|^\p{Lu}\P{N}+ \d{5}(?:-\d{4})?$|(?:^| )[A-Z]{1,2}\d[A-Z\d]? \d[A-Z][A-Z\d]$/u;
const STREET_PATTERN =
  /^\d+\w?,? .*\b(?:street|road|lane|avenue|drive|way|square|boulevard|st|rd|ave|blvd|rue|chemin|place)\b|(?:stra(?:ß|ss)e|str\.|weg|platz|allee|gasse|straat|laan) \d+\w?$|^(?:via|calle|avenida|rua|p\.? ?o\.? box) .*\d/iu;
const CONTACT_PATTERN = /^(?:t[eé]l|phone|fax)\p{L}*\P{L}{7,}$/iu;

// An address has a line of each kind once or twice; a column of a directory has it in every row.
const MAX_LINE_COUNT_PER_KIND = 2;
const MAX_LINE_COUNT = 9;
// In text heights.
const MIN_BLOCK_GAP = 2;

/**
 * Whether lines that stand above each other are one postal address.
 *
 * @param {Array<{text: string}>} lines
 */
export function isAddress(lines) {
  if (lines.length < 3 || lines.length > MAX_LINE_COUNT) return false;
  const counts = [POSTCODE_PATTERN, STREET_PATTERN, CONTACT_PATTERN].map((pattern) =>
    countMatches(lines, ({ text }) => pattern.test(text)),
  );
  const maxCount = Math.max(...counts);
  return maxCount > 0 && maxCount <= MAX_LINE_COUNT_PER_KIND && maxCount < lines.length / 2;
}

/** The phrases of `lines` in the columns that wide gaps separate, from left to right. */
function splitColumns(lines, page) {
  return groupConsecutive(
    sortBy(
      lines.flatMap((line) => line.phrases),
      ({ box }) => box.left,
    ),
    ({ box }, column) => box.left - getBounds(column).right < MIN_BLOCK_GAP * page.textHeight,
  );
}

/** Groups columns into blocks that end beside each address. Labels stay with their values. */
function groupColumns(columns) {
  const isFieldList = (column) => getFraction(column, ({ text }) => text.includes(": ")) > 0.5;
  return groupConsecutive(
    columns,
    (column, block) =>
      !isAddress(block.at(-1)) && !(isAddress(column) && isFieldList(block.at(-1))),
  );
}

function createBlock(words, page) {
  const lines = groupLines(words, page);
  const rows = isAddress(lines)
    ? lines.flatMap((line) => groupTextRows([line]))
    : groupTextRows(lines);
  return { words, rows, box: getBounds(words) };
}

/**
 * Finds each address that has text beside it, and that text, so that their lines do not alternate.
 *
 * @param {import("./lines.js").Line[]} lines
 * @returns {Array<{words: import("../pageContent.js").Word[], box: import("../pageContent.js").Box,
 *   rows: import("./paragraphs.js").TextRow[]}>}
 */
export function findAddressBlocks(lines, page) {
  return splitAtBlankBands(lines, page.textHeight)
    .filter((band) => band.length <= MAX_LINE_COUNT)
    .map((band) => groupColumns(splitColumns(band, page)))
    .filter((blocks) => blocks.length > 1)
    .flat()
    .map((columns) => createBlock(listWords(columns.flat()), page));
}
