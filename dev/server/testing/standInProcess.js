// A converter process without models. A page's text can be an instruction, as "name:argument".
import { existsSync, writeFileSync } from "node:fs";
import { startParentWatchdog } from "../../../server/src/worker/parentWatchdog.js";
import { readPageText } from "../../../server/testing/testPages.js";
import { waitUntil } from "../../../server/testing/waitUntil.js";
import { createRecognizedJson } from "./standInConverter.js";

const INSTRUCTIONS = {
  throw(code) {
    throw Object.assign(new Error("the stand-in recognizer failed"), { code });
  },
  crash() {
    process.kill(process.pid, "SIGKILL");
  },
  crashOnce(markerPath) {
    if (existsSync(markerPath)) return;
    writeFileSync(markerPath, "");
    INSTRUCTIONS.crash();
  },
  hang(pidPath) {
    if (pidPath) writeFileSync(pidPath, String(process.pid));
    Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0);
  },
  /** Waits until the test deletes the file. */
  async hold(pidPath) {
    writeFileSync(pidPath, String(process.pid));
    await waitUntil(() => !existsSync(pidPath));
  },
};

startParentWatchdog();

export default function confirmReady() {}

export async function recognizePage({ jpeg }) {
  const [name, argument] = readPageText(jpeg).split(":");
  await INSTRUCTIONS[name]?.(argument);
  return createRecognizedJson(name);
}

export { buildResult } from "../../../server/src/worker/buildResult.js";
