import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import type { ComponentProps, ReactNode } from "react";
import { Platform } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FullWindowOverlay } from "react-native-screens";
import { Toaster as Sonner } from "sonner-native";
import { useUniwind } from "uniwind";
import { scaledTextSize } from "@/lib/device/appearance";
import { useColor } from "@/lib/theme/colors";
import { Icon } from "./icon";

/** Clear of the top bar, so that a long toast never covers "Close" or "Back". */
const BELOW_TOP_BAR = 64;
const WITHIN_TOP_BAR = 4;

/** The library's own overlay is modal, so each toast would hide the app from VoiceOver. */
function AboveSheets({ children }: { children: ReactNode }) {
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {children}
    </FullWindowOverlay>
  );
}

function ThemedToaster({
  allowFontScaling = true,
  ...props
}: ComponentProps<typeof Sonner>) {
  const size = (points: number) =>
    allowFontScaling ? scaledTextSize(points) : points;
  return (
    <Sonner
      allowFontScaling={allowFontScaling}
      duration={3000}
      icons={{
        success: <Icon icon={CircleCheck} tone="on-toast" />,
        error: <Icon icon={CircleAlert} tone="on-toast" />,
      }}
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
          fontSize: size(14),
          lineHeight: size(20),
        },
      }}
      {...props}
    />
  );
}

export const Toaster = () => (
  <ThemedToaster
    offset={useSafeAreaInsets().top + BELOW_TOP_BAR}
    ToasterOverlayWrapper={Platform.OS === "ios" ? AboveSheets : undefined}
  />
);

export const TOP_BAR_TOASTER = "top-bar";

/** Shows one-line toasts with that `toasterId` inside a screen's top bar, where they cover none of its text. */
export const TopBarToaster = () => (
  <ThemedToaster
    allowFontScaling={false}
    fullWindowOverlay={false}
    id={TOP_BAR_TOASTER}
    offset={useSafeAreaInsets().top + WITHIN_TOP_BAR}
  />
);
