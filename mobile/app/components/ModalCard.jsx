import { useEffect, useEffectEvent } from "react";
import { BackHandler, ScrollView, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { FADE_DURATION_MS } from "../theme";
import styles from "./ModalCard.styles";

/**
 * A card that covers the screens while it is mounted in FeedbackOverlay. Android's back button calls
 * `onClose`; a tap outside does not, so that typed text is never lost by accident.
 *
 * It is not a native Modal, which iOS fails to present while the photo picker, the share sheet or
 * another Modal is on screen or sliding away.
 */
export default function ModalCard({ onClose, style, children }) {
  const handleBackPress = useEffectEvent(() => {
    onClose?.();
    return true;
  });

  useEffect(() => {
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => handleBackPress());
    return () => subscription.remove();
  }, []);

  return (
    <Animated.View
      role="dialog"
      aria-modal
      entering={FadeIn.duration(FADE_DURATION_MS)}
      onAccessibilityEscape={onClose}
      style={styles.scrim}
    >
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View style={[styles.card, style]}>{children}</View>
      </ScrollView>
    </Animated.View>
  );
}
