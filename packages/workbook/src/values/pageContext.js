import { countMatches } from "../arrays.js";
import { listWords } from "../text.js";
import { findEvidence } from "./notation.js";
import { listReadings } from "./readings.js";

/** A smaller lead of foreign keywords can come from names, such as "von Neumann". */
const MIN_KEYWORD_LEAD = 2;
/** Fewer bare numbers, such as the heading "2.1", do not outweigh the language of their page. */
const MIN_VOTES_AGAINST_LANGUAGE = 3;

/** In running text, these are as likely a section number, a list or a bank's sort code. */
const EMBEDDED_CODE = /^(?:\d{1,2}\.\d{1,2}|\d,\d|\d\d-\d\d-\d\d)$/;

/** Common words of prose and of table headers that the other languages do not share. */
const ENGLISH_KEYWORDS = new Set(
  (
    "the and of for with from by to is are year month day amount number price cost value " +
    "quantity qty sales income revenue country city other"
  ).split(" "),
);
/** German, French, Spanish, Italian and Portuguese, which all put the day first. */
const CONTINENTAL_KEYWORDS = new Set(
  (
    "und der das fur von nach mit datum betrag menge summe preis wert anzahl jahr " +
    "les du pour avec montant prix quantite annee taux " +
    "del para por que factura fecha importe cantidad precio descripcion " +
    "di della importo prezzo quantita descrizione anno " +
    "dos valor preco quantidade descricao produto"
  ).split(" "),
);

/** Returns "english", "continental" or undefined, from the words and the currencies of a page. */
function detectRegion(pageText, hasDollars) {
  const words = [...new Set(listWords(pageText))];
  const englishCount = countMatches(words, (word) => ENGLISH_KEYWORDS.has(word));
  const continentalCount = countMatches(words, (word) => CONTINENTAL_KEYWORDS.has(word));
  if (englishCount > continentalCount) return "english";
  if (continentalCount >= englishCount + MIN_KEYWORD_LEAD || pageText.includes("R$"))
    return "continental";
  return hasDollars || /[£₹]/.test(pageText) ? "english" : undefined;
}

/** Square brackets hold citations, such as "[12,13]". */
function listEmbeddedReadings(text) {
  const tokens = text.replace(/\[.*?\]/g, " ").match(/[$€£]?\d[\d.,/-]*\d(?: ?[%€])?/g) ?? [];
  return tokens.filter((token) => !EMBEDDED_CODE.test(token)).map(listReadings);
}

/** Returns the readings of `text` as one value, or else those of each value in it. */
function listValueReadings(text) {
  const readings = listReadings(text);
  return readings.length > 0 ? [readings] : listEmbeddedReadings(text);
}

function isWeakEvidence(readingLists) {
  const votes = readingLists.filter((list) => list.length === 1 && list[0].decimalSeparator).flat();
  const hasUnit = ({ format }) => /[%"]/.test(format);
  return votes.length < MIN_VOTES_AGAINST_LANGUAGE && !votes.some(hasUnit);
}

/**
 * @typedef {object} PageContext
 * @property {NotationEvidence} evidence
 * @property {import("../model.js").Notation} fallback The likelier notation, without evidence.
 * @property {boolean} isEnglish English pages never use the comma of `1,234` as a decimal comma.
 */

/**
 * @param {string[]} texts The cells and paragraphs of a page, without its codes.
 * @returns {PageContext}
 */
export function createPageContext(texts) {
  const readingLists = texts.flatMap(listValueReadings);
  const evidence = findEvidence(readingLists);
  const pageText = texts.join(" ");
  const hasDollars = /(?:^|[^R])\$/.test(pageText);
  const region = detectRegion(pageText, hasDollars);
  const fallback = {
    decimalSeparator: region === "continental" ? "," : ".",
    dateOrder: hasDollars ? "MDY" : "DMY",
  };

  const contradictsRegion = region && evidence.decimalSeparator !== fallback.decimalSeparator;
  if (contradictsRegion && isWeakEvidence(readingLists)) evidence.decimalSeparator = undefined;
  const isDayFirst =
    region === "continental" ||
    evidence.decimalSeparator === "," ||
    (/[£€₹]/.test(pageText) && !hasDollars);
  if (isDayFirst) evidence.dateOrder ??= "DMY";
  return { evidence, fallback, isEnglish: region === "english" };
}
