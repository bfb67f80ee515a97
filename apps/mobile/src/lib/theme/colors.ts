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
  | "good"
  | "danger"
  | "on-fill"
  | "scrim";

/** For what takes no class name: icons, canvases and library components. */
export const useColor = (token: ColorToken): string =>
  String(useCSSVariable(`--color-${token}`));

export const WASH = {
  action: "bg-action-wash",
  dawn: "bg-dawn-wash",
  dusk: "bg-dusk-wash",
} as const satisfies Record<Accent, string>;
