// What a piece of text looks like. Layout needs only this coarse evidence; @quadrille/workbook
// decides the type of each cell.

const MONTH =
  "(?:jan|ene|gen|f[eé][bv]|m[aä]r|a[pbv]r|ma[yig]|ju[nil]|giu|lug|aug|ago|aoû|se[pt]|o[ckut]t|nov|d[eéi][cz])\\p{L}{0,6}";
const CURRENCY_PREFIX =
  "(?:[A-Z]{2,3} ?(?=[\\d,.' ]+[.,] ?\\d\\d)|[A-Z]{1,2}\\$|USD|EUR|GBP|CHF|INR|Rs|kr)";
const UNIT_SUFFIX = "(?:\\p{L}{1,3}\\.?|\\p{Ll}{4})";
const NUMERIC_PATTERN = new RegExp(`^${CURRENCY_PREFIX}?(?=.*\\d)\\P{L}+${UNIT_SUFFIX}?$`, "u");
const DATE_PATTERN = new RegExp(
  `^(?=.*\\d)(?:\\p{L}{2,9},? (?=\\d))?\\P{L}*${MONTH}\\P{L}*$`,
  "iu",
);
const PLACEHOLDER_PATTERN =
  /^(?:[-–—−:.…*†‡#✓✔✗×]{1,3}|n[./]?a[.*†‡]*|x|\p{Sc} ?[-–—]|[-–—] ?%)$/iu;
const BULLET_PATTERN = /^[•·▪■□◦○●◆♦❖➢➤►▶‣]$/;
const ENUMERATOR_PATTERN =
  /^(?:\(?(?:\d{1,3}|[a-z]|[ivx]{1,4})[.)]|\d{1,2}(?:\.\d{1,2})+\.|[⁰¹²³⁴-⁹]+)$/i;
// In italics, a 1 can be read as l.
const CAPTION_PATTERN =
  /^(?:table|tabelle|tableau|tabla|tabella|tabela|cuadro|quadro|exhibit|schedule|tab\.):? ?(?:[A-Z]?[-–.]?\d|[IVXl]+\b)/i;
const NOTE_PATTERN = /^(?:sources?|notes?|notas?|quellen?|fuentes?|fonte|abbreviations) ?:/i;
const OPEN_ENDING_PATTERN =
  /(?:\p{L}-|[,/&(]|(?:^| )(?:and|or|of|for|to|in|on|at|with|by|the|from|per|und|für|von|de|du|des|et|pour|para|di))$/u;

/** A number, amount, date, time or a placeholder for one. Such text never wraps. */
export function isValue(text) {
  return NUMERIC_PATTERN.test(text) || DATE_PATTERN.test(text) || PLACEHOLDER_PATTERN.test(text);
}

export function isNamedDate(text) {
  return DATE_PATTERN.test(text);
}

export function isDate(text) {
  return /^\d{1,4}([./-])\d\d?\1\d{2,4}$/.test(text) || isNamedDate(text);
}

/** A number that is complete by itself, as it has a decimal or thousands separator. */
export function isAmount(text) {
  return (
    /\d[.,] ?\d/.test(text) &&
    NUMERIC_PATTERN.test(text) &&
    !/(?<![.,]\d\d)-$|[–,/]$|^\/|\d\.\d\d?\.\d/.test(text)
  );
}

/** A time, a date or a document number, which receipts print right above and below their amounts. */
export function isReference(text) {
  return /\d:\d\d|\d\/\d+\/\d|#\d|\d{6}(?![.,]?\d)/.test(text);
}

export function isCurrencySign(text) {
  return /^\p{Sc}$/u.test(text);
}

export function isBullet(text) {
  return BULLET_PATTERN.test(text);
}

/** A bullet, or the number of a list item, section or footnote, such as `1.`, `(a)` or `2.1.`. */
export function isListMarker(text) {
  return isBullet(text) || ENUMERATOR_PATTERN.test(text);
}

/** The number of a paragraph, footnote or reference that has no point after it: `2.1`, `14`, `[3]`. */
export function isParagraphNumber(text) {
  return /^\[?\d{1,3}(?:\.\d{1,3})*\]?$/.test(text);
}

export function isNextNumber(text, previousText) {
  return Number(text) === Number(previousText) + 1;
}

/** `Table 2. Costs` is a caption, and `Table 2 shows the costs` is a sentence. */
export function isCaption(text) {
  return CAPTION_PATTERN.test(text) && !/^\S+ \S*\w \p{Ll}/u.test(text);
}

export function isTableNote(text) {
  return NOTE_PATTERN.test(text);
}

export function startsInLowerCase(text) {
  return /^\(?\p{Ll}(?!\p{Lu})/u.test(text);
}

/** Ends with a hyphen, a comma, a conjunction or an unclosed parenthesis. */
export function hasOpenEnding(text) {
  return OPEN_ENDING_PATTERN.test(text) || /\([^)]*$/.test(text);
}

export function countAlphabeticWords(text) {
  return text.split(" ").filter((word) => /\p{L}{2}/u.test(word)).length;
}
