import { FAKE_WORKBOOK, FAKE_XLSX_BYTES } from "@quadrille/dev-mobile/testing/fakeApi";
import { advanceTime, startRuntime } from "../testing/startRuntime";

let app;

beforeEach(async () => {
  jest.useFakeTimers();
  app = await startRuntime();
});

afterEach(() => jest.clearAllTimers());

function getSubmittedValues(fieldName) {
  return app.api.submissions.map(({ fields }) => fields[fieldName]);
}

async function convertEachPage(pageCount) {
  const draftId = await app.createDraft(new Array(pageCount).fill({}));
  await app.draftStore.getState().setGrouping("perPage");
  const ids = await app.conversionQueue.convert(draftId);
  await advanceTime();
  return ids;
}

describe("convert", () => {
  test("moves a draft through each status to done", async () => {
    const id = await app.createDraft();
    const statuses = [];
    app.documentStore.subscribe(() => statuses.push(app.getStatus(id)));

    await app.conversionQueue.convert(id);
    await advanceTime();

    expect(statuses).toEqual(["queued", "uploading", "processing", "done"]);
  });

  test("saves the XLSX file and the preview", async () => {
    const { xlsxPath, previewPath } = app.getDocument(await app.convertPages());

    expect(await app.files.readBytes(xlsxPath)).toEqual(FAKE_XLSX_BYTES);
    expect(JSON.parse(await app.files.readText(previewPath))).toEqual(FAKE_WORKBOOK);
  });

  test("records the counts and the cost of a done document", async () => {
    const document = app.getDocument(await app.convertPages([{}, {}]));

    expect(document).toMatchObject({ pageCount: 2, sheetCount: 1, usedFreeQuota: true });
  });

  test("deletes the result from the server once it is saved", async () => {
    await app.convertPages();

    expect(app.api.jobs.size).toBe(0);
  });

  test("deletes the uncropped images of a done document", async () => {
    const { pages } = app.getDocument(await app.convertPages());

    expect(await app.files.list("pages")).toEqual([pages[0].imagePath]);
  });

  test("uploads a rotated page rotated", async () => {
    app.api.isUploadStalled = true;

    await app.convertPages([{ width: 1200, height: 1600, rotation: 90 }]);

    const [uri] = app.api.submissions[0].pageUris;
    expect(app.files.cached.get(uri)).toEqual({ width: 1600, height: 1200 });
  });

  test("reduces a page that exceeds the current quality's limit", async () => {
    app.api.isUploadStalled = true;

    await app.convertPages([{ width: 1800, height: 2400 }]);

    const [uri] = app.api.submissions[0].pageUris;
    expect(app.files.cached.get(uri)).toEqual({ width: 1200, height: 1600 });
  });

  test("leaves no temporary copy of a page", async () => {
    await app.convertPages([{ rotation: 180 }]);

    expect(app.files.cached.size).toBe(0);
  });

  test("sends one request for two taps", async () => {
    const id = await app.createDraft();

    await Promise.all([app.conversionQueue.convert(id), app.conversionQueue.convert(id)]);
    await advanceTime();

    expect(app.api.submissions).toHaveLength(1);
  });

  test("sends the documents of one tap under one batchId", async () => {
    const ids = await convertEachPage(3);

    expect(ids.map(app.getStatus)).toEqual(["done", "done", "done"]);
    expect(new Set(getSubmittedValues("batchId")).size).toBe(1);
    expect(new Set(getSubmittedValues("requestId")).size).toBe(3);
  });

  test("runs three documents of a batch at a time", async () => {
    app.api.jobStatus = "processing";

    const ids = await convertEachPage(4);

    expect(ids.map(app.getStatus)).toEqual(["processing", "processing", "processing", "queued"]);
  });

  test("holds a batch until the older one has ended", async () => {
    app.api.jobStatus = "processing";

    const ids = [await app.convertPages(), await app.convertPages()];

    expect(ids.map(app.getStatus)).toEqual(["processing", "queued"]);
  });

  test("spends no free conversion for a subscriber", async () => {
    await app.entitlementStore.getState().buy("monthly");

    const id = await app.convertPages();

    expect(app.getDocument(id)).toMatchObject({ status: "done", usedFreeQuota: false });
    expect(app.api.charges.size).toBe(0);
  });
});

