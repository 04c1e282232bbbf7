import { Paths } from "expo-file-system";
import Share from "react-native-share";
import { createFiles } from "./files";
import { createSharing } from "./sharing";

jest.mock("react-native-share", () => ({ open: jest.fn() }));

const files = createFiles();
const { shareWorkbooks } = createSharing({ files });

beforeEach(() => files.write("workbooks/a.xlsx", "workbook"));

test("shares one file as an escaped URL in the cache", async () => {
  await shareWorkbooks([{ path: "workbooks/a.xlsx", fileName: "Café 50% #2.xlsx" }]);

  expect(Share.open).toHaveBeenLastCalledWith({
    url: `${Paths.cache.uri}Share/Caf%C3%A9%2050%25%20%232.xlsx`,
    type: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
    failOnCancel: false,
  });
});

test("shares several files in one share sheet", async () => {
  await shareWorkbooks(
    ["A.xlsx", "B.xlsx"].map((fileName) => ({ path: "workbooks/a.xlsx", fileName })),
  );

  expect(Share.open.mock.lastCall[0].urls).toEqual([
    `${Paths.cache.uri}Share/A.xlsx`,
    `${Paths.cache.uri}Share/B.xlsx`,
  ]);
});
