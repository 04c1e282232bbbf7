import { formatCellAddress, listFlaggedPositions } from "@quadrille/workbook";
import { useEffect, useMemo, useState } from "react";
import { Text, View } from "react-native";
import { useServices } from "../context/ServicesContext";
import { MAX_BAR_FONT_SCALE } from "../theme";
import { playSelectionHaptic, playSuccessHaptic } from "../utils/haptics";
import Button from "./Button";
import CellEditor from "./CellEditor";
import styles from "./CellReview.styles";
import MessageView from "./MessageView";
import ScreenFooter from "./ScreenFooter";

function comparePositions(first, second) {
  return (
    first.sheetIndex - second.sheetIndex || first.row - second.row || first.column - second.column
  );
}

/** After the last position come those that were skipped. Returns undefined if there are none. */
function findNextPosition(positions, current) {
  return positions.find((position) => comparePositions(position, current) > 0) ?? positions[0];
}

/** Edits the cell at `editedPosition`, or without it steps through the flagged cells. */
export default function CellReview({ document, workbook, editedPosition, onClose }) {
  const { workbookRepository } = useServices();
  const flaggedPositions = useMemo(() => listFlaggedPositions(workbook), [workbook]);
  const [position, setPosition] = useState(editedPosition ?? flaggedPositions[0]);
  const isStepping = !editedPosition;

  // The editor must unmount before the screen closes, or its guard would ask about unsaved text.
  useEffect(() => {
    if (!isStepping && !position) onClose();
  }, [isStepping, position, onClose]);

  async function saveCorrection(correctWorkbook) {
    const corrected = await workbookRepository.saveCorrection(document.id, correctWorkbook);
    const nextPosition = isStepping
      ? findNextPosition(listFlaggedPositions(corrected), position)
      : undefined;
    if (nextPosition) playSelectionHaptic();
    else playSuccessHaptic();
    setPosition(nextPosition);
  }

  if (!position) {
    return (
      isStepping && (
        <>
          <MessageView
            icon="checkmark-done-outline"
            title="All cells checked"
            message="Your corrections are saved in the spreadsheet."
          />
          <ScreenFooter>
            <Button label="Done" onPress={onClose} />
          </ScreenFooter>
        </>
      )
    );
  }

  const sheet = workbook.sheets[position.sheetIndex];
  const address = formatCellAddress(position);
  const canSkip = isStepping && flaggedPositions.length > 1;
  return (
    <>
      <View accessible aria-live="polite" style={styles.status}>
        <Text maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.address}>
          {address}
        </Text>
        <Text numberOfLines={1} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.sheetName}>
          {sheet.name}
        </Text>
        {isStepping && (
          <Text maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.remaining}>
            {flaggedPositions.length} to check
          </Text>
        )}
      </View>
      <CellEditor
        key={`${position.sheetIndex}:${address}`}
        cell={sheet.rows[position.row][position.column]}
        position={position}
        pages={document.pages}
        onSave={saveCorrection}
        onNext={
          canSkip ? () => setPosition(findNextPosition(flaggedPositions, position)) : undefined
        }
      />
    </>
  );
}
