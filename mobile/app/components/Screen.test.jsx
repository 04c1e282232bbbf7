import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { DeviceEventEmitter, Platform, View } from "react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";
import Screen from "./Screen";

const INSETS = { top: 59, right: 0, bottom: 34, left: 0 };

function renderScreen(props) {
  render(
    <SafeAreaInsetsContext value={INSETS}>
      <Screen {...props} />
    </SafeAreaInsetsContext>,
  );
}

test("keeps its content clear of the status bar and the home bar", () => {
  renderScreen();

  expect(screen.root).toHaveStyle({ paddingTop: 59, paddingBottom: 34 });
});

test("leaves the home bar to the tab bar", () => {
  renderScreen({ hasTabBar: true });

  expect(screen.root).toHaveStyle({ paddingBottom: 0 });
});

test("ends its content at the top of the keyboard", async () => {
  renderScreen();
  const [content] = screen.UNSAFE_getAllByType(View).at(-1).children;
  const layout = { y: 59, height: 759 };
  const eventName = Platform.select({ ios: "keyboardWillShow", android: "keyboardDidShow" });

  await act(async () => {
    fireEvent(content, "layout", { nativeEvent: { layout }, persist() {} });
    DeviceEventEmitter.emit(eventName, { endCoordinates: { screenY: 518 } });
  });

  expect(content).toHaveStyle({ paddingBottom: 300 });
});
