import { QueryClientProvider } from "@tanstack/react-query";
import { StatusBar } from "expo-status-bar";
import { Provider } from "jotai";
import { useState } from "react";
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from "react-native-safe-area-context";
import { useUniwind } from "uniwind";
import { DeviceRoot } from "@/components/start-up/DeviceRoot";
import { StartUp } from "@/components/start-up/StartUp";
import { DoubleTapShield } from "@/components/ui/double-tap";
import { createQueryClient } from "@/lib/db/query-client";
import { SettingsProvider } from "@/lib/db/settings";
import { Navigation } from "@/navigation/Navigation";

const ThemedStatusBar = () => (
  <StatusBar style={useUniwind().theme === "dark" ? "light" : "dark"} />
);

export function App() {
  const [queryClient] = useState(createQueryClient);
  return (
    <Provider>
      <QueryClientProvider client={queryClient}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <DeviceRoot>
            <ThemedStatusBar />
            <SettingsProvider>
              <StartUp>
                <Navigation />
              </StartUp>
            </SettingsProvider>
            <DoubleTapShield />
          </DeviceRoot>
        </SafeAreaProvider>
      </QueryClientProvider>
    </Provider>
  );
}
