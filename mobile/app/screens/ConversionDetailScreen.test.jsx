import { createResponseError } from "@quadrille/dev-mobile/testing/fakeApi";
import { createFakeServices } from "@quadrille/dev-mobile/testing/fakeServices";
import { screen } from "@testing-library/react-native";
import { storeDocument } from "../testing/documentFixtures";
import { renderApp } from "../testing/renderApp";
import { enterText, findSheetCell, pressElement } from "../testing/userActions";

let services;

beforeEach(() => {
  jest.useFakeTimers();
  services = createFakeServices();
});

async function openDocument(overrides) {
  await storeDocument(services, { title: "Invoice", ...overrides });
  const app = await renderApp(services);
  await pressElement(/^Invoice/);
  return app;
}

test("shares the file under its new title after Rename", async () => {
  await openDocument();

  await pressElement("Rename");
  await enterText("Title", "Q1/Q2 costs");
  await pressElement("Save");
  await pressElement("Share / Export");

  expect(services.sharing.shares).toMatchObject([[{ fileName: "Q1-Q2 costs.xlsx" }]]);
});

test("says when sharing fails", async () => {
  jest.spyOn(services.sharing, "shareWorkbooks").mockRejectedValue(new Error("ENOSPC"));
  await openDocument();

  await pressElement("Share / Export");

  expect(screen.getByText("Could not share")).toBeOnTheScreen();
});

test("still offers Share when the preview cannot be read", async () => {
  await openDocument({ previewPath: "workbooks/missing.json" });

  expect(await screen.findByText("The preview could not be opened")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Share / Export" })).toBeEnabled();
});

test("opens a thumbnail in the Page viewer, which steps through the pages", async () => {
  await openDocument({ pageCount: 3 });

  await pressElement("View page 2");
  await pressElement("Next page");

  expect(screen.getByText("Page 3 of 3")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Next page" })).toBeDisabled();
});

test("deletes a running document, cancels its job and returns to Home", async () => {
  services.api.jobStatus = "processing";
  await openDocument({ status: "queued" });
  expect(services.api.jobs.size).toBe(1);

  await pressElement("Delete");
  await pressElement("Delete");

  expect(screen.getByText("Scan your first document")).toBeOnTheScreen();
  expect(services.api.jobs.size).toBe(0);
});

describe("offline", () => {
  beforeEach(() => {
    services.network.setOnline(false);
    services.api.isReachable = false;
    return openDocument();
  });

  test("shows the cells", async () => {
    expect(await findSheetCell("Pencil")).toBeOnTheScreen();
  });

  test("shares the file", async () => {
    await pressElement("Share / Export");

    expect(services.sharing.shares).toMatchObject([[{ fileName: "Invoice.xlsx" }]]);
  });
});

describe("a failed document", () => {
  test("shows its error, and its cells after Retry", async () => {
    await openDocument({ status: "failed", errorCode: "timeout" });
    expect(screen.getByText("The conversion took too long")).toBeOnTheScreen();

    await pressElement("Retry");

    expect(await findSheetCell("Pencil")).toBeOnTheScreen();
  });

  test("opens in Batch review to replace a page", async () => {
    await openDocument({ status: "failed", errorCode: "no_content", pageCount: 2 });

    await pressElement("Edit pages");

    expect(screen.getByLabelText("Title")).toHaveDisplayValue("Invoice");
    expect(screen.getByRole("button", { name: "Delete page 2" })).toBeOnTheScreen();
  });
});

describe("Reconvert", () => {
  test("uses the free conversion after asking", async () => {
    await openDocument();

    await pressElement("Reconvert");
    expect(screen.getByText(/This uses your free conversion/)).toBeOnTheScreen();
    await pressElement("Reconvert");

    expect(services.api.charges.size).toBe(1);
  });

  test("warns before it replaces corrections", async () => {
    await openDocument({ correctionsPath: "workbooks/corrections.json" });

    await pressElement("Reconvert");

    expect(screen.getByText(/Your corrections will be lost/)).toBeOnTheScreen();
  });

  test("opens the Paywall without quota", async () => {
    services.api.spendQuota();
    const { navigation } = await openDocument();

    await pressElement("Reconvert");

    expect(navigation.getCurrentRoute().name).toBe("Paywall");
  });

  test("shows the error above the previous cells when it fails", async () => {
    services.api.submitError = createResponseError(500, "server_error");
    await openDocument();

    await pressElement("Reconvert");
    await pressElement("Reconvert");

    expect(screen.getByText("Something went wrong on our side")).toBeOnTheScreen();
    expect(await findSheetCell("Pencil")).toBeOnTheScreen();
  });
});
