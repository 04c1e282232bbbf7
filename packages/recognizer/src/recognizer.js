import { createBlocks } from "./blocks/index.js";
import { detectFigures } from "./figures/index.js";
import { analyzeLayout } from "./layout/index.js";
import { createOcr } from "./ocr/index.js";
import { readPageContent } from "./readPageContent.js";

/**
 * Loads the networks. Recognition blocks the event loop, so a server calls it in a child process.
 *
 * @param {object} [options]
 * @param {string} [options.modelDirectory] Replaces the packaged PP-OCR files.
 * @param {object} [options.networks] Replaces the loaded networks, for example by cached ones.
 */
export async function createRecognizer({ modelDirectory, networks } = {}) {
  const ocr = await createOcr({ modelDirectory, networks });

  /**
   * @param {Uint8Array} jpegBytes
   * @returns {Promise<import("@quadrille/workbook").RecognizedPage>}
   * @throws {Error} With `code` "invalid_image" or "unsupported_script".
   */
  async function recognizePage(jpegBytes) {
    const content = await readPageContent(jpegBytes, ocr);
    return { blocks: await createBlocks(analyzeLayout(content, detectFigures(content)), content) };
  }

  return { recognizePage };
}
