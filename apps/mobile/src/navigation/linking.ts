import {
  getStateFromPath,
  type LinkingOptions,
} from "@react-navigation/native";
import { Linking } from "react-native";
import type { StackParams } from "@/lib/routes";

const LATER_WELCOME_STEP = /^\/?welcome\/.*/;

const isTrue = (text: string) => text === "true";

export const linking: LinkingOptions<StackParams> = {
  prefixes: ["devotional://"],
  // The default gives up after 150 ms, and a busy launch would then lose a widget's tap.
  getInitialURL: () => Linking.getInitialURL(),
  // A later step opened by itself would have nothing to go back to.
  getStateFromPath: (path, options) =>
    getStateFromPath(path.replace(LATER_WELCOME_STEP, "/welcome"), options),
  config: {
    // The tabs lie under every linked screen, so "Back" always leads somewhere.
    initialRouteName: "Tabs",
    screens: {
      Tabs: {
        screens: {
          Today: "",
          Library: "library",
          Calendar: "calendar",
          Study: "study",
          Journal: "journal",
        },
      },
      Devotion: "devotion/:occasion",
      Qiblih: "qiblih",
      ObligatoryPrayers: "qiblih/prayers",
      GreatestName: "greatest-name",
      PrayerBook: "prayers",
      Book: "library/:bookId",
      // In the query, because a static server takes a dotted path for a file.
      Reader: { path: "read", parse: { isReading: isTrue } },
      Day: "calendar/:date",
      Print: { path: "print/:year", parse: { year: Number } },
      Course: "study/:courseId",
      Lesson: "study/:courseId/:lessonId",
      Entry: {
        path: "entry/:id?",
        parse: { answer: isTrue, question: Number },
      },
      Settings: "settings",
      Place: { path: "settings/place", parse: { locate: isTrue } },
      About: "settings/about",
      Welcome: "welcome",
      WelcomePlace: "welcome/place",
      WelcomeTimes: "welcome/times",
    },
  },
};
