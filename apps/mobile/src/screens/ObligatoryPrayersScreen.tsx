import { PrayerView } from "@/components/obligatory-prayer/PrayerView";
import { TextSizeControl } from "@/components/scripture/TextSizeControl";
import { Page } from "@/components/ui/page";
import { QueryState } from "@/components/ui/query-state";
import { TopBar } from "@/components/ui/top-bar";
import { useScreenAwake } from "@/hooks/useScreenAwake";
import { usePrayerText } from "@/lib/db/obligatory-prayers";
import { useSettings } from "@/lib/db/settings";

export function ObligatoryPrayersScreen() {
  const query = usePrayerText(useSettings().obligatoryPrayer);
  useScreenAwake();
  return (
    <Page>
      <TopBar actions={<TextSizeControl />} title="Obligatory Prayers" />
      <QueryState query={query} what="the prayer">
        {(text) => <PrayerView text={text} />}
      </QueryState>
    </Page>
  );
}
