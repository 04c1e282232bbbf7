import { expandBox, getCenter, getHeight, getWidth } from "../image/box.js";
import { createBoxIndex } from "../image/boxIndex.js";
import { clipBox, createRaster, halveRaster, WHITE } from "../image/raster.js";
import { createRotatedView, warpRaster } from "../image/warp.js";
import { LINE_HEIGHT } from "../ocr/index.js";

// In pixels of the crop. Reading time is linear in the font size.
const FONT_SIZE = 33;
const MARGIN = 8;
// The blurred fringe of a stroke, in page pixels.
const FRINGE = 2;
// Paler ink, such as pencil, is darkened to this distance from white.
const MIN_DARKNESS = 150;

/** Calls `visit(pageIndex, patchIndex, length)` for the rows of a component and its fringe. */
function visitPixels({ runs }, fringe, box, pageWidth, visit) {
  for (const run of runs) {
    const left = Math.max(box.left, run.left - fringe);
    const length = Math.min(box.right, run.right + fringe) - left;
    const bottom = Math.min(box.bottom, run.y + fringe + 1);
    for (let y = Math.max(box.top, run.y - fringe); y < bottom; y++) {
      visit(y * pageWidth + left, (y - box.top) * getWidth(box) + left - box.left, length);
    }
  }
}

/** The pixels of `box` without the ink of other segments. */
function isolateSegment(segment, box, gray, findComponents) {
  const patch = createRaster(getWidth(box), getHeight(box));
  const { data } = patch;
  function copyPixels(pageIndex, patchIndex, length) {
    for (let offset = 0; offset < length; offset++) {
      data[patchIndex + offset] = gray.data[pageIndex + offset];
    }
  }
  data.fill(WHITE);
  const inner = clipBox(expandBox(segment.box, FRINGE), gray);
  const rows = Array.from({ length: getHeight(inner) }, (_, row) => ({
    ...inner,
    y: inner.top + row,
  }));
  visitPixels({ runs: rows }, 0, box, gray.width, copyPixels);

  const ownComponents = new Set(segment.components);
  const others = findComponents(expandBox(inner, 1)).filter((item) => !ownComponents.has(item));
  for (const component of others) {
    visitPixels(component, 1, box, gray.width, (_, index, length) => {
      for (let offset = 0; offset < length; offset++) data[index + offset] = WHITE;
    });
  }
  if (others.length > 0) {
    for (const component of ownComponents) visitPixels(component, 0, box, gray.width, copyPixels);
  }
  return patch;
}

function darkenPaleInk({ data }) {
  let minimum = WHITE - 1;
  for (let index = 0; index < data.length; index++) minimum = Math.min(minimum, data[index]);
  const gain = MIN_DARKNESS / (WHITE - minimum);
  for (let index = 0; gain > 1 && index < data.length; index++) {
    data[index] = WHITE - gain * (WHITE - data[index]);
  }
}

/**
 * Returns `cropSegment(segment, angle)`, which renders a segment for `ocr.readLine`, with its text
 * along `angle`. The result has the `raster`, and `mapToPage(x)` and `mapToCrop(x)` for upright text.
 *
 * @param {import("../image/components.js").Component[]} components All ink that crops should omit
 *   unless it is their own.
 */
export function createCropper(gray, components) {
  const findComponents = createBoxIndex(components);
  return (segment, angle = 0) => {
    const box = clipBox(expandBox(segment.box, 2 * FRINGE + 2), gray);
    let patch = isolateSegment(segment, box, gray, findComponents);
    darkenPaleInk(patch);
    const scale = FONT_SIZE / segment.fontSize;
    // Interpolation alone would skip the thin strokes of large text.
    let patchScale = 1;
    for (; scale / patchScale < 0.6; patchScale /= 2) patch = halveRaster(patch);

    const length = angle === 0 ? getWidth(segment.box) : getHeight(segment.box);
    const width = 8 * Math.round((length * scale + 2 * MARGIN) / 8);
    const [centerX, centerY] = getCenter(segment.lineBox);
    const view = createRotatedView([0, 0], angle, width, LINE_HEIGHT);
    function mapPoint(x, y) {
      const [offsetX, offsetY] = view.mapPoint(x, y);
      return [
        (centerX + offsetX / scale - box.left) * patchScale,
        (centerY + offsetY / scale - box.top) * patchScale,
      ];
    }
    return {
      raster: warpRaster(patch, { ...view, mapPoint }),
      mapToPage: (x) => centerX + (x - width / 2) / scale,
      mapToCrop: (x) => width / 2 + (x - centerX) * scale,
    };
  };
}
