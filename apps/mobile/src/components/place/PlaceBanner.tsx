import { useNavigation } from "@react-navigation/native";
import Clock from "lucide-react-native/icons/clock";
import MapPin from "lucide-react-native/icons/map-pin";
import { Banner } from "@/components/ui/banner";
import type { NamedPlace } from "@/lib/place";
import { OldPlaceNotice } from "./OldPlaceNotice";

/** Shows wherever the times shown may not be the user's own. */
export function PlaceBanner({ place }: { place: NamedPlace | null }) {
  const navigation = useNavigation();
  if (!place) {
    return (
      <Banner
        icon={MapPin}
        message="Set your place to see your own sunset."
        onPress={() => navigation.navigate("Place")}
        title="Times are shown for Ṭihrán"
      />
    );
  }
  if (place.isOld) {
    return <OldPlaceNotice place={place} />;
  }
  return place.followsClockChanges ? null : (
    <Banner
      icon={Clock}
      message={`This device lacks its time zone, so times use UTC${place.zone} all year.`}
      title={`Summer time is not known for ${place.name}`}
    />
  );
}
