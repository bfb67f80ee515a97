import type { WIDGET_TYPE } from "@devotional/practice/widget";
import { HStack, Spacer, Text, VStack } from "@expo/ui/swift-ui";
import {
  background,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  padding,
  widgetURL,
} from "@expo/ui/swift-ui/modifiers";
import type { WidgetEnvironment, WidgetFamily } from "expo-widgets";
import type identity from "./identity.json";
import type { WidgetText } from "./widget-text";

export interface IosWidgetProps {
  /** Absent before onboarding ends, and after an erase. */
  day?: WidgetText &
    Pick<typeof identity, "link" | "palette"> & {
      /** 0 or absent where the whole quote does not fit. */
      quoteSizes: Partial<Record<WidgetFamily, number>>;
      type: typeof WIDGET_TYPE;
    };
}

/** Runs as a string, apart from the app: it can reach only its props and @expo/ui. */
export function IosWidget(
  { day }: IosWidgetProps,
  {
    colorScheme = "light",
    widgetFamily,
    widgetContentMargins,
  }: WidgetEnvironment
) {
  "widget";
  if (!day) {
    return (
      <Text
        modifiers={[
          font({ size: 14 }),
          containerBackground(
            { type: "material", material: "regular" },
            "widget"
          ),
        ]}
      >
        Open the app to begin
      </Text>
    );
  }

  const colours = day.palette[colorScheme];
  const isLockScreen = widgetFamily.startsWith("accessory");
  // The Lock Screen tints its widgets itself.
  const tone = (name: keyof typeof colours) =>
    foregroundStyle(
      isLockScreen ? { type: "hierarchical", style: "primary" } : colours[name]
    );
  // Before iOS 17 the system gives a widget neither margins nor a background.
  const isBare = !(isLockScreen || widgetContentMargins);
  const root = [
    ...(isBare ? [padding({ all: 16 }), background(colours.page)] : []),
    containerBackground(isLockScreen ? "clear" : colours.page, "widget"),
    widgetURL(day.link),
  ];
  if (widgetFamily === "accessoryInline") {
    return (
      <Text modifiers={root}>
        {[day.heading, day.streak].filter(Boolean).join(" · ")}
      </Text>
    );
  }

  const fill = frame({ maxWidth: 1000, maxHeight: 1000, alignment: "leading" });
  const shrink = minimumScaleFactor(0.6);
  const size = day.quoteSizes[widgetFamily];
  if (!size) {
    const heading = font({ size: isLockScreen ? 17 : 24, weight: "semibold" });
    return (
      <VStack
        alignment="leading"
        modifiers={[fill, ...root]}
        spacing={day.type.gap}
      >
        <Text modifiers={[heading, tone("ink"), lineLimit(1), shrink]}>
          {day.heading}
        </Text>
        <Text
          modifiers={[font({ size: 14 }), tone("dawn"), lineLimit(1), shrink]}
        >
          {day.streak}
        </Text>
      </VStack>
    );
  }

  const caption = [font({ size: day.type.captionSize }), shrink];
  return (
    <VStack
      alignment="leading"
      modifiers={[fill, ...root]}
      spacing={day.type.gap}
    >
      <HStack>
        <Text modifiers={[...caption, tone("dawn"), lineLimit(1)]}>
          {day.heading}
        </Text>
        <Spacer />
        <Text modifiers={[...caption, tone("ink-soft"), lineLimit(1)]}>
          {day.streak}
        </Text>
      </HStack>
      <Text
        modifiers={[font({ size, design: "serif" }), tone("ink"), shrink, fill]}
      >
        {day.quote}
      </Text>
      <Text modifiers={[...caption, tone("ink-soft")]}>{day.source}</Text>
    </VStack>
  );
}
