import assert from "node:assert/strict";
import { test } from "node:test";

import { readTables } from "../layout/testing/textPage.js";

test("does not take a numbered list for a table", () => {
  const tables = readTables(`
    1.   Open the valve
    2.   Check the gauge
    3.   Close the valve
    4.   Sign the log
    5.   Lock the door
  `);

  assert.deepEqual(tables, []);
});

test("does not take labelled fields for a table", () => {
  const tables = readTables(`
    Name:       Ada Byron
    Account:    10442
    Branch:     Leeds
  `);

  assert.deepEqual(tables, []);
});

test("does not take two address blocks for a table", () => {
  const tables = readTables(`
    Harlow Supplies         Marsh Builders
    Foundry Lane            Quarry Road
    Leeds                   York
  `);

  assert.deepEqual(tables, []);
});

test("does not take a letterhead for a table", () => {
  const tables = readTables(`
    Billing address      Delivery address
    Strategic Corp       Harbour Depot
    Anna Meyer           Boris Novak
    Mill Road            Quay Street
    50667 Cologne        20457 Hamburg
  `);

  assert.deepEqual(tables, []);
});

test("does not take numbered paragraphs for a table", () => {
  const tables = readTables(`
    2.1    The survey covers all large enterprises.
    2.2    Growth slowed in most regions.
    2.3    Exports remained above their average.
    2.4    The committee asked for a review.
    2.5    Details are given in the annex.
  `);

  assert.deepEqual(tables, []);
});

test("does not take a narrow justified column for a table", () => {
  const tables = readTables(`
    Further    details    on the
    method    are given   in the
    annex     to this    report.
  `);

  assert.deepEqual(tables, []);
});

test("keeps a directory that has one street among its addresses", () => {
  const tables = readTables(`
    Manager    Address            Town
    Ada        The Old Mill       York
    Boris      12 Foundry Lane    Leeds
    Clara      Harbour House      Bath
  `);

  const expected = [
    [
      ["Manager", "Address", "Town"],
      ["Ada", "The Old Mill", "York"],
      ["Boris", "12 Foundry Lane", "Leeds"],
      ["Clara", "Harbour House", "Bath"],
    ],
  ];
  assert.deepEqual(tables, expected);
});

test("keeps a table whose header looks like a postcode and a town", () => {
  const tables = readTables(`
    Team       2024 Headcount
    Sales      12
    Support    30
    Finance    7
  `);

  const expected = [
    [
      ["Team", "2024 Headcount"],
      ["Sales", "12"],
      ["Support", "30"],
      ["Finance", "7"],
    ],
  ];
  assert.deepEqual(tables, expected);
});

test("does not take the head of a receipt for a table", () => {
  const tables = readTables(`
    REG    CASHIER    18-03-2018 11:23
    Tax invoice                #000001
  `);

  assert.deepEqual(tables, []);
});

test("does not take justified lines of names for a table", () => {
  const tables = readTables(`
    Rosa    Abel,    Kenji    Ito,   Jon
    Baker,   Ana   Ruiz,   Benny   Cole,
    Uma    Rao,    Kirsty    Dunn    and
    Leon    Marx    wrote    the    book
  `);

  assert.deepEqual(tables, []);
});

test("does not take numbered equations for a table", () => {
  const tables = readTables(`
    F = m a + k x        (3.1)
    E = m c c            (3.2)
    p = m v              (3.3)
  `);

  assert.deepEqual(tables, []);
});

test("does not take fields whose colons line up for a table", () => {
  const tables = readTables(`
    Terminal      : 05048702
    Batch         : 668
    Sequence      : 02
  `);

  assert.deepEqual(tables, []);
});

test("keeps a rota whose names have equal widths", () => {
  const tables = readTables(`
    Mon    Tue    Wed    Thu
    Ann    Bob    Eve    Joe
    Bob    Eve    Joe    Ann
    Eve    Joe    Ann    Bob
  `);

  assert.equal(tables.length, 1);
});

test("keeps a table of words whose items have dimensions", () => {
  const tables = readTables(`
    Part              Material    Finish
    Screw M4 × 20     Steel       Zinc
    Bolt M8 × 40      Brass       Polished
    Rod M6 × 100      Steel       Black
  `);

  assert.equal(tables.length, 1);
});
