import { ActivityIndicator, Pressable, Text, View } from "react-native";
import { colors, MAX_BAR_FONT_SCALE } from "../theme";
import styles from "./Button.styles";
import Icon from "./Icon";

const VARIANTS = {
  primary: { color: colors.onAccent, background: colors.accent, pressed: colors.accentPressed },
  secondary: { color: colors.text, background: colors.control, pressed: colors.controlPressed },
  plain: { color: colors.accent, background: "transparent", pressed: colors.accentTint },
  destructive: {
    color: colors.error,
    background: colors.errorTint,
    pressed: colors.controlPressed,
  },
};

export default function Button({
  label,
  caption,
  icon,
  variant = "primary",
  onPress,
  disabled = false,
  isBusy = false,
  style,
  ...pressableProps
}) {
  const { color, background, pressed: pressedBackground } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        variant === "plain" && styles.plain,
        { backgroundColor: pressed ? pressedBackground : background },
        disabled && styles.disabled,
        style,
      ]}
      {...pressableProps}
    >
      <View style={styles.labelRow}>
        {isBusy && <ActivityIndicator color={color} aria-hidden />}
        {!isBusy && icon && <Icon name={icon} color={color} />}
        <Text
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={[styles.label, variant === "plain" && styles.plainLabel, { color }]}
        >
          {label}
        </Text>
      </View>
      {caption && (
        <Text maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={[styles.caption, { color }]}>
          {caption}
        </Text>
      )}
    </Pressable>
  );
}
