import { existsSync } from "node:fs";
import path from "node:path";
import { chromium } from "playwright-core";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];

function findChromium() {
  const candidates = process.env.PATH.split(path.delimiter).flatMap((directory) =>
    EXECUTABLE_NAMES.map((name) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) throw new Error("Chromium is not on PATH, and CHROMIUM_PATH is not set.");
  return executablePath;
}

/** `cameraVideoPath` is an .mjpeg or .y4m file that Chromium plays as its camera. */
export function launchBrowser({ cameraVideoPath, chromiumArguments = [] }) {
  const cameraArguments = cameraVideoPath
    ? ["--use-fake-device-for-media-stream", `--use-file-for-fake-video-capture=${cameraVideoPath}`]
    : [];
  return chromium.launch({
    executablePath: findChromium(),
    args: [
      "--disable-background-networking",
      "--disable-component-update",
      "--disable-gpu",
      "--disable-quic",
      "--disable-sync",
      "--no-first-run",
      ...cameraArguments,
      ...chromiumArguments,
    ],
  });
}
