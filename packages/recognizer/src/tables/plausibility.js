import { getBounds, getHeight, getOverlapX } from "../image/box.js";
import { getFraction, groupBy } from "../image/statistics.js";
import { isAddress } from "../layout/addresses.js";
import { groupLines, joinLines } from "../layout/lines.js";
import { countMatches, listPairs } from "../layout/sequences.js";
import {
  countAlphabeticWords,
  isAmount,
  isListMarker,
  isNextNumber,
  isParagraphNumber,
  isReference,
  isValue,
  startsInLowerCase,
} from "../layout/tokens.js";

const MIN_LEGIBLE_CONFIDENCE = 0.7;

const getCellText = ({ fragments }) => joinLines(fragments);

/** The non-empty texts of each row that has any. */
function listRowTexts({ cells }) {
  const rows = groupBy(
    cells.filter((cell) => cell.fragments.length > 0),
    ({ row }) => row,
  );
  return Array.from(rows.values(), (rowCells) => rowCells.map(getCellText));
}

function listRecords(table) {
  return listRowTexts(table).filter((texts) => texts.length > 1);
}

/** The ticks and markers of a chart are read as short fragments, doubtful or alone in a row. */
function isLegible(table) {
  const rows = listRowTexts(table);
  const isFragment = (word) =>
    /^[^\dx✓✗]{0,2}$/iu.test(word.text) &&
    !word.isHandwritten &&
    (word.confidence < MIN_LEGIBLE_CONFIDENCE || /^[Il|]$/.test(word.text));
  const isStrayRow = (texts) =>
    !/[\p{L}\p{N}].*[\p{L}\p{N}]/u.test(texts.join("")) &&
    !isNextNumber(texts[0], rows[rows.indexOf(texts) - 1]?.[0]);
  return (
    getFraction(table.words, isFragment) < 0.4 &&
    (isGrid(table) || getFraction(rows, isStrayRow) < 0.3)
  );
}

function isGrid({ cells, rowEdges }) {
  return rowEdges.length > 3 && getFraction(cells, ({ borders }) => borders.length > 2) > 0.6;
}

/** Rejects a frame that happens to have text on both sides of a line, but not a blank form. */
export function isPlausibleRuledTable(table) {
  const minRecordCount = isGrid(table) ? 1 : Math.max(2, 0.25 * listRowTexts(table).length);
  return listRecords(table).length >= minRecordCount && isLegible(table);
}

function hasValues(records, isMatch) {
  return getFraction(records, (texts) => texts.slice(1).some(isMatch)) >= 0.5;
}

function hasMarkerColumn(records) {
  // A misread bullet is any lone character.
  const isMarker = (text) => isListMarker(text) || /^[^\p{N}\p{Lu}]$/u.test(text);
  return (
    getFraction(records, (texts) => texts.length === 2 && isMarker(texts[0])) > 0.6 &&
    !hasValues(records, isValue)
  );
}

/** Paragraphs, footnotes and references have a number before sentences, and no header. */
function isNumberedProse(records) {
  const isNumbered = (texts) => isParagraphNumber(texts[0]) || isListMarker(texts[0]);
  const isSentence = (text) => countAlphabeticWords(text) >= (/[.;:]$/.test(text) ? 3 : 8);
  return (
    isNumbered(records[0]) &&
    getFraction(
      records,
      (texts) => isNumbered(texts) && texts.length === 2 && isSentence(texts[1]),
    ) >= 0.5
  );
}

/** Justification widens all spaces of a line alike, except for those after punctuation. */
function isEvenlySpaced({ words, phrases, box }) {
  const gaps = listPairs(words)
    .filter(([first]) => !/[.,:;!?]$/.test(first.text))
    .map(([first, second]) => -getOverlapX(first.box, second.box));
  const spread = Math.max(...gaps) - Math.min(...gaps);
  return phrases.length === 1 || (words.length > 2 && spread < 0.35 * getHeight(box));
}

