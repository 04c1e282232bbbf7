import { useNavigation } from "@react-navigation/native";
import { Text, View } from "react-native";
import { colors, MAX_BAR_FONT_SCALE } from "../theme";
import Button from "./Button";
import Icon from "./Icon";
import styles from "./UpgradeBanner.styles";

export default function UpgradeBanner({ icon, text, canUpgrade = true }) {
  const navigation = useNavigation();
  return (
    <View style={styles.banner}>
      <Icon name={icon} size={18} color={colors.hintText} />
      <Text maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.text}>
        {text}
      </Text>
      {canUpgrade && (
        <Button variant="plain" label="Upgrade" onPress={() => navigation.navigate("Paywall")} />
      )}
    </View>
  );
}
