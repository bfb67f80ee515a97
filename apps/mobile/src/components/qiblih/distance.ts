import { getLocales } from "expo-localization";

const KM_PER_MILE = 1.609_344;
/** A browser reports no measurement system, only a region. */
const MILE_REGIONS = ["GB", "LR", "MM", "US"];

// The app's words are English, so its digits are grouped in the English way.
const written = (amount: number) =>
  amount.toLocaleString("en-US", {
    maximumFractionDigits: amount < 10 ? 1 : 0,
  });

/** The distance in kilometres, and in miles too where people reckon in them. */
export function formatDistance(distanceKm: number): {
  km: string;
  miles: string | null;
} {
  const [{ measurementSystem, regionCode }] = getLocales();
  const usesMiles = measurementSystem
    ? measurementSystem !== "metric"
    : MILE_REGIONS.includes(regionCode ?? "");
  const miles = written(distanceKm / KM_PER_MILE);
  return {
    km: `${written(distanceKm)} km`,
    miles: usesMiles ? `${miles} ${miles === "1" ? "mile" : "miles"}` : null,
  };
}
