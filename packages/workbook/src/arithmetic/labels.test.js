import assert from "node:assert/strict";
import { test } from "node:test";

import { buildSheet, collectFlags, collectFormulas } from "../testing/workbooks.js";

function checkAmounts(amountByLabel) {
  const sheet = buildSheet([["Item", "Amount"], ...Object.entries(amountByLabel)]);
  return { formulas: collectFormulas(sheet), flags: collectFlags(sheet) };
}

for (const label of [
  "of which London",
  "davon Hamburg",
  "dont TVA",
  "incl. VAT 20%",
  "IVA inclusa",
]) {
  test(`leaves the row "${label}" out of its total`, () => {
    const result = checkAmounts({ A: "120", [label]: "20", B: "231", Total: "351" });
    assert.deepEqual(result, { formulas: { B5: "SUM(B2,B4)" }, flags: {} });
  });
}

test("writes formulas for the results of an income statement", () => {
  const { formulas } = checkAmounts({
    Revenue: "12,480",
    "Cost of sales": "(8,215)",
    "Gross profit": "4,265",
    Tax: "(547)",
    "Net profit": "3,718",
  });
  assert.deepEqual(formulas, { B4: "SUM(B2:B3)", B6: "SUM(B4:B5)" });
});

test("does not flag a total after an unsigned withholding tax", () => {
  const { flags } = checkAmounts({
    Base: "150,00",
    "IVA 21%": "31,50",
    "IRPF 15%": "22,50",
    Total: "159,00",
  });
  assert.deepEqual(flags, {});
});
