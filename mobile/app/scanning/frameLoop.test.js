import { createFakeCamera } from "@quadrille/dev-mobile/testing/fakeCamera";
import { createFrameLoop } from "./frameLoop";

function startLoop(cameraOptions) {
  const camera = createFakeCamera({ pictureDurationMs: 700, ...cameraOptions });
  const callbacks = { onPicture: jest.fn(), onFailure: jest.fn() };
  const loop = createFrameLoop({ takePicture: camera.takePicture, ...callbacks });
  loop.start();
  return { camera, loop, ...callbacks };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("a restart during a picture does not take a second one at the same time", async () => {
  const { camera, loop } = startLoop();
  loop.stop();
  loop.start();
  await jest.advanceTimersByTimeAsync(699);
  expect(camera.pictureCount).toBe(1);
});

test("takes no picture after it is stopped", async () => {
  const { camera, loop } = startLoop();
  await jest.advanceTimersByTimeAsync(750);
  loop.stop();
  await jest.advanceTimersByTimeAsync(5000);
  expect(camera.pictureCount).toBe(1);
});

test("recovers from a rejected call", async () => {
  const getSource = jest.fn().mockRejectedValueOnce(new Error("Camera is not ready."));
  const { onPicture, onFailure } = startLoop({ getSource });
  await jest.advanceTimersByTimeAsync(1500);
  expect(onPicture).toHaveBeenCalledTimes(1);
  expect(onFailure).not.toHaveBeenCalled();
});

test("gives up on a camera that keeps rejecting", async () => {
  const { camera, onFailure } = startLoop({
    getSource: jest.fn().mockRejectedValue(new Error("Capture failed.")),
  });
  await jest.advanceTimersByTimeAsync(60_000);
  expect(onFailure).toHaveBeenCalledTimes(1);
  expect(camera.pictureCount).toBe(6);
});

test("gives up on a call that never settles, without overlapping it", async () => {
  const { camera, onFailure } = startLoop({ getSource: () => new Promise(() => {}) });
  await jest.advanceTimersByTimeAsync(60_000);
  expect(onFailure).toHaveBeenCalledTimes(1);
  expect(camera.pictureCount).toBe(1);
});

test("releases a picture that arrives after the timeout", async () => {
  const { camera, onPicture } = startLoop({ pictureDurationMs: 20_000 });
  await jest.advanceTimersByTimeAsync(30_000);
  expect(onPicture).not.toHaveBeenCalled();
  expect(camera.unreleasedCount).toBe(0);
});
