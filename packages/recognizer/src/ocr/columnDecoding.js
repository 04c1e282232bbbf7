// The cells of a column mostly share one format: one decimal, dd.mm.yy, capitals. That decides
// between readings that the ink alone does not, such as "119", "11.9" and "1l,9".
import { getSum } from "../image/statistics.js";
import { getReadingKey, normalizeScores } from "./tokens.js";

// The share of a column that a format has when no other cell has it. Lower overrules clearer ink.
const UNSEEN_FORMAT_SHARE = { printed: 0.05, handwritten: 0.002 };
const MIN_CELL_COUNT = 4;
const ITERATION_COUNT = 3;

/** "1,234.50" and "12.99" have the format "9.00"; "03.08.25" has "9.00.00"; "Oak Rd" has "Aa". */
function getFormat(text) {
  return getReadingKey(text)
    .replace(/\d/g, "0")
    .replace(/0+([,.' ]000(?=[,.' ]0))*/, "9")
    .replace(/\p{Lu}\p{Ll}+( \p{L}\p{Ll}*)*/gu, "Aa")
    .replace(/\p{Lu}+( \p{Lu}+)*/gu, "A")
    .replace(/\p{Ll}+( \p{Ll}+)*/gu, "a");
}

function hasAlternatives({ text, alternatives }) {
  return alternatives?.length > 1 && getReadingKey(alternatives[0].text) === getReadingKey(text);
}

function sumByFormat(alternatives) {
  const sums = new Map();
  for (const { format, probability } of alternatives) {
    sums.set(format, (sums.get(format) ?? 0) + probability);
  }
  return sums;
}

/**
 * Chooses among each cell's alternatives by the formats of the other cells, without running the
 * network again. A cell is returned as it is unless its first alternative is its whole text.
 *
 * @param {{text: string, confidence: number, isHandwritten: boolean, alternatives?: object[]}[]} cells
 *   The non-empty body cells of one column, with the `alternatives` of their first character.
 * @returns {{text: string, confidence: number}[]}
 */
export function decodeColumn(cells) {
  const readings = cells.map((cell) =>
    (hasAlternatives(cell) ? cell.alternatives : [{ text: cell.text, probability: 1 }]).map(
      (alternative) => ({ ...alternative, format: getFormat(alternative.text) }),
    ),
  );

  // Expectation-maximization, in which a cell does not vote on its own format.
  let estimates = readings;
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    const columnCounts = sumByFormat(estimates.flat());
    estimates = estimates.map(sumByFormat).map((ownCounts, index) => {
      const unseenShare =
        UNSEEN_FORMAT_SHARE[cells[index].isHandwritten ? "handwritten" : "printed"];
      return normalizeScores(
        readings[index].map(({ text, format, probability }) => {
          const share = (columnCounts.get(format) - ownCounts.get(format)) / cells.length;
          return { text, format, score: probability * (share + unseenShare) };
        }),
      );
    });
  }

  return cells.map((cell, index) => {
    if (cells.length < MIN_CELL_COUNT || !hasAlternatives(cell)) {
      return { text: cell.text, confidence: cell.confidence };
    }
    const [{ text, probability }] = estimates[index];
    // Doubt that did not come from the alternatives, such as about the script, remains.
    const otherConfidence = Math.min(1, cell.confidence / cell.alternatives[0].probability);
    return { text, confidence: probability * otherConfidence };
  });
}
