import type { CivilDate } from "@devotional/almanac";
import type { Nightfall } from "@devotional/practice";
import type { NamedPlace } from "@/lib/place";

export interface Day {
  date: CivilDate;
  nightfall: Nightfall;
  place: NamedPlace | null;
}

/** A time that is not on the phone's clock always says whose it is. */
export const labelTime = (time: string, { place, nightfall }: Day): string =>
  nightfall.isLocal ? time : `${time} ${place?.name ?? "Ṭihrán"} time`;
