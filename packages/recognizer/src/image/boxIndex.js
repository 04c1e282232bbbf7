// In pixels: about two lines of text.
const BAND_HEIGHT = 32;

const getBandIndex = (y) => Math.max(0, Math.floor(y / BAND_HEIGHT));

function findInBands(bands, { left, top, right, bottom }) {
  const matches = [];
  const firstIndex = getBandIndex(top);
  const lastIndex = Math.min(bands.length - 1, getBandIndex(bottom));
  for (let index = firstIndex; index <= lastIndex; index++) {
    for (const entry of bands[index]) {
      if (entry.right < left || entry.left > right || entry.bottom < top || entry.top > bottom)
        continue;
      const isFirstVisit = index === Math.max(firstIndex, getBandIndex(entry.top));
      if (isFirstVisit) matches.push(entry.item);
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
    // Items have many shapes, and the search is several times faster on entries of one.
    const { left, top, right, bottom } = item.box;
    const entry = { left, top, right, bottom, item };
    const lastIndex = getBandIndex(bottom);
    while (bands.length <= lastIndex) bands.push([]);
    for (let index = getBandIndex(top); index <= lastIndex; index++) bands[index].push(entry);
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
      if (neighbor === item) continue;
      const first = groups.get(item);
      const second = groups.get(neighbor);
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
