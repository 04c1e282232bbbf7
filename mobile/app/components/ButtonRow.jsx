import { View } from "react-native";
import Button from "./Button";
import styles from "./ButtonRow.styles";

/** Buttons side by side, or stacked if their labels do not fit. `buttons` are their props. */
export default function ButtonRow({ buttons, style }) {
  return (
    <View style={[styles.row, style]}>
      {buttons.map((button) => (
        <Button key={button.label} style={styles.button} {...button} />
      ))}
    </View>
  );
}
