import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "./icon";
import { Text } from "./text";

interface Props {
  /** The action that fills the emptiness. */
  children?: ReactNode;
  icon: LucideIcon;
  /** 1 where nothing else heads the screen. */
  level?: 1 | 2;
  message: string;
  title: string;
}

export function EmptyState({
  icon,
  title,
  message,
  level = 2,
  children,
}: Props) {
  return (
    <View className="grow items-center justify-center gap-2 px-4 py-10">
      <View className="mb-2 size-16 items-center justify-center rounded-full bg-well">
        <Icon icon={icon} size={32} />
      </View>
      <Text className="max-w-full text-center" level={level} variant="heading">
        {title}
      </Text>
      <Text className="w-full max-w-80 text-center" tone="ink-soft">
        {message}
      </Text>
      {children ? (
        <View className="mt-3 max-w-full gap-2">{children}</View>
      ) : null}
    </View>
  );
}
