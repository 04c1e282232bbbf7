import { useEffect, useEffectEvent, useImperativeHandle } from "react";

/**
 * The `camera` service. A test sets what the camera does: `isGranted`, `canStart`,
 * `pictureDurationMs`, and `getSource`, whose result becomes the source of each picture. The other
 * fields record what the app did.
 */
export function createFakeCamera(overrides = {}) {
  const getPermission = async () => ({ granted: camera.isGranted });

  async function takePicture() {
    camera.pictureCount += 1;
    const source = await camera.getSource();
    await new Promise((resolve) => setTimeout(resolve, camera.pictureDurationMs));
    camera.unreleasedCount += 1;
    return { source, previewRotation: 0, release: () => (camera.unreleasedCount -= 1) };
  }

  function startPreview(isTorchOn) {
    Object.assign(camera, { isRunning: true, isTorchOn });
    return () => Object.assign(camera, { isRunning: false, isTorchOn: false });
  }

  function FakeCameraView({ ref, isTorchOn, onReady }) {
    const reportReady = useEffectEvent(onReady);
    useImperativeHandle(ref, () => ({ takePicture }));
    useEffect(() => startPreview(isTorchOn), [isTorchOn]);
    useEffect(() => {
      if (camera.canStart) reportReady();
    }, []);
    return null;
  }

  const camera = {
    isGranted: false,
    canStart: true,
    pictureDurationMs: 700,
    getSource: () => null,

    isRunning: false,
    isTorchOn: false,
    pictureCount: 0,
    unreleasedCount: 0,
    hasOpenedSettings: false,

    View: FakeCameraView,
    takePicture,
    getPermission,
    requestPermission: getPermission,
    openSettings: async () => (camera.hasOpenedSettings = true),
    ...overrides,
  };
  return camera;
}
