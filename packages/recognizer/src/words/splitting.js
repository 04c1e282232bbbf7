import {
  compareLeftEdges,
  getCenterX,
  getCenterY,
  getHeight,
  getItemHeight,
  getWidth,
} from "../image/box.js";
import { findMaximum, findRanges } from "../image/statistics.js";
import { cutComponent, divideGroup, removeComponents } from "./inkGroups.js";

// Between two rows, the ink per pixel row falls below this fraction of that of both rows.
const MAX_VALLEY_RATIO = 0.12;
// In text heights.
const MIN_ROW_HEIGHT = 0.5;
export const MAX_DOT_SIZE = 0.3;
const MAX_LEADER_GAP = 0.9;
// Wider gaps are cut, because reading blank space takes as long as reading text.
const MAX_GAP = 1.1;
// An ellipsis has three dots.
const MIN_LEADER_DOT_COUNT = 4;

/** The number of ink pixels in each row of a group's box. */
function countInkByRow({ components, box }) {
  const counts = new Array(getHeight(box)).fill(0);
  for (const { runs } of components) {
    for (const { y, left, right } of runs) counts[y - box.top] += right - left;
  }
  return counts;
}

/** Separates rows that the detector fused. */
export function splitRows(group, textHeight) {
  const minHeight = Math.ceil(MIN_ROW_HEIGHT * textHeight);
  if (getHeight(group.box) < 2.8 * minHeight) return [group];
  const rows = countInkByRow(group);
  const getValleyRatio = (index) =>
    rows[index] / Math.min(Math.max(...rows.slice(0, index)), Math.max(...rows.slice(index)));
  const candidates = Array.from(rows.keys()).slice(minHeight, -minHeight);
  const index = findMaximum(
    candidates,
    (candidate) => -getValleyRatio(candidate) - 0.01 * Math.abs(candidate / rows.length - 0.5),
  );
  if (!(getValleyRatio(index) <= MAX_VALLEY_RATIO)) return [group];

  const y = group.box.top + index;
  // The accents and descenders of large text also lie beyond a valley, but hold no whole letter.
  const tallest = Math.max(...group.components.map(getItemHeight));
  const letters = group.components.filter(
    ({ box }) => getHeight(box) >= Math.max(0.8 * minHeight, 0.35 * tallest),
  );
  const hasTwoRows =
    letters.some(({ box }) => box.bottom <= y + 1) && letters.some(({ box }) => box.top >= y);
  if (!hasTwoRows) return [group];

  const components = group.components.flatMap((component) =>
    component.box.top < y - minHeight && component.box.bottom > y + minHeight
      ? cutComponent(component, (run) => run.y < y).map(([, part]) => part)
      : [component],
  );
  return divideGroup({ ...group, components }, ({ box }) => getCenterY(box) < y).flatMap((part) =>
    splitRows(part, textHeight),
  );
}

/** Divides a group at the given x coordinates. */
export function splitAt(group, positions) {
  if (positions.length === 0) return [group];
  return divideGroup(group, ({ box }) => positions.filter((x) => x < getCenterX(box)).length);
}

/** The blank column ranges of a group, in page coordinates. */
export function findGaps(group) {
  const gaps = [];
  let inkEnd = group.box.left;
  for (const { box } of group.components.toSorted(compareLeftEdges)) {
    if (box.left > inkEnd) gaps.push({ left: inkEnd, right: box.left });
    inkEnd = Math.max(inkEnd, box.right);
  }
  return gaps;
}

export function splitAtGaps(group, textHeight) {
  const maxGap = MAX_GAP * Math.max(0.8 * textHeight, getHeight(group.box));
  const wideGaps = findGaps(group).filter((gap) => getWidth(gap) > maxGap);
  return splitAt(group, wideGaps.map(getCenterX));
}

/** Unlike a small letter, a dot has one run in each row. */
function isDot(component, textHeight) {
  const { box } = component;
  const size = Math.max(getWidth(box), getHeight(box));
  return size <= MAX_DOT_SIZE * textHeight && component.runs.length === getHeight(box);
}

function continuesLeader(components, textHeight, component, index) {
  if (index === 0 || !isDot(component, textHeight)) return false;
  const previous = components[index - 1];
  return (
    isDot(previous, textHeight) &&
    component.box.left - previous.box.right <= MAX_LEADER_GAP * textHeight &&
    Math.abs(getCenterY(component.box) - getCenterY(previous.box)) <= 1.5
  );
}

/** The group without its rows of dots, in a list that is empty if nothing else remains. */
export function removeLeaders(group, textHeight) {
  const components = group.components.toSorted(compareLeftEdges);
  const leaders = findRanges(components, continuesLeader.bind(null, components, textHeight)).filter(
    ({ start, end }) => end - start + 1 >= MIN_LEADER_DOT_COUNT,
  );
  const dots = leaders.flatMap(({ start, end }) => components.slice(start - 1, end));
  return removeComponents(group, new Set(dots));
}
