import { TEHRAN } from "@devotional/almanac";
import {
  isCalendarYear,
  sheetHtml,
  yearSheet,
} from "@devotional/almanac/calendar";
import { useMutation } from "@tanstack/react-query";
import Printer from "lucide-react-native/icons/printer";
import { useMemo } from "react";
import { NotInCalendar } from "@/components/calendar/NotInCalendar";
import { SheetPreview } from "@/components/calendar/SheetPreview";
import { YearStepper } from "@/components/calendar/YearStepper";
import { PlaceBanner } from "@/components/place/PlaceBanner";
import { Button } from "@/components/ui/button";
import { Screen } from "@/components/ui/screen";
import { usePlace } from "@/hooks/usePlace";
import { useHourCycle } from "@/hooks/useTimeFormat";
import { printHtml } from "@/lib/device/print";
import { notifyFailure } from "@/lib/notify";
import type { ScreenProps } from "@/lib/routes";

interface Props {
  onChangeYear: (year: number) => void;
  year: number;
}

function PrintYear({ year, onChangeYear }: Props) {
  const place = usePlace();
  const hourCycle = useHourCycle();
  const sheet = useMemo(
    () =>
      yearSheet({
        year,
        hourCycle,
        place: place ?? TEHRAN,
        placeName: place?.name ?? "Ṭihrán",
      }),
    [year, hourCycle, place]
  );
  const printing = useMutation({
    mutationFn: () => printHtml(sheetHtml(sheet)),
    onError: (error) => {
      console.warn("Could not print", error);
      notifyFailure("Could not print the calendar. Try again.");
    },
  });

  return (
    <Screen subtitle="Two pages, A4 or Letter" title="Print">
      <YearStepper onChange={onChangeYear} year={year} />
      <Button
        disabled={printing.isPending}
        icon={Printer}
        label="Print this year"
        onPress={() => printing.mutate()}
      />
      <PlaceBanner place={place} />
      <SheetPreview sheet={sheet} />
    </Screen>
  );
}

export function PrintScreen({ route, navigation }: ScreenProps<"Print">) {
  const { year } = route.params;
  return isCalendarYear(year) ? (
    <PrintYear
      onChangeYear={(next) => navigation.setParams({ year: next })}
      year={year}
    />
  ) : (
    <NotInCalendar what="year" />
  );
}
