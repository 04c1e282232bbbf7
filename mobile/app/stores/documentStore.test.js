import { createFakeServices } from "@quadrille/dev-mobile/testing/fakeServices";
import { storeDocument } from "../testing/documentFixtures";
import documentRecordV1 from "../testing/documentRecordV1.json";
import { createDocumentStore } from "./documentStore";
import { getFilePaths } from "./filePaths";

let services;

beforeEach(() => {
  services = createFakeServices();
});

afterEach(() => jest.useRealTimers());

/** Returns the state of a store that has just been loaded from `services`. */
async function loadLibrary() {
  const store = createDocumentStore(services);
  await store.getState().load();
  return store.getState();
}

function getStoredPaths() {
  return new Set(services.files.stored.keys());
}

test("lists documents newest first", async () => {
  const older = await storeDocument(services, { createdAt: "2026-03-01T00:00:00.000Z" });
  const newer = await storeDocument(services, { createdAt: "2026-03-02T00:00:00.000Z" });

  expect((await loadLibrary()).documentIds).toEqual([newer.id, older.id]);
});

test("loads more documents than one read holds", async () => {
  await Promise.all(Array.from({ length: 300 }, () => storeDocument(services)));

  expect((await loadLibrary()).documents.size).toBe(300);
});

test("sets updatedAt on a change, and keeps createdAt", async () => {
  const { id } = await storeDocument(services, { createdAt: "2026-03-01T00:00:00.000Z" });
  const { getDocument, updateDocument } = await loadLibrary();
  jest.useFakeTimers({ now: new Date("2026-03-02T00:00:00.000Z") });

  await updateDocument(id, { title: "Receipts" });

  expect(getDocument(id)).toMatchObject({
    createdAt: "2026-03-01T00:00:00.000Z",
    updatedAt: "2026-03-02T00:00:00.000Z",
  });
});

test("opens a record of version 1 whole", async () => {
  const { id } = documentRecordV1.data;
  await services.storage.setItem(`document:${id}`, JSON.stringify(documentRecordV1));

  expect((await loadLibrary()).getDocument(id)).toEqual(documentRecordV1.data);
});

test.each([
  ["truncated", '{"version":1,"data":{"id":'],
  ["incomplete", '{"version":1,"data":{"id":"other"}}'],
  [
    "without its page",
    JSON.stringify({ version: 1, data: { ...documentRecordV1.data, pages: [null] } }),
  ],
  ["from a later release", JSON.stringify({ ...documentRecordV1, version: 99 })],
])("skips a record that is %s, and deletes nothing", async (description, text) => {
  const readable = await storeDocument(services);
  await services.storage.setItem("document:other", text);
  await services.files.write("pages/other.jpg", "page");

  const library = await loadLibrary();

  expect(library).toMatchObject({ documentIds: [readable.id], unreadableIds: ["other"] });
  expect(await services.storage.getItem("document:other")).toBe(text);
  expect(getStoredPaths()).toContain("pages/other.jpg");
});

test("deletes files that no record references when it loads", async () => {
  const document = await storeDocument(services);
  await services.files.write("pages/orphan.jpg", "page");

  await loadLibrary();

  expect(getStoredPaths()).toEqual(new Set(getFilePaths(document)));
});

test("writes only the record that changed", async () => {
  await storeDocument(services);
  const { id } = await storeDocument(services);
  const library = await loadLibrary();
  const multiSet = jest.spyOn(services.storage, "multiSet");

  await library.updateDocument(id, { title: "Renamed" });

  expect(multiSet.mock.calls).toEqual([[[[`document:${id}`, expect.stringContaining("Renamed")]]]]);
});

test("pads a short record, so that iOS keeps it in a file of its own", async () => {
  const { id } = await storeDocument(services, { status: "draft" });

  expect(await services.storage.getItem(`document:${id}`)).toHaveLength(1025);
});

test("keeps a replaced file when the record cannot be written", async () => {
  const { id, xlsxPath } = await storeDocument(services);
  const library = await loadLibrary();
  services.storage.isFull = true;

  await expect(library.updateDocument(id, { xlsxPath: "workbooks/new.xlsx" })).rejects.toThrow();

  expect(getStoredPaths()).toContain(xlsxPath);
});

test("writes an unsaved record with the next change of any document", async () => {
  const first = await storeDocument(services);
  const second = await storeDocument(services);
  const library = await loadLibrary();
  services.storage.isFull = true;
  await expect(library.updateDocument(first.id, { title: "Unsaved" })).rejects.toThrow();

  services.storage.isFull = false;
  await library.updateDocument(second.id, { title: "Saved" });

  expect((await loadLibrary()).getDocument(first.id).title).toBe("Unsaved");
});

test("removes a document's record and files, and no others", async () => {
  const kept = await storeDocument(services);
  const removed = await storeDocument(services, { pageCount: 2 });

  await (await loadLibrary()).removeDocuments([removed.id]);

  expect(await services.storage.getAllKeys()).toEqual([`document:${kept.id}`]);
  expect(getStoredPaths()).toEqual(new Set(getFilePaths(kept)));
});

test("removes unreadable records and cached files with all documents", async () => {
  await storeDocument(services);
  await services.storage.setItem("document:other", "{");
  await services.files.write("pages/other.jpg", "page");
  services.files.cached.set("file:///cache/Camera/1.jpg", "photo");

  await (await loadLibrary()).removeAllDocuments();

  expect(await services.storage.getAllKeys()).toEqual([]);
  expect([...services.files.stored, ...services.files.cached]).toEqual([]);
});
