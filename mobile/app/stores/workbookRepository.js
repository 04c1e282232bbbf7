import { applyPatch, createPatch, writeXlsx } from "@quadrille/workbook";
import { createCorrectionsPath, getCorrectedXlsxPath } from "./filePaths";

/**
 * Reads and corrects the workbooks of done documents. A correction writes only a small patch beside
 * the preview file. The XLSX, which takes far longer, is written when it is shared.
 */
export function createWorkbookRepository({ files, documentStore, queryClient }) {
  const { getDocument, updateDocument } = documentStore.getState();

  async function readJson(path) {
    return JSON.parse(await files.readText(path));
  }

  /** Options of the react-query query whose data is `{original, corrected}`. */
  function createQueryOptions({ previewPath, correctionsPath }) {
    return {
      queryKey: ["workbook", previewPath],
      async queryFn() {
        const original = await readJson(previewPath);
        const corrected = correctionsPath
          ? applyPatch(original, await readJson(correctionsPath))
          : original;
        return { original, corrected };
      },
      staleTime: Infinity,
      // A workbook takes megabytes: it is released with its last screen, and never deeply compared.
      gcTime: 0,
      structuralSharing: false,
    };
  }

  /** Writes a file and then points `field` of the record to it. A failure changes neither. */
  async function attachFile(document, field, path, content) {
    await files.write(path, content);
    if (getDocument(document.id)?.previewPath !== document.previewPath) {
      await files.delete(path);
      throw new Error(
        `Document ${document.id} was deleted or reconverted while ${field} was written.`,
      );
    }
    try {
      await updateDocument(document.id, { [field]: path });
    } catch (error) {
      await Promise.allSettled([updateDocument(document.id, { [field]: document[field] })]);
      throw error;
    }
  }

  return {
    createQueryOptions,

    /**
     * @param {string} documentId
     * @param {(workbook: object) => object} correctWorkbook A correction of @quadrille/workbook.
     * @returns {Promise<object>} The corrected workbook, once it is stored.
     */
    async saveCorrection(documentId, correctWorkbook) {
      const document = getDocument(documentId);
      const options = createQueryOptions(document);
      const { original, corrected: previous } = await queryClient.query(options);
      const corrected = correctWorkbook(previous);
      const patchJson = JSON.stringify(createPatch(original, corrected));
      await attachFile(document, "correctionsPath", createCorrectionsPath(), patchJson);
      queryClient.setQueryData(options.queryKey, { original, corrected });
      return corrected;
    },

    /** Resolves to the path of an XLSX file that has every correction. */
    async prepareXlsx(documentId) {
      const document = getDocument(documentId);
      if (!document.correctionsPath) return document.xlsxPath;
      const xlsxPath = getCorrectedXlsxPath(document.correctionsPath);
      if (xlsxPath !== document.xlsxPath) {
        const { corrected } = await queryClient.query(createQueryOptions(document));
        await attachFile(document, "xlsxPath", xlsxPath, await writeXlsx(corrected));
      }
      return xlsxPath;
    },
  };
}
