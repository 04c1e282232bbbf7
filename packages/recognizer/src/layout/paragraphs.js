import { getBounds, getCenterX, getHeight, getOverlapX, getWidth } from "../image/box.js";
import { createPhrase, listWords } from "./lines.js";
import { countMatches, groupConsecutive } from "./sequences.js";
import {
  hasOpenEnding,
  isCaption,
  isListMarker,
  isParagraphNumber,
  isTableNote,
  startsInLowerCase,
} from "./tokens.js";

/**
 * One row of the "Text" sheet.
 *
 * @typedef {object} TextRow
 * @property {"text"} type
 * @property {import("./lines.js").Phrase[][]} cells The lines of each cell, from left to right.
 * @property {import("../pageContent.js").Box} box
 */

// In text heights. Justified prose has spaces of up to about this width.
const MIN_FIELD_GAP = 2;
const MAX_MARKER_GAP = 6;
const MAX_LABEL_WORD_COUNT = 4;
const MAX_VALUE_WORD_COUNT = 5;

function isNumberedSentence({ phrases }) {
  return (
    phrases.length === 2 &&
    isParagraphNumber(phrases[0].text) &&
    phrases[1].words.length > MAX_VALUE_WORD_COUNT
  );
}

/** Whether several of the lines or phrases start with a bullet or a number. */
export function isList(items) {
  return (
    countMatches(items, ({ words }) => isListMarker(words[0].text)) >= Math.max(2, items.length / 5)
  );
}

function splitFields(line) {
  const groups = groupConsecutive(line.phrases, (phrase, group) => {
    const gap = -getOverlapX(group.at(-1).box, phrase.box) / getHeight(line.box);
    const { text, words } = group.at(-1);
    const followsMarker =
      isListMarker(text) || isNumberedSentence(line) || (isCaption(text) && words.length <= 2);
    // A narrow justified column has wider spaces still.
    const isInSentence = [words[0], phrase.words[0]].every((word) =>
      /^\p{Ll}[\p{Ll},.-]*$/u.test(word.text),
    );
    return gap < (followsMarker || isInSentence ? MAX_MARKER_GAP : MIN_FIELD_GAP);
  });
  return groups.map((phrases) => createPhrase(listWords(phrases)));
}

/** Puts the value of `Label: value` in a cell of its own. */
function splitLabel(field) {
  const labelLength = field.words.findIndex(({ text }) => text.endsWith(":")) + 1;
  const valueLength = field.words.length - labelLength;
  const isLabelled =
    labelLength > 0 &&
    labelLength <= MAX_LABEL_WORD_COUNT &&
    valueLength > 0 &&
    valueLength <= MAX_VALUE_WORD_COUNT &&
    !isCaption(field.text);
  if (!isLabelled) return [field];
  return [field.words.slice(0, labelLength), field.words.slice(labelLength)].map(createPhrase);
}

function continuesParagraph(line, paragraph, textRight) {
  const previous = paragraph.at(-1);
  if (splitFields(previous).length > 1 || splitFields(line).length > 1) return false;
  const height = getHeight(previous.box);
  const gap = (line.box.top - previous.box.bottom) / height;
  const isSameSize =
    Math.abs(getHeight(line.box) / height - 1) < 0.3 || line.words[0].isHandwritten;
  if (!isSameSize || getOverlapX(previous.box, line.box) <= 0) return false;
  if (isListMarker(line.words[0].text) || isNumberedSentence(line) || isTableNote(line.text))
    return false;

  if (isCaption(previous.text) && previous.words.length <= 2) return gap < 1.6;

  const isLong = getWidth(previous.box) > 12 * height;
  if (hasOpenEnding(previous.text) || startsInLowerCase(line.text))
    return gap < (isLong ? 1.6 : 0.5);
  const isFull = previous.box.right + getWidth(line.words[0].box) + 2 * height > textRight;
  const isCentered = Math.abs(getCenterX(previous.box) - getCenterX(line.box)) < 0.5 * height;
  const isIndented = line.box.left - previous.box.left > 0.7 * height && !isCentered;
  return isLong && isFull && gap < 0.8 && !(isIndented && /[.:!?]$/.test(previous.text));
}

/**
 * Groups consecutive lines into paragraphs and rows of fields.
 *
 * @returns {TextRow[]}
 */
export function groupTextRows(lines) {
  if (lines.length === 0) return [];
  const textRight = getBounds(lines).right;
  return groupConsecutive(lines, (line, group) => continuesParagraph(line, group, textRight)).map(
    (group) => ({
      type: "text",
      box: getBounds(group),
      cells:
        group.length > 1
          ? [group]
          : splitFields(group[0])
              .flatMap(splitLabel)
              .map((field) => [field]),
    }),
  );
}
