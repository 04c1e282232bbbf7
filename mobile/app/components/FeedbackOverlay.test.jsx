import { act, screen } from "@testing-library/react-native";
import { renderApp } from "../testing/renderApp";
import { pressBackButton } from "../testing/userActions";

let app;
let feedback;

beforeEach(async () => {
  jest.useFakeTimers();
  app = await renderApp();
  feedback = app.feedbackStore.getState();
  await app.navigate("Legal", { document: "terms" });
});

test("Android's back button declines a confirmation", async () => {
  const onAnswer = jest.fn();
  await act(async () => {
    feedback.requestConfirmation({ title: "Delete?", confirmLabel: "Delete" }).then(onAnswer);
  });

  await pressBackButton();

  expect(onAnswer).toHaveBeenCalledWith(false);
});

test("Android's back button does not close the screen under a progress dialog", async () => {
  await act(async () => feedback.setProgress({ label: "Adding photo 1 of 2", fraction: 0 }));

  await pressBackButton();

  expect(app.navigation.getCurrentRoute().name).toBe("Legal");
});

test("a screen reader reaches only the buttons of an open dialog", async () => {
  await act(async () => {
    feedback.showAlert({ title: "Could not share" });
  });

  expect(screen.getByRole("button")).toHaveTextContent("OK");
});
