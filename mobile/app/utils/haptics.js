import * as Haptics from "expo-haptics";

// Haptics are optional: a device without a vibrator may reject the call.
function ignoreError() {}

export function playSelectionHaptic() {
  Haptics.selectionAsync().catch(ignoreError);
}

export function playImpactHaptic() {
  Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium).catch(ignoreError);
}

export function playSuccessHaptic() {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignoreError);
}

export function playErrorHaptic() {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error).catch(ignoreError);
}
