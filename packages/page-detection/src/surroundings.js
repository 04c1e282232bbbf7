import { computeArea, computeDistance } from "./geometry.js";
import { applyHomography, mapUnitSquare } from "./homography.js";
import { UNITS_PER_GRAY_LEVEL } from "./planes.js";

/**
 * @typedef {object} Surroundings What lies next to one side of a quadrilateral. Each value is a
 *   mean over the side, from 0 to 1.
 * @property {number} contrast How much the outside is darker than the inside, or of another colour.
 * @property {number} ruling The side is a thin dark line on paper.
 * @property {number} deskInside The inside does not have the colour of the paper.
 * @property {number} printInside Print reaches the side, where a page has a margin.
 * @property {number} printOutside The outside has print on something that resembles the paper.
 * @property {number} fillInside The inside is darker than the outside, as a table's fill is.
 * @property {number} frameOutside The outside is beyond the image.
 */

const SAMPLES_PER_SIDE = 12;
const PAPER_GRID_SIZE = 6;

/** The paper's colour is this quantile of the interior by luma, which skips fills and shadows. */
const PAPER_QUANTILE = 0.7;

/** Pixels from a side to the samples of its inside and outside; covers the error of the line. */
const SAMPLE_DISTANCE = 3;

/** Damps the hue of near-black pixels, which is noise. */
const HUE_LUMA_OFFSET = 8 * UNITS_PER_GRAY_LEVEL;

/** Paper in a shadow keeps this fraction of its luma, and its hue within this difference. */
const MIN_SHADOW_LUMA = 0.55;
const MAX_SHADOW_HUE_DIFFERENCE = 0.12;

/** A fill is at most this bright, relative to the paper around it. */
const MAX_FILL_LUMA = 0.985;

/** The difference in relative luma plus hue that gives a contrast of 0.5. */
const HALF_CONTRAST_DIFFERENCE = 0.08;

/** A ruling is at most this bright, relative to the paper on both sides of it. */
const MAX_RULING_LUMA = 0.88;

/**
 * As fractions of the long side: how far outside to look for print, and how much of another colour
 * to cross. The latter passes a table's dark header row, but not the desk between two sheets.
 */
const PRINT_SEARCH_DISTANCE = 0.14;
const MAX_CROSSING_DISTANCE = 0.04;

/** This many print pixels on one ray are certain to be print. */
const CERTAIN_PRINT_COUNT = 2;

/** The print pixels of one short word. */
const WORD_PRINT_COUNT = 10;

/** Marks on a ground dimmer than this are as likely a desk's texture as print in a shadow. */
const MIN_LIT_PAPER_LUMA = 0.72;
const DIM_PRINT_WEIGHT = 0.3;

/** A ray also reads the pixels this far to its sides, so that it does not pass between words. */
const RAY_RADIUS = 2;

/** At this size print blends with its paper. A thin mark that is darker than this is a cable. */
const MIN_PRINT_LUMA = 0.45;

function isInside({ width, height }, x, y) {
  return x >= 0 && y >= 0 && x < width && y < height;
}

/** Returns the index of the pixel nearest to (x, y). */
function getPixelIndex({ width, height }, x, y) {
  const column = x < 0 ? 0 : x < width ? x | 0 : width - 1;
  const row = y < 0 ? 0 : y < height ? y | 0 : height - 1;
  return row * width + column;
}

/** Hue is chroma relative to luma, so that it survives a shadow. */
function getColor({ closedLuma, chroma }, index) {
  const luma = closedLuma[index];
  return { luma, hue: chroma[index] / (luma + HUE_LUMA_OFFSET) };
}

function resemblesPaper({ luma, hue }, paper) {
  return (
    luma > MIN_SHADOW_LUMA * paper.luma && Math.abs(hue - paper.hue) < MAX_SHADOW_HUE_DIFFERENCE
  );
}

function countPrint({ print, luma, closedLuma }, index) {
  return print[index] && luma[index] > MIN_PRINT_LUMA * closedLuma[index] ? 1 : 0;
}

function estimatePaperColor(planes, points) {
  const matrix = mapUnitSquare(points);
  const colors = [];
  for (let row = 0.5; row < PAPER_GRID_SIZE; row++) {
    for (let column = 0.5; column < PAPER_GRID_SIZE; column++) {
      const point = applyHomography(matrix, [column / PAPER_GRID_SIZE, row / PAPER_GRID_SIZE]);
      colors.push(getColor(planes, getPixelIndex(planes, point[0], point[1])));
    }
  }
  colors.sort((first, second) => first.luma - second.luma);
  return colors[Math.floor(PAPER_QUANTILE * colors.length)];
}

