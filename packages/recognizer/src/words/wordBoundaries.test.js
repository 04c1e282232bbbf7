import assert from "node:assert/strict";
import { test } from "node:test";

import { joinCharacters } from "./marks.js";
import { splitIntoWords } from "./wordBoundaries.js";

const CHARACTER_WIDTH = 10;

/** The words of `reading`, on the ink of `printedText` in a font without gaps between letters. */
function splitReading(reading, printedText) {
  const components = Array.from(printedText.matchAll(/\S/g), ({ index }) => ({
    box: { left: index * CHARACTER_WIDTH, right: (index + 1) * CHARACTER_WIDTH },
  }));
  const centers = components.map(({ box }) => box.left + CHARACTER_WIDTH / 2);
  const characters = Array.from(reading, (text) => ({
    text,
    x: text === " " ? 0 : centers.shift(),
  }));
  const box = { left: 0, right: printedText.length * CHARACTER_WIDTH };
  const words = splitIntoWords({ components, box, fontSize: 24 }, characters, false);
  return words.map((word) => joinCharacters(word.characters));
}

test("restores the space between the day and the year of a date", () => {
  assert.deepEqual(splitReading("May 3,2014", "May 3, 2014"), ["May", "3,", "2014"]);
});

test("restores the space between a decimal number and the next one in a list", () => {
  assert.deepEqual(splitReading("4.5,10", "4.5, 10"), ["4.5,", "10"]);
});

test("keeps a number with a decimal comma whole", () => {
  assert.deepEqual(splitReading("Preis 3,20", "Preis 3,20"), ["Preis", "3,20"]);
});
