import DateTimePicker, {
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import { useState } from "react";
import { Keyboard, Platform } from "react-native";
import { useUniwind } from "uniwind";
import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { Sheet } from "@/components/ui/sheet";
import { type DatePickerProps, EARLIEST_DATE } from "./date-picker-props";

// The picker works at noon in UTC, where no zone or clock change can shift a date.
const noonOn = (date: string) => new Date(`${date}T12:00:00Z`);

/** Android opens its dialog, and iOS shows its calendar in a sheet. */
export function DatePicker({ value, latest, onChange }: DatePickerProps) {
  const [isOpen, setIsOpen] = useState(false);
  const { theme } = useUniwind();
  const picker = {
    mode: "date",
    timeZoneName: "UTC",
    value: noonOn(value < latest ? value : latest),
    minimumDate: noonOn(EARLIEST_DATE),
    maximumDate: noonOn(latest),
    onValueChange: (_event: unknown, chosen: Date) =>
      onChange(chosen.toISOString().slice(0, 10)),
  } as const;

  function open() {
    Keyboard.dismiss();
    if (Platform.OS === "android") {
      DateTimePickerAndroid.open(picker);
    } else {
      setIsOpen(true);
    }
  }

  return (
    <>
      <IconButton
        icon={CalendarDays}
        label="Change the date"
        onPress={open}
        tone="action"
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Date of this entry"
      >
        <DateTimePicker
          {...picker}
          display="inline"
          style={{ alignSelf: "center" }}
          themeVariant={theme}
        />
        <Button label="Done" onPress={() => setIsOpen(false)} />
      </Sheet>
    </>
  );
}
