import { useCanvasColor } from "@/lib/theme/colors";

/** Read outside the canvas, whose children cannot reach the app's contexts. */
export const useDialColors = () => ({
  page: useCanvasColor("page"),
  surface: useCanvasColor("surface"),
  hairline: useCanvasColor("hairline"),
  edge: useCanvasColor("edge"),
  ink: useCanvasColor("ink"),
  inkSoft: useCanvasColor("ink-soft"),
  action: useCanvasColor("action"),
  good: useCanvasColor("good"),
  dawn: useCanvasColor("dawn"),
  dawnWash: useCanvasColor("dawn-wash"),
  dusk: useCanvasColor("dusk"),
  duskWash: useCanvasColor("dusk-wash"),
  onFill: useCanvasColor("on-fill"),
});

export type DialColors = ReturnType<typeof useDialColors>;
