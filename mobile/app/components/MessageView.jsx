import { Text, View } from "react-native";
import IconTile from "./IconTile";
import styles from "./MessageView.styles";
import ScreenBody from "./ScreenBody";

/** An empty or error state that fills the screen. `children` are its actions. */
export default function MessageView({
  icon,
  illustration,
  isError = false,
  title,
  message,
  children,
}) {
  return (
    <ScreenBody contentStyle={styles.content}>
      {illustration ?? <IconTile icon={icon} isError={isError} size={68} />}
      <View style={styles.texts}>
        <Text role="heading" style={styles.title}>
          {title}
        </Text>
        {message && <Text style={styles.message}>{message}</Text>}
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </ScreenBody>
  );
}
