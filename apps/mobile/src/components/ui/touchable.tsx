import type { KeyboardEvent } from "react";
import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
} from "react-native";
import { cn } from "@/lib/theme/cn";
import { isSecondTap, recordTap } from "./double-tap";

// A browser presses only buttons with Space; switches, radios and tabs need it too.
const PRESS_ON_SPACE = process.env.EXPO_OS === "web" && {
  onKeyDown: (event: KeyboardEvent<HTMLElement>) => {
    if (event.key === " " && !event.repeat) {
      event.preventDefault();
      event.currentTarget.click();
    }
  },
};

export interface TouchableProps extends PressableProps {
  /** For a stepper or counter, where each of several quick taps is meant. */
  repeatable?: boolean;
}

/** The base of every control: a role, a 48 pt target, a dip when pressed, and one press for a double tap. */
export function Touchable({
  className,
  role = "button",
  onPress,
  repeatable,
  ...rest
}: TouchableProps) {
  function press(event: GestureResponderEvent) {
    const { nativeEvent: tap } = { ...event };
    if (isSecondTap(tap)) {
      return;
    }
    if (!repeatable) {
      recordTap(tap);
    }
    onPress?.(event);
  }
  return (
    <Pressable
      className={cn(
        // The focus ring lies inside, where no card's edge can cut it off.
        "min-h-12 min-w-12 web:-outline-offset-2 active:opacity-70",
        className
      )}
      onPress={press}
      role={role}
      {...(role !== "button" && (PRESS_ON_SPACE as PressableProps))}
      {...rest}
    />
  );
}
