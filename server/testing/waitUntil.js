import { setTimeout as sleep } from "node:timers/promises";

/** Polls `getValue` until it returns a truthy value, and resolves to that value. */
export async function waitUntil(getValue, { intervalMs = 20, timeoutMs = 150_000 } = {}) {
  const deadline = performance.now() + timeoutMs;
  while (performance.now() < deadline) {
    const value = await getValue();
    if (value) return value;
    await sleep(intervalMs);
  }
  throw new Error(`the condition is still false after ${timeoutMs} ms: ${getValue}`);
}
