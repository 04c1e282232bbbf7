import { Pressable, Text } from "react-native";
import { colors, MAX_BAR_FONT_SCALE } from "../theme";
import Icon from "./Icon";
import styles from "./ToolButton.styles";

/** An icon above a short label. */
export default function ToolButton({ icon, label, onPress, isDestructive = false, style }) {
  const color = isDestructive ? colors.error : colors.text;
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [styles.button, style, pressed && styles.pressed]}
    >
      <Icon name={icon} color={color} />
      <Text maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={[styles.label, { color }]}>
        {label}
      </Text>
    </Pressable>
  );
}
