// `npm run dev`: starts the API with the recognizer, the fixture API and Expo. Ctrl-C stops them.
import { networkInterfaces } from "node:os";
import concurrently from "concurrently";
import { createDatabaseIfMissing, DEFAULT_DATABASE_URL } from "./devDatabase.js";
import { copyCanvasKit, DEV_APP_DIRECTORY, EXPO_CLI_PATH, EXPO_ENVIRONMENT } from "./expoCli.js";

const {
  DATABASE_URL = DEFAULT_DATABASE_URL,
  PORT = "3000",
  FIXTURE_PORT = "3001",
  EXPO_PORT = "8081",
} = process.env;

// A phone on the same network connects to both APIs.
const HOST = "0.0.0.0";

function getLanAddress() {
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    addresses.find(({ family, internal }) => family === "IPv4" && !internal)?.address ?? "localhost"
  );
}

try {
  await createDatabaseIfMissing(DATABASE_URL);
} catch (error) {
  console.error(
    `Cannot use PostgreSQL (${error.message || error.code}). Start it, or set DATABASE_URL.`,
  );
  process.exit(1);
}
copyCanvasKit();

console.log(`
Quadrille
  Browser preview    http://localhost:${EXPO_PORT}
  Development build  http://${getLanAddress()}:${EXPO_PORT}
  API                http://localhost:${PORT}
  Fixture API        http://localhost:${FIXTURE_PORT}

To convert a sample page, tap DEV, then Invoice, then Convert.
`);

const { result } = concurrently(
  [
    {
      name: "api",
      command: "node server/main.js",
      env: { DATABASE_URL, HOST, PORT, LOG_LEVEL: process.env.LOG_LEVEL ?? "error" },
    },
    {
      name: "fixture",
      command: "node server/fixtureApiMain.js",
      env: { HOST, PORT: FIXTURE_PORT },
    },
    {
      name: "expo",
      command: `node "${EXPO_CLI_PATH}" start --dev-client --port ${EXPO_PORT}`,
      cwd: DEV_APP_DIRECTORY,
      env: {
        ...EXPO_ENVIRONMENT,
        EXPO_PUBLIC_API_PORT: PORT,
        EXPO_PUBLIC_FIXTURE_PORT: FIXTURE_PORT,
      },
    },
  ],
  { cwd: import.meta.dirname, killOthersOn: ["failure", "success"], prefixColors: ["auto"] },
);

// The command that failed has already printed its error.
await result.catch(() => process.exit(1));
