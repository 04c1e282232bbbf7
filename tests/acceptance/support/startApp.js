import assert from "node:assert/strict";
import { launchBrowser } from "./browser.js";
import { HOST, startFixtureApi, startRealApi, startWebServer } from "./servers.js";

const PHONE_VIEWPORT = { width: 390, height: 844 };
// Generous, because recognition shares the processor with Chromium.
const ACTION_TIMEOUT_MS = 90_000;

function createStorageState(origin, apiMode) {
  const value = JSON.stringify({ state: { mode: apiMode }, version: 0 });
  return { cookies: [], origins: [{ origin, localStorage: [{ name: "dev-api", value }] }] };
}

/**
 * Opens a fresh install of the app in Chromium at phone size, with servers of its own. Everything
 * stops when the test ends, and the test fails if the app threw an uncaught error.
 *
 * @param {{after: (hook: () => Promise<void>) => void}} testContext
 * @param {object} [options] Other keys, such as `permissions`, go to Playwright's `newContext`.
 * @param {"real" | "success" | "500" | "402" | "slow"} [options.apiMode] Only "real" starts the
 *   real server; the other values are modes of the fixture API.
 * @param {boolean} [options.hasPanel] Shows the button of the dev panel.
 * @param {string} [options.cameraVideoPath]
 * @param {string[]} [options.chromiumArguments]
 * @returns {Promise<{page: import("playwright-core").Page, apiUrl: string, requestUrls: string[]}>}
 */
export async function startApp(testContext, options = {}) {
  const {
    apiMode = "real",
    hasPanel = false,
    cameraVideoPath,
    chromiumArguments,
    ...contextOptions
  } = options;
  const resources = [];
  const pageErrors = [];
  const requestUrls = [];

  async function trackResource(resourcePromise) {
    const resource = await resourcePromise;
    resources.push(resource);
    return resource;
  }

  testContext.after(async () => {
    for (const resource of resources.reverse()) await resource.close();
    assert.deepEqual(pageErrors, []);
  });

  const webServer = await trackResource(startWebServer());
  const fixtureApi = await trackResource(startFixtureApi());
  const api = apiMode === "real" ? await trackResource(startRealApi()) : fixtureApi;
  const browser = await trackResource(launchBrowser({ cameraVideoPath, chromiumArguments }));

  const origin = `http://${HOST}:${webServer.port}`;
  const context = await browser.newContext({
    viewport: PHONE_VIEWPORT,
    storageState: createStorageState(origin, apiMode),
    ...contextOptions,
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  context.on("request", (request) => requestUrls.push(request.url()));
  const page = await context.newPage();
  page.on("pageerror", (error) => pageErrors.push(error));

  const query = new URLSearchParams({ apiPort: api.port, fixturePort: fixtureApi.port, hasPanel });
  await page.goto(`${origin}/?${query}`);
  const apiPath = apiMode === "real" ? "" : `/${apiMode}`;
  return { page, apiUrl: `http://${HOST}:${api.port}${apiPath}`, requestUrls };
}
