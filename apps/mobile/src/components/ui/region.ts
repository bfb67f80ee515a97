import type { ViewProps } from "react-native";

/** Not on Android, where TalkBack would speak the name in place of the text within. */
export const regionNamed = (name: string): ViewProps =>
  process.env.EXPO_OS === "android"
    ? {}
    : { role: "region", "aria-label": name };
