import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import ExcelJS from "exceljs";
import { createServerFixture } from "../../testing/serverFixture.js";
import { createPage, createPages, FAILING_PAGE } from "../../testing/testPages.js";

const { startServer } = await createServerFixture();

test("reports an accepted job as processing", async () => {
  const { api } = await startServer();

  const { status, body } = await api.postConversion();

  assert.equal(status, 202);
  assert.deepEqual((await api.getJob(body.jobId)).body, {
    status: "processing",
    errorCode: null,
    nextFreeAt: body.nextFreeAt,
    completedPageCount: 0,
  });
});

test("returns the preview of a done job, with its pages in order", async () => {
  const { api, processPages } = await startServer();
  const jobId = await api.startJob({ pages: [createPage("Apples"), createPage("Pears")] });

  await processPages();

  const { body } = await api.getJob(jobId);
  const values = body.preview.sheets[0].rows.flat().map((cell) => cell.v);
  assert.equal(body.status, "done");
  assert.equal(body.completedPageCount, 2);
  assert.match(values.join(), /Apples.*Pears/);
});

test("serves the workbook at xlsxUrl", async () => {
  const { api, processPages } = await startServer();
  const jobId = await api.startJob({ pages: [createPage("Apples")] });
  await processPages();

  const { body } = await api.sendRequest((await api.getJob(jobId)).body.xlsxUrl);

  const workbook = await new ExcelJS.Workbook().xlsx.load(body);
  assert.equal(workbook.getWorksheet("Text").getCell("A1").value, "Apples");
});

test("counts the completed pages of a running job", async () => {
  const requestId = randomUUID();
  const counts = [];
  const { api, processPages } = await startServer({
    onRecognize: async () => counts.push((await api.getJob(requestId)).body.completedPageCount),
  });
  await api.startJob({ requestId, pages: createPages(3) });

  await processPages();

  assert.deepEqual(counts, [0, 1, 2]);
});

test("fails a document without text with no_content", async () => {
  const { api, processPages } = await startServer();
  const jobId = await api.startJob({ pages: [createPage("")] });

  await processPages();

  assert.deepEqual((await api.getJob(jobId)).body, {
    status: "failed",
    errorCode: "no_content",
    nextFreeAt: null,
    completedPageCount: 0,
  });
});

test("converts a document of which only one page is blank", async () => {
  const { api, processPages } = await startServer();
  const jobId = await api.startJob({ pages: [createPage(""), createPage("Apples")] });

  await processPages();

  assert.equal((await api.getJob(jobId)).body.status, "done");
});

test("stops a cancelled job at the next page", async () => {
  const requestId = randomUUID();
  const recognizedTexts = [];
  const { api, processPages } = await startServer({
    async onRecognize(text) {
      recognizedTexts.push(text);
      await api.deleteJob(requestId);
    },
  });
  await api.startJob({ requestId, pages: createPages(3) });

  await processPages();

  assert.deepEqual(recognizedTexts, ["page 1"]);
});

test("skips the remaining pages of a failed job", async () => {
  const recognizedTexts = [];
  const { api, processPages } = await startServer({
    onRecognize: (text) => recognizedTexts.push(text),
  });
  await api.startJob({ pages: [FAILING_PAGE, createPage("Apples")] });

  await processPages();

  assert.deepEqual(recognizedTexts, ["fail"]);
});

test("keeps a cancelled run's page out of the run that replaces it", async () => {
  const fields = { deviceId: randomUUID(), requestId: randomUUID() };
  const { api, processPages } = await startServer({
    async onRecognize(text) {
      if (text !== "Old") return;
      await api.deleteJob(fields.requestId);
      await api.startJob({ ...fields, pages: [createPage("New")] });
    },
  });
  await api.startJob({ ...fields, pages: [createPage("Old")] });

  await processPages();

  assert.equal((await api.getJob(fields.requestId)).body.preview.sheets[0].rows[0][0].v, "New");
});

test("responds for a job that other servers accepted and processed", async () => {
  const [first, second, third] = await Promise.all([startServer(), startServer(), startServer()]);
  const jobId = await first.api.startJob();

  await second.processPages();

  assert.equal((await third.api.getWorkbook(jobId)).status, 200);
});

test("has no workbook for a running job", async () => {
  const { api } = await startServer();

  assert.equal((await api.getWorkbook(await api.startJob())).status, 404);
});

for (const method of ["getJob", "getWorkbook", "deleteJob"]) {
  test(`responds to ${method} of an unknown or malformed id with not_found`, async () => {
    const { api } = await startServer();

    for (const jobId of [randomUUID(), "1' OR '1'='1"]) {
      const { status, body } = await api[method](jobId);
      assert.deepEqual([status, body.errorCode], [404, "not_found"]);
    }
  });
}
