import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { Text, View } from "react-native";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import ButtonRow from "../components/ButtonRow";
import JobCard from "../components/JobCard";
import Screen from "../components/Screen";
import ScreenBody from "../components/ScreenBody";
import ScreenFooter from "../components/ScreenFooter";
import ScreenHeader from "../components/ScreenHeader";
import { useServices } from "../context/ServicesContext";
import { isInProgress } from "../conversion/statusTransitions";
import useDocumentActions from "../hooks/useDocumentActions";
import { formatCount } from "../utils/formatting";
import styles from "./ProgressScreen.styles";

function getSummary(documents, doneCount) {
  const countText = `${doneCount} of ${documents.length} converted`;
  if (documents.some(({ status }) => isInProgress(status))) {
    return {
      title: documents.length === 1 ? "Making your spreadsheet" : countText,
      message: "You can leave this screen. The work continues while Quadrille is open.",
    };
  }
  if (doneCount === documents.length) {
    return {
      title: `${formatCount(doneCount, "spreadsheet")} ready`,
      message: "Open one to check its cells, or share them all.",
    };
  }
  return {
    title: doneCount === 0 ? "Not converted" : countText,
    message: "Your pages are kept on this phone.",
  };
}

export default function ProgressScreen({ navigation, route }) {
  const { documentIds } = route.params;
  const { shareDocuments } = useDocumentActions();
  const documents = useStore(
    useServices().documentStore,
    useShallow((state) => state.getDocuments(documentIds)),
  );
  const isFocused = useIsFocused();
  const doneCount = documents.filter(({ status }) => status === "done").length;
  const { title, message } = getSummary(documents, doneCount);

  useEffect(() => {
    if (!isFocused) return;
    if (documents.length === 0) {
      navigation.popToTop();
    } else if (documentIds.length === 1 && doneCount === 1) {
      navigation.replace("ConversionDetail", { documentId: documentIds[0] });
    }
  }, [isFocused, documents.length, doneCount, documentIds, navigation]);

  const buttons = [{ label: "Back to Home", variant: "secondary", onPress: navigation.popToTop }];
  if (doneCount > 1 && doneCount === documents.length) {
    buttons.push({
      label: "Share all",
      icon: "share-outline",
      onPress: () => shareDocuments(documentIds),
    });
  }

  return (
    <Screen>
      <ScreenHeader title="Progress" onBack={navigation.goBack} />
      <ScreenBody>
        <View style={styles.summary}>
          <Text role="heading" style={styles.title}>
            {title}
          </Text>
          <Text style={styles.message}>{message}</Text>
        </View>
        <View style={styles.cards}>
          {documents.map((document) => (
            <JobCard key={document.id} document={document} />
          ))}
        </View>
      </ScreenBody>
      <ScreenFooter>
        <ButtonRow buttons={buttons} />
      </ScreenFooter>
    </Screen>
  );
}
