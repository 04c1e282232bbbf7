import assert from "node:assert/strict";
import { test } from "node:test";

import { analyzeLayout } from "./index.js";
import { parseTextPage, readElements } from "./testing/textPage.js";

test("joins the lines of a paragraph", () => {
  const elements = readElements(`
    The river rose during the night and
    covered the lower fields beside the
    old mill before anyone had noticed
    that the gate was still standing open
    to the road.
  `);

  const expected = [
    [
      "The river rose during the night and covered the lower fields beside the old mill before anyone had noticed that the gate was still standing open to the road.",
    ],
  ];
  assert.deepEqual(elements, expected);
});

test("reads columns of prose one after the other", () => {
  const elements = readElements(`
    The river rose during the night and       Repairs began on the next morning and
    covered the lower fields beside the       continued until the end of the month
    old mill before anyone had noticed        when the council sent an engineer to
    that the gate was still standing open     inspect the banks along the whole of
    to the road.                              the valley.
  `);

  const expected = [
    [
      "The river rose during the night and covered the lower fields beside the old mill before anyone had noticed that the gate was still standing open to the road.",
    ],
    [
      "Repairs began on the next morning and continued until the end of the month when the council sent an engineer to inspect the banks along the whole of the valley.",
    ],
  ];
  assert.deepEqual(elements, expected);
});

test("starts a paragraph at each bullet", () => {
  const elements = readElements(`
    • improve the quality of training,
    • expand the choice of courses
  `);

  const expected = [["• improve the quality of training,"], ["• expand the choice of courses"]];
  assert.deepEqual(elements, expected);
});

test("puts a value beside its label", () => {
  const elements = readElements(`
    Invoice number: 2041
  `);

  const expected = [["Invoice number:", "2041"]];
  assert.deepEqual(elements, expected);
});

test("keeps a table at its position in the reading order", () => {
  const elements = readElements(`
    Fees for the coming year

    Term      Fee
    Autumn    210.00
    Spring    185.50

    Thank you for your support.
  `);

  const expected = [["Fees for the coming year"], "table", ["Thank you for your support."]];
  assert.deepEqual(elements, expected);
});

test("has no element on a blank page", () => {
  const elements = readElements(`

  `);

  const expected = [];
  assert.deepEqual(elements, expected);
});

test("reads side-by-side addresses one after the other", () => {
  const elements = readElements(`
    Ship from           Ship to
    Elena Rossi         Farid Haddad
    53 Queen Street     Nordwerk GmbH
    Auckland 1010       96 Foundry Lane
    New Zealand         Leeds
                        LS4 4AB
  `);

  const expected = [
    ["Ship from"],
    ["Elena Rossi"],
    ["53 Queen Street"],
    ["Auckland 1010"],
    ["New Zealand"],
    ["Ship to"],
    ["Farid Haddad"],
    ["Nordwerk GmbH"],
    ["96 Foundry Lane"],
    ["Leeds"],
    ["LS4 4AB"],
  ];
  assert.deepEqual(elements, expected);
});

test("keeps the lines of an address beside their labels", () => {
  const elements = readElements(`
    Name:      Farid Haddad
    Street:    96 Foundry Lane
    Town:      Leeds
  `);

  const expected = [
    ["Name:", "Farid Haddad"],
    ["Street:", "96 Foundry Lane"],
    ["Town:", "Leeds"],
  ];
  assert.deepEqual(elements, expected);
});

test("keeps a large title out of the table below it", () => {
  const content = parseTextPage(`
    Northgate              Programme

    Session     Speaker    Room
    Welcome     Ada        Hall
    Budget      Boris      Library
  `);
  for (const { box } of content.words.slice(0, 2)) box.top -= 12;

  const types = analyzeLayout(content, []).map(({ type }) => type);

  assert.deepEqual(types, ["text", "table"]);
});

test("reads side-by-side lists one after the other", () => {
  const elements = readElements(`
    • Low running costs        • Few trained staff
    • Good transport links     • Old storage tanks
    • Loyal local buyers       • High interest rates
    • Room to grow             • Only one supplier
    • A known brand            • No online shop
  `);

  const expected = [
    ["• Low running costs"],
    ["• Good transport links"],
    ["• Loyal local buyers"],
    ["• Room to grow"],
    ["• A known brand"],
    ["• Few trained staff"],
    ["• Old storage tanks"],
    ["• High interest rates"],
    ["• Only one supplier"],
    ["• No online shop"],
  ];
  assert.deepEqual(elements, expected);
});

test("keeps text that runs up the margin out of the table beside it", () => {
  const page = parseTextPage(`
      Item      Count    Price
      Pencil        2     0.80
      Ruler         1     1.50
  `);
  const box = { left: 0, top: 0, right: 20, bottom: page.height };
  page.words.push({ text: "Form 12, printed in 2014", isTurned: true, confidence: 1, box });

  const [table] = analyzeLayout(page, []);

  assert.equal(table.words.length, 9);
});
