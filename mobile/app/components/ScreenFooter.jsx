import { View } from "react-native";
import styles from "./ScreenFooter.styles";

/** The bar at the bottom of a screen that holds its main action. */
export default function ScreenFooter({ style, children }) {
  return <View style={[styles.footer, style]}>{children}</View>;
}
