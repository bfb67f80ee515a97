export { CITIES_SCHEMA, type City, nameToken, suggestCities } from "./cities";
export * from "./coordinates";
export * from "./nearby";
export * from "./search-cities";
export { kilometresBetween, type Point, toVector } from "./sphere";
