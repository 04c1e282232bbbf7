import { isCodeColumn } from "./codes.js";
import { findDateContext, hasUnknownCentury } from "./dateContext.js";
import { createIrregularityTest, createStraySeparatorReader } from "./irregularities.js";
import { findColumnEvidence, mergeEvidence } from "./notation.js";
import { isAmbiguous, listReadings, NOTATION_KEYS, selectReading } from "./readings.js";

function isUndecided({ readings, reading }, evidence, page) {
  if (!isAmbiguous(readings) || evidence[NOTATION_KEYS[reading.kind]]) return false;
  return !(page.isEnglish && reading.decimalCount === 0 && reading.decimalSeparator === ".");
}

/**
 * Decides what the texts of one column stand for, from the column first and then from its page.
 *
 * @param {string[]} texts
 * @param {string} label The column's header.
 * @param {import("./notation.js").PageContext} page
 * @returns {{
 *   notation: import("../model.js").Notation,
 *   values: Array<{reading?: import("./readings.js").Reading, flagReason?: string}>,
 * }} `values[i]` belongs to `texts[i]`, and has no `reading` where that stays text.
 */
export function parseColumn(texts, label, page) {
  const readingLists = texts.map(listReadings);
  const evidence = findColumnEvidence(readingLists, page);
  const notation = { ...mergeEvidence(evidence, page.fallback), ...findDateContext(label, texts) };
  const entries = readingLists.map((readings, index) => ({
    text: texts[index],
    readings,
    reading: selectReading(readings, notation),
  }));
  const selectedReadings = entries.map(({ reading }) => reading);
  if (hasUnknownCentury(label, selectedReadings) || isCodeColumn(label, texts)) {
    return { notation: { ...notation, isCode: true }, values: texts.map(() => ({})) };
  }

  const isIrregular = createIrregularityTest(entries, notation);
  const readStraySeparator = createStraySeparatorReader(readingLists, notation);
  const values = entries.map((entry) => {
    const { reading } = entry;
    const integerReading = readStraySeparator(entry);
    if (integerReading) return { reading: integerReading, flagReason: "irregular" };
    if (isUndecided(entry, evidence, page)) {
      return { reading, flagReason: `ambiguous_${reading.kind}` };
    }
    return isIrregular(entry) ? { reading, flagReason: "irregular" } : { reading };
  });
  return { notation, values };
}
