import { WHITE } from "../image/raster.js";
import { getAxisLayout } from "../image/ridges.js";
import { createDarknessReader } from "./lines.js";

// In gray levels: ink beside a line, and the margin by which ink on a line is darker than the line.
const MIN_INK_DARKNESS = 50;
// How far along the line a slanted stroke emerges on the other side, in pixels.
const CROSSING_REACH = 2;

function eraseLine(line, gray, output) {
  const { axis, start, path, extent, darkness } = line;
  const { acrossSize, alongStride, acrossStride } = getAxisLayout(gray, axis);
  const readDarkness = createDarknessReader(gray, axis);
  for (let index = 0; index < path.length; index++) {
    const along = start + index;
    let first = path[index] + extent.start;
    let last = path[index] + extent.end - 1;
    // The path is rounded to pixels, so the line's fringe can lie one pixel farther out.
    if (readDarkness(along, first - 2) < MIN_INK_DARKNESS) first--;
    if (readDarkness(along, last + 2) < MIN_INK_DARKNESS) last++;
    for (let across = Math.max(0, first); across <= Math.min(acrossSize - 1, last); across++) {
      if (readDarkness(along, across) > 1.3 * darkness + MIN_INK_DARKNESS) continue;
      output.data[along * alongStride + across * acrossStride] = WHITE;
    }
  }
}

/** Puts back the pixels of a line where the remaining ink touches it from both sides. */
function restoreCrossings({ axis, start, path, extent }, gray, output) {
  const { alongSize, alongStride, acrossStride } = getAxisLayout(gray, axis);
  const readDarkness = createDarknessReader(output, axis);
  const hasInk = (along, across) =>
    along >= 0 && along < alongSize && readDarkness(along, across) >= MIN_INK_DARKNESS;
  for (let index = 0; index < path.length; index++) {
    const along = start + index;
    const before = path[index] + extent.start - 1;
    const after = path[index] + extent.end;
    let isCrossed = false;
    for (let shift = -CROSSING_REACH; shift <= CROSSING_REACH && !isCrossed; shift++) {
      isCrossed = hasInk(along + shift, before) && hasInk(along - shift, after);
    }
    for (let across = before + 1; isCrossed && across < after; across++) {
      const pixelIndex = along * alongStride + across * acrossStride;
      output.data[pixelIndex] = gray.data[pixelIndex];
    }
  }
}

/** A copy of `gray` without the lines from `findStrokes`. Writing that crosses them stays whole. */
export function eraseStrokes(gray, { horizontal, vertical, leaders }) {
  const output = { ...gray, data: gray.data.slice() };
  for (const line of [...horizontal, ...vertical, ...leaders]) eraseLine(line, gray, output);
  for (const line of horizontal) restoreCrossings(line, gray, output);
  return output;
}
