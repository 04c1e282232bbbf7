import { pixelMath } from "../image/pixelMath.js";
import { createRaster, getPixel, WHITE } from "../image/raster.js";
import { getAxisLayout, orientPoint, traceRidges } from "../image/ridges.js";
import { getMedian, getQuantile, sampleEvenly } from "../image/statistics.js";
import { STRIP_WIDTH } from "../image/valleys.js";
import { BACKGROUND_STEP } from "../rectification/flattening.js";

const { PACK_SIZE, createPackView, getMaxima, getMinima, readPack, writePack } = pixelMath;

// In gray levels. Lower values find paler fills, and the blur around columns of text.
const MIN_STEP = { horizontal: 5, vertical: 9 };
const MIN_WHITE_LINE_CONTRAST = 14;
// In text heights.
const MIN_LENGTH = { horizontal: 3, vertical: 2.5 };
const MAX_GAP = 1;
const SIDE_DISTANCES = [0.55, 0.9];
const MIN_COVERAGE = 0.75;
// An edge that strays farther from its axis, in page pixels, is that of a shadow or a picture.
const MAX_SPREAD = 4;

/** Dark where the background changes across `axis`. Gradual changes form no ridge. */
function renderSteps(background, axis) {
  const { data, width, height } = background;
  const { acrossStride } = getAxisLayout(background, axis);
  const steps = createRaster(width, height);
  const view = createPackView(data);
  const output = createPackView(steps.data.fill(WHITE));
  for (let index = width; index < data.length - width; index += PACK_SIZE) {
    const before = readPack(view, index - acrossStride);
    const after = readPack(view, index + acrossStride);
    // Including the middle pixel joins the two edges of a thin white line.
    const maxima = getMaxima(readPack(view, index), getMaxima(before, after));
    writePack(output, index, ~(maxima - getMinima(before, after)));
  }
  // The pixels at the border lack a neighbour.
  for (let y = 1; y < height; y++) steps.data[y * width - 1] = steps.data[y * width] = WHITE;
  steps.data.fill(WHITE, -width);
  return steps;
}

function readBesidePoints(background, points, axis, offset) {
  const levels = [];
  for (const { along, across } of points) {
    levels.push(getPixel(background, ...orientPoint(axis, along, across + offset)));
  }
  return levels;
}

function getDifference(firstLevels, secondLevels) {
  return getMedian(firstLevels.map((level, index) => level - secondLevels[index]));
}

function isWhiteLine(levels, sides) {
  for (const sideLevels of sides.flat()) {
    if (getDifference(levels, sideLevels) < MIN_WHITE_LINE_CONTRAST) return false;
  }
  return true;
}

/** Whether the background changes for good at an edge, unlike at the halo of a camera's sharpening. */
function isFillBoundary(ridge, axis, { background, textHeight }) {
  const points = sampleEvenly(ridge, 15);
  const getLevels = readBesidePoints.bind(null, background, points, axis);
  const sides = [];
  for (const distance of SIDE_DISTANCES) {
    const offset = (distance * textHeight) / BACKGROUND_STEP;
    sides.push([getLevels(-offset), getLevels(offset)]);
  }
  const isStep = sides.every((levels) => Math.abs(getDifference(...levels)) >= MIN_STEP[axis] - 1);
  return isStep || [0, -1, 1].some((offset) => isWhiteLine(getLevels(offset), sides));
}

/**
 * Finds the sharp, straight edges of filled areas, and the white lines between them.
 *
 * @param {import("../rectification/index.js").RectifiedPage} page
 * @returns {import("../pageContent.js").Ruling[]}
 */
export function findFillEdges(page, axis) {
  const { background, textHeight, isOnPaper } = page;
  const ridges = traceRidges(renderSteps(background, axis), axis, {
    minContrast: MIN_STEP[axis],
    maxThickness: 3,
    maxGap: (MAX_GAP * textHeight) / BACKGROUND_STEP,
    minLength: (MIN_LENGTH[axis] * textHeight) / BACKGROUND_STEP,
  });
  return [...ridges].flatMap((ridge) => {
    const positions = ridge.map(({ across }) => BACKGROUND_STEP * across);
    const position = getMedian(positions);
    const start = BACKGROUND_STEP * (ridge[0].along - STRIP_WIDTH / 2);
    const end = BACKGROUND_STEP * (ridge.at(-1).along + STRIP_WIDTH / 2);
    const hasPaperAt = (offset) =>
      isOnPaper(...orientPoint(axis, (start + end) / 2, position + offset));
    const isEdge =
      getQuantile(positions, 0.9) - getQuantile(positions, 0.1) <= MAX_SPREAD &&
      BACKGROUND_STEP * STRIP_WIDTH * ridge.length >= MIN_COVERAGE * (end - start) &&
      hasPaperAt(-textHeight / 2) &&
      hasPaperAt(textHeight / 2) &&
      isFillBoundary(ridge, axis, page);
    return isEdge ? [{ position, start, end, thickness: 1, kind: "fill_edge" }] : [];
  });
}
