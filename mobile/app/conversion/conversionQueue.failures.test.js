import { createResponseError, FAKE_XLSX_BYTES } from "@quadrille/dev-mobile/testing/fakeApi";
import { advanceTime, startRuntime } from "../testing/startRuntime";
import { ApiError } from "./errors";

let app;

beforeEach(async () => {
  jest.useFakeTimers();
  app = await startRuntime();
});

afterEach(() => jest.clearAllTimers());

function expectFailure(id, errorCode) {
  expect(app.getDocument(id)).toMatchObject({ status: "failed", errorCode });
}

async function retryDocument(id) {
  await app.conversionQueue.retry(id);
  await advanceTime();
}

describe("responses", () => {
  test("fails on a 500, and Retry succeeds with the same requestId", async () => {
    app.api.submitError = createResponseError(500, "server_error");
    const id = await app.convertPages();
    expectFailure(id, "server_error");

    app.api.submitError = null;
    await retryDocument(id);

    const [first, second] = app.api.submissions;
    expect(app.getStatus(id)).toBe("done");
    expect(second.fields.requestId).toBe(first.fields.requestId);
  });

  test("fails on a 402, and adopts the server's quota", async () => {
    app.api.spendQuota();

    const id = await app.convertPages();

    expectFailure(id, "quota_exceeded");
    expect(app.quotaStore.getState().lastFreeConversionAt).not.toBeNull();
  });

  test("shows the free conversion again when the job fails", async () => {
    app.api.jobStatus = "processing";
    const id = await app.convertPages();
    expect(app.quotaStore.getState().lastFreeConversionAt).not.toBeNull();

    Object.assign(app.api, { jobStatus: "failed", jobErrorCode: "no_content" });
    await advanceTime();

    expectFailure(id, "no_content");
    expect(app.quotaStore.getState().lastFreeConversionAt).toBeNull();
  });

  test("continues after one poll responds with a 500", async () => {
    jest.spyOn(app.api, "getJob").mockRejectedValueOnce(createResponseError(500, "server_error"));

    const id = await app.convertPages();
    await advanceTime(2000);

    expect(app.getStatus(id)).toBe("done");
  });

  test("repeats a poll whose connection is closed, before it counts as offline", async () => {
    jest.spyOn(app.api, "getJob").mockRejectedValueOnce(new ApiError("Network Error"));

    const id = await app.convertPages();
    await advanceTime(1100);

    expect(app.getStatus(id)).toBe("done");
  });

  test("polls again if an earlier status arrives after the processing timeout", async () => {
    const status = { status: "processing", nextFreeAt: null, completedPageCount: 0 };
    const lateStatus = new Promise((resolve) => setTimeout(resolve, 300_000, status));
    jest.spyOn(app.api, "getJob").mockReturnValueOnce(lateStatus);

    const id = await app.convertPages();
    await advanceTime(301_000);

    expect(app.getStatus(id)).toBe("done");
  });

  test.each([
    [429, "overloaded"],
    [503, "store_unavailable"],
  ])("stays queued until Retry-After on a %i %s", async (status, errorCode) => {
    app.api.submitError = createResponseError(status, errorCode, { retryAfterMs: 20_000 });
    const id = await app.convertPages();
    app.api.submitError = null;

    await advanceTime(19_000);
    expect(app.getStatus(id)).toBe("queued");
    await advanceTime(1000);
    expect(app.getStatus(id)).toBe("done");
  });
});

describe("time limits", () => {
  test.each([
    ["uploading", 60_000, { isUploadStalled: true }],
    ["processing", 120_000, { jobStatus: "processing" }],
  ])("%s ends in timeout after %i ms, and cancels the job", async (status, timeoutMs, apiState) => {
    Object.assign(app.api, apiState);
    const id = await app.convertPages();

    await advanceTime(timeoutMs - 1000);
    expect(app.getStatus(id)).toBe(status);
    await advanceTime(1000);

    expectFailure(id, "timeout");
    expect(app.api.jobs.size).toBe(0);
  });
});

describe("in the background", () => {
  test("a running job saves its workbook", async () => {
    app.api.jobStatus = "processing";
    const id = await app.convertPages();

    app.conversionQueue.setConditions({ isForeground: false });
    app.api.jobStatus = "done";
    await advanceTime();

    expect(app.getStatus(id)).toBe("done");
  });

  test.each([
    [5_000, 1],
    [30_000, 2],
  ])("a pause of %i ms leaves an upload with %i requests", async (pauseMs, expected) => {
    app.api.isUploadStalled = true;
    await app.convertPages();

    app.conversionQueue.setConditions({ isForeground: false });
    await advanceTime(pauseMs);
    app.conversionQueue.setConditions({ isForeground: true });
    await advanceTime();

    expect(app.api.submissions).toHaveLength(expected);
  });

  test("an upload does not time out", async () => {
    app.api.isUploadStalled = true;
    const id = await app.convertPages();

    app.conversionQueue.setConditions({ isForeground: false });
    await advanceTime(300_000);
    app.api.isUploadStalled = false;
    app.conversionQueue.setConditions({ isForeground: true });
    await advanceTime();

    expect(app.getStatus(id)).toBe("done");
  });
});

