import { useState } from "react";
import { useServices } from "../context/ServicesContext";
import { createScanSession } from "../scanning/scanSession";
import { ImageTooSmallError } from "../scanning/sourcePhoto";
import { playErrorHaptic, playImpactHaptic } from "../utils/haptics";
import { IMAGE_TOO_SMALL_TEXT } from "../utils/limitMessages";
import useFeedback from "./useFeedback";

/** Returns the store of this visit to the Scanner, with haptics and error messages attached. */
export default function useScanSession() {
  const services = useServices();
  const { showAlert, showSaveError } = useFeedback();

  function handleSaveError(error) {
    playErrorHaptic();
    if (error instanceof ImageTooSmallError) {
      showAlert({
        title: IMAGE_TOO_SMALL_TEXT,
        message: "This camera takes very small pictures. Import a photo instead.",
      });
    } else {
      showSaveError();
    }
  }

  const [session] = useState(() =>
    createScanSession(services, { onCapture: playImpactHaptic, onSaveError: handleSaveError }),
  );
  return session;
}
