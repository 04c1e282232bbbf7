import { useStore } from "zustand";
import { useServices } from "../context/ServicesContext";
import useDocument from "./useDocument";

/** Returns the open draft, or undefined while it has no page. */
export default function useDraft() {
  return useDocument(useStore(useServices().draftStore, (state) => state.documentId));
}
