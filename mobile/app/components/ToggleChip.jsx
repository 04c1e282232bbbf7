import { Pressable, Text, View } from "react-native";
import { colors, MAX_BAR_FONT_SCALE } from "../theme";
import { playSelectionHaptic } from "../utils/haptics";
import Icon from "./Icon";
import styles from "./ToggleChip.styles";

/** A switch in the camera's top bar. `icon` shows its state, so that colour is not the only sign. */
export default function ToggleChip({ icon, label, isOn, onChange }) {
  const color = isOn ? colors.accent : colors.text;

  function handlePress() {
    playSelectionHaptic();
    onChange(!isOn);
  }

  return (
    <Pressable role="switch" aria-checked={isOn} onPress={handlePress} style={styles.target}>
      {({ pressed }) => (
        <View style={[styles.chip, isOn && styles.on, pressed && styles.pressed]}>
          <Icon name={icon} size={18} color={color} />
          <Text maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={[styles.label, { color }]}>
            {label}
          </Text>
        </View>
      )}
    </Pressable>
  );
}
