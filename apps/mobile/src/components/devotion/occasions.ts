import Moon from "lucide-react-native/icons/moon";
import Sunrise from "lucide-react-native/icons/sunrise";

/** `accent` is for text and controls, and `light` for drawings. */
export const OCCASIONS = {
  morning: { name: "Morning", icon: Sunrise, accent: "dawn", light: "sun" },
  evening: { name: "Evening", icon: Moon, accent: "dusk", light: "moon" },
} as const;

export const PARTS = [
  { part: "quote", label: "Quote" },
  { part: "reading", label: "Reading" },
  { part: "prayer", label: "Prayer" },
] as const;
