import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useUpdatePosition } from "@/hooks/useUpdatePosition";
import type { NamedPlace } from "@/lib/place";
import { OldPlaceNotice } from "./OldPlaceNotice";
import { PlaceQuestion } from "./PlaceQuestion";
import { useTimeZoneMismatch } from "./useTimeZoneMismatch";

/** Checks the place before a bearing is given from it, and asks if it is old or on another clock. */
export function TravelQuestion({ place }: { place: NamedPlace }) {
  const navigation = useNavigation();
  const updatePosition = useUpdatePosition();
  const { mayHaveTravelled, dismiss } = useTimeZoneMismatch(place);

  useEffect(() => {
    updatePosition({ ask: false });
  }, [updatePosition]);

  if (place.isOld || !mayHaveTravelled) {
    return <OldPlaceNotice place={place} />;
  }
  return (
    <PlaceQuestion
      action={{
        label: "Change place",
        onPress: () => navigation.navigate("Place"),
      }}
      confirmLabel="I am still there"
      message={`This device’s clock is not on ${place.name} time. The direction below is right only from there.`}
      onConfirm={dismiss}
      title="Have you travelled?"
    />
  );
}
