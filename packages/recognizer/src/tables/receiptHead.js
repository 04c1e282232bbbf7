import { getFraction } from "../image/statistics.js";
import { countMatches } from "../layout/sequences.js";
import { isAmount } from "../layout/tokens.js";
import { isLabelSequence } from "./headerLines.js";

const hasPrice = ({ words }) =>
  words.some(({ text }) => isAmount(text) && /[.,]\d\d(?!\d)/.test(text));
const hasTime = ({ text }) => /\d:\d\d/.test(text);
const isHeaderOfTimes = ({ phrases }) => countMatches(phrases, hasTime) > 1;
const hasNumberedField = ({ text }) => /\p{L}\.? ?: ?#?\d/u.test(text);

/**
 * Counts the lines above the first price that end with the till's fields, such as `Check: 12` or the
 * time. They line up with the items, but are neither a header nor rows.
 *
 * @param {import("../layout/lines.js").Line[]} lines
 */
export function countReceiptHeadLines(lines) {
  const firstItemIndex = lines.findIndex(hasPrice);
  if (firstItemIndex < 1) return 0;
  const items = lines.slice(firstItemIndex).filter(({ phrases }) => phrases.length > 1);
  if (items.length < 2 || getFraction(items, hasPrice) < 0.7) return 0;
  const isField = (line) =>
    [hasTime, hasNumberedField].some((test) => test(line) && !test(items[0])) &&
    !isHeaderOfTimes(line) &&
    !isLabelSequence(line.phrases.slice(1).map(({ text }) => text));
  return lines.slice(0, firstItemIndex).findLastIndex(isField) + 1;
}
