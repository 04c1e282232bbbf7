import { createTextBlock } from "@quadrille/workbook/testing";
import { buildResult } from "../../../server/src/worker/buildResult.js";
import { ConversionError } from "../../../server/src/worker/converterPool.js";
import { FAILING_PAGE, readPageText } from "../../../server/testing/testPages.js";

/** Returns the JSON of a RecognizedPage with `text` as its one paragraph. */
export function createRecognizedJson(text) {
  return JSON.stringify({ blocks: text ? [createTextBlock("paragraph", text)] : [] });
}

/** An in-process converter. `onRecognize` receives each page's text, and can delay its result. */
export function createStandInConverter(onRecognize) {
  return {
    buildResult,
    async recognizePage(jpeg) {
      await onRecognize?.(readPageText(jpeg));
      if (FAILING_PAGE.equals(jpeg)) throw new ConversionError("server_error");
      return createRecognizedJson(readPageText(jpeg));
    },
  };
}
