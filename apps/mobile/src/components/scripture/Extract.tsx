import type { TextProps } from "react-native";
import { Text } from "@/components/ui/text";

/** A line or two of the Writings in a list, which keeps one size whatever the Reader's is. */
export function Extract(props: TextProps) {
  return <Text className="font-scripture text-heading" {...props} />;
}
