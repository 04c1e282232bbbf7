import { ActivityIndicator, Text, View } from "react-native";
import { colors } from "../theme";
import styles from "./LoadingView.styles";

export default function LoadingView({ label = "Loading…" }) {
  return (
    <View style={styles.container}>
      <ActivityIndicator color={colors.accent} aria-hidden />
      <Text aria-live="polite" style={styles.label}>
        {label}
      </Text>
    </View>
  );
}
