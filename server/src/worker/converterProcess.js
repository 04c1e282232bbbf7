// The module that each child process of converterPool.js runs.
import { createRecognizer } from "@quadrille/recognizer";
import { startParentWatchdog } from "./parentWatchdog.js";

startParentWatchdog();
const recognizer = await createRecognizer(JSON.parse(process.env.RECOGNIZER_OPTIONS));

/** The pool calls this at start. The call returns once this module, with its models, is loaded. */
export default function confirmReady() {}

export async function recognizePage({ jpeg, options }) {
  return JSON.stringify(await recognizer.recognizePage(jpeg, options));
}

export { buildResult } from "./buildResult.js";
