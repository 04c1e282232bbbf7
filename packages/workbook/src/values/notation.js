import { countMatches } from "../arrays.js";
import { isAmbiguous, listReadings } from "./readings.js";

/**
 * What a column or a page shows about its notation. A property is undefined without evidence.
 *
 * @typedef {Partial<import("../model.js").Notation>} NotationEvidence
 */

/** @typedef {import("./pageContext.js").PageContext} PageContext */

/** A notation needs this many times the votes of the other. It outvotes a misread separator. */
const MIN_VOTE_RATIO = 3;
/** 732 beside 3.597 shows thousands. 98 beside 1.008 only suggests them: it may be a round value. */
const MIN_INTEGER = { showsThousands: 100, suggestsThousands: 10 };

function electValue(values) {
  const votes = values.filter(Boolean);
  return [...new Set(votes)].find((candidate) => {
    const voteCount = countMatches(votes, (vote) => vote === candidate);
    return voteCount >= MIN_VOTE_RATIO * (votes.length - voteCount);
  });
}

/** Returns the reading of an ambiguous number in which its separator groups thousands. */
export function findIntegerReading(readings) {
  return isAmbiguous(readings)
    ? readings.find(({ decimalCount }) => decimalCount === 0)
    : undefined;
}

/** Returns the decimal separator under which the ambiguous numbers of a column are integers. */
function findIntegerSeparator(readingLists) {
  const integerReadings = readingLists.map(findIntegerReading).filter(Boolean);
  return electValue(integerReadings.map(({ decimalSeparator }) => decimalSeparator));
}

/** Returns true if a column has an integer from `minValue` to 999. */
function hasSmallIntegers(readingLists, minValue) {
  return readingLists.some(
    ([reading, alternative]) =>
      !alternative &&
      reading?.decimalCount === 0 &&
      Math.abs(reading.value) >= minValue &&
      Math.abs(reading.value) < 1000,
  );
}

/**
 * Among many numbers like "45,611", one "45,61" or "0,611" is misread, and among a few, one
 * "45,6112" can end with a footnote mark. Two like "0,611" are proof.
 */
function isOutnumbered(decimalSeparator, votes, readingLists) {
  const contradictedCount = countMatches(
    readingLists.map(findIntegerReading),
    (reading) => reading && reading.decimalSeparator !== decimalSeparator,
  );
  const canEndWithMark = ({ value, decimalCount }) => decimalCount === 4 && Math.abs(value) >= 1;
  if (votes.length === 1 && canEndWithMark(votes[0])) return contradictedCount > 1;
  const proofCount = countMatches(
    votes,
    ({ value, decimalCount }) => decimalCount === 3 && Math.abs(value) < 1,
  );
  return proofCount < 2 && contradictedCount > MIN_VOTE_RATIO * votes.length;
}

/**
 * @param {import("./readings.js").Reading[][]} readingLists The readings of each text.
 * @returns {NotationEvidence} From the texts that have only one reading, such as 12.5 and 25/03/26.
 */
export function findEvidence(readingLists) {
  const readings = readingLists.filter((list) => list.length === 1).flat();
  const votes = readings.filter((reading) => reading.decimalSeparator);
  const decimalSeparator = electValue(votes.map((reading) => reading.decimalSeparator));
  return {
    decimalSeparator: isOutnumbered(decimalSeparator, votes, readingLists)
      ? undefined
      : decimalSeparator,
    dateOrder: electValue(readings.map(({ dateOrder }) => dateOrder)),
  };
}

/** Returns `evidence` with its gaps filled from `weakerEvidence`. */
export function mergeEvidence(evidence, weakerEvidence) {
  return {
    decimalSeparator: evidence.decimalSeparator ?? weakerEvidence.decimalSeparator,
    dateOrder: evidence.dateOrder ?? weakerEvidence.dateOrder,
  };
}

/**
 * @param {PageContext} page
 * @param {string[][]} columnTexts The texts of each column of a table on that page.
 * @returns {PageContext} In which what the table's columns show takes precedence over the page.
 */
export function addTableEvidence(page, columnTexts) {
  const columns = columnTexts.map((texts) => texts.map(listReadings));
  const evidence = findEvidence(columns.flat());
  const findSeparator = (minValue) =>
    findIntegerSeparator(columns.filter((column) => hasSmallIntegers(column, minValue)).flat());
  evidence.decimalSeparator ??= findSeparator(MIN_INTEGER.showsThousands);
  const context = { ...page, evidence: mergeEvidence(evidence, page.evidence) };
  const suggested = !evidence.decimalSeparator && findSeparator(MIN_INTEGER.suggestsThousands);
  if (!suggested) return context;

  const pageAgrees = suggested === mergeEvidence(page.evidence, page.fallback).decimalSeparator;
  return {
    ...page,
    evidence: { ...context.evidence, decimalSeparator: pageAgrees ? suggested : undefined },
    fallback: { ...page.fallback, decimalSeparator: suggested },
  };
}

/**
 * @param {import("./readings.js").Reading[][]} readingLists The readings of each text of a column.
 * @param {PageContext} page
 * @returns {NotationEvidence} From the column, else from `page` unless the column contradicts it.
 */
export function findColumnEvidence(readingLists, page) {
  const shownSeparator =
    hasSmallIntegers(readingLists, MIN_INTEGER.showsThousands) &&
    findIntegerSeparator(readingLists);
  const isContradicted = shownSeparator && shownSeparator !== page.evidence.decimalSeparator;
  const pageEvidence = isContradicted ? { dateOrder: page.evidence.dateOrder } : page.evidence;
  return mergeEvidence(findEvidence(readingLists), pageEvidence);
}
