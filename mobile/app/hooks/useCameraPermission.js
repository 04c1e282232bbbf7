import { useEffect, useRef, useState } from "react";
import { useServices } from "../context/ServicesContext";
import useIsForeground from "./useIsForeground";

/**
 * Asks for the camera once, and checks again whenever the app returns, as from the system's
 * settings. Returns null until the first answer, then whether the camera is allowed.
 */
export default function useCameraPermission() {
  const { camera } = useServices();
  const isForeground = useIsForeground();
  const [isGranted, setIsGranted] = useState(null);
  const hasRequested = useRef(false);

  useEffect(() => {
    if (!isForeground) return;
    // Android's prompt sends the app to the background, so asking on each return would never end.
    const permissionPromise = hasRequested.current
      ? camera.getPermission()
      : camera.requestPermission();
    hasRequested.current = true;
    permissionPromise.then(
      ({ granted }) => setIsGranted(granted),
      () => setIsGranted(false),
    );
  }, [camera, isForeground]);

  return isGranted;
}
