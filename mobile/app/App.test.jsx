import { createFakeServices } from "@quadrille/dev-mobile/testing/fakeServices";
import { render, screen } from "@testing-library/react-native";
import App from "./App";
import { storeDocument } from "./testing/documentFixtures";
import { renderApp } from "./testing/renderApp";
import { enterText, findSheetCell, press } from "./testing/userActions";

test("imports a photo, converts it, previews its cells and shares the file", async () => {
  const app = await renderApp();
  app.photoPicker.photos = [{ width: 3000, height: 4000 }];

  await press("Import photos");
  await enterText("Title", "Stock: March");
  await press(/^Convert/);
  await press("Share / Export");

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

  await press("Try again");

  expect(await screen.findByText("Invoice")).toBeOnTheScreen();
});
