import { ActivityIndicator, Pressable } from "react-native";
import { colors } from "../theme";
import Icon from "./Icon";
import styles from "./CaptureButton.styles";

export default function CaptureButton({ label, icon, isBusy = false, disabled = false, onPress }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    >
      {isBusy && <ActivityIndicator color={colors.accent} aria-hidden />}
      {icon && <Icon name={icon} size={32} color={colors.accent} />}
    </Pressable>
  );
}
