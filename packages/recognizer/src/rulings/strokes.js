import { expandBox, createPointBox } from "../image/box.js";
import { createBoxIndex } from "../image/boxIndex.js";
import { getAxisLayout, orientPoint, traceRidges } from "../image/ridges.js";
import {
  findRanges,
  getFraction,
  getMedian,
  getQuantile,
  getSum,
  sampleEvenly,
} from "../image/statistics.js";
import {
  findDashes,
  isCrossing,
  isIsolated,
  isLetterStroke,
  joinDashes,
  measureClearLength,
  measureRegularity,
  MIN_CONTRAST,
  sampleClearIndices,
} from "./dashes.js";
import { fitVerticalStrokes } from "./junctions.js";
import { extendLeader, isLeader } from "./leaders.js";
import {
  createLine,
  getLength,
  getLinePoint,
  readDarkness,
  sampleIndices,
  sliceLine,
} from "./lines.js";

/**
 * A Line that is printed or drawn. `extent` is the range of offsets from the path that its ink covers.
 *
 * @typedef {import("./lines.js").Line & {pattern: "solid" | "dashed" | "leader", darkness: number,
 *   thickness: number, extent: {start: number, end: number}}} Stroke
 */

// All lengths are in text heights.
const MAX_THICKNESS = 0.5;
const MAX_DASH_GAP = 0.7;
// Longer than an em dash, and than a bracket.
const MIN_LENGTH = { horizontal: 1.9, vertical: 1.7 };
const MIN_DASHED_LENGTH = { horizontal: 3.8, vertical: 5 };
// A shorter vertical stroke is a ruling if both its ends meet horizontal ones.
const MIN_CONNECTOR_LENGTH = 0.9;
// Vertically, longer dashes are the digit 1 in consecutive rows.
const MAX_DASH_LENGTH = { horizontal: Infinity, vertical: 0.5 };
// JPEG ringing beside text and lines forms faint ridges of up to these lengths.
const MAX_RINGING_LENGTH = { solid: 5, dashed: 15, leader: 15 };
const HALO_WIDTH = 0.6;
// In gray levels.
const MAX_HALO_DARKNESS = 38;
const MIN_DASH_COUNT = 6;
// The sum of the fractions of dashes that are isolated and evenly spaced, as parts of letters are
// not. Writing may cover much of a horizontal line.
const MIN_DASH_EVIDENCE = { horizontal: 0.9, vertical: 1.55 };
const MIN_VISIBLE_STRETCH_COUNT = 3;
// The tops of small letters resemble dashes, but have no stretch of this length without a stem.
const MIN_CLEAR_LENGTH = 1.5;
// Nor has a row of equals signs, which is more regular than any text.
const MIN_PATTERN_REGULARITY = 0.9;
const MIN_PATTERN_DASH_COUNT = 12;

const containsRange = (outer, inner) => inner.start >= outer.start && inner.end <= outer.end;
const isInParts = (range, parts) => parts.some((part) => containsRange(part.range, range));

function isDashed(line, range, context) {
  if (getLength(range) < MIN_DASHED_LENGTH[line.axis] * context.textHeight) return false;
  const dashes = range.dashes.filter((dash) => !isCrossing(line, dash, context));
  if (dashes.length < MIN_DASH_COUNT) return false;
  const lengths = dashes.map(getLength);
  const isolation = getFraction(dashes, (dash) => isIsolated(line, dash, context));
  const regularity = measureRegularity(range.dashes);
  const isPattern = regularity >= MIN_PATTERN_REGULARITY && dashes.length >= MIN_PATTERN_DASH_COUNT;
  return (
    isolation + regularity >= MIN_DASH_EVIDENCE[line.axis] &&
    (isPattern ||
      measureClearLength(line, range, context) >= MIN_CLEAR_LENGTH * context.textHeight) &&
    getSum(lengths) >= 0.15 * getLength(range) &&
    getQuantile(lengths, 0.8) <= MAX_DASH_LENGTH[line.axis] * context.textHeight
  );
}

/** A dashed line that is written on shows clearly only between the entries. */
function isDashedThroughText(line, range, freeRanges, context) {
  const stretches = freeRanges.filter(
    (free) => containsRange(range, free) && free.dashes.length >= 3,
  );
  const isVisible =
    line.axis === "vertical" ||
    stretches.length >= MIN_VISIBLE_STRETCH_COUNT ||
    (stretches.length > 1 && !stretches.some((stretch) => isLeader(line, stretch, context)));
  return isVisible && isDashed(line, range, context);
}

/** The parts of a traced line that are not letters, each with its `pattern`. */
function classifyParts(line, context) {
  const { axis } = line;
  const { textHeight } = context;
  const maxGap = MAX_DASH_GAP * textHeight;
  const dashes = findDashes(line, context);
  const freeRanges = joinDashes(
    dashes.filter((dash) => !isLetterStroke(line, dash, context)),
    maxGap,
  );
  const parts = [];
  for (const range of joinDashes(dashes, maxGap / 2)) {
    if (isDashedThroughText(line, range, freeRanges, context))
      parts.push({ range, pattern: "dashed" });
  }
  for (const range of freeRanges) {
    if (isInParts(range, parts)) continue;
    if (range.dashes.some((dash) => getLength(dash) >= MIN_LENGTH[axis] * textHeight)) {
      parts.push({ range, pattern: "solid" });
    } else if (isDashed(line, range, context)) {
      parts.push(
        axis === "horizontal" && isLeader(line, range, context)
          ? { range: extendLeader(line, range, dashes, context), pattern: "leader" }
          : { range, pattern: "dashed" },
      );
    }
  }
  for (const range of axis === "vertical" ? dashes : []) {
    if (getLength(range) >= MIN_CONNECTOR_LENGTH * textHeight && !isInParts(range, parts)) {
      parts.push({ range, pattern: "solid", isShort: true });
    }
  }
  // The pixel beyond each end holds the stroke's blurred fringe.
  return parts.map(({ range, pattern, isShort = false }) => ({
    pattern,
    isShort,
    ...sliceLine(line, { start: Math.max(0, range.start - 1), end: range.end + 1 }),
  }));
}

