import * as Haptics from "expo-haptics";
import { Platform } from "react-native";

const { AndroidHaptics, ImpactFeedbackStyle, NotificationFeedbackType } = Haptics;

// On Android, the library's other functions drive the vibrator directly, which its documentation
// advises against.
function playHaptic(androidType, playIosHaptic) {
  const playback =
    Platform.OS === "android" ? Haptics.performAndroidHapticsAsync(androidType) : playIosHaptic();
  // Haptics are optional. Android 10 and earlier reject Confirm and Reject.
  playback.catch(() => {});
}

export function playSelectionHaptic() {
  playHaptic(AndroidHaptics.Clock_Tick, Haptics.selectionAsync);
}

export function playImpactHaptic() {
  playHaptic(AndroidHaptics.Virtual_Key, () => Haptics.impactAsync(ImpactFeedbackStyle.Medium));
}

export function playSuccessHaptic() {
  playHaptic(AndroidHaptics.Confirm, () =>
    Haptics.notificationAsync(NotificationFeedbackType.Success),
  );
}

export function playErrorHaptic() {
  playHaptic(AndroidHaptics.Reject, () =>
    Haptics.notificationAsync(NotificationFeedbackType.Error),
  );
}
