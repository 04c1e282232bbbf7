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
import { hasOnlyRemnants, isSeparated, removeRemnants, splitAtRulings } from "./rulingContacts.js";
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

function isContinuation({ box: first }, { box: second }, textHeight) {
  const smaller = getHeight(first) < getHeight(second) ? first : second;
  const larger = smaller === first ? second : first;
  const isPunctuation = getWidth(smaller) < 1.5 * getHeight(larger);
  return (
    getOverlapY(first, second) >= 0.6 * getHeight(smaller) &&
    Math.abs(getCenterY(first) - getCenterY(second)) <= 0.4 * getHeight(larger) + 1 &&
    (getHeight(larger) < 1.8 * Math.max(getHeight(smaller), isPunctuation ? textHeight : 0) ||
      getOverlapX(first, second) >= getWidth(smaller))
  );
}

function getJoiningBox(textHeight, { box }) {
  return expandBox(box, MAX_JOINED_GAP * Math.max(textHeight, getHeight(box)), 0);
}

/** Joins groups that continue each other on a line, such as a number and its undetected sign. */
function joinGroups(groups, textHeight, rulingIndex) {
  return groupNeighbors(
    groups,
    getJoiningBox.bind(null, textHeight),
    (first, second) =>
      isContinuation(first, second, textHeight) && !isSeparated(first.box, second.box, rulingIndex),
  ).map(mergeGroups);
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

/** Cuts the detected groups where they cross a ruling or fuse rows. */
function separateCells(groups, textHeight, rulingIndex) {
  const cells = [];
  for (const group of groups) {
    for (const part of splitAtRulings(group, rulingIndex)) {
      for (const row of splitRows(part, textHeight)) {
        if (!hasOnlyRemnants(row, rulingIndex)) cells.push(row);
      }
    }
  }
  return cells;
}

/** Cuts groups at dot leaders and wide gaps, and keeps the parts that can be text. */
function separatePhrases(groups, textHeight) {
  const phrases = [];
  for (const group of groups) {
    for (const part of removeLeaders(group, textHeight)) {
      for (const phrase of splitAtGaps(part, textHeight)) {
        if (isCharacterSized(phrase, textHeight)) phrases.push(phrase);
      }
    }
  }
  return phrases;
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
export function findSegments(ink, turnedComponents, page, rulingIndex) {
  const { textHeight, isOnPaper } = page;
  const uprightGroups = [];
  for (const group of ink.groups) uprightGroups.push(...removeComponents(group, turnedComponents));
  const detectedGroups = separateCells(uprightGroups, textHeight, rulingIndex);
  const marks = removeRemnants(ink.undetectedComponents, rulingIndex).filter(
    (component) => !turnedComponents.has(component),
  );
  const inner = attachMarks(detectedGroups, marks, textHeight, rulingIndex);
  // A core can end two characters early, before the last letter and its full stop.
  const attached = attachMarks(inner.groups, inner.remainingComponents, textHeight, rulingIndex);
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
  const groups = joinGroups([...attached.groups, ...undetectedGroups], textHeight, rulingIndex);
  return {
    segments: addLineMetrics(separatePhrases(groups, textHeight), textHeight),
    drawings: looseInk.filter(isDrawing),
  };
}
