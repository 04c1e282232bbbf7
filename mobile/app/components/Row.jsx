import { Pressable, Text, View } from "react-native";
import { colors } from "../theme";
import Icon from "./Icon";
import IconTile from "./IconTile";
import styles from "./Row.styles";

/** A row of a Section. With `onPress` it ends in a chevron, unless `right` replaces that. */
export default function Row({
  icon,
  label,
  description,
  value,
  right,
  onPress,
  isDestructive = false,
  ...pressableProps
}) {
  const content = (
    <>
      {icon && <IconTile icon={icon} isError={isDestructive} />}
      <View style={styles.texts}>
        <View style={styles.heading}>
          <Text style={[styles.label, isDestructive && styles.destructiveLabel]}>{label}</Text>
          {value && <Text style={styles.value}>{value}</Text>}
        </View>
        {description && <Text style={styles.description}>{description}</Text>}
      </View>
      {right}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;

  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
      {...pressableProps}
    >
      {content}
      {right === undefined && (
        <Icon name="chevron-forward" size={18} color={colors.textSecondary} />
      )}
    </Pressable>
  );
}
