import { createUniqueName } from "./titles";

// File systems allow 255 bytes; the rest is left for a number and the extension.
const MAX_BASE_NAME_BYTES = 230;

function createBaseName(title) {
  const codePoints = [
    ...title
      // Windows and cloud drives reject these characters.
      .replace(/[\\/:*?"<>|]/g, "-")
      // expo-file-system leaves these unescaped in a URI, which Android then fails to parse.
      .replaceAll("[", "(")
      .replaceAll("]", ")")
      .replaceAll("^", "-")
      // A leading dot hides the file.
      .replace(/^[.\s]+|\.xlsx$/gi, ""),
  ];
  while (new TextEncoder().encode(codePoints.join("")).length > MAX_BASE_NAME_BYTES) {
    codePoints.pop();
  }
  return codePoints.join("").trim() || "Spreadsheet";
}

/** Returns a distinct, valid XLSX file name for each title. */
export function createXlsxFileNames(titles) {
  const baseNames = [];
  for (const title of titles) baseNames.push(createUniqueName(createBaseName(title), baseNames));
  return baseNames.map((baseName) => `${baseName}.xlsx`);
}
