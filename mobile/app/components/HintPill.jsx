import { useEffect } from "react";
import { AccessibilityInfo, Text, View } from "react-native";
import { colors, MAX_BAR_FONT_SCALE } from "../theme";
import styles from "./HintPill.styles";
import Icon from "./Icon";

// A hint that lasts less than this is not spoken, so that a screen reader can keep up.
const ANNOUNCEMENT_DELAY_MS = 500;

/** A short instruction over a photo, which is announced to screen readers when it changes. */
export default function HintPill({ icon, text }) {
  useEffect(() => {
    const timer = setTimeout(
      () => AccessibilityInfo.announceForAccessibility(text),
      ANNOUNCEMENT_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [text]);

  return (
    <View style={styles.pill}>
      <Icon name={icon} size={16} color={colors.hintText} />
      <Text maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}
