import { FREE_INTERVAL_MS } from "@quadrille/api-contract";
import { subMilliseconds } from "date-fns/subMilliseconds";
import { createStore } from "zustand";
import { createRecordRepository } from "./recordRepository";

// The Date header has a resolution of 1 s, so a smaller change of the offset is noise.
const CLOCK_TOLERANCE_MS = 2000;

/** A copy of the server's quota state, for the banner and for Convert while offline. */
export function createQuotaStore({ storage }) {
  const repository = createRecordRepository(storage, { key: "quota" });

  return createStore((set, get) => ({
    /** ISO time on the server's clock; null when a free conversion is available. */
    lastFreeConversionAt: null,
    /** The server's clock minus the device's. */
    clockOffsetMs: 0,

    load: async () => set({ ...(await repository.load()) }),

    /** Adopts the state that an API response reports. */
    applyResponse({ nextFreeAt, serverTime }) {
      const quota = {
        lastFreeConversionAt:
          nextFreeAt && subMilliseconds(nextFreeAt, FREE_INTERVAL_MS).toISOString(),
        clockOffsetMs: serverTime ? serverTime - Date.now() : get().clockOffsetMs,
      };
      const isUnchanged =
        quota.lastFreeConversionAt === get().lastFreeConversionAt &&
        Math.abs(quota.clockOffsetMs - get().clockOffsetMs) < CLOCK_TOLERANCE_MS;
      if (isUnchanged) return;

      set(quota);
      // A failed write loses nothing: the next start requests the quota again.
      repository.save(quota).catch(() => {});
    },
  }));
}
