import { expandBox, getHeight, getOverlapX, getOverlapY, getWidth } from "../image/box.js";
import { createBoxIndex } from "../image/boxIndex.js";
import { addToGroup } from "../image/statistics.js";
import { createGroup } from "./inkGroups.js";
import { isSeparated } from "./rulingContacts.js";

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

/**
 * The distance to a group's nearest component, in which a vertical gap counts twice. So does the
 * distance to its line, since the dot of an i can be nearer to a descender than to its own stem.
 */
function getGap(group, box) {
  let gap = Infinity;
  for (const other of group.components) {
    const gapX = Math.min(0, getOverlapX(other.box, box));
    const gapY = Math.min(0, getOverlapY(other.box, box));
    gap = Math.min(gap, Math.sqrt(gapX * gapX + 4 * gapY * gapY));
  }
  return gap + 2 * (getHeight(box) - getOverlapY(group.box, box));
}

function indexGroups(groups, textHeight) {
  const items = [];
  for (const group of groups) {
    const reach = Math.max(textHeight, getHeight(group.box)) / 2;
    items.push({ group, box: expandBox(group.box, reach) });
  }
  return createBoxIndex(items);
}

/** The nearest of the groups that `box` can be a mark of; undefined without any. */
function findNearestGroup(box, findGroups, textHeight, rulingIndex) {
  let nearest;
  for (const { group } of findGroups(box)) {
    if (!isMarkOfLine(box, group.box, textHeight)) continue;
    if (isSeparated(group.box, box, rulingIndex)) continue;
    if (!nearest || getGap(group, box) < getGap(nearest, box)) nearest = group;
  }
  return nearest;
}

/**
 * Adds to each group the small components around it that no core touches.
 *
 * @returns The extended `groups`, and the `remainingComponents`.
 */
export function attachMarks(groups, components, textHeight, rulingIndex) {
  const findGroups = indexGroups(groups, textHeight);
  const marksByGroup = new Map();
  for (const component of components) {
    const nearest = findNearestGroup(component.box, findGroups, textHeight, rulingIndex);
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
