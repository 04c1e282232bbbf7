import { createFakeServices } from "@quadrille/dev-mobile/testing/fakeServices";
import { render, screen, waitFor } from "@testing-library/react-native";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import * as SplashScreen from "expo-splash-screen";
import App from "./App";
import { storeDocument } from "./testing/documentFixtures";
import { renderApp } from "./testing/renderApp";
import { enterText, findSheetCell, pressElement, setAppState } from "./testing/userActions";

jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

jest.mock("expo-splash-screen", () => ({
  preventAutoHideAsync: async () => true,
  hide: jest.fn(),
}));

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

test("imports a photo, converts it, previews its cells and shares the file", async () => {
  const app = await renderApp();
  app.photoPicker.photos = [{ width: 3000, height: 4000 }];

  await pressElement("Import photos");
  await enterText("Title", "Stock: March");
  await pressElement(/^Convert/);
  await pressElement("Share / Export");

  expect(await findSheetCell("Pencil")).toBeOnTheScreen();
  expect(app.sharing.shares).toEqual([
    [{ path: expect.stringMatching(/\.xlsx$/), fileName: "Stock- March.xlsx" }],
  ]);
});

test("offers to try again when the records cannot be read", async () => {
  const services = createFakeServices();
  await storeDocument(services, { title: "Invoice" });
  jest.spyOn(services.storage, "getAllKeys").mockRejectedValueOnce(new Error("disk I/O error"));
  render(<App services={services} />);

  await pressElement("Try again");

  expect(await screen.findByText("Invoice")).toBeOnTheScreen();
});

test("hides the splash screen also when the records cannot be read", async () => {
  const services = createFakeServices();
  jest.spyOn(services.storage, "getAllKeys").mockRejectedValue(new Error("disk I/O error"));

  render(<App services={services} />);

  await screen.findByText("Your documents could not be opened");
  expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
});

test("starts although the cache cannot be cleared", async () => {
  const services = createFakeServices();
  jest.spyOn(services.files, "clearCache").mockRejectedValue(new Error("The file is in use."));

  await renderApp(services);

  expect(screen.getByText("Scan your first document")).toBeOnTheScreen();
});

test("writes an unsaved record when the user returns from freeing up space", async () => {
  const app = await renderApp();
  app.photoPicker.photos = [{ width: 3000, height: 4000 }];
  await pressElement("Import photos");
  app.storage.isFull = true;
  await enterText("Title", "Receipts");
  await setAppState("background");

  app.storage.isFull = false;
  await setAppState("active");

  expect([...app.storage.values.values()]).toContainEqual(expect.stringContaining("Receipts"));
});

test("keeps the screen on until the last job ends", async () => {
  const services = createFakeServices();
  services.api.jobStatus = "processing";
  await storeDocument(services, { status: "queued" });
  await renderApp(services);
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
  expect(deactivateKeepAwake).not.toHaveBeenCalled();

  services.api.jobStatus = "done";

  await waitFor(() => expect(deactivateKeepAwake).toHaveBeenCalledTimes(1));
});
