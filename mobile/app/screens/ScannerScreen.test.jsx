import { act, screen } from "@testing-library/react-native";
import { storePage } from "../testing/documentFixtures";
import { renderApp } from "../testing/renderApp";
import { createPhoto, createScannerServices } from "../testing/scannerFixtures";
import { advanceScreenTime, pressElement, setAppState } from "../testing/userActions";

const PHOTO = createPhoto();

async function openScanner({ pageCount = 0, ...cameraOptions } = {}) {
  const app = await renderApp(createScannerServices({ getSource: () => PHOTO, ...cameraOptions }));
  const pages = await Promise.all(Array.from({ length: pageCount }, () => storePage(app)));
  if (pageCount > 0) await act(() => app.draftStore.getState().addPages(pages));
  await app.navigate("Scanner");
  return app;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe("without the camera permission", () => {
  test("the Settings button opens the system's settings", async () => {
    const { camera } = await openScanner({ isGranted: false });
    await pressElement("Open Settings");
    expect(camera).toMatchObject({ hasOpenedSettings: true, isRunning: false });
  });

  test("the camera starts when the user returns with the permission", async () => {
    const { camera } = await openScanner({ isGranted: false });
    await setAppState("background");
    camera.isGranted = true;
    await setAppState("active");
    expect(camera.isRunning).toBe(true);
  });
});

describe("a capture", () => {
  test("is in the tray within 3 s, and shown with Retake and Adjust corners", async () => {
    await openScanner();
    await advanceScreenTime(3000);
    for (const name of ["Page 1", "Retake", "Adjust corners"]) {
      expect(screen.getByRole("button", { name })).toBeOnTheScreen();
    }
  });

  test("gives way to the preview without a tap", async () => {
    await openScanner();
    await advanceScreenTime(1550);
    await advanceScreenTime(2500);
    await advanceScreenTime(1000);
    expect(screen.getByText("Scanned. Show the next page")).toBeOnTheScreen();
  });

  test.each([
    ["Adjust corners", "AdjustCorners"],
    ["Done", "BatchReview"],
  ])("has a button %s that opens the route %s", async (buttonName, routeName) => {
    const { navigation } = await openScanner();
    await advanceScreenTime(1550);
    await pressElement(buttonName);
    expect(navigation.getCurrentRoute().name).toBe(routeName);
  });

  test("is deleted by Retake", async () => {
    const { files } = await openScanner();
    await advanceScreenTime(1550);
    await pressElement("Retake");
    expect(screen.queryByRole("button", { name: "Page 1" })).toBeNull();
    expect(files.stored.size).toBe(0);
  });
});

test("captures while offline", async () => {
  const { api, network } = await openScanner();
  api.isReachable = false;
  await act(async () => network.setOnline(false));
  await advanceScreenTime(3000);
  expect(screen.getByRole("button", { name: "Page 1" })).toBeOnTheScreen();
});

test("the shutter captures while Auto is off", async () => {
  await openScanner();
  await pressElement("Auto", "switch");
  await advanceScreenTime(3000);
  expect(screen.getByText("Ready. Tap the shutter")).toBeOnTheScreen();
  await pressElement("Shutter");
  await advanceScreenTime(1500);
  expect(screen.getByRole("button", { name: "Page 1" })).toBeOnTheScreen();
});

test("Scan more does not capture the page that is still on the desk", async () => {
  await openScanner();
  await advanceScreenTime(1550);
  await pressElement("Done");
  await pressElement("Scan more");
  await advanceScreenTime(3000);
  expect(screen.getByText("Scanned. Show the next page")).toBeOnTheScreen();
});

test("the torch responds while a picture is in progress", async () => {
  const { camera } = await openScanner();
  await pressElement("Torch", "switch");
  expect(camera).toMatchObject({ isTorchOn: true, pictureCount: 1 });
});

test("takes no picture once the batch has 20 pages", async () => {
  const { camera } = await openScanner({ pageCount: 20 });
  expect(screen.getByText("A batch holds up to 20 pages. Tap Done")).toBeOnTheScreen();
  expect(camera.pictureCount).toBe(0);
});

describe("the camera stops", () => {
  test("in the background", async () => {
    const { camera } = await openScanner();
    await setAppState("background");
    await advanceScreenTime(5000);
    expect(camera).toMatchObject({ isRunning: false, pictureCount: 1, unreleasedCount: 0 });
  });

  test("under another screen", async () => {
    const { camera } = await openScanner({ pageCount: 1 });
    await pressElement("Page 1");
    await pressElement("Adjust corners");
    expect(camera.isRunning).toBe(false);
  });
});

describe.each([
  ["never starts", { canStart: false }],
  ["never returns a picture", { getSource: () => new Promise(() => {}) }],
  ["keeps failing", { getSource: () => Promise.reject(new Error("Capture failed.")) }],
])("a camera that %s", (_, cameraOptions) => {
  test("is reported, and scans after Try again", async () => {
    const { camera } = await openScanner(cameraOptions);
    await pressElement("Shutter");
    await advanceScreenTime(15_000);
    expect(screen.getByText("The camera is not responding")).toBeOnTheScreen();
    Object.assign(camera, { canStart: true, getSource: () => PHOTO });
    await pressElement("Try again");
    await advanceScreenTime(1550);
    expect(screen.getByRole("button", { name: "Page 1" })).toBeOnTheScreen();
  });
});
