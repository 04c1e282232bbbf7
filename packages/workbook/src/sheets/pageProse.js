// What the text around a table says about the end of a document.
import { foldText, isSameWord, listWords } from "../text.js";

/** In a longer text, "continued" is a word of a sentence. */
const MAX_NOTE_LENGTH = 120;
/** "Continued on page 2" is a note, and "Thank you for your continued business" is not. */
const CONTINUATION_NOTE =
  /\b(?:continued(?! (?!on|from|overleaf|page)[a-z])|cont['’]?d|fortsetzung|continuacion|continuacao|continuazione)\b|\((?:cont\.?|suite|segue|continua)\)/;
const PAGE_NUMBER =
  /\b(?:page|seite|blatt|pagina|pag|p)\.? ?(\d+)(?: ?(?:of|von|sur|de|di|\/) ?(\d+))?|^[-– ]*\d{1,3}(?: ?\/ ?\d+)?[-– ]*$/;

export function listProseTexts(blocks) {
  return blocks.flatMap(({ type, cells = [] }) =>
    type === "table" ? [] : cells.map(({ text }) => text),
  );
}

export function isContinuationNote(text) {
  return text.length <= MAX_NOTE_LENGTH && CONTINUATION_NOTE.test(foldText(text));
}

/** Returns `{number, count}` for each text such as "Page 2 of 3". `count` can be undefined. */
function listPageNumbers({ blocks }) {
  return listProseTexts(blocks)
    .filter((text) => text.length <= MAX_NOTE_LENGTH)
    .flatMap((text) => {
      const [, number, count] = PAGE_NUMBER.exec(foldText(text)) ?? [];
      return number ? [{ number, count }] : [];
    });
}

/** Returns true if the page numbers end on `previousPage`, or start again on `page`. */
export function restartsPageNumbers(previousPage, page) {
  const pageNumbers = listPageNumbers(page);
  return (
    listPageNumbers(previousPage).some(({ number, count }) => number === count) ||
    (pageNumbers.length > 0 && pageNumbers.every(({ number }) => number === "1"))
  );
}

function listContentWords(text) {
  return listWords(foldText(text).replace(PAGE_NUMBER, ""));
}

/** Gives "Class 5a" and "Class 5b", or two dates, the same text. */
function maskIdentifiers(words) {
  return words.join().replace(/\b(?:\d+|[a-z])\b/g, "#");
}

/** Returns true if one of `texts` is more than a page number or a running header of earlier pages. */
export function introducesContent(texts, earlierPages) {
  const earlierLines = earlierPages
    .flatMap(({ blocks }) => listProseTexts(blocks))
    .map(listContentWords);
  const earlierWords = [...new Set(earlierLines.flat())];
  const isNewWord = (word) => !earlierWords.some((earlierWord) => isSameWord(word, earlierWord));

  function changesIdentifier(words) {
    const versions = earlierLines.filter(
      (line) => maskIdentifiers(line) === maskIdentifiers(words),
    );
    const isRepeated = versions.some((line) => line.join() === words.join());
    return words.length > 1 && versions.length > 0 && !isRepeated;
  }

  return texts
    .map(listContentWords)
    .some((words) => words.some(isNewWord) || changesIdentifier(words));
}
