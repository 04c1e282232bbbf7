export function assertNotAborted(signal) {
  if (signal.aborted) throw new Error("The operation was aborted.");
}

/** Resolves after `durationMs`, or as soon as `signal` aborts. */
export function waitForDuration(durationMs, signal) {
  return new Promise((resolve) => {
    const timer = setTimeout(endWait, signal.aborted ? 0 : durationMs);
    signal.addEventListener("abort", endWait);

    function endWait() {
      clearTimeout(timer);
      signal.removeEventListener("abort", endWait);
      resolve();
    }
  });
}
