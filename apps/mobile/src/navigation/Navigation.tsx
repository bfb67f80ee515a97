import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from "@react-navigation/native";
import { useMemo } from "react";
import { useUniwind } from "uniwind";
import { Background } from "@/components/start-up/Background";
import { WhenReady } from "@/components/start-up/WhenReady";
import { useColor } from "@/lib/theme/colors";
import { linking } from "./linking";
import { RootStack } from "./RootStack";

const DOCUMENT_TITLE = { formatter: () => "Devotional Journal" };

export function Navigation() {
  const base = useUniwind().theme === "dark" ? DarkTheme : DefaultTheme;
  // With our own bars, the page is all that the navigators paint.
  const background = useColor("page");
  const theme = useMemo(
    () => ({ ...base, colors: { ...base.colors, background } }),
    [base, background]
  );
  return (
    <NavigationContainer
      documentTitle={DOCUMENT_TITLE}
      linking={linking}
      theme={theme}
    >
      <RootStack />
      <WhenReady>
        <Background />
      </WhenReady>
    </NavigationContainer>
  );
}