describe("cancel", () => {
  test.each([
    ["queued", { isReachable: false }],
    ["uploading", { isUploadStalled: true }],
    ["processing", { jobStatus: "processing" }],
  ])("ends a document that is %s, with no job or charge left", async (status, apiState) => {
    Object.assign(app.api, apiState);
    const id = await app.convertPages();
    expect(app.getStatus(id)).toBe(status);

    await app.conversionQueue.cancel(id);
    Object.assign(app.api, { isReachable: true, isUploadStalled: false, jobStatus: "done" });
    await advanceTime(10_000);

    expect(app.getStatus(id)).toBe("cancelled");
    expect(app.api.jobs.size).toBe(0);
    expect(app.quotaStore.getState().lastFreeConversionAt).toBeNull();
  });

  test("deletes a job that the server accepts after the first DELETE", async () => {
    app.api.isUploadStalled = true;
    const id = await app.convertPages();
    app.api.expireJobs();
    await app.conversionQueue.cancel(id);
    await advanceTime();

    app.api.isUploadStalled = false;
    await app.api.submitConversion(app.api.submissions[0]);
    await advanceTime(2000);

    expect(app.api.charges.size).toBe(0);
  });

  test("does not delete the job of a Retry that follows at once", async () => {
    app.api.jobStatus = "processing";
    const id = await app.convertPages();
    app.api.isReachable = false;
    await app.conversionQueue.cancel(id);
    await advanceTime();

    app.api.isReachable = true;
    await app.conversionQueue.retry(id);
    await advanceTime(10_000);

    expect(app.getStatus(id)).toBe("processing");
    expect(app.api.submissions).toHaveLength(2);
  });

  test("leaves a done document unchanged", async () => {
    const id = await app.convertPages();

    await app.conversionQueue.cancel(id);

    expect(app.getStatus(id)).toBe("done");
  });
});

describe("reopen", () => {
  test("converts a replaced page on the free slot that its batch took", async () => {
    jest
      .spyOn(app.api, "getJob")
      .mockResolvedValueOnce({ status: "failed", errorCode: "no_content", nextFreeAt: null });
    const [failedId] = await convertEachPage(2);

    await app.conversionQueue.reopen(failedId);
    expect(app.getStatus(failedId)).toBe("draft");
    await app.conversionQueue.convert(failedId);
    await advanceTime();

    expect(app.getStatus(failedId)).toBe("done");
  });

  test("leaves a batch that was refused", async () => {
    app.api.spendQuota();
    const id = await app.convertPages();

    await app.conversionQueue.reopen(id);

    expect(app.getDocument(id).batchId).toBeNull();
  });
});

describe("reconvert", () => {
  let original;

  beforeEach(async () => {
    await app.entitlementStore.getState().buy("monthly");
    original = app.getDocument(await app.convertPages());
  });

  test("replaces the workbook's files", async () => {
    await app.conversionQueue.reconvert(original.id);
    await advanceTime();

    const { xlsxPath, previewPath } = app.getDocument(original.id);
    expect(xlsxPath).not.toBe(original.xlsxPath);
    expect(await app.files.list("workbooks")).toEqual([xlsxPath, previewPath]);
  });

  test("uses a new requestId and batchId", async () => {
    await app.conversionQueue.reconvert(original.id);
    await advanceTime();

    expect(
      new Set([...getSubmittedValues("requestId"), ...getSubmittedValues("batchId")]).size,
    ).toBe(4);
  });

  test("returns to the previous workbook when the job fails", async () => {
    Object.assign(app.api, { jobStatus: "failed", jobErrorCode: "server_error" });

    await app.conversionQueue.reconvert(original.id);
    await advanceTime();

    const expected = { status: "done", errorCode: "server_error", xlsxPath: original.xlsxPath };
    expect(app.getDocument(original.id)).toMatchObject(expected);
  });

  test("returns to the previous workbook when cancelled", async () => {
    app.api.jobStatus = "processing";
    await app.conversionQueue.reconvert(original.id);
    await advanceTime();

    await app.conversionQueue.cancel(original.id);

    const expected = { status: "done", errorCode: null, xlsxPath: original.xlsxPath };
    expect(app.getDocument(original.id)).toMatchObject(expected);
  });
});
