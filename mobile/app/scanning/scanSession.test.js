import {
  blurImage,
  projectPage,
  renderScene,
  shiftCorners,
  TILTED_CORNERS,
} from "@quadrille/page-detection/testing";
import { createRuntime } from "../createRuntime";
import { createPhoto, createScannerServices, encodePixels } from "../testing/scannerFixtures";
import { advanceTime } from "../testing/startRuntime";
import { FrameStatus } from "./autoCapture";
import { createScanSession } from "./scanSession";

const FIRST_SHEET = createPhoto({ formSeed: 1 });
const SECOND_SHEET = createPhoto({ formSeed: 2 });
const EMPTY_DESK = createPhoto({ sheets: [] });
const BLURRY_SHEET = encodePixels(
  blurImage(blurImage(renderScene({ size: { width: 720, height: 960 } }), "x", 2), "x", 2),
);

/** Starts a session whose camera takes 700 ms for each picture and shows `photos` in a cycle. */
function startScanning(...photos) {
  const runtime = createRuntime(createScannerServices({ pictureDurationMs: 700 }));
  const { camera, draftStore, files } = runtime;
  const showPhotos = (...cycle) =>
    (camera.getSource = () => cycle[camera.pictureCount % cycle.length]);
  const onSaveError = jest.fn();
  const { getState } = createScanSession(runtime, { onCapture() {}, onSaveError });
  const connection = getState().connectCamera(camera.takePicture);
  showPhotos(...photos);
  connection.start();
  return {
    camera,
    connection,
    files,
    getState,
    getPages: draftStore.getState().getPages,
    onSaveError,
    showPhotos,
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe("auto-capture", () => {
  test("adds a cropped page within 3 s from a shaking hand", async () => {
    const shakenPhotos = [
      { roll: 0.05, offsetX: 0.01, offsetY: -0.008 },
      { roll: 0.07, offsetX: -0.01, offsetY: 0.006 },
      { roll: 0.06, offsetX: 0.006, offsetY: 0.012 },
    ].map(({ roll, offsetX, offsetY }) =>
      createPhoto({ corners: shiftCorners(projectPage({ tilt: 0.3, roll }), offsetX, offsetY) }),
    );
    const { getPages } = startScanning(...shakenPhotos);
    await advanceTime(3000);
    expect(getPages().map(({ width, height }) => width / height)).toEqual([
      expect.closeTo(0.707, 2),
    ]);
  });

  test("captures nothing while the page moves", async () => {
    const movedPhoto = createPhoto({ corners: shiftCorners(TILTED_CORNERS, 0, -0.07) });
    const { getPages, getState } = startScanning(FIRST_SHEET, movedPhoto);
    await advanceTime(6000);
    expect(getState().frameStatus).toBe(FrameStatus.MOVING);
    expect(getPages()).toEqual([]);
  });

  test.each([
    ["an empty desk", FrameStatus.NO_EDGES, () => EMPTY_DESK],
    ["a blurry page", FrameStatus.BLURRY, () => BLURRY_SHEET],
    ["a page in the dark", FrameStatus.TOO_DARK, () => createPhoto({ getLight: () => 0.15 })],
    [
      "a page with a corner out of view",
      FrameStatus.CUT_OFF,
      () =>
        createPhoto({ corners: shiftCorners(projectPage({ roll: 0.3, distance: 1.2 }), -0.1, 0) }),
    ],
    [
      "a distant page",
      FrameStatus.TOO_FAR,
      () => createPhoto({ corners: projectPage({ distance: 2 }) }),
    ],
  ])("captures nothing of %s, and reports %s", async (_, expected, getPhoto) => {
    const { getPages, getState } = startScanning(getPhoto());
    await advanceTime(4000);
    expect(getState().frameStatus).toBe(expected);
    expect(getPages()).toEqual([]);
  });

  test("does not capture the same page again after it left the view", async () => {
    const { getPages, getState, showPhotos } = startScanning(FIRST_SHEET);
    await advanceTime(2000);
    showPhotos(EMPTY_DESK);
    await advanceTime(2000);
    showPhotos(createPhoto({ corners: projectPage({ roll: -0.1 }), getLight: () => 0.7 }));
    await advanceTime(4000);
    expect(getState().frameStatus).toBe(FrameStatus.ALREADY_CAPTURED);
    expect(getPages()).toHaveLength(1);
  });

  test("captures the next sheet of the same form in the same position", async () => {
    const { getPages, showPhotos } = startScanning(FIRST_SHEET);
    await advanceTime(3000);
    showPhotos(SECOND_SHEET);
    await advanceTime(3000);
    expect(getPages()).toHaveLength(2);
  });

  test("waits for the shutter while Auto is off", async () => {
    const { getPages, getState } = startScanning(FIRST_SHEET);
    getState().setAuto(false);
    await advanceTime(3000);
    expect(getState().frameStatus).toBe(FrameStatus.READY);
    expect(getPages()).toEqual([]);
  });

  test("reports full storage once and turns Auto off", async () => {
    const { files, getState, onSaveError } = startScanning(FIRST_SHEET);
    files.isFull = true;
    await advanceTime(4000);
    expect(onSaveError).toHaveBeenCalledTimes(1);
    expect(getState().isAuto).toBe(false);
  });
});

describe("the shutter", () => {
  test("keeps the whole photo when no edges show", async () => {
    const { getPages, getState } = startScanning(EMPTY_DESK);
    getState().requestCapture();
    await advanceTime(3000);
    expect(getPages()).toMatchObject([
      { corners: null, width: 480, height: 640, source: "camera" },
    ]);
  });

  test("uses a picture from after the press, not the frame in progress", async () => {
    const { getPages, getState, showPhotos } = startScanning(EMPTY_DESK);
    showPhotos(FIRST_SHEET);
    getState().requestCapture();
    await advanceTime(1500);
    expect(getPages()[0].corners).toHaveLength(4);
  });

  test("keeps a blurry capture on screen", async () => {
    const { getPages, getState } = startScanning(BLURRY_SHEET);
    getState().requestCapture();
    await advanceTime(1500);
    expect(getState().review).toEqual({ pageId: getPages()[0].id, isTransient: false });
  });
});

test("a retaken page is captured again, at its old index", async () => {
  const { getPages, getState, showPhotos } = startScanning(FIRST_SHEET);
  await advanceTime(2000);
  showPhotos(SECOND_SHEET);
  await advanceTime(3000);
  const [firstPage, secondPage] = getPages();
  await getState().retakePage(firstPage);
  showPhotos(FIRST_SHEET);
  await advanceTime(3000);
  expect(getPages().map(({ id }) => id)).toEqual([getState().review.pageId, secondPage.id]);
});

test("frames leave no file and no picture in memory", async () => {
  const { camera, files } = startScanning(EMPTY_DESK);
  await advanceTime(2000);
  expect(camera).toMatchObject({ pictureCount: 3, unreleasedCount: 0 });
  expect([...files.cached.keys(), ...files.stored.keys()]).toEqual([]);
});

test("does not capture the frame that is in progress when the camera stops", async () => {
  const { connection, getPages } = startScanning(FIRST_SHEET);
  await advanceTime(1400);
  connection.stop();
  await advanceTime(3000);
  expect(getPages()).toEqual([]);
});
