import { useEffect, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import { useServices } from "../context/ServicesContext";

// A camera that another app holds reports neither readiness nor an error.
const START_TIMEOUT_MS = 15_000;

/** Runs the camera while it is mounted, and feeds its pictures to `session` unless `isPaused`. */
export default function LiveCamera({ session, isPaused, isTorchOn }) {
  const { camera } = useServices();
  const { connectCamera, reportCameraFailure } = session.getState();
  const viewRef = useRef(null);
  const [connection, setConnection] = useState(null);

  function handleReady() {
    // Android reports readiness again each time that it reopens the camera.
    if (!connection) setConnection(connectCamera(() => viewRef.current.takePicture()));
  }

  useEffect(() => {
    if (connection) return undefined;
    const timer = setTimeout(reportCameraFailure, START_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [connection, reportCameraFailure]);

  useEffect(() => {
    if (!connection || isPaused) return undefined;
    connection.start();
    return connection.stop;
  }, [connection, isPaused]);

  return (
    <camera.View
      ref={viewRef}
      isTorchOn={isTorchOn}
      onReady={handleReady}
      onError={reportCameraFailure}
      style={StyleSheet.absoluteFill}
    />
  );
}
