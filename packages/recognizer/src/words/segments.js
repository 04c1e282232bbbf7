import {
  expandBox,
  getCenterY,
  getCorners,
  getHeight,
  getOverlapX,
  getOverlapY,
  getWidth,
} from "../image/box.js";
import { groupNeighbors } from "../image/boxIndex.js";
import { attachMarks } from "./attachment.js";
import { createGroup, mergeGroups, removeComponents } from "./inkGroups.js";
import { addLineMetrics } from "./lineMetrics.js";
import { MAX_DOT_SIZE, removeLeaders, splitAtGaps, splitRows } from "./splitting.js";

/**
 * An InkGroup that is read as one crop: part of one line, between column gaps and rulings.
 *
 * @typedef {import("./inkGroups.js").InkGroup & {fontSize: number, slope: number,
 *   isTurned?: boolean, lineBox: import("../pageContent.js").Box}} Segment
 */

// All in text heights.
const MAX_JOINED_GAP = 0.55;
const MAX_SPECK_SIZE = 0.2;
const MAX_COLON_GAP = 0.4;
const MIN_LETTER_HEIGHT = 0.33;
const MAX_DASH_WIDTH = 3;
// Undetected ink beyond these sizes is a drawing.
const MAX_LETTER_HEIGHT = 2.5;
const MAX_LETTER_WIDTH = 8;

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

function isSpeck({ box }, textHeight) {
  return Math.max(getWidth(box), getHeight(box)) < MAX_SPECK_SIZE * textHeight;
}

/** One group for each component, except that the two dots of a colon share one. */
function groupLooseInk(components, textHeight) {
  const isDot = ({ box }) => Math.max(getWidth(box), getHeight(box)) <= MAX_DOT_SIZE * textHeight;
  const stacks = groupNeighbors(
    components,
    ({ box }) => expandBox(box, -0.5, MAX_COLON_GAP * textHeight),
    (first, second) => isDot(first) && isDot(second),
  );
  return stacks
    .flatMap((stack) => (stack.length === 2 ? [stack] : stack.map((item) => [item])))
    .map((items) => createGroup(items, false));
}

/** Whether ink on its own has the size of text, a dash or a colon, unlike specks or a line. */
function isCharacterSized({ box, components }, textHeight) {
  const [width, height] = [getWidth(box) / textHeight, getHeight(box) / textHeight];
  const isColon = components.length === 2 && width < MAX_SPECK_SIZE;
  if (components.every((item) => isSpeck(item, textHeight)) && !isColon) return false;
  return height >= MIN_LETTER_HEIGHT || (width >= 1.3 * height && width <= MAX_DASH_WIDTH);
}

/**
 * Divides the ink of a page into segments of text. The detector says where lines are, and the ink
 * gives their exact extent and all that the detector missed.
 *
 * @param {import("./assignment.js").AssignedInk} ink
 * @param {Set<object>} turnedComponents The ink to leave out.
 * @param {import("../rectification/index.js").RectifiedPage} page
 * @returns {{segments: Segment[], drawings: import("../image/components.js").Component[]}}
 */
export function findSegments(ink, turnedComponents, page, rulingTests) {
  const { textHeight, isOnPaper } = page;
  const { isRemnant, isSeparated, splitAtRulings } = rulingTests;
  const detectedGroups = ink.groups
    .flatMap((group) => removeComponents(group, turnedComponents))
    .flatMap(splitAtRulings)
    .flatMap((group) => splitRows(group, textHeight))
    .filter((group) => !group.components.every(isRemnant));
  const marks = ink.undetectedComponents.filter(
    (component) => !turnedComponents.has(component) && !isRemnant(component),
  );
  const inner = attachMarks(detectedGroups, marks, textHeight, isSeparated);
  // A core can end two characters early, before the last letter and its full stop.
  const attached = attachMarks(inner.groups, inner.remainingComponents, textHeight, isSeparated);
  const looseInk = attached.remainingComponents.filter(({ box }) =>
    getCorners(expandBox(box, 3)).every((corner) => isOnPaper(...corner)),
  );
  const isDrawing = ({ box }) =>
    getHeight(box) > MAX_LETTER_HEIGHT * textHeight ||
    getWidth(box) > MAX_LETTER_WIDTH * textHeight;
  const undetectedGroups = groupLooseInk(
    looseInk.filter((item) => !isDrawing(item)),
    textHeight,
  );
  const groups = joinGroups([...attached.groups, ...undetectedGroups], textHeight, isSeparated)
    .flatMap((group) => removeLeaders(group, textHeight))
    .flatMap((group) => splitAtGaps(group, textHeight))
    .filter((group) => isCharacterSized(group, textHeight));
  return {
    segments: addLineMetrics(groups, textHeight),
    drawings: looseInk.filter(isDrawing),
  };
}
