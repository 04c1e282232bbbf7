import { KeyboardAvoidingView, Modal, ScrollView, Text, View } from "react-native";
import ButtonRow from "./ButtonRow";
import styles from "./Dialog.styles";

/**
 * A modal card, visible while it is mounted. `actions` are the props of its buttons. Android's back
 * button calls `onClose`; a tap outside does not, so that typed text is never lost by accident.
 */
export default function Dialog({ title, message, actions = [], onClose, onShow, children }) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
      onShow={onShow}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <View style={styles.card}>
            <Text role="heading" style={styles.title}>
              {title}
            </Text>
            {message && <Text style={styles.message}>{message}</Text>}
            {children}
            <ButtonRow buttons={actions} style={styles.actions} />
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}
