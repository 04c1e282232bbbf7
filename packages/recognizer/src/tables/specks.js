import { getBounds } from "../image/box.js";
import { getFraction } from "../image/statistics.js";
import { listWords } from "../layout/lines.js";
import { isValue } from "../layout/tokens.js";

const MAX_SPECK_LENGTH = 4;
const MAX_SPECK_CONFIDENCE = 0.8;

/**
 * Finds the short, mostly doubtful marks that have no longer text above or below them, such as the
 * edge of a photocopied page. They must not form a column of a table.
 *
 * @returns {import("../pageContent.js").Word[]}
 */
export function findMarginSpecks(lines) {
  const phrases = lines.flatMap((line) => line.phrases);
  const texts = phrases.filter(({ text }) => text.length > MAX_SPECK_LENGTH);
  // Short handwritten entries are often doubtful.
  const isHandwritten = getFraction(listWords(texts), (word) => word.isHandwritten) > 0.2;
  if (texts.length === 0 || isHandwritten) return [];
  const { left, right } = getBounds(texts);
  return [
    phrases.filter(({ box }) => box.right < left),
    phrases.filter(({ box }) => box.left > right),
  ]
    .map(listWords)
    .filter(
      (marks) => getFraction(marks, ({ confidence }) => confidence < MAX_SPECK_CONFIDENCE) > 0.5,
    )
    .filter((marks) => getFraction(marks, ({ text }) => isValue(text)) < 0.6)
    .flat();
}
