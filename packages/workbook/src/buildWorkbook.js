import { checkArithmetic } from "./arithmetic/checkArithmetic.js";
import { WORKBOOK_VERSION } from "./model.js";
import { groupContinuedTables } from "./sheets/continuedTables.js";
import { createSheetNames } from "./sheets/sheetNames.js";
import { joinTables } from "./sheets/tableParts.js";
import { createTableSheet, listTableEvidence } from "./sheets/tableSheet.js";
import { createTextSheet } from "./sheets/textSheet.js";
import { sanitizeText } from "./text.js";
import { isCodeColumn } from "./values/codes.js";
import { createPageContext } from "./values/pageContext.js";

/** Returns `page` with sanitized texts, and with `pageIndex` in each cell. */
function preparePage(page, pageIndex) {
  const prepareCell = (cell) => ({ pageIndex, ...cell, text: sanitizeText(cell.text) });
  return {
    blocks: page.blocks.map((block) =>
      block.type === "figure" ? block : { ...block, cells: block.cells.map(prepareCell) },
    ),
  };
}

function hasText({ blocks }) {
  return blocks.some(({ cells = [] }) => cells.some(({ text }) => text !== ""));
}

function listEvidenceTexts(block) {
  if (block.type === "table") return listTableEvidence(block);
  const texts = block.cells?.map(({ text }) => text) ?? [];
  return texts.filter((text, index) => index === 0 || !isCodeColumn(texts[index - 1], [text]));
}

/**
 * Builds one sheet for each table, and a last sheet "Text" if the pages hold anything else.
 *
 * @param {import("./recognizedPage.js").RecognizedPage[]} recognizedPages One document, in order.
 * @returns {import("./model.js").Workbook} Its `sheets` is empty if no page has text.
 */
export function buildWorkbook(recognizedPages) {
  const pages = recognizedPages.map(preparePage);
  if (!pages.some(hasText)) return { version: WORKBOOK_VERSION, sheets: [] };
  const pageContexts = pages.map(({ blocks }) =>
    createPageContext(blocks.flatMap(listEvidenceTexts)),
  );
  const groups = groupContinuedTables(pages);
  const names = createSheetNames(groups.map(([{ caption }]) => caption));
  const sheets = groups.map((parts, index) => {
    const { pageIndex } = parts[0].cells[0];
    return checkArithmetic(
      createTableSheet(joinTables(parts), names[index], pageContexts[pageIndex]),
    );
  });
  if (pages.some(({ blocks }) => blocks.some(({ type }) => type !== "table"))) {
    const sheetNameByTable = new Map(
      groups.flatMap((parts, index) => parts.map((part) => [part, names[index]])),
    );
    sheets.push(createTextSheet(pages, pageContexts, sheetNameByTable));
  }
  return { version: WORKBOOK_VERSION, sheets };
}
