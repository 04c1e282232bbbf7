// Bundles both entry points for both platforms. That catches imports that only a browser or Jest
// accepts, and the source maps show whether development code has reached a release bundle.
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import os from "node:os";
import path from "node:path";
import { test } from "node:test";

import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from "../../dev/expoCli.js";

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, "../..");
// Hermes publishes no compiler for Linux on Arm.
const BYTECODE_ARGUMENTS =
  process.platform === "linux" && process.arch !== "x64" ? ["--no-bytecode"] : [];

/** @returns {string[]} The bundle's source files, relative to the root and with a leading slash. */
function listBundleSources(t, projectDirectory, platform) {
  const outputDirectory = mkdtempSync(path.join(os.tmpdir(), "quadrille-bundle-"));
  t.after(() => rmSync(outputDirectory, { recursive: true }));
  const options = ["--platform", platform, "--source-maps", "--output-dir", outputDirectory];
  execFileSync(process.execPath, [EXPO_CLI_PATH, "export", ...options, ...BYTECODE_ARGUMENTS], {
    cwd: path.join(ROOT_DIRECTORY, projectDirectory),
    env: { ...process.env, ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: "https://api.example.com" },
    encoding: "utf8",
  });
  const mapFile = readdirSync(outputDirectory, { recursive: true }).find((file) =>
    file.endsWith(".map"),
  );
  return JSON.parse(readFileSync(path.join(outputDirectory, mapFile), "utf8")).sources;
}

for (const platform of ["ios", "android"]) {
  test(`the ${platform} release bundle has no development or test file`, (t) => {
    const sources = listBundleSources(t, "mobile", platform);

    assert.ok(sources.includes("/mobile/app/App.jsx"));
    const ownSources = sources.filter((source) => !source.includes("/node_modules/"));
    assert.deepEqual(
      ownSources.filter((source) => /^\/dev\/|\/testing\//.test(source)),
      [],
    );
  });

  test(`the development entry point bundles for ${platform}`, (t) => {
    const sources = listBundleSources(t, "dev/mobile", platform);

    assert.ok(sources.includes("/dev/mobile/index.js"));
  });
}
