import {
  containsPoint,
  expandBox,
  getArea,
  getCenter,
  getDistance,
  getHeight,
  getOverlapArea,
  getOverlapX,
  getWidth,
  uniteBoxes,
} from "../image/box.js";
import { groupNeighbors } from "../image/boxIndex.js";
import { encodeJpeg } from "../image/codec.js";
import { clipBox } from "../image/raster.js";
import { getSum, groupBy } from "../image/statistics.js";
import { getRulingBoxes } from "../rulings/lines.js";
import { findPlotAreas } from "./chartAxes.js";

/** @typedef {import("../pageContent.js").Box} Box */

// In text heights.
const MIN_FIGURE_SIZE = 2;
const MAX_PART_GAP = 1.5;
const MAX_LABEL_GAP = 1.1;
const MAX_LABEL_OVERHANG = 9;
// Legible text covers at most this fraction of a figure, and about twice as much of a table.
const MAX_TEXT_COVERAGE = 0.14;
// A drawing that fills less of a frame is an illustration in a box of text.
const MIN_FRAME_COVERAGE = 0.15;
const MAX_CROP_SIDE = 1000;
const CAPTION_PATTERN = /^(fig|chart|graph|gr[aá]fico|abb|tab|source|quelle|fuente|fonte|note)/i;

function getLabels(words) {
  return Array.from(groupBy(words, ({ segmentIndex }) => segmentIndex).values(), (items) => ({
    text: items.map(({ text }) => text).join(" "),
    box: uniteBoxes(items.map(({ box }) => box)),
    isLegible: items.some(
      ({ text, confidence, isDetected }) =>
        isDetected && confidence > 0.5 && /[\p{L}\p{N}]/u.test(text),
    ),
  }));
}

/** Groups of the boxes that are at most `maxGap` apart. */
function clusterBoxes(boxes, maxGap) {
  const groups = groupNeighbors(
    boxes.map((box) => ({ box })),
    ({ box }) => expandBox(box, maxGap),
  );
  return groups.map((group) => group.map(({ box }) => box));
}

/** Connected rulings, and whether they divide their box into rows and columns. */
function findFrames(rulingBoxes, textHeight) {
  return clusterBoxes(rulingBoxes, textHeight / 3).map((lines) => {
    const box = uniteBoxes(lines);
    const countSpanning = (getSize) =>
      lines.filter((line) => getSize(line) > 0.85 * getSize(box)).length;
    return { box, isGrid: countSpanning(getWidth) >= 3 && countSpanning(getHeight) >= 3 };
  });
}

/** Extends a figure over its tick labels, axis titles and legend, but not its caption. */
function includeLabels(figure, labels, textHeight) {
  const limit = expandBox(figure, MAX_LABEL_OVERHANG * textHeight, 0);
  const candidates = labels.filter(
    ({ text, box }) =>
      !CAPTION_PATTERN.test(text) &&
      getOverlapX(box, limit) >= getWidth(box) &&
      getWidth(box) < Math.min(0.6 * getWidth(figure), 2 * MAX_LABEL_OVERHANG * textHeight),
  );
  const includeNearest = (box) =>
    uniteBoxes([
      box,
      ...candidates
        .map((label) => label.box)
        .filter((other) => getDistance(other, box) < MAX_LABEL_GAP * textHeight),
    ]);
  return includeNearest(includeNearest(figure));
}

/**
 * Finds charts, photos, logos and signatures. Words and rulings inside the boxes belong to the figures.
 *
 * @param {import("../pageContent.js").PageContent} content
 * @returns {Box[]}
 */
export function detectFigures(content) {
  const { words, rulings, drawings, textHeight } = content;
  const labels = getLabels(words);
  const rulingBoxes = getRulingBoxes(rulings, ({ kind }) => kind !== "paper");
  const frames = findFrames(rulingBoxes, textHeight);
  const hasLittleText = (box) =>
    getSum(labels.map((label) => (label.isLegible ? getOverlapArea(label.box, box) : 0))) <=
    MAX_TEXT_COVERAGE * getArea(box);
  const freeLabels = labels.filter(
    (label) =>
      !frames.some(({ box, isGrid }) => isGrid && containsPoint(box, getCenter(label.box))),
  );

  function completeFigure(box, isPlot) {
    const ownFrames = frames.filter(
      (frame) =>
        (isPlot || !frame.isGrid) &&
        getOverlapArea(frame.box, box) >= MIN_FRAME_COVERAGE * getArea(frame.box) &&
        hasLittleText(uniteBoxes([frame.box, box])),
    );
    const figure = uniteBoxes([box, ...ownFrames.map((frame) => frame.box)]);
    const isEnclosed = ownFrames.some((frame) => getArea(frame.box) > 0.98 * getArea(figure));
    const isLogo = Math.min(getWidth(figure), getHeight(figure)) < 4 * MIN_FIGURE_SIZE * textHeight;
    return isEnclosed || (isLogo && !isPlot)
      ? figure
      : includeLabels(figure, freeLabels, textHeight);
  }

  const plots = findPlotAreas(labels, [...rulingBoxes, ...drawings], textHeight);
  const pictures = clusterBoxes(drawings.filter(hasLittleText), MAX_PART_GAP * textHeight)
    .map(uniteBoxes)
    .filter((box) => Math.min(getWidth(box), getHeight(box)) >= MIN_FIGURE_SIZE * textHeight)
    .filter(hasLittleText);
  const figures = [
    ...plots.map((box) => completeFigure(box, true)),
    ...pictures.map((box) => completeFigure(box, false)),
  ];
  return clusterBoxes(figures, 0).map((boxes) => clipBox(expandBox(uniteBoxes(boxes), 3), content));
}

/** @returns {Promise<{jpegBase64: string, width: number, height: number}>} The upright crop. */
export async function cropFigure(content, box) {
  const scale = Math.min(1, MAX_CROP_SIDE / Math.max(getWidth(box), getHeight(box)));
  const raster = content.cropColor(box, scale);
  const jpeg = await encodeJpeg(raster);
  return { jpegBase64: jpeg.toString("base64"), width: raster.width, height: raster.height };
}
