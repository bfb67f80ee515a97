import type { CivilDate } from "@devotional/almanac";
import type { Occasion } from "@devotional/practice";
import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

export type TabParams = Record<
  "Today" | "Library" | "Calendar" | "Study" | "Journal",
  undefined
>;

/** A link can carry anything, so a screen checks its parameters before use. */
// biome-ignore lint/style/useConsistentTypeDefinitions: the navigators need a type's implicit index signature
export type StackParams = {
  Welcome: undefined;
  WelcomePlace: undefined;
  WelcomeTimes: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  /** Without a date, today's. */
  Devotion: { occasion: Occasion; date?: CivilDate };
  Qiblih: undefined;
  ObligatoryPrayers: undefined;
  GreatestName: undefined;
  PrayerBook: { topic?: string } | undefined;
  /** `part` is a year of the messages. */
  Book: { bookId: string; part?: string };
  /** `isReading` is true from the contents, false from the prayer book, and unset on a visit to a citation, mark or search result. `place` is where reading has got to. */
  Reader: {
    paragraphId: string;
    search?: string;
    isReading?: boolean;
    place?: string;
    /** The prayer topic through which Previous and Next lead. */
    topic?: string;
  };
  Day: { date: CivilDate };
  Print: { year: number };
  Course: { courseId: string };
  Lesson: { courseId: string; lessonId: string };
  /** Without an id, a new entry, on that passage (a reference) and question (an id). */
  Entry:
    | { id?: string; answer?: boolean; passage?: string; question?: number }
    | undefined;
  Settings: undefined;
  Place: { locate?: boolean } | undefined;
  About: undefined;
};

export type ScreenProps<Name extends keyof StackParams> =
  NativeStackScreenProps<StackParams, Name>;

declare global {
  // biome-ignore lint/style/noNamespace: React Navigation reads its route types from here
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
