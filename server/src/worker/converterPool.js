import { ErrorCode, PROCESSING_TIMEOUT_MS } from "@quadrille/api-contract";
import { Tinypool } from "tinypool";

/**
 * The CPU-bound steps of a job. Pages and previews cross the API process as JSON text, which it
 * never parses. Both steps reject with a ConversionError.
 *
 * @typedef {object} Converter
 * @property {(jpeg: Uint8Array, options?: {useAllCores: boolean}) => Promise<string>}
 *   recognizePage Returns a RecognizedPage.
 * @property {(recognizedJsons: string[]) => Promise<{previewJson: string, xlsx: Uint8Array} | null>}
 *   buildResult Returns null if the pages have no content.
 * @property {() => Promise<void>} close
 */

/** A step that takes longer counts as hung. Less frees the worker sooner, but risks a dense page. */
const STEP_TIMEOUT_MS = PROCESSING_TIMEOUT_MS / 2;

/** A process can die for a reason other than its page, such as the kernel's OOM killer. */
const MAX_ATTEMPT_COUNT = 2;

const PAGE_ERROR_CODES = new Set([ErrorCode.INVALID_IMAGE, ErrorCode.UNSUPPORTED_SCRIPT]);

/** An error that fails the job, with `code` as its `errorCode`. */
export class ConversionError extends Error {
  name = "ConversionError";

  constructor(code) {
    super(`conversion failed with errorCode ${code}`);
    this.code = code;
  }
}

/**
 * Starts the child processes and resolves when each has loaded its models. A process that crashes
 * or hangs is replaced. Threads would not do: terminating one during inference aborts its process.
 *
 * @param {object} options
 * @param {URL} options.moduleUrl A module with the exports of converterProcess.js.
 * @param {number} options.processCount
 * @param {object} [options.recognizerOptions]
 * @param {number} [options.timeoutMs]
 * @param {import("pino").Logger} options.logger
 * @returns {Promise<Converter>}
 */
export async function createConverterPool(options) {
  const {
    moduleUrl,
    processCount,
    recognizerOptions,
    timeoutMs = STEP_TIMEOUT_MS,
    logger,
  } = options;
  const pool = new Tinypool({
    filename: moduleUrl.href,
    runtime: "child_process",
    serialization: "advanced",
    minThreads: processCount,
    maxThreads: processCount,
    env: {
      // As sharp's docs advise: glibc would keep the freed rasters of each thread in its own pool.
      MALLOC_ARENA_MAX: "2",
      ...process.env,
      RECOGNIZER_OPTIONS: JSON.stringify(recognizerOptions),
    },
  });
  pool.on("error", (error) => logger.warn({ err: error }, "idle converter process exited"));

  async function runStep(name, input) {
    for (let attempt = 1; attempt <= MAX_ATTEMPT_COUNT; attempt++) {
      const signal = AbortSignal.timeout(timeoutMs);
      try {
        return await pool.run(input, { name, signal });
      } catch (error) {
        if (PAGE_ERROR_CODES.has(error.code)) throw new ConversionError(error.code);
        logger.error({ err: error, attempt }, `${name} failed`);
        if (signal.aborted) throw new ConversionError(ErrorCode.TIMEOUT);
      }
    }
    throw new ConversionError(ErrorCode.SERVER_ERROR);
  }

  await Promise.all(Array.from({ length: processCount }, () => pool.run()));
  return {
    recognizePage: (jpeg, options) => runStep("recognizePage", { jpeg, options }),
    buildResult: (recognizedJsons) => runStep("buildResult", recognizedJsons),
    close: () => pool.destroy(),
  };
}
