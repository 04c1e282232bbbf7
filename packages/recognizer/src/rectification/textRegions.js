import { allocateArray } from "../image/arena.js";
import { expandBox, getHeight, getWidth, scaleBox } from "../image/box.js";
import { findComponents } from "../image/components.js";
import { clipBox } from "../image/raster.js";
import { getMedian, getWeightedMedian } from "../image/statistics.js";

/**
 * A line of text, or part of one, according to the detector. The detector marks only a line's
 * core, a band of about 40% of its height.
 *
 * @typedef {object} TextRegion
 * @property {import("../image/components.js").Component} core In pixels of the text map.
 * @property {Array<[number, number]>} centerline Points from left to right.
 * @property {number} textHeight The font size, within about 30%.
 * @property {import("../pageContent.js").Box} box The approximate extent of the text.
 * @property {boolean} isFlat It holds only dashes or dots.
 */

const MIN_CORE_AREA = 4;
// The detector is trained on boxes that are shrunk by a multiple of area / perimeter.
const UNCLIP_RATIO = 1.5;
// In core thicknesses.
const CENTERLINE_SPACING = 5;

// A row belongs to the text if its strongest edges reach this fraction of the strongest row's.
const MIN_ROW_ENERGY = 0.06;
// Font size per ink height, between that of digits (1.4) and of text with descenders (1.1).
const FONT_SIZE_RATIO = 1.2;
// In text heights.
const MAX_LETTER_GAP = 0.35;
const MIN_LINE_LENGTH = 4;
// Text changes at least as much along a row of pixels as down a column.
const MIN_STEM_RATIO = 0.5;

const hasCoreArea = ({ area }) => area >= MIN_CORE_AREA;

export function findTextCores(textMap) {
  return findComponents(textMap).filter(hasCoreArea);
}

/** The distance from the edge of a core to the edge of its text. */
export function getCoreMargin(length, thickness) {
  return (UNCLIP_RATIO * length * thickness) / (2 * (length + thickness));
}

/** For each column of a core, its number of pixels and the sum of their y. */
function measureColumns({ runs, box }) {
  const counts = allocateArray(Int32Array, getWidth(box));
  const sums = allocateArray(Int32Array, getWidth(box));
  for (const { y, left, right } of runs) {
    for (let index = (left - box.left) | 0, end = index + right - left; index < end; index++) {
      counts[index]++;
      sums[index] += y;
    }
  }
  return { counts, sums };
}

function getMeanY({ counts, sums }, start, end) {
  let count = 0;
  let sum = 0;
  for (let index = start; index < end; index++) {
    count += counts[index];
    sum += sums[index];
  }
  return sum / count + 0.5;
}

function createTextRegion(core, scale) {
  const width = getWidth(core.box);
  const columns = measureColumns(core);
  const isVertical = getHeight(core.box) > 2 * width;
  const thickness = isVertical ? core.area / getHeight(core.box) : getMedian(columns.counts);
  const pointCount = Math.max(1, Math.round(width / (CENTERLINE_SPACING * thickness)));
  const centerline = [];
  for (let index = 0; index < pointCount; index++) {
    const start = Math.floor((index * width) / pointCount);
    const end = Math.floor(((index + 1) * width) / pointCount);
    centerline.push([
      scale * (core.box.left + (start + end) / 2),
      scale * getMeanY(columns, start, end),
    ]);
  }
  const margin = getCoreMargin(core.area / thickness, thickness);
  return {
    core,
    centerline,
    textHeight: scale * (thickness + 2 * margin),
    box: scaleBox(expandBox(core.box, margin), scale),
    isFlat: false,
  };
}

/**
 * @param {import("../image/components.js").Component[]} cores Of roughly horizontal text.
 * @param {number} scale Output pixels per pixel of the cores.
 * @returns {TextRegion[]}
 */
export function createTextRegions(cores, scale = 1) {
  return cores.map((core) => createTextRegion(core, scale));
}

/**
 * How strongly each row of `box` shows strokes. Only changes along a row count, so polarity, fills
 * and horizontal rulings do not matter.
 */
