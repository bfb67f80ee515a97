import { clockIn, instantAt } from "@devotional/almanac";
import DateTimePicker, {
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import { useState } from "react";
import { Platform, View } from "react-native";
import { useUniwind } from "uniwind";
import { useTimeFormat } from "@/hooks/useTimeFormat";
import type { FieldRowProps } from "./field-row";
import { Row } from "./row";
import { Text } from "./text";

// The picker works in UTC on a fixed date, where no clock change can shift a time.
const DIAL = { date: "2001-01-01", zone: "+00:00" };

/** The value is "HH:mm". iOS unfolds its wheel; Android opens its dialog. */
export function TimeRow({ value, onChange, ...row }: FieldRowProps<string>) {
  const [isOpen, setIsOpen] = useState(false);
  const { theme } = useUniwind();
  const showTime = useTimeFormat();
  const picker = {
    mode: "time",
    timeZoneName: "UTC",
    value: instantAt({ ...DIAL, time: value }),
    onValueChange: (_event: unknown, instant: Date) =>
      onChange(clockIn({ instant, zone: DIAL.zone }).time),
  } as const;
  return (
    <View>
      <Row
        aria-expanded={Platform.OS === "ios" ? isOpen : undefined}
        onPress={() =>
          Platform.OS === "android"
            ? DateTimePickerAndroid.open(picker)
            : setIsOpen(!isOpen)
        }
        trailing={
          <Text tone="action" variant="strong">
            {showTime(value)}
          </Text>
        }
        {...row}
      />
      {isOpen ? (
        <DateTimePicker
          {...picker}
          display="spinner"
          style={{ alignSelf: "center" }}
          themeVariant={theme}
        />
      ) : null}
    </View>
  );
}
