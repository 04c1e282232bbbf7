import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { AppState, BackHandler, StyleSheet } from "react-native";

function acceptsTaps(element) {
  if (!element) return true;
  const { pointerEvents } = StyleSheet.flatten(element.props.style) ?? {};
  return pointerEvents !== "none" && acceptsTaps(element.parent);
}

/**
 * Presses the topmost element with `role` and `name` once it accepts taps, and lets the resulting
 * promises settle.
 */
export async function pressElement(name, role = "button") {
  const elements = await screen.findAllByRole(role, { name });
  await waitFor(() => expect(acceptsTaps(elements.at(-1))).toBe(true));
  await act(async () => {
    fireEvent.press(elements.at(-1));
  });
}

export async function enterText(label, text) {
  await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}

/** Advances Jest's fake timers, and renders what they change. */
export function advanceScreenTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Calls the listeners newest first until one handles the press, as Android does. */
export function pressBackButton() {
  const { calls, results } = BackHandler.addEventListener.mock;
  const listeners = calls
    .filter((_, index) => results[index].value.remove.mock.calls.length === 0)
    .map(([, listener]) => listener);
  return act(async () => listeners.findLast((listener) => listener()));
}

/** @param {"active" | "background"} state */
export function setAppState(state) {
  return act(async () => {
    AppState.currentState = state;
    for (const [, listener] of AppState.addEventListener.mock.calls) listener(state);
  });
}

/** Gives the sheet preview a size, since Jest performs no layout, and finds a cell by its text. */
export async function findSheetCell(text) {
  const layout = { width: 390, height: 480 };
  fireEvent(await screen.findByTestId("sheet-viewport"), "layout", { nativeEvent: { layout } });
  return screen.findByText(text);
}
