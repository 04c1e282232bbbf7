import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import {
  buildSheet,
  collectFlags,
  collectFormulas,
  PROPERTY_OPTIONS,
} from "../testing/workbooks.js";
import { removeStaleFormulas } from "./formulas.js";

const HEADER = ["Item", "Amount"];

const TOTALS = [
  [
    "the round total of a single row",
    [
      ["Name", "Q1", "Q2", "Total"],
      ["A", "10", "20", "30"],
    ],
    { D2: "SUM(B2:C2)" },
  ],
  [
    "a total below a date, without the date",
    [HEADER, ["As of", "12/31/2009"], ["A", "11"], ["B", "22"], ["Total", "33"]],
    { B5: "SUM(B3:B4)" },
  ],
  [
    "a column total",
    [HEADER, ["Tea", "0.10"], ["Milk", "0.20"], ["Total", "0.30"]],
    { B4: "SUM(B2:B3)" },
  ],
  [
    "a row total, without the year",
    [
      ["Year", "H1", "H2", "Total"],
      ["2004", "34", "36", "70"],
      ["2006", "58", "63", "121"],
    ],
    { D2: "SUM(B2:C2)", D3: "SUM(B3:C3)" },
  ],
  [
    "a total with decimal commas",
    [HEADER, ["Brot", "7,80"], ["Pfand", "-2,49"], ["SUMME EUR", "5,31"]],
    { B4: "SUM(B2:B3)" },
  ],
  [
    "a total over dashes and a heading",
    [HEADER, ["Rent", "900"], ["Other", ""], ["Fees", "–"], ["Tea", "12"], ["Total", "912"]],
    { B6: "SUM(B2:B5)" },
  ],
  [
    "a subtotal and a total with tax",
    [
      HEADER,
      ["Tea", "4.00"],
      ["Cake", "6.00"],
      ["Subtotal", "10.00"],
      ["Tax rate", "8%"],
      ["Tax", "0.80"],
      ["Total", "10.80"],
    ],
    { B4: "SUM(B2:B3)", B7: "SUM(B4,B6)" },
  ],
  [
    "subtotals and their grand total",
    [
      HEADER,
      ["A", "11"],
      ["B", "22"],
      ["Subtotal", "33"],
      ["C", "44"],
      ["Subtotal", "44"],
      ["Grand total", "77"],
    ],
    { B4: "SUM(B2:B3)", B6: "SUM(B5)", B7: "SUM(B4,B6)" },
  ],
  [
    "carried-forward rows",
    [
      HEADER,
      ["A", "11"],
      ["B", "22"],
      ["Carried forward", "33"],
      ["Brought forward", "33"],
      ["C", "5"],
      ["Total", "38"],
    ],
    { B4: "SUM(B2:B3)", B5: "SUM(B4)", B7: "SUM(B5:B6)" },
  ],
  [
    "a total without a label",
    [HEADER, ["A", "12.40"], ["B", "3.15"], ["", "15.55"]],
    { B4: "SUM(B2:B3)" },
  ],
  [
    "a total with an unknown label that holds in every column",
    [
      ["Part", "X", "Y"],
      ["A", "2.75", "0.91"],
      ["B", "1.50", "1.00"],
      ["C", "0.72", "0.30"],
      ["Merit", "4.97", "2.21"],
    ],
    { B5: "SUM(B2:B4)", C5: "SUM(C2:C4)" },
  ],
  [
    "a total below an item that is called Total",
    [
      HEADER,
      ["Tea", "2.10"],
      ["Jam", "1.80"],
      ["Colgate Total", "3.50"],
      ["Rice", "4.00"],
      ["Total", "11.40"],
    ],
    { B6: "SUM(B2:B5)" },
  ],
  [
    "a numbered total row, but not its number",
    [
      ["No.", "Item", "Amount"],
      ["1", "A", "20"],
      ["2", "B", "35"],
      ["3", "Total", "55"],
    ],
    { C4: "SUM(C2:C3)" },
  ],
];
for (const [kind, rows, expected] of TOTALS) {
  test(`writes a formula for ${kind}`, () => {
    const sheet = buildSheet(rows);
    assert.deepEqual([collectFormulas(sheet), collectFlags(sheet)], [expected, {}]);
  });
}

