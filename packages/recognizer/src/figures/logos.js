import { expandBox, getBounds, getHeight, getOverlapArea, getWidth } from "../image/box.js";
import { groupNeighbors } from "../image/boxIndex.js";

// In text heights.
const MAX_PIECE_SIZE = 6;
const MAX_PIECE_GAP = 0.5;

const isText = ({ isLegible, text, words }) => isLegible || words[0].isTurned || /\d\d/.test(text);

/**
 * Finds the logos of a letterhead, which fall apart into illegible words, short rulings and shapes.
 * Only marks that start above all text count, as such marks lower down may be written entries.
 *
 * @param {import("./labels.js").Label[]} labels
 * @param {import("../pageContent.js").Box[]} graphics Rulings and drawings.
 * @returns {import("../pageContent.js").Box[]}
 */
export function findLogos(labels, graphics, textHeight) {
  const textBoxes = labels.filter(isText).map(({ box }) => box);
  const pieces = [
    ...labels.filter((label) => !isText(label)),
    ...graphics.map((box) => ({ box })),
  ].filter(({ box }) => Math.max(getWidth(box), getHeight(box)) < MAX_PIECE_SIZE * textHeight);
  return groupNeighbors(pieces, ({ box }) => expandBox(box, MAX_PIECE_GAP * textHeight))
    .map(getBounds)
    .filter((logo) =>
      textBoxes.every((box) => box.bottom > logo.top && getOverlapArea(box, logo) === 0),
    );
}
