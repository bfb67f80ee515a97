import { Picker } from "@react-native-picker/picker";
import { useState } from "react";
import { Platform, View } from "react-native";
import { useColor } from "@/lib/theme/colors";
import type { FieldRowProps } from "./field-row";
import type { Option } from "./option";
import { Row } from "./row";
import { Text } from "./text";

interface Props<Value> extends FieldRowProps<Value> {
  options: readonly Option<Value>[];
}

/** iOS draws the picker as a wheel, which unfolds; elsewhere it is a menu. */
export function SelectRow<Value extends string>({
  value,
  options,
  onChange,
  ...row
}: Props<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const color = useColor("ink");
  const backgroundColor = useColor("surface");

  const picker = (
    <Picker
      accessibilityLabel={row.title}
      dropdownIconColor={color}
      itemStyle={{ color }}
      mode="dropdown"
      onValueChange={(chosen) => chosen !== value && onChange(chosen)}
      selectedValue={value}
      style={{
        color,
        backgroundColor,
        minHeight: 48,
        borderWidth: 0,
        fontFamily: "Inter_500Medium",
        ...(Platform.OS === "web" && { textAlign: "right", paddingRight: 4 }),
      }}
    >
      {options.map((option) => (
        <Picker.Item
          key={option.value}
          style={{ color, backgroundColor }}
          {...option}
        />
      ))}
    </Picker>
  );

  if (Platform.OS !== "ios") {
    return (
      <Row
        className="flex-wrap"
        trailing={<View className="android:w-48 max-w-full">{picker}</View>}
        {...row}
      />
    );
  }
  return (
    <View>
      <Row
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        trailing={
          <Text className="shrink" tone="action" variant="strong">
            {options.find((option) => option.value === value)?.label}
          </Text>
        }
        {...row}
      />
      {isOpen ? picker : null}
    </View>
  );
}
