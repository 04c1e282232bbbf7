import { Pressable, Text, View } from "react-native";
import { colors } from "../theme";
import styles from "./Callout.styles";
import Icon from "./Icon";

/** A tinted message inside a screen. With `onPress` it is a button. */
export default function Callout({ tone = "info", icon, title, message, onPress, style, children }) {
  const isError = tone === "error";
  const color = isError ? colors.error : colors.hintText;
  const calloutStyle = [styles.callout, isError && styles.error, style];
  const content = (
    <>
      <Icon
        name={icon ?? (isError ? "alert-circle-outline" : "information-circle-outline")}
        color={color}
      />
      <View style={styles.texts}>
        {title && <Text style={[styles.title, { color }]}>{title}</Text>}
        {message && <Text style={styles.message}>{message}</Text>}
      </View>
      {children}
    </>
  );
  if (!onPress) {
    return (
      <View aria-live="polite" style={calloutStyle}>
        {content}
      </View>
    );
  }

  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [calloutStyle, pressed && styles.pressed]}
    >
      {content}
      <Icon name="chevron-forward" size={18} color={color} />
    </Pressable>
  );
}
