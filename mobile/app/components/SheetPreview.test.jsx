import { buildWorkbook } from "@quadrille/workbook";
import { createTableBlock, createTextBlock } from "@quadrille/workbook/testing";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { StyleSheet } from "react-native";
import { colors } from "../theme";
import SheetPreview from "./SheetPreview";

const TABLE = createTableBlock(
  [
    [
      { text: "Prices", columnSpan: 2, style: { bold: true, fill: "#203040", color: "#ffffff" } },
      null,
    ],
    ["Tea", "£1,204.50"],
    [{ text: "Cakc", flag: "low_confidence" }, ""],
  ],
  { caption: "Menu" },
);
const FIGURE = { type: "figure", jpegBase64: "/9j/2Q==", width: 200, height: 100 };
const LARGE_TABLE = createTableBlock(Array.from({ length: 2000 }, () => Array(20).fill("Apples")));

function renderPreview(blocks, onCellPress = jest.fn()) {
  render(<SheetPreview workbook={buildWorkbook([{ blocks }])} onCellPress={onCellPress} />);
  fireEvent(screen.getByTestId("sheet-viewport"), "layout", {
    nativeEvent: { layout: { width: 390, height: 480 } },
  });
}

function scrollGrid(testId, contentOffset) {
  fireEvent.scroll(screen.getByTestId(testId), { nativeEvent: { contentOffset } });
}

test("shows column letters, and row numbers down to the end of the viewport", () => {
  renderPreview([TABLE]);
  const headings = screen.getAllByText(/^\w$/, { includeHiddenElements: true });
  expect(headings.map(({ props }) => props.children).join("")).toBe("AB123456789");
});

test("shows a number as printed, on the right", () => {
  renderPreview([TABLE]);
  expect(screen.getByText("£1,204.50")).toHaveStyle({ textAlign: "right" });
});

test("labels the cells in reading order, with a merge as one cell", () => {
  renderPreview([TABLE]);
  const labels = screen.getAllByRole("button").map(({ props }) => props.accessibilityLabel);
  expect(labels).toEqual([
    "A1, Prices",
    "A2, Tea",
    "B2, £1,204.50",
    "A3, Cakc, needs checking",
    "B3, empty",
  ]);
});

test("keeps the fill and the font of a cell", () => {
  renderPreview([TABLE]);
  expect(screen.getByLabelText("A1, Prices")).toHaveStyle({ backgroundColor: "#203040" });
  expect(screen.getByText("Prices")).toHaveStyle({ color: "#ffffff", fontWeight: "700" });
});

test("indents a label by one font size a step", () => {
  renderPreview([createTableBlock([[{ text: "Fruit", style: { align: "left", indent: 2 } }]])]);
  const { paddingLeft, fontSize } = StyleSheet.flatten(screen.getByText("Fruit").props.style);
  expect(paddingLeft / fontSize).toBe(2);
});

test("tints a flagged cell", () => {
  renderPreview([TABLE]);
  expect(screen.getByLabelText(/needs checking/)).toHaveStyle({
    backgroundColor: colors.paperFlag,
  });
});

test("reports a press on an empty cell", () => {
  const onCellPress = jest.fn();
  renderPreview([TABLE], onCellPress);
  fireEvent.press(screen.getByLabelText("B3, empty"));
  expect(onCellPress).toHaveBeenCalledWith({ sheetIndex: 0, row: 2, column: 1 });
});

test("has no tabs for a single sheet", () => {
  renderPreview([TABLE]);
  expect(screen.queryByRole("tab")).toBeNull();
});

test("shows the text and the figures of the sheet whose tab is pressed", () => {
  renderPreview([createTextBlock("heading", "Café"), FIGURE, TABLE]);
  fireEvent.press(screen.getByRole("tab", { name: "Text" }));
  expect(screen.getByLabelText("A1, Café")).toBeOnTheScreen();
  expect(screen.getByLabelText("Figure in row 2")).toBeOnTheScreen();
});

test("mounts only the cells near the viewport of a 2,000 × 20 sheet", () => {
  renderPreview([LARGE_TABLE]);
  expect(screen.getAllByText("Apples").length).toBeLessThan(200);
});

test("mounts the last cell, and unmounts the first, after scrolling both ways", () => {
  renderPreview([LARGE_TABLE]);
  scrollGrid("sheet-columns", { x: 5000, y: 0 });
  scrollGrid("sheet-rows", { x: 0, y: 200_000 });
  expect(screen.getByLabelText("T2000, Apples")).toBeOnTheScreen();
  expect(screen.queryByLabelText("A1, Apples")).toBeNull();
});

test("keeps a tall merge mounted after its first row has scrolled away", () => {
  const rows = Array.from({ length: 60 }, () => [null, "Apples"]);
  renderPreview([createTableBlock([[{ text: "Fruit", rowSpan: 61 }, "Pears"], ...rows])]);
  scrollGrid("sheet-rows", { x: 0, y: 1200 });
  expect(screen.getByLabelText("A1, Fruit")).toBeOnTheScreen();
});
