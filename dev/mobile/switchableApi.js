import { createApi } from "@quadrille/mobile/app/services/api";
import { createStore } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

/**
 * The real API client, aimed at the real server or at one mode of the fixture API. The choice is
 * the zustand store `switches`, which survives a reload.
 */
export function createSwitchableApi({ apiUrl, fixtureUrl, files, deviceIdentity, storage }) {
  const switches = createStore(
    persist(() => ({ mode: "real" }), {
      name: "dev-api",
      storage: createJSONStorage(() => storage),
    }),
  );

  function getApiUrl() {
    const { mode } = switches.getState();
    return mode === "real" ? apiUrl : `${fixtureUrl}/${mode}`;
  }

  const getClient = () => createApi({ apiUrl: getApiUrl(), files, deviceIdentity });
  const methods = Object.keys(getClient()).map((name) => [
    name,
    (...parameters) => getClient()[name](...parameters),
  ]);

  return {
    ...Object.fromEntries(methods),
    switches,

    async resetQuota() {
      const headers = { "X-Device-Id": await deviceIdentity.getDeviceId() };
      await fetch(`${getApiUrl()}/dev/quota`, { method: "DELETE", headers });
    },
  };
}
