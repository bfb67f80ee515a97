import { findNearestCity } from "@/lib/db/cities";
import { readMoment } from "@/lib/device/clock";
import { type PositionResult, readPosition } from "@/lib/device/position";
import { type PlaceSettings, settingsFor } from "@/lib/place";

/** Beyond this a city's name would mislead, and the coordinates are shown. */
const NEARBY_KM = 50;

type Located =
  | { tag: "found"; place: PlaceSettings }
  | Exclude<PositionResult, { tag: "found" }>;

/** The device's position as settings: named from the bundled list, on the phone's clock. */
export async function locate(options: { ask: boolean }): Promise<Located> {
  const position = await readPosition(options);
  if (position.tag !== "found") {
    return position;
  }
  const city = await findNearestCity(position);
  const name = city && city.distanceKm <= NEARBY_KM ? city.name : null;
  return {
    tag: "found",
    place: settingsFor("device", { ...position, ...readMoment(), name }),
  };
}
