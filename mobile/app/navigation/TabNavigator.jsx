import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Icon from "../components/Icon";
import HomeScreen from "../screens/HomeScreen";
import SettingsScreen from "../screens/SettingsScreen";
import { colors } from "../theme";

const Tabs = createBottomTabNavigator();

// The default height fits a 10 pt label only.
const TAB_BAR_HEIGHT = 56;

function createTabOptions(label, icon) {
  return {
    tabBarAccessibilityLabel: label,
    tabBarIcon: ({ focused, color }) => (
      <Icon name={focused ? icon : `${icon}-outline`} size={22} color={color} />
    ),
  };
}

export default function TabNavigator() {
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarAllowFontScaling: false,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarLabelStyle: { fontSize: 12, lineHeight: 16, fontWeight: "600" },
        tabBarStyle: { height: TAB_BAR_HEIGHT + bottom },
      }}
    >
      <Tabs.Screen name="Home" component={HomeScreen} options={createTabOptions("Home", "grid")} />
      <Tabs.Screen
        name="Settings"
        component={SettingsScreen}
        options={createTabOptions("Settings", "settings")}
      />
    </Tabs.Navigator>
  );
}
