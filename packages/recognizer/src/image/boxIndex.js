// In pixels: about two lines of text.
const BAND_HEIGHT = 32;
// Items have many shapes, and the search is several times faster in one list of their boxes' edges.
const [LEFT, TOP, RIGHT, BOTTOM] = [0, 1, 2, 3];
const EDGE_COUNT = 4;

const getBandIndex = (y) => Math.max(0, Math.floor(y / BAND_HEIGHT));

function findInBands({ items, edges, bands }, { left, top, right, bottom }) {
  let matches = [];
  const firstBand = getBandIndex(top);
  const lastBand = Math.min(bands.length - 1, getBandIndex(bottom));
  for (let band = firstBand; band <= lastBand; band++) {
    const offsets = bands[band];
    for (let index = 0; index < offsets.length; index++) {
      const offset = offsets[index];
      if (edges[offset + RIGHT] < left || edges[offset + LEFT] > right) continue;
      if (edges[offset + BOTTOM] < top || edges[offset + TOP] > bottom) continue;
      const isFirstVisit = band === Math.max(firstBand, getBandIndex(edges[offset + TOP]));
      if (!isFirstVisit) continue;
      // Most searches have one match, and the first push would allocate room for 17.
      if (matches.length === 0) matches = [items[offset / EDGE_COUNT]];
      else matches.push(items[offset / EDGE_COUNT]);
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
  const edges = [];
  const bands = [];
  for (const item of items) {
    const { left, top, right, bottom } = item.box;
    const lastBand = getBandIndex(bottom);
    while (bands.length <= lastBand) bands.push([]);
    for (let band = getBandIndex(top); band <= lastBand; band++) bands[band].push(edges.length);
    edges.push(left, top, right, bottom);
  }
  // Unlike a closure, a bound function is not compiled again for each page.
  return findInBands.bind(null, { items: [...items], edges, bands });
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
