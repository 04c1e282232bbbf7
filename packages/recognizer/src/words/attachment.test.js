import assert from "node:assert/strict";
import { test } from "node:test";

import { attachMarks } from "./attachment.js";
import { createGroup } from "./inkGroups.js";
import { indexRulings } from "./rulingContacts.js";

const TEXT_HEIGHT = 18;
const NO_RULINGS = indexRulings({ rulings: { horizontal: [], vertical: [] } }, TEXT_HEIGHT);

const createInk = (left, top, right, bottom) => ({ box: { left, top, right, bottom } });

test("attaches the dot of an i to its own line, although a descender is nearer", () => {
  const descender = createInk(18, 4, 26, 19);
  const ascender = createInk(0, 20, 8, 34);
  const stem = createInk(20, 24, 22, 34);
  const dot = createInk(20, 20, 22, 22);
  const lines = [createGroup([descender], true), createGroup([ascender, stem], true)];

  const { groups } = attachMarks(lines, [dot], TEXT_HEIGHT, NO_RULINGS);

  assert.deepEqual(groups[1].components, [ascender, stem, dot]);
});
