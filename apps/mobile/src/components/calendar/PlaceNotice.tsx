import { useNavigation } from "@react-navigation/native";
import Clock from "lucide-react-native/icons/clock";
import MapPin from "lucide-react-native/icons/map-pin";
import { Banner } from "@/components/ui/banner";
import type { NamedPlace } from "@/lib/place";

/** Speaks up wherever the times shown may not be those on the user's own clock. */
export function PlaceNotice({ place }: { place: NamedPlace | null }) {
  const navigation = useNavigation();
  if (!place) {
    return (
      <Banner
        icon={MapPin}
        message="Set a location to see your own sunrise and sunset."
        onPress={() => navigation.navigate("Place")}
        title="Times are shown for Ṭihrán"
      />
    );
  }
  return place.followsClockChanges ? null : (
    <Banner
      icon={Clock}
      message={`This phone does not know when the clocks change in ${place.name}.`}
      title={`Times are in UTC${place.zone} all year`}
    />
  );
}
