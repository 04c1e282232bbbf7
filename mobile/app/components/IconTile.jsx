import { View } from "react-native";
import { colors } from "../theme";
import Icon from "./Icon";
import styles from "./IconTile.styles";

export default function IconTile({ icon, isError = false, size = 38 }) {
  return (
    <View
      style={[
        styles.tile,
        isError && styles.error,
        { width: size, height: size, borderRadius: size * 0.29 },
      ]}
    >
      <Icon name={icon} size={size * 0.52} color={isError ? colors.error : colors.accent} />
    </View>
  );
}
