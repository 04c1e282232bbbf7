/** @typedef {{runId: string, pageIndex: number}} PageKey */

/**
 * To receive a page as one bytea value, pg allocates about nine times its size, which nearly
 * doubles the number of full garbage collections.
 */
const READ_CHUNK_BYTES = 24 * 2 ** 10;

/** @param {Buffer[]} jpegs */
export async function insertPages(database, runId, jpegs) {
  for (const [pageIndex, jpeg] of jpegs.entries()) {
    await database.query("INSERT INTO job_pages (run_id, page_index, jpeg) VALUES ($1, $2, $3)", [
      runId,
      pageIndex,
      jpeg,
    ]);
  }
}

/** @returns {Promise<Buffer | null>} Null if the page is recognized or its job has ended. */
export async function findPageJpeg(database, { runId, pageIndex }) {
  const { rows } = await database.query(
    `SELECT length(jpeg), start, encode(substring(jpeg FROM start + 1 FOR $3), 'base64') AS chunk
     FROM job_pages, generate_series(0, length(jpeg) - 1, $3) AS start
     WHERE run_id = $1 AND page_index = $2`,
    [runId, pageIndex, READ_CHUNK_BYTES],
  );
  if (rows.length === 0) return null;
  const jpeg = Buffer.alloc(rows[0].length);
  for (const { start, chunk } of rows) jpeg.write(chunk, start, "base64");
  return jpeg;
}

/** @returns {Promise<number>} The pages of all jobs that are queued or being recognized. */
export async function countWaitingPages(database) {
  const { rows } = await database.query(
    "SELECT count(*)::integer FROM job_pages WHERE jpeg IS NOT NULL",
  );
  return rows[0].count;
}

/** Replaces the page's image by its recognized content. */
export async function saveRecognizedPage(database, { runId, pageIndex }, recognizedJson) {
  await database.query(
    "UPDATE job_pages SET jpeg = NULL, recognized_json = $3 WHERE run_id = $1 AND page_index = $2",
    [runId, pageIndex, recognizedJson],
  );
}

/** @returns {Promise<string[]>} In page order. Empty while a page waits, or if the job has ended. */
export async function findRecognizedDocument(database, runId) {
  const { rows } = await database.query(
    `SELECT recognized_json FROM job_pages
     WHERE run_id = $1
       AND NOT EXISTS (SELECT FROM job_pages WHERE run_id = $1 AND jpeg IS NOT NULL)
     ORDER BY page_index`,
    [runId],
  );
  return rows.map((row) => row.recognized_json);
}
