import { gregorianYearsOf, isCalendarYear } from "@devotional/almanac/calendar";
import { Stepper } from "./Stepper";

interface Props {
  onChange: (year: number) => void;
  year: number;
}

export function YearStepper({ year, onChange }: Props) {
  return (
    <Stepper
      canStep={(step) => isCalendarYear(year + step)}
      caption={gregorianYearsOf(year)}
      onStep={(step) => onChange(year + step)}
      title={`${year} B.E.`}
      unit="year"
    />
  );
}
