import { randomUUID } from "node:crypto";
import { createPages } from "./testPages.js";
import { waitUntil } from "./waitUntil.js";

/** A field that is not given gets a valid default. An undefined one is omitted. */
export function createForm({ pages = createPages(1), ...fields } = {}) {
  const form = new FormData();
  const defaults = { deviceId: randomUUID(), title: "Scan", quality: "standard" };
  for (const [name, value] of Object.entries({ ...defaults, ...fields })) {
    if (value !== undefined) form.append(name, value);
  }
  for (const page of pages) form.append("pages", new Blob([page]), "page.jpg");
  return form;
}

/** Each request resolves to `{status, headers, body}`, with `body` as parsed JSON or a Buffer. */
export function createApiClient(baseUrl) {
  async function sendRequest(path, options) {
    const response = await fetch(new URL(path, baseUrl), options);
    const { status, headers } = response;
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = bytes.length > 0 && headers.get("content-type").startsWith("application/json");
    return { status, headers, body: isJson ? JSON.parse(bytes) : bytes };
  }

  const getJob = (jobId, headers) => sendRequest(`/v1/conversions/${jobId}`, { headers });
  const postConversion = (fields) =>
    sendRequest("/v1/conversions", { method: "POST", body: createForm(fields) });

  return {
    sendRequest,
    postConversion,
    getJob,
    getWorkbook: (jobId) => sendRequest(`/v1/conversions/${jobId}/workbook.xlsx`),
    deleteJob: (jobId) => sendRequest(`/v1/conversions/${jobId}`, { method: "DELETE" }),

    /** Resolves to the job id, and rejects unless the job is accepted. */
    async startJob(fields) {
      const { status, body } = await postConversion(fields);
      if (status !== 202) throw new Error(`status is ${status}, expected 202: ${body.message}`);
      return body.jobId;
    },

    /** Resolves to the job's first status other than processing. */
    waitForJob(jobId) {
      return waitUntil(async () => {
        const { status, body } = await getJob(jobId);
        return status < 500 && body.status !== "processing" && body;
      });
    },

    async getNextFreeAt(deviceId) {
      const { body } = await sendRequest("/v1/quota", { headers: { "X-Device-Id": deviceId } });
      return body.nextFreeAt;
    },
  };
}
