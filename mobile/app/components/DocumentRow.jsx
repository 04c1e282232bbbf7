import { useRecyclingState } from "@shopify/flash-list";
import { memo, useEffect, useRef } from "react";
import { Pressable, View } from "react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";
import useDocument from "../hooks/useDocument";
import { colors } from "../theme";
import { playSelectionHaptic } from "../utils/haptics";
import CheckMark from "./CheckMark";
import styles from "./DocumentRow.styles";
import DocumentSummary from "./DocumentSummary";
import Icon from "./Icon";
import ToolButton from "./ToolButton";

const ACCESSIBILITY_ACTIONS = [
  { name: "rename", label: "Rename" },
  { name: "delete", label: "Delete" },
];

// The row subscribes to its own document, so that a status change renders no other row.
function DocumentRow({ id, isSelecting, isSelected, onOpen, onToggle, onRename, onDelete }) {
  const document = useDocument(id);
  const swipeableRef = useRef(null);
  // FlashList reuses a row for another document, so the swipe is reset when `id` changes.
  const [isSwiped, setIsSwiped] = useRecyclingState(false, [id, isSelecting]);
  useEffect(() => {
    // `reset` moves the row at once, but only `close` disables the gesture that takes its taps.
    swipeableRef.current?.reset();
    swipeableRef.current?.close();
  }, [id, isSelecting]);

  if (!document) return null;

  function runAction(name) {
    swipeableRef.current?.close();
    if (name === "rename") onRename(id);
    if (name === "delete") onDelete([id]);
  }

  function handlePress() {
    if (isSelecting) onToggle(id);
    else if (!isSwiped) onOpen(id);
  }

  function renderActions() {
    return (
      <View aria-hidden={!isSwiped} style={styles.actions}>
        <ToolButton
          icon="create-outline"
          label="Rename"
          onPress={() => runAction("rename")}
          style={styles.action}
        />
        <ToolButton
          isDestructive
          icon="trash-outline"
          label="Delete"
          onPress={() => runAction("delete")}
          style={[styles.action, styles.deleteAction]}
        />
      </View>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={!isSelecting}
      overshootRight={false}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
      onSwipeableWillOpen={playSelectionHaptic}
      containerStyle={styles.container}
    >
      <Pressable
        role={isSelecting ? "checkbox" : "button"}
        aria-checked={isSelecting ? isSelected : undefined}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => runAction(nativeEvent.actionName)}
        onPress={handlePress}
        onLongPress={() => onToggle(id)}
        style={({ pressed }) => [
          styles.card,
          pressed && styles.pressed,
          isSelected && styles.selected,
        ]}
      >
        <DocumentSummary document={document}>
          {isSelecting ? (
            <CheckMark isChecked={isSelected} />
          ) : (
            <Icon name="chevron-forward" size={18} color={colors.textSecondary} />
          )}
        </DocumentSummary>
      </Pressable>
    </Swipeable>
  );
}

export default memo(DocumentRow);
