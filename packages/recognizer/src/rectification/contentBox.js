import { expandBox, getCorners, getOverlapArea, uniteBoxes } from "../image/box.js";
import { clipBox, getRasterBox } from "../image/raster.js";

// All in preview pixels and gray levels.
const BLOCK_SIZE = 16;
const PAPER_MARGIN = 4;
// The least curvature of the brightness at ink. Noise and the edges of shadows stay below it.
const MIN_CURVATURE = 22;

function hasInk({ data, width }, { left, top, right, bottom }) {
  // A diagonal step crosses both horizontal and vertical strokes.
  const step = 2 * width + 2;
  for (let y = top; y < bottom; y++) {
    for (let index = y * width + left + (y % 3); index < y * width + right; index += 3) {
      if (Math.abs(data[index - step] + data[index + step] - 2 * data[index]) >= MIN_CURVATURE)
        return true;
    }
  }
  return false;
}

/**
 * The part of a preview that holds any text or ink. Later stages skip the margins and the desk,
 * which are often half of the photo.
 *
 * @param {import("./planarPreview.js").PlanarPreview} preview
 */
export function findContentBox({ luma, regions }, isOnPaper) {
  if (regions.length === 0) return getRasterBox(luma);
  const boxes = regions.map(({ box, textHeight }) => expandBox(box, textHeight / 2));
  const textBox = uniteBoxes(boxes);
  for (let top = 3; top + BLOCK_SIZE < luma.height - 3; top += BLOCK_SIZE) {
    for (let left = 2; left + BLOCK_SIZE < luma.width - 2; left += BLOCK_SIZE) {
      const block = { left, top, right: left + BLOCK_SIZE, bottom: top + BLOCK_SIZE };
      const isContent =
        getOverlapArea(block, textBox) < BLOCK_SIZE ** 2 &&
        hasInk(luma, block) &&
        getCorners(expandBox(block, PAPER_MARGIN)).every((corner) => isOnPaper(...corner));
      if (isContent) boxes.push(block);
    }
  }
  return clipBox(expandBox(uniteBoxes(boxes), BLOCK_SIZE + PAPER_MARGIN), luma);
}
