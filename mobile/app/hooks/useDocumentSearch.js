import { useMemo } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { useServices } from "../context/ServicesContext";
import { createTitleMatcher } from "../utils/titles";

/** Returns the ids of the documents whose title matches `query`, newest first. */
export default function useDocumentSearch(query) {
  const matchesTitle = useMemo(() => createTitleMatcher(query), [query]);
  return useStore(
    useServices().documentStore,
    useShallow(({ documentIds, documents }) =>
      query === ""
        ? documentIds
        : documentIds.filter((id) => matchesTitle(documents.get(id).title)),
    ),
  );
}
