/** A dash is an uninterrupted stretch of ink along a Line: a range of its path's indices. */
import { expandBox, createPointBox, getBoundingBox, getHeight, getOverlapY } from "../image/box.js";
import { findRanges, getFraction, getMedian, getQuantile } from "../image/statistics.js";
import { getLength, getLinePoint, readDarkness, sampleIndices, sliceLine } from "./lines.js";

/** In gray levels. Lower values find fainter lines, and more noise. */
export const MIN_CONTRAST = 9;
const MIN_STEM_DARKNESS = 60;
const SAMPLE_COUNT = 40;
// In text heights: how far the blur and the accents of text reach beyond its region.
const TEXT_CLEARANCE = 0.3;
// In text heights. No stem is longer than the first, and no letters fuse for longer than the second.
const MAX_STEM_LENGTH = 2.2;
const MAX_FUSED_LENGTH = 12;
// The detector misses numbers in consecutive rows for at most this length.
const MAX_UNDETECTED_LENGTH = 8;

/** Indices along a line that are clear of text or, if too few are, spread over all of it. */
export function sampleClearIndices(line, { findRegions, textHeight }) {
  const indices = sampleIndices(line, SAMPLE_COUNT);
  if (line.path.length < 4 * textHeight) return indices;
  const clearIndices = [];
  for (const index of indices) {
    const box = createPointBox(getLinePoint(line, index), TEXT_CLEARANCE * textHeight);
    if (findRegions(box).length === 0) clearIndices.push(index);
  }
  return clearIndices.length >= indices.length / 3 ? clearIndices : indices;
}

export function findDashes(line, context) {
  const { start, path } = line;
  const { layout } = context;
  const darkness = new Uint8Array(path.length);
  for (let index = 0; index < path.length; index++) {
    const along = start + index;
    darkness[index] = Math.max(
      readDarkness(layout, along, path[index] - 1),
      readDarkness(layout, along, path[index]),
      readDarkness(layout, along, path[index] + 1),
    );
  }
  const typicalDarkness = getQuantile(
    sampleClearIndices(line, context).map((index) => darkness[index]),
    0.8,
  );
  const threshold = Math.max(
    MIN_CONTRAST,
    0.45 * typicalDarkness,
    0.15 * getQuantile(darkness, 0.9),
  );
  return findRanges(darkness, (value) => value > threshold);
}

/** Joins dashes that are at most `maxGap` apart into ranges, each of which lists its `dashes`. */
export function joinDashes(dashes, maxGap) {
  const ranges = [];
  for (const dash of dashes) {
    const last = ranges.at(-1);
    if (last && dash.start - last.end <= maxGap) {
      last.end = dash.end;
      last.dashes.push(dash);
    } else ranges.push({ start: dash.start, end: dash.end, dashes: [dash] });
  }
  return ranges;
}

/** Digits that touch the rulings of tight rows form a line too, but an uneven one with ink beside it. */
function isRagged({ start, path }, layout) {
  const masses = [];
  let flankedCount = 0;
  for (const index of sampleIndices({ path }, SAMPLE_COUNT)) {
    const along = start + index;
    const across = path[index];
    const darkness = readDarkness(layout, along, across);
    masses.push(
      readDarkness(layout, along, across - 1) + darkness + readDarkness(layout, along, across + 1),
    );
    const darknessBeside = Math.max(
      readDarkness(layout, along, across - 3),
      readDarkness(layout, along, across + 3),
    );
    if (darknessBeside > darkness / 2) flankedCount++;
  }
  const evenness = getQuantile(masses, 0.15) / getQuantile(masses, 0.6);
  return evenness < (flankedCount / masses.length > 0.4 ? 0.75 : 0.45);
}

