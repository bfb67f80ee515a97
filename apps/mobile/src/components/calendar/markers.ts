import type { CalendarDay } from "@devotional/almanac/calendar";
import Star from "lucide-react-native/icons/star";
import Sunrise from "lucide-react-native/icons/sunrise";
import Users from "lucide-react-native/icons/users";

/** Each kind of day has a shape of its own, so none rests on colour. The colours are those of Today's banners. */
export const MARKERS = [
  {
    label: "Holy Day",
    icon: Star,
    accent: "action",
    marks: (day: CalendarDay) => day.holyDay !== null,
  },
  {
    label: "Feast",
    icon: Users,
    accent: "dusk",
    marks: (day: CalendarDay) => day.isFeast,
  },
  {
    label: "Fast",
    icon: Sunrise,
    accent: "dawn",
    marks: (day: CalendarDay) => day.isFast,
  },
] as const;

export const markersOf = (day: CalendarDay) =>
  MARKERS.filter(({ marks }) => marks(day));
