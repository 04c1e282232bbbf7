import { screen } from "@testing-library/react-native";
import { renderApp } from "./testing/renderApp";

test("starts on an empty Home", async () => {
  await renderApp();

  expect(screen.getByText("Scan your first document")).toBeOnTheScreen();
});
