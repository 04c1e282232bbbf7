import { KeyboardAvoidingView, View } from "react-native";
import { useStore } from "zustand";
import { useServices } from "../context/ServicesContext";
import styles from "./FeedbackOverlay.styles";
import MessageDialog from "./MessageDialog";
import Notice from "./Notice";
import ProgressDialog from "./ProgressDialog";
import RenameDialog from "./RenameDialog";

/** Draws the state of the feedback store above `children`, which are the screens. */
export default function FeedbackOverlay({ children }) {
  const { notice, dialog, progress, renamedId, hideNotice, closeDialog, closeRename } = useStore(
    useServices().feedbackStore,
  );
  const isCovered = Boolean(dialog || progress || renamedId);

  return (
    <>
      {/* A change of aria-hidden on a collapsable view would give the native stack a new parent. */}
      <View collapsable={false} aria-hidden={isCovered} style={styles.screens}>
        {children}
      </View>
      {/* Always mounted, because it does not see a keyboard that opened before it. */}
      <KeyboardAvoidingView behavior="padding" style={styles.overlay}>
        <View style={styles.dialogs}>
          {renamedId && <RenameDialog documentId={renamedId} onClose={closeRename} />}
          {progress && <ProgressDialog {...progress} />}
          {dialog && <MessageDialog dialog={dialog} onClose={closeDialog} />}
        </View>
      </KeyboardAvoidingView>
      {notice && <Notice notice={notice} onExpire={hideNotice} />}
    </>
  );
}
