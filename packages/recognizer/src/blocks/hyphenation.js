import { joinLines } from "../layout/lines.js";
import { groupConsecutive } from "../layout/sequences.js";
import { hasOpenEnding } from "../layout/tokens.js";

// Shorter parts, such as "in" and "for", are also syllables.
const MIN_COMPOUND_PART_LENGTH = 4;
const COMPOUND_PREFIXES = ["non", "self", "well"];

/** How often each word occurs on a page, by its lower-case form. */
export function countWordOccurrences(words) {
  const counts = new Map();
  const pageText = words.map(({ text }) => text).join(" ");
  for (const part of pageText.toLowerCase().match(/\p{L}+/gu) ?? []) {
    counts.set(part, (counts.get(part) ?? 0) + 1);
  }
  return counts;
}

function isSoftHyphen(line, nextLine, occurrenceCounts) {
  const head = line.text.match(/(?:^|[ ("])(\p{L}\p{Ll}+)-$/u)?.[1].toLowerCase();
  const tail = nextLine.text.match(/^\p{Ll}{2,}(?![\p{L}-])/u)?.[0];
  if (!head || !tail || COMPOUND_PREFIXES.includes(head) || hasOpenEnding(tail)) return false;
  const isWord = (part) => occurrenceCounts.get(part) > 1;
  const isCompound =
    [head, tail].every((part) => part.length >= MIN_COMPOUND_PART_LENGTH) &&
    [head, tail].some(isWord);
  return occurrenceCounts.has(head + tail) || !isCompound;
}

/**
 * Joins the lines of a paragraph without the hyphens that only break a word. A hyphen stays if the
 * page uses a part of the word by itself, as in a compound.
 *
 * @param {Map<string, number>} occurrenceCounts From `countWordOccurrences`.
 */
export function joinProseLines(lines, occurrenceCounts) {
  const groups = groupConsecutive(lines, (line, group) =>
    isSoftHyphen(group.at(-1), line, occurrenceCounts),
  );
  return joinLines(
    groups.map((group) => ({
      text: group
        .map(({ text }) => text)
        .join("\n")
        .replaceAll("-\n", ""),
    })),
  );
}
