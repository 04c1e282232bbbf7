import { getDistance } from "./box.js";

// In pixels: about two lines of text.
const BAND_HEIGHT = 32;

const getBandIndex = (y) => Math.max(0, Math.floor(y / BAND_HEIGHT));

function findInBands(bands, box) {
  const matches = [];
  const firstIndex = getBandIndex(box.top);
  const lastIndex = Math.min(bands.length - 1, getBandIndex(box.bottom));
  for (let index = firstIndex; index <= lastIndex; index++) {
    for (const item of bands[index] ?? []) {
      if (item.box.right < box.left || item.box.left > box.right) continue;
      const isFirstVisit = index === Math.max(firstIndex, getBandIndex(item.box.top));
      if (isFirstVisit && getDistance(item.box, box) <= 0) matches.push(item);
    }
  }
  return matches;
}

/**
 * Indexes items by their `box`, so that neighbour searches do not visit the whole page.
 *
 * @returns {(box: import("../pageContent.js").Box) => object[]} Finds the items that touch a box.
 */
export function createBoxIndex(items) {
  const bands = [];
  for (const item of items) {
    for (let index = getBandIndex(item.box.top); index <= getBandIndex(item.box.bottom); index++) {
      (bands[index] ??= []).push(item);
    }
  }
  // Unlike a closure, a bound function is not compiled again for each page.
  return findInBands.bind(null, bands);
}

/**
 * Partitions items into connected groups. Two items are linked if the second one touches
 * `getSearchBox(first)` and `isLinked(first, second)` holds.
 */
export function groupNeighbors(items, getSearchBox, isLinked = () => true) {
  const findItems = createBoxIndex(items);
  const groups = new Map(items.map((item) => [item, [item]]));
  for (const item of items) {
    for (const neighbor of findItems(getSearchBox(item))) {
      const [first, second] = [groups.get(item), groups.get(neighbor)];
      if (first === second || !isLinked(item, neighbor)) continue;
      const [larger, smaller] = first.length >= second.length ? [first, second] : [second, first];
      for (const member of smaller) {
        larger.push(member);
        groups.set(member, larger);
      }
    }
  }
  return [...new Set(groups.values())];
}