describe("connection", () => {
  test("sends nothing while offline, and starts when the connection returns", async () => {
    app.conversionQueue.setConditions({ isOnline: false });
    const id = await app.convertPages();
    await advanceTime(600_000);
    expect(app.api.submissions).toEqual([]);

    app.conversionQueue.setConditions({ isOnline: true });
    await advanceTime();

    expect(app.getStatus(id)).toBe("done");
  });

  test("starts when the server returns, with no change of network", async () => {
    app.api.isReachable = false;
    const id = await app.convertPages();
    await advanceTime(600_000);
    expect(app.getStatus(id)).toBe("queued");

    app.api.isReachable = true;
    await advanceTime(4000);

    expect(app.getStatus(id)).toBe("done");
  });

  test("receives a job that finished during a long outage", async () => {
    app.api.jobStatus = "processing";
    const id = await app.convertPages();
    app.api.isReachable = false;
    await advanceTime(300_000);

    Object.assign(app.api, { isReachable: true, jobStatus: "done" });
    await advanceTime(4000);

    expect(app.getStatus(id)).toBe("done");
    expect(app.api.submissions).toHaveLength(1);
  });

  test("gives up an upload that always breaks off while the API responds", async () => {
    app.api.submitError = new ApiError("Network Error");

    const id = await app.convertPages();
    await advanceTime(30_000);

    expectFailure(id, "upload_failed");
  });
});

describe("files", () => {
  test("builds the XLSX from the preview when each download is truncated", async () => {
    app.api.xlsxBytes = FAKE_XLSX_BYTES.slice(0, 10);

    const id = await app.convertPages();
    await advanceTime(5000);

    const xlsxBytes = await app.files.readBytes(app.getDocument(id).xlsxPath);
    expect(String.fromCharCode(...xlsxBytes)).toContain("xl/worksheets/sheet1.xml");
  });

  test("leaves the result on the server for Retry when the disk is full", async () => {
    app.api.jobStatus = "processing";
    const id = await app.convertPages();

    app.files.isFull = true;
    app.api.jobStatus = "done";
    await advanceTime();

    expectFailure(id, "storage_failed");
    expect(app.api.jobs.size).toBe(1);
  });

  test("leaves the charge refundable when the disk is full", async () => {
    app.api.jobStatus = "processing";
    await app.convertPages();

    app.files.isFull = true;
    app.api.jobStatus = "done";
    await advanceTime();
    app.api.expireJobs();

    expect(app.api.charges.size).toBe(0);
  });

  test("keeps the previous workbook when the disk fills during a Reconvert", async () => {
    await app.entitlementStore.getState().buy("monthly");
    const { id, xlsxPath } = app.getDocument(await app.convertPages());
    app.files.isFull = true;

    await app.conversionQueue.reconvert(id);
    await advanceTime();

    expect(app.getDocument(id)).toMatchObject({
      status: "done",
      errorCode: "storage_failed",
      xlsxPath,
    });
    expect(await app.files.readBytes(xlsxPath)).toEqual(FAKE_XLSX_BYTES);
  });

  test("sends nothing if the requestId cannot be stored", async () => {
    const id = await app.createDraft();
    app.storage.isFull = true;

    await app.conversionQueue.convert(id);
    await advanceTime();

    expectFailure(id, "storage_failed");
    expect(app.api.submissions).toEqual([]);
  });

  test("keeps the other pages of an unsaved batch when its first document is deleted", async () => {
    const draftId = await app.createDraft([{}, {}]);
    await app.draftStore.getState().setGrouping("perPage");
    app.storage.isFull = true;
    const [firstId, secondId] = await app.conversionQueue.convert(draftId);

    app.storage.isFull = false;
    await app.documentStore.getState().removeDocuments([firstId]);
    const restart = app.kill();
    app = await restart();

    expect(app.files.stored.has(app.getDocument(secondId).pages[0].imagePath)).toBe(true);
  });

  test("names a page whose file is missing", async () => {
    const id = await app.createDraft([{ rotation: 90 }]);
    app.files.stored.clear();

    await app.conversionQueue.convert(id);
    await advanceTime();

    expectFailure(id, "page_unreadable");
  });
});
