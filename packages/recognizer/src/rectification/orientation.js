import { getCenterX, getWidth } from "../image/box.js";
import { invertRaster, WHITE } from "../image/raster.js";
import {
  getMean,
  getQuantile,
  getSum,
  getWeightedMedian,
  sampleAtInterval,
} from "../image/statistics.js";
import {
  createRotatedImageView,
  createRotatedView,
  QUARTER_TURN,
  scaleView,
} from "../image/views.js";
import { warpMask, warpRaster } from "../image/warp.js";
import { LINE_HEIGHT } from "../ocr/index.js";
import { findTextCores, getCoreMargin } from "./textRegions.js";

// Rounder cores, such as those of lone digits, show no direction.
const MIN_ELONGATION = 2;
const MAX_PROBE_COUNT = 5;
// In line heights. Longer probes are more decisive, and time is linear in their length.
const MAX_PROBE_LENGTH = 4;
// The height of a probe, in text heights.
const PROBE_HEIGHT = 1.35;
// Probes with this mean score are upright beyond doubt.
const LEGIBLE_SCORE = 4.5;
// Added to the score of the photo's own orientation, which an illegible page therefore keeps.
const UPRIGHT_BONUS = 0.3;
// The detector also marks columns of sideways numbers as lines, so it is run on the turned page
// too unless at least this fraction of the text's length is horizontal.
const MIN_HORIZONTAL_FRACTION = 0.8;
// Turned column headers can be longer than all the upright text of a small table.
const HORIZONTAL_PREFERENCE = 6;

const compareLongestFirst = (first, second) => second.length - first.length;
const getWeight = ({ length, thickness }) => length - thickness;

/** The center, direction and size of a core, from its second moments. */
function measureCore({ runs, area }) {
  let x = 0;
  let y = 0;
  for (const run of runs) {
    x += (getWidth(run) * getCenterX(run)) / area;
    y += (getWidth(run) * (run.y + 0.5)) / area;
  }
  let varianceX = 0;
  let varianceY = 0;
  let covariance = 0;
  for (const run of runs) {
    const weight = getWidth(run) / area;
    const offsetX = getCenterX(run) - x;
    const offsetY = run.y + 0.5 - y;
    varianceX += weight * (offsetX * offsetX + (getWidth(run) * getWidth(run)) / 12);
    varianceY += weight * (offsetY * offsetY + 1 / 12);
    covariance += weight * offsetX * offsetY;
  }
  const spread = Math.hypot(varianceX - varianceY, 2 * covariance);
  const length = Math.sqrt(6 * (varianceX + varianceY + spread));
  const angle = Math.atan2(2 * covariance, varianceX - varianceY) / 2;
  return { center: [x, y], angle, length, thickness: area / length };
}

/** The measurements of the elongated cores, longest first, with angles within 90° of `baseAngle`. */
function listLines(cores, baseAngle) {
  const lines = [];
  for (const core of cores) {
    const line = measureCore(core);
    line.angle += Math.PI * Math.round((baseAngle - line.angle) / Math.PI);
    if (line.length >= MIN_ELONGATION * line.thickness) lines.push(line);
  }
  return lines.sort(compareLongestFirst);
}

/** Runs the detector on the page turned by `baseAngle`, and keeps the lines near that angle. */
async function detectLines(preview, baseAngle, ocr) {
  const turnedPreview =
    baseAngle === 0 ? preview : warpRaster(preview, createRotatedImageView(preview, baseAngle));
  const turnedMap = await ocr.detectText(turnedPreview);
  const textMap =
    baseAngle === 0
      ? turnedMap
      : warpMask(turnedMap, createRotatedImageView(turnedMap, -baseAngle));

  const cores = findTextCores(textMap);
  const allLines = listLines(cores, baseAngle);
  const lines = allLines.filter(({ angle }) => Math.abs(angle - baseAngle) <= QUARTER_TURN / 2);
  return {
    textMap,
    cores,
    lines,
    angle: getWeightedMedian(lines, ({ angle }) => angle, getWeight) ?? baseAngle,
    fraction: getSum(lines.map(getWeight)) / (getSum(allLines.map(getWeight)) || 1),
  };
}

