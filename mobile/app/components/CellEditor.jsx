import {
  correctCell,
  getCellText,
  listInterpretations,
  MAX_CELL_TEXT_LENGTH,
  resolveAmbiguity,
} from "@quadrille/workbook";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useWindowDimensions } from "react-native";
import useDiscardGuard from "../hooks/useDiscardGuard";
import styles from "./CellEditor.styles";
import CellNotes from "./CellNotes";
import DelayedButtonRow from "./DelayedButtonRow";
import ScreenBody from "./ScreenBody";
import ScreenFooter from "./ScreenFooter";
import SourceRegion from "./SourceRegion";
import TextField from "./TextField";

/** The photo's fraction of the window's height. While typing, it must fit above the keyboard. */
const SOURCE_HEIGHT_FRACTIONS = { reading: 0.26, typing: 0.13 };
/** A longer text does not fit one line of the field. */
const MAX_SINGLE_LINE_LENGTH = 30;
const SAVE_ERROR = "Could not save. Free up some space on this phone and try again.";

/**
 * Edits the cell at `position`. `onSave` receives the correction, a function from workbook to
 * workbook, and rejects if it is not stored. Without `onNext` there is no Next button.
 */
export default function CellEditor({ cell, position, pages, onSave, onNext }) {
  const { height: windowHeight } = useWindowDimensions();
  const [enteredText, setEnteredText] = useState(null);
  const [chosenValue, setChosenValue] = useState(null);
  const [isTyping, setIsTyping] = useState(false);
  const cellText = getCellText(cell);
  const text = enteredText ?? cellText;
  const selectedValue = chosenValue ?? cell.v;
  const isEdited = text !== cellText;
  const isLong = cellText.length > MAX_SINGLE_LINE_LENGTH;
  const confirmDiscard = useDiscardGuard(isEdited);
  const interpretations = listInterpretations(cell);
  const page = pages[cell.source?.pageIndex];

  function applyCorrection(workbook) {
    const interpretation = interpretations.find(({ value }) => value === selectedValue);
    const resolved = interpretation
      ? resolveAmbiguity(workbook, position, interpretation.notation)
      : workbook;
    return correctCell(resolved, position, text);
  }
  const save = useMutation({ mutationFn: () => onSave(applyCorrection), gcTime: 0 });

  async function skipCell() {
    if (await confirmDiscard()) onNext();
  }

  const nextButton = {
    label: "Next",
    variant: "secondary",
    disabled: save.isPending,
    onPress: skipCell,
  };
  const saveButton = {
    label: isEdited || selectedValue !== cell.v ? "Save" : "Looks right",
    icon: "checkmark",
    isBusy: save.isPending,
    onPress: save.mutate,
  };

  return (
    <>
      <ScreenBody contentStyle={styles.content}>
        {page && (
          <SourceRegion
            page={page}
            corners={cell.source.corners}
            // In the shorter view, the button would cover the cell's last characters.
            hasExpandButton={!isTyping}
            height={Math.round(
              windowHeight * SOURCE_HEIGHT_FRACTIONS[isTyping ? "typing" : "reading"],
            )}
          />
        )}
        <TextField
          label="Value"
          value={text}
          placeholder="Empty"
          error={save.isError ? SAVE_ERROR : undefined}
          maxLength={MAX_CELL_TEXT_LENGTH}
          multiline={isLong}
          // A number pad lacks the signs and separators of amounts and dates.
          keyboardType={typeof cell.v === "number" ? "numbers-and-punctuation" : "default"}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="done"
          submitBehavior="blurAndSubmit"
          onChangeText={setEnteredText}
          onFocus={() => setIsTyping(true)}
          onBlur={() => setIsTyping(false)}
          onSubmitEditing={() => isEdited && !save.isPending && save.mutate()}
          style={isLong ? styles.longValue : styles.shortValue}
        />
        <CellNotes
          cell={cell}
          interpretations={interpretations}
          selectedValue={selectedValue}
          onSelectValue={setChosenValue}
        />
      </ScreenBody>
      <ScreenFooter>
        <DelayedButtonRow buttons={onNext ? [nextButton, saveButton] : [saveButton]} />
      </ScreenFooter>
    </>
  );
}
