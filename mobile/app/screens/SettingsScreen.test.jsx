import { createFakeServices } from "@quadrille/dev-mobile/testing/fakeServices";
import { act, screen } from "@testing-library/react-native";
import { storeDocument } from "../testing/documentFixtures";
import { renderApp } from "../testing/renderApp";
import { pressElement } from "../testing/userActions";

let services;
let app;

async function openSettings() {
  app = await renderApp(services);
  await app.navigate("Settings");
}

async function deleteAllData() {
  await pressElement(/^Delete all data/);
  await pressElement("Delete all");
}

beforeEach(async () => {
  jest.useFakeTimers();
  services = createFakeServices();
  await storeDocument(services);
  await openSettings();
});

test("stores pages at 2400 px and uploads them as high quality", async () => {
  await pressElement(/^High \(2400 px\)/, "radio");
  await app.navigate("Home");
  app.photoPicker.photos = [{ width: 3000, height: 4000 }];

  await pressElement("Import photos");
  await pressElement(/^Convert/);

  expect(app.draftStore.getState().getPages()).toMatchObject([{ width: 1800, height: 2400 }]);
  expect(app.api.submissions[0].fields.quality).toBe("high");
});

test("keeps the image quality across a restart", async () => {
  await pressElement(/^High/, "radio");

  screen.unmount();
  await openSettings();

  expect(screen.getByRole("radio", { name: /^High/ })).toBeChecked();
});

test("says when a setting cannot be saved", async () => {
  services.storage.isFull = true;

  await pressElement(/^High/, "radio");

  expect(screen.getByText("Could not save to this phone")).toBeOnTheScreen();
});

test("Delete all data removes every document and file but the device id", async () => {
  await services.files.write("device-id", "device-1");

  await deleteAllData();

  expect([...services.files.stored.keys()]).toEqual(["device-id"]);
  expect(await services.storage.getAllKeys()).toEqual(["entitlement"]);
});

test("Delete all data keeps the purchase", async () => {
  await act(() => app.entitlementStore.getState().buy("yearly"));

  await deleteAllData();
  await app.navigate("Home");

  expect(screen.getByText("Premium")).toBeOnTheScreen();
});

test("says that pages are not kept", () => {
  expect(screen.getByText(/processed transiently and not kept/)).toBeOnTheScreen();
});
