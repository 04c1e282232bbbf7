import {
  createPointBox,
  expandBox,
  getCenterX,
  getCenterY,
  getHeight,
  getWidth,
  uniteBoxes,
} from "../image/box.js";
import { createBoxIndex } from "../image/boxIndex.js";
import { clipBox, createRaster, WHITE } from "../image/raster.js";
import { clamp } from "../image/statistics.js";
import { findStems } from "../image/stems.js";
import { createRotatedView } from "../image/views.js";
import { warpRaster } from "../image/warp.js";
import { LINE_HEIGHT } from "../ocr/index.js";
import { findUnderlines, indexSolidStrokes } from "./underlines.js";

// In pixels of the crop. Reading time is linear in the font size.
const FONT_SIZE = 33;
const MARGIN = 6;
// The network drops letters whose stems are closer than those of a regular face at FONT_SIZE, so
// condensed type and cramped handwriting are stretched to this pitch. Wide type is squeezed toward
// it, which saves time.
const STEM_PITCH = 10.5;
const MIN_STRETCH = 0.8;
const MAX_STRETCH = 1.8;
// The regular pitch counts as this many measured ones, which steadies the estimate for short text.
const PRIOR_PITCH_COUNT = 8;
// The blurred fringe of a stroke, in page pixels.
const FRINGE = 2;
// Paler ink, such as pencil, is darkened to this distance from white.
const MIN_DARKNESS = 150;

/** Copies pixels of row `y` from the page to `patch`, which shows `box` of it. */
function copyRun({ data, width }, patch, box, y, left, right) {
  const pageOffset = y * width;
  const patchOffset = ((y - box.top) * patch.width - box.left) | 0;
  for (let x = left; x < right; x++) patch.data[patchOffset + x] = data[pageOffset + x];
}

function copyBox({ data, width }, patch, box, { left, top, right, bottom }) {
  for (let y = top; y < bottom; y++) {
    const row = data.subarray(y * width + left, y * width + right);
    patch.data.set(row, (y - box.top) * patch.width + left - box.left);
  }
}

/** Whitens a component and the pixels around it in `patch`, which shows `box` of the page. */
function eraseComponent(patch, box, { runs }) {
  for (const run of runs) {
    const left = Math.max(box.left, run.left - 1);
    const right = Math.min(box.right, run.right + 1);
    for (let y = Math.max(box.top, run.y - 1); y < Math.min(box.bottom, run.y + 2); y++) {
      const offset = (y - box.top) * patch.width - box.left;
      for (let x = left; x < right; x++) patch.data[offset + x] = WHITE;
    }
  }
}

/** The pixels of `box` without the ink of other segments. */
function isolateSegment(segment, box, underlines, { gray, textGray, findComponents }) {
  const patch = createRaster(getWidth(box), getHeight(box));
  patch.data.fill(WHITE);
  const inner = clipBox(expandBox(uniteBoxes([segment.box, ...underlines]), FRINGE), gray);
  copyBox(textGray, patch, box, inner);

  const components = findComponents(expandBox(inner, 1));
  const ownComponents = new Set(segment.components);
  const others = components.filter((item) => !ownComponents.has(item));
  for (const component of others) eraseComponent(patch, box, component);
  if (others.length > 0) {
    for (const { runs } of ownComponents)
      for (const { y, left, right } of runs) copyRun(textGray, patch, box, y, left, right);
  }
  for (const line of underlines) copyBox(gray, patch, box, clipBox(expandBox(line, 1), gray));
  return patch;
}

function measureStretch({ lineBox, fontSize }, gray) {
  let pitchCount = PRIOR_PITCH_COUNT;
  let pitchSum = PRIOR_PITCH_COUNT;
  const stems = findStems(gray, lineBox);
  for (let index = 1; index < stems.length; index++) {
    const pitch = ((stems[index].x - stems[index - 1].x) * FONT_SIZE) / fontSize / STEM_PITCH;
    // A negative distance starts the next row, and a longer one spans a space.
    if (pitch <= 0 || pitch >= 1.9) continue;
    pitchCount++;
    pitchSum += pitch;
  }
  return clamp(pitchCount / pitchSum, MIN_STRETCH, MAX_STRETCH);
}

function darkenPaleInk({ data }) {
  let minimum = WHITE - 1;
  for (let index = 0; index < data.length; index++) {
    minimum = Math.min(minimum, data[index]);
    if (WHITE - minimum >= MIN_DARKNESS) return;
  }
  const gain = MIN_DARKNESS / (WHITE - minimum);
  for (let index = 0; index < data.length; index++) {
    data[index] = WHITE - gain * (WHITE - data[index]);
  }
}

/** The patch turned by `angle` and sheared by `slope` around `center`, which becomes its middle. */
function straightenPatch(patch, center, angle, slope) {
  const [width, height] = angle === 0 ? [patch.width, patch.height] : [patch.height, patch.width];
  const view = createRotatedView(center, angle, width, height);
  const mapPoint = (x, y) => view.mapPoint(x, y + slope * (x - width / 2));
  return warpRaster(patch, { width, height, mapPoint });
}

function cropSegment(ink, segment, { angle = 0, stretch = 1 }) {
  const { fontSize, slope, lineBox } = segment;
  const underlines = segment.isTurned ? [] : findUnderlines(segment, ink.findStrokes);
  const box = expandBox(
    uniteBoxes([segment.box, ...underlines]),
    Math.ceil(2 * FRINGE + fontSize / 8),
  );
  let patch = isolateSegment(segment, box, underlines, ink);
  let center = [getCenterX(lineBox) - box.left, getCenterY(lineBox) - box.top];
  darkenPaleInk(patch);
  if (angle !== 0 || slope !== 0) {
    patch = straightenPatch(patch, center, angle, slope);
    center = [patch.width / 2, patch.height / 2];
  }

  const scaleY = FONT_SIZE / fontSize;
  const scaleX = segment.isTurned
    ? scaleY
    : scaleY * stretch * measureStretch(segment, ink.textGray);
  const length = angle === 0 ? getWidth(segment.box) : getHeight(segment.box);
  const width = length * scaleX + 2 * MARGIN;
  return {
    raster: patch,
    box: expandBox(createPointBox(center), width / scaleX / 2, LINE_HEIGHT / scaleY / 2),
    width,
    isUnderlined: underlines.length > 0,
    mapToPage: (x) => getCenterX(lineBox) + (x - width / 2) / scaleX,
  };
}

/**
 * Returns `cropSegment(segment, {angle, stretch})`, which renders a segment whose text runs along
 * `angle` for `ocr.readLines`. Its result is a LineCrop with `isUnderlined` and, for upright text,
 * `mapToPage(x)`.
 *
 * @param {import("../image/components.js").Component[]} components The ink that a crop omits unless
 *   it is the segment's own.
 */
export function createCropper({ gray, textGray, horizontalStrokes }, components) {
  return cropSegment.bind(null, {
    gray,
    textGray,
    findComponents: createBoxIndex(components),
    findStrokes: indexSolidStrokes(horizontalStrokes),
  });
}
