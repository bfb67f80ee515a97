import type { LucideIcon } from "lucide-react-native";
import { cn } from "@/lib/theme/cn";
import type { ColorToken } from "@/lib/theme/colors";
import { Icon } from "./icon";
import { Touchable, type TouchableProps } from "./touchable";

interface Props extends Omit<TouchableProps, "children"> {
  icon: LucideIcon;
  label: string;
  tone?: ColorToken;
}

export function IconButton({
  icon,
  label,
  tone = "ink",
  className,
  ...rest
}: Props) {
  return (
    <Touchable
      aria-label={label}
      className={cn("items-center justify-center rounded-full", className)}
      {...rest}
    >
      <Icon icon={icon} size={22} tone={rest.disabled ? "edge" : tone} />
    </Touchable>
  );
}
