export interface Coordinates {
  lat: number;
  lon: number;
}

export function assertOnEarth({ lat, lon }: Coordinates) {
  if (!(Math.abs(lat) <= 90 && Number.isFinite(lon))) {
    throw new RangeError(`${lat}, ${lon} is not a latitude and longitude.`);
  }
}
