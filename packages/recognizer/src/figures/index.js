import {
  containsPoint,
  expandBox,
  getArea,
  getCenter,
  getHeight,
  getOverlapArea,
  getWidth,
  uniteBoxes,
} from "../image/box.js";
import { groupNeighbors } from "../image/boxIndex.js";
import { encodeJpeg } from "../image/codec.js";
import { clipBox } from "../image/raster.js";
import { getSum } from "../image/statistics.js";
import { excludeItems } from "../layout/sequences.js";
import { getRulingBoxes } from "../rulings/lines.js";
import { findPlotAreas } from "./chartAxes.js";
import { findBars, findHatching } from "./linePatterns.js";
import {
  containsTable,
  findDrawnLabels,
  findScatteredInk,
  getLabels,
  includeLabels,
} from "./labels.js";
import { findLogos } from "./logos.js";

/** @typedef {import("../pageContent.js").Box} Box */

// In text heights.
const MIN_FIGURE_SIZE = 2;
const MAX_PART_GAP = 1.5;
// Smaller pictures are logos, and the text beside them is not their label.
const MIN_CHART_SIZE = 7;
// Legible text covers at most this fraction of a figure, and about twice as much of a table.
const MAX_TEXT_COVERAGE = 0.18;
// A drawing that fills less of a frame is an illustration in a box of text.
const MIN_FRAME_COVERAGE = 0.15;
const MAX_CROP_SIDE = 1000;

const getShortSide = (box) => Math.min(getWidth(box), getHeight(box));

function overlapsPartly(first, second) {
  const area = getOverlapArea(first, second);
  return area > 0 && area < 0.85 * Math.min(getArea(first), getArea(second));
}

/** Groups of the boxes that are at most `maxGap` apart. */
function clusterBoxes(boxes, maxGap) {
  const groups = groupNeighbors(
    boxes.map((box) => ({ box })),
    ({ box }) => expandBox(box, maxGap),
  );
  return groups.map((group) => group.map(({ box }) => box));
}

/** Connected rulings, from the smallest box to the largest. A grid has rows and columns. */
function findFrames(rulingBoxes, textHeight) {
  return clusterBoxes(rulingBoxes, textHeight / 3)
    .map((lines) => {
      const box = uniteBoxes(lines);
      const countSpanning = (getSize) =>
        lines.filter((line) => getSize(line) > 0.85 * getSize(box)).length;
      const spanningCount = Math.min(countSpanning(getWidth), countSpanning(getHeight));
      return { box, isClosed: spanningCount >= 2, isGrid: spanningCount >= 3 };
    })
    .filter(({ box }) => getShortSide(box) > textHeight)
    .sort((first, second) => getArea(first.box) - getArea(second.box));
}

function selectLabelsOutside(labels, frames) {
  const outerLabels = [];
  for (const label of labels) {
    const center = getCenter(label.box);
    if (!frames.some(({ box }) => containsPoint(box, center))) outerLabels.push(label);
  }
  return outerLabels;
}

/**
 * Finds charts, photos, logos and signatures. Words and rulings inside the boxes belong to the figures.
 *
 * @param {import("../pageContent.js").PageContent} content
 * @returns {Box[]}
 */
export function detectFigures(content) {
  const { words, rulings, drawings, textHeight } = content;
  const rulingBoxes = getRulingBoxes(rulings, ({ kind }) => kind !== "paper");
  const frames = findFrames(rulingBoxes, textHeight);
  const labels = getLabels(words);
  const freeLabels = selectLabelsOutside(
    labels,
    frames.filter(({ isGrid }) => isGrid),
  );
  const drawnLabels = findDrawnLabels(freeLabels, textHeight);
  const legibleLabels = labels.filter((label) => label.isLegible && !drawnLabels.includes(label));
  // Without text, this is a photo of something else than a page.
  if (!legibleLabels.some(({ text }) => text.length > 2)) return [];
  const hasLittleText = (box) =>
    getSum(legibleLabels.map((label) => getOverlapArea(label.box, box))) <=
    MAX_TEXT_COVERAGE * getArea(box);

  // A stamp or a watermark that reaches into a ruled table must not take the text of its cells.
  const cellLabels = excludeItems(legibleLabels, freeLabels);
  const coversCells = (box) =>
    frames.some((frame) => frame.isGrid && overlapsPartly(frame.box, box)) &&
    cellLabels.some((label) => containsPoint(box, getCenter(label.box)));

  const graphics = [...rulingBoxes, ...drawings];
  const parts = [
    ...drawings,
    ...findHatching(rulings, textHeight),
    ...findScatteredInk(freeLabels, rulingBoxes, textHeight),
    ...findLogos(labels, graphics, textHeight),
    ...drawnLabels.map(({ box }) => box),
  ];
  const pictures = clusterBoxes(parts.filter(hasLittleText), MAX_PART_GAP * textHeight)
    .map(uniteBoxes)
    .filter((box) => getShortSide(box) >= MIN_FIGURE_SIZE * textHeight)
    .filter((box) => hasLittleText(box) && !containsTable(box, legibleLabels) && !coversCells(box));
  const plots = [
    ...findPlotAreas(labels, graphics, textHeight),
    ...findBars(content, legibleLabels).filter(hasLittleText),
  ];

  function completeFigure(box) {
    const isPlot = plots.includes(box);
    // From the inside out: the axes around the bars, then the frame around the axes.
    let figure = box;
    let isFramed = false;
    for (const frame of frames.filter(({ isGrid }) => isPlot || !isGrid)) {
      const contents = [
        figure,
        ...pictures.filter((other) => containsPoint(frame.box, getCenter(other))),
      ];
      const isOwnFrame =
        getOverlapArea(frame.box, figure) > 0 &&
        getOverlapArea(frame.box, uniteBoxes(contents)) >= MIN_FRAME_COVERAGE * getArea(frame.box);
      const union = uniteBoxes([frame.box, figure]);
      if (!isOwnFrame || !hasLittleText(union)) continue;
      figure = union;
      isFramed = frame.isClosed && getArea(frame.box) > 0.98 * getArea(figure);
    }
    const isChart = isPlot || getShortSide(figure) >= MIN_CHART_SIZE * textHeight;
    return isChart ? includeLabels(figure, freeLabels, textHeight, isFramed) : figure;
  }

  const figures = [...plots, ...pictures].map(completeFigure);
  return clusterBoxes(figures, 0).map((boxes) => clipBox(expandBox(uniteBoxes(boxes), 3), content));
}

/** @returns {Promise<{jpegBase64: string, width: number, height: number}>} The upright crop. */
export async function cropFigure(content, box) {
  const scale = Math.min(1, MAX_CROP_SIDE / Math.max(getWidth(box), getHeight(box)));
  const raster = content.cropColor(box, scale);
  const jpeg = await encodeJpeg(raster);
  return { jpegBase64: jpeg.toString("base64"), width: raster.width, height: raster.height };
}
