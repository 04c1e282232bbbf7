import { Text, View } from "react-native";
import { MAX_BAR_FONT_SCALE } from "../theme";
import IconButton from "./IconButton";
import styles from "./ScreenHeader.styles";

export default function ScreenHeader({
  title,
  onBack,
  backIcon = "chevron-back",
  backLabel = "Back",
  left,
  right,
}) {
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {onBack ? <IconButton icon={backIcon} label={backLabel} onPress={onBack} /> : left}
      </View>
      <Text
        role="heading"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </Text>
      <View style={styles.side}>{right}</View>
    </View>
  );
}
