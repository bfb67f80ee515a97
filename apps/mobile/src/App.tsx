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
import { Navigation } from "@/navigation/Navigation";

export function App() {
  const [queryClient] = useState(createQueryClient);
  const { theme } = useUniwind();
  return (
    <Provider>
      <QueryClientProvider client={queryClient}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <DeviceRoot>
            <StatusBar style={theme === "dark" ? "light" : "dark"} />
            <StartUp>
              <Navigation />
            </StartUp>
            <DoubleTapShield />
          </DeviceRoot>
        </SafeAreaProvider>
      </QueryClientProvider>
    </Provider>
  );
}
