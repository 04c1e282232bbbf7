import { findMaximum } from "../image/statistics.js";

/** Returns the characters of `text` that `otherText` changes or, for an insertion, adjoins. */
function findDifference(text, otherText) {
  const commonLength = Math.min(text.length, otherText.length);
  let start = 0;
  while (start < commonLength && text[start] === otherText[start]) start++;
  let suffixLength = 0;
  while (
    start + suffixLength < commonLength &&
    text.at(-1 - suffixLength) === otherText.at(-1 - suffixLength)
  ) {
    suffixLength++;
  }
  const end = text.length - suffixLength;
  return text.slice(start, end).trim() === "" ? { start: start - 1, end: end + 1 } : { start, end };
}

/** Returns the characters of a token's best text. Each loses the alternatives that dispute it. */
function listCharacters(token) {
  const { text, positions } = token.alternatives[0];
  const alternatives = token.alternatives.map((item) => ({
    text: item.text,
    probability: item.probability,
  }));
  const characters = [];
  for (let index = 0; index < text.length; index++) {
    characters.push({ text: text[index], probability: 1, x: positions[index], alternatives });
  }
  for (const other of alternatives.slice(1)) {
    const { start, end } = findDifference(text, other.text);
    for (const character of characters.slice(Math.max(0, start), end)) {
      character.probability -= other.probability;
    }
  }
  return characters;
}

const isEmpty = ({ alternatives }) => alternatives[0].text === "";

/**
 * Returns the characters of a line, with spaces between its tokens. A token that is most probably
 * empty passes its doubt to the nearest character, so that a dropped dash or digit is flagged.
 *
 * @param {import("./tokens.js").Token[]} tokens
 * @returns {import("./lineReader.js").Character[]}
 */
export function joinTokens(tokens) {
  const characters = [];
  for (const token of tokens) {
    if (isEmpty(token)) continue;
    if (characters.length > 0) {
      characters.push({ text: " ", probability: 1, x: token.left, alternatives: [] });
    }
    characters.push(...listCharacters(token));
  }
  for (const { left, alternatives } of tokens.filter(isEmpty)) {
    const visibleCharacters = characters.filter(({ text }) => text !== " ");
    const nearest = findMaximum(visibleCharacters, ({ x }) => -Math.abs(x - left));
    if (nearest) nearest.probability *= alternatives[0].probability;
  }
  return characters;
}
