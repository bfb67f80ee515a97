import { type ReactNode, useEffect, useLayoutEffect } from "react";
import { View } from "react-native";
import { useSettings } from "@/lib/db/settings";
import { applyTheme, paintRoot } from "@/lib/device/appearance";
import { releaseSplash } from "@/lib/device/splash";
import { useColor } from "@/lib/theme/colors";
import { SalvageNotice } from "./SalvageNotice";
import { StartUpNotice } from "./StartUpNotice";
import { useFonts } from "./useFonts";
import { useStartUp } from "./useStartUp";
import { useTickingClock } from "./useTickingClock";

function ChosenTheme() {
  const { theme } = useSettings();
  useLayoutEffect(() => applyTheme(theme), [theme]);
  return null;
}

/** Shows its children once the user database is open, or says why it is not. */
export function StartUp({ children }: { children: ReactNode }) {
  const { phase, tryAgain, salvageReport, dismissSalvageReport } = useStartUp();
  const hasFonts = useFonts();
  const pageColor = useColor("page");
  useTickingClock();
  const isWaiting = !hasFonts || phase === "opening";

  useEffect(() => {
    if (!isWaiting) {
      paintRoot(pageColor);
      releaseSplash();
    }
  }, [isWaiting, pageColor]);

  if (isWaiting) {
    return <View aria-label="Opening" role="progressbar" />;
  }
  return phase === "open" ? (
    <>
      <ChosenTheme />
      {children}
      {salvageReport ? (
        <SalvageNotice onClose={dismissSalvageReport} report={salvageReport} />
      ) : null}
    </>
  ) : (
    <StartUpNotice onRetry={tryAgain} problem={phase} />
  );
}
