import { ErrorCode, MAX_STATUS_WAIT_SECONDS } from "@quadrille/api-contract";
import { create as createAxios } from "axios";
import { ApiError } from "../conversion/errors";

// Limit for requests with a small response. Uploads and downloads are limited by their `signal`.
const REQUEST_TIMEOUT_MS = 15_000;
// The status of a done job includes its preview, which can be megabytes.
const JOB_STATUS_TIMEOUT_MS = 60_000;

/** Returns the JSON body, with `serverTime` in epoch milliseconds from the Date header. */
function readBody({ data, headers }) {
  const body = typeof data === "object" ? data : null;
  return { ...body, serverTime: Date.parse(headers.date) || null };
}

function createApiError({ message, response }) {
  if (!response?.status) return new ApiError(message);

  const body = readBody(response);
  // A proxy's error page has no errorCode.
  const defaultErrorCode = response.status === 413 ? ErrorCode.TOO_LARGE : ErrorCode.SERVER_ERROR;
  return new ApiError(message, {
    status: response.status,
    errorCode: body.errorCode ?? defaultErrorCode,
    retryAfterMs: Number(response.headers["retry-after"]) * 1000 || null,
    body,
  });
}

/** The client of the conversion API. Every method rejects with an ApiError if its request fails. */
export function createApi({ apiUrl, files, deviceIdentity }) {
  // With allowAbsoluteUrls off, `xlsxUrl` cannot lead to another host.
  const client = createAxios({ baseURL: apiUrl, allowAbsoluteUrls: false });
  client.interceptors.response.use(null, (error) => Promise.reject(createApiError(error)));

  async function requestJson(config) {
    const body = readBody(await client.request({ timeout: REQUEST_TIMEOUT_MS, ...config }));
    // Every JSON response of the API has this field. A captive portal's sign-in page does not.
    if (body.nextFreeAt === undefined) throw new ApiError("The response has no nextFreeAt.");
    return body;
  }

  return {
    /** `fields` are the text parts besides `deviceId`. `onProgress` receives a fraction. */
    async submitConversion({ fields, pageUris, signal, onProgress }) {
      const form = new FormData();
      form.append("deviceId", await deviceIdentity.getDeviceId());
      for (const [name, value] of Object.entries(fields)) form.append(name, value);
      for (const [index, uri] of pageUris.entries()) {
        form.append("pages", await files.createUploadPart(uri, `page-${index + 1}.jpg`));
      }
      return requestJson({
        method: "post",
        url: "/v1/conversions",
        data: form,
        timeout: 0,
        signal,
        onUploadProgress: ({ progress = 0 }) => onProgress(progress),
      });
    },

    /** The server delays the status of a running job until it changes. */
    getJob: (jobId, { signal }) =>
      requestJson({
        url: `/v1/conversions/${jobId}`,
        headers: { Prefer: `wait=${MAX_STATUS_WAIT_SECONDS}` },
        timeout: JOB_STATUS_TIMEOUT_MS,
        signal,
      }),

    deleteJob: (jobId) => requestJson({ method: "delete", url: `/v1/conversions/${jobId}` }),

    async downloadXlsx(xlsxUrl, { signal }) {
      const { data } = await client.get(xlsxUrl, { responseType: "arraybuffer", signal });
      return new Uint8Array(data);
    },

    async getQuota() {
      const headers = { "X-Device-Id": await deviceIdentity.getDeviceId() };
      return requestJson({ url: "/v1/quota", headers });
    },
  };
}
