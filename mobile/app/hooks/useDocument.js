import { useStore } from "zustand";
import { useServices } from "../context/ServicesContext";

/** Returns the document, or undefined once it is deleted. */
export default function useDocument(id) {
  return useStore(useServices().documentStore, (state) => state.documents.get(id));
}
