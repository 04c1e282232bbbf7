// Control characters, lone surrogates and non-characters are invalid in XML. Bidirectional
// overrides would make a cell display its digits in another order than it stores them.
const UNSAFE_CHARACTERS =
  /[\p{Cc}\p{Cs}\u202a-\u202e\u2066-\u2069\ufffd\p{Noncharacter_Code_Point}]/gu;

/** A word of this length is still recognized with one misread letter. */
const MIN_FUZZY_WORD_LENGTH = 5;

/** Returns `text` on one line, with single spaces and only characters that XLSX can store. */
export function sanitizeText(text) {
  return text.replace(/\s/g, " ").replace(UNSAFE_CHARACTERS, "").replace(/ {2,}/g, " ").trim();
}

/**
 * @param {string} text
 * @returns {string} `text` in lower case and without accents, for comparison with keywords.
 */
export function foldText(text) {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase();
}

/** Returns the runs of Latin letters and the runs of digits in `text`, folded. */
export function listWords(text) {
  return foldText(text).match(/[a-z]+|\d+/g) ?? [];
}

/** Returns at most `maxLength` UTF-16 code units of `text`, without splitting a surrogate pair. */
export function truncateText(text, maxLength) {
  return text.slice(0, maxLength).replace(/[\ud800-\udbff]$/, "");
}

/** Returns true if at most one substitution, insertion or deletion turns `first` into `second`. */
export function isWithinOneEdit(first, second) {
  const [shorter, longer] = first.length <= second.length ? [first, second] : [second, first];
  let index = 0;
  while (index < shorter.length && shorter[index] === longer[index]) index += 1;
  const resumeIndex = shorter.length === longer.length ? index + 1 : index;
  return shorter.slice(resumeIndex) === longer.slice(index + 1);
}

/** Compares two folded words. A long word without digits may have one misread letter. */
export function isSameWord(first, second) {
  const isFuzzy = first.length >= MIN_FUZZY_WORD_LENGTH && !/\d/.test(first);
  return isFuzzy ? isWithinOneEdit(first, second) : first === second;
}