export function measureRowEnergies({ data, width }, { left, top, right, bottom }) {
  const energies = [];
  for (let y = top; y < bottom; y++) {
    let energy = 0;
    for (let index = y * width + left, end = y * width + right - 2; index < end; index++) {
      const difference = data[index + 2] - data[index];
      energy += Math.imul(difference, difference);
    }
    energies.push(energy);
  }
  return energies;
}

/** The last column from `origin` toward `limit` that shows a stroke before a gap of `maxGap`. */
function findTextEnd({ data, width }, { top, bottom }, origin, limit, minDifference, maxGap) {
  const step = Math.sign(limit - origin);
  let last = origin;
  for (let x = origin + step; x !== limit && Math.abs(x - last) <= maxGap; x += step) {
    for (let index = top * width + x; index < bottom * width; index += width) {
      if (Math.abs(data[index] - data[index - step]) >= minDifference) last = x;
    }
  }
  return last;
}

/** @returns {TextRegion} The region, narrowed to where `luma` shows its strokes. */
export function fitRegionToStrokes(region, luma) {
  const inset = 0.2 * region.textHeight;
  const searchBox = clipBox(expandBox(region.box, -inset, 1), luma);
  const { top } = searchBox;
  const energies = measureRowEnergies(luma, searchBox);
  const floor = Math.min(...energies);
  const threshold = floor + MIN_ROW_ENERGY * (Math.max(...energies) - floor);
  let start = energies.length >> 1;
  let end = start;
  while (energies[start - 1] > threshold) start--;
  while (energies[end] > threshold) end++;
  // A dash says nothing about the height of its line.
  if (end - start < Math.max(4, 0.3 * region.textHeight)) return { ...region, isFlat: true };
  const textHeight = Math.min(region.textHeight, FONT_SIZE_RATIO * (end - start));
  const box = { ...clipBox(region.box, luma), top: top + start, bottom: top + end };
  const minDifference = Math.sqrt(Math.max(...energies) / getWidth(searchBox)) / 2;
  const findEnd = (origin, limit) =>
    findTextEnd(luma, box, origin, limit, minDifference, MAX_LETTER_GAP * textHeight);
  // The search starts inside the core.
  const coreInset = Math.floor(Math.min(0.4 * region.textHeight, getWidth(box) / 2));
  const left = findEnd(box.left + coreInset, box.left - 1);
  const right = findEnd(box.right - 1 - coreInset, box.right) + 1;
  return { ...region, textHeight, box: { ...box, left, right: Math.max(left + 1, right) } };
}

/** The detector also marks rows of dots, dashes and equals signs as text. They have no stems. */
export function isDashedLine({ isFlat, box, textHeight }, { data, width }) {
  if (getWidth(box) < MIN_LINE_LENGTH * textHeight) return false;
  if (isFlat) return true;
  let changeX = 0;
  let changeY = 0;
  for (let y = box.top; y < box.bottom - 1; y++) {
    for (let index = y * width + box.left; index < y * width + box.right - 1; index += 5) {
      changeX += Math.abs(data[index + 1] - data[index]);
      changeY += Math.abs(data[index + width] - data[index]);
    }
  }
  return changeX < MIN_STEM_RATIO * changeY;
}

const getRegionWeight = ({ box, textHeight }) => Math.sqrt(getWidth(box) / textHeight);

/** The text height of most characters. */
export function getDominantTextHeight(regions) {
  return getWeightedMedian(
    regions.filter(({ isFlat }) => !isFlat),
    ({ textHeight }) => textHeight,
    getRegionWeight,
  );
}

/** The y of a region's centerline at `x`. */
export function getCenterlineY({ centerline }, x) {
  const nextIndex = centerline.findIndex(([pointX]) => pointX > x);
  if (nextIndex <= 0) return centerline.at(nextIndex)[1];
  const [leftX, leftY] = centerline[nextIndex - 1];
  const [rightX, rightY] = centerline[nextIndex];
  return leftY + ((x - leftX) / (rightX - leftX)) * (rightY - leftY);
}
