import { isTooWeak, type Way, wayFrom } from "@devotional/qiblih";
import { useNavigation } from "@react-navigation/native";
import BookOpen from "lucide-react-native/icons/book-open";
import Earth from "lucide-react-native/icons/earth";
import Magnet from "lucide-react-native/icons/magnet";
import MapPin from "lucide-react-native/icons/map-pin";
import { CARD } from "@/components/ui/card";
import { Row } from "@/components/ui/row";
import type { NamedPlace } from "@/lib/place";
import { Checks } from "./Checks";
import { LiveCompass } from "./LiveCompass";
import { NoNeedle } from "./NoNeedle";
import { useSurroundings } from "./useSurroundings";
import { WayCard } from "./WayCard";
import { WhyThisWay } from "./WhyThisWay";
import { DOUBTS, NO_BEARING } from "./words";

export function PrayersRow() {
  const navigation = useNavigation();
  return (
    <Row
      caption="Short, medium and long"
      className={CARD}
      icon={BookOpen}
      onPress={() => navigation.navigate("ObligatoryPrayers")}
      title="Obligatory Prayers"
    />
  );
}

function Bearing({
  place,
  way,
}: {
  place: NamedPlace;
  way: Way & { kind: "bearing" };
}) {
  const { bearing } = way;
  const { field, sun } = useSurroundings({ ...place, bearing });
  return (
    <>
      {isTooWeak(field) ? (
        <NoNeedle icon={Magnet} {...DOUBTS["weak-field"]} />
      ) : (
        <LiveCompass bearing={bearing} field={field} sun={sun} />
      )}
      <WayCard place={place} way={way} />
      <PrayersRow />
      <Checks bearing={bearing} field={field} sun={sun} />
      <WhyThisWay bearing={bearing} place={place} />
    </>
  );
}

/** All that can honestly be said about the way to Bahjí from a place. */
export function Directions({ place }: { place: NamedPlace }) {
  const way = wayFrom(place);
  if (way.kind === "bearing") {
    return <Bearing place={place} way={way} />;
  }
  return (
    <>
      <NoNeedle
        icon={way.kind === "antipode" ? Earth : MapPin}
        {...NO_BEARING[way.kind]}
      />
      <WayCard place={place} way={way} />
      <PrayersRow />
    </>
  );
}
