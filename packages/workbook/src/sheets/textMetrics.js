import { DEFAULT_FONT_SIZE } from "../model.js";

// Upper bounds of Arial's advance widths, in digit widths.
const NARROW_CHARACTERS = new Set(" .,:;'!|/ijlftI");
const SEMI_NARROW_CHARACTERS = new Set('()[]-r"*');
const WIDE_CHARACTERS = new Set("mMW%@—…");
const WIDTHS = { narrow: 0.5, semiNarrow: 0.7, regular: 1, capital: 1.3, wide: 1.8 };
const FIRST_CJK_CHARACTER = "\u2e80";
const BOLD_FACTOR = 1.1;

function measureCharacter(character) {
  if (NARROW_CHARACTERS.has(character)) return WIDTHS.narrow;
  if (SEMI_NARROW_CHARACTERS.has(character)) return WIDTHS.semiNarrow;
  if (WIDE_CHARACTERS.has(character) || character >= FIRST_CJK_CHARACTER) return WIDTHS.wide;
  const isCapitalWidth = character === "w" || character !== character.toLowerCase();
  return isCapitalWidth ? WIDTHS.capital : WIDTHS.regular;
}

/** Returns the width of `text` on one line, in digit widths of the default font. */
export function measureText(text, { bold, fontSize = DEFAULT_FONT_SIZE }) {
  let width = 0;
  for (const character of text) width += measureCharacter(character);
  return (width * (bold ? BOLD_FACTOR : 1) * fontSize) / DEFAULT_FONT_SIZE;
}

/** Returns the number of lines that `text` takes when it wraps at `maxWidth` digit widths. */
export function countLines(text, style, maxWidth) {
  const spaceWidth = measureText(" ", style);
  let lineCount = 0;
  let lineWidth = Infinity;
  for (const word of text.split(" ")) {
    const wordWidth = measureText(word, style);
    if (lineWidth + spaceWidth + wordWidth <= maxWidth) {
      lineWidth += spaceWidth + wordWidth;
    } else {
      const wordLineCount = Math.max(1, Math.ceil(wordWidth / maxWidth));
      lineCount += wordLineCount;
      lineWidth = wordWidth - (wordLineCount - 1) * maxWidth;
    }
  }
  return lineCount;
}
