import { Pressable, ScrollView, Text } from "react-native";
import { MAX_BAR_FONT_SCALE } from "../theme";
import { playSelectionHaptic } from "../utils/haptics";
import styles from "./SheetTabs.styles";

export default function SheetTabs({ sheets, selectedIndex, onSelect }) {
  function selectSheet(index) {
    playSelectionHaptic();
    onSelect(index);
  }

  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.tabs}
    >
      {sheets.map(({ name }, index) => {
        const isSelected = index === selectedIndex;
        return (
          <Pressable
            key={name}
            role="tab"
            aria-selected={isSelected}
            onPress={() => selectSheet(index)}
            style={({ pressed }) => [
              styles.tab,
              isSelected && styles.selectedTab,
              pressed && styles.pressed,
            ]}
          >
            <Text
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              style={[styles.label, isSelected && styles.selectedLabel]}
            >
              {name}
            </Text>
          </Pressable>
        );
      })}
    </ScrollView>
  );
}
