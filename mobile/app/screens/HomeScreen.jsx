import { FlashList } from "@shopify/flash-list";
import { useRef, useState } from "react";
import { useWindowDimensions } from "react-native";
import Button from "../components/Button";
import ButtonRow from "../components/ButtonRow";
import DocumentRow from "../components/DocumentRow";
import EmptyLibraryIllustration from "../components/EmptyLibraryIllustration";
import IconButton from "../components/IconButton";
import LibraryHeader from "../components/LibraryHeader";
import Logo from "../components/Logo";
import MessageView from "../components/MessageView";
import Screen from "../components/Screen";
import ScreenFooter from "../components/ScreenFooter";
import ScreenHeader from "../components/ScreenHeader";
import SearchField from "../components/SearchField";
import SelectionFooter from "../components/SelectionFooter";
import { useServices } from "../context/ServicesContext";
import useDocumentActions from "../hooks/useDocumentActions";
import useDocumentSearch from "../hooks/useDocumentSearch";
import useImportPhotos from "../hooks/useImportPhotos";
import useSelection from "../hooks/useSelection";

// FlashList would otherwise keep a new first row above the viewport.
const SCROLL_ANCHORING = { disabled: true };

const ILLUSTRATION_HEIGHT_FRACTION = 0.23;

export default function HomeScreen({ navigation }) {
  const { draftStore } = useServices();
  const { openDocument, renameDocument, deleteDocuments } = useDocumentActions();
  const importPhotos = useImportPhotos();
  const { isSelecting, selectedIds, toggleId, selectIds, endSelection } = useSelection();
  const [query, setQuery] = useState("");
  const documentIds = useDocumentSearch(query);
  const isEmpty = query === "" && documentIds.length === 0;
  const { height: windowHeight, fontScale } = useWindowDimensions();
  const listRef = useRef(null);

  /** The new draft will be the first row, which a search or the scroll position could hide. */
  function startDraft() {
    draftStore.getState().close();
    setQuery("");
    listRef.current?.scrollToTop({ animated: false });
  }

  function startScan() {
    startDraft();
    navigation.navigate("Scanner");
  }

  async function startImport() {
    startDraft();
    if ((await importPhotos()) > 0) navigation.navigate("BatchReview");
  }

  function renderRow({ item: id }) {
    return (
      <DocumentRow
        id={id}
        isSelecting={isSelecting}
        isSelected={isSelecting && selectedIds.has(id)}
        onOpen={openDocument}
        onToggle={toggleId}
        onRename={renameDocument}
        onDelete={deleteDocuments}
      />
    );
  }

  return (
    <Screen hasTabBar>
      {isSelecting ? (
        <ScreenHeader
          title={selectedIds.size > 0 ? `${selectedIds.size} selected` : "Select documents"}
          backIcon="close"
          backLabel="End selection"
          onBack={endSelection}
          right={
            <Button
              variant="plain"
              label="All"
              aria-label="Select all"
              onPress={() => selectIds(documentIds)}
            />
          }
        />
      ) : (
        <ScreenHeader
          title="Quadrille"
          left={<Logo />}
          right={
            !isEmpty && (
              <IconButton
                icon="checkmark-circle-outline"
                label="Select documents"
                onPress={() => selectIds([])}
              />
            )
          }
        />
      )}

      {isEmpty ? (
        <>
          <LibraryHeader />
          <MessageView
            illustration={
              <EmptyLibraryIllustration
                size={(windowHeight * ILLUSTRATION_HEIGHT_FRACTION) / fontScale}
              />
            }
            title="Scan your first document"
            message="Point the camera at a printed or handwritten page and get a spreadsheet you can edit."
          />
        </>
      ) : (
        <FlashList
          ref={listRef}
          data={documentIds}
          keyExtractor={(id) => id}
          renderItem={renderRow}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={SCROLL_ANCHORING}
          ListHeaderComponent={
            <LibraryHeader>
              <SearchField label="Search by title" value={query} onChangeText={setQuery} />
            </LibraryHeader>
          }
          ListEmptyComponent={
            <MessageView
              icon="search"
              title="No matching documents"
              message="Check the spelling, or search for fewer words."
            />
          }
        />
      )}

      {isSelecting ? (
        <SelectionFooter ids={[...selectedIds]} onDeleted={endSelection} />
      ) : (
        <ScreenFooter>
          <ButtonRow
            buttons={[
              {
                label: "Import photos",
                icon: "images-outline",
                variant: "secondary",
                onPress: startImport,
              },
              { label: "Scan", icon: "scan", onPress: startScan },
            ]}
          />
        </ScreenFooter>
      )}
    </Screen>
  );
}
