import assert from "node:assert/strict";
import { test } from "node:test";

import { createSheetNames } from "./sheetNames.js";

test("numbers the tables that have no usable caption", () => {
  assert.deepEqual(createSheetNames([null, "Fees", "[?]"]), ["Table 1", "Fees", "Table 3"]);
});

test("removes the characters that XLSX forbids", () => {
  assert.deepEqual(createSheetNames(["'Q1/Q2: [net]*?\\'"]), ["Q1Q2 net"]);
});

test("makes names unique without regard to case", () => {
  assert.deepEqual(createSheetNames(["Fees", "FEES", "fees"]), ["Fees", "FEES (2)", "fees (3)"]);
});

test("avoids reserved names", () => {
  assert.deepEqual(createSheetNames(["text", "History"]), ["text (2)", "History (2)"]);
});

test("truncates to 31 characters, including the number of a duplicate", () => {
  const caption = "Enrolment by state and by school year";
  const expected = ["Enrolment by state and by schoo", "Enrolment by state and by s (2)"];
  assert.deepEqual(createSheetNames([caption, caption]), expected);
});
