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
  const box = { left: runs[0].left, top: runs[0].y, right: runs[0].right, bottom: runs[0].y + 1 };
  let area = 0;
  for (const { y, left, right } of runs) {
    box.left = Math.min(box.left, left);
    box.top = Math.min(box.top, y);
    box.right = Math.max(box.right, right);
    box.bottom = Math.max(box.bottom, y + 1);
    area += right - left;
  }
  return { runs, box, area };
}

function findRuns({ data, width }) {
  const runs = [];
  for (let index = data.indexOf(1); index >= 0; index = data.indexOf(1, index)) {
    const y = Math.floor(index / width);
    const left = index - y * width;
    let right = left;
    for (; right < width && data[index] === 1; right++) index++;
    runs.push(new Run(y, left, right));
  }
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
