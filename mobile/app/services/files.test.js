import { Directory, File, Paths } from "expo-file-system";
import { createFiles } from "./files";

const files = createFiles();

function createCachedFile(path) {
  const file = new File(Paths.cache, path);
  file.create({ intermediates: true });
  file.write("photo");
  return file;
}

afterEach(() => {
  for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) entry.delete();
});

test("writes bytes into a directory that does not exist yet", async () => {
  await files.write("workbooks/a.xlsx", Uint8Array.of(1, 2));

  expect([...(await files.readBytes("workbooks/a.xlsx"))]).toEqual([1, 2]);
});

test("lists relative paths", async () => {
  await files.write("pages/a.jpg", "page");

  expect(await files.list("pages")).toEqual(["pages/a.jpg"]);
});

test("lists no path for a missing directory", async () => {
  expect(await files.list("workbooks")).toEqual([]);
});

test("deletes a file twice without an error", async () => {
  await files.write("pages/a.jpg", "page");

  await files.delete("pages/a.jpg");
  await files.delete("pages/a.jpg");

  expect(await files.list("pages")).toEqual([]);
});

test("rejects a write that stored only some of the bytes, and leaves no file", async () => {
  jest.spyOn(File.prototype, "write").mockImplementationOnce(function (bytes) {
    this.write(bytes.slice(0, 1));
  });

  await expect(files.write("pages/a.jpg", Uint8Array.of(1, 2))).rejects.toThrow("part of 2 bytes");

  expect(await files.list("pages")).toEqual([]);
});

test("replaces an earlier shared copy of the same name", async () => {
  await files.write("workbooks/a.xlsx", "old");
  await files.write("workbooks/b.xlsx", "new");
  await files.createSharedCopy("workbooks/a.xlsx", "Invoice.xlsx");

  const uri = await files.createSharedCopy("workbooks/b.xlsx", "Invoice.xlsx");

  expect(await new File(uri).text()).toBe("new");
});

test("deletes shared copies and leaves the camera's files", async () => {
  createCachedFile("Share/Invoice.xlsx");
  createCachedFile("Camera/1.jpg");

  await files.deleteSharedCopies();

  expect(Paths.cache.list().map(({ name }) => name)).toEqual(["Camera"]);
});

test("clears every cache directory that can hold a page or workbook", async () => {
  for (const name of ["Camera", "ImageManipulator", "ImagePicker", "Share"]) {
    createCachedFile(`${name}/1`);
  }

  await files.clearCache();

  expect(new Directory(Paths.cache).list()).toEqual([]);
});

test("creates an upload part with the type that Android requires", async () => {
  const { uri } = createCachedFile("ImageManipulator/1.jpg");

  expect(await files.createUploadPart(uri, "page-1.jpg")).toEqual({
    uri,
    name: "page-1.jpg",
    type: "image/jpeg",
  });
});

test("refuses an upload part for a missing file", async () => {
  await expect(files.createUploadPart(files.getUri("pages/a.jpg"), "page-1.jpg")).rejects.toThrow(
    "does not exist",
  );
});
