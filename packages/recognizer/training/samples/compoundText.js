// Words and numbers that punctuation joins, with and without spaces. In monospaced type, the room
// around a separator resembles a space.
import { createPhrase } from "./lineText.js";
import { createCode, createDate, createDigits, createNumber } from "./valueText.js";

const TIGHT_SEPARATORS = [..."-----////....::,_=*(|#@"];
const SPACED_SEPARATORS = [
  " ",
  " ",
  " ",
  " ",
  ", ",
  ". ",
  ": ",
  " - ",
  " / ",
  " /",
  " -",
  " (",
  ") ",
];

function createPart(random) {
  return random.pickWeightedItem([
    [6, () => createPhrase(random, 1)],
    [2, () => createDigits(random, random.getInteger(1, 5))],
    [1, createNumber],
    [1, createCode],
    [0.5, createDate],
  ])(random);
}

export function createCompoundText(random) {
  let text = createPart(random);
  for (let count = random.getInteger(1, 3); count > 0; count--) {
    const separators = random.getBoolean(0.6) ? TIGHT_SEPARATORS : SPACED_SEPARATORS;
    text += random.pickItem(separators) + createPart(random);
  }
  return text;
}
