import { useIsFocused } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import Info from "lucide-react-native/icons/info";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import { useEffect, useEffectEvent, useState } from "react";
import { View } from "react-native";
import { Banner } from "@/components/ui/banner";
import { CARD } from "@/components/ui/card";
import { Row } from "@/components/ui/row";
import { Segmented } from "@/components/ui/segmented";
import { useSpokenChange } from "@/hooks/useSpokenChange";
import { useSaveSettings } from "@/lib/db/settings";
import type { PlaceSettings } from "@/lib/place";
import { CitySearch } from "./CitySearch";
import { CoordinatesForm } from "./CoordinatesForm";
import { locate } from "./locate";

const WAYS = [
  { value: "city", label: "City" },
  { value: "coordinates", label: "Coordinates" },
] as const;

const FAILURES = {
  refused: "Location is not allowed",
  unavailable: "Your position could not be found",
};

interface Props {
  /** Looks for the device's position at once. */
  locatesAtOnce?: boolean;
  onChosen: () => void;
}

/** The device's position, a city or coordinates; saves whichever is chosen. */
export function PlaceChooser({ locatesAtOnce, onChosen }: Props) {
  const save = useSaveSettings();
  const isFocused = useIsFocused();
  const [way, setWay] = useState<"city" | "coordinates">("city");
  const { mutate, reset, data, isPending } = useMutation({
    mutationFn: () => locate({ ask: true }),
    onSuccess: ({ tag }) => tag !== "found" && setWay("city"),
  });
  const failure = data && data.tag !== "found" ? FAILURES[data.tag] : undefined;
  useSpokenChange(failure);

  const choose = async (place: PlaceSettings) => {
    // Drops a fix that is still on its way, which would overrule this choice.
    reset();
    if (await save(place)) {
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
        caption={
          isPending ? "Finding your position…" : "Follows you as you travel"
        }
        className={CARD}
        disabled={isPending}
        icon={LocateFixed}
        onPress={() => mutate()}
        title="Use my location"
      />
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
