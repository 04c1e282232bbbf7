import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { useServices } from "../context/ServicesContext";
import useDocumentActions from "../hooks/useDocumentActions";
import ButtonRow from "./ButtonRow";
import ScreenFooter from "./ScreenFooter";

/** Shares or deletes the documents selected on Home. Only those with a spreadsheet are shared. */
export default function SelectionFooter({ ids, onDeleted }) {
  const { shareDocuments, deleteDocuments } = useDocumentActions();
  const finishedIds = useStore(
    useServices().documentStore,
    useShallow(({ documents }) => ids.filter((id) => documents.get(id)?.xlsxPath)),
  );

  async function deleteSelection() {
    if (await deleteDocuments(ids)) onDeleted();
  }

  return (
    <ScreenFooter>
      <ButtonRow
        buttons={[
          {
            label: "Delete",
            icon: "trash-outline",
            variant: "destructive",
            disabled: ids.length === 0,
            onPress: deleteSelection,
          },
          {
            label: "Share",
            caption:
              finishedIds.length < ids.length && `${finishedIds.length} of ${ids.length} finished`,
            icon: "share-outline",
            disabled: finishedIds.length === 0,
            onPress: () => shareDocuments(finishedIds),
          },
        ]}
      />
    </ScreenFooter>
  );
}
