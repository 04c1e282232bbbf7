import assert from "node:assert/strict";
import { test } from "node:test";
import { waitUntil } from "@quadrille/server/testing";
import {
  fetchNextFreeAt,
  importPhotos,
  pressButton,
  pressConvert,
  shareWorkbook,
  waitForText,
} from "./support/appActions.js";
import { getSamplePath } from "./support/samples.js";
import { startApp } from "./support/startApp.js";

/** Resolves to `nextFreeAt`. Polls slowly enough for the API's rate limit. */
function waitForCharge(app) {
  return waitUntil(() => fetchNextFreeAt(app), { intervalMs: 1000 });
}

test("a POST that the server accepted, but whose response never arrived", async (context) => {
  const app = await startApp(context);
  const { page } = app;
  // With three pages, a second charge would exceed the free page limit.
  await importPhotos(page, ["invoice", "statement", "timetable"].map(getSamplePath));
  // Until the next reload, the app is never told that a POST has ended.
  await page.evaluate(() => {
    const { prototype } = globalThis.XMLHttpRequest;
    const sendRequest = prototype.send;
    prototype.send = function (body) {
      if (body) this.onloadend = null;
      sendRequest.call(this, body);
    };
  });

  await context.test("is refunded by Cancel", async () => {
    await pressConvert(page);
    await waitForCharge(app);

    const deletion = page.waitForResponse((response) => response.request().method() === "DELETE");
    await pressButton(page, /^Cancel/);
    await deletion;

    assert.equal(await fetchNextFreeAt(app), null);
  });

  await context.test("finishes after a restart, without a second charge", async () => {
    await pressButton(page, "Retry");
    const expected = await waitForCharge(app);
    await waitForText(page, "Uploading");

    await page.reload();

    await waitForText(page, "Done");
    assert.equal(await fetchNextFreeAt(app), expected);
  });
});

test("a workbook that was sent, but not saved, opens after its job is gone", async (context) => {
  const { page, requestUrls } = await startApp(context);
  await importPhotos(page, [getSamplePath("invoice")]);
  const downloadRoute = new Promise((resolve) => page.route("**/workbook.xlsx", resolve));
  await pressConvert(page);
  // The server sends the whole file, and the app never receives it. DELETE stands for the expiry.
  const response = await (await downloadRoute).fetch();
  await page.request.delete(response.url().replace("/workbook.xlsx", ""), {
    failOnStatusCode: true,
  });

  await page.reload();
  await pressButton(page, /Done/);
  const [sheet] = (await shareWorkbook(page)).workbook.worksheets;

  assert.deepEqual(sheet.getCell("E8").value, { formula: "SUM(E2:E7)", result: 1179.8 });
  assert.equal(requestUrls.filter((url) => url.endsWith("/v1/conversions")).length, 1);
});
