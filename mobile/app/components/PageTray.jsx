import { useRef } from "react";
import { Pressable, ScrollView, Text, View } from "react-native";
import { colors, MAX_BAR_FONT_SCALE } from "../theme";
import Icon from "./Icon";
import PageImage from "./PageImage";
import styles, { THUMBNAIL_SIZE } from "./PageTray.styles";

/** The pages of the draft, under the Scanner's preview. It keeps the newest in view. */
export default function PageTray({ pages, selectedPageId, onSelect }) {
  const scrollRef = useRef(null);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={() => scrollRef.current?.scrollToEnd()}
      style={styles.tray}
      contentContainerStyle={styles.content}
    >
      {pages.length === 0 && (
        <Text maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.emptyText}>
          Your pages collect here
        </Text>
      )}
      {pages.map((page) => (
        <Pressable
          key={page.id}
          role="button"
          aria-label={`Page ${page.index + 1}${page.isBlurry ? ", looks blurry" : ""}`}
          onPress={() => onSelect(page.id)}
          style={({ pressed }) => [
            styles.thumbnail,
            page.id === selectedPageId && styles.selected,
            pressed && styles.pressed,
          ]}
        >
          <PageImage
            isThumbnail
            page={page}
            {...THUMBNAIL_SIZE}
            contentFit="cover"
            style={styles.image}
          />
          <View style={styles.badge}>
            {page.isBlurry && <Icon name="warning" size={12} color={colors.hintText} />}
            <Text allowFontScaling={false} style={styles.number}>
              {page.index + 1}
            </Text>
          </View>
        </Pressable>
      ))}
    </ScrollView>
  );
}
