import { Camera } from "expo-camera";
import { openSettings } from "expo-linking";
import DeviceCamera from "./DeviceCamera";

/**
 * @typedef {object} Picture A full-size photo in native memory, upright as the phone was held.
 * @property {object | string} source For `images.saveJpeg`.
 * @property {0 | 90 | 180 | 270} previewRotation Clockwise degrees that turn it into the preview.
 * @property {() => void} release Frees its memory.
 */

export function createCamera() {
  return {
    View: DeviceCamera,
    getPermission: Camera.getCameraPermissionsAsync,
    requestPermission: Camera.requestCameraPermissionsAsync,
    openSettings,
  };
}
