import { render, screen } from "@testing-library/react-native";
import { Accelerometer } from "expo-sensors";
import { createRef } from "react";
import { Platform } from "react-native";
import DeviceCamera from "./DeviceCamera";

jest.mock("expo-camera", () => ({ CameraView: "CameraView" }));
jest.mock("expo-sensors", () => ({
  Accelerometer: { addListener: jest.fn(() => ({ remove() {} })) },
}));

const PORTRAIT = { width: 2448, height: 3264 };
const LANDSCAPE = { width: 3264, height: 2448 };

// What iOS and Android report for each way to hold the phone.
const UPRIGHT = { orientation: "portrait", acceleration: { x: 0, y: 0.8, z: 0.6 } };
const UPSIDE_DOWN = { orientation: "portraitUpsideDown", acceleration: { x: 0, y: -0.8, z: 0.6 } };
const TOP_TO_LEFT = { orientation: "landscapeLeft", acceleration: { x: 0.8, y: 0, z: 0.6 } };
const TOP_TO_RIGHT = { orientation: "landscapeRight", acceleration: { x: -0.8, y: 0, z: 0.6 } };
const FLAT = { orientation: null, acceleration: { x: 0.2, y: -0.1, z: 0.97 } };

function renderCamera(pictureSize = PORTRAIT) {
  const ref = createRef();
  const takePictureAsync = jest.fn(async () => pictureSize);
  render(<DeviceCamera ref={ref} />, { createNodeMock: () => ({ takePictureAsync }) });
  return { takePicture: ref.current.takePicture, takePictureAsync };
}

function holdPhone({ orientation, acceleration }) {
  if (Platform.OS === "android") Accelerometer.addListener.mock.lastCall[0](acceleration);
  else if (orientation) screen.root.props.onResponsiveOrientationChanged({ orientation });
}

test("takes pictures with no file, sound or flash", async () => {
  const { takePicture, takePictureAsync } = renderCamera();
  await takePicture();
  expect(takePictureAsync).toHaveBeenCalledWith({
    pictureRef: true,
    quality: 0.92,
    shutterSound: false,
  });
  expect(screen.root.props).toMatchObject({ animateShutter: false, flash: "off" });
});

test.each([
  ["upright", 0, UPRIGHT, PORTRAIT],
  ["upside down", 180, UPSIDE_DOWN, PORTRAIT],
  ["with its top to the left", 90, TOP_TO_LEFT, LANDSCAPE],
  ["with its top to the right", 270, TOP_TO_RIGHT, LANDSCAPE],
])("a picture from a phone held %s turns %i° into the preview", async (_, expected, pose, size) => {
  const { takePicture } = renderCamera(size);
  holdPhone(pose);
  expect((await takePicture()).previewRotation).toBe(expected);
});

test("a phone that is laid flat keeps its last rotation", async () => {
  const { takePicture } = renderCamera(LANDSCAPE);
  holdPhone(TOP_TO_RIGHT);
  holdPhone(FLAT);
  expect((await takePicture()).previewRotation).toBe(270);
});

test("a portrait picture is not turned when the phone turns after the exposure", async () => {
  const { takePicture } = renderCamera(PORTRAIT);
  holdPhone(TOP_TO_LEFT);
  expect((await takePicture()).previewRotation).toBe(0);
});
