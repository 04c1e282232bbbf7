import ExcelJS from "exceljs";

/** A string `name` must be the whole label; use a RegExp for a part of it. */
export function getButton(page, name) {
  return page.getByRole("button", { name, exact: true });
}

export function pressButton(page, name) {
  return getButton(page, name).click();
}

export function pressDialogButton(page, name) {
  return pressButton(page.getByRole("dialog"), name);
}

/** Ignores the screens below the top of the stack, which stay in the DOM. */
export function getVisibleText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function waitForText(page, text) {
  return getVisibleText(page, text).first().waitFor();
}

export function openTab(page, name) {
  return page.getByRole("tab", { name }).click();
}

/** Picks the files with the "Import photos" button, and waits for Batch review. */
export async function importPhotos(page, filePaths) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    pressButton(page, "Import photos"),
  ]);
  await fileChooser.setFiles(filePaths);
  await waitForText(page, "Review pages");
}

export function pressConvert(page) {
  return pressButton(page, /^Convert/);
}

/** From Home, converts the files as one document, and waits for its Conversion detail. */
export async function convertPhotos(page, filePaths, { title } = {}) {
  await importPhotos(page, filePaths);
  if (title) await page.getByRole("textbox", { name: "Title", exact: true }).fill(title);
  await pressConvert(page);
  await getButton(page, "Share / Export").waitFor();
}

/** Shares from Conversion detail, and reads the saved file with ExcelJS. */
export async function shareWorkbook(page) {
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    pressButton(page, "Share / Export"),
  ]);
  const workbook = await new ExcelJS.Workbook().xlsx.readFile(await download.path());
  return { fileName: download.suggestedFilename(), workbook };
}

/** Selects the radio button `name` in the dev panel. Needs `hasPanel`. */
export async function selectPanelOption(page, name) {
  await pressButton(page, "Open dev panel");
  await page.getByRole("radio", { name, exact: true }).click();
  await pressButton(page, "Close dev panel");
}

/** Returns the paths of the app's stored files, and the keys of its document records. */
export function listStoredData(page) {
  return page.evaluate(async () => {
    const cache = await globalThis.caches.open("quadrille-files");
    return {
      filePaths: (await cache.keys()).map(({ url }) => new URL(url).pathname),
      recordKeys: Object.keys(globalThis.localStorage).filter((key) => key.startsWith("document:")),
    };
  });
}

/** Asks the API, not the app, when the device's next free conversion starts. */
export async function fetchNextFreeAt({ page, apiUrl }) {
  const deviceId = await page.evaluate(() => globalThis.localStorage.getItem("deviceId"));
  const response = await fetch(`${apiUrl}/v1/quota`, { headers: { "X-Device-Id": deviceId } });
  return (await response.json()).nextFreeAt;
}
