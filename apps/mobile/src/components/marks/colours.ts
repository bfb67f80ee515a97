import type { MarkColour } from "@devotional/storage";

export const COLOURS: Record<MarkColour, { name: string; className: string }> =
  {
    yellow: { name: "Yellow", className: "bg-mark-yellow" },
    green: { name: "Green", className: "bg-mark-green" },
    blue: { name: "Blue", className: "bg-mark-blue" },
    rose: { name: "Rose", className: "bg-mark-rose" },
  };
