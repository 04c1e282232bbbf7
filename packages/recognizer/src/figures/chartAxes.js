import {
  expandBox,
  getCenterX,
  getCenterY,
  getHeight,
  getOverlapX,
  getOverlapY,
  getWidth,
  uniteBoxes,
} from "../image/box.js";
import { createBoxIndex } from "../image/boxIndex.js";
import { findMaximum, getFraction, sortBy } from "../image/statistics.js";
import { groupConsecutive } from "../layout/sequences.js";

const MIN_TICK_COUNT = 4;
// In text heights.
const MAX_TICK_SPACING = 12;
const MAX_AXIS_DISTANCE = 2;
const MAX_BAR_WIDTH = 7;

function parseTick(text) {
  const digits = text
    .replace(/[\s%$€£kKM]|,(?=\d{3})|[-–—]$/g, "")
    .replace(",", ".")
    .replace(/[oO]/g, "0");
  return /^-?\d+(\.\d+)?$/.test(digits) ? Number(digits) : NaN;
}

function listTicks(label) {
  // Close ticks are read as one label.
  const isOneTick = label.words.length <= 3 && !Number.isNaN(parseTick(label.text));
  const ticks = [];
  for (const { box, text } of isOneTick ? [label] : label.words) {
    const value = parseTick(text);
    if (!Number.isNaN(value)) ticks.push({ box, value });
  }
  return ticks;
}

const getUpwardPosition = (box) => -getCenterY(box);
const getBoxAbove = (distance, box) => ({ ...box, top: box.top - distance });

function getBoxToRight(distance, box) {
  return { ...expandBox(box, 0, -0.4 * getHeight(box)), right: box.right + distance };
}

/** Runs of evenly spaced labels whose values rise in equal steps toward `getSearchBox`. */
function findScales(ticks, getSearchBox, getPosition) {
  const findTicks = createBoxIndex(ticks);
  const successors = new Map(
    ticks.map((tick) => [
      tick,
      findMaximum(
        findTicks(getSearchBox(tick.box)).filter(
          ({ box }) => getPosition(box) > getPosition(tick.box),
        ),
        ({ box }) => -getPosition(box),
      ),
    ]),
  );
  const scales = [];
  const usedTicks = new Set();
  for (const first of sortBy(ticks, ({ box }) => getPosition(box))) {
    const second = successors.get(first);
    if (!second || usedTicks.has(first)) continue;
    const step = second.value - first.value;
    if (step <= 0) continue;
    const spacing = getPosition(second.box) - getPosition(first.box);
    const scale = [first];
    for (let next = second; next; next = successors.get(next)) {
      const last = scale.at(-1);
      const isRegular =
        Math.abs((next.value - last.value) / step - 1) < 0.01 &&
        Math.abs((getPosition(next.box) - getPosition(last.box)) / spacing - 1) < 0.15;
      if (!isRegular) break;
      scale.push(next);
    }
    if (scale.length < MIN_TICK_COUNT) continue;
    scales.push(scale);
    for (const tick of scale) usedTicks.add(tick);
  }
  return scales;
}

/** The lines that are level with a tick, from the axis across the bars that interrupt them. */
function followGridLine(tickBox, graphics, textHeight) {
  const levelLines = graphics.filter(
    (box) =>
      getHeight(box) < 0.3 * textHeight &&
      Math.abs(getCenterY(box) - getCenterY(tickBox)) < 0.25 * getHeight(tickBox) &&
      box.left > getCenterX(tickBox),
  );
  const [run] = groupConsecutive(
    [tickBox, ...sortBy(levelLines, ({ left }) => left)],
    (box, boxes) => box.left - boxes.at(-1).right < MAX_BAR_WIDTH * textHeight,
  );
  return run.slice(1);
}

/**
 * Finds the plot areas of charts by their value axis. Unlike the numbered rows or columns of a
 * table, the labels of an axis have grid lines, or no text, in line with them.
 *
 * @param {import("./labels.js").Label[]} labels
 * @param {import("../pageContent.js").Box[]} graphics Rulings and drawings.
 */
export function findPlotAreas(labels, graphics, textHeight) {
  const ticks = labels.flatMap(listTicks);
  const findLabels = createBoxIndex(labels.filter(({ isLegible }) => isLegible));
  const spacing = MAX_TICK_SPACING * textHeight;
  const reach = MAX_AXIS_DISTANCE * textHeight;

  const besideVerticalAxes = findScales(
    ticks,
    getBoxAbove.bind(null, spacing),
    getUpwardPosition,
  ).map((scale) => {
    const axis = uniteBoxes(scale.map(({ box }) => box));
    const lines = graphics.filter(
      (box) =>
        Math.abs(box.left - axis.right) < reach &&
        box.left > getCenterX(axis) &&
        getOverlapY(box, axis) > 0,
    );
    const gridLines = scale.map(({ box }) => followGridLine(box, graphics, textHeight));
    const hasGrid = getFraction(gridLines, (pieces) => pieces.length > 0) > 0.7;
    const area = uniteBoxes([axis, ...lines, ...gridLines.flat()]);
    const getTrack = (box) => ({
      ...expandBox(box, 0, -0.4 * getHeight(box)),
      left: axis.right + 1,
      right: area.right - 1,
    });
    return { scale, area, getTrack, hasGrid };
  });
  const aboveHorizontalAxes = findScales(ticks, getBoxToRight.bind(null, spacing), getCenterX).map(
    (scale) => {
      const axis = uniteBoxes(scale.map(({ box }) => box));
      const lines = graphics.filter(
        (box) =>
          Math.abs(box.bottom - axis.top) < reach &&
          box.bottom < getCenterY(axis) &&
          getOverlapX(box, axis) > -reach,
      );
      const area = uniteBoxes([axis, ...lines]);
      const getTrack = (box) => ({
        ...expandBox(box, -0.45 * getWidth(box), 0),
        top: area.top + 1,
        bottom: axis.top - 1,
      });
      return { scale, area, getTrack };
    },
  );

  return [...besideVerticalAxes, ...aboveHorizontalAxes]
    .filter(
      ({ scale, area, getTrack, hasGrid }) =>
        Math.min(getWidth(area), getHeight(area)) > 3 * reach &&
        (hasGrid || getFraction(scale, ({ box }) => findLabels(getTrack(box)).length > 0) <= 0.6),
    )
    .map(({ area }) => area);
}
