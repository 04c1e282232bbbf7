import { useStore } from "zustand";
import { useServices } from "../context/ServicesContext";
import useFeedback from "../hooks/useFeedback";
import { formatCount } from "../utils/formatting";
import Callout from "./Callout";

/** Counts the unreadable records, and offers to delete them. Renders nothing without any. */
export default function UnreadableDocumentsNote() {
  const { documentStore } = useServices();
  const { requestConfirmation, showSaveError } = useFeedback();
  const unreadableCount = useStore(documentStore, (state) => state.unreadableIds.length);
  if (unreadableCount === 0) return null;

  const countText = formatCount(unreadableCount, "document");

  async function deleteDocuments() {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${countText}?`,
      message: "Only what could not be opened is removed. This cannot be undone.",
      confirmLabel: "Delete",
      isDestructive: true,
    });
    if (isConfirmed) await documentStore.getState().removeUnreadableRecords().catch(showSaveError);
  }

  return (
    <Callout
      tone="error"
      title={`${countText} could not be opened`}
      message="Updating Quadrille may help. If it does not, tap to delete."
      onPress={deleteDocuments}
    />
  );
}
