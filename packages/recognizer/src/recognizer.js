import { createBlocks } from "./blocks/index.js";
import { detectFigures } from "./figures/index.js";
import { runWithArena } from "./image/arena.js";
import { analyzeLayout } from "./layout/index.js";
import { createOcr } from "./ocr/index.js";
import { readPageContent } from "./readPageContent.js";
import { createVisionReader } from "./vision/index.js";

/**
 * Loads the networks. Recognition blocks the event loop, so a server calls it in a child process.
 *
 * @param {object} [options]
 * @param {string} [options.modelDirectory] Replaces the packaged PP-OCR files.
 * @param {{url?: string, modelName?: string, apiKey?: string, timeoutMs?: number}}
 *   [options.visionModel] An OpenAI-compatible model that reads low-confidence crops again.
 * @param {object} [options.networks] Replaces the loaded networks, for example by cached ones.
 */
export async function createRecognizer({ modelDirectory, visionModel, networks } = {}) {
  const rereadWords = visionModel?.url ? createVisionReader(visionModel) : null;
  const ocr = await createOcr({ modelDirectory, networks });

  /**
   * @param {Uint8Array} jpegBytes
   * @param {{useAllCores?: boolean}} [options] `useAllCores` trades CPU time for a shorter wait.
   * @returns {Promise<import("@quadrille/workbook").RecognizedPage>}
   * @throws {Error} With `code` "invalid_image" or "unsupported_script".
   */
  function recognizePage(jpegBytes, { useAllCores = false } = {}) {
    const readLines = useAllCores ? ocr.readLinesInParallel : ocr.readLines;
    return runWithArena(async () => {
      const content = await readPageContent(jpegBytes, { ...ocr, readLines });
      if (rereadWords) content.words = await rereadWords(content);
      const elements = analyzeLayout(content, detectFigures(content));
      return { blocks: await createBlocks(elements, content) };
    });
  }

  return { recognizePage };
}
