const LETTERS = "abcdefghijklmnopqrstuvwxyz";

/** The accented letters of German, French, Spanish, Italian and Portuguese. */
export const ACCENTED_LETTERS = "àáâãäçèéêëìíîïñòóôõöùúûüœ";
/** Letters of other European languages, which occur in names. */
export const RARE_LETTERS = "åæøýąćčęěğıłńőřśşšůźżžÅÆØČŁŠŽ";
/** Greek letters that serve as symbols and resemble no Latin letter. */
export const GREEK_LETTERS = "αβγδεηθκλµπρστφχωΔΣΩ";
export const CURRENCY_SIGNS = "$€£¥¢₹₩₽₺₪";
export const MARKS = "•✓✗☐☑☒○■★▲▼→←↑↓";
export const SYMBOLS = "!\"#%&'()*+,-./:;<=>?@[\\]^_{|}~¡¿«»§©®™°±×÷≤≥≈≠·†‡‰½¼¾";

/** The superscript form of each character that has one in the alphabet. */
export const SUPERSCRIPTS = Object.fromEntries(
  [..."0123456789abcdeo()"].map((character, index) => [character, "⁰¹²³⁴⁵⁶⁷⁸⁹ªᵇᶜᵈᵉº⁽⁾"[index]]),
);

/** The text of each class of the output layer. A change requires `npm run train`. */
export const ALPHABET = [
  "",
  ..." 0123456789ß",
  ...(LETTERS + ACCENTED_LETTERS),
  ...(LETTERS + ACCENTED_LETTERS).toUpperCase(),
  ...(RARE_LETTERS + GREEK_LETTERS + CURRENCY_SIGNS + MARKS + SYMBOLS),
  ...Object.values(SUPERSCRIPTS),
];

export const CLASS_COUNT = ALPHABET.length;
/** The CTC blank, which separates characters and has no text. */
export const BLANK_CLASS = 0;

/** Returns the class of each character of `text`, with -1 for one outside the alphabet. */
export function encodeText(text) {
  return [...text].map((character) => ALPHABET.indexOf(character));
}