/** Dark text on white, whatever the lighting and the polarity. */
function normalizeProbe(probe) {
  const samples = sampleAtInterval(probe.data, 13);
  const [dark, median, light] = [0.03, 0.5, 0.97].map((rank) => getQuantile(samples, rank));
  const isLightText = light - median > 1.5 * (median - dark);
  const { data } = isLightText ? invertRaster(probe) : probe;
  const gain = WHITE / Math.max(1, isLightText ? WHITE - dark : light);
  for (let index = 0; index < data.length; index++)
    data[index] = Math.min(WHITE, gain * data[index]);
  return { ...probe, data };
}

/** About the number of letters and digits that are read with certainty along `angle`. */
async function scoreProbe({ center, length, thickness }, angle, { luma, previewScale }, ocr) {
  const margin = getCoreMargin(length, thickness);
  const height = PROBE_HEIGHT * (thickness + 2 * margin);
  const width = Math.min(length + 3 * margin, MAX_PROBE_LENGTH * height);
  const view = createRotatedView(center, angle, width, height);
  const probe = warpRaster(luma, scaleView(view, LINE_HEIGHT / height, 1 / previewScale));
  const [{ characters }] = await ocr.readLines([{ raster: normalizeProbe(probe) }]);
  return getSum(
    characters
      .filter(({ text }) => /[\p{L}\p{N}]/u.test(text))
      // These characters are also characters when upside down, so they prove less.
      .map(
        ({ text, probability }) =>
          (/[01689nuoszxdpbqlIHNOSXZ]/.test(text) ? 0.5 : 1) * probability ** 4,
      ),
  );
}

/** Decides between the two reading directions of the detected lines. */
async function chooseDirection(detection, photo, ocr) {
  const lines = detection.lines.slice(0, MAX_PROBE_COUNT);
  if (lines.length === 0) return { ...detection, score: 0 };
  const forwardScores = [];
  for (const line of lines) {
    forwardScores.push(await scoreProbe(line, line.angle, photo, ocr));
    if (getMean(forwardScores) >= LEGIBLE_SCORE) {
      return { ...detection, score: getMean(forwardScores) };
    }
  }
  const backwardScores = [];
  for (const line of lines) {
    backwardScores.push(await scoreProbe(line, line.angle + Math.PI, photo, ocr));
  }
  const isUpright = Math.abs(detection.angle) < QUARTER_TURN / 2;
  const forwardScore = getMean(forwardScores) + (isUpright ? UPRIGHT_BONUS : 0);
  const backwardScore = getMean(backwardScores);
  return forwardScore >= backwardScore
    ? { ...detection, score: forwardScore }
    : { ...detection, score: backwardScore, angle: detection.angle + Math.PI };
}

/**
 * Finds the text of a photo and the direction in which it reads.
 *
 * @param {import("./index.js").Photo} photo
 * @returns {Promise<{textMap: import("../pageContent.js").Raster, cores: object[], angle: number}>}
 *   The mask of text cores in the preview, its components, and the direction of the text in radians
 *   clockwise.
 */
export async function detectOrientedText(photo, ocr) {
  const horizontal = await chooseDirection(await detectLines(photo.preview, 0, ocr), photo, ocr);
  if (horizontal.fraction >= MIN_HORIZONTAL_FRACTION && horizontal.score >= LEGIBLE_SCORE / 3) {
    return horizontal;
  }
  const verticalLines = await detectLines(photo.preview, QUARTER_TURN, ocr);
  const vertical = await chooseDirection(verticalLines, photo, ocr);
  const getSupport = ({ score, fraction }) => Math.min(score, 0.8 * LEGIBLE_SCORE) ** 3 * fraction;
  return getSupport(vertical) > HORIZONTAL_PREFERENCE * getSupport(horizontal)
    ? vertical
    : horizontal;
}
