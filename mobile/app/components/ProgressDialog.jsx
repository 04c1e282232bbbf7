import { ActivityIndicator, Text } from "react-native";
import { colors } from "../theme";
import ModalCard from "./ModalCard";
import ProgressBar from "./ProgressBar";
import styles from "./ProgressDialog.styles";

export default function ProgressDialog({ label, fraction }) {
  return (
    <ModalCard style={styles.card}>
      <ActivityIndicator color={colors.accent} aria-hidden />
      <Text aria-live="polite" style={styles.label}>
        {label}
      </Text>
      <ProgressBar label={label} fraction={fraction} />
    </ModalCard>
  );
}
