import type {
  CalendarDay,
  SheetTable,
  YearSheet,
} from "@devotional/almanac/calendar";
import { View } from "react-native";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { useHasLargeText } from "@/hooks/useHasLargeText";
import { cn } from "@/lib/theme/cn";

function squareOf({ holyDay, isFeast, isFast }: CalendarDay): string {
  if (holyDay) {
    return "bg-ink";
  }
  return isFeast || isFast ? "border border-edge" : "bg-well";
}

function Miniature({ months }: Pick<YearSheet, "months">) {
  return (
    <View
      accessible
      aria-label="The whole year as a grid, a month to a row, with Holy Days, Feasts and the Fast marked"
      className="gap-0.5 self-center"
      role="img"
    >
      {months.map(({ month, name, days }) => (
        <View className="flex-row items-center gap-0.5" key={month}>
          <Text
            allowFontScaling={false}
            className="w-14 text-[9px] leading-[11px]"
            tone="ink-soft"
          >
            {name}
          </Text>
          {days.map((day) => (
            <View
              className={`size-2 rounded-[2px] ${squareOf(day)}`}
              key={day.date}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

function Table({
  title,
  columns,
  rows,
  notes,
  hasLongNames = false,
}: SheetTable & { hasLongNames?: boolean }) {
  const hasLargeText = useHasLargeText();
  const line = (cells: string[], isHead = false) => (
    <View
      accessible
      className={cn(
        "flex-row gap-2 border-b py-1",
        isHead ? "border-edge" : "border-hairline"
      )}
      key={cells.join()}
    >
      {(hasLargeText ? [cells.join(" · ")] : cells).map((cell, at) => (
        <Text
          className={cn(
            "min-w-0 flex-1 text-label",
            at === 0 && hasLongNames && "flex-2",
            isHead && "font-semibold"
          )}
          key={columns[at]}
        >
          {cell}
        </Text>
      ))}
    </View>
  );
  return (
    <View className="pt-2">
      <Text className="pb-1" level={3} variant="strong">
        {title}
      </Text>
      {line(columns, true)}
      {rows.map((cells) => line(cells))}
      {notes.map((note) => (
        <Text className="pt-1.5 text-label" key={note} tone="ink-soft">
          {note}
        </Text>
      ))}
    </View>
  );
}

/** The two printed pages, redrawn to be legible on a phone. */
export function SheetPreview({ sheet }: { sheet: YearSheet }) {
  return (
    <>
      <Card>
        <Text level={2} variant="label">
          Page 1
        </Text>
        <View>
          <Text variant="strong">{sheet.title}</Text>
          <Text variant="caption">{sheet.span}</Text>
        </View>
        <Miniature months={sheet.months} />
        {sheet.caution ? <Text variant="caption">{sheet.caution}</Text> : null}
      </Card>
      <Card>
        <Text level={2} variant="label">
          Page 2
        </Text>
        <Table {...sheet.holyDays} hasLongNames />
        <Table {...sheet.feasts} />
        <Table {...sheet.fast} />
      </Card>
    </>
  );
}
