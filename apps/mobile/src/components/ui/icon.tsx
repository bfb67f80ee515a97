import type { LucideIcon } from "lucide-react-native";
import { type ColorToken, useColor } from "@/lib/theme/colors";

interface Props {
  icon: LucideIcon;
  size?: number;
  tone?: ColorToken;
}

/** Always decorative: the control around it carries the name. */
export function Icon({ icon: Glyph, size = 20, tone = "ink-soft" }: Props) {
  return (
    <Glyph
      aria-hidden
      color={useColor(tone)}
      size={size}
      strokeWidth={size > 24 ? 1.5 : 1.9}
      style={{ flexShrink: 0 }}
    />
  );
}
