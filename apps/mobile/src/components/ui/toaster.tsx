import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import type { ReactNode } from "react";
import { Platform } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FullWindowOverlay } from "react-native-screens";
import { Toaster as Sonner } from "sonner-native";
import { useUniwind } from "uniwind";
import { scaledTextSize } from "@/lib/device/appearance";
import { useColor } from "@/lib/theme/colors";
import { Icon } from "./icon";

/** Clear of the top bar, so that a toast never covers "Close" or "Back". */
const BELOW_TOP_BAR = 64;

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
      icons={{
        success: <Icon icon={CircleCheck} tone="on-toast" />,
        error: <Icon icon={CircleAlert} tone="on-toast" />,
      }}
      offset={top + BELOW_TOP_BAR}
      ToasterOverlayWrapper={Platform.OS === "ios" ? AboveSheets : undefined}
      theme={useUniwind().theme}
      toastOptions={{
        // No wider than its words, so that it hides little and is not taken for a field.
        style: {
          alignSelf: "center",
          backgroundColor: useColor("toast"),
          borderRadius: 24,
          paddingVertical: 14,
          paddingRight: 20,
        },
        error: { backgroundColor: useColor("toast-danger") },
        toastContentStyle: { gap: 10 },
        textContainerStyle: { flex: undefined, flexShrink: 1 },
        titleStyle: {
          color: useColor("on-toast"),
          fontFamily: "Inter_500Medium",
          fontWeight: "normal",
          fontSize: scaledTextSize(14),
          lineHeight: scaledTextSize(20),
        },
      }}
    />
  );
}
