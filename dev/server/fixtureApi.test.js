import assert from "node:assert/strict";
import { test } from "node:test";
import ExcelJS from "exceljs";
import { createFixtureApi } from "./fixtureApi.js";

async function submitJob(mode) {
  const app = await createFixtureApi();
  const payload = new FormData();
  payload.append("deviceId", "device-1");
  payload.append("pages", new Blob(["page"], { type: "image/jpeg" }), "page-1.jpg");
  const response = await app.inject({ method: "POST", url: `/${mode}/v1/conversions`, payload });
  return { app, response, jobUrl: `/${mode}/v1/conversions/${response.json().jobId}` };
}

test("serves an XLSX file with the sheets of its preview", async () => {
  const { app, jobUrl } = await submitJob("success");
  const { xlsxUrl, preview } = (await app.inject(jobUrl)).json();

  const { rawPayload } = await app.inject(`/success${xlsxUrl}`);

  const { worksheets } = await new ExcelJS.Workbook().xlsx.load(rawPayload);
  const getName = ({ name }) => name;
  assert.deepEqual(worksheets.map(getName), preview.sheets.map(getName));
});

for (const [mode, errorCode] of [
  ["500", "server_error"],
  ["402", "quota_exceeded"],
]) {
  test(`refuses a job in mode ${mode}`, async () => {
    const { response } = await submitJob(mode);

    assert.deepEqual([response.statusCode, response.json().errorCode], [Number(mode), errorCode]);
  });
}

test("keeps a slow job processing, and refunds it when cancelled", async () => {
  const { app, jobUrl } = await submitJob("slow");
  assert.equal((await app.inject(jobUrl)).json().status, "processing");

  const response = await app.inject({ method: "DELETE", url: jobUrl });

  assert.deepEqual(response.json(), { nextFreeAt: null });
});
