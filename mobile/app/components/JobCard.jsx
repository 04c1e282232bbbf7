import { Text, View } from "react-native";
import { useServices } from "../context/ServicesContext";
import { getErrorMessage } from "../conversion/errorMessages";
import { canTransition, isInProgress } from "../conversion/statusTransitions";
import useDocumentActions from "../hooks/useDocumentActions";
import { colors } from "../theme";
import Button from "./Button";
import ButtonRow from "./ButtonRow";
import DocumentSummary from "./DocumentSummary";
import IconButton from "./IconButton";
import styles from "./JobCard.styles";
import JobProgressBar from "./JobProgressBar";

/** A document on the Progress screen, with the actions that its status allows. */
export default function JobCard({ document }) {
  const { conversionQueue } = useServices();
  const { openDocument, editPages } = useDocumentActions();
  const { id, title, status, errorCode } = document;

  return (
    <View style={styles.card}>
      <DocumentSummary document={document}>
        {isInProgress(status) && (
          <IconButton
            icon="close-circle-outline"
            label={`Cancel ${title}`}
            size={26}
            color={colors.textMuted}
            onPress={() => conversionQueue.cancel(id)}
          />
        )}
        {status === "done" && (
          <Button
            variant="plain"
            label="Open"
            aria-label={`Open ${title}`}
            onPress={() => openDocument(id)}
          />
        )}
      </DocumentSummary>
      {isInProgress(status) && <JobProgressBar document={document} />}
      {status === "failed" && (
        <Text style={styles.advice}>{getErrorMessage(errorCode).message}</Text>
      )}
      {canTransition(status, "retry") && (
        <ButtonRow
          buttons={[
            { label: "Edit pages", variant: "secondary", onPress: () => editPages(id) },
            { label: "Retry", variant: "secondary", onPress: () => conversionQueue.retry(id) },
          ]}
        />
      )}
    </View>
  );
}