/** Follows `ray` outward for as long as it stays on paper, and returns 1 if it meets print. */
function searchForPrint(planes, { x, y, normalX, normalY }, paper) {
  const longSide = Math.max(planes.width, planes.height);
  const maxCrossing = MAX_CROSSING_DISTANCE * longSide;
  const maxDistance = PRINT_SEARCH_DISTANCE * longSide;
  const sideStride = RAY_RADIUS * (Math.round(normalX) * planes.width - Math.round(normalY));
  let crossedCount = 0;
  let printCount = 0;
  let maxWeight = 0;
  for (let distance = SAMPLE_DISTANCE; distance < maxDistance; distance++) {
    const sampleX = x + distance * normalX;
    const sampleY = y + distance * normalY;
    if (crossedCount > maxCrossing || !isInside(planes, sampleX, sampleY)) break;
    const index = getPixelIndex(planes, sampleX, sampleY);
    const color = getColor(planes, index);
    if (color.luma > paper.luma || resemblesPaper(color, paper)) {
      const count =
        countPrint(planes, index - sideStride) +
        countPrint(planes, index) +
        countPrint(planes, index + sideStride);
      const weight = color.luma > MIN_LIT_PAPER_LUMA * paper.luma ? 1 : DIM_PRINT_WEIGHT;
      printCount += count;
      if (count > 0) maxWeight = Math.max(maxWeight, weight);
    } else {
      crossedCount++;
    }
  }
  return maxWeight * Math.min(1, printCount / CERTAIN_PRINT_COUNT);
}

function getRayPixelIndex(planes, { x, y, normalX, normalY }, distance) {
  return getPixelIndex(planes, x + distance * normalX, y + distance * normalY);
}

/** Measures the surroundings at the origin of `ray`, whose normal points outward. */
function measureRay(planes, ray, paper) {
  const { x, y, normalX, normalY } = ray;
  const { luma, print } = planes;
  const getIndex = getRayPixelIndex.bind(null, planes, ray);
  const inside = getColor(planes, getIndex(-SAMPLE_DISTANCE));
  const outside = getColor(planes, getIndex(SAMPLE_DISTANCE));
  const difference =
    Math.max(0, inside.luma - outside.luma) / (paper.luma + 1) + Math.abs(inside.hue - outside.hue);
  const darkestLuma = Math.min(luma[getIndex(-1)], luma[getIndex(0)], luma[getIndex(1)]);
  return {
    contrast: difference / (difference + HALF_CONTRAST_DIFFERENCE),
    ruling: Number(darkestLuma < MAX_RULING_LUMA * Math.min(inside.luma, outside.luma)),
    deskInside: Number(!resemblesPaper(inside, paper)),
    fillInside: Number(inside.luma < MAX_FILL_LUMA * outside.luma),
    printInside: print[getIndex(-SAMPLE_DISTANCE)] | print[getIndex(1 - SAMPLE_DISTANCE)],
    printOutside: searchForPrint(planes, ray, paper),
    frameOutside: Number(
      !isInside(planes, x + SAMPLE_DISTANCE * normalX, y + SAMPLE_DISTANCE * normalY),
    ),
  };
}

function measureSide(planes, start, end, paper) {
  const deltaX = end[0] - start[0];
  const deltaY = end[1] - start[1];
  const length = computeDistance(start, end);
  const samples = [];
  for (let index = 1; index <= SAMPLES_PER_SIDE; index++) {
    const fraction = index / (SAMPLES_PER_SIDE + 1);
    const x = start[0] + fraction * deltaX;
    const y = start[1] + fraction * deltaY;
    const ray = { x, y, normalX: deltaY / length, normalY: -deltaX / length };
    samples.push(measureRay(planes, ray, paper));
  }
  return Object.fromEntries(
    Object.keys(samples[0]).map((name) => [
      name,
      samples.reduce((sum, sample) => sum + sample[name], 0) / SAMPLES_PER_SIDE,
    ]),
  );
}

/**
 * Compares the inside and the outside of a quadrilateral. This tells a page's edge from a table's
 * border, a fold and a shadow, which all have more of the page beyond them.
 * @param {import("./planes.js").Planes} planes
 * @param {import("./index.js").Point[]} points In pixels, clockwise.
 * @returns {Surroundings[]} One per side.
 */
export function measureSurroundings(planes, points) {
  const paper = estimatePaperColor(planes, points);
  return points.map((start, index) => measureSide(planes, start, points[(index + 1) % 4], paper));
}

/**
 * Whether the image has print anywhere outside a quadrilateral, on a ground of any colour.
 * @param {import("./planes.js").Planes} planes
 * @param {import("./index.js").Point[]} points In pixels, clockwise.
 */
export function hasPrintOutside({ print, width }, points) {
  const isOutside = (pixel) =>
    points.some((start, index) => {
      const end = points[(index + 1) % 4];
      return (2 * computeArea([end, start, pixel])) / computeDistance(start, end) > SAMPLE_DISTANCE;
    });
  let count = 0;
  for (let index = print.indexOf(1); index >= 0; index = print.indexOf(1, index + 1)) {
    if (isOutside([(index % width) + 0.5, Math.floor(index / width) + 0.5])) count++;
    if (count === WORD_PRINT_COUNT) return true;
  }
  return false;
}
