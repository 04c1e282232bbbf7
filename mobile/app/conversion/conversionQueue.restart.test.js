import { FAKE_XLSX_BYTES } from "@quadrille/dev-mobile/testing/fakeApi";
import * as fc from "fast-check";
import { getFilePaths } from "../stores/filePaths";
import { advanceTime, startRuntime } from "../testing/startRuntime";

const WORKING_API = { isReachable: true, isUploadStalled: false, jobStatus: "done" };

let app;

beforeEach(async () => {
  jest.useFakeTimers();
  app = await startRuntime();
});

afterEach(() => jest.clearAllTimers());

test.each([
  ["queued", { isReachable: false }],
  ["uploading", { isUploadStalled: true }],
  ["processing", { jobStatus: "processing" }],
])("finishes a document that was %s, for one charge", async (status, apiState) => {
  Object.assign(app.api, apiState);
  const id = await app.convertPages();
  expect(app.getStatus(id)).toBe(status);

  const restart = app.kill();
  Object.assign(app.api, WORKING_API);
  app = await restart();

  expect(app.getStatus(id)).toBe("done");
  expect(app.api.charges.size).toBe(1);
});

test.each([
  ["draft", () => app.createDraft([{ rotation: 90 }, {}])],
  ["done", () => app.convertPages()],
  [
    "failed",
    () => {
      Object.assign(app.api, { jobStatus: "failed", jobErrorCode: "no_content" });
      return app.convertPages();
    },
  ],
  [
    "cancelled",
    async () => {
      app.api.jobStatus = "processing";
      const id = await app.convertPages();
      await app.conversionQueue.cancel(id);
      return id;
    },
  ],
])("keeps a document that was %s, with its files", async (status, createDocument) => {
  const expected = app.getDocument(await createDocument());

  const restart = app.kill();
  app = await restart();

  expect(app.getDocument(expected.id)).toEqual({ ...expected, status });
  expect(new Set(app.files.stored.keys())).toEqual(new Set(getFilePaths(expected)));
});

test.each([1, 2])("keeps the draft whole when Convert stored %i of 3 records", async (count) => {
  const id = await app.createDraft([{}, {}, {}]);
  await app.draftStore.getState().setGrouping("perPage");
  const expected = app.getDocument(id);
  let writeCount = 0;
  app.storage.multiSet = async (pairs) => {
    for (const [key, value] of pairs) {
      writeCount += 1;
      if (writeCount > count) throw new Error("The disk is full.");
      app.storage.values.set(key, value);
    }
  };
  await app.conversionQueue.convert(id);

  const restart = app.kill();
  app = await restart();

  expect([...app.documentStore.getState().documents.values()]).toEqual([expected]);
  expect(new Set(app.files.stored.keys())).toEqual(new Set(getFilePaths(expected)));
});

test("polls before it applies the processing timeout", async () => {
  app.api.jobStatus = "processing";
  const id = await app.convertPages();

  const restart = app.kill();
  await advanceTime(300_000);
  app.api.jobStatus = "done";
  app = await restart();

  expect(app.getStatus(id)).toBe("done");
  expect(app.api.submissions).toHaveLength(1);
});

test("uploads again when the job expired while the app was closed", async () => {
  app.api.jobStatus = "processing";
  const id = await app.convertPages();

  const restart = app.kill();
  app.api.expireJobs();
  app.api.jobStatus = "done";
  app = await restart();
  await advanceTime(4000);

  expect(app.getStatus(id)).toBe("done");
  expect(app.api.charges.size).toBe(1);
});

describe("killed after the server sent the XLSX", () => {
  let id;

  beforeEach(async () => {
    const { downloadXlsx } = app.api;
    jest
      .spyOn(app.api, "downloadXlsx")
      .mockImplementationOnce((xlsxUrl) => downloadXlsx(xlsxUrl).then(() => new Promise(() => {})));
    id = await app.convertPages();
  });

  async function restartAfterExpiry() {
    const restart = app.kill();
    app.api.expireJobs();
    app = await restart();
    await advanceTime(4000);
  }

  test("finishes without a second upload, although the job has expired", async () => {
    await restartAfterExpiry();

    expect(app.getStatus(id)).toBe("done");
    expect(app.api.submissions).toHaveLength(1);
  });

  test("downloads the XLSX again while the job exists", async () => {
    const restart = app.kill();
    app = await restart();

    expect(await app.files.readBytes(app.getDocument(id).xlsxPath)).toEqual(FAKE_XLSX_BYTES);
  });

  test("leaves no recovery file", async () => {
    await restartAfterExpiry();

    const { xlsxPath, previewPath } = app.getDocument(id);
    expect(await app.files.list("workbooks")).toEqual([xlsxPath, previewPath]);
  });

  test("uploads again when the recovery file is truncated", async () => {
    const [recoveryPath] = await app.files.list("workbooks");
    await app.files.write(recoveryPath, '{"sheets":[');

    await restartAfterExpiry();

    expect(app.getStatus(id)).toBe("done");
    expect(app.api.submissions).toHaveLength(2);
  });
});

test("any order of interruptions ends in one workbook and one charge", async () => {
  const interruptions = {
    loseNetwork: () => app.conversionQueue.setConditions({ isOnline: false }),
    regainNetwork: () => app.conversionQueue.setConditions({ isOnline: true }),
    leaveApp: () => app.conversionQueue.setConditions({ isForeground: false }),
    returnToApp: () => app.conversionQueue.setConditions({ isForeground: true }),
    stopServer: () => Object.assign(app.api, { isReachable: false }),
    startServer: () => Object.assign(app.api, { isReachable: true, isUploadStalled: false }),
    stallUploads: () => Object.assign(app.api, { isUploadStalled: true }),
    finishJob: () => Object.assign(app.api, { jobStatus: "done" }),
    expireJob: () => app.api.expireJobs(),
    cancel: (id) => app.conversionQueue.cancel(id),
    retry: (id) => app.conversionQueue.retry(id),
    restart: async () => (app = await app.kill()()),
  };
  const stepArbitrary = fc.tuple(
    fc.constantFrom(...Object.keys(interruptions)),
    fc.constantFrom(null, 0, 250, 4000),
  );

  const property = fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 10 }), async (steps) => {
    jest.clearAllTimers();
    app = await startRuntime();
    app.api.jobStatus = "processing";
    const [id] = await app.conversionQueue.convert(await app.createDraft());
    for (const [name, delayMs] of steps) {
      await interruptions[name](id);
      if (delayMs !== null) await advanceTime(delayMs);
    }

    Object.assign(app.api, WORKING_API);
    interruptions.regainNetwork();
    interruptions.returnToApp();
    await advanceTime(70_000);
    await interruptions.retry(id);
    await advanceTime(10_000);

    expect(app.getStatus(id)).toBe("done");
    expect(await app.files.list("workbooks")).toHaveLength(2);
    expect(app.api.charges.size).toBe(1);
  });
  await fc.assert(property, { seed: 1, numRuns: 200 });
});
