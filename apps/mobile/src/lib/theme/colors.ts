import { useCSSVariable } from "uniwind";

export type Accent = "action" | "dawn" | "dusk";

export type ColorToken =
  | Accent
  | `${Accent}-wash`
  | `mark-${"yellow" | "green" | "blue" | "rose"}`
  | "page"
  | "surface"
  | "well"
  | "ink"
  | "ink-soft"
  | "hairline"
  | "edge"
  | "sun"
  | "moon"
  | `sky-${"dawn" | "day" | "dusk" | "night" | "solemn"}${"" | "-low"}`
  | "glow"
  | "cloud"
  | "hill"
  | "rose"
  | "leaf"
  | "glass"
  | "good"
  | "danger"
  | "on-fill"
  | "scrim"
  | "toast"
  | "toast-danger"
  | "on-toast";

/** The colour itself, for a canvas. */
export const useCanvasColor = (token: ColorToken): string =>
  String(useCSSVariable(`--color-${token}`));

/**
 * For what takes no class name: icons and library components. A browser is
 * left to look the variable up, since asking for it forces a style pass.
 */
export const useColor: (token: ColorToken) => string =
  process.env.EXPO_OS === "web"
    ? (token) => `var(--color-${token})`
    : useCanvasColor;

export const WASH = {
  action: "bg-action-wash",
  dawn: "bg-dawn-wash",
  dusk: "bg-dusk-wash",
} as const satisfies Record<Accent, string>;
