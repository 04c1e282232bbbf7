import { CameraView } from "expo-camera";
import { useKeepAwake } from "expo-keep-awake";
import { Accelerometer } from "expo-sensors";
import { useEffect, useImperativeHandle, useRef, useState } from "react";
import { Platform } from "react-native";
import { SOURCE_JPEG_QUALITY } from "../scanning/jpegQuality";
import { createRotationTracker } from "../scanning/rotationTracker";

// Every live frame is a full picture, so a larger size slows the outline. These sizes leave a page
// that fills the preview about 2400 px. Each platform takes a smaller one if it lacks the size.
const PICTURE_SIZE = Platform.select({ ios: "3840x2160", android: "3264x2448" });

/**
 * The back camera's preview, which runs while it is mounted. After `onReady`, `ref.takePicture()`
 * resolves to a Picture. Calls must not overlap, and on Android one may never settle.
 */
export default function DeviceCamera({ ref, isTorchOn, onReady, onError, style }) {
  const viewRef = useRef(null);
  const [rotationTracker] = useState(createRotationTracker);
  // Auto-capture needs no touch, so the screen would lock during a long batch.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  useEffect(() => {
    // Android turns pictures by the accelerometer, but has no event that reports the rotation.
    if (Platform.OS !== "android") return undefined;
    const subscription = Accelerometer.addListener(rotationTracker.recordAcceleration);
    return () => subscription.remove();
  }, [rotationTracker]);

  useImperativeHandle(ref, () => ({
    async takePicture() {
      // A reference writes no file.
      const picture = await viewRef.current.takePictureAsync({
        pictureRef: true,
        // iOS encodes a JPEG even for a reference.
        quality: SOURCE_JPEG_QUALITY,
        shutterSound: false,
      });
      return {
        source: picture,
        previewRotation: rotationTracker.getPreviewRotation(picture),
        release: () => picture.release(),
      };
    },
  }));

  return (
    <CameraView
      ref={viewRef}
      facing="back"
      flash="off"
      animateShutter={false}
      enableTorch={isTorchOn}
      pictureSize={PICTURE_SIZE}
      responsiveOrientationWhenOrientationLocked
      onResponsiveOrientationChanged={rotationTracker.recordOrientation}
      onCameraReady={onReady}
      onMountError={onError}
      style={style}
    />
  );
}
