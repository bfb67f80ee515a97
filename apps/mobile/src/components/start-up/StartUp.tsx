import {
  type ReactNode,
  useDeferredValue,
  useEffect,
  useLayoutEffect,
} from "react";
import { View } from "react-native";
import { useSettingsIfRead } from "@/lib/db/settings";
import { applyTheme, paintRoot } from "@/lib/device/appearance";
import { releaseSplash } from "@/lib/device/splash";
import { useColor } from "@/lib/theme/colors";
import { SalvageNotice } from "./SalvageNotice";
import { StartUpNotice } from "./StartUpNotice";
import { useFonts } from "./useFonts";
import { useStartUp } from "./useStartUp";
import { useTickingClock } from "./useTickingClock";
import { ReadyContext } from "./WhenReady";

/** Applied before any screen renders, or each would render twice. */
function useChosenTheme() {
  const theme = useSettingsIfRead()?.theme;
  useLayoutEffect(() => {
    if (theme) {
      applyTheme(theme);
    }
  }, [theme]);
}

/**
 * Opens the user database, or says why it cannot. Its children mount meanwhile,
 * and must keep whatever needs data or fonts inside `WhenReady`.
 */
export function StartUp({ children }: { children: ReactNode }) {
  const { phase, tryAgain, salvageReport, dismissSalvageReport } = useStartUp();
  const hasFonts = useFonts();
  const pageColor = useColor("page");
  useChosenTheme();
  useTickingClock();
  const isWaiting = !hasFonts || phase === "opening";
  // The database is asked first, and its answers may interrupt the children's first render.
  const hasAsked: boolean = useDeferredValue(true, false);

  useEffect(() => {
    if (!isWaiting) {
      paintRoot(pageColor);
      releaseSplash();
    }
  }, [isWaiting, pageColor]);

  if (!isWaiting && phase !== "open") {
    return <StartUpNotice onRetry={tryAgain} problem={phase} />;
  }
  return (
    <ReadyContext value={!isWaiting}>
      {isWaiting ? <View aria-label="Opening" role="progressbar" /> : null}
      {hasAsked ? children : null}
      {salvageReport && !isWaiting ? (
        <SalvageNotice onClose={dismissSalvageReport} report={salvageReport} />
      ) : null}
    </ReadyContext>
  );
}
