import type { Settings } from "@devotional/storage";
import { useNavigation } from "@react-navigation/native";
import { Group } from "@/components/ui/card";
import { Row } from "@/components/ui/row";
import { SelectRow } from "@/components/ui/select-row";
import { usePlace } from "@/hooks/usePlace";
import { useSaveSettings } from "@/lib/db/settings";
import { formatCoordinates, NO_PLACE } from "@/lib/place";

const MODES = [
  { value: "none", label: "Not set" },
  { value: "device", label: "This device" },
  { value: "manual", label: "Chosen place" },
] as const;

export function PlaceSettings() {
  const navigation = useNavigation();
  const place = usePlace();
  const save = useSaveSettings();

  const changeMode = (mode: Settings["locationMode"]) =>
    mode === "none"
      ? save(NO_PLACE)
      : navigation.navigate("Place", { locate: mode === "device" });

  return (
    <Group title="Place">
      <SelectRow
        onChange={changeMode}
        options={MODES}
        title="Location"
        value={place?.mode ?? "none"}
      />
      <Row
        caption={
          place
            ? `${formatCoordinates(place)} · ${place.zone.replaceAll("_", " ")}`
            : "Until then, times are Ṭihrán’s"
        }
        onPress={() => navigation.navigate("Place")}
        title={place?.name ?? "Choose a place"}
      />
    </Group>
  );
}
