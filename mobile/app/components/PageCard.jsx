import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { Pressable, Text, useWindowDimensions, View } from "react-native";
import { useReorderableDrag } from "react-native-reorderable-list";
import { useServices } from "../context/ServicesContext";
import useFeedback from "../hooks/useFeedback";
import { colors } from "../theme";
import { playImpactHaptic, playSelectionHaptic } from "../utils/haptics";
import Icon from "./Icon";
import IconButton from "./IconButton";
import styles from "./PageCard.styles";
import PageThumbnail from "./PageThumbnail";
import TitleField from "./TitleField";

// Shorter lifts a card sooner; longer keeps a slow scroll from lifting it.
const DRAG_DELAY_MS = 220;

const NARROW_WINDOW_WIDTH = 360;

/** A page in Batch review. `title` is null unless the page becomes a document of its own. */
function PageCard({ page, pageCount, title, onMove }) {
  const navigation = useNavigation();
  const { updatePage, removePage, setPageTitle } = useServices().draftStore.getState();
  const { requestConfirmation, showSaveError } = useFeedback();
  const dragCard = useReorderableDrag();
  const thumbnailWidth = useWindowDimensions().width < NARROW_WINDOW_WIDTH ? 62 : 84;
  const pageName = `page ${page.index + 1}`;

  function startDrag() {
    playImpactHaptic();
    dragCard();
  }

  function rotatePage() {
    playSelectionHaptic();
    updatePage(page.id, { rotation: (page.rotation + 90) % 360 }).catch(showSaveError);
  }

  async function deletePage() {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${pageName}?`,
      confirmLabel: "Delete",
      isDestructive: true,
    });
    if (isConfirmed) await removePage(page.id).catch(showSaveError);
  }

  return (
    <Pressable
      accessible={false}
      delayLongPress={DRAG_DELAY_MS}
      onLongPress={startDrag}
      style={styles.card}
    >
      <View style={styles.page}>
        <PageThumbnail
          page={page}
          width={thumbnailWidth}
          height={thumbnailWidth * 1.3}
          delayLongPress={DRAG_DELAY_MS}
          onLongPress={startDrag}
        />
        <View style={styles.details}>
          <Text style={styles.name}>Page {page.index + 1}</Text>
          {page.isBlurry && (
            <View style={styles.warning}>
              <Icon name="warning-outline" size={14} color={colors.hintText} />
              <Text style={styles.warningText}>Looks blurry</Text>
            </View>
          )}
          <View style={styles.tools}>
            <IconButton
              icon="refresh-outline"
              label={`Rotate ${pageName}`}
              size={20}
              onPress={rotatePage}
              style={styles.tool}
            />
            <IconButton
              icon="crop-outline"
              label={`Adjust corners of ${pageName}`}
              size={20}
              onPress={() => navigation.navigate("AdjustCorners", { pageId: page.id })}
              style={styles.tool}
            />
            <IconButton
              icon="trash-outline"
              label={`Delete ${pageName}`}
              size={20}
              color={colors.error}
              onPress={deletePage}
              style={styles.tool}
            />
          </View>
        </View>
        {pageCount > 1 && (
          <View style={styles.order}>
            <IconButton
              icon="chevron-up"
              label={`Move ${pageName} up`}
              size={18}
              color={colors.textMuted}
              disabled={page.index === 0}
              onPress={() => onMove(page.index, page.index - 1)}
            />
            <Icon name="reorder-two-outline" color={colors.textSecondary} />
            <IconButton
              icon="chevron-down"
              label={`Move ${pageName} down`}
              size={18}
              color={colors.textMuted}
              disabled={page.index === pageCount - 1}
              onPress={() => onMove(page.index, page.index + 1)}
            />
          </View>
        )}
      </View>
      {title !== null && (
        <TitleField
          aria-label={`Title of ${pageName}`}
          title={title}
          onChangeTitle={(newTitle) => setPageTitle(page.id, newTitle).catch(showSaveError)}
        />
      )}
    </Pressable>
  );
}

export default memo(PageCard);
