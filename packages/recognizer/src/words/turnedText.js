import {
  expandBox,
  getCenterX,
  getHeight,
  getItemHeight,
  getOverlapX,
  getWidth,
} from "../image/box.js";
import { createBoxIndex, groupNeighbors } from "../image/boxIndex.js";
import { getSum } from "../image/statistics.js";
import { createGroup, listComponents, mergeGroups } from "./inkGroups.js";
import { isSeparated, removeRemnants } from "./rulingContacts.js";

// All in text heights. Letters are closer than rows are.
const MAX_LETTER_GAP = 0.22;
const MAX_WORD_GAP = 0.6;
const MIN_LENGTH = 1.3;
const MIN_THICKNESS = 0.4;
const MAX_THICKNESS = 1.8;

const getTotalHeight = (items) => getSum(items.map(getItemHeight));

const createStack = (letters) => createGroup(letters, true);

function isStacked({ box: first }, { box: second }) {
  return getOverlapX(first, second) >= 0.6 * Math.min(getWidth(first), getWidth(second));
}

/** An upright digit is taller than wide; a turned letter is not, and fused ones are much taller. */
function isUprightShaped({ box }, textHeight) {
  return getHeight(box) > 1.15 * getWidth(box) && getHeight(box) < 1.25 * textHeight;
}

/** The detector may also take a row of turned headers for one line of large text. */
function isLevelLine({ box }, textHeight) {
  return getWidth(box) > (getHeight(box) < 1.6 * textHeight ? 2 : 12) * getHeight(box);
}

function createTurnedSegment(group) {
  return {
    ...group,
    isTurned: true,
    slope: 0,
    fontSize: 1.15 * getWidth(group.box),
    lineBox: group.box,
  };
}

/** Whether a letter has another one beside it, beyond the columns of `stackBox`. */
function hasNeighborBeside({ box }, stackBox, findComponents, textHeight) {
  const reach = MAX_LETTER_GAP * Math.max(textHeight, getHeight(box));
  return findComponents(expandBox(box, reach, -1)).some(
    (other) =>
      getHeight(other.box) > 0.3 * getHeight(box) &&
      getWidth(other.box) > 2 &&
      (getCenterX(other.box) < stackBox.left || getCenterX(other.box) > stackBox.right),
  );
}

/** The fraction of a stack's height that the letters which satisfy `predicate` make up. */
function getHeightShare({ components }, predicate) {
  return getTotalHeight(components.filter(predicate)) / getTotalHeight(components);
}

function isWordShaped(stack, textHeight) {
  const { box } = stack;
  return (
    getHeight(box) >= Math.max(MIN_LENGTH * textHeight, 1.6 * getWidth(box)) &&
    getWidth(box) >= MIN_THICKNESS * textHeight &&
    getWidth(box) <= MAX_THICKNESS * textHeight &&
    getHeightShare(stack, (letter) => isUprightShaped(letter, textHeight)) < 0.6
  );
}

function selectTurnedWords(stacks, { groups, undetectedComponents }, textHeight) {
  const candidates = [];
  for (const stack of stacks) if (isWordShaped(stack, textHeight)) candidates.push(stack);
  if (candidates.length === 0) return [];
  const findComponents = createBoxIndex([...listComponents(groups), ...undetectedComponents]);
  return candidates.filter(
    (stack) =>
      getHeightShare(stack, (letter) =>
        hasNeighborBeside(letter, stack.box, findComponents, textHeight),
      ) < 0.35,
  );
}

function isInTrack(box, tracks) {
  for (const track of tracks) if (getOverlapX(track, box) >= getWidth(box)) return true;
  return false;
}

/** The stacks in line with `words`. Words too short to show their direction continue those. */
function selectAlignedStacks(stacks, words, textHeight) {
  const tracks = words.map(({ box }) => expandBox(box, 0.3 * textHeight));
  return stacks.filter(({ box }) => isInTrack(box, tracks));
}

const getStackingBox = (maxGap, { box }) => expandBox(box, 0, maxGap);
const isNarrow = (textHeight, { box }) => getWidth(box) <= MAX_THICKNESS * textHeight;

/** Groups the items that are at most `maxGap` pixels above each other. */
function stackItems(items, maxGap, rulingIndex) {
  return groupNeighbors(
    items,
    getStackingBox.bind(null, maxGap),
    (first, second) => isStacked(first, second) && !isSeparated(first.box, second.box, rulingIndex),
  );
}

/**
 * Finds text that is turned by 90°, as in narrow header cells. The detector marks it poorly, so
 * this goes by the ink: letters whose nearest neighbours are above and below them, not beside them.
 *
 * @param {import("./assignment.js").AssignedInk} ink
 * @returns {import("./segments.js").Segment[]} Candidates, which only a reading can confirm.
 */
export function findTurnedSegments(ink, textHeight, rulingIndex) {
  const groups = [];
  for (const group of ink.groups) if (!isLevelLine(group, textHeight)) groups.push(group);
  const narrowComponents = [...listComponents(groups), ...ink.undetectedComponents].filter(
    isNarrow.bind(null, textHeight),
  );
  const letters = removeRemnants(narrowComponents, rulingIndex);
  const stacks = stackItems(letters, MAX_LETTER_GAP * textHeight, rulingIndex).map(createStack);
  const words = selectTurnedWords(stacks, ink, textHeight);
  if (words.length === 0) return [];
  const continuations = selectAlignedStacks(stacks, words, textHeight);
  return stackItems(continuations, MAX_WORD_GAP * textHeight, rulingIndex)
    .filter((line) => line.some((stack) => words.includes(stack)))
    .flatMap((line) => {
      const lineWords = line.filter((stack) => words.includes(stack));
      return getTotalHeight(lineWords) >= 0.4 * getTotalHeight(line)
        ? [mergeGroups(line)]
        : lineWords;
    })
    .map(createTurnedSegment);
}
