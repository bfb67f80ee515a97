import { type ReactNode, useEffect, useLayoutEffect } from "react";
import { View } from "react-native";
import { useFonts } from "@/hooks/useFonts";
import { useSettings } from "@/hooks/useSettings";
import { useStartUp } from "@/hooks/useStartUp";
import { useTickingClock } from "@/hooks/useTickingClock";
import { applyTheme, paintRoot } from "@/lib/device/appearance";
import { rememberSettings } from "@/lib/device/last-settings";
import { releaseSplash } from "@/lib/device/splash";
import { useColor } from "@/lib/theme/colors";
import { StartUpNotice } from "./StartUpNotice";

/** Shows its children once the user's settings are known, or says why they are not. */
export function StartUp({ children }: { children: ReactNode }) {
  const { phase, tryAgain } = useStartUp();
  const hasFonts = useFonts();
  const settings = useSettings();
  const pageColor = useColor("page");
  useTickingClock();

  // The defaults are never onboarded, so such settings are the user's own.
  const isWaiting = !hasFonts || (phase === "opening" && !settings.onboarded);

  useLayoutEffect(() => applyTheme(settings.theme), [settings.theme]);

  useEffect(() => {
    if (phase === "open") {
      rememberSettings(settings);
    }
  }, [phase, settings]);

  useEffect(() => {
    if (!isWaiting) {
      paintRoot(pageColor);
      releaseSplash();
    }
  }, [isWaiting, pageColor]);

  if (isWaiting) {
    return <View aria-label="Opening" role="progressbar" />;
  }
  return phase === "opening" || phase === "open" ? (
    children
  ) : (
    <StartUpNotice onStart={tryAgain} problem={phase} />
  );
}
