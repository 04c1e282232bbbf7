import { allocateArray } from "./arena.js";
import { pixelMath } from "./pixelMath.js";

const { PACK_SIZE, createPackView, readPack } = pixelMath;

/** @typedef {{y: number, left: number, right: number}} Run Pixels of a row; `right` is exclusive. */

// The offsets of a run's fields in a run table. NEXT has the offset of its component's next run.
const Y = 0;
const LEFT = 1;
const RIGHT = 2;
const NEXT = 3;
const RUN_SIZE = 4;
const NO_RUN = -1;

/**
 * Connected pixels, with their `box` and `area`. The runs stay in a table of integers until they
 * are needed: as objects, a page's 50,000 would be most of what the garbage collector copies.
 */
export class Component {
  #table;
  #firstRun;

  constructor(table, firstRun) {
    this.#table = table;
    this.#firstRun = firstRun;
    let left = table[firstRun + LEFT];
    let top = table[firstRun + Y];
    let right = left;
    let bottom = top;
    let area = 0;
    for (let run = firstRun; run !== NO_RUN; run = table[run + NEXT]) {
      left = Math.min(left, table[run + LEFT]);
      top = Math.min(top, table[run + Y]);
      right = Math.max(right, table[run + RIGHT]);
      bottom = Math.max(bottom, table[run + Y] + 1);
      area += table[run + RIGHT] - table[run + LEFT];
    }
    this.box = { left, top, right, bottom };
    this.area = area;
  }

  /** @returns {Run[]} A new list, in reading order. */
  get runs() {
    const table = this.#table;
    const runs = [];
    for (let run = this.#firstRun; run !== NO_RUN; run = table[run + NEXT]) {
      runs.push({ y: table[run + Y], left: table[run + LEFT], right: table[run + RIGHT] });
    }
    return runs;
  }
}

/** @param {Run[]} runs At least one. */
export function createComponent(runs) {
  const table = [];
  for (const { y, left, right } of runs) table.push(y, left, right, table.length + RUN_SIZE);
  table[table.length - RUN_SIZE + NEXT] = NO_RUN;
  return new Component(new Int32Array(table), 0);
}

/** Appends the runs of row `y` at `length`, and returns the new length. */
function addRowRuns(table, length, view, width, y) {
  const start = y * width;
  for (let x = 0; x < width; x++) {
    while (x + PACK_SIZE < width && readPack(view, start + x) === 0) x += PACK_SIZE;
    const left = x;
    while (x < width && view.getUint8(start + x) === 1) x++;
    if (x === left) continue;
    table[length + Y] = y;
    table[length + LEFT] = left;
    table[length + RIGHT] = x;
    table[length + NEXT] = NO_RUN;
    length += RUN_SIZE;
  }
  return length;
}

function createRunTable({ data, width, height }) {
  const view = createPackView(data);
  const maxRowLength = RUN_SIZE * Math.ceil(width / 2);
  let table = new Int32Array(0);
  let length = 0;
  for (let y = 0; y < height; y++) {
    if (length + maxRowLength > table.length) {
      const largerTable = allocateArray(Int32Array, 2 * (length + maxRowLength));
      largerTable.set(table);
      table = largerTable;
    }
    length = addRowRuns(table, length, view, width, y);
  }
  return table.subarray(0, length);
}

function findRoot(parents, index) {
  while (parents[index] !== index) index = parents[index] = parents[parents[index]];
  return index;
}

/** The union-find forest of the runs that touch, by their index in the table. */
function uniteRuns(table) {
  const parents = allocateArray(Int32Array, table.length / RUN_SIZE);
  let firstAbove = 0;
  for (let index = 0, run = 0; index < parents.length; index++, run += RUN_SIZE) {
    const y = table[run + Y];
    const left = table[run + LEFT];
    const right = table[run + RIGHT];
    parents[index] = index;
    while (table[firstAbove + Y] < y - 1) firstAbove += RUN_SIZE;
    while (table[firstAbove + Y] < y && table[firstAbove + RIGHT] < left) firstAbove += RUN_SIZE;
    for (
      let above = firstAbove;
      table[above + Y] < y && table[above + LEFT] <= right;
      above += RUN_SIZE
    ) {
      parents[findRoot(parents, index)] = findRoot(parents, above / RUN_SIZE);
    }
  }
  return parents;
}

/** @returns {Component[]} The 8-connected components of a raster of zeros and ones. */
export function findComponents(mask) {
  const table = createRunTable(mask);
  const parents = uniteRuns(table);
  const firstRuns = [];
  const lastRuns = allocateArray(Int32Array, parents.length).fill(NO_RUN);
  for (let index = 0, run = 0; index < parents.length; index++, run += RUN_SIZE) {
    const root = findRoot(parents, index);
    if (lastRuns[root] === NO_RUN) firstRuns.push(run);
    else table[lastRuns[root] + NEXT] = run;
    lastRuns[root] = run;
  }
  const components = [];
  for (const run of firstRuns) components.push(new Component(table, run));
  return components;
}

/** Sets the pixels of a component to `value` in a row-major array. */
export function paintComponent({ data, width }, { runs }, value) {
  for (const { y, left, right } of runs) {
    for (let x = left; x < right; x++) data[y * width + x] = value;
  }
}
