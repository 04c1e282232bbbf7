import { copyRaster, WHITE } from "../image/raster.js";
import { getAxisLayout } from "../image/ridges.js";
import { readDarkness } from "./lines.js";

// In gray levels.
const MIN_INK_DARKNESS = 50;
const MAX_PALE_DARKNESS = 95;
// As a fraction of the line's thickness.
const RESTORED_DEPTH = 0.6;

/** Ink on a line that is darker than this is writing, not a variation of the line itself. */
export function getMaxLineDarkness({ darkness = MIN_INK_DARKNESS }) {
  return darkness > MAX_PALE_DARKNESS ? WHITE : 1.3 * darkness + 40;
}

/**
 * The path is rounded to pixels, so a line can reach one pixel beyond its `edge`. Unlike the bottom
 * bar of a letter, that pixel is no darker than the edge, and has paper beyond it.
 */
function hasFringe(layout, along, edge, step) {
  const maxDarkness = Math.max(readDarkness(layout, along, edge), MIN_INK_DARKNESS);
  return (
    readDarkness(layout, along, edge + step) <= maxDarkness &&
    readDarkness(layout, along, edge + 2 * step) < MIN_INK_DARKNESS
  );
}

function eraseLine(line, gray, output) {
  const { axis, start, path, extent } = line;
  const maxDarkness = line.pattern === "leader" ? WHITE : getMaxLineDarkness(line);
  const layout = getAxisLayout(gray, axis);
  const { acrossSize, alongStride, acrossStride } = layout;
  for (let index = 0; index < path.length; index++) {
    const along = start + index;
    let first = path[index] + extent.start;
    let last = path[index] + extent.end - 1;
    if (hasFringe(layout, along, first, -1)) first--;
    if (hasFringe(layout, along, last, 1)) last++;
    for (let across = Math.max(0, first); across <= Math.min(acrossSize - 1, last); across++) {
      if (readDarkness(layout, along, across) > maxDarkness) continue;
      output.data[along * alongStride + across * acrossStride] = WHITE;
    }
  }
}

/**
 * Puts back the near half of a line wherever the remaining ink touches it: the line hides the tail
 * of a comma there, or the bottom of a digit. `step` is 1 for the upper half and -1 for the lower.
 */
function restoreContacts({ axis, start, path, extent }, step, gray, output) {
  const layout = getAxisLayout(output, axis);
  const restoredDepth = Math.ceil(RESTORED_DEPTH * (extent.end - extent.start));
  for (let along = start; along < start + path.length; along++) {
    const outside = path[along - start] + (step > 0 ? extent.start - 1 : extent.end);
    const contact = readDarkness(layout, along, outside);
    if (contact < MIN_INK_DARKNESS) continue;
    // The fringe of the line itself is only one pixel deep.
    const darknessBeyond = Math.max(
      readDarkness(layout, along, outside - step),
      readDarkness(layout, along + step, outside - step),
    );
    if (darknessBeyond < MIN_INK_DARKNESS) continue;
    for (let depth = 1; depth <= restoredDepth; depth++) {
      const index = along * layout.alongStride + (outside + step * depth) * layout.acrossStride;
      output.data[index] = Math.max(gray.data[index], WHITE - contact);
    }
  }
}

/** A copy of `gray` without the lines from `findStrokes`. Writing that touches them stays whole. */
export function eraseStrokes(gray, { horizontal, vertical }) {
  const output = copyRaster(gray);
  for (const line of [...horizontal, ...vertical]) eraseLine(line, gray, output);
  for (const line of horizontal) {
    for (const step of [1, -1]) restoreContacts(line, step, gray, output);
  }
  return output;
}
