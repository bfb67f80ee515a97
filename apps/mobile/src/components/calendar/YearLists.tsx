import {
  AYYAM_I_HA,
  type BadiMonth,
  formatBadiDay,
  formatCivil,
  holyDaysOf,
  MONTH_OF_FASTING,
  toBadi,
} from "@devotional/almanac";
import {
  calendarMonth,
  cautionFor,
  formatSpan,
} from "@devotional/almanac/calendar";
import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { Group } from "@/components/ui/card";
import { Row } from "@/components/ui/row";

const SEASONS = [
  { title: "Ayyám-i-Há", month: AYYAM_I_HA },
  { title: "The Fast", month: MONTH_OF_FASTING },
];

interface Props {
  onShowMonth: (month: BadiMonth) => void;
  year: number;
}

/** Memoised, so that changing month draws only the grid. */
export const YearLists = memo(({ year, onShowMonth }: Props) => {
  const navigation = useNavigation();
  return (
    <>
      <Group>
        {SEASONS.map(({ title, month }) => (
          <Row
            accessibilityHint="Shows these days in the grid above"
            caption={formatSpan(calendarMonth({ year, month }))}
            key={title}
            onPress={() => onShowMonth({ year, month })}
            title={title}
          />
        ))}
      </Group>
      <Group
        note={
          cautionFor(year) ??
          "Each day begins at sunset on the evening before its date."
        }
        title={`Holy Days of ${year} B.E.`}
      >
        {holyDaysOf(year).map(({ id, name, date }) => (
          <Row
            caption={`${formatCivil(date)} · ${formatBadiDay(toBadi(date))}`}
            key={id}
            onPress={() => navigation.navigate("Day", { date })}
            title={name}
          />
        ))}
      </Group>
    </>
  );
});
