import { launchImageLibraryAsync } from "expo-image-picker";
import { createPhotoPicker } from "./photoPicker";

jest.mock("expo-image-picker", () => ({ launchImageLibraryAsync: jest.fn() }));

const { pickPhotos } = createPhotoPicker();

beforeEach(() => launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null }));

test("asks for an ordered selection up to the limit", async () => {
  await pickPhotos(20);

  const expected = { allowsMultipleSelection: true, orderedSelection: true, selectionLimit: 20 };
  expect(launchImageLibraryAsync).toHaveBeenCalledWith(expect.objectContaining(expected));
});

test("returns no photo when the user cancels", async () => {
  expect(await pickPhotos(20)).toEqual([]);
});

test("returns the photos in order, also one without a name", async () => {
  const assets = [
    { uri: "file:///2.heic", fileName: "IMG_2.heic", width: 0 },
    { uri: "file:///1.png", mimeType: "image/png" },
  ];
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets });

  expect(await pickPhotos(20)).toEqual([
    { uri: "file:///2.heic", fileName: "IMG_2.heic" },
    { uri: "file:///1.png", mimeType: "image/png" },
  ]);
});
