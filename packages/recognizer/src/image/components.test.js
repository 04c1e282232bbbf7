import assert from "node:assert/strict";
import { test } from "node:test";

import { findComponents } from "./components.js";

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
