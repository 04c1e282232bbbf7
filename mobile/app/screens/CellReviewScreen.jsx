import CellReview from "../components/CellReview";
import Screen from "../components/Screen";
import ScreenHeader from "../components/ScreenHeader";
import useDocument from "../hooks/useDocument";
import useWorkbook from "../hooks/useWorkbook";

/** Conversion detail opens this screen from a workbook that it has loaded and keeps cached. */
function LoadedReview({ document, ...reviewProps }) {
  const { data: workbook } = useWorkbook(document);
  return workbook && <CellReview document={document} workbook={workbook} {...reviewProps} />;
}

/** Route params: `documentId`, and the `position` of one cell unless all flagged cells are meant. */
export default function CellReviewScreen({ navigation, route }) {
  const { documentId, position } = route.params;
  const document = useDocument(documentId);
  return (
    <Screen>
      <ScreenHeader
        title={position ? "Edit cell" : "Check cells"}
        backIcon="close"
        backLabel="Close"
        onBack={navigation.goBack}
      />
      {document?.status === "done" && (
        <LoadedReview document={document} editedPosition={position} onClose={navigation.goBack} />
      )}
    </Screen>
  );
}
