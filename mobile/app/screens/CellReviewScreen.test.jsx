import { createFakeServices } from "@quadrille/dev-mobile/testing/fakeServices";
import { buildWorkbook } from "@quadrille/workbook";
import { createTableBlock } from "@quadrille/workbook/testing";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { storeDocument } from "../testing/documentFixtures";
import { renderApp } from "../testing/renderApp";
import { enterText, findSheetCell, pressElement } from "../testing/userActions";

const RECEIPT = [
  ["Item", "Price"],
  [{ text: "Tca", flag: "low_confidence" }, "4.25"],
  ["Cake", { text: "8.10", flag: "low_confidence" }],
  ["Water", ""],
  ["Total", "10.35"],
];
const DATES = [["Seen"], ["03/04/26"], ["03/05/26"]];

async function openDetail(rows = RECEIPT) {
  const services = createFakeServices();
  const workbook = buildWorkbook([{ blocks: [createTableBlock(rows)] }]);
  const { id } = await storeDocument(services, { workbook });
  const app = await renderApp(services);
  await app.navigate("ConversionDetail", { documentId: id });
  await findSheetCell(rows[0][0]);
  return app;
}

async function openReview(rows) {
  const app = await openDetail(rows);
  await pressElement(/^Check \d+ highlighted/);
  return app;
}

beforeEach(() => jest.useFakeTimers());

test("starts at the first flagged cell, with its source and its reason", async () => {
  await openReview();
  expect(await screen.findByDisplayValue("Tca")).toBeOnTheScreen();
  expect(screen.getByLabelText("This cell on page 1")).toBeOnTheScreen();
  expect(screen.getByText("This was hard to read")).toBeOnTheScreen();
});

test("Looks right clears the flag and moves on", async () => {
  await openReview();
  await pressElement("Looks right");
  expect(await screen.findByDisplayValue("8.10")).toBeOnTheScreen();
  expect(await screen.findByText("2 to check")).toBeOnTheScreen();
});

test("a double tap on Looks right confirms one cell", async () => {
  await openReview();
  await pressElement("Looks right");
  await act(async () => fireEvent.press(screen.getByText("Looks right")));
  expect(screen.getByDisplayValue("8.10")).toBeOnTheScreen();
});

test("Next moves on and leaves the flag", async () => {
  await openReview();
  await pressElement("Next");
  expect(await screen.findByText("The column adds up to 12.35")).toBeOnTheScreen();
  expect(screen.getByText("3 to check")).toBeOnTheScreen();
});

test("ends once a correction makes the total add up", async () => {
  await openReview();
  await pressElement("Looks right");
  await enterText("Value", "6.10");
  await pressElement("Save");
  expect(await screen.findByText("All cells checked")).toBeOnTheScreen();
});

test("resolves a column of ambiguous dates with one choice", async () => {
  const { queryClient } = await openReview(DATES);
  await pressElement("4 March 2026", "radio");
  await pressElement("Save");

  await screen.findByText("All cells checked");
  const [[, { corrected }]] = queryClient.getQueriesData({ queryKey: ["workbook"] });
  expect(corrected.sheets[0].rows.map(([{ v }]) => v)).toEqual(["Seen", 46085, 46086]);
});

test("edits an empty cell from the grid, and returns to it", async () => {
  await openDetail();
  await pressElement("B4, empty");
  await enterText("Value", "1.5");
  await pressElement("Save");
  expect(await screen.findByRole("button", { name: "B4, 1.50" })).toBeOnTheScreen();
});

test("keeps the typed value when it cannot be saved", async () => {
  const { files } = await openReview();
  files.isFull = true;
  await enterText("Value", "Tea");
  await pressElement("Save");
  expect(await screen.findByText(/^Could not save/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue("Tea")).toBeOnTheScreen();
});

test.each(["Close", "Next"])("asks before %s discards a typed value", async (name) => {
  await openReview();
  await enterText("Value", "Tea");
  await pressElement(name);
  expect(await screen.findByText("Discard your change?")).toBeOnTheScreen();
});

test("warns that Reconvert replaces a correction", async () => {
  await openDetail();
  await pressElement("A3, Cake");
  await enterText("Value", "Cakes");
  await pressElement("Save");
  await pressElement("Reconvert");
  expect(await screen.findByText(/corrections will be lost/)).toBeOnTheScreen();
});
