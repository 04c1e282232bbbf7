import { createStore } from "zustand";
import { createAutoCapture, FrameStatus } from "./autoCapture";
import { analyzePicture } from "./frameAnalysis";
import { createFrameLoop } from "./frameLoop";

export const CapturePhase = Object.freeze({
  IDLE: "idle",
  /** The shutter was pressed, and the camera is still busy with an earlier frame. */
  REQUESTED: "requested",
  EXPOSING: "exposing",
  SAVING: "saving",
});

const NO_FRAME = { frame: null, frameStatus: FrameStatus.SEARCHING };

/** Fingerprints outlive a session, so that "Scan more" skips the page that is still on the desk. */
function pruneFingerprints(fingerprintsByPageId, draftPages) {
  for (const pageId of fingerprintsByPageId.keys()) {
    if (!draftPages.some(({ id }) => id === pageId)) fingerprintsByPageId.delete(pageId);
  }
}

/**
 * The state of one visit to the Scanner. It turns the camera's pictures into frames, and adds the
 * picture that auto-capture or the shutter selects to the open draft.
 *
 * @param {object} services
 * @param {{onCapture: () => void, onSaveError: (error: Error) => void}} callbacks
 */
export function createScanSession(services, { onCapture, onSaveError }) {
  const { draftStore, fingerprintsByPageId, pageFactory } = services;
  const draft = draftStore.getState();
  pruneFingerprints(fingerprintsByPageId, draft.getPages());
  let autoCapture = createAutoCapture();
  /** The index of the page that Retake removed, which the next capture takes. */
  let retakeIndex = null;

  /** Newest first, since the last page is the likeliest to be still in view. */
  function getCapturedFingerprints() {
    return draft
      .getPages()
      .flatMap(({ id }) => fingerprintsByPageId.get(id) ?? [])
      .reverse();
  }

  async function addPage(picture, frame) {
    const page = await pageFactory.createPage(picture.source, { source: "camera" });
    fingerprintsByPageId.set(page.id, frame.page?.fingerprint);
    await draft.addPages([page]);
    if (retakeIndex !== null) await draft.movePage(draft.getPages().length - 1, retakeIndex);
    retakeIndex = null;
    return page;
  }

  return createStore((set, get) => {
    async function capturePicture(picture, frame) {
      set({ capturePhase: CapturePhase.SAVING });
      onCapture();
      try {
        const page = await addPage(picture, frame);
        set({ review: { pageId: page.id, isTransient: get().isAuto && !page.isBlurry } });
      } catch (error) {
        // Otherwise the same page would fail again on the next frame.
        set({ isAuto: false });
        onSaveError(error);
      }
      set({ capturePhase: CapturePhase.IDLE });
    }

    async function handlePicture(picture, isStarted) {
      // This picture was exposed before the shutter was pressed.
      if (get().capturePhase === CapturePhase.REQUESTED) return;
      const frame = await analyzePicture(picture, services);
      if (!isStarted()) return;
      const frameStatus = autoCapture.evaluateFrame(frame, getCapturedFingerprints());
      set({ frame, frameStatus });

      const { isAuto, capturePhase } = get();
      // The picture that was found steady and sharp is the one that is kept.
      if (capturePhase === CapturePhase.EXPOSING || (isAuto && frameStatus === FrameStatus.READY)) {
        await capturePicture(picture, frame);
      }
    }

    function advancePhase(from, to) {
      if (get().capturePhase === from) set({ capturePhase: to });
    }

    return {
      ...NO_FRAME,
      isAuto: true,
      hasCameraFailed: false,
      capturePhase: CapturePhase.IDLE,
      /** @type {{pageId: string, isTransient: boolean} | null} The page that covers the preview. */
      review: null,

      setAuto: (isAuto) => set({ isAuto }),
      requestCapture: () => advancePhase(CapturePhase.IDLE, CapturePhase.REQUESTED),
      openReview: (pageId) => set({ review: { pageId, isTransient: false } }),
      closeReview: () => set({ review: null }),
      reportCameraFailure: () => set({ hasCameraFailed: true, capturePhase: CapturePhase.IDLE }),
      restartCamera: () => set({ hasCameraFailed: false }),

      retakePage({ id, index }) {
        retakeIndex = index;
        set({ review: null });
        return draft.removePage(id).catch(onSaveError);
      },

      /** Returns `{start, stop}` for the frames of one mounted camera. */
      connectCamera(takePicture) {
        const loop = createFrameLoop({
          takePicture() {
            advancePhase(CapturePhase.REQUESTED, CapturePhase.EXPOSING);
            return takePicture();
          },
          onPicture: (picture) => handlePicture(picture, loop.isStarted),
          onFailure: get().reportCameraFailure,
        });
        return {
          start: loop.start,
          stop() {
            loop.stop();
            autoCapture = createAutoCapture();
            set(NO_FRAME);
            if (get().capturePhase !== CapturePhase.SAVING) {
              set({ capturePhase: CapturePhase.IDLE });
            }
          },
        };
      },
    };
  });
}
