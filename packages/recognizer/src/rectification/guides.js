import { expandBox, createPointBox, getCenterX, getCenterY } from "../image/box.js";
import { createBoxIndex } from "../image/boxIndex.js";
import { orientPoint, traceRidges } from "../image/ridges.js";
import { findMaximum, getMean, sampleEvenly, sortBy } from "../image/statistics.js";
import { STRIP_WIDTH } from "../image/valleys.js";

/** @typedef {import("./displacementField.js").Guide} Guide */

// In preview pixels and gray levels.
const RIDGE_LIMITS = { minContrast: 7, maxThickness: 3, maxGap: 8, minLength: 48, isSlanted: true };
const RULING_DEVIATION = 0.25;
const STRIPS_PER_POINT = 8;
const MIN_RULING_COVERAGE = 0.55;
const MIN_CLEAR_FRACTION = 0.6;
// Measurement errors, in text heights.
const BASELINE_DEVIATION = 0.025;
const ROW_DEVIATION = 0.05;
const COLUMN_DEVIATION = 0.08;
// Text that is offset by more than this many text heights is in another row or column.
const LINK_TOLERANCE = 0.4;
const MAX_COLUMN_GAP = 7;
// Fewer edges than this line up by chance.
const MIN_COLUMN_LENGTH = 4;

/** Whether a point is clear of text. A horizontal ruling may run along the edge of a region. */
function isClearOfText(point, axis, findRegions) {
  for (const { box, textHeight } of findRegions(createPointBox(point))) {
    if (axis === "vertical" || Math.abs(getCenterY(box) - point[1]) <= 0.45 * textHeight)
      return false;
  }
  return true;
}

function isRuling(ridge, axis, findRegions, isOnPaper) {
  const coverage = (STRIP_WIDTH * ridge.length) / (ridge.at(-1).along - ridge[0].along);
  if (coverage < MIN_RULING_COVERAGE) return false;
  const samples = sampleEvenly(ridge, 8);
  let clearCount = 0;
  for (const { along, across } of samples) {
    const point = orientPoint(axis, along, across);
    if (isClearOfText(point, axis, findRegions) && isOnPaper(...point)) clearCount++;
  }
  return clearCount / samples.length >= MIN_CLEAR_FRACTION;
}

function getMeanPoint(points) {
  let along = 0;
  let across = 0;
  for (const point of points) {
    along += point.along;
    across += point.across;
  }
  return { along: along / points.length, across: across / points.length };
}

function createRulingGuide(ridge) {
  const pointCount = Math.max(2, Math.round(ridge.length / STRIPS_PER_POINT));
  const points = [];
  for (let index = 0; index < pointCount; index++) {
    const start = (index * ridge.length) / pointCount;
    const end = ((index + 1) * ridge.length) / pointCount;
    points.push(getMeanPoint(ridge.slice(start, end)));
  }
  return { points, deviation: RULING_DEVIATION };
}

/** @returns {Guide[]} The long lines on the paper that are not part of the text. */
export function findRulingGuides(luma, axis, regions, isOnPaper) {
  const findRegions = createBoxIndex(regions);
  const guides = [];
  for (const ridge of traceRidges(luma, axis, RIDGE_LIMITS)) {
    if (isRuling(ridge, axis, findRegions, isOnPaper)) guides.push(createRulingGuide(ridge));
  }
  return guides;
}

/** @returns {Guide[]} */
export function getBaselineGuides(baselines) {
  return baselines
    .filter(({ points }) => points.length > 1)
    .map(({ points, textHeight }) => ({ points, deviation: BASELINE_DEVIATION * textHeight }));
}

const getPoints = ({ points }) => points;
const getStart = ({ points }) => points[0].along;

function getShiftedBox({ along, across }, field) {
  return createPointBox([along, across + field(along, across)]);
}

/**
 * Chains items `{points, textHeight}` that continue each other along the axis once `field` is
 * applied. `maxGap` is in text heights.
 */
function linkItems(items, field, maxGap) {
  const nodes = [];
  for (const item of sortBy(items, getStart)) {
    nodes.push({ item, box: getShiftedBox(item.points.at(-1), field), chain: null });
  }
  const findNodes = createBoxIndex(nodes);
  const chains = [];
  for (const node of nodes) {
    const { points, textHeight } = node.item;
    const searchBox = expandBox(getShiftedBox(points[0], field), 0, LINK_TOLERANCE * textHeight);
    searchBox.left -= maxGap * textHeight;
    searchBox.right -= textHeight / 2;
    const predecessor = findMaximum(findNodes(searchBox), ({ box }) => box.right);
    const isOpen = predecessor?.chain && predecessor.chain.at(-1) === predecessor.item;
    node.chain = isOpen ? predecessor.chain : [node.item];
    if (isOpen) node.chain.push(node.item);
    else chains.push(node.chain);
  }
  return chains;
}

function createChainGuide(chain, relativeDeviation) {
  return {
    points: chain.flatMap(getPoints),
    deviation: relativeDeviation * getMean(chain.map(({ textHeight }) => textHeight)),
  };
}

/** @returns {Guide[]} Rows of separate regions, such as the cells of a borderless table. */
export function findRowGuides(baselines, field, maxGap) {
  return linkItems(baselines, field, maxGap)
    .filter((chain) => chain.length > 1)
    .map((chain) => createChainGuide(chain, ROW_DEVIATION));
}

const ANCHOR_GETTERS = [
  ({ box, centerline }) => ({ along: centerline[0][1], across: box.left }),
  ({ box, centerline }) => ({ along: centerline.at(-1)[1], across: box.right }),
  ({ box }) => ({ along: getCenterY(box), across: getCenterX(box) }),
];

function linkAnchors(regions, getAnchor, field) {
  const items = [];
  for (const region of regions) {
    items.push({ region, points: [getAnchor(region)], textHeight: region.textHeight });
  }
  return linkItems(items, field, MAX_COLUMN_GAP).filter(
    ({ length }) => length >= MIN_COLUMN_LENGTH,
  );
}

/** A column has one alignment. Where its ragged side lines up for a few rows, that is chance. */
function isColumnAlignment(chain, maxLengthByRegion) {
  let rivalCount = 0;
  for (const { region } of chain) if (maxLengthByRegion.get(region) > chain.length) rivalCount++;
  return rivalCount < chain.length / 2 || chain.length >= 3 * MIN_COLUMN_LENGTH;
}

/** @returns {Guide[]} Left edges, right edges and centers of text that line up vertically. */
export function findColumnGuides(regions, field) {
  const chains = sortBy(
    ANCHOR_GETTERS.flatMap((getAnchor) => linkAnchors(regions, getAnchor, field)),
    ({ length }) => length,
  );
  const maxLengthByRegion = new Map();
  for (const chain of chains) {
    for (const { region } of chain) maxLengthByRegion.set(region, chain.length);
  }
  return chains
    .filter((chain) => isColumnAlignment(chain, maxLengthByRegion))
    .map((chain) => createChainGuide(chain, COLUMN_DEVIATION));
}
