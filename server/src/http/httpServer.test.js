import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { createServerFixture } from "../../testing/serverFixture.js";

const { startServer } = await createServerFixture();

/** Sends one quota request per X-Forwarded-For value, under a limit of one request a minute. */
async function getStatuses(forwardedAddresses, settings) {
  const { api } = await startServer({ settings: { RATE_LIMIT_PER_MINUTE: 1, ...settings } });
  const statuses = [];
  for (const address of forwardedAddresses) {
    const headers = { "X-Device-Id": randomUUID(), "X-Forwarded-For": address };
    statuses.push((await api.sendRequest("/v1/quota", { headers })).status);
  }
  return statuses;
}

test("responds with rate_limited and Retry-After above the request rate", async () => {
  const { api } = await startServer({ settings: { RATE_LIMIT_PER_MINUTE: 1 } });
  await api.startJob();

  const { status, headers, body } = await api.postConversion();

  assert.deepEqual([status, body.errorCode], [429, "rate_limited"]);
  assert.match(headers.get("retry-after"), /^\d+$/);
});

test("lets a rate-limited client poll its job", async () => {
  const { api } = await startServer({ settings: { RATE_LIMIT_PER_MINUTE: 1 } });
  const jobId = await api.startJob();
  await api.getJob(jobId);

  assert.equal((await api.getJob(jobId)).status, 200);
});

test("ignores X-Forwarded-For by default", async () => {
  assert.deepEqual(await getStatuses(["192.0.2.1", "192.0.2.2"]), [200, 429]);
});

test("limits each client behind a trusted proxy separately", async () => {
  const addresses = ["192.0.2.1", "192.0.2.2", "192.0.2.1"];

  assert.deepEqual(await getStatuses(addresses, { TRUSTED_PROXIES: "loopback" }), [200, 200, 429]);
});

test("ignores the addresses that a client puts before a trusted proxy's entry", async () => {
  const addresses = ["198.51.100.1, 192.0.2.1", "198.51.100.2, 192.0.2.1"];

  assert.deepEqual(await getStatuses(addresses, { TRUSTED_PROXIES: "loopback" }), [200, 429]);
});

test("starts with an upload time limit above Node's default of 5 minutes", async () => {
  const { api } = await startServer({ settings: { UPLOAD_TIMEOUT_MS: 600_000 } });

  assert.equal((await api.sendRequest("/healthz")).status, 200);
});

const UNROUTABLE_REQUESTS = [
  ["an unknown path", "/v2/quota", {}, "not_found"],
  ["a malformed path", "/v1/conversions/%E0%A4%A", {}, "invalid_request"],
  [
    "oversized headers",
    "/healthz",
    { headers: { "X-Filler": "x".repeat(20_000) } },
    "invalid_request",
  ],
];

for (const [description, path, options, expectedErrorCode] of UNROUTABLE_REQUESTS) {
  test(`responds to ${description} with an errorCode`, async () => {
    const { api } = await startServer();

    assert.equal((await api.sendRequest(path, options)).body.errorCode, expectedErrorCode);
  });
}
