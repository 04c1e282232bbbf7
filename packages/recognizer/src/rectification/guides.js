import { expandBox, createPointBox, getCenterX, getCenterY } from "../image/box.js";
import { createBoxIndex } from "../image/boxIndex.js";
import { orientPoint, STRIP_WIDTH, traceRidges } from "../image/ridges.js";
import { findMaximum, getFraction, getMean, sampleEvenly } from "../image/statistics.js";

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

/**
 * Chains items `{points, textHeight}` that continue each other along the axis once `field` is
 * applied. `maxGap` is in text heights.
 */
function linkItems(items, field, maxGap) {
  const getPointBox = ({ along, across }) => createPointBox([along, across + field(along, across)]);
  const nodes = items
    .map((item) => ({ item, box: getPointBox(item.points.at(-1)), chain: null }))
    .sort((first, second) => first.item.points[0].along - second.item.points[0].along);
  const findNodes = createBoxIndex(nodes);
  const chains = [];
  for (const node of nodes) {
    const { points, textHeight } = node.item;
    const searchBox = expandBox(getPointBox(points[0]), 0, LINK_TOLERANCE * textHeight);
    searchBox.left -= maxGap * textHeight;
    searchBox.right -= textHeight / 2;
    const predecessor = findMaximum(findNodes(searchBox), ({ box }) => box.right);
    const isOpen = predecessor?.chain && predecessor.chain.at(-1) === predecessor.item;
    node.chain = isOpen ? predecessor.chain : [];
    if (!isOpen) chains.push(node.chain);
    node.chain.push(node.item);
  }
  return chains;
}

function createChainGuide(chain, relativeDeviation) {
  return {
    points: chain.flatMap(({ points }) => points),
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

/** @returns {Guide[]} Left edges, right edges and centers of text that line up vertically. */
export function findColumnGuides(regions, field) {
  const chains = ANCHOR_GETTERS.flatMap((getAnchor) => {
    const items = regions.map((region) => ({
      region,
      points: [getAnchor(region)],
      textHeight: region.textHeight,
    }));
    return linkItems(items, field, MAX_COLUMN_GAP);
  })
    .filter((chain) => chain.length >= MIN_COLUMN_LENGTH)
    .sort((first, second) => first.length - second.length);
  // A column has one alignment. Where its ragged side lines up for a few rows, that is chance.
  const longestLengths = new Map(
    chains.flatMap((chain) => chain.map(({ region }) => [region, chain.length])),
  );
  return chains
    .filter(
      (chain) =>
        getFraction(chain, ({ region }) => longestLengths.get(region) > chain.length) < 0.5 ||
        chain.length >= 3 * MIN_COLUMN_LENGTH,
    )
    .map((chain) => createChainGuide(chain, COLUMN_DEVIATION));
}