/** A camera's sharpening brightens the paper around text, which leaves a pale ridge along it. */
function runsAlongText(line, { findRegions, textHeight }) {
  const isNearText = (index) =>
    findRegions(expandBox(createPointBox(getLinePoint(line, index)), HALO_WIDTH * textHeight))
      .length > 0;
  return getFraction(sampleIndices(line, 12), isNearText) > 0.9;
}

/** The darkness at `offset` from the path, at each of the `indices`. */
function readBesidePath({ start, path }, indices, offset, layout) {
  const values = [];
  for (const index of indices)
    values.push(readDarkness(layout, start + index, path[index] + offset));
  return values;
}

/** The median darkness at each offset within `radius` of the path, without the gaps of a pattern. */
function measureCrossSection(line, radius, context) {
  const samples = sampleClearIndices(line, context);
  const darknesses = readBesidePath(line, samples, 0, context.layout);
  const minDarkness = line.pattern === "solid" ? 0 : getQuantile(darknesses, 0.85) / 2;
  const indices = samples.filter((_, sampleIndex) => darknesses[sampleIndex] >= minDarkness);
  const profile = [];
  for (let offset = -radius; offset <= radius; offset++) {
    profile.push(getMedian(readBesidePath(line, indices, offset, context.layout)));
  }
  return profile;
}

/**
 * The range of offsets at which a cross-section exceeds `threshold`. A line is symmetric to within a
 * pixel, so the rest of a wider side is the text that it underlines.
 */
function findExtent(profile, threshold) {
  const radius = profile.length >> 1;
  const { start, end } = findRanges(profile, (value) => value > threshold).find(
    (range) => range.start <= radius + 1 && range.end >= radius,
  );
  const [before, after] = [radius - start, end - radius - 1];
  return { start: -Math.min(before, after + 1), end: Math.min(after, before + 1) + 1 };
}

/** Adds the measurements of a Stroke to a line; null if it is too faint for one. */
function measureStroke(line, context) {
  const { textHeight } = context;
  const isSolid = line.pattern === "solid";
  const radius = Math.max(4, Math.round((MAX_THICKNESS * textHeight) / 2) + 1);
  const profile = measureCrossSection(line, radius, context);
  const darkness = Math.max(...profile.slice(radius - 1, radius + 2));
  const floor = Math.min(...profile);
  const contrast = darkness - floor;
  const isLong = line.path.length > MAX_RINGING_LENGTH[line.pattern] * textHeight;
  if (contrast < MIN_CONTRAST * (isLong ? 1 : 2.5) * (isSolid ? 1 : 1.5)) return null;
  const mayBeHalo = darkness < MAX_HALO_DARKNESS && (line.axis === "horizontal" || !isLong);
  if (mayBeHalo && runsAlongText(line, context)) return null;
  const thickness = getLength(findExtent(profile, floor + 0.5 * contrast));
  // Undetected letters in a row resemble a dashed line, but are thicker.
  if (!isSolid && thickness > radius) return null;
  return { darkness, thickness, extent: findExtent(profile, floor + 0.2 * contrast), ...line };
}

function leavesText(ridge, axis, findRegions) {
  const points = [ridge[0], ridge.at(-1), ...sampleEvenly(ridge, Math.min(8, ridge.length / 6))];
  for (const { along, across } of points) {
    if (findRegions(createPointBox(orientPoint(axis, along, across))).length === 0) return true;
  }
  return false;
}

function traceStrokes({ gray, regions, textHeight }, axis) {
  const findRegions = createBoxIndex(regions);
  const context = { layout: getAxisLayout(gray, axis), findRegions, textHeight };
  const ridges = traceRidges(gray, axis, {
    minContrast: MIN_CONTRAST,
    maxThickness: Math.max(4, Math.round(MAX_THICKNESS * textHeight)),
    maxGap: MAX_DASH_GAP * textHeight,
    minLength: 0.8 * (axis === "vertical" ? MIN_CONNECTOR_LENGTH : MIN_LENGTH[axis]) * textHeight,
  });
  const strokes = [];
  for (const ridge of ridges) {
    if (!leavesText(ridge, axis, findRegions)) continue;
    for (const line of classifyParts(createLine(ridge, axis, gray), context)) {
      const stroke = measureStroke(line, context);
      if (stroke) strokes.push(stroke);
    }
  }
  return strokes;
}

/**
 * Finds printed and drawn lines and dot leaders, and tells them from the strokes of letters.
 *
 * @param {import("../rectification/index.js").RectifiedPage} page
 * @returns {{horizontal: Stroke[], vertical: Stroke[]}}
 */
export function findStrokes(page) {
  const horizontal = traceStrokes(page, "horizontal");
  return {
    horizontal,
    vertical: fitVerticalStrokes(traceStrokes(page, "vertical"), horizontal, page),
  };
}
