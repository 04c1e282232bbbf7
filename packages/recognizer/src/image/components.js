import { pixelMath } from "./pixelMath.js";

const { PACK_SIZE, createPackView, readPack } = pixelMath;

/** @typedef {{runs: Run[], box: import("../pageContent.js").Box, area: number}} Component */

/**
 * Pixels of one row; `right` is exclusive. An object literal would share its hidden class with
 * others that hold fractions, and V8 would then convert each of a page's 50,000 runs.
 */
class Run {
  constructor(y, left, right) {
    this.y = y;
    this.left = left;
    this.right = right;
  }
}

/** @returns {Component} */
export function createComponent(runs) {
  let { left, right, y: top } = runs[0];
  let bottom = top + 1;
  let area = 0;
  for (const run of runs) {
    left = Math.min(left, run.left);
    top = Math.min(top, run.y);
    right = Math.max(right, run.right);
    bottom = Math.max(bottom, run.y + 1);
    area += run.right - run.left;
  }
  return { runs, box: { left, top, right, bottom }, area };
}

function addRowRuns(runs, view, width, y) {
  const start = y * width;
  for (let x = 0; x < width; x++) {
    while (x + PACK_SIZE < width && readPack(view, start + x) === 0) x += PACK_SIZE;
    const left = x;
    while (x < width && view.getUint8(start + x) === 1) x++;
    if (x > left) runs.push(new Run(y, left, x));
  }
}

function findRuns({ data, width, height }) {
  const view = createPackView(data);
  const runs = [];
  for (let y = 0; y < height; y++) addRowRuns(runs, view, width, y);
  return runs;
}

function findRoot(parents, index) {
  while (parents[index] !== index) index = parents[index] = parents[parents[index]];
  return index;
}

/** @returns {Component[]} The 8-connected components of a raster of zeros and ones. */
export function findComponents(mask) {
  const runs = findRuns(mask);
  const parents = new Int32Array(runs.length);

  let firstAbove = 0;
  for (let index = 0; index < runs.length; index++) {
    const { y, left, right } = runs[index];
    parents[index] = index;
    while (runs[firstAbove].y < y - 1) firstAbove++;
    while (runs[firstAbove].y < y && runs[firstAbove].right < left) firstAbove++;
    for (let above = firstAbove; runs[above].y < y && runs[above].left <= right; above++) {
      parents[findRoot(parents, index)] = findRoot(parents, above);
    }
  }

  const groups = [];
  const groupIndices = new Int32Array(runs.length).fill(-1);
  for (let index = 0; index < runs.length; index++) {
    const root = findRoot(parents, index);
    if (groupIndices[root] < 0) groupIndices[root] = groups.push([]) - 1;
    groups[groupIndices[root]].push(runs[index]);
  }
  return groups.map(createComponent);
}

/** Sets the pixels of a component to `value` in a row-major array. */
export function paintComponent({ data, width }, { runs }, value) {
  for (const { y, left, right } of runs) {
    for (let x = left; x < right; x++) data[y * width + x] = value;
  }
}
