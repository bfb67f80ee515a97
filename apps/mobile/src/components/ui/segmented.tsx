import { View } from "react-native";
import { cn } from "@/lib/theme/cn";
import type { Option } from "./option";
import { Text } from "./text";
import { Touchable } from "./touchable";

interface Props<Value> {
  label: string;
  onChange: (value: Value) => void;
  options: readonly Option<Value>[];
  value: Value | null;
}

export function Segmented<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>) {
  return (
    <View
      aria-label={label}
      className="flex-row flex-wrap rounded-card bg-well"
      role="radiogroup"
    >
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Touchable
            aria-checked={isChosen}
            className="grow p-1"
            key={option.value}
            onPress={() => onChange(option.value)}
            role="radio"
          >
            <View
              className={cn(
                "grow items-center justify-center rounded-control border px-1 py-1",
                isChosen ? "border-edge bg-surface" : "border-well"
              )}
            >
              <Text
                className={isChosen ? "font-semibold" : "font-medium"}
                tone={isChosen ? "ink" : "ink-soft"}
                variant="caption"
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
