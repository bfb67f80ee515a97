import { wakingDate } from "@devotional/practice";
import { useDeferredValue } from "react";
import { PassageCard } from "@/components/devotion/PassageCard";
import { PlaceBanner } from "@/components/place/PlaceBanner";
import { DayBanners } from "@/components/today/DayBanners";
import { PastDays } from "@/components/today/PastDays";
import { PrayerRows } from "@/components/today/PrayerRows";
import { SkyPage } from "@/components/today/SkyPage";
import { TodaysDevotions } from "@/components/today/TodaysDevotions";
import { useDay } from "@/components/today/useDay";
import { YesterdayOffer } from "@/components/today/YesterdayOffer";
import { useHasLargeText } from "@/hooks/useHasLargeText";
import { passageOn } from "@/lib/db/day-plan";
import { useRecentDevotions } from "@/lib/db/devotions";

export function TodayScreen() {
  const day = useDay();
  const { moment, place } = day;
  // Read outside the keyed page, so that it holds its data while a new date loads.
  const logs = useRecentDevotions();
  // Large banners would push the due devotion screens down.
  const hasLargeText = useHasLargeText();
  // What lies below the passage need not delay the first paint.
  const isPainted = useDeferredValue<boolean>(true, false);
  return (
    // The key opens each new date, and each morning after a late night, at the top.
    <SkyPage day={day} key={`${moment.date} ${wakingDate(moment)}`}>
      {hasLargeText ? null : <DayBanners day={day} />}
      <TodaysDevotions logs={logs} moment={moment} />
      {hasLargeText ? <DayBanners day={day} /> : null}
      <YesterdayOffer logs={logs} moment={moment} />
      <PassageCard piece={passageOn(moment.date)} />
      <PlaceBanner place={place} />
      {isPainted ? (
        <>
          <PrayerRows />
          <PastDays today={moment.date} />
        </>
      ) : null}
    </SkyPage>
  );
}
