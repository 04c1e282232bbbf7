import { MAX_TITLE_LENGTH } from "@quadrille/api-contract";
import { useState } from "react";
import { normalizeTitle } from "../utils/titles";
import TextField from "./TextField";

/** Saves a title as it is typed. While the field is blank, the title from before the edit stands. */
export default function TitleField({ title, onChangeTitle, ...fieldProps }) {
  // Null while the user is not typing.
  const [edit, setEdit] = useState(null);
  const previousTitle = edit?.previousTitle ?? title;

  function changeText(text) {
    setEdit({ text, previousTitle });
    onChangeTitle(normalizeTitle(text) || previousTitle);
  }

  return (
    <TextField
      label="Title"
      value={edit?.text ?? title}
      placeholder={previousTitle}
      maxLength={MAX_TITLE_LENGTH}
      selectTextOnFocus
      clearButtonMode="while-editing"
      enterKeyHint="done"
      onChangeText={changeText}
      onBlur={() => setEdit(null)}
      {...fieldProps}
    />
  );
}
