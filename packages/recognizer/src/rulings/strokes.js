import { expandBox, getBoundingBox, getHeight } from "../image/box.js";
import { createBoxIndex } from "../image/boxIndex.js";
import { orientPoint, traceRidges } from "../image/ridges.js";
import { findRanges, getFraction, getMedian, getQuantile, getSum } from "../image/statistics.js";
import {
  convertToRuling,
  createDarknessReader,
  createLine,
  createRulingIndex,
  getLinePoint,
  sampleIndices,
  sliceLine,
} from "./lines.js";

// In gray levels. Lower values find fainter lines, and more noise.
const MIN_CONTRAST = 9;
// All lengths are in text heights.
const MAX_THICKNESS = 0.25;
const MAX_DASH_GAP = 0.7;
// Longer than an em dash, and than a bracket.
const MIN_LENGTH = { horizontal: 1.9, vertical: 1.7 };
// A shorter stroke is a ruling if both its ends meet other rulings.
const MIN_CONNECTOR_LENGTH = 0.9;
const MIN_DASH_COUNT = 6;
// Vertically, longer dashes are the digit 1 in consecutive rows.
const MAX_DASH_LENGTH = { horizontal: Infinity, vertical: 0.5 };
const MAX_DOT_LENGTH = 0.3;
const MIN_VISIBLE_STRETCH_COUNT = 3;

const getLength = ({ start, end }) => end - start;
const containsRange = (outer, inner) => inner.start >= outer.start && inner.end <= outer.end;

/** Joins ranges that are at most `maxGap` apart. Each result lists its `parts`. */
function joinRanges(ranges, maxGap) {
  const joined = [];
  for (const range of ranges) {
    const last = joined.at(-1);
    if (last && range.start - last.end <= maxGap) {
      last.end = range.end;
      last.parts.push(range);
    } else joined.push({ start: range.start, end: range.end, parts: [range] });
  }
  return joined;
}

/** The uninterrupted stretches of ink along a line. */
function findDashes({ start, path }, readDarkness) {
  const darkness = new Uint8Array(path.length);
  for (let index = 0; index < path.length; index++) {
    const along = start + index;
    darkness[index] = Math.max(
      readDarkness(along, path[index] - 1),
      readDarkness(along, path[index]),
      readDarkness(along, path[index] + 1),
    );
  }
  const threshold = Math.max(MIN_CONTRAST, 0.45 * getQuantile(darkness, 0.7));
  return findRanges(darkness, (value) => value > threshold);
}

/** Whether a stretch of ink is part of the letters of a text region. */
function isLetterStroke(line, dash, findRegions) {
  const part = sliceLine(line, dash);
  const regionLists = sampleIndices(part, Math.ceil(getLength(dash) / 6)).map((index) =>
    findRegions(getBoundingBox([getLinePoint(part, index)])),
  );
  const textFraction = getFraction(regionLists, (regions) => regions.length > 0);
  if (textFraction === 0) return false;
  const textHeight = Math.max(...regionLists.flat().map((region) => region.textHeight));
  if (line.axis === "vertical") return textFraction > 0.4 && getLength(dash) < 2.2 * textHeight;
  const freeLength = (1 - textFraction) * getLength(dash);
  return textFraction > 0.4 && freeLength < 1.5 * textHeight && getLength(dash) < 12 * textHeight;
}

/** Whether a dotted line runs at the height of the text that it starts or ends at. */
function isLeader(line, findRegions, textHeight) {
  return [0, line.path.length - 1].some((index) => {
    const [x, y] = getLinePoint(line, index);
    return findRegions(expandBox(getBoundingBox([[x, y]]), 2 * textHeight, 1)).some(
      ({ box }) => y > box.top + 0.3 * getHeight(box),
    );
  });
}

