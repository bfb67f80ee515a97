import { useNavigation } from "@react-navigation/native";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { Animated, View } from "react-native";
import { IconButton } from "./icon-button";
import { Text } from "./text";

const BAR = "min-h-14 w-full max-w-page flex-row items-center self-center";

export interface TopBarProps {
  actions?: ReactNode;
  leading?: "back" | "close";
  subtitle?: string;
  title: string;
}

/** The bar of a screen above the tabs. */
export function TopBar({
  title,
  subtitle,
  actions,
  leading = "back",
}: TopBarProps) {
  const navigation = useNavigation();
  const isClose = leading === "close";
  return (
    <View className={`${BAR} px-1`}>
      <IconButton
        icon={isClose ? X : ChevronLeft}
        label={isClose ? "Close" : "Back"}
        onPress={navigation.goBack}
      />
      <View className="flex-1 px-1 py-1">
        {/* The bar stays put, so the largest sizes would leave no room to read. */}
        <Text
          className="text-center"
          level={1}
          maxFontSizeMultiplier={1.5}
          numberOfLines={2}
          variant="heading"
        >
          {title}
        </Text>
        {subtitle ? (
          <Text
            className="text-center"
            maxFontSizeMultiplier={1.5}
            variant="caption"
          >
            {subtitle}
          </Text>
        ) : null}
      </View>
      <View className="min-w-12 flex-row items-center justify-end">
        {actions}
      </View>
    </View>
  );
}

interface TabTopBarProps {
  actions?: ReactNode;
  title: string;
  titleOpacity: Animated.AnimatedInterpolation<number>;
}

/** The bar of a tab, whose title appears as the large one scrolls away. */
export function TabTopBar({ title, titleOpacity, actions }: TabTopBarProps) {
  return (
    <View className={`${BAR} pr-1 pl-4`}>
      <Animated.View aria-hidden style={{ flex: 1, opacity: titleOpacity }}>
        <Text maxFontSizeMultiplier={1.5} numberOfLines={1} variant="heading">
          {title}
        </Text>
      </Animated.View>
      {actions}
    </View>
  );
}
