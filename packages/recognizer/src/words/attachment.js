import { expandBox, getHeight, getOverlapX, getOverlapY, getWidth } from "../image/box.js";
import { createBoxIndex } from "../image/boxIndex.js";
import { addToGroup, findMaximum } from "../image/statistics.js";
import { createGroup } from "./inkGroups.js";

// How far accents, dots and punctuation lie from the rest of their line, in text heights.
const ATTACHMENT_REACH_X = 0.45;
const ATTACHMENT_REACH_Y = 0.3;

function isMarkOfLine(box, lineBox, textHeight) {
  const height = Math.max(getHeight(lineBox), 0.7 * textHeight);
  const overlapY = getOverlapY(lineBox, box);
  const isBeside = overlapY > 0;
  return (
    getHeight(box) - Math.max(0, overlapY) <= 0.4 * height &&
    getWidth(box) <= (isBeside ? 1.2 : 0.95) * height &&
    getOverlapX(lineBox, box) >= (isBeside ? -ATTACHMENT_REACH_X * height : 0) &&
    overlapY >= -ATTACHMENT_REACH_Y * height
  );
}

/** The distance to a group's nearest component, in which a vertical gap counts twice. */
function getGap({ components }, box) {
  let gap = Infinity;
  for (const other of components) {
    const gapX = Math.min(0, getOverlapX(other.box, box));
    const gapY = Math.min(0, getOverlapY(other.box, box));
    gap = Math.min(gap, Math.sqrt(gapX * gapX + 4 * gapY * gapY));
  }
  return gap;
}

/**
 * Adds to each group the small components around it that no core touches.
 *
 * @param {(first: object, second: object) => boolean} isSeparated Whether a ruling lies between boxes.
 * @returns The extended `groups`, and the `remainingComponents`.
 */
export function attachMarks(groups, components, textHeight, isSeparated) {
  const findGroups = createBoxIndex(
    groups.map((group) => ({
      group,
      box: expandBox(group.box, Math.max(textHeight, getHeight(group.box)) / 2),
    })),
  );
  const marksByGroup = new Map();
  for (const component of components) {
    const { box } = component;
    const candidates = [];
    for (const { group } of findGroups(box)) {
      if (isMarkOfLine(box, group.box, textHeight) && !isSeparated(group.box, box)) {
        candidates.push(group);
      }
    }
    const nearest =
      candidates.length > 1
        ? findMaximum(candidates, (group) => -getGap(group, box))
        : candidates[0];
    addToGroup(marksByGroup, nearest, component);
  }
  return {
    groups: groups.map((group) =>
      marksByGroup.has(group)
        ? createGroup([...group.components, ...marksByGroup.get(group)], group.isDetected)
        : group,
    ),
    remainingComponents: marksByGroup.get(undefined) ?? [],
  };
}
