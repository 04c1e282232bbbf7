import assert from "node:assert/strict";
import { test } from "node:test";

import { countWordOccurrences, joinProseLines } from "./hyphenation.js";

function joinTexts(...texts) {
  const lines = texts.map((text) => ({ text }));
  return joinProseLines(lines, countWordOccurrences(lines));
}

test("removes a hyphen that only breaks a word", () => {
  assert.equal(joinTexts("a growing popula-", "tion"), "a growing population");
});

test("keeps the hyphen of a compound whose part the page uses by itself", () => {
  assert.equal(
    joinTexts("evidence for evidence-", "based care"),
    "evidence for evidence-based care",
  );
});

test("keeps the hyphen of a range of numbers", () => {
  assert.equal(joinTexts("from 2007-", "2013"), "from 2007-2013");
});
