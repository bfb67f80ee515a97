import type { ReactNode } from "react";
import { Platform } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FullWindowOverlay } from "react-native-screens";
import { Toaster as Sonner } from "sonner-native";
import { useUniwind } from "uniwind";
import { scaledTextSize } from "@/lib/device/appearance";
import { useColor } from "@/lib/theme/colors";

/** Clear of the top bar, so that a toast never covers "Close" or "Back". */
const TOP_BAR_HEIGHT = 56;

/** The library's own overlay is modal, so each toast would hide the app from VoiceOver. */
function AboveSheets({ children }: { children: ReactNode }) {
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {children}
    </FullWindowOverlay>
  );
}

export function Toaster() {
  const { top } = useSafeAreaInsets();
  return (
    <Sonner
      duration={3000}
      offset={top + TOP_BAR_HEIGHT}
      ToasterOverlayWrapper={Platform.OS === "ios" ? AboveSheets : undefined}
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
          fontSize: scaledTextSize(14),
          lineHeight: scaledTextSize(20),
        },
      }}
    />
  );
}
