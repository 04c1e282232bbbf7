import { KeyboardAvoidingView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import styles from "./Screen.styles";

/** The root of every screen. Keeps its content clear of the system bars and the keyboard. */
export default function Screen({ hasTabBar = false, children }) {
  // React Navigation advises against SafeAreaView, which jumps while a screen slides in.
  const insets = useSafeAreaInsets();
  const padding = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: hasTabBar ? 0 : insets.bottom,
    paddingLeft: insets.left,
  };
  return (
    <View style={[styles.screen, padding]}>
      {/* Android draws edge to edge and does not resize the window, so it needs padding too. */}
      <KeyboardAvoidingView behavior="padding" style={styles.content}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}
