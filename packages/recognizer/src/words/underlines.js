// Erasing a line that text touches also takes decimal points, the tails of commas and the bottoms of
// digits. The network reads such text better with the line.
import { getHeight } from "../image/box.js";
import { createBoxIndex } from "../image/boxIndex.js";
import { clamp } from "../image/statistics.js";

// In font sizes: how far descenders reach below a line that they cross.
const MAX_DESCENT = 0.3;

function getStrokeBox({ start, path, extent }) {
  let top = path[0];
  let bottom = path[0];
  for (const y of path) {
    top = Math.min(top, y);
    bottom = Math.max(bottom, y);
  }
  return {
    left: start,
    top: top + extent.start,
    right: start + path.length,
    bottom: bottom + extent.end,
  };
}

/** The box of a stroke within the columns of `box`, with the fringe that is erased too. */
function clipStroke({ start, path, extent }, box) {
  const first = clamp(box.left - start, 0, path.length - 1);
  const part = path.subarray(first, Math.max(first + 1, box.right - start));
  return getStrokeBox({ start: start + first, path: part, extent });
}

/** @param {import("../rulings/strokes.js").Stroke[]} strokes The horizontal ones. */
export function indexSolidStrokes(strokes) {
  return createBoxIndex(
    strokes
      .filter(({ pattern }) => pattern === "solid")
      .map((stroke) => ({ stroke, box: getStrokeBox(stroke) })),
  );
}

/** @returns {import("../pageContent.js").Box[]} The parts of lines that touch a segment's bottom. */
export function findUnderlines({ box, fontSize }, findStrokes) {
  const top = box.bottom - Math.min(MAX_DESCENT * fontSize, getHeight(box) / 2);
  const bottom = box.bottom + 1;
  return findStrokes({ left: box.left, top, right: box.right, bottom })
    .map(({ stroke }) => clipStroke(stroke, box))
    .filter((part) => part.top <= bottom && part.bottom >= top);
}
