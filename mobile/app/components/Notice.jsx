import { useEffect } from "react";
import { AccessibilityInfo, Text } from "react-native";
import Animated, { FadeIn, FadeOut } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FADE_DURATION_MS } from "../theme";
import styles from "./Notice.styles";

const MIN_DURATION_MS = 1800;
// Long notices stay for their reading time.
const DURATION_PER_CHARACTER_MS = 60;

/** A short message that fades in over the header and is announced to screen readers. */
export default function Notice({ notice, onExpire }) {
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(notice.text);
    const duration = Math.max(MIN_DURATION_MS, notice.text.length * DURATION_PER_CHARACTER_MS);
    const timer = setTimeout(onExpire, duration);
    return () => clearTimeout(timer);
  }, [notice, onExpire]);

  return (
    <Animated.View
      entering={FadeIn.duration(FADE_DURATION_MS)}
      exiting={FadeOut.duration(FADE_DURATION_MS)}
      style={[styles.container, { top }]}
    >
      <Text style={styles.pill}>{notice.text}</Text>
    </Animated.View>
  );
}
