import { useIsFocused } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useSetAtom } from "jotai";
import Info from "lucide-react-native/icons/info";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import { useEffect, useEffectEvent, useState } from "react";
import { View } from "react-native";
import { Banner } from "@/components/ui/banner";
import { CARD } from "@/components/ui/card";
import { Row } from "@/components/ui/row";
import { Segmented } from "@/components/ui/segmented";
import { Text } from "@/components/ui/text";
import { useSpokenChange } from "@/hooks/useSpokenChange";
import { settingsForFix } from "@/hooks/useUpdatePosition";
import { useSaveSettings } from "@/lib/db/settings";
import { now } from "@/lib/device/clock";
import { readPosition } from "@/lib/device/position";
import type { PlaceSettings } from "@/lib/place";
import { positionStatusAtom } from "@/lib/store/position";
import { CitySearch } from "./CitySearch";
import { CoordinatesForm } from "./CoordinatesForm";
import { FAILURES, LOCATING, OFFLINE_HINT } from "./position-words";

const WAYS = [
  { value: "city", label: "City" },
  { value: "coordinates", label: "Coordinates" },
] as const;

async function locate() {
  const position = await readPosition({ ask: true });
  return position.tag === "found"
    ? { tag: position.tag, place: await settingsForFix(position) }
    : position;
}

interface Props {
  /** Looks for the device's position at once. */
  locatesAtOnce?: boolean;
  onChosen: () => void;
}

/** The device's position, a city or coordinates; saves whichever is chosen. */
export function PlaceChooser({ locatesAtOnce, onChosen }: Props) {
  const save = useSaveSettings();
  const setPositionStatus = useSetAtom(positionStatusAtom);
  const isFocused = useIsFocused();
  const [way, setWay] = useState<"city" | "coordinates">("city");
  const { mutate, reset, data, isPending } = useMutation({
    mutationFn: locate,
    onSuccess: ({ tag }) => tag !== "found" && setWay("city"),
  });
  const failure = data && data.tag !== "found" ? FAILURES[data.tag] : undefined;
  useSpokenChange(failure);

  const choose = async (place: PlaceSettings) => {
    // Drops a fix that is still on its way, which would overrule this choice.
    reset();
    if (await save(place)) {
      setPositionStatus(
        place.locationMode === "device"
          ? { tag: "located", at: now().getTime() }
          : { tag: "checking" }
      );
      onChosen();
    }
  };
  const chooseFix = useEffectEvent(choose);

  useEffect(() => {
    if (locatesAtOnce) {
      mutate();
    }
  }, [locatesAtOnce, mutate]);

  useEffect(() => {
    if (data?.tag === "found" && isFocused) {
      chooseFix(data.place);
    }
  }, [data, isFocused]);

  return (
    <View className="gap-3">
      <Row
        aria-busy={isPending}
        caption={isPending ? LOCATING : "Follows you as you travel"}
        className={CARD}
        disabled={isPending}
        icon={LocateFixed}
        onPress={() => mutate()}
        title="Use my location"
      />
      {isPending ? (
        <Text className="px-1" variant="caption">
          {OFFLINE_HINT}
        </Text>
      ) : null}
      {failure ? (
        <View aria-live="polite" role="alert">
          <Banner
            accent="dawn"
            icon={Info}
            message="Choose your place below instead. It works just as well."
            title={failure}
          />
        </View>
      ) : null}
      <Segmented
        label="Or choose by"
        onChange={setWay}
        options={WAYS}
        value={way}
      />
      {way === "city" ? (
        <CitySearch onChoose={choose} />
      ) : (
        <CoordinatesForm onChoose={choose} />
      )}
    </View>
  );
}