/** Entries of equal width are evenly spaced too, but start above each other. */
function sharesLeftEdges([firstLine, ...otherLines]) {
  const isAligned = ({ box }) =>
    firstLine.phrases.some((other) => Math.abs(other.box.left - box.left) < 0.3 * getHeight(box));
  return (
    getFraction(
      otherLines.flatMap(({ phrases }) => phrases.slice(1)),
      isAligned,
    ) > 0.8
  );
}

/** In a narrow column, justification makes spaces as wide as the gaps of a table. */
function isJustifiedProse({ words, cells }, page) {
  const fragments = cells.flatMap((cell) => cell.fragments);
  if (getFraction(fragments, ({ text }) => isValue(text)) > 0.3) return false;
  const lines = groupLines(words, page);
  const { left, right } = getBounds(words);
  const justifiedFraction = getFraction(
    lines,
    ({ box, words: lineWords }) =>
      Math.max(box.left - left, right - box.right) < 0.5 * page.textHeight &&
      !/\d\P{P}*$/u.test(lineWords.at(-1).text),
  );
  if (lines.every(isEvenlySpaced) && !sharesLeftEdges(lines)) return justifiedFraction > 0.5;
  return (
    justifiedFraction > 0.7 && getFraction(fragments, ({ text }) => startsInLowerCase(text)) >= 0.5
  );
}

/** Displayed formulas line up by their fractions and their equation numbers. */
function isFormula(records) {
  const isEquationNumber = (text) => /^\(\d+(?:\.\d+)?[a-z]?\)$/.test(text);
  const hasEqualsSign = (texts) => /(?:^| )= /.test(texts.join(" "));
  return (
    records.some(hasEqualsSign) &&
    getFraction(records, (texts) => hasEqualsSign(texts) || isEquationNumber(texts.at(-1))) >=
      0.5 &&
    !hasValues(records, (text) => isValue(text) && !isEquationNumber(text))
  );
}

function isForm(records) {
  const isLabel = (text) => /(?:\p{L} ?:(?: |$)|^: \S)/u.test(text);
  return (
    getFraction(records, (texts) => texts.some(isLabel)) >= 0.5 && !hasValues(records, isAmount)
  );
}

function isLetterhead(records, { cells }) {
  const columns = [...groupBy(cells, ({ column }) => column).values()];
  return (
    !hasValues(records, isAmount) &&
    columns.some((columnCells) => isAddress(columnCells.flatMap((cell) => cell.fragments)))
  );
}

/** The till, date and number at the top of a receipt: a few ragged lines without other values. */
function isReceiptHead(records, columnCount) {
  const values = records.flat().filter(isValue);
  return (
    records.length <= 3 &&
    values.length > 0 &&
    values.every((text) => isReference(text) && !isAmount(text)) &&
    countMatches(records, (texts) => texts.length === columnCount) < 2 &&
    records.at(-1).length < columnCount
  );
}

/** The more a few aligned lines look like data, the fewer of them make a table. */
function getMinRecordCount(records, columnCount, hasRulings) {
  const isStructured = hasRulings || hasValues(records, isValue);
  if (columnCount > 2) return isStructured ? 2 : 3;
  if (hasValues(records, isAmount)) return 2;
  return isStructured ? 3 : 5;
}

/** Rejects lists, prose, address blocks and labelled fields, which are aligned too. */
export function isPlausibleAlignedTable(table, page) {
  const records = listRecords(table);
  const columnCount = table.columnEdges.length - 1;
  const hasRulings = table.cells.some((cell) => cell.row > 0 && cell.borders.includes("top"));
  const denseRecordCount = countMatches(records, (texts) => texts.length > 0.4 * columnCount);
  const totalCount = countMatches(records, (texts) => texts.length === 2 && isAmount(texts[1]));
  return (
    records.length >= getMinRecordCount(records, columnCount, hasRulings) &&
    denseRecordCount >= Math.max(2, 0.3 * (records.length - totalCount)) &&
    isLegible(table) &&
    !hasMarkerColumn(records) &&
    !isNumberedProse(records) &&
    !isJustifiedProse(table, page) &&
    !isFormula(records) &&
    !isForm(records) &&
    !isReceiptHead(records, columnCount) &&
    (hasRulings || !isLetterhead(records, table))
  );
}
