import { createFakeServices } from "@quadrille/dev-mobile/testing/fakeServices";
import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { Image } from "expo-image";
import EmptyLibraryIllustration from "../components/EmptyLibraryIllustration";
import { storeDocument } from "../testing/documentFixtures";
import { renderApp } from "../testing/renderApp";
import {
  advanceScreenTime,
  enterText,
  pressElement,
  pressBackButton,
} from "../testing/userActions";

let services;
let invoice;

beforeEach(async () => {
  jest.useFakeTimers();
  services = createFakeServices();
  invoice = await storeDocument(services, {
    title: "Invoice",
    pageCount: 2,
    createdAt: new Date(2024, 2, 12).toISOString(),
  });
  await storeDocument(services, {
    title: "Timetable",
    createdAt: new Date(2024, 3, 1).toISOString(),
  });
});

async function runRowAction(title, actionName) {
  const row = screen.getByRole("button", { name: new RegExp(`^${title}`) });
  await act(async () => fireEvent(row, "accessibilityAction", { nativeEvent: { actionName } }));
}

test("lists title, page count, date and status, newest first", async () => {
  await renderApp(services);

  const [first, second] = screen.getAllByRole("button", { name: /2024/ });
  expect(first).toHaveTextContent(/^Timetable1 page · 1 Apr 2024.*Done/);
  expect(second).toHaveTextContent(/^Invoice2 pages · 12 Mar 2024.*Done/);
});

test("shows an illustration and an invitation in an empty library", async () => {
  await renderApp(createFakeServices());

  expect(screen.UNSAFE_queryAllByType(EmptyLibraryIllustration)).toHaveLength(1);
  expect(screen.getByText("Scan your first document")).toBeOnTheScreen();
});

test("shows page 1 as a row's thumbnail", async () => {
  await renderApp(services);

  const row = screen.getByRole("button", { name: /^Invoice/ });
  expect(within(row).UNSAFE_getByType(Image).props.source).toEqual({
    uri: `file:///documents/${invoice.pages[0].imagePath}`,
  });
});

test("renders only the row whose status changes", async () => {
  const { documentStore, files } = await renderApp(services);
  const getUri = jest.spyOn(files, "getUri");

  await act(() => documentStore.getState().updateDocument(invoice.id, { status: "cancelled" }));

  expect(getUri.mock.calls).toEqual([[invoice.pages[0].imagePath]]);
});

test("counts the quota banner down to the next free conversion", async () => {
  services.api.spendQuota();
  await renderApp(services);
  expect(screen.getByText("Next free conversion in 3 h 59 min")).toBeOnTheScreen();

  jest.setSystemTime(Date.now() + 4 * 60 * 60 * 1000);
  await advanceScreenTime(1000);

  expect(screen.getByText("1 free conversion available")).toBeOnTheScreen();
});

test("opens the Paywall from Upgrade", async () => {
  const { navigation } = await renderApp(services);

  await pressElement("Upgrade");

  expect(navigation.getCurrentRoute().name).toBe("Paywall");
});

test("says that a record is unreadable, and lists the others", async () => {
  await services.storage.setItem("document:damaged", "{");

  await renderApp(services);

  expect(screen.getByText("1 document could not be opened")).toBeOnTheScreen();
  expect(screen.getByText("Invoice")).toBeOnTheScreen();
});

test("deletes an unreadable record after asking, and keeps the others", async () => {
  await services.storage.setItem("document:damaged", "{");
  await renderApp(services);

  await pressElement(/1 document could not be opened/);
  await pressElement("Delete");

  expect(await services.storage.getItem("document:damaged")).toBeNull();
  expect(await services.storage.getItem(`document:${invoice.id}`)).not.toBeNull();
});

test("shows a queued document as waiting until the connection returns", async () => {
  await storeDocument(services, { status: "queued" });
  services.network.setOnline(false);
  await renderApp(services);
  expect(screen.getByText("Will convert when online")).toBeOnTheScreen();

  await act(async () => services.network.setOnline(true));

  expect(screen.getAllByText("Done")).toHaveLength(3);
});

describe("search", () => {
  test("filters the rows by title", async () => {
    await renderApp(services);

    await enterText("Search by title", "inv");

    expect(screen.getByText("Invoice")).toBeOnTheScreen();
    expect(screen.queryByText("Timetable")).toBeNull();
  });

  test("does not hide a draft that is added during a search", async () => {
    services.photoPicker.photos = [{ width: 3000, height: 4000 }];
    await renderApp(services);
    await enterText("Search by title", "inv");

    await pressElement("Import photos");
    await pressElement("Back");

    expect(screen.getByText("Draft")).toBeOnTheScreen();
  });

  test("says when nothing matches", async () => {
    await renderApp(services);

    await enterText("Search by title", "receipt");

    expect(screen.getByText("No matching documents")).toBeOnTheScreen();
  });
});

describe("row actions", () => {
  test("renames a document", async () => {
    await renderApp(services);

    await runRowAction("Invoice", "rename");
    await enterText("Title", " Paid invoice ");
    await pressElement("Save");

    expect(screen.getByText("Paid invoice")).toBeOnTheScreen();
  });

  test("refuses a blank title", async () => {
    await renderApp(services);

    await runRowAction("Invoice", "rename");
    await enterText("Title", "  ");
    await pressElement("Save");

    expect(screen.getByText("Enter a title.")).toBeOnTheScreen();
  });

  test("a double tap does not answer the delete question", async () => {
    const { documentStore } = await renderApp(services);

    await runRowAction("Invoice", "delete");
    await act(async () => fireEvent.press(screen.getByText("Delete")));

    expect(documentStore.getState().documentIds).toContain(invoice.id);
  });

  test.each([
    ["Delete", 0],
    ["Cancel", 1],
  ])("answering %s to the delete question leaves %i matching rows", async (answer, expected) => {
    await renderApp(services);

    await runRowAction("Invoice", "delete");
    await pressElement(answer);

    expect(screen.queryAllByText("Invoice")).toHaveLength(expected);
  });
});

describe("selection", () => {
  test("shares the finished documents of a selection together", async () => {
    await storeDocument(services, { title: "Receipt", status: "failed" });
    await renderApp(services);

    await pressElement("Select documents");
    await pressElement("Select all");
    await pressElement(/^Share/);

    expect(services.sharing.shares).toMatchObject([
      [{ fileName: "Timetable.xlsx" }, { fileName: "Invoice.xlsx" }],
    ]);
  });

  test("deletes the selected documents together", async () => {
    await storeDocument(services, { title: "Receipt" });
    const { documentStore } = await renderApp(services);

    fireEvent(screen.getByText("Invoice"), "longPress");
    await pressElement(/^Timetable/, "checkbox");
    await pressElement("Delete");
    expect(screen.getByText("Delete 2 documents?")).toBeOnTheScreen();
    await pressElement("Delete");

    expect([...documentStore.getState().documents.values()]).toMatchObject([{ title: "Receipt" }]);
  });

  test("ends with Android's back button", async () => {
    await renderApp(services);
    await pressElement("Select documents");

    await pressBackButton();

    expect(screen.getByRole("button", { name: "Scan" })).toBeOnTheScreen();
  });
});
