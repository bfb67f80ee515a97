import type { ReactNode } from "react";
import { View } from "react-native";
import type { Accent } from "@/lib/theme/colors";
import { Divider } from "./card";
import { regionNamed } from "./region";
import { Text } from "./text";

interface Props {
  accent?: Accent;
  children: ReactNode;
  label: string;
}

/** A labelled part of a page of reading. */
export function Part({ label, accent = "action", children }: Props) {
  return (
    <View className="gap-4" {...regionNamed(label)}>
      <View className="flex-row items-center gap-3">
        <Text className="shrink" level={2} tone={accent} variant="label">
          {label}
        </Text>
        <Divider className="flex-1" />
      </View>
      {children}
    </View>
  );
}
