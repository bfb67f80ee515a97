import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Toaster as Sonner } from "sonner-native";
import { useUniwind } from "uniwind";
import { useColor } from "@/lib/theme/colors";

/** Clear of the top bar, so that a toast never covers "Close" or "Back". */
const TOP_BAR_HEIGHT = 56;

export function Toaster() {
  const { top } = useSafeAreaInsets();
  return (
    <Sonner
      duration={3000}
      offset={top + TOP_BAR_HEIGHT}
      theme={useUniwind().theme}
      toastOptions={{
        style: {
          backgroundColor: useColor("surface"),
          borderColor: useColor("edge"),
          borderWidth: 1,
          borderRadius: 12,
        },
        titleStyle: {
          color: useColor("ink"),
          fontFamily: "Inter_500Medium",
          fontWeight: "normal",
        },
      }}
    />
  );
}
