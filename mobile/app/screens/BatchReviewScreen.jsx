import { PREMIUM_PAGE_LIMIT } from "@quadrille/api-contract";
import { useCallback, useEffect, useMemo } from "react";
import { Gesture } from "react-native-gesture-handler";
import ReorderableList from "react-native-reorderable-list";
import ButtonRow from "../components/ButtonRow";
import ConvertFooter from "../components/ConvertFooter";
import DraftOptions from "../components/DraftOptions";
import MessageView from "../components/MessageView";
import PageCard from "../components/PageCard";
import Screen from "../components/Screen";
import ScreenHeader from "../components/ScreenHeader";
import { useServices } from "../context/ServicesContext";
import { getPageTitle, isSplitByPage } from "../conversion/draft";
import useDraft from "../hooks/useDraft";
import useFeedback from "../hooks/useFeedback";
import useImportPhotos from "../hooks/useImportPhotos";
import { playSelectionHaptic } from "../utils/haptics";
import styles from "./BatchReviewScreen.styles";

export default function BatchReviewScreen({ navigation }) {
  const { conversionQueue, draftStore } = useServices();
  const { showSaveError } = useFeedback();
  const importPhotos = useImportPhotos();
  const draft = useDraft();
  // Vertical only, which leaves a horizontal swipe to iOS's back gesture.
  const dragGesture = useMemo(() => Gesture.Pan().activeOffsetY([-8, 8]), []);

  useEffect(() => {
    // Convert decides from the local copy of the quota, which stands if there is no response.
    conversionQueue.refreshQuota().catch(() => {});
  }, [conversionQueue]);

  const movePage = useCallback(
    (fromIndex, toIndex) => {
      playSelectionHaptic();
      draftStore.getState().movePage(fromIndex, toIndex).catch(showSaveError);
    },
    [draftStore, showSaveError],
  );

  function renderPage({ item: page }) {
    return (
      <PageCard
        page={page}
        pageCount={draft.pageCount}
        title={isSplitByPage(draft) ? getPageTitle(draft, page) : null}
        onMove={movePage}
      />
    );
  }

  const addButtons = (
    <ButtonRow
      buttons={[
        {
          label: "Scan more",
          icon: "scan",
          variant: "secondary",
          onPress: () => navigation.navigate("Scanner"),
        },
        {
          label: "Add photos",
          icon: "images-outline",
          variant: "secondary",
          onPress: importPhotos,
        },
      ]}
    />
  );

  return (
    <Screen>
      <ScreenHeader title="Review pages" onBack={navigation.goBack} />
      {draft ? (
        <>
          <ReorderableList
            data={draft.pages}
            keyExtractor={(page) => page.id}
            renderItem={renderPage}
            onReorder={({ from, to }) => movePage(from, to)}
            panGesture={dragGesture}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.list}
            ListHeaderComponent={<DraftOptions draft={draft} />}
            ListFooterComponent={draft.pageCount < PREMIUM_PAGE_LIMIT ? addButtons : null}
          />
          <ConvertFooter draft={draft} />
        </>
      ) : (
        <MessageView
          icon="documents-outline"
          title="No pages left"
          message="Scan a page or add a photo to start again."
        >
          {addButtons}
        </MessageView>
      )}
    </Screen>
  );
}
