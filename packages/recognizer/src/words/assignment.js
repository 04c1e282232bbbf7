import { allocateArray } from "../image/arena.js";
import { containsPoint, getBounds, getCenterX } from "../image/box.js";
import { paintComponent } from "../image/components.js";
import { WHITE } from "../image/raster.js";
import { addToGroup, findMaximum, getMedian } from "../image/statistics.js";
import { getCenterlineY } from "../rectification/textRegions.js";
import { findInkComponents, measureDarkness } from "./ink.js";
import { createGroup, cutComponent } from "./inkGroups.js";

// Ink that reaches this many text heights beyond its regions is a drawing that touches the text.
const MAX_OVERHANG = 1.5;
// A component belongs to a second line too if that core holds this fraction of the first's share.
const MIN_SHARED_FRACTION = 0.2;
// The smallest decimal point in text heights, and the palest as a fraction of the text's darkness.
const MIN_POINT_SIZE = 0.055;
const MIN_RELATIVE_DARKNESS = 0.35;

/** A raster at the scale of the cores, with each region's index plus one. */
function labelCores({ regions, coreScale, gray }) {
  const width = Math.ceil(gray.width * coreScale) + 1;
  const length = width * (Math.ceil(gray.height * coreScale) + 1);
  const labels = { width, data: allocateArray(Int32Array, length) };
  for (const [index, { core }] of regions.entries()) paintComponent(labels, core, index + 1);
  return labels;
}

/** Counts a component's pixels in each region's core, as `{region, count}` items. */
function countCorePixels({ runs }, { data, width }, { regions, coreScale }) {
  const overlaps = [];
  for (const { y, left, right } of runs) {
    const offset = Math.floor((y + 0.5) * coreScale) * width;
    for (let x = left; x < right; x++) {
      const label = data[offset + Math.floor((x + 0.5) * coreScale)];
      if (label === 0) continue;
      const region = regions[label - 1];
      let index = 0;
      while (index < overlaps.length && overlaps[index].region !== region) index++;
      if (index === overlaps.length) overlaps.push({ region, count: 0 });
      overlaps[index].count++;
    }
  }
  return overlaps;
}

function getOverhang(box, regionBox) {
  return Math.max(regionBox.top - box.top, box.bottom - regionBox.bottom);
}

function fitsRegion({ box }, region) {
  return getOverhang(box, region.box) <= MAX_OVERHANG * region.textHeight;
}

/** `[region, part]` pairs of ink that touches several lines or a drawing; null means no region. */
function cutSharedComponent(component, overlaps) {
  const { box } = component;
  const best = findMaximum(overlaps, ({ count }) => count);
  const getY = (region) => getCenterlineY(region, getCenterX(box));
  const regions = overlaps
    .filter(({ count }) => count >= MIN_SHARED_FRACTION * best.count)
    .map(({ region }) => region)
    .filter(
      (region) =>
        region === best.region ||
        Math.abs(getY(region) - getY(best.region)) > 0.6 * region.textHeight,
    );
  const overhang = getOverhang(box, getBounds(regions));
  if (overhang > MAX_OVERHANG * best.region.textHeight) {
    const findRegion = ({ y, left, right }) =>
      overlaps.find(({ region }) => containsPoint(region.box, [(left + right) / 2, y]))?.region;
    return cutComponent(component, (run) => findRegion(run) ?? null);
  }
  if (regions.length === 1) return [[best.region, component]];
  return cutComponent(component, ({ y }) =>
    findMaximum(regions, (region) => -Math.abs(getY(region) - y)),
  );
}

function assignComponent(component, labels, page) {
  const overlaps = countCorePixels(component, labels, page);
  if (overlaps.length === 0) return [[null, component]];
  const { region } = overlaps[0];
  return overlaps.length === 1 && fitsRegion(component, region)
    ? [[region, component]]
    : cutSharedComponent(component, overlaps);
}

/**
 * @typedef {object} AssignedInk
 * @property {import("./inkGroups.js").InkGroup[]} groups One per detected region with ink.
 * @property {import("../image/components.js").Component[]} undetectedComponents The rest, without
 *   noise and what shows through the sheet.
 */

/** @returns {AssignedInk} */
export function assignInkToRegions(textGray, page) {
  const labels = labelCores(page);
  const componentsByRegion = new Map([[null, []]]);
  for (const component of findInkComponents(textGray)) {
    for (const [region, part] of assignComponent(component, labels, page)) {
      addToGroup(componentsByRegion, region, part);
    }
  }
  const remainingComponents = componentsByRegion.get(null);
  componentsByRegion.delete(null);
  const groups = [];
  const darknesses = [];
  for (const components of componentsByRegion.values()) {
    groups.push(createGroup(components, true));
    darknesses.push(measureDarkness(components[0], textGray));
  }
  const minArea = (MIN_POINT_SIZE * page.textHeight) ** 2;
  const minDarkness = MIN_RELATIVE_DARKNESS * (getMedian(darknesses) ?? WHITE);
  const undetectedComponents = [];
  for (const component of remainingComponents) {
    const isInk = component.area >= minArea && measureDarkness(component, textGray) >= minDarkness;
    if (isInk) undetectedComponents.push(component);
  }
  return { groups, undetectedComponents };
}
