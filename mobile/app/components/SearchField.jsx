import { TextInput, View } from "react-native";
import { colors } from "../theme";
import Icon from "./Icon";
import IconButton from "./IconButton";
import styles from "./SearchField.styles";

export default function SearchField({ label, value, onChangeText }) {
  return (
    <View style={styles.field}>
      <Icon name="search" size={18} color={colors.textSecondary} />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textSecondary}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        cursorColor={colors.accent}
        enterKeyHint="search"
        keyboardAppearance="dark"
        style={styles.input}
      />
      {value !== "" && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          size={18}
          color={colors.textSecondary}
          onPress={() => onChangeText("")}
        />
      )}
    </View>
  );
}
