import type { City } from "@devotional/library";
import { useAtomValue } from "jotai";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import { memo, useState } from "react";
import { Group } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { QueryState } from "@/components/ui/query-state";
import { Row } from "@/components/ui/row";
import { SearchField } from "@/components/ui/search-field";
import { useCitySearch } from "@/lib/db/cities";
import { type PlaceSettings, settingsFor } from "@/lib/place";
import { zoneAtom } from "@/lib/store/moment";

interface Props {
  onChoose: (place: PlaceSettings) => void;
}

interface ListProps extends Props {
  areSuggestions: boolean;
  cities: City[];
}

// Memoised, so that a keystroke does not redraw the list that it is about to replace.
const CityList = memo(({ areSuggestions, cities, onChoose }: ListProps) =>
  cities.length === 0 ? (
    <EmptyState
      icon={MapPinOff}
      message="The list holds places of 1,000 people or more. Try a larger town nearby, or enter coordinates."
      title="No such city"
    />
  ) : (
    <Group title={areSuggestions ? "Suggestions" : undefined}>
      {cities.map((city) => (
        <Row
          caption={city.detail}
          key={city.id}
          onPress={() => onChoose(settingsFor("manual", city))}
          title={city.name}
          trailing={null}
        />
      ))}
    </Group>
  )
);

export function CitySearch({ onChoose }: Props) {
  const [text, setText] = useState("");
  const zone = useAtomValue(zoneAtom);
  const query = useCitySearch(text, zone);
  return (
    <>
      <SearchField label="Search cities" onChangeText={setText} value={text} />
      <QueryState query={query} what="the city list">
        {(found) => <CityList {...found} onChoose={onChoose} />}
      </QueryState>
    </>
  );
}
