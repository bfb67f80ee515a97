import {
  nearestCities,
  type Point,
  placeNameAt,
  searchCities,
  suggestCities,
} from "@devotional/library";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { content } from "./content";

/** With nothing typed, the largest cities in the zone. */
export const useCitySearch = (text: string, zone: string) =>
  useQuery({
    queryKey: ["cities", text, zone],
    queryFn: async () =>
      text.trim() === ""
        ? { areSuggestions: true, cities: await suggestCities(content, zone) }
        : { areSuggestions: false, cities: await searchCities(content, text) },
    placeholderData: keepPreviousData,
  });

/** Null also if the library will not open: a place works without a name. */
export const findPlaceName = (point: Point) =>
  placeNameAt(content, point).catch(() => null);

/** Enough to meet the zone on the other side of a border. */
const NEARBY_COUNT = 6;

export const findNearbyCities = (point: Point) =>
  nearestCities(content, point, NEARBY_COUNT).catch(() => []);
