import { createCamera } from "@quadrille/mobile/app/services/camera";
import DeviceCamera from "@quadrille/mobile/app/services/DeviceCamera";
import { useImperativeHandle, useRef } from "react";

// A browser opens a camera at 640 × 480, which the app refuses as too small to read.
const FULL_RESOLUTION = { width: { ideal: 3264 }, height: { ideal: 3264 }, resizeMode: "none" };

/** The app's own camera view, with a browser's pictures made to behave like a phone's. */
function BrowserCamera({ ref, onReady, onError, ...viewProps }) {
  const viewRef = useRef(null);

  async function configureVideo({ target: video }) {
    // expo-camera mirrors the preview of a webcam, but not its pictures.
    video.style.setProperty("transform", "none", "important");
    await video.srcObject.getVideoTracks()[0].applyConstraints(FULL_RESOLUTION);
  }

  function handleReady() {
    const listener = (event) => configureVideo(event).then(onReady, onError);
    document.querySelector("video")?.addEventListener("loadeddata", listener, { once: true });
  }

  useImperativeHandle(ref, () => ({
    async takePicture() {
      const { source } = await viewRef.current.takePicture();
      // The picture is a data URI, in the orientation of the preview.
      return { source, previewRotation: 0, release() {} };
    },
  }));

  return <DeviceCamera {...viewProps} ref={viewRef} onReady={handleReady} onError={onError} />;
}

export function createBrowserCamera() {
  return { ...createCamera(), View: BrowserCamera };
}
