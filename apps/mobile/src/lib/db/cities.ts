import { nearestCity, searchCities, suggestCities } from "@devotional/library";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { content } from "./content";

/** With nothing typed, the largest cities on the zone's clock. */
export const useCitySearch = (text: string, zone: string) =>
  useQuery({
    queryKey: ["cities", text, zone],
    queryFn: async () =>
      text.trim() === ""
        ? { areSuggestions: true, cities: await suggestCities(content, zone) }
        : { areSuggestions: false, cities: await searchCities(content, text) },
    placeholderData: keepPreviousData,
  });

/** Null if the library will not open: a place works without a name. */
export const findNearestCity = (point: { lat: number; lon: number }) =>
  nearestCity(content, point).catch(() => null);
