import { expandBox, getCorners, getHeight, getWidth, scaleBox } from "../image/box.js";
import { findComponents } from "../image/components.js";
import { createRaster, fillBox } from "../image/raster.js";
import { getRulingBoxes } from "../rulings/lines.js";
import { BACKGROUND_STEP } from "../rectification/flattening.js";

// The step across two background pixels, in gray levels. Shadows are more gradual.
const MIN_STEP = 26;
// In text heights. Smaller outlines are the rounded corners of fills.
const MIN_SIZE = 1.5;
// The short ends of a filled row are too short for fill edges, and make up less than this.
const MIN_UNEXPLAINED_FRACTION = 0.33;

function findSharpEdges({ data, width, height }) {
  const edges = createRaster(width, height);
  for (let y = 1; y < height - 1; y++) {
    for (let index = y * width + 1; index < (y + 1) * width - 1; index++) {
      const step =
        Math.abs(data[index + 1] - data[index - 1]) +
        Math.abs(data[index + width] - data[index - width]);
      if (step >= MIN_STEP) edges.data[index] = 1;
    }
  }
  return edges;
}

/** Judges each run of a component by its middle pixel in the mask. */
function countSetPixels({ runs }, { data, width }) {
  let count = 0;
  for (const { y, left, right } of runs)
    count += (right - left) * data[y * width + ((left + right) >> 1)];
  return count;
}

/**
 * Finds solid shapes and pictures, which are too thick to count as ink: the sharp edges of the
 * background that no ruling, fill or text explains.
 *
 * @param {import("../rectification/index.js").RectifiedPage} page
 * @returns {import("../pageContent.js").Box[]}
 */
export function findShapes({ background, regions, textHeight, isOnPaper }, rulings) {
  const edges = findSharpEdges(background);
  const outlines = findComponents(edges);
  for (const box of [...getRulingBoxes(rulings), ...regions.map((region) => region.box)]) {
    fillBox(edges, expandBox(scaleBox(box, 1 / BACKGROUND_STEP), 2), 0);
  }
  return outlines
    .filter(
      ({ box }) =>
        BACKGROUND_STEP * Math.min(getWidth(box), getHeight(box)) >= MIN_SIZE * textHeight,
    )
    .filter((outline) => countSetPixels(outline, edges) >= MIN_UNEXPLAINED_FRACTION * outline.area)
    .map(({ box }) => scaleBox(box, BACKGROUND_STEP))
    .filter((box) => getCorners(expandBox(box, 4)).every((corner) => isOnPaper(...corner)));
}
