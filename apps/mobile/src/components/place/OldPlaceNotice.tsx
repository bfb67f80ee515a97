import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useAtomValue, useSetAtom } from "jotai";
import { useUpdatePosition } from "@/hooks/useUpdatePosition";
import { now } from "@/lib/device/clock";
import type { NamedPlace } from "@/lib/place";
import { positionStatusAtom } from "@/lib/store/position";
import { PlaceQuestion } from "./PlaceQuestion";
import { FAILURES, LOCATING, OFFLINE_HINT } from "./position-words";

function Question({ name }: { name: string }) {
  const navigation = useNavigation();
  const setStatus = useSetAtom(positionStatusAtom);
  const updatePosition = useUpdatePosition();
  const {
    mutate,
    data: failure,
    isPending,
  } = useMutation({ mutationFn: () => updatePosition() });
  const reason = failure
    ? FAILURES[failure]
    : "Your position could not be updated";
  return (
    <PlaceQuestion
      action={
        failure
          ? {
              label: "Change place",
              onPress: () => navigation.navigate("Place"),
            }
          : { label: "Update", onPress: () => mutate(), disabled: isPending }
      }
      confirmLabel="Still here"
      message={
        isPending
          ? `${LOCATING} ${OFFLINE_HINT}`
          : `${reason}, so times and directions may be out of date.`
      }
      onConfirm={() => setStatus({ tag: "confirmed", at: now().getTime() })}
      title={`Still in ${name}?`}
    />
  );
}

/** Shows once a device position has failed to refresh, until the user confirms or updates it. */
export function OldPlaceNotice({ place }: { place: NamedPlace }) {
  const { tag } = useAtomValue(positionStatusAtom);
  return place.isOld && tag === "old" ? <Question name={place.name} /> : null;
}
