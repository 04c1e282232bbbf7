import { getCenterY } from "../image/box.js";
import { createOcr } from "../ocr/index.js";
import { readPageContent } from "../readPageContent.js";
import { renderPage } from "./renderPage.js";

const ocr = await createOcr();

export const PRICE_ROWS = [
  ["Product", "Count", "Price"],
  ["Coffee", "12", "4.50"],
  ["Napkins", "250", "12.75"],
  ["Sugar", "36", "198.20"],
  ["Lemons", "48", "7.35"],
];

export function readContent(jpeg) {
  return readPageContent(jpeg, ocr);
}

export async function readElements(elements, pageOptions) {
  return readContent(await renderPage(elements, pageOptions));
}

/** The texts of the words, in rows whose centers differ by less than a third of a text height. */
export function getRows({ words, textHeight }) {
  const rows = [];
  for (const word of words.toSorted(
    (first, second) => getCenterY(first.box) - getCenterY(second.box),
  )) {
    const row = rows.at(-1);
    if (row && getCenterY(word.box) - getCenterY(row[0].box) < textHeight / 3) row.push(word);
    else rows.push([word]);
  }
  return rows.map((row) =>
    row.sort((first, second) => first.box.left - second.box.left).map(({ text }) => text),
  );
}

export function findWord({ words }, text) {
  const word = words.find((candidate) => candidate.text === text);
  if (!word)
    throw new Error(`No word "${text}" among: ${words.map((item) => item.text).join(" ")}`);
  return word;
}
