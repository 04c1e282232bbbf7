import assert from "node:assert/strict";
import { test } from "node:test";

import { hasUnreadMark, spellWord } from "./marks.js";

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

function hasMarkAmongDigits(markBox) {
  const digitBoxes = [0, 16].map((left) => ({
    left,
    right: left + GLYPH_WIDTH,
    top: -15,
    bottom: 0,
  }));
  const components = [...digitBoxes, markBox].map((box) => ({ box }));
  return hasUnreadMark("25", { left: 0, right: 26 }, { components, fontSize: FONT_SIZE });
}

test("finds a point between two digits that the reading lacks", () => {
  assert.equal(hasMarkAmongDigits({ left: 12, right: 14, top: -2, bottom: 0 }), true);
});

test("takes a speck above a digit for no mark", () => {
  assert.equal(hasMarkAmongDigits({ left: 4, right: 6, top: -19, bottom: -17 }), false);
});
