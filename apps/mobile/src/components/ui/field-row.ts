import type { LucideIcon } from "lucide-react-native";
import type { Accent } from "@/lib/theme/colors";

/** A row that shows one value and lets it be changed. */
export interface FieldRowProps<Value> {
  accent?: Accent;
  icon?: LucideIcon;
  onChange: (value: Value) => void;
  title: string;
  value: Value;
}
