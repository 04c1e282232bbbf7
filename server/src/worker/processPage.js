import { ErrorCode } from "@quadrille/api-contract";
import { completeJob, failJob } from "../conversions/jobs.js";
import {
  countWaitingPages,
  findPageJpeg,
  findRecognizedDocument,
  saveRecognizedPage,
} from "../conversions/pages.js";
import { ConversionError } from "./converterPool.js";

async function convertPage({ database, converter }, pageKey) {
  const jpeg = await findPageJpeg(database, pageKey);
  if (jpeg) {
    const useAllCores = (await countWaitingPages(database)) === 1;
    await saveRecognizedPage(
      database,
      pageKey,
      await converter.recognizePage(jpeg, { useAllCores }),
    );
  }

  const recognizedJsons = await findRecognizedDocument(database, pageKey.runId);
  if (recognizedJsons.length === 0) return;
  const result = await converter.buildResult(recognizedJsons);
  if (!result) throw new ConversionError(ErrorCode.NO_CONTENT);
  await completeJob(database, pageKey.runId, result);
}

/**
 * Recognizes one page and, if it is the last of its job, builds the workbook. It is idempotent, and
 * does nothing for a job that has ended. A database error rejects, so that the task is retried.
 *
 * @param {import("../dependencies.js").Dependencies} dependencies
 * @param {import("../conversions/pages.js").PageKey} pageKey
 */
export async function processPage(dependencies, pageKey) {
  try {
    await convertPage(dependencies, pageKey);
  } catch (error) {
    if (!(error instanceof ConversionError)) throw error;
    await failJob(dependencies.database, pageKey.runId, error.code);
    dependencies.logger.info({ errorCode: error.code }, "job failed");
  }
}
