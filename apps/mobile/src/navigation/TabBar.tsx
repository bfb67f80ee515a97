import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { LucideIcon } from "lucide-react-native";
import { View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { cn } from "@/lib/theme/cn";

interface Props extends BottomTabBarProps {
  icons: Record<string, LucideIcon>;
}

export function TabBar({ state, navigation, insets, icons }: Props) {
  return (
    <View
      className="border-hairline border-t bg-surface"
      role="navigation"
      style={{ paddingBottom: insets.bottom }}
    >
      <View className="w-full max-w-page flex-row self-center" role="tablist">
        {state.routes.map(({ key, name }, index) => {
          const isCurrent = index === state.index;
          const tone = isCurrent ? "action" : "ink-soft";
          const icon = icons[name];
          const open = () => {
            navigation.emit({
              type: "tabPress",
              target: key,
              canPreventDefault: true,
            });
            navigation.navigate(name);
          };
          return (
            <Touchable
              accessibilityLargeContentTitle={name}
              accessibilityShowsLargeContentViewer
              aria-selected={isCurrent}
              className="flex-1 items-center gap-0.5 py-2"
              key={key}
              onPress={open}
              role="tab"
            >
              <View
                className={cn(
                  "h-7 w-13 items-center justify-center rounded-full",
                  isCurrent && "bg-action-wash"
                )}
              >
                {icon ? <Icon icon={icon} tone={tone} /> : null}
              </View>
              {/* Five labels share the width, so they grow only as far as they fit. */}
              <Text
                className={cn(
                  "text-label",
                  isCurrent ? "font-semibold" : "font-medium"
                )}
                maxFontSizeMultiplier={1.1}
                tone={tone}
              >
                {name}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
