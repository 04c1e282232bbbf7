import assert from "node:assert/strict";
import { test } from "node:test";

import { readTables } from "../layout/testing/textPage.js";

const readFirstRow = (drawing) => readTables(drawing)[0][0];

test("leaves the second line of a caption out of the header", () => {
  const firstRow = readFirstRow(`
    Table 2. Contents of the tubes at various yeast
                 doses
    Tube         Water      Glucose        Yeast
    First         8.00         6.00         0.00
    Second       12.00         0.00         2.00
  `);

  assert.deepEqual(firstRow, ["Tube", "Water", "Glucose", "Yeast"]);
});

test("keeps a header line that is far wider than its centred values", () => {
  const firstRow = readFirstRow(`
            Observed gain   Observed gain on a possible new investment in plant and buildings
    Year      of funds                                 of the firm
    2012        10.0                                       7.0
    2013         6.0                                       8.0
    2014         7.0                                       5.0
  `);

  assert.equal(firstRow[1], "Observed gain of funds");
});

test("takes the labels above the first ruling as the header of a table of words", () => {
  const firstRow = readFirstRow(`
                Basic       Plus        Premium
    ----------+-----------+-----------+---------
    Support   | Email     | Phone     | On site
    Backup    | Weekly    | Daily     | Hourly
    Storage   | Shared    | Shared    | Private
    ----------+-----------+-----------+---------
  `);

  assert.deepEqual(firstRow, ["", "Basic", "Plus", "Premium"]);
});

test("takes close periods above every column of values as the header", () => {
  const firstRow = readFirstRow(`
           2000-2004 2004-2009 2009-2014   Inflow
    ---------------------------------------------
    Laos         7.5       0.7      50.6    1,272
    Mali         9.4      29.5       4.7    9,651
  `);

  assert.deepEqual(firstRow, ["", "2000-2004", "2004-2009", "2009-2014", "Inflow"]);
});
