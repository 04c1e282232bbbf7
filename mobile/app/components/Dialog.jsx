import { useEffect } from "react";
import { AccessibilityInfo, Text } from "react-native";
import DelayedButtonRow from "./DelayedButtonRow";
import styles from "./Dialog.styles";
import ModalCard from "./ModalCard";

/** A question or a message. `actions` are the props of its buttons. */
export default function Dialog({ title, message, actions, onClose, children }) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <ModalCard onClose={onClose}>
      <Text role="heading" style={styles.title}>
        {title}
      </Text>
      {message && <Text style={styles.message}>{message}</Text>}
      {children}
      <DelayedButtonRow buttons={actions} style={styles.actions} />
    </ModalCard>
  );
}
