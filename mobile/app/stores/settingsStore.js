import { createStore } from "zustand";
import { createRecordRepository } from "./recordRepository";

const DEFAULT_SETTINGS = { imageQuality: "standard" };

export function createSettingsStore({ storage }) {
  const repository = createRecordRepository(storage, { key: "settings" });

  return createStore((set) => ({
    ...DEFAULT_SETTINGS,

    load: async () => set({ ...(await repository.load()) }),

    /** @param {"standard" | "high"} imageQuality */
    async setImageQuality(imageQuality) {
      set({ imageQuality });
      await repository.save({ imageQuality });
    },

    async reset() {
      set(DEFAULT_SETTINGS);
      await repository.remove();
    },
  }));
}
