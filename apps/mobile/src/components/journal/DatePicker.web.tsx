import CalendarDays from "lucide-react-native/icons/calendar-days";
import { useState } from "react";
import { IconButton } from "@/components/ui/icon-button";
import { type DatePickerProps, EARLIEST_DATE } from "./date-picker-props";

/** The phone's picker draws nothing in a browser, which has its own. */
export function DatePicker({ value, latest, onChange }: DatePickerProps) {
  const [isOpen, setIsOpen] = useState(false);
  // A half-typed date stays in the field without reaching the entry.
  const [typed, setTyped] = useState<string | null>(null);
  return isOpen ? (
    <input
      aria-label="Date of this entry"
      autoFocus
      className="my-1 mr-2 min-h-12 max-w-full rounded-control border border-edge px-3 font-medium text-body text-ink"
      max={latest}
      min={EARLIEST_DATE}
      onBlur={() => setTyped(null)}
      onChange={({ target }) => {
        setTyped(target.value);
        if (target.validity.valid) {
          onChange(target.value);
        }
      }}
      required
      type="date"
      value={typed ?? value}
    />
  ) : (
    <IconButton
      icon={CalendarDays}
      label="Change the date"
      onPress={() => setIsOpen(true)}
      tone="action"
    />
  );
}
