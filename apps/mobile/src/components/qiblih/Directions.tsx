import { isTooWeak, type Way, wayFrom } from "@devotional/qiblih";
import Earth from "lucide-react-native/icons/earth";
import Magnet from "lucide-react-native/icons/magnet";
import MapPin from "lucide-react-native/icons/map-pin";
import { useTimeZoneMismatch } from "@/components/place/useTimeZoneMismatch";
import type { NamedPlace } from "@/lib/place";
import { DOUBTS, NO_BEARING } from "./advice";
import { BearingCard } from "./BearingCard";
import { Checks } from "./Checks";
import { LiveCompass } from "./LiveCompass";
import { NoNeedle } from "./NoNeedle";
import { useFieldAndSky } from "./useFieldAndSky";
import { WhyThisWay } from "./WhyThisWay";

function Bearing({
  place,
  way,
}: {
  place: NamedPlace;
  way: Way & { kind: "bearing" };
}) {
  const { bearing } = way;
  const { mayHaveTravelled } = useTimeZoneMismatch(place);
  const isConfirmed = !(place.isOld || mayHaveTravelled);
  const { field, sky } = useFieldAndSky({ ...place, bearing, isConfirmed });
  return (
    <>
      {isTooWeak(field) ? (
        <NoNeedle icon={Magnet} {...DOUBTS["weak-field"]} />
      ) : (
        <LiveCompass
          bearing={bearing}
          field={field}
          sky={sky}
          unconfirmedPlace={isConfirmed ? null : place.name}
        />
      )}
      <BearingCard place={place} way={way} />
      <Checks bearing={bearing} field={field} sky={sky} />
      <WhyThisWay bearing={bearing} place={place} />
    </>
  );
}

/** The compass, bearing and checks for a place, or why it has none. */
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
      <BearingCard place={place} way={way} />
    </>
  );
}
