import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { memo } from "react";
import { WhenReady } from "@/components/start-up/WhenReady";
import { useReducedMotion } from "@/hooks/useReducedMotion";
import { useSettingsIfRead } from "@/lib/db/settings";
import type { StackParams } from "@/lib/routes";
import { AboutScreen } from "@/screens/AboutScreen";
import { BookScreen } from "@/screens/BookScreen";
import { CourseScreen } from "@/screens/CourseScreen";
import { DayScreen } from "@/screens/DayScreen";
import { DevotionScreen } from "@/screens/DevotionScreen";
import { EntryScreen } from "@/screens/EntryScreen";
import { GreatestNameScreen } from "@/screens/GreatestNameScreen";
import { LessonScreen } from "@/screens/LessonScreen";
import { ObligatoryPrayersScreen } from "@/screens/ObligatoryPrayersScreen";
import { PlaceScreen } from "@/screens/PlaceScreen";
import { PrayerBookScreen } from "@/screens/PrayerBookScreen";
import { PrintScreen } from "@/screens/PrintScreen";
import { QiblihScreen } from "@/screens/QiblihScreen";
import { ReaderScreen } from "@/screens/ReaderScreen";
import { SettingsScreen } from "@/screens/SettingsScreen";
import { WelcomePlaceScreen } from "@/screens/WelcomePlaceScreen";
import { WelcomeScreen } from "@/screens/WelcomeScreen";
import { WelcomeTimesScreen } from "@/screens/WelcomeTimesScreen";
import { ScreenBoundary } from "./ScreenBoundary";
import { Tabs } from "./Tabs";

const { Navigator, Screen } = createNativeStackNavigator<StackParams>();

// `getComponent` leaves a screen's modules unloaded until it is first opened.
const Stack = memo(({ onboarded }: { onboarded: boolean }) => {
  const reduceMotion = useReducedMotion();
  return (
    <Navigator
      screenLayout={({ children }) => (
        <ScreenBoundary>
          <WhenReady>{children}</WhenReady>
        </ScreenBoundary>
      )}
      screenOptions={{
        headerShown: false,
        animation: reduceMotion ? "none" : "default",
      }}
    >
      {onboarded ? (
        <>
          <Screen
            component={Tabs}
            // Without `WhenReady`, so that the tabs mount while the database opens.
            layout={({ children }) => (
              <ScreenBoundary>{children}</ScreenBoundary>
            )}
            name="Tabs"
          />
          <Screen
            getComponent={() => DevotionScreen}
            getId={({ params }) => `${params.occasion} ${params.date}`}
            name="Devotion"
            options={{ animation: reduceMotion ? "none" : "slide_from_bottom" }}
          />
          <Screen getComponent={() => QiblihScreen} name="Qiblih" />
          <Screen
            getComponent={() => ObligatoryPrayersScreen}
            name="ObligatoryPrayers"
          />
          <Screen getComponent={() => GreatestNameScreen} name="GreatestName" />
          <Screen getComponent={() => PrayerBookScreen} name="PrayerBook" />
          <Screen getComponent={() => BookScreen} name="Book" />
          <Screen getComponent={() => ReaderScreen} name="Reader" />
          <Screen getComponent={() => DayScreen} name="Day" />
          <Screen getComponent={() => PrintScreen} name="Print" />
          <Screen getComponent={() => CourseScreen} name="Course" />
          <Screen getComponent={() => LessonScreen} name="Lesson" />
          <Screen getComponent={() => EntryScreen} name="Entry" />
          <Screen getComponent={() => SettingsScreen} name="Settings" />
          <Screen getComponent={() => PlaceScreen} name="Place" />
          <Screen getComponent={() => AboutScreen} name="About" />
        </>
      ) : (
        <>
          <Screen
            getComponent={() => WelcomeScreen}
            name="Welcome"
            options={{ animation: "none" }}
          />
          <Screen getComponent={() => WelcomePlaceScreen} name="WelcomePlace" />
          <Screen getComponent={() => WelcomeTimesScreen} name="WelcomeTimes" />
        </>
      )}
    </Navigator>
  );
});

/** The tabs are set up while the settings are read, since every launch but the first needs them. */
export const RootStack = () => (
  <Stack onboarded={useSettingsIfRead()?.onboarded ?? true} />
);
