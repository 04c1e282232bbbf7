import { createApp, createDependencies, readConfig, runServer } from "./index.js";

try {
  const dependencies = await createDependencies(readConfig(process.env));
  await runServer(await createApp(dependencies), dependencies);
} catch (error) {
  // A refused connection to a host with several addresses has a code and an empty message.
  console.error(`The server cannot run: ${error.message || error.code}`);
  process.exit(1);
}
