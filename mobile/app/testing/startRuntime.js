import { createFakeServices } from "@quadrille/dev-mobile/testing/fakeServices";
import { createMemoryFiles } from "@quadrille/dev-mobile/testing/memoryFiles";
import { createMemoryStorage } from "@quadrille/dev-mobile/testing/memoryStorage";
import { createRuntime } from "../createRuntime";
import { storePage } from "./documentFixtures";

/** Advances Jest's fake timers, by default far enough for a job that meets no obstacle. */
export function advanceTime(durationMs = 500) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** Starts the stores and the queue without any screen. Needs fake timers. */
export async function startRuntime(services = createFakeServices()) {
  const runtime = createRuntime(services);
  const { conversionQueue, documentStore, draftStore } = runtime;
  await runtime.loadStores();
  conversionQueue.setConditions({ isForeground: true });

  async function createDraft(pages = [{}]) {
    draftStore.getState().close();
    await draftStore
      .getState()
      .addPages(await Promise.all(pages.map((page) => storePage(services, page))));
    return draftStore.getState().documentId;
  }

  return {
    ...runtime,
    getDocument: documentStore.getState().getDocument,
    getStatus: (id) => documentStore.getState().getDocument(id).status,

    /** `pages` holds the field overrides of each page. Resolves to the document's id. */
    createDraft,

    async convertPages(pages) {
      const [id] = await conversionQueue.convert(await createDraft(pages));
      await advanceTime();
      return id;
    },

    /** Kills the app, and returns the function that starts it again from what was on disk. */
    kill() {
      const storage = createMemoryStorage(services.storage.values);
      const files = createMemoryFiles(services.files.stored);
      conversionQueue.setConditions({ isOnline: false });
      return async () => {
        const restarted = await startRuntime(
          createFakeServices({ api: services.api, storage, files }),
        );
        await advanceTime();
        return restarted;
      };
    },
  };
}
