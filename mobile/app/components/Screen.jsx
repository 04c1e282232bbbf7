import { KeyboardAvoidingView } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import styles from "./Screen.styles";

/** The root of every screen. Keeps its content clear of the system bars and the keyboard. */
export default function Screen({ hasTabBar = false, children }) {
  const edges = hasTabBar ? ["top", "left", "right"] : ["top", "left", "right", "bottom"];
  return (
    <SafeAreaView edges={edges} style={styles.screen}>
      {/* Android draws edge to edge and does not resize the window, so it needs padding too. */}
      <KeyboardAvoidingView behavior="padding" style={styles.content}>
        {children}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}
