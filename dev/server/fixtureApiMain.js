import { createFixtureApi } from "./fixtureApi.js";

const app = await createFixtureApi();
await app.listen({ host: process.env.HOST, port: Number(process.env.PORT) });
