import { setTimeout as sleep } from "node:timers/promises";

/**
 * Runs `callback` now, and again `intervalMs` after each run has ended or failed.
 *
 * @param {{name: string, intervalMs: number, logger: import("pino").Logger}} options
 * @param {(signal: AbortSignal) => Promise<void>} callback `signal` aborts on `stop`.
 * @returns {{stop: () => Promise<void>}} `stop` waits for the current run.
 */
export function startLoop({ name, intervalMs, logger }, callback) {
  const controller = new AbortController();
  const { signal } = controller;

  async function runLoop() {
    while (!signal.aborted) {
      await callback(signal).catch((error) => logger.error({ err: error }, `${name} failed`));
      await sleep(intervalMs, undefined, { signal }).catch(() => {});
    }
  }

  const loopEnd = runLoop();
  return {
    stop() {
      controller.abort();
      return loopEnd;
    },
  };
}
