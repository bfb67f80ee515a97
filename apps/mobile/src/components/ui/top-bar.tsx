import { useNavigation } from "@react-navigation/native";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import Animated, {
  type DerivedValue,
  useAnimatedStyle,
} from "react-native-reanimated";
import { cn } from "@/lib/theme/cn";
import { Divider } from "./card";
import { IconButton } from "./icon-button";
import { Text } from "./text";

type Opacity = DerivedValue<number>;

/** The bar stays put, so the largest sizes would leave no room to read. */
const LARGEST_TEXT = 1.35;
/** Two buttons wide on both sides, which centres the title; a long title takes what is spare. */
const SIDE = "w-24 min-w-12 shrink-1000 flex-row items-center";

/** Opaque unless it is given an opacity. */
function Fade({ opacity, style, ...rest }: ViewProps & { opacity?: Opacity }) {
  const fade = useAnimatedStyle(() => ({ opacity: opacity?.get() ?? 1 }));
  return <Animated.View style={[style, fade]} {...rest} />;
}

interface BarProps {
  children: ReactNode;
  className: string;
  edgeOpacity?: Opacity;
}

function Bar({ children, className, edgeOpacity }: BarProps) {
  return (
    <View>
      <View
        className={cn(
          "min-h-14 w-full max-w-page flex-row items-center self-center",
          className
        )}
      >
        {children}
      </View>
      <Fade opacity={edgeOpacity}>
        <Divider />
      </Fade>
    </View>
  );
}

export interface TopBarProps {
  actions?: ReactNode;
  /** Of the hairline beneath, which is otherwise always there. */
  edgeOpacity?: Opacity;
  leading?: "back" | "close";
  subtitle?: string;
  title: string;
  /** For a page with a large title of its own, which this one only echoes. */
  titleOpacity?: Opacity;
}

/** The bar of a screen above the tabs. */
export function TopBar({
  title,
  subtitle,
  actions,
  leading = "back",
  edgeOpacity,
  titleOpacity,
}: TopBarProps) {
  const navigation = useNavigation();
  const isClose = leading === "close";
  return (
    <Bar className="px-1" edgeOpacity={edgeOpacity}>
      <View className={SIDE}>
        <IconButton
          icon={isClose ? X : ChevronLeft}
          label={isClose ? "Close" : "Back"}
          onPress={navigation.goBack}
        />
      </View>
      <Fade
        aria-hidden={Boolean(titleOpacity)}
        opacity={titleOpacity}
        style={{
          flexGrow: 1,
          flexShrink: 1,
          paddingVertical: 4,
        }}
      >
        <Text
          className="text-center"
          level={titleOpacity ? undefined : 1}
          maxFontSizeMultiplier={LARGEST_TEXT}
          variant="heading"
        >
          {title}
        </Text>
        {subtitle ? (
          <Text
            className="text-center"
            maxFontSizeMultiplier={LARGEST_TEXT}
            variant="caption"
          >
            {subtitle}
          </Text>
        ) : null}
      </Fade>
      <View
        className={cn(
          SIDE,
          "justify-end",
          actions && "w-auto min-w-24 shrink-0"
        )}
      >
        {actions}
      </View>
    </Bar>
  );
}

interface TabTopBarProps {
  actions?: ReactNode;
  title: string;
  titleOpacity: Opacity;
}

/** The bar of a tab, whose title appears as the large one scrolls away. */
export function TabTopBar({ title, titleOpacity, actions }: TabTopBarProps) {
  return (
    <Bar className="pr-1 pl-4" edgeOpacity={titleOpacity}>
      <Fade aria-hidden opacity={titleOpacity} style={{ flex: 1 }}>
        <Text
          maxFontSizeMultiplier={LARGEST_TEXT}
          numberOfLines={1}
          variant="heading"
        >
          {title}
        </Text>
      </Fade>
      {actions}
    </Bar>
  );
}