const NON_TOTALS = [
  [
    "a total that includes a number with a footnote",
    [HEADER, ["A", "120¹"], ["B", "35"], ["C", "40"], ["Total", "195"]],
  ],
  [
    "an index column",
    [
      ["Name", "Rank"],
      ["A", "1"],
      ["B", "2"],
      ["C", "3"],
    ],
  ],
  [
    "an item that costs as much as the two before it",
    [HEADER, ["Tea", "2.25"], ["Rice", "6.00"], ["Figs", "8.25"]],
  ],
  [
    "prices that are proportional to a quantity",
    [
      ["Size", "Oak", "Ash", "Elm"],
      ["1 m", "12.35", "14.15", "11.21"],
      ["2 m", "24.70", "28.30", "22.42"],
      ["3 m", "37.05", "42.45", "33.63"],
    ],
  ],
  [
    "a product that equals the sum",
    [
      ["Qty", "Each", "Total"],
      ["2", "2.00", "4.00"],
      ["3", "1.50", "4.50"],
    ],
  ],
  [
    "a total that is a weighted mean",
    [
      ["Group", "X", "Y"],
      ["Men", "11.0", "40.7"],
      ["Women", "6.6", "16.0"],
      ["Total", "8.9", "28.7"],
    ],
  ],
  [
    "shares that miss 100 by rounding",
    [HEADER, ["A", "33.33"], ["B", "33.33"], ["C", "33.33"], ["Total", "100.00"]],
  ],
  [
    "a measurement that misses by its last digit",
    [HEADER, ["A", "1.2"], ["B", "3.4"], ["C", "5.3"], ["Total", "10.0"]],
  ],
  [
    "a table of rounded thousands",
    [
      ["Area", "X", "Y"],
      ["A", "371", "140"],
      ["B", "144", "327"],
      ["Total", "516", "466"],
    ],
  ],
  [
    "a total that says it is rounded",
    [HEADER, ["A", "60,400"], ["B", "700,000"], ["Total (rounded)", "760,000"]],
  ],
  [
    "a total after an unsigned discount",
    [HEADER, ["Coat", "100.00"], ["Hat", "20.00"], ["Discount", "15.00"], ["Total", "105.00"]],
  ],
  [
    "substances that are called Total",
    [
      ["Substance", "Limit"],
      ["Total nitrogen", "500"],
      ["Total phosphorus", "500"],
    ],
  ],
];
for (const [kind, rows] of NON_TOTALS) {
  test(`writes no formula and no flag for ${kind}`, () => {
    const sheet = buildSheet(rows);
    assert.deepEqual([collectFormulas(sheet), collectFlags(sheet)], [{}, {}]);
  });
}

test("does not flag rates of change beside a column that adds up", () => {
  const sheet = buildSheet([
    ["Region", "Sales", "Change"],
    ["North", "37784", "-8%"],
    ["South", "23945", "3%"],
    ["West", "17812", "-4%"],
    ["Total", "79541", "-3%"],
  ]);

  assert.deepEqual(collectFlags(sheet), {});
});

test("writes only formulas that evaluate to the printed value, in any table", () => {
  const texts = fc.constantFrom("11", "22", "33", "0", "", "-", "11%", "1O", "06:30", "2026-03-04");
  const rows = fc.array(fc.tuple(fc.constantFrom("Item", "Total", ""), texts, texts, texts), {
    minLength: 1,
  });
  fc.assert(
    fc.property(rows, (bodyRows) => {
      const sheet = buildSheet([["Item", "X", "Y", "Total"], ...bodyRows]);
      assert.deepEqual(removeStaleFormulas(sheet), sheet);
    }),
    { ...PROPERTY_OPTIONS, numRuns: 500 },
  );
});
