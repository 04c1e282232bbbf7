import { useStore } from "zustand";
import { FrameStatus } from "../scanning/autoCapture";
import { CapturePhase } from "../scanning/scanSession";
import HintPill from "./HintPill";

const SAVING_HINT = { icon: "checkmark", text: "Got it. Straightening…" };

const HINT_BY_STATUS = {
  [FrameStatus.SEARCHING]: { icon: "scan-outline", text: "Point at a page" },
  [FrameStatus.NO_EDGES]: { icon: "book-outline", text: "No edges found. Tap the shutter" },
  [FrameStatus.TOO_DARK]: { icon: "sunny-outline", text: "More light needed" },
  [FrameStatus.TOO_FAR]: { icon: "expand-outline", text: "Move closer" },
  [FrameStatus.CUT_OFF]: { icon: "contract-outline", text: "Move back to fit the page" },
  [FrameStatus.MOVING]: { icon: "hand-left-outline", text: "Hold still" },
  [FrameStatus.BLURRY]: { icon: "hand-left-outline", text: "Hold still to focus" },
  [FrameStatus.ALREADY_CAPTURED]: { icon: "checkmark", text: "Scanned. Show the next page" },
  [FrameStatus.READY]: { icon: "checkmark", text: "Ready. Tap the shutter" },
};

function selectHint({ capturePhase, frameStatus }) {
  if (capturePhase === CapturePhase.SAVING) return SAVING_HINT;
  return HINT_BY_STATUS[capturePhase === CapturePhase.IDLE ? frameStatus : FrameStatus.MOVING];
}

/** Tells the user what the Scanner needs next. */
export default function ScanHint({ session }) {
  return <HintPill {...useStore(session, selectHint)} />;
}
