import assert from "node:assert/strict";
import { test } from "node:test";
import { createServerFixture } from "../../testing/serverFixture.js";
import { findPageJpeg, insertPages, saveRecognizedPage } from "./pages.js";

const { database, startServer } = await createServerFixture();

async function storePage(bytes) {
  const { api } = await startServer();
  await api.startJob();
  const { rows } = await database.query(`DELETE FROM job_pages RETURNING run_id AS "runId"`);
  await insertPages(database, rows[0].runId, [bytes]);
  return { runId: rows[0].runId, pageIndex: 0 };
}

// A chunk has 24,576 bytes.
for (const length of [1, 24_576, 24_577, 1_000_000]) {
  test(`reads a page of ${length} bytes back unchanged`, async () => {
    const expected = Buffer.alloc(length).map((_, index) => 1 + (index % 251));

    const jpeg = await findPageJpeg(database, await storePage(expected));

    assert.ok(jpeg.equals(expected));
  });
}

test("finds no image for a recognized page", async () => {
  const pageKey = await storePage(Buffer.of(1));

  await saveRecognizedPage(database, pageKey, "{}");

  assert.equal(await findPageJpeg(database, pageKey), null);
});
