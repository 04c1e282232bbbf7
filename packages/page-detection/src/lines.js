import { fitLine, projectOntoLine } from "./geometry.js";

/**
 * @typedef {import("./geometry.js").Line & {points: import("./edges.js").EdgePoint[]}} EdgeLine
 */

/** The Hough accumulator's cells are 2° by 2 px. */
const ANGLE_BIN_COUNT = 90;
const OFFSET_BIN_SIZE = 2;

/** A point votes within this many bins of its own direction, which noise makes inexact. */
const VOTE_BIN_RADIUS = 2;

/** The strength at which a point has half a vote. Higher lets bold print outvote a faint edge. */
const HALF_VOTE_STRENGTH = 2;

/** A point belongs to a line within this many angle bins and this many pixels. */
const INLIER_BIN_RADIUS = 6;
const INLIER_DISTANCE = 1.6;

const MIN_POINT_COUNT = 8;

/** Most peaks repeat a stronger one, so this many are examined for each line returned. */
const PEAKS_PER_LINE = 5;

/** Votes lost per pixel of a run. Higher prefers a short, solid edge to a long, broken one. */
const RUN_COST_PER_PIXEL = 0.4;

const ANGLES = Array.from(
  { length: ANGLE_BIN_COUNT },
  (_, bin) => (bin * Math.PI) / ANGLE_BIN_COUNT,
);

function wrapAngleBin(bin) {
  return (bin + ANGLE_BIN_COUNT) % ANGLE_BIN_COUNT;
}

function computeVote({ strength, length }) {
  return (length * strength) / (strength + HALF_VOTE_STRENGTH);
}

function groupByAngle(points) {
  const groups = ANGLES.map(() => []);
  for (const point of points) {
    const angle = Math.atan2(point.normalY, point.normalX);
    groups[wrapAngleBin(Math.round((angle * ANGLE_BIN_COUNT) / Math.PI))].push(point);
  }
  return groups;
}

/** Returns one row of votes per angle bin, whose index `zeroBin` is the line through the origin. */
function accumulateVotes(pointsByAngle, zeroBin) {
  const votesByAngle = pointsByAngle.map((points) => points.map(computeVote));
  const rows = [];
  for (const [angleBin, angle] of ANGLES.entries()) {
    const row = new Float32Array(2 * zeroBin + 1);
    const scaleX = Math.cos(angle) / OFFSET_BIN_SIZE;
    const scaleY = Math.sin(angle) / OFFSET_BIN_SIZE;
    const origin = zeroBin + 0.5;
    for (let delta = -VOTE_BIN_RADIUS; delta <= VOTE_BIN_RADIUS; delta++) {
      const points = pointsByAngle[wrapAngleBin(angleBin + delta)];
      const votes = votesByAngle[wrapAngleBin(angleBin + delta)];
      for (let index = 0; index < points.length; index++) {
        const { x, y } = points[index];
        row[(x * scaleX + y * scaleY + origin) | 0] += votes[index];
      }
    }
    rows.push(row);
  }
  return rows;
}

/** Returns the local maxima of the Hough transform, the most voted first. */
function findPeaks(pointsByAngle, { width, height }) {
  const zeroBin = Math.ceil(Math.hypot(width, height) / OFFSET_BIN_SIZE) + 1;
  const rows = accumulateVotes(pointsByAngle, zeroBin);
  const minVotes = MIN_POINT_COUNT / 2;
  const peaks = [];
  for (const [angleBin, row] of rows.entries()) {
    const previous = rows[Math.max(0, angleBin - 1)];
    const next = rows[Math.min(ANGLE_BIN_COUNT - 1, angleBin + 1)];
    for (let bin = 1, end = 2 * zeroBin; bin < end; bin++) {
      const votes = row[bin];
      if (
        votes > minVotes &&
        votes >= Math.max(row[bin - 1], row[bin + 1], previous[bin], next[bin])
      ) {
        peaks.push({ angleBin, offset: (bin - zeroBin) * OFFSET_BIN_SIZE, votes });
      }
    }
  }
  return peaks.sort((first, second) => second.votes - first.votes);
}

function findInliers(pointsByAngle, angleBin, { normalX, normalY, offset }) {
  const minOffset = offset - INLIER_DISTANCE;
  const maxOffset = offset + INLIER_DISTANCE;
  const inliers = [];
  for (let delta = -INLIER_BIN_RADIUS; delta <= INLIER_BIN_RADIUS; delta++) {
    const points = pointsByAngle[wrapAngleBin(angleBin + delta)];
    for (let index = 0, end = points.length; index < end; index++) {
      const point = points[index];
      const pointOffset = point.x * normalX + point.y * normalY;
      if (pointOffset > minOffset && pointOffset < maxOffset) inliers.push(point);
    }
  }
  return inliers;
}

function removeInliers(pointsByAngle, angleBin, inliers) {
  const inlierSet = new Set(inliers);
  for (let delta = -INLIER_BIN_RADIUS; delta <= INLIER_BIN_RADIUS; delta++) {
    const bin = wrapAngleBin(angleBin + delta);
    pointsByAngle[bin] = pointsByAngle[bin].filter((point) => !inlierSet.has(point));
  }
}

const comparePositions = (first, second) => first.position - second.position;

/** Returns the net votes of the line's best stretch, as a maximum subarray sum. */
function scoreBestRun(line) {
  const votes = line.points
    .map((point) => ({
      position: projectOntoLine(line, point.x, point.y),
      vote: computeVote(point),
    }))
    .sort(comparePositions);
  let bestScore = 0;
  let score = 0;
  let previousPosition = -Infinity;
  for (const { position, vote } of votes) {
    score = Math.max(0, score - RUN_COST_PER_PIXEL * (position - previousPosition)) + vote;
    if (score > bestScore) bestScore = score;
    previousPosition = position;
  }
  return bestScore;
}

/**
 * Finds the distinct straight lines with the longest runs of edge points.
 * @param {import("./edges.js").EdgePoint[]} edgePoints
 * @param {{width: number, height: number}} size
 * @param {number} maxLineCount
 * @returns {EdgeLine[]}
 */
export function findLines(edgePoints, size, maxLineCount) {
  const pointsByAngle = groupByAngle(edgePoints);
  const unusedByAngle = [...pointsByAngle];
  const peaks = findPeaks(pointsByAngle, size).slice(0, PEAKS_PER_LINE * maxLineCount);
  const scoredLines = [];
  for (const { angleBin, offset } of peaks) {
    const angle = ANGLES[angleBin];
    const peakLine = { normalX: Math.cos(angle), normalY: Math.sin(angle), offset };
    const seeds = findInliers(unusedByAngle, angleBin, peakLine);
    if (seeds.length < MIN_POINT_COUNT) continue;
    const points = findInliers(pointsByAngle, angleBin, fitLine(seeds));
    if (points.length < MIN_POINT_COUNT) continue;
    removeInliers(unusedByAngle, angleBin, points);
    const line = { points, ...fitLine(points) };
    const unusedFraction = Math.min(1, seeds.length / points.length);
    scoredLines.push({ line, score: unusedFraction * scoreBestRun(line) });
  }
  return scoredLines
    .sort((first, second) => second.score - first.score)
    .slice(0, maxLineCount)
    .map(({ line }) => line);
}
