import { buildWorkbook, writeXlsx } from "@quadrille/workbook";

/** @type {import("./converterPool.js").Converter["buildResult"]} */
export async function buildResult(recognizedJsons) {
  const workbook = buildWorkbook(recognizedJsons.map((json) => JSON.parse(json)));
  if (workbook.sheets.length === 0) return null;
  return { previewJson: JSON.stringify(workbook), xlsx: await writeXlsx(workbook) };
}
