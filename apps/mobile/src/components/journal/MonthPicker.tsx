import { civilParts } from "@devotional/almanac";
import CalendarSearch from "lucide-react-native/icons/calendar-search";
import { useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { QueryState } from "@/components/ui/query-state";
import { Segmented } from "@/components/ui/segmented";
import { Sheet } from "@/components/ui/sheet";
import { useEntryMonths } from "@/lib/db/journal";

const yearOf = (month: string) => month.slice(0, 4);

/** "2027-01" gives "January 2027". */
export const formatMonth = (month: string): string =>
  `${civilParts(`${month}-01`).month} ${yearOf(month)}`;

interface Props {
  /** The month at the top of the list. */
  current: string;
  onChoose: (month: string) => void;
}

function Months({ current, onChoose }: Props) {
  const [year, setYear] = useState(yearOf(current));
  return (
    <QueryState query={useEntryMonths()} what="your months">
      {(months) => {
        const years = [...new Set(months.map(yearOf))];
        return (
          <View className="gap-4">
            {years.length > 1 ? (
              <Segmented
                label="Year"
                onChange={setYear}
                options={years.map((value) => ({ value, label: value }))}
                value={year}
              />
            ) : null}
            <View className="flex-row flex-wrap gap-2">
              {months
                .filter((month) => yearOf(month) === year)
                .map((month) => (
                  <Button
                    className="grow basis-40"
                    key={month}
                    label={formatMonth(month)}
                    onPress={() => onChoose(month)}
                    variant="outline"
                  />
                ))}
            </View>
          </View>
        );
      }}
    </QueryState>
  );
}

export function MonthPicker({ current, onChoose }: Props) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={CalendarSearch}
        label="Jump to a month"
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Jump to a month"
      >
        <Months
          current={current}
          onChoose={(month) => {
            setIsOpen(false);
            onChoose(month);
          }}
        />
      </Sheet>
    </>
  );
}
