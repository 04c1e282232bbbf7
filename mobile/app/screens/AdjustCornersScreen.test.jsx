import { TILTED_CORNERS } from "@quadrille/page-detection/testing";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { renderApp } from "../testing/renderApp";
import { createPhoto, createScannerServices } from "../testing/scannerFixtures";
import { pressElement } from "../testing/userActions";

const PHOTO = createPhoto();
const EXPECTED_PAGE_CORNERS = TILTED_CORNERS.map((corner) =>
  corner.map((value) => expect.closeTo(value)),
);
// Shows the photo at 300 × 400 points, or at 300 × 225 after a quarter turn.
const EDITOR_LAYOUT = { width: 364, height: 600 };

/** Opens Adjust corners from Batch review, for a photo of a page on a desk. */
async function openEditor({ source = "camera", rotation = 0 } = {}) {
  const app = await renderApp(createScannerServices());
  const { addPages, getPages } = app.draftStore.getState();
  const original = { ...(await app.pageFactory.createPage(PHOTO, { source })), rotation };
  await act(() => addPages([original]));
  await app.navigate("BatchReview");
  await pressElement("Adjust corners of page 1");
  fireEvent(screen.getByTestId("corner-editor"), "layout", {
    nativeEvent: { layout: EDITOR_LAYOUT },
  });
  return { files: app.files, original, getPage: () => getPages()[0] };
}

function dragCorner(index, translationX, translationY) {
  return act(async () =>
    fireGestureHandler(getByGestureTestId(`corner-${index}`), [
      { state: State.BEGAN },
      { state: State.ACTIVE, translationX: 0, translationY: 0 },
      { translationX, translationY },
    ]),
  );
}

async function saveCorners() {
  await pressElement("Save");
  await waitFor(() => expect(screen.queryByTestId("corner-editor")).toBeNull());
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("saves a dragged corner", async () => {
  const { original, getPage } = await openEditor();
  const [[x, y], ...otherCorners] = original.corners;
  await dragCorner(0, 30, 20);
  await saveCorners();
  expect(getPage().corners).toEqual([
    [expect.closeTo(x + 0.1), expect.closeTo(y + 0.05)],
    ...otherCorners,
  ]);
});

test("proposes the detected corners for an imported photo", async () => {
  const { getPage } = await openEditor({ source: "library" });
  await saveCorners();
  expect(getPage().corners).toEqual(EXPECTED_PAGE_CORNERS);
});

describe("a page that is rotated by 90°", () => {
  test("shows its photo rotated", async () => {
    await openEditor({ rotation: 90 });
    expect(screen.getByLabelText("Your photo")).toHaveStyle({
      width: 225,
      height: 300,
      transform: [{ rotate: "90deg" }],
    });
  });

  test("saves a drag of the top left handle as the photo's bottom left corner", async () => {
    const { original, getPage } = await openEditor({ rotation: 90 });
    const [x, y] = original.corners[3];
    await dragCorner(0, 30, 45);
    await saveCorners();
    expect(getPage().corners[3]).toEqual([expect.closeTo(x + 0.2), expect.closeTo(y - 0.1)]);
  });

  test("saves the detected corners unchanged", async () => {
    const { getPage } = await openEditor({ source: "library", rotation: 90 });
    await saveCorners();
    expect(getPage().corners).toEqual(EXPECTED_PAGE_CORNERS);
  });
});

test("a screen reader's action moves a corner", async () => {
  const { original, getPage } = await openEditor();
  fireEvent(screen.getByLabelText("Top left corner"), "accessibilityAction", {
    nativeEvent: { actionName: "down" },
  });
  await saveCorners();
  expect(getPage().corners[0][1]).toBeCloseTo(original.corners[0][1] + 0.02, 5);
});

test("Whole photo replaces the page's image with the uncropped photo", async () => {
  const { files, original, getPage } = await openEditor();
  await pressElement("Whole photo");
  await saveCorners();
  expect(getPage()).toMatchObject({ corners: null, width: 480, height: 640 });
  expect([...files.stored.keys()]).toEqual([original.sourcePath, getPage().imagePath]);
});

test("Reset returns to the detected corners", async () => {
  const { original, getPage } = await openEditor();
  await dragCorner(2, -40, -40);
  await pressElement("Reset");
  await act(() => jest.runOnlyPendingTimersAsync());
  await saveCorners();
  expect(getPage().corners).toEqual(original.corners);
});

test("Cancel leaves the page unchanged", async () => {
  const { original, getPage } = await openEditor();
  await dragCorner(0, 30, 20);
  await pressElement("Cancel");
  expect(getPage()).toMatchObject(original);
});

test("a failed save is shown and keeps the page", async () => {
  const { files, original, getPage } = await openEditor();
  files.isFull = true;
  await pressElement("Whole photo");
  await pressElement("Save");
  expect(await screen.findByText(/storage/i)).toBeOnTheScreen();
  expect(getPage()).toMatchObject(original);
});
