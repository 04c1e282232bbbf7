import { useEffect, useEffectEvent } from "react";
import { BackHandler, ScrollView, View } from "react-native";
import Animated from "react-native-reanimated";
import { FADE_DURATION_MS } from "../theme";
import styles from "./ModalCard.styles";

const FADE_IN_STYLE = {
  animationName: { from: { opacity: 0 }, to: { opacity: 1 } },
  animationDuration: FADE_DURATION_MS,
};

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
      onAccessibilityEscape={onClose}
      style={[styles.scrim, FADE_IN_STYLE]}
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
