import { type ReactNode, useEffect } from "react";
import { View } from "react-native";
import { useSettings } from "@/hooks/useSettings";
import { useStartUp } from "@/hooks/useStartUp";
import { useTickingClock } from "@/hooks/useTickingClock";
import { applyTheme, paintRoot } from "@/lib/device/appearance";
import { releaseSplash } from "@/lib/device/splash";
import { useColor } from "@/lib/theme/colors";
import { StartUpNotice } from "./StartUpNotice";

/** Shows its children once the user's data is open, or says why it is not. */
export function StartUp({ children }: { children: ReactNode }) {
  const { phase, start } = useStartUp();
  const { theme } = useSettings();
  const pageColor = useColor("page");
  useTickingClock();

  useEffect(() => {
    if (phase === "ready") {
      applyTheme(theme);
    }
  }, [phase, theme]);

  useEffect(() => {
    if (phase !== "loading") {
      paintRoot(pageColor);
      releaseSplash();
    }
  }, [phase, pageColor]);

  if (phase === "loading") {
    return <View aria-label="Opening" role="progressbar" />;
  }
  return phase === "ready" ? (
    children
  ) : (
    <StartUpNotice onStart={start} problem={phase} />
  );
}
