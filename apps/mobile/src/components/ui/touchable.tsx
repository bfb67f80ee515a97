import { Pressable, type PressableProps } from "react-native";
import { cn } from "@/lib/theme/cn";

/** The base of every control: a role, a 48 pt target, and a dip when pressed. */
export function Touchable({ className, ...rest }: PressableProps) {
  return (
    <Pressable
      className={cn("min-h-12 min-w-12 active:opacity-70", className)}
      role="button"
      {...rest}
    />
  );
}
