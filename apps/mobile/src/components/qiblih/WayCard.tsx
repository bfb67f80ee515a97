import { compassPointOf, type Way, wholeBearing } from "@devotional/qiblih";
import { useNavigation } from "@react-navigation/native";
import MapPin from "lucide-react-native/icons/map-pin";
import { View } from "react-native";
import { Group } from "@/components/ui/card";
import { Row } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import type { NamedPlace } from "@/lib/place";
import { formatDistance } from "@/lib/qiblih/distance";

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
  return (
    <View className="flex-row flex-wrap items-center gap-x-4 px-4 py-3">
      <Text variant="figure">{wholeBearing(bearing)}°</Text>
      <View className="grow basis-36">
        <Text variant="caption">
          from true north, {compassPointOf(bearing)}
        </Text>
        <Text variant="strong">{miles ?? km} to Bahjí</Text>
        {miles ? <Text variant="caption">{km}</Text> : null}
      </View>
    </View>
  );
}

/** The bearing and distance, and the place that they are reckoned from. */
export function WayCard({ way, place }: { way: Way; place: NamedPlace }) {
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
