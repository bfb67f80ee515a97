import type { ViewProps } from "react-native";

/** A landmark in a browser only: TalkBack would speak the name in place of the text within. */
export const regionNamed = (name: string): ViewProps =>
  process.env.EXPO_OS === "web" ? { role: "region", "aria-label": name } : {};
