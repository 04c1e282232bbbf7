import { View } from "react-native";
import Button from "../components/Button";
import JobStatusView from "../components/JobStatusView";
import PageStrip from "../components/PageStrip";
import ReconvertError from "../components/ReconvertError";
import Screen from "../components/Screen";
import ScreenFooter from "../components/ScreenFooter";
import ScreenHeader from "../components/ScreenHeader";
import ToolButton from "../components/ToolButton";
import WorkbookView from "../components/WorkbookView";
import { useServices } from "../context/ServicesContext";
import { canTransition, isInProgress } from "../conversion/statusTransitions";
import useDocument from "../hooks/useDocument";
import useDocumentActions from "../hooks/useDocumentActions";
import styles from "./ConversionDetailScreen.styles";

export default function ConversionDetailScreen({ navigation, route }) {
  const { documentId } = route.params;
  const { conversionQueue } = useServices();
  const { editPages, renameDocument, shareDocuments, deleteDocuments, reconvertDocument } =
    useDocumentActions();
  const document = useDocument(documentId);
  // The screen stays mounted while it animates out after Delete or Edit pages.
  if (!document || document.status === "draft") return <Screen />;

  const { status } = document;

  async function deleteDocument() {
    if (await deleteDocuments([documentId])) navigation.goBack();
  }

  return (
    <Screen>
      <ScreenHeader title={document.title} onBack={navigation.goBack} />
      <PageStrip document={document} />
      {status === "done" && document.errorCode && <ReconvertError document={document} />}
      {status === "done" ? (
        <WorkbookView document={document} />
      ) : (
        <JobStatusView document={document} />
      )}

      <ScreenFooter style={styles.footer}>
        <View style={styles.tools}>
          <ToolButton
            icon="create-outline"
            label="Rename"
            onPress={() => renameDocument(documentId)}
            style={styles.tool}
          />
          {canTransition(status, "reconvert") && (
            <ToolButton
              icon="sync-outline"
              label="Reconvert"
              onPress={() => reconvertDocument(documentId)}
              style={styles.tool}
            />
          )}
          {canTransition(status, "edit") && (
            <ToolButton
              icon="documents-outline"
              label="Edit pages"
              onPress={() => editPages(documentId)}
              style={styles.tool}
            />
          )}
          <ToolButton
            isDestructive
            icon="trash-outline"
            label="Delete"
            onPress={deleteDocument}
            style={styles.tool}
          />
        </View>
        {status === "done" && (
          <Button
            icon="share-outline"
            label="Share / Export"
            onPress={() => shareDocuments([documentId])}
          />
        )}
        {canTransition(status, "retry") && (
          <Button icon="refresh" label="Retry" onPress={() => conversionQueue.retry(documentId)} />
        )}
        {isInProgress(status) && (
          <Button
            variant="secondary"
            label="Cancel conversion"
            onPress={() => conversionQueue.cancel(documentId)}
          />
        )}
      </ScreenFooter>
    </Screen>
  );
}
