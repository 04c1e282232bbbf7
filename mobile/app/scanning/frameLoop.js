import pTimeout, { TimeoutError } from "p-timeout";

// Leaves the JavaScript thread to touches between frames, and limits the drain on the battery.
const FRAME_GAP_MS = 100;

// Slow phones take 4 s for a picture in dim light.
const PICTURE_TIMEOUT_MS = 8000;

// A camera that has just started, or was interrupted, rejects for a moment and then recovers.
const MAX_FAILURE_COUNT = 6;
const RETRY_DELAY_MS = 500;

/**
 * Takes pictures one at a time while it is started.
 *
 * @param {object} callbacks
 * @param {() => Promise<import("../services/camera").Picture>} callbacks.takePicture
 * @param {(picture: object) => Promise<void>} callbacks.onPicture The picture is released after it.
 * @param {() => void} callbacks.onFailure The camera hangs or keeps failing; the loop has stopped.
 */
export function createFrameLoop({ takePicture, onPicture, onFailure }) {
  let isStarted = false;
  let isBusy = false;
  let failureCount = 0;
  let timer = null;

  async function processPicture() {
    const picturePromise = takePicture();
    try {
      const picture = await pTimeout(picturePromise, { milliseconds: PICTURE_TIMEOUT_MS });
      if (isStarted) await onPicture(picture);
    } finally {
      // Also releases a picture that arrives after the timeout.
      picturePromise.then((picture) => picture.release()).catch(() => {});
    }
  }

  function handleError(error) {
    failureCount += 1;
    // After a timeout the call is still pending, so another would overlap it.
    if (isStarted && (error instanceof TimeoutError || failureCount >= MAX_FAILURE_COUNT)) {
      isStarted = false;
      onFailure();
    }
  }

  async function runIteration() {
    isBusy = true;
    try {
      await processPicture();
      failureCount = 0;
    } catch (error) {
      handleError(error);
    }
    isBusy = false;
    if (isStarted) {
      timer = setTimeout(runIteration, failureCount > 0 ? RETRY_DELAY_MS : FRAME_GAP_MS);
    }
  }

  return {
    isStarted: () => isStarted,

    start() {
      if (isStarted) return;
      isStarted = true;
      if (!isBusy) runIteration();
    },

    stop() {
      isStarted = false;
      clearTimeout(timer);
    },
  };
}
