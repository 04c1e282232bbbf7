import { isMainThread, Worker, workerData } from "node:worker_threads";

const CHECK_INTERVAL_MS = 500;

/**
 * Kills this process when its parent dies. The check runs on a thread, because a main thread that
 * is busy or hung does not notice the closed IPC channel.
 */
export function startParentWatchdog() {
  new Worker(new URL(import.meta.url), { workerData: { parentPid: process.ppid } }).unref();
}

if (!isMainThread) {
  setInterval(() => {
    if (process.ppid !== workerData.parentPid) process.kill(process.pid, "SIGKILL");
  }, CHECK_INTERVAL_MS);
}
