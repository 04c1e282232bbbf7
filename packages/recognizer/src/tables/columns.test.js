import assert from "node:assert/strict";
import { test } from "node:test";

import { analyzeLayout } from "../layout/index.js";
import { parseTextPage, readTables } from "../layout/testing/textPage.js";

test("keeps debit and credit in their own columns", () => {
  const tables = readTables(`
    Details    Debit     Credit    Balance
    Rent       950.00              1,460.55
    Refund               24.99     1,485.54
    Grocer     63.18               1,422.36
  `);

  const expected = [
    [
      ["Details", "Debit", "Credit", "Balance"],
      ["Rent", "950.00", "", "1,460.55"],
      ["Refund", "", "24.99", "1,485.54"],
      ["Grocer", "63.18", "", "1,422.36"],
    ],
  ];
  assert.deepEqual(tables, expected);
});

test("keeps a column that has a header but no entry", () => {
  const tables = readTables(`
    Details    Debit     Credit    Balance
    Rent       950.00              1,460.55
    Grocer     63.18               1,397.37
  `);

  const expected = [
    [
      ["Details", "Debit", "Credit", "Balance"],
      ["Rent", "950.00", "", "1,460.55"],
      ["Grocer", "63.18", "", "1,397.37"],
    ],
  ];
  assert.deepEqual(tables, expected);
});

test("separates amounts that are one space apart", () => {
  const tables = readTables(`
    Region      Actual   Planned
    North    2,753,438 2,799,250
    South    1,485,670 1,503,528
  `);

  const expected = [
    [
      ["Region", "Actual", "Planned"],
      ["North", "2,753,438", "2,799,250"],
      ["South", "1,485,670", "1,503,528"],
    ],
  ];
  assert.deepEqual(tables, expected);
});

test("separates the quantity, item and tax code of a receipt", () => {
  const tables = readTables(`
    4 Iced tea       10.00 A
    1 Lamb curry     13.50 B
    2 Onion rings    21.00 A
  `);

  const expected = [
    [
      ["4", "Iced tea", "10.00", "A"],
      ["1", "Lamb curry", "13.50", "B"],
      ["2", "Onion rings", "21.00", "A"],
    ],
  ];
  assert.deepEqual(tables, expected);
});

test("keeps dates and amounts whole although their spaces line up", () => {
  const tables = readTables(`
    Date           Amount
    03 Sep 2025    1 022,50 €
    14 Oct 2025    2 310,00 €
    27 Nov 2025    4 905,75 €
  `);

  const expected = [
    [
      ["Date", "Amount"],
      ["03 Sep 2025", "1 022,50 €"],
      ["14 Oct 2025", "2 310,00 €"],
      ["27 Nov 2025", "4 905,75 €"],
    ],
  ];
  assert.deepEqual(tables, expected);
});

test("keeps a currency sign at the left of a cell with its amount", () => {
  const tables = readTables(`
    Item          Amount
    Revenue    $   9,120
    Costs      $     870
  `);

  const expected = [
    [
      ["Item", "Amount"],
      ["Revenue", "$ 9,120"],
      ["Costs", "$ 870"],
    ],
  ];
  assert.deepEqual(tables, expected);
});

test("separates a long label from the amount that it touches", () => {
  const tables = readTables(`
    GREEN TEA           70.41
    PAINT ROLLER        85.30
    SILICONE SEALANT XL 25.28
  `);

  const expected = [
    [
      ["GREEN TEA", "70.41"],
      ["PAINT ROLLER", "85.30"],
      ["SILICONE SEALANT XL", "25.28"],
    ],
  ];
  assert.deepEqual(tables, expected);
});

test("keeps debit and credit apart beside a single vertical ruling", () => {
  const tables = readTables(`
    Details | Debit     Credit    Balance
    --------+-----------------------------
    Rent    | 950.00              1,460.55
    Refund  |           24.99     1,485.54
    Grocer  | 63.18               1,422.36
  `);

  const expected = [
    [
      ["Details", "Debit", "Credit", "Balance"],
      ["Rent", "950.00", "", "1,460.55"],
      ["Refund", "", "24.99", "1,485.54"],
      ["Grocer", "63.18", "", "1,422.36"],
    ],
  ];
  assert.deepEqual(tables, expected);
});

test("keeps a wide header inside the box of its cell", () => {
  const content = parseTextPage(`
    Item     Quantity ordered
    Bolts                  12
    Nuts                   30
    Pins                   45
  `);

  const [{ cells }] = analyzeLayout(content, []);

  const { box, fragments } = cells[1];
  assert.ok(box.left < fragments[0].box.left);
});

