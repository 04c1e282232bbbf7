import swagger from "@fastify/swagger";
import { ERROR_SCHEMA } from "@quadrille/api-contract";
import { conversionRoutes } from "./conversions/routes.js";
import { createHttpServer } from "./http/httpServer.js";
import { describeErrors } from "./http/errors.js";
import { quotaRoutes } from "./quota/routes.js";

const OPENAPI_HEADER = {
  openapi: "3.1.0",
  info: {
    title: "Quadrille API",
    description: "Converts photographed pages to an XLSX workbook.",
    version: "1.0.0",
  },
};

const HEALTH_SCHEMA = {
  operationId: "getHealth",
  summary: "Check that the server is ready",
  response: {
    200: { description: "Ready.", type: "object", properties: { status: { const: "ok" } } },
    ...describeErrors({ 500: "The database is unreachable." }),
  },
};

/**
 * Creates the API. It neither listens nor processes jobs: see `runServer`.
 *
 * @param {import("./dependencies.js").Dependencies} dependencies
 * @returns {Promise<import("fastify").FastifyInstance>}
 */
export async function createApp(dependencies) {
  const app = await createHttpServer(dependencies);
  app.addSchema({ $id: "Error", ...ERROR_SCHEMA });
  await app.register(swagger, {
    openapi: OPENAPI_HEADER,
    refResolver: { buildLocalReference: (schema) => schema.$id },
  });

  app.register(conversionRoutes, dependencies);
  app.register(quotaRoutes, dependencies);
  app.get("/openapi.json", { schema: { hide: true } }, () => app.swagger());
  app.get("/healthz", { schema: HEALTH_SCHEMA, config: { rateLimit: false } }, async () => {
    await dependencies.database.query("SELECT 1");
    return { status: "ok" };
  });
  return app;
}
