import { WHITE } from "../image/raster.js";
import { getAxisLayout } from "../image/ridges.js";
import { createDarknessReader } from "./lines.js";

// In gray levels.
const MIN_INK_DARKNESS = 50;
const MAX_PALE_DARKNESS = 95;
// As a fraction of the line's thickness.
const RESTORED_DEPTH = 0.6;

/** Ink on a line that is darker than this is writing, not a variation of the line itself. */
export function getMaxLineDarkness({ darkness = MIN_INK_DARKNESS }) {
  return darkness > MAX_PALE_DARKNESS ? WHITE : 1.3 * darkness + 40;
}

function eraseLine(line, gray, output) {
  const { axis, start, path, extent } = line;
  const maxDarkness = line.pattern === "leader" ? WHITE : getMaxLineDarkness(line);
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
      if (readDarkness(along, across) > maxDarkness) continue;
      output.data[along * alongStride + across * acrossStride] = WHITE;
    }
  }
}

/**
 * Puts back the near half of a line wherever the remaining ink touches it: the line hides the tail
 * of a comma there, or the bottom of a digit.
 */
function restoreContacts({ axis, start, path, extent }, gray, output) {
  const { alongStride, acrossStride } = getAxisLayout(gray, axis);
  const readDarkness = createDarknessReader(output, axis);
  function restoreHalf(along, outside, step) {
    const contact = readDarkness(along, outside);
    // The fringe of the line itself is only one pixel deep.
    const hasInkBeyond = (shift) => readDarkness(along + shift, outside - step) >= MIN_INK_DARKNESS;
    if (contact < MIN_INK_DARKNESS || !(hasInkBeyond(0) || hasInkBeyond(step))) return;
    for (let depth = 1; depth <= Math.ceil(RESTORED_DEPTH * (extent.end - extent.start)); depth++) {
      const index = along * alongStride + (outside + step * depth) * acrossStride;
      output.data[index] = Math.max(gray.data[index], WHITE - contact);
    }
  }
  for (let index = 0; index < path.length; index++) {
    restoreHalf(start + index, path[index] + extent.start - 1, 1);
    restoreHalf(start + index, path[index] + extent.end, -1);
  }
}

/** A copy of `gray` without the lines from `findStrokes`. Writing that touches them stays whole. */
export function eraseStrokes(gray, { horizontal, vertical }) {
  const output = { ...gray, data: gray.data.slice() };
  for (const line of [...horizontal, ...vertical]) eraseLine(line, gray, output);
  for (const line of horizontal) restoreContacts(line, gray, output);
  return output;
}
