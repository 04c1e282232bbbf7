import { getCenterY, getWidth } from "../image/box.js";
import { getWeightedMedian, sortBy } from "../image/statistics.js";
import { groupConsecutive } from "../layout/sequences.js";

/**
 * Collinear rulings: the pieces of a broken line, or the strokes of a double line.
 *
 * @typedef {object} RulingGroup
 * @property {number} position
 * @property {import("../pageContent.js").Ruling[]} rulings
 */

// In text heights. No text fits between rulings that are closer than this.
const MAX_GROUP_SPREAD = 0.6;
const FULL_COVERAGE = 0.85;

const compareStarts = (first, second) => first.start - second.start;

/** @returns {RulingGroup[]} In ascending order of position. */
export function groupRulings(rulings, textHeight) {
  return groupConsecutive(
    sortBy(rulings, ({ position }) => position),
    (ruling, group) => ruling.position - group[0].position < MAX_GROUP_SPREAD * textHeight,
  ).map((group) => ({
    position: getWeightedMedian(
      group,
      ({ position }) => position,
      ({ start, end }) => end - start,
    ),
    rulings: group,
  }));
}

/** The fraction of the interval from `start` to `end` along which one of `rulings` runs. */
export function getCoverage(rulings, start, end) {
  if (rulings.length === 0) return 0;
  let coveredEnd = start;
  let coveredLength = 0;
  for (const ruling of rulings.toSorted(compareStarts)) {
    coveredLength += Math.max(0, Math.min(ruling.end, end) - Math.max(ruling.start, coveredEnd));
    coveredEnd = Math.max(coveredEnd, ruling.end);
  }
  return coveredLength / (end - start);
}

/** The horizontal rulings that run through at least a part of `box`. */
export function listRulingsInBox({ left, top, right, bottom }, page) {
  return page.rulings.horizontal.filter(
    ({ position, start, end }) =>
      position > top && position < bottom && start < right && end > left,
  );
}

/** The horizontal rulings between the middles of two boxes, in either order. */
export function listRulingsBetween(first, second, page) {
  const [top, bottom] = sortBy([first, second].map(getCenterY), Number);
  return page.rulings.horizontal.filter(({ position }) => position > top && position < bottom);
}

/** Whether a ruling between two boxes runs along the whole width of `extent`. */
export function hasFullRulingBetween(first, second, extent, page) {
  const rulings = listRulingsBetween(first, second, page);
  return getWidth(extent) > 0 && getCoverage(rulings, extent.left, extent.right) > FULL_COVERAGE;
}
