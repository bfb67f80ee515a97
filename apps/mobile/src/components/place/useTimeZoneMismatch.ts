import { clockIn } from "@devotional/almanac";
import { atom, useAtom } from "jotai";
import { useMoment } from "@/hooks/useMoment";
import type { NamedPlace } from "@/lib/place";

/** The mismatch that the user has dismissed, until the app is next started. */
const dismissedAtom = atom<string | null>(null);

const SUMMER_TIME_MINUTES = 60;

/** A phone on another clock than the place suggests that the user has travelled. */
export function useTimeZoneMismatch(place: NamedPlace) {
  const { instant, utcOffsetMinutes } = useMoment();
  const [dismissed, setDismissed] = useAtom(dismissedAtom);
  const apart = Math.abs(
    clockIn({ instant, zone: place.zone }).utcOffsetMinutes - utcOffsetMinutes
  );
  const allowed = place.followsClockChanges ? 0 : SUMMER_TIME_MINUTES;
  const disagreement = `${place.zone} ${utcOffsetMinutes}`;
  return {
    mayHaveTravelled: apart > allowed && dismissed !== disagreement,
    dismiss: () => setDismissed(disagreement),
  };
}
