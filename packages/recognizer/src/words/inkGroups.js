import { getBounds } from "../image/box.js";
import { createComponent } from "../image/components.js";
import { groupBy } from "../image/statistics.js";

/**
 * Ink that is believed to belong to one line of text.
 *
 * @typedef {object} InkGroup
 * @property {import("../image/components.js").Component[]} components
 * @property {import("../pageContent.js").Box} box The extent of the ink.
 * @property {boolean} isDetected Whether the detector saw text in it.
 */

/** @returns {InkGroup} */
export function createGroup(components, isDetected) {
  return { components, box: getBounds(components), isDetected };
}

export function listComponents(groups) {
  // Several times as fast as flatMap.
  const components = [];
  for (const group of groups) for (const component of group.components) components.push(component);
  return components;
}

/** @returns {InkGroup} */
export function mergeGroups(groups) {
  if (groups.length === 1) return groups[0];
  return createGroup(
    listComponents(groups),
    groups.some(({ isDetected }) => isDetected),
  );
}

/** Cuts a component into one per key of its runs, as `[key, component]` pairs. */
export function cutComponent({ runs }, getKey) {
  return Array.from(groupBy(runs, getKey), ([key, part]) => [key, createComponent(part)]);
}

/** Divides a group into one per key of its components. */
export function divideGroup({ components, isDetected }, getKey) {
  return Array.from(groupBy(components, getKey).values(), (part) => createGroup(part, isDetected));
}

/** The group without a Set of components, in a list that is empty if nothing else remains. */
export function removeComponents(group, removedComponents) {
  if (removedComponents.size === 0) return [group];
  const components = group.components.filter((component) => !removedComponents.has(component));
  return components.length > 0 ? [createGroup(components, group.isDetected)] : [];
}
