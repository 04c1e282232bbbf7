import { createFakeServices } from "@quadrille/dev-mobile/testing/fakeServices";
import { fireEvent, render, screen } from "@testing-library/react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";
import { ServicesContext } from "../context/ServicesContext";
import { createRuntime } from "../createRuntime";
import { storeDocument } from "../testing/documentFixtures";
import { advanceScreenTime } from "../testing/userActions";
import DocumentRow from "./DocumentRow";

// Swipeable measures its actions, and Jest performs no layout.
jest.mock("react-native-reanimated", () => ({
  __esModule: true,
  ...jest.requireActual("react-native-reanimated"),
  measure: () => ({ pageX: 0 }),
}));

let documentIds;

/** This gesture closes an open row. On iOS it also takes the taps of the row's content. */
function isTapGestureEnabled() {
  const detector = screen.UNSAFE_root.find(
    ({ props }) => props.gesture?.handlerName === "TapGestureHandler",
  );
  return detector.props.gesture.config.enabled;
}

beforeEach(async () => {
  jest.useFakeTimers();
  const services = createFakeServices();
  documentIds = [(await storeDocument(services)).id, (await storeDocument(services)).id];
  const runtime = createRuntime(services);
  await runtime.loadStores();
  render(<DocumentRow id={documentIds[0]} />, {
    wrapper: ({ children }) => <ServicesContext value={runtime}>{children}</ServicesContext>,
  });
  fireEvent(screen.getByRole("button"), "layout", { nativeEvent: { layout: { width: 400 } } });
  screen.UNSAFE_getByType(Swipeable).props.ref.current.openRight();
  await advanceScreenTime(1000);
  expect(isTapGestureEnabled()).toBe(true);
});

test("a swiped row accepts taps after it is recycled for another document", async () => {
  screen.rerender(<DocumentRow id={documentIds[1]} />);
  await advanceScreenTime(1000);

  expect(isTapGestureEnabled()).toBe(false);
});

test("a swiped row accepts taps in selection mode", async () => {
  screen.rerender(<DocumentRow id={documentIds[0]} isSelecting />);
  await advanceScreenTime(1000);

  expect(isTapGestureEnabled()).toBe(false);
});
