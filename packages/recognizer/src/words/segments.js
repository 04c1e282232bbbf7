import {
  expandBox,
  getCenter,
  getCenterX,
  getCenterY,
  getCorners,
  getBoundingBox,
  getHeight,
  getOverlapX,
  getOverlapY,
  getWidth,
} from "../image/box.js";
import { groupNeighbors } from "../image/boxIndex.js";
import { getMedian } from "../image/statistics.js";
import { createRulingIndex } from "../rulings/lines.js";
import { assignInkToRegions, attachMarks } from "./assignment.js";
import { measureDarkness } from "./ink.js";
import { createGroup, mergeGroups } from "./inkGroups.js";
import { addLineMetrics } from "./lineMetrics.js";
import { findGaps, isTurnedText, removeLeaders, splitAt, splitRows } from "./splitting.js";

/**
 * An InkGroup that is read as one crop: part of one line, between column gaps and rulings.
 *
 * @typedef {import("./inkGroups.js").InkGroup & {fontSize: number, slope: number,
 *   isTurned?: boolean, lineBox: import("../pageContent.js").Box}} Segment
 */

// All in text heights. Wider gaps are cut, because reading blank space takes as long as text.
const MAX_GAP = 1.1;
const MAX_JOINED_GAP = 0.55;
// Undetected ink beyond these sizes is a drawing.
const MAX_LETTER_HEIGHT = 2.5;
const MAX_LETTER_WIDTH = 8;
// Undetected ink that is paler than this fraction of the text is noise, or shows through the sheet.
const MIN_RELATIVE_DARKNESS = 0.35;

/** Returns a test for what erasing leaves along a ruling, or at its end. */
function createRemnantTest(rulings, textHeight) {
  const [findHorizontal, findVertical] = ["horizontal", "vertical"].map((axis) =>
    createRulingIndex(rulings[axis], axis),
  );
  const maxThickness = Math.max(2, 0.16 * textHeight);
  return ({ box }) =>
    (getHeight(box) <= maxThickness &&
      findHorizontal(expandBox(box, textHeight / 2, 1.5)).length > 0) ||
    (getWidth(box) <= maxThickness && findVertical(expandBox(box, 1.5, textHeight / 2)).length > 0);
}

/** Joins groups that continue each other on a line, such as a number and its undetected sign. */
function joinGroups(groups, textHeight, isSeparated) {
  const getReach = (box) => MAX_JOINED_GAP * Math.max(textHeight, getHeight(box));
  function isContinuation({ box: first }, { box: second }) {
    const [smaller, larger] =
      getHeight(first) < getHeight(second) ? [first, second] : [second, first];
    const isPunctuation = getWidth(smaller) < 1.5 * getHeight(larger);
    return (
      getOverlapY(first, second) >= 0.6 * getHeight(smaller) &&
      Math.abs(getCenterY(first) - getCenterY(second)) <= 0.4 * getHeight(larger) + 1 &&
      (getHeight(larger) < 1.8 * Math.max(getHeight(smaller), isPunctuation ? textHeight : 0) ||
        getOverlapX(first, second) >= getWidth(smaller)) &&
      !isSeparated(first, second)
    );
  }
  return groupNeighbors(groups, ({ box }) => expandBox(box, getReach(box), 0), isContinuation).map(
    mergeGroups,
  );
}

/** Whether ink on its own is large enough for a character: a speck is not, but a dash is. */
function isCharacterSized({ box }, textHeight) {
  const [width, height] = [getWidth(box), getHeight(box)];
  return height >= 0.33 * textHeight || (width >= 0.2 * textHeight && width >= 1.3 * height);
}

/**
 * Divides the ink of a page into segments of text. The detector says where lines are, and the ink
 * gives their exact extent and all that the detector missed.
 *
 * @param {import("../rectification/index.js").RectifiedPage} page
 * @returns {{segments: Segment[], drawings: import("../image/components.js").Component[]}}
 */
export function findSegments(components, page, { rulings, textGray }) {
  const { textHeight, isOnPaper } = page;
  const [findHorizontalRulings, findVerticalRulings] = ["horizontal", "vertical"].map((axis) =>
    createRulingIndex(
      rulings[axis].filter(({ kind }) => kind === "stroke" || kind === "fill_edge"),
      axis,
    ),
  );
  function isSeparated(first, second) {
    const between = getBoundingBox([getCenter(first), getCenter(second)]);
    return getOverlapY(first, second) > 0
      ? getOverlapX(first, second) <= 0 && findVerticalRulings(between).length > 0
      : findHorizontalRulings(between).length > 0;
  }
  const splitAtRulings = (group) =>
    splitAt(
      group,
      findVerticalRulings(expandBox(group.box, 0, -0.4 * getHeight(group.box))).map(({ box }) =>
        getCenterX(box),
      ),
    );
  function splitAtGaps(group) {
    const maxGap = MAX_GAP * Math.max(0.8 * textHeight, getHeight(group.box));
    return splitAt(
      group,
      findGaps(group)
        .filter((gap) => getWidth(gap) > maxGap)
        .map(getCenterX),
    );
  }

  const isRemnant = createRemnantTest(rulings, textHeight);
  const assigned = assignInkToRegions(components, page);
  const turnedGroups = assigned.groups.filter((group) => isTurnedText(group, textHeight));
  const detectedGroups = assigned.groups
    .filter((group) => !turnedGroups.includes(group))
    .flatMap(splitAtRulings)
    .flatMap((group) => splitRows(group, textHeight))
    .filter((group) => !isRemnant(group));

  const textDarkness = getMedian(
    detectedGroups.map((group) => measureDarkness(group.components[0], textGray)),
  );
  const undetected = assigned.remainingComponents.filter(
    (component) =>
      measureDarkness(component, textGray) >= MIN_RELATIVE_DARKNESS * (textDarkness ?? 255) &&
      !isRemnant(component) &&
      getCorners(expandBox(component.box, 3)).every((corner) => isOnPaper(...corner)),
  );
  const isDrawing = ({ box }) =>
    getHeight(box) > MAX_LETTER_HEIGHT * textHeight ||
    getWidth(box) > MAX_LETTER_WIDTH * textHeight;
  const letters = undetected.filter((component) => !isDrawing(component));
  const attached = attachMarks(
    [...turnedGroups, ...detectedGroups],
    letters,
    textHeight,
    isSeparated,
  );

  const groups = joinGroups(
    [
      ...attached.groups.slice(turnedGroups.length),
      ...attached.remainingComponents.map((component) => createGroup([component], false)),
    ],
    textHeight,
    isSeparated,
  )
    .flatMap((group) => removeLeaders(group, textHeight))
    .flatMap(splitAtGaps)
    .filter((group) => isCharacterSized(group, textHeight));
  const turnedSegments = attached.groups.slice(0, turnedGroups.length).map((group) => ({
    ...group,
    isTurned: true,
    slope: 0,
    fontSize: 1.1 * getWidth(group.box),
    lineBox: group.box,
  }));
  return {
    segments: [...addLineMetrics(groups, textHeight), ...turnedSegments],
    drawings: undetected.filter(isDrawing),
  };
}
