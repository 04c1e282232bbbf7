import {
  DarkTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import useEntitlementRefresh from "../hooks/useEntitlementRefresh";
import useJobEndFeedback from "../hooks/useJobEndFeedback";
import useKeepAwakeDuringJobs from "../hooks/useKeepAwakeDuringJobs";
import useQueueConditions from "../hooks/useQueueConditions";
import useWriteRetry from "../hooks/useWriteRetry";
import AdjustCornersScreen from "../screens/AdjustCornersScreen";
import BatchReviewScreen from "../screens/BatchReviewScreen";
import CellReviewScreen from "../screens/CellReviewScreen";
import ConversionDetailScreen from "../screens/ConversionDetailScreen";
import LegalScreen from "../screens/LegalScreen";
import PageViewerScreen from "../screens/PageViewerScreen";
import PaywallScreen from "../screens/PaywallScreen";
import ProgressScreen from "../screens/ProgressScreen";
import ScannerScreen from "../screens/ScannerScreen";
import { colors } from "../theme";
import TabNavigator from "./TabNavigator";

const Stack = createNativeStackNavigator();

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.accent,
    background: colors.background,
    card: colors.background,
    text: colors.text,
    border: colors.border,
  },
};

// From iOS 26 a swipe anywhere goes back by default, which would take drags from the content.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

export default function AppNavigator({ children }) {
  const navigationRef = useNavigationContainerRef();
  useEntitlementRefresh();
  useQueueConditions();
  useKeepAwakeDuringJobs();
  useWriteRetry();
  useJobEndFeedback(navigationRef);

  return (
    <NavigationContainer ref={navigationRef} theme={NAVIGATION_THEME}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="BatchReview" component={BatchReviewScreen} />
        <Stack.Screen name="Progress" component={ProgressScreen} />
        <Stack.Screen name="ConversionDetail" component={ConversionDetailScreen} />
        <Stack.Screen name="Legal" component={LegalScreen} />
        {/* Not native modals, which iOS would draw above FeedbackOverlay. */}
        <Stack.Group screenOptions={{ animation: "slide_from_bottom", gestureEnabled: false }}>
          <Stack.Screen name="Scanner" component={ScannerScreen} />
          <Stack.Screen name="AdjustCorners" component={AdjustCornersScreen} />
          <Stack.Screen name="PageViewer" component={PageViewerScreen} />
          <Stack.Screen name="CellReview" component={CellReviewScreen} />
          <Stack.Screen name="Paywall" component={PaywallScreen} />
        </Stack.Group>
      </Stack.Navigator>
      {children}
    </NavigationContainer>
  );
}
