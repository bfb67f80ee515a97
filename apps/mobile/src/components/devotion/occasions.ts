import Moon from "lucide-react-native/icons/moon";
import Sunrise from "lucide-react-native/icons/sunrise";

export const OCCASIONS = {
  morning: { name: "Morning", icon: Sunrise, accent: "dawn" },
  evening: { name: "Evening", icon: Moon, accent: "dusk" },
} as const;
