import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { createComponent, findComponents, paintComponent } from "./components.js";

function parseMask(rows) {
  const data = Uint8Array.from(rows.join(""), (character) => (character === "#" ? 1 : 0));
  return { data, width: rows[0].length, height: rows.length, channels: 1 };
}

const getAreas = (rows) => findComponents(parseMask(rows)).map(({ area }) => area);

test("connects pixels diagonally", () => {
  assert.deepEqual(getAreas(["#.#", ".#."]), [3]);
});

test("keeps the end of a row apart from the start of the next", () => {
  assert.deepEqual(getAreas(["..##", "#..."]), [2, 1]);
});

test("gives a box with an exclusive right and bottom", () => {
  const [{ box }] = findComponents(parseMask(["....", ".##.", "..#."]));

  assert.deepEqual(box, { left: 1, top: 1, right: 3, bottom: 3 });
});

test("lists a component's runs in reading order", () => {
  const [{ runs }] = findComponents(parseMask(["#.#.#", "###.#"]));

  assert.deepEqual(runs, [
    { y: 0, left: 0, right: 1 },
    { y: 0, left: 2, right: 3 },
    { y: 1, left: 0, right: 3 },
  ]);
});

test("creates a component from some runs of another", () => {
  const [{ runs }] = findComponents(parseMask(["#..", "###", ".#."]));

  const { box, area } = createComponent(runs.slice(1));

  assert.deepEqual({ box, area }, { box: { left: 0, top: 1, right: 3, bottom: 3 }, area: 4 });
});

test("the components together cover exactly the mask", () => {
  const row = fc.string({ unit: fc.constantFrom("#", "."), minLength: 9, maxLength: 9 });
  const property = fc.property(
    fc.array(row, { minLength: 1, maxLength: 40, size: "max" }),
    (rows) => {
      const mask = parseMask(rows);
      const painted = { ...mask, data: new Uint8Array(mask.data.length) };

      for (const component of findComponents(mask)) paintComponent(painted, component, 1);

      assert.deepEqual(painted, mask);
    },
  );

  fc.assert(property, { seed: 1, examples: [[new Array(40).fill("#.#.#.#.#")]] });
});
