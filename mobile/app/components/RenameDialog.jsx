import { MAX_TITLE_LENGTH } from "@quadrille/api-contract";
import { useState } from "react";
import { useServices } from "../context/ServicesContext";
import { normalizeTitle } from "../utils/titles";
import Dialog from "./Dialog";
import TextField from "./TextField";

export default function RenameDialog({ documentId, onClose }) {
  const { getDocument, updateDocument } = useServices().documentStore.getState();
  const [text, setText] = useState(() => getDocument(documentId).title);
  const [error, setError] = useState(null);

  function changeText(newText) {
    setText(newText);
    setError(null);
  }

  async function saveTitle() {
    const title = normalizeTitle(text);
    if (title === "") {
      setError("Enter a title.");
      return;
    }
    try {
      await updateDocument(documentId, { title });
      onClose();
    } catch {
      setError("Could not save the title. Free up some space and try again.");
    }
  }

  return (
    <Dialog
      title="Rename"
      onClose={onClose}
      actions={[
        { label: "Cancel", variant: "secondary", onPress: onClose },
        { label: "Save", onPress: saveTitle },
      ]}
    >
      <TextField
        label="Title"
        value={text}
        error={error}
        maxLength={MAX_TITLE_LENGTH}
        autoFocus
        selectTextOnFocus
        clearButtonMode="while-editing"
        enterKeyHint="done"
        onChangeText={changeText}
        onSubmitEditing={saveTitle}
      />
    </Dialog>
  );
}