/** The detector often stops short of the first or last stem of a heading. */
function isOuterStem(line, findRegions) {
  const box = getBoundingBox([getLinePoint(line, 0), getLinePoint(line, line.path.length - 1)]);
  for (const region of findRegions(expandBox(box, 0.4 * getHeight(box), 0))) {
    if (getOverlapY(region.box, box) > 0.85 * getHeight(box)) return true;
  }
  return false;
}

/** The fused serifs of bold capitals can lie just above their region. */
function findRegionsAt([x, y], findRegions) {
  return findRegions({ left: x - 1, top: y, right: x + 1, bottom: y + 1 });
}

export function isLetterStroke(line, dash, { findRegions, layout, textHeight }) {
  const part = sliceLine(line, dash);
  if (line.axis === "vertical" && getLength(dash) > textHeight && isOuterStem(part, findRegions))
    return true;
  const indices = sampleIndices(part, Math.min(SAMPLE_COUNT, Math.ceil(getLength(dash) / 6)));
  let textCount = 0;
  let maxTextHeight = 0;
  for (const index of indices) {
    const regions = findRegionsAt(getLinePoint(part, index), findRegions);
    if (regions.length > 0) textCount++;
    for (const region of regions) maxTextHeight = Math.max(maxTextHeight, region.textHeight);
  }
  const textFraction = textCount / indices.length;
  if (textFraction <= 0.4) {
    const isShortVertical =
      line.axis === "vertical" &&
      getLength(dash) > textHeight &&
      getLength(dash) < MAX_UNDETECTED_LENGTH * textHeight;
    return isShortVertical && isRagged(part, layout);
  }
  const length = getLength(dash) / maxTextHeight;
  if (line.axis === "vertical") return length < MAX_STEM_LENGTH || isRagged(part, layout);
  return length < MAX_FUSED_LENGTH && (1 - textFraction) * length < 1.5;
}

/** Whether a dash is only the place where a perpendicular line crosses the path. */
export function isCrossing({ start, path }, dash, { layout }) {
  const index = (dash.start + dash.end) >> 1;
  const minDarkness = readDarkness(layout, start + index, path[index]) / 2;
  return [-1, 1].some((side) =>
    [4, 7].every(
      (offset) => readDarkness(layout, start + index, path[index] + side * offset) > minDarkness,
    ),
  );
}

const getClearance = (textHeight) => Math.max(3, Math.round(0.12 * textHeight));

/** Whether a dash has blank paper on both sides, unlike a part of a letter. */
export function isIsolated({ start, path }, dash, { layout, textHeight }) {
  const index = (dash.start + dash.end) >> 1;
  const readAt = (offset) => readDarkness(layout, start + index, path[index] + offset);
  const maxDarkness = Math.max(readAt(-1), readAt(0), readAt(1)) / 3;
  const firstOffset = getClearance(textHeight);
  for (
    let offset = firstOffset;
    offset <= Math.max(firstOffset, TEXT_CLEARANCE * textHeight);
    offset++
  ) {
    if (Math.max(readAt(-offset), readAt(offset)) > maxDarkness) return false;
  }
  return true;
}

/** The length of the longest stretch of a range that has no dark ink on either side. */
export function measureClearLength({ start, path }, range, { layout, textHeight }) {
  const offset = getClearance(textHeight);
  let length = 0;
  let maxLength = 0;
  for (let index = range.start; index < range.end; index++) {
    const before = readDarkness(layout, start + index, path[index] - offset);
    const after = readDarkness(layout, start + index, path[index] + offset);
    length = Math.max(before, after) < MIN_STEM_DARKNESS ? length + 1 : 0;
    maxLength = Math.max(maxLength, length);
  }
  return maxLength;
}

/** The fraction of the dashes that are as far from the next one as the median is. */
export function measureRegularity(dashes) {
  const pitches = dashes.slice(1).map(({ end }, index) => end - dashes[index].end);
  const pitch = getMedian(pitches);
  return getFraction(pitches, (other) => Math.abs(other - pitch) <= 1 + 0.1 * pitch);
}
