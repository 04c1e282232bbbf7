import {
  containsPoint,
  expandBox,
  getCenterX,
  getHeight,
  getOverlapX,
  getOverlapY,
  getWidth,
} from "../image/box.js";
import { createBoxIndex } from "../image/boxIndex.js";
import { paintComponent } from "../image/components.js";
import { WHITE } from "../image/raster.js";
import { findMaximum, getMedian, groupBy } from "../image/statistics.js";
import { getCenterlineY } from "../rectification/textRegions.js";
import { findInkComponents, measureDarkness } from "./ink.js";
import { createGroup, cutComponent } from "./inkGroups.js";

// Ink that reaches this many text heights beyond its regions is a drawing that touches the text.
const MAX_OVERHANG = 1.5;
// A component belongs to a second line too if that core holds this fraction of the first's share.
const MIN_SHARED_FRACTION = 0.2;
// How far accents, dots and punctuation lie from the rest of their line, in text heights.
const ATTACHMENT_REACH_X = 0.45;
const ATTACHMENT_REACH_Y = 0.3;
// The smallest decimal point in text heights, and the palest as a fraction of the text's darkness.
const MIN_POINT_SIZE = 0.055;
const MIN_RELATIVE_DARKNESS = 0.35;

/** Returns a function that counts a component's pixels in each region's core. */
function createCoreCounter({ regions, coreScale, gray }) {
  const width = Math.ceil(gray.width * coreScale) + 1;
  const labels = { width, data: new Int32Array(width * (Math.ceil(gray.height * coreScale) + 1)) };
  regions.forEach(({ core }, index) => paintComponent(labels, core, index + 1));
  return ({ runs }) => {
    const counts = new Map();
    for (const { y, left, right } of runs) {
      const offset = Math.floor((y + 0.5) * coreScale) * width;
      for (let x = left; x < right; x++) {
        const label = labels.data[offset + Math.floor((x + 0.5) * coreScale)];
        if (label > 0) counts.set(label, (counts.get(label) ?? 0) + 1);
      }
    }
    return Array.from(counts, ([label, count]) => ({ region: regions[label - 1], count }));
  };
}

/** `[region, component]` pairs. Letters that touch across lines are cut; null means no region. */
function assignComponent(component, overlaps) {
  const { box } = component;
  const best = findMaximum(overlaps, ({ count }) => count);
  if (!best) return [[null, component]];
  const getY = (region) => getCenterlineY(region, getCenterX(box));
  const regions = overlaps
    .filter(({ count }) => count >= MIN_SHARED_FRACTION * best.count)
    .map(({ region }) => region)
    .filter(
      (region) =>
        region === best.region ||
        Math.abs(getY(region) - getY(best.region)) > 0.6 * region.textHeight,
    );
  const overhang = Math.max(
    Math.min(...regions.map((region) => region.box.top)) - box.top,
    box.bottom - Math.max(...regions.map((region) => region.box.bottom)),
  );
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

/**
 * @typedef {object} AssignedInk
 * @property {import("./inkGroups.js").InkGroup[]} groups One per detected region with ink.
 * @property {import("../image/components.js").Component[]} undetectedComponents The rest, without
 *   noise and what shows through the sheet.
 */

/** @returns {AssignedInk} */
export function assignInkToRegions(textGray, page) {
  const components = findInkComponents(textGray);
  const countCorePixels = createCoreCounter(page);
  const pairs = components.flatMap((item) => assignComponent(item, countCorePixels(item)));
  const pairsByRegion = groupBy(pairs, ([region]) => region);
  const getComponents = (regionPairs = []) => regionPairs.map(([, component]) => component);
  const remainingComponents = getComponents(pairsByRegion.get(null));
  pairsByRegion.delete(null);
  const groups = Array.from(pairsByRegion.values(), (list) =>
    createGroup(getComponents(list), true),
  );
  const textDarkness = getMedian(
    groups.map((group) => measureDarkness(group.components[0], textGray)),
  );
  const isInk = (component) =>
    component.area >= (MIN_POINT_SIZE * page.textHeight) ** 2 &&
    measureDarkness(component, textGray) >= MIN_RELATIVE_DARKNESS * (textDarkness ?? WHITE);
  return { groups, undetectedComponents: remainingComponents.filter(isInk) };
}

/**
 * Adds to each group the small components around it that no core touches.
 *
 * @param {(first: object, second: object) => boolean} isSeparated Whether a ruling lies between boxes.
 * @returns The extended `groups`, and the `remainingComponents`.
 */
export function attachMarks(groups, components, textHeight, isSeparated) {
  const findGroups = createBoxIndex(
    groups.map((group) => ({
      group,
      box: expandBox(group.box, Math.max(textHeight, getHeight(group.box)) / 2),
    })),
  );
  const marksByGroup = groupBy(components, ({ box }) => {
    const candidates = findGroups(box)
      .map(({ group }) => group)
      .filter((group) => {
        const height = Math.max(getHeight(group.box), 0.7 * textHeight);
        const isBeside = getOverlapY(group.box, box) > 0;
        return (
          getHeight(box) - Math.max(0, getOverlapY(group.box, box)) <= 0.4 * height &&
          getWidth(box) <= (isBeside ? 1.2 : 0.95) * height &&
          getOverlapX(group.box, box) >= (isBeside ? -ATTACHMENT_REACH_X * height : 0) &&
          getOverlapY(group.box, box) >= -ATTACHMENT_REACH_Y * height &&
          !isSeparated(group.box, box)
        );
      });
    if (candidates.length < 2) return candidates[0];
    const getGap = (other) =>
      Math.hypot(
        Math.min(0, getOverlapX(other.box, box)),
        2 * Math.min(0, getOverlapY(other.box, box)),
      );
    return findMaximum(candidates, (group) => -Math.min(...group.components.map(getGap)));
  });
  return {
    groups: groups.map((group) =>
      createGroup([...group.components, ...(marksByGroup.get(group) ?? [])], group.isDetected),
    ),
    remainingComponents: marksByGroup.get(undefined) ?? [],
  };
}
