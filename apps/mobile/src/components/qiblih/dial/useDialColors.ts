import { useColor } from "@/lib/theme/colors";

/** Read outside the canvas, whose children cannot reach the app's contexts. */
export const useDialColors = () => ({
  page: useColor("page"),
  surface: useColor("surface"),
  hairline: useColor("hairline"),
  edge: useColor("edge"),
  ink: useColor("ink"),
  inkSoft: useColor("ink-soft"),
  action: useColor("action"),
  good: useColor("good"),
  dawn: useColor("dawn"),
  dawnWash: useColor("dawn-wash"),
  onFill: useColor("on-fill"),
});

export type DialColors = ReturnType<typeof useDialColors>;
