import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { LucideIcon } from "lucide-react-native";
import BookOpen from "lucide-react-native/icons/book-open";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import GraduationCap from "lucide-react-native/icons/graduation-cap";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import Sun from "lucide-react-native/icons/sun";
import { WhenReady } from "@/components/start-up/WhenReady";
import type { TabParams } from "@/lib/routes";
import { CalendarScreen } from "@/screens/CalendarScreen";
import { JournalScreen } from "@/screens/JournalScreen";
import { LibraryScreen } from "@/screens/LibraryScreen";
import { StudyScreen } from "@/screens/StudyScreen";
import { TodayScreen } from "@/screens/TodayScreen";
import { TabBar } from "./TabBar";
import { TabScene } from "./TabScene";

const { Navigator, Screen } = createBottomTabNavigator<TabParams>();

const ICONS: Record<string, LucideIcon> = {
  Today: Sun,
  Library: BookOpen,
  Calendar: CalendarDays,
  Study: GraduationCap,
  Journal: NotebookPen,
} satisfies Record<keyof TabParams, LucideIcon>;

export function Tabs() {
  return (
    <Navigator
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => (
        <WhenReady>
          <TabBar {...props} icons={ICONS} />
        </WhenReady>
      )}
    >
      <Screen component={TodayScreen} name="Today" />
      <Screen getComponent={() => LibraryScreen} name="Library" />
      <Screen getComponent={() => CalendarScreen} name="Calendar" />
      <Screen getComponent={() => StudyScreen} name="Study" />
      <Screen getComponent={() => JournalScreen} name="Journal" />
    </Navigator>
  );
}
