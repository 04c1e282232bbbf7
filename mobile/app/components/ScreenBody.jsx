import { ScrollView } from "react-native";
import styles from "./ScreenBody.styles";

export default function ScreenBody({ contentStyle, children }) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentStyle]}
    >
      {children}
    </ScrollView>
  );
}
