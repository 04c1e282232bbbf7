import { QUOTA_SCHEMA, UUID_SCHEMA } from "@quadrille/api-contract";
import { describeErrors } from "../http/errors.js";
import { getNextFreeAt } from "./freeSlots.js";

/** JSON Schema of the header that identifies a device. A URL would reach a proxy's access log. */
export const DEVICE_HEADERS_SCHEMA = {
  type: "object",
  required: ["x-device-id"],
  properties: { "x-device-id": UUID_SCHEMA },
};

const GET_QUOTA_SCHEMA = {
  operationId: "getQuota",
  summary: "Get the time of a device's next free conversion",
  headers: DEVICE_HEADERS_SCHEMA,
  response: {
    200: { description: "The device's quota.", ...QUOTA_SCHEMA },
    ...describeErrors({ 400: "X-Device-Id is missing or invalid.", 429: "Rate limited." }),
  },
};

/** Fastify plugin. Its options are the server's dependencies. */
export async function quotaRoutes(app, { database }) {
  app.get("/v1/quota", { schema: GET_QUOTA_SCHEMA }, async (request) => ({
    nextFreeAt: await getNextFreeAt(database, request.headers["x-device-id"]),
  }));
}
