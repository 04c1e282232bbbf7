import { ScrollView } from "react-native";
import { useServices } from "../context/ServicesContext";
import { getErrorMessage } from "../conversion/errorMessages";
import useFeedback from "../hooks/useFeedback";
import Callout from "./Callout";
import IconButton from "./IconButton";
import styles from "./ReconvertError.styles";

/** Says why the last job of a document that still has a spreadsheet failed, until dismissed. */
export default function ReconvertError({ document }) {
  const { updateDocument } = useServices().documentStore.getState();
  const { showSaveError } = useFeedback();
  const dismissError = () => updateDocument(document.id, { errorCode: null }).catch(showSaveError);
  return (
    <ScrollView style={styles.container}>
      <Callout tone="error" {...getErrorMessage(document.errorCode)} style={styles.callout}>
        <IconButton icon="close" label="Dismiss" size={20} onPress={dismissError} />
      </Callout>
    </ScrollView>
  );
}
