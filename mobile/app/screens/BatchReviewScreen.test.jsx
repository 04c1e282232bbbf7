import { act, fireEvent, screen } from "@testing-library/react-native";
import { renderApp } from "../testing/renderApp";
import { enterText, pressElement } from "../testing/userActions";

const PHOTO = { width: 3000, height: 4000 };

let app;

beforeEach(async () => {
  jest.useFakeTimers();
  app = await renderApp();
});

async function importPhotos(photos) {
  app.photoPicker.photos = photos;
  await pressElement("Import photos");
  await screen.findByText("Review pages", { includeHiddenElements: true });
}

const getPages = () => app.draftStore.getState().getPages();
const getPageIds = () => getPages().map(({ id }) => id);
const getRouteName = () => app.navigation.getCurrentRoute().name;
const getSubmittedTitles = () => app.api.submissions.map(({ fields }) => fields.title);

describe("import", () => {
  test("keeps the order picked", async () => {
    await importPhotos([1000, 900, 1100].map((width) => ({ width, height: 1500 })));

    expect(getPages().map(({ width }) => width)).toEqual([1000, 900, 1100]);
  });

  test("names a small and an unreadable photo, and adds the others", async () => {
    await importPhotos([
      { fileName: "small.png", width: 799, height: 2000 },
      { fileName: "damaged.jpg" },
      { width: 800, height: 2000 },
    ]);

    expect(screen.getByText(/Photo 1 \(small.png\): Image too small to read/)).toBeOnTheScreen();
    expect(screen.getByText(/Photo 2 \(damaged.jpg\): The file is damaged/)).toBeOnTheScreen();
    expect(getPages()).toHaveLength(1);
  });

  test("adds at most 20 photos, and says so", async () => {
    await importPhotos(new Array(21).fill(PHOTO));

    expect(getPages()).toHaveLength(20);
    expect(screen.getByText("A batch holds up to 20 pages")).toBeOnTheScreen();
  });

  test("stays on Home when the picker is cancelled", async () => {
    await pressElement("Import photos");

    expect(getRouteName()).toBe("Home");
  });

  test("adds more photos to the same draft", async () => {
    await importPhotos([PHOTO]);

    await pressElement("Add photos");

    expect(await screen.findByText("2 pages · limit 3")).toBeOnTheScreen();
  });
});

describe("pages", () => {
  beforeEach(() => importPhotos([PHOTO, PHOTO, PHOTO]));

  test("reorders by dragging", async () => {
    const [first, second, third] = getPageIds();

    await act(async () => fireEvent(screen.getByText("Page 1"), "reorder", { from: 0, to: 2 }));

    expect(getPageIds()).toEqual([second, third, first]);
  });

  test("reorders without a gesture", async () => {
    const [first, second, third] = getPageIds();

    await pressElement("Move page 3 up");

    expect(getPageIds()).toEqual([first, third, second]);
  });

  test("rotates a page by a quarter turn", async () => {
    await pressElement("Rotate page 2");

    expect(getPages().map(({ rotation }) => rotation)).toEqual([0, 90, 0]);
  });

  test("deletes a page and its file after asking", async () => {
    const [first, second, third] = getPages();

    await pressElement("Delete page 2");
    await pressElement("Delete");

    expect(getPageIds()).toEqual([first.id, third.id]);
    expect(app.files.stored.has(second.imagePath)).toBe(false);
  });

  test("marks a blurry page", async () => {
    await act(() => app.draftStore.getState().updatePage(getPageIds()[0], { isBlurry: true }));

    expect(screen.getAllByText("Looks blurry")).toHaveLength(1);
  });

  test("keeps the draft on Home after Back", async () => {
    await enterText("Title", "Receipts");
    await pressElement("Back");

    await pressElement(/^Receipts/);

    expect(screen.getByText("3 pages · limit 3")).toBeOnTheScreen();
  });
});

describe("titles", () => {
  beforeEach(() => importPhotos([PHOTO, PHOTO]));

  test("falls back to the prefilled title when the field is blank", async () => {
    await enterText("Title", "S");
    await enterText("Title", "");
    await pressElement(/^Convert/);

    expect(getSubmittedTitles()).toEqual([expect.stringMatching(/^Scan \d+ \w{3} \d\d:\d\d$/)]);
  });

  test("gives each page's document a title of its own", async () => {
    await enterText("Title", "Receipts");
    await pressElement("One document per page", "radio");
    await enterText("Title of page 2", "Taxi");
    await pressElement(/^Convert/);

    expect(getSubmittedTitles()).toEqual(["Receipts – page 1", "Taxi"]);
  });
});

describe("quota", () => {
  test("shows the cost for a free user", async () => {
    await importPhotos([PHOTO]);

    expect(screen.getByText("Uses your free conversion")).toBeOnTheScreen();
  });

  test("shows no cost after a purchase", async () => {
    await importPhotos([PHOTO]);

    await act(() => app.entitlementStore.getState().buy("monthly"));

    expect(screen.getByText("Premium – unlimited")).toBeOnTheScreen();
  });

  test("blocks four free pages, and converts them after an upgrade", async () => {
    await importPhotos([PHOTO, PHOTO, PHOTO, PHOTO]);
    await pressElement(/^Convert/);
    expect(app.api.submissions).toEqual([]);

    await pressElement("Upgrade");
    await pressElement(/^Buy Premium/);
    await pressElement(/^Convert/);

    expect(app.api.submissions[0].pageUris).toHaveLength(4);
  });

  test("opens the Paywall without quota, and keeps the draft", async () => {
    app.api.spendQuota();
    await importPhotos([PHOTO]);

    await pressElement(/^Convert/);
    expect(getRouteName()).toBe("Paywall");
    await pressElement("Close");

    expect(screen.getByText("Page 1")).toBeOnTheScreen();
    expect(app.api.submissions).toEqual([]);
  });

  test("opens the Paywall after a 402, and keeps the pages", async () => {
    await importPhotos([PHOTO, PHOTO]);
    app.api.spendQuota();

    await pressElement(/^Convert/);
    expect(getRouteName()).toBe("Paywall");
    await pressElement("Close");
    await pressElement("Edit pages");

    expect(screen.getByText("2 pages · limit 3")).toBeOnTheScreen();
  });
});
