import type { Ref } from "react";
import {
  ScrollView,
  type ScrollViewProps,
  View,
  type ViewProps,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { cn } from "@/lib/theme/cn";
import { AnimatedScrollView } from "./animated-scroll-view";

/** The ground of every screen, clear of the status bar and any notch. */
export function Page({ className, ...rest }: ViewProps) {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      className={cn("flex-1 bg-page", className)}
      role="main"
      style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
      {...rest}
    />
  );
}

interface Props extends ScrollViewProps {
  /** Space to keep free beneath the content, for the home bar. */
  bottomInset?: number;
  ref?: Ref<ScrollView>;
}

/** The scrolling column of a screen; `className` styles the column. */
export function PageScroll({
  className,
  bottomInset = 0,
  children,
  ...rest
}: Props) {
  // Scroll handlers are worklets. A page without one, such as Today, needs none of Reanimated.
  const Scroller = rest.onScroll ? AnimatedScrollView : ScrollView;
  return (
    <Scroller
      contentContainerStyle={{ flexGrow: 1, paddingBottom: bottomInset }}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      // In a browser, a page with no control is otherwise out of the keyboard's reach.
      tabIndex={process.env.EXPO_OS === "web" ? 0 : undefined}
      {...rest}
    >
      <View
        className={cn(
          "w-full max-w-page grow gap-3 self-center px-4 pt-1 pb-6",
          className
        )}
      >
        {children}
      </View>
    </Scroller>
  );
}