test("starts the next amount at a currency sign that touches an amount", () => {
  const tables = readTables(`
    Item           2024      2023
    Revenue   $   9,120 $   8,342
    Costs           870       655
    Profit    $   8,250 $   7,687
  `);

  const expected = [
    [
      ["Item", "2024", "2023"],
      ["Revenue", "$ 9,120", "$ 8,342"],
      ["Costs", "870", "655"],
      ["Profit", "$ 8,250", "$ 7,687"],
    ],
  ];
  assert.deepEqual(tables, expected);
});

test("does not split a column inside the parentheses of its header", () => {
  const tables = readTables(`
    Variable    (n = 212)
    Smokers     30 (58.6)
    Diabetes    11 (60.9)
    Asthma      43 (63.1)
  `);

  const expected = [
    [
      ["Variable", "(n = 212)"],
      ["Smokers", "30 (58.6)"],
      ["Diabetes", "11 (60.9)"],
      ["Asthma", "43 (63.1)"],
    ],
  ];
  assert.deepEqual(tables, expected);
});

test("separates unruled columns of text between two rulings", () => {
  const [rows] = readTables(`
    +-----------------------------+-------+
    | Brand and product           | Yield |
    +-----------------------------+-------+
    | Kruger     Apex     Treated | 56.4  |
    | Stine      Bolt     Treated | 55.3  |
    | Wensman    Crest    Raw     | 54.5  |
    | Hefty      Delta    Treated | 53.7  |
    | Titan      Echo     Raw     | 53.6  |
    | Asgrow     Flint    Treated | 52.9  |
    | Channel    Grove    Raw     | 52.8  |
    | Trelay     Haven    Treated | 49.9  |
    +-----------------------------+-------+
  `);

  assert.deepEqual(rows[1], ["Kruger", "Apex", "Treated", "56.4"]);
});

test("keeps the columns of a single item apart above the labels of its totals", () => {
  const [rows] = readTables(`
    Article     Count    Price     Amount
    Monitor         2    78.10     156.20
                Total before tax   156.20
                Value added tax     32.80
                Total after tax    189.00
                Paid by card       189.00
                Still to be paid     0.00
  `);

  assert.deepEqual(rows[1], ["Monitor", "2", "78.10", "156.20"]);
});

test("gives the labels of subtotals no column of their own", () => {
  const [rows] = readTables(`
    Article    Price               Amount
    Wax        42.00                42.00
    Chair      70.00                70.00
                       Subtotal    112.00
    Oil         1.00                 0.90
  `);

  assert.deepEqual(rows[3], ["", "Subtotal", "112.00"]);
});

test("separates a label from an amount that has a spaced currency sign", () => {
  const [rows] = readTables(`
    Article     Price   Amount
    Wax         42.00  $ 42.00
    Chair       50.00  $ 50.00
              Subtotal $ 92.00
  `);

  assert.deepEqual(rows[3], ["", "Subtotal", "$ 92.00"]);
});

test("keeps blank columns apart where only some have a ruling", () => {
  const [rows] = readTables(`
    +-------+---------------------------------+
    | Kind  | Discount       Freight     Base |
    +-------+---------------------------------+
    | Food  |                          113.03 |
    | Tools |                           64.46 |
    +-------+---------------------------------+
  `);

  assert.deepEqual(rows[1], ["Food", "", "", "113.03"]);
});

test("separates row labels without a header from the values before the first ruling", () => {
  const tables = readTables(`
    ------------------+---------
               Small  |  Large
    ------------------+---------
    Permits      784  |  1,693
    Fines        154  |    622
    Audits        20  |     37
    ------------------+---------
  `);

  const expected = [
    ["", "Small", "Large"],
    ["Permits", "784", "1,693"],
    ["Fines", "154", "622"],
    ["Audits", "20", "37"],
  ];
  assert.deepEqual(tables, [expected]);
});

test("keeps a detached currency sign with the dash that stands for its amount", () => {
  const [rows] = readTables(`
    Item           Cost       Gains
    Cash      $  18,546    $      —
    Funds         2,929           —
    Bonds     $  25,134    $      —
  `);

  assert.deepEqual(rows[1], ["Cash", "$ 18,546", "$ —"]);
});

test("separates columns of values between two rulings beside wrapped text", () => {
  const [rows] = readTables(`
    ---------------------------+-------
    Share of       71%    72%  |  74%
    staff who walk             |
    ---------------------------+-------
    Share of       63%    64%  |  66%
    staff who ride             |
    ---------------------------+-------
    Share of       12%    15%  |  16%
    staff who run              |
    ---------------------------+-------
  `);

  assert.deepEqual(rows.at(-1).slice(1), ["12%", "15%", "16%"]);
});
