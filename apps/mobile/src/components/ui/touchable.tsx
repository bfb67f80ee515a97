import type { KeyboardEvent } from "react";
import { Pressable, type PressableProps } from "react-native";
import { cn } from "@/lib/theme/cn";

// A browser presses only buttons with Space; switches, radios and tabs need it too.
const PRESS_ON_SPACE = process.env.EXPO_OS === "web" && {
  onKeyDown: (event: KeyboardEvent<HTMLElement>) => {
    if (event.key === " " && !event.repeat) {
      event.preventDefault();
      event.currentTarget.click();
    }
  },
};

/** The base of every control: a role, a 48 pt target, and a dip when pressed. */
export function Touchable({
  className,
  role = "button",
  ...rest
}: PressableProps) {
  return (
    <Pressable
      className={cn(
        // The focus ring lies inside, where no card's edge can cut it off.
        "min-h-12 min-w-12 web:-outline-offset-2 active:opacity-70",
        className
      )}
      role={role}
      {...(role !== "button" && (PRESS_ON_SPACE as PressableProps))}
      {...rest}
    />
  );
}
