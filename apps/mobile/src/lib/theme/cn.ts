import { type ClassValue, clsx } from "clsx";
import { extendTailwindMerge } from "tailwind-merge";

// Unless it is told, tailwind-merge takes our text sizes for colours, and our
// faces for weights.
const merge = extendTailwindMerge({
  override: { theme: { "font-weight": [] } },
  extend: {
    theme: {
      text: ["label", "caption", "body", "heading", "title", "figure"],
      container: ["page"],
      radius: ["control", "card", "hero"],
    },
  },
});

export const cn = (...names: ClassValue[]): string => merge(clsx(names));
