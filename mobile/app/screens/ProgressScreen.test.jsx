import { createFakeServices } from "@quadrille/dev-mobile/testing/fakeServices";
import { screen, waitFor } from "@testing-library/react-native";
import { storeDocument } from "../testing/documentFixtures";
import { renderApp } from "../testing/renderApp";
import { pressElement } from "../testing/userActions";

let services;

beforeEach(async () => {
  jest.useFakeTimers();
  services = createFakeServices();
  services.api.jobStatus = "processing";
  await storeDocument(services, {
    status: "draft",
    title: "Notes",
    pageCount: 2,
    grouping: "perPage",
  });
  await renderApp(services);
  await pressElement(/^Notes/);
  await pressElement(/^Convert/);
});

test("cancels one document and leaves the other running", async () => {
  await pressElement("Cancel Notes – page 2");

  expect(screen.getByText("Processing")).toBeOnTheScreen();
  expect(screen.getByText("Cancelled")).toBeOnTheScreen();
});

test("continues the work after the screen is left", async () => {
  await pressElement("Back to Home");
  expect(screen.getAllByText("Processing")).toHaveLength(2);

  services.api.jobStatus = "done";

  await waitFor(() => expect(screen.getAllByText("Done")).toHaveLength(2));
});

test("shares a finished batch at once", async () => {
  services.api.jobStatus = "done";

  await pressElement("Share all");

  expect(services.sharing.shares).toMatchObject([
    [{ fileName: "Notes – page 1.xlsx" }, { fileName: "Notes – page 2.xlsx" }],
  ]);
});

test("says why a document failed and what to do", async () => {
  Object.assign(services.api, { jobStatus: "failed", jobErrorCode: "no_content" });

  await screen.findByText("Not converted");

  expect(screen.getAllByText("No text found")).toHaveLength(2);
  expect(screen.getAllByText(/Take the photo again/)).toHaveLength(2);
});
