import { containsPoint, getArea, getCenter, getOverlapArea } from "../image/box.js";
import { selectWords } from "../layout/lines.js";
import { excludeItems } from "../layout/sequences.js";

const MAX_ILLEGIBLE_CONFIDENCE = 0.7;
const MIN_COVERED_FRACTION = 0.25;

/**
 * The cells that have ink but no text: a figure took their words, or a stamp fused them with another
 * cell into one illegible word.
 *
 * @param {import("../tables/index.js").Table} table
 */
export function findObscuredCells({ cells, words, box }, pageWords) {
  const figureWords = selectWords(excludeItems(pageWords, words), box);
  const illegibleWords = words.filter(({ confidence }) => confidence < MAX_ILLEGIBLE_CONFIDENCE);
  const isObscured = (cell) =>
    figureWords.some((word) => containsPoint(cell.box, getCenter(word.box))) ||
    illegibleWords.some(
      (word) => getOverlapArea(word.box, cell.box) > MIN_COVERED_FRACTION * getArea(cell.box),
    );
  return cells.filter((cell) => cell.fragments.length === 0 && isObscured(cell));
}
