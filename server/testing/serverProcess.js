import { spawn } from "node:child_process";
import { createInterface } from "node:readline";
import { fileURLToPath } from "node:url";
import { waitUntil } from "./waitUntil.js";

export const RELEASE_ENTRY_URL = new URL("../src/main.js", import.meta.url);

/**
 * Starts a server as a process of its own on a free loopback port, and waits until it listens.
 *
 * @param {URL} entryUrl
 * @param {Record<string, string | number>} settings The process's whole environment, with PORT.
 */
export async function startServerProcess(entryUrl, settings) {
  const child = spawn(process.execPath, [fileURLToPath(entryUrl)], {
    env: { PORT: 0, ...settings },
    stdio: ["ignore", "pipe", "inherit"],
  });
  const exitCode = new Promise((resolve) => child.on("exit", resolve));
  const logLines = [];
  createInterface(child.stdout).on("line", (line) => logLines.push(line));

  const url = await waitUntil(() => {
    if (child.exitCode !== null) throw new Error(`the server exited with code ${child.exitCode}`);
    return logLines.join().match(/Server listening at ([^"]+)/)?.[1];
  });
  return {
    url,
    pid: child.pid,
    logLines,

    /** Resolves to the exit code, which is null after SIGKILL. */
    stop(signal = "SIGTERM") {
      child.kill(signal);
      return exitCode;
    },
  };
}
