import { QueryClient } from "@tanstack/react-query";
import { createConversionQueue } from "./conversion/conversionQueue";
import { createPageFactory } from "./scanning/pageFactory";
import { createDocumentStore } from "./stores/documentStore";
import { createDraftStore } from "./stores/draftStore";
import { createEntitlementStore } from "./stores/entitlementStore";
import { createFeedbackStore } from "./stores/feedbackStore";
import { createQuotaStore } from "./stores/quotaStore";
import { createSettingsStore } from "./stores/settingsStore";
import { createWorkbookRepository } from "./stores/workbookRepository";

// Queries also read local files, and the queue does its own waiting while offline.
const QUERY_DEFAULTS = {
  queries: { networkMode: "always", retry: false },
  mutations: { networkMode: "always" },
};

/** Builds the stores and the queue on `services`. The result is the value of ServicesContext. */
export function createRuntime(services) {
  const persistentStores = {
    documentStore: createDocumentStore(services),
    entitlementStore: createEntitlementStore(services),
    quotaStore: createQuotaStore(services),
    settingsStore: createSettingsStore(services),
  };
  const queryClient = new QueryClient({ defaultOptions: QUERY_DEFAULTS });
  const dependencies = { ...services, ...persistentStores, queryClient };

  return {
    ...dependencies,
    conversionQueue: createConversionQueue(dependencies),
    draftStore: createDraftStore(dependencies),
    feedbackStore: createFeedbackStore(),
    fingerprintsByPageId: new Map(),
    pageFactory: createPageFactory(dependencies),
    workbookRepository: createWorkbookRepository(dependencies),

    /** Reads every stored record, and deletes the temporary files of the previous run. */
    async loadStores() {
      await Promise.all(Object.values(persistentStores).map((store) => store.getState().load()));
      // A file that cannot be deleted must not keep the user from their documents.
      await services.files.clearCache().catch(() => {});
    },
  };
}
