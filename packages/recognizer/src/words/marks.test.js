import assert from "node:assert/strict";
import { test } from "node:test";

import { spellWord } from "./marks.js";

const FONT_SIZE = 20;
const GLYPH_WIDTH = 10;

/** Spells the first of `readings`, whose glyphs are all `glyphHeight` pixels high. */
function spellReading(readings, glyphHeight) {
  const alternatives = readings.map((text) => ({ text }));
  const characters = Array.from(readings[0], (text, index) => ({
    text,
    x: (index + 0.5) * GLYPH_WIDTH,
    alternatives,
  }));
  const components = characters.map(({ x }) => ({
    box: { left: x - GLYPH_WIDTH / 2, right: x + GLYPH_WIDTH / 2, top: -glyphHeight, bottom: 0 },
  }));
  const word = { characters, left: 0, right: characters.length * GLYPH_WIDTH };
  return spellWord(word, { components, fontSize: FONT_SIZE });
}

test("spells a word of doubtful case in lower case if its letters are small", () => {
  assert.equal(spellReading(["SO", "so"], 11), "so");
});

test("keeps capitals that have the height of capitals", () => {
  assert.equal(spellReading(["US", "us"], 15), "US");
});

test("keeps small capitals that the network does not doubt", () => {
  assert.equal(spellReading(["US"], 11), "US");
});

test("restores the second slash of a web address", () => {
  assert.equal(spellReading(["https:/example.org"], 15), "https://example.org");
});
