import { createTextBlock } from "@quadrille/workbook/testing";
import { buildResult } from "../../../server/src/worker/buildResult.js";
import { ConversionError } from "../../../server/src/worker/converterPool.js";
import { FAILING_PAGE, readPageText } from "../../../server/testing/testPages.js";

/** Returns the JSON of a RecognizedPage with `text` as its one paragraph. */
export function createRecognizedJson(text) {
  return JSON.stringify({ blocks: text ? [createTextBlock("paragraph", text)] : [] });
}

/** An in-process converter. `onRecognize` gets each page's text and options, and can delay it. */
export function createStandInConverter(onRecognize) {
  return {
    buildResult,
    async recognizePage(jpeg, options) {
      await onRecognize?.(readPageText(jpeg), options);
      if (FAILING_PAGE.equals(jpeg)) throw new ConversionError("server_error");
      return createRecognizedJson(readPageText(jpeg));
    },
  };
}
