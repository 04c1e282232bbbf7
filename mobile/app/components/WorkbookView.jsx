import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";
import useWorkbook from "../hooks/useWorkbook";
import Button from "./Button";
import ConfidenceNote from "./ConfidenceNote";
import LoadingView from "./LoadingView";
import MessageView from "./MessageView";
import SheetPreview from "./SheetPreview";
import styles from "./WorkbookView.styles";

/** The confidence note and sheet preview of a done document. */
export default function WorkbookView({ document }) {
  const navigation = useNavigation();
  const { data: workbook, isError, refetch } = useWorkbook(document);
  const openCellReview = useCallback(
    (position) => navigation.navigate("CellReview", { documentId: document.id, position }),
    [navigation, document.id],
  );

  if (isError) {
    return (
      <MessageView
        isError
        icon="alert-circle-outline"
        title="The preview could not be opened"
        message="You can still share the spreadsheet, or reconvert the pages."
      >
        <Button variant="secondary" label="Try again" onPress={refetch} />
      </MessageView>
    );
  }
  if (!workbook) return <LoadingView label="Opening the spreadsheet…" />;

  return (
    <>
      <ConfidenceNote workbook={workbook} onPress={() => openCellReview()} style={styles.note} />
      <SheetPreview workbook={workbook} onCellPress={openCellReview} />
    </>
  );
}
