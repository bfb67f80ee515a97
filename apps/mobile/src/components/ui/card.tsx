import { Children, Fragment, isValidElement, type ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { cn } from "@/lib/theme/cn";
import { Text } from "./text";

export const CARD = "rounded-card border border-hairline bg-surface";

export function Card({ className, ...rest }: ViewProps) {
  return <View className={cn(CARD, "gap-2 p-4", className)} {...rest} />;
}

export function Divider({ className }: { className?: string }) {
  return <View className={cn("h-px bg-hairline", className)} />;
}

interface GroupProps {
  children: ReactNode;
  /** A sentence under the card. */
  note?: string;
  title?: string;
}

/** A titled card of rows, with a hairline between each two. */
export function Group({ title, note, children }: GroupProps) {
  return (
    <View className="gap-2">
      {title ? (
        <Text className="px-1 pt-3" level={2} variant="label">
          {title}
        </Text>
      ) : null}
      <View className={cn(CARD, "overflow-hidden")}>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((row, position) => (
            <Fragment key={row.key}>
              {position > 0 && <Divider className="ml-4" />}
              {row}
            </Fragment>
          ))}
      </View>
      {note ? (
        <Text className="px-1" variant="caption">
          {note}
        </Text>
      ) : null}
    </View>
  );
}
