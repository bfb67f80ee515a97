import { compassPointOf, type Way, wholeBearing } from "@devotional/qiblih";
import { useNavigation } from "@react-navigation/native";
import MapPin from "lucide-react-native/icons/map-pin";
import { View } from "react-native";
import { Group } from "@/components/ui/card";
import { Row } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import type { NamedPlace } from "@/lib/place";
import { formatDistance } from "./distance";

const CLOSE_BY =
  "This near to Bahjí, the bearing depends on just where you stand. Enter your exact coordinates to be sure of it.";

function Figures({
  bearing,
  distanceKm,
}: {
  bearing: number;
  distanceKm: number;
}) {
  const { km, miles } = formatDistance(distanceKm);
  const point = compassPointOf(bearing);
  return (
    <View className="flex-row flex-wrap items-center gap-x-6 gap-y-2 px-4 py-3">
      <View>
        <Text variant="figure">{wholeBearing(bearing)}°</Text>
        <Text variant="caption">from true north</Text>
      </View>
      <View className="grow basis-36">
        <Text variant="strong">
          {point.charAt(0).toUpperCase() + point.slice(1)}
        </Text>
        <Text>{miles ?? km} to Bahjí</Text>
        {miles ? <Text variant="caption">{km}</Text> : null}
      </View>
    </View>
  );
}

/** The bearing and distance, and the place that they are reckoned from. */
export function BearingCard({ way, place }: { way: Way; place: NamedPlace }) {
  const navigation = useNavigation();
  const hasBearing = way.kind === "bearing";
  return (
    <Group note={hasBearing && way.isCloseBy ? CLOSE_BY : undefined}>
      {hasBearing ? <Figures {...way} /> : null}
      <Row
        icon={MapPin}
        onPress={() => navigation.navigate("Place")}
        title={`From ${place.name}`}
        trailing={
          <Text tone="action" variant="strong">
            Change
          </Text>
        }
      />
    </Group>
  );
}
