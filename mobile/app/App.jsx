import { QueryClientProvider } from "@tanstack/react-query";
import { StatusBar } from "expo-status-bar";
import { useState } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import FeedbackOverlay from "./components/FeedbackOverlay";
import StoreLoader from "./components/StoreLoader";
import { ServicesContext } from "./context/ServicesContext";
import { createRuntime } from "./createRuntime";
import AppNavigator from "./navigation/AppNavigator";

/** `children` are drawn above the screens, with access to the services and to navigation. */
export default function App({ services, children }) {
  const [runtime] = useState(() => createRuntime(services));
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={runtime}>
          <QueryClientProvider client={runtime.queryClient}>
            <StatusBar style="light" />
            <StoreLoader>
              <FeedbackOverlay>
                <AppNavigator>{children}</AppNavigator>
              </FeedbackOverlay>
            </StoreLoader>
          </QueryClientProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
