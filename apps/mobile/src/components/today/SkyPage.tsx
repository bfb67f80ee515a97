import { moodAt, skyAt } from "@devotional/practice";
import {
  useIsFocused,
  useNavigation,
  useScrollToTop,
} from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import Compass from "lucide-react-native/icons/compass";
import Settings from "lucide-react-native/icons/settings";
import { type ReactNode, useRef } from "react";
import { type ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ScopedTheme, useUniwind } from "uniwind";
import { IconButton } from "@/components/ui/icon-button";
import { Page, PageScroll } from "@/components/ui/page";
import { useSettings } from "@/lib/db/settings";
import { useColor } from "@/lib/theme/colors";
import { SkyHeader } from "./SkyHeader";
import { StreakCount } from "./StreakCount";
import { Shore } from "./seascape/Shore";
import { type Scene, skyColorOf } from "./seascape/scene";
import type { Day } from "./useDay";

const LightStatusBar = () =>
  useIsFocused() ? <StatusBar style="light" /> : null;

/** The top of the sky, which stays put and reaches behind the status bar. */
function SkyBar({ day, scene }: { day: Day; scene: Scene }) {
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const { hideStreak } = useSettings();
  const backgroundColor = useColor(skyColorOf(scene));
  return (
    // It overlaps the page by a point, or a seam shows on fractional pixel densities.
    <View
      className="z-10 -mb-px"
      style={{ backgroundColor, marginTop: -top, paddingTop: top }}
    >
      <View className="min-h-14 w-full max-w-page flex-row items-center self-center pr-1 pl-4">
        {hideStreak ? null : <StreakCount moment={day.moment} />}
        <IconButton
          className="ml-auto"
          icon={Compass}
          label="Qiblih compass"
          onPress={() => navigation.navigate("Qiblih")}
        />
        <IconButton
          icon={Settings}
          label="Settings"
          onPress={() => navigation.navigate("Settings")}
        />
      </View>
    </View>
  );
}

/** Today's page, under the present sky. The night sky is dark in the light theme too. */
export function SkyPage({ day, children }: { day: Day; children: ReactNode }) {
  const scene = { ...skyAt(day), mood: moodAt(day) };
  const isNight = scene.phase === "night";
  const { theme } = useUniwind();
  const skyTheme = isNight ? "dark" : theme;
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);
  return (
    <Page>
      {isNight ? <LightStatusBar /> : null}
      <ScopedTheme theme={skyTheme}>
        <SkyBar day={day} scene={scene} />
      </ScopedTheme>
      <PageScroll className="max-w-full gap-2 px-0 pt-0" ref={scrollRef}>
        <View>
          <ScopedTheme theme={skyTheme}>
            <SkyHeader day={day} scene={scene} />
          </ScopedTheme>
          <Shore hasRoses={scene.mood === "festive"} />
        </View>
        <View className="w-full max-w-page gap-3 self-center px-4">
          {children}
        </View>
      </PageScroll>
    </Page>
  );
}
