import assert from "node:assert/strict";
import { spawnSync } from "node:child_process";
import { readFile, rm } from "node:fs/promises";
import { test } from "node:test";
import { createServerFixture } from "../testing/serverFixture.js";
import { createTemporaryPath } from "../testing/temporaryFiles.js";
import { createPage } from "../testing/testPages.js";
import { waitUntil } from "../testing/waitUntil.js";

const ENTRY_URL = new URL("../../dev/server/testing/standInServer.js", import.meta.url);

const { database, startProcess, startServer, advanceClock, runSweep } = await createServerFixture();

/** Resolves while the server's child process follows `instruction` on the first of two pages. */
async function startBusyServer(t, instruction) {
  const server = await startProcess(ENTRY_URL);
  const pidPath = createTemporaryPath(t);
  const pages = [createPage(`${instruction}:${pidPath}`), createPage("Apples")];
  const jobId = await server.api.startJob({ pages });
  const childPid = await waitUntil(() => readFile(pidPath, "utf8").catch(() => null));
  return { server, jobId, childPid, releasePage: () => rm(pidPath) };
}

/** A zombie counts as ended, since a container's first process may never reap it. */
function hasProcessEnded(pid) {
  const state = spawnSync("ps", ["-o", "stat=", "-p", pid], { encoding: "utf8" }).stdout.trim();
  return state === "" || state.startsWith("Z");
}

async function drainServer({ server, releasePage }) {
  server.stop("SIGTERM");
  await waitUntil(() => server.logLines.some((line) => line.includes("draining")));
  // npm forwards a second copy of a signal that is sent to the process group.
  const exitCode = server.stop("SIGTERM");
  await releasePage();
  return exitCode;
}

test("finishes the page in progress on SIGTERM and exits with 0", async (t) => {
  const busyServer = await startBusyServer(t, "hold");

  const exitCode = await drainServer(busyServer);

  const { api } = await startServer();
  assert.equal(exitCode, 0);
  assert.equal((await api.getJob(busyServer.jobId)).body.completedPageCount, 1);
});

test("leaves the queued pages to the next server after SIGTERM", async (t) => {
  const busyServer = await startBusyServer(t, "hold");
  await drainServer(busyServer);

  const { api } = await startProcess(ENTRY_URL);

  assert.equal((await api.waitForJob(busyServer.jobId)).status, "done");
});

test("takes over the page of a killed server once its heartbeat expires", async (t) => {
  const { server, jobId } = await startBusyServer(t, "hold");
  await waitUntil(async () => (await database.query("TABLE heartbeats")).rowCount);
  await server.stop("SIGKILL");
  const { api, processPages } = await startServer();

  await advanceClock(10_000);
  await runSweep();
  await processPages();

  assert.equal((await api.getJob(jobId)).body.status, "done");
});

test("fails and refunds the job of a killed server that returns after the deadline", async (t) => {
  const { server, jobId } = await startBusyServer(t, "hold");
  await server.stop("SIGKILL");
  await advanceClock(120_000);

  const { api } = await startProcess(ENTRY_URL);

  const job = await api.waitForJob(jobId);
  assert.deepEqual([job.status, job.errorCode, job.nextFreeAt], ["failed", "timeout", null]);
});

test("leaves no child process behind after SIGKILL, even a hung one", async (t) => {
  const { server, childPid } = await startBusyServer(t, "hang");

  await server.stop("SIGKILL");

  assert.ok(await waitUntil(() => hasProcessEnded(childPid)));
});
