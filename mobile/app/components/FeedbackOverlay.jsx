import { ActivityIndicator, Text, View } from "react-native";
import { useStore } from "zustand";
import { useServices } from "../context/ServicesContext";
import { colors } from "../theme";
import Dialog from "./Dialog";
import styles from "./FeedbackOverlay.styles";
import Notice from "./Notice";
import ProgressBar from "./ProgressBar";

function getDialogActions({ confirmLabel, cancelLabel = "Cancel", isDestructive }, closeDialog) {
  if (!confirmLabel) return [{ label: "OK", onPress: () => closeDialog(true) }];
  return [
    { label: cancelLabel, variant: "secondary", onPress: () => closeDialog(false) },
    {
      label: confirmLabel,
      variant: isDestructive ? "destructive" : "primary",
      onPress: () => closeDialog(true),
    },
  ];
}

/** Draws the state of the feedback store above every screen. */
export default function FeedbackOverlay() {
  const { feedbackStore } = useServices();
  const { notice, dialog, progress, hideNotice, closeDialog } = useStore(feedbackStore);
  return (
    <>
      {/* Not a Modal: iOS cannot present a dialog while another Modal is being dismissed. */}
      {progress && (
        <View aria-modal style={styles.scrim}>
          <View style={styles.card}>
            <ActivityIndicator color={colors.accent} aria-hidden />
            <Text aria-live="polite" style={styles.label}>
              {progress.label}
            </Text>
            <ProgressBar label={progress.label} fraction={progress.fraction} />
          </View>
        </View>
      )}
      {notice && <Notice notice={notice} onExpire={hideNotice} />}
      {dialog && (
        <Dialog
          title={dialog.title}
          message={dialog.message}
          actions={getDialogActions(dialog, closeDialog)}
          onClose={() => closeDialog(false)}
        />
      )}
    </>
  );
}
