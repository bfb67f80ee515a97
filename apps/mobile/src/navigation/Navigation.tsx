import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from "@react-navigation/native";
import { useUniwind } from "uniwind";
import { Background } from "@/components/start-up/Background";
import { useColor } from "@/lib/theme/colors";
import { linking } from "./linking";
import { RootStack } from "./RootStack";

const DOCUMENT_TITLE = { formatter: () => "Devotional Journal" };

export function Navigation() {
  const base = useUniwind().theme === "dark" ? DarkTheme : DefaultTheme;
  const colors = {
    primary: useColor("action"),
    background: useColor("page"),
    card: useColor("surface"),
    text: useColor("ink"),
    border: useColor("hairline"),
    notification: useColor("danger"),
  };
  return (
    <NavigationContainer
      documentTitle={DOCUMENT_TITLE}
      linking={linking}
      theme={{ ...base, colors }}
    >
      <RootStack />

      <Background />
    </NavigationContainer>
  );
}
