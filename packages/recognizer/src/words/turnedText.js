import { expandBox, getCenterX, getHeight, getOverlapX, getWidth } from "../image/box.js";
import { createBoxIndex, groupNeighbors } from "../image/boxIndex.js";
import { getSum } from "../image/statistics.js";
import { createGroup, mergeGroups } from "./inkGroups.js";

// All in text heights. Letters are closer than rows are.
const MAX_LETTER_GAP = 0.22;
const MAX_WORD_GAP = 0.6;
const MIN_LENGTH = 1.3;
const MIN_THICKNESS = 0.4;
const MAX_THICKNESS = 1.8;

const getTotalHeight = (items) => getSum(items.map(({ box }) => getHeight(box)));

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

/**
 * Finds text that is turned by 90°, as in narrow header cells. The detector marks it poorly, so
 * this goes by the ink: letters whose nearest neighbours are above and below them, not beside them.
 *
 * @param {import("./assignment.js").AssignedInk} ink
 * @returns {import("./segments.js").Segment[]} Candidates, which only a reading can confirm.
 */
export function findTurnedSegments({ groups, undetectedComponents }, textHeight, rulingTests) {
  const { isRemnant, isSeparated } = rulingTests;
  const listComponents = (items) => [
    ...items.flatMap(({ components }) => components),
    ...undetectedComponents,
  ];
  const findComponents = createBoxIndex(listComponents(groups));
  const stackItems = (items, maxGap) =>
    groupNeighbors(
      items,
      ({ box }) => expandBox(box, 0, maxGap * textHeight),
      (first, second) => isStacked(first, second) && !isSeparated(first.box, second.box),
    );

  function isTurnedWord({ components, box }) {
    const hasNeighborBeside = (letter) =>
      findComponents(
        expandBox(letter.box, MAX_LETTER_GAP * Math.max(textHeight, getHeight(letter.box)), -1),
      ).some(
        (other) =>
          getHeight(other.box) > 0.3 * getHeight(letter.box) &&
          getWidth(other.box) > 2 &&
          (getCenterX(other.box) < box.left || getCenterX(other.box) > box.right),
      );
    const getShare = (predicate) =>
      getTotalHeight(components.filter(predicate)) / getTotalHeight(components);
    return (
      getHeight(box) >= Math.max(MIN_LENGTH * textHeight, 1.6 * getWidth(box)) &&
      getWidth(box) >= MIN_THICKNESS * textHeight &&
      getWidth(box) <= MAX_THICKNESS * textHeight &&
      getShare((letter) => isUprightShaped(letter, textHeight)) < 0.6 &&
      getShare(hasNeighborBeside) < 0.35
    );
  }

  const letters = listComponents(groups.filter((group) => !isLevelLine(group, textHeight))).filter(
    (letter) => getWidth(letter.box) <= MAX_THICKNESS * textHeight && !isRemnant(letter),
  );
  const stacks = stackItems(letters, MAX_LETTER_GAP).map(createStack);
  const words = stacks.filter(isTurnedWord);
  if (words.length === 0) return [];
  // Words that are too short to show their direction continue those that do.
  const continuations = stacks.filter(({ box }) =>
    words.some((word) => getOverlapX(expandBox(word.box, 0.3 * textHeight), box) >= getWidth(box)),
  );
  return stackItems(continuations, MAX_WORD_GAP)
    .filter((line) => line.some((stack) => words.includes(stack)))
    .flatMap((line) => {
      const lineWords = line.filter((stack) => words.includes(stack));
      return getTotalHeight(lineWords) >= 0.4 * getTotalHeight(line)
        ? [mergeGroups(line)]
        : lineWords;
    })
    .map(createTurnedSegment);
}
