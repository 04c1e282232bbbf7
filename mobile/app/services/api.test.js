import NativeFormData from "react-native/Libraries/Network/FormData";
import { createFiles } from "./files";

// axios reads the global FormData when it is loaded.
globalThis.FormData = NativeFormData;
const axios = require("axios");
const { createApi } = require("./api");

const files = createFiles();
const deviceIdentity = { getDeviceId: async () => "device-1" };

let requests;

/** Creates the client on a transport that gives `response`, or a network error without one. */
function createClient(response) {
  requests = [];
  axios.defaults.adapter = async (config) => {
    requests.push(config);
    const result = response && { status: 200, headers: {}, config, ...response };
    if (!result || result.status >= 400) {
      throw new axios.AxiosError("Request failed", null, config, null, result);
    }
    return result;
  };
  return createApi({ apiUrl: "https://api.example.test", files, deviceIdentity });
}

test("posts the fields, then each page in order, as React Native's form parts", async () => {
  const paths = ["pages/b.jpg", "pages/a.jpg"];
  await Promise.all(paths.map((path) => files.write(path, "page")));
  const pageUris = paths.map(files.getUri);
  const api = createClient({ status: 202, data: { jobId: "job-1", nextFreeAt: null } });

  await api.submitConversion({ fields: { title: "Invoice", quality: "high" }, pageUris });

  expect(axios.getUri(requests[0])).toBe("https://api.example.test/v1/conversions");
  expect(requests[0].data.getParts()).toMatchObject([
    { fieldName: "deviceId", string: "device-1" },
    { fieldName: "title", string: "Invoice" },
    { fieldName: "quality", string: "high" },
    { fieldName: "pages", uri: pageUris[0], name: "page-1.jpg", type: "image/jpeg" },
    { fieldName: "pages", uri: pageUris[1], name: "page-2.jpg", type: "image/jpeg" },
  ]);
});

test("sends the device id of a quota request in a header, not in the URL", async () => {
  await createClient({ data: { nextFreeAt: null } }).getQuota();

  expect(axios.getUri(requests[0])).toBe("https://api.example.test/v1/quota");
  expect(requests[0].headers.get("X-Device-Id")).toBe("device-1");
});

test("reads the server's time from the Date header", async () => {
  const api = createClient({
    data: { nextFreeAt: null },
    headers: { date: "Thu, 12 Mar 2026 14:05:00 GMT" },
  });

  expect((await api.getQuota()).serverTime).toBe(Date.UTC(2026, 2, 12, 14, 5));
});

test("downloads from the API's host whatever xlsxUrl names", async () => {
  await createClient({ data: new ArrayBuffer(2) }).downloadXlsx(
    "https://other.example.test/a.xlsx",
    {},
  );

  expect(new URL(axios.getUri(requests[0])).host).toBe("api.example.test");
});

test.each([
  ["no response", undefined, { isUnreachable: true }],
  ["a captive portal's page", { data: "<html>Sign in</html>" }, { isUnreachable: true }],
  [
    "a proxy's 502 page",
    { status: 502, data: "<html></html>" },
    { isUnreachable: false, errorCode: "server_error" },
  ],
  ["a proxy's 413 page", { status: 413, data: "" }, { errorCode: "too_large" }],
  [
    "a 429",
    { status: 429, data: { errorCode: "overloaded" }, headers: { "retry-after": "7" } },
    { errorCode: "overloaded", retryAfterMs: 7000 },
  ],
  [
    "a 402",
    { status: 402, data: { errorCode: "quota_exceeded", nextFreeAt: "2026-03-12T18:05:00Z" } },
    { errorCode: "quota_exceeded", body: { nextFreeAt: "2026-03-12T18:05:00Z" } },
  ],
])("describes %s in its error", async (description, response, expected) => {
  await expect(createClient(response).getJob("job-1", {})).rejects.toMatchObject(expected);
});

test("asks the server to wait for a change of the job", async () => {
  await createClient({ data: { nextFreeAt: null } }).getJob("job-1", {});

  expect(requests[0].headers.get("Prefer")).toBe("wait=5");
});
