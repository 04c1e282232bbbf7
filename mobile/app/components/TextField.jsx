import { useState } from "react";
import { Text, TextInput, View } from "react-native";
import { colors } from "../theme";
import styles from "./TextField.styles";

export default function TextField({ label, error, style, onFocus, onBlur, ...inputProps }) {
  const [isFocused, setIsFocused] = useState(false);

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <View style={styles.field}>
      <Text aria-hidden style={styles.label}>
        {label}
      </Text>
      <TextInput
        aria-label={label}
        keyboardAppearance="dark"
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.accent}
        onFocus={handleFocus}
        onBlur={handleBlur}
        style={[styles.input, isFocused && styles.focused, error && styles.invalid, style]}
        {...inputProps}
      />
      {error && (
        <Text role="alert" style={styles.error}>
          {error}
        </Text>
      )}
    </View>
  );
}