function traceStrokes(gray, axis, findRegions, textHeight) {
  const readDarkness = createDarknessReader(gray, axis);
  const minLength = MIN_LENGTH[axis] * textHeight;
  const maxGap = MAX_DASH_GAP * textHeight;
  const ridges = traceRidges(gray, axis, {
    minContrast: MIN_CONTRAST,
    maxThickness: Math.max(4, Math.round(MAX_THICKNESS * textHeight)),
    maxGap,
    minLength: (axis === "vertical" ? 0.7 : 1.5) * textHeight,
  });
  const isInText = ({ along, across }) =>
    findRegions(getBoundingBox([orientPoint(axis, along, across)])).length > 0;

  const [strokes, leaders, shortStrokes] = [[], [], []];
  for (const ridge of ridges) {
    // Most horizontal ridges are baselines and x-lines; skipping them early saves time.
    if (axis === "horizontal" && ridge.every((point, index) => index % 4 || isInText(point)))
      continue;
    const line = createLine(ridge, axis, gray);
    const dashes = findDashes(line, readDarkness);
    const freeDashes = dashes.filter((dash) => !isLetterStroke(line, dash, findRegions));
    const unusedDashes = new Set(dashes);
    const freeRanges = joinRanges(freeDashes, maxGap);
    // A dotted line that is written on shows only between the entries, and continues under them.
    const writtenRanges = joinRanges(dashes, maxGap / 2).filter(
      (range) =>
        freeRanges.filter((free) => free.parts.length >= 3 && containsRange(range, free)).length >=
        MIN_VISIBLE_STRETCH_COUNT,
    );
    for (const range of writtenRanges) strokes.push({ ...sliceLine(line, range), isSolid: false });
    for (const range of freeRanges) {
      if (writtenRanges.some((written) => containsRange(written, range))) continue;
      const lengths = range.parts.map(getLength);
      const isSolid = Math.max(...lengths) >= minLength;
      const isDashed =
        lengths.length >= MIN_DASH_COUNT &&
        getLength(range) >= 2 * minLength &&
        getSum(lengths) >= 0.2 * getLength(range) &&
        getMedian(lengths) <= MAX_DASH_LENGTH[axis] * textHeight;
      if (!isSolid && !isDashed) continue;
      // The pixel beyond each end holds the stroke's blurred fringe.
      const fringed = { start: Math.max(0, range.start - 1), end: range.end + 1 };
      const stroke = { ...sliceLine(line, fringed), isSolid };
      const isDotted = axis === "horizontal" && getMedian(lengths) <= MAX_DOT_LENGTH * textHeight;
      const isDotLeader = !isSolid && isDotted && isLeader(stroke, findRegions, textHeight);
      (isDotLeader ? leaders : strokes).push(stroke);
      for (const dash of range.parts) unusedDashes.delete(dash);
    }
    for (const dash of unusedDashes) {
      if (getLength(dash) >= MIN_CONNECTOR_LENGTH * textHeight) {
        shortStrokes.push({ ...sliceLine(line, dash), isSolid: true });
      }
    }
  }
  return { strokes, leaders, shortStrokes };
}

/** Adds `profile`, the line's typical darkness at each offset across it, and `thickness`. */
function measureProfile(line, gray, textHeight) {
  const readDarkness = createDarknessReader(gray, line.axis);
  const radius = Math.max(4, Math.round(MAX_THICKNESS * textHeight));
  const indices = sampleIndices(line, 48);
  const profile = Array.from({ length: 2 * radius + 1 }, (_, offset) =>
    getQuantile(
      indices.map((index) => readDarkness(line.start + index, line.path[index] + offset - radius)),
      line.isSolid ? 0.5 : 0.8,
    ),
  );
  const darkness = Math.max(...profile.slice(radius - 1, radius + 2));
  const floor = Math.min(...profile);
  const getExtent = (fraction) =>
    findRanges(profile, (value) => value > floor + fraction * (darkness - floor)).find(
      ({ start, end }) => start <= radius + 1 && end >= radius,
    ) ?? { start: radius, end: radius + 1 };
  const { start, end } = getExtent(0.2);
  return {
    ...line,
    darkness,
    contrast: darkness - floor,
    thickness: getLength(getExtent(0.5)),
    extent: { start: start - radius, end: end - radius },
  };
}

/** The short strokes whose ends both meet one of the `horizontalStrokes`. */
function findConnectors(shortStrokes, horizontalStrokes) {
  const findCrossings = createRulingIndex(
    horizontalStrokes.map((line) => convertToRuling(line, "stroke")),
    "horizontal",
  );
  return shortStrokes.filter((line) =>
    [0, line.path.length - 1].every(
      (index) =>
        findCrossings(expandBox(getBoundingBox([getLinePoint(line, index)]), 2)).length > 0,
    ),
  );
}

/**
 * Finds printed and drawn lines, solid or dashed, and tells them from the strokes of letters.
 *
 * @param {import("../rectification/index.js").RectifiedPage} page
 * @returns Lines with their `darkness`, `thickness` and `extent` across the path: `horizontal`,
 *   `vertical`, and `leaders`, the dots that lead from a label to its value.
 */
export function findStrokes({ gray, regions, textHeight }) {
  const findRegions = createBoxIndex(regions);
  const horizontal = traceStrokes(gray, "horizontal", findRegions, textHeight);
  const vertical = traceStrokes(gray, "vertical", findRegions, textHeight);
  const measureLines = (lines) =>
    lines
      .map((line) => measureProfile(line, gray, textHeight))
      // JPEG ringing beside text and lines forms faint, short or broken ridges.
      .filter(({ contrast, isSolid, path }) => {
        const isLong = path.length > (isSolid ? 5 : 15) * textHeight;
        return contrast >= (isLong ? 1 : 2.5) * MIN_CONTRAST * (isSolid ? 1 : 1.5);
      });
  const horizontalStrokes = measureLines(horizontal.strokes);
  return {
    horizontal: horizontalStrokes,
    vertical: measureLines([
      ...vertical.strokes,
      ...findConnectors(vertical.shortStrokes, horizontalStrokes),
    ]),
    leaders: measureLines(horizontal.leaders),
  };
}
