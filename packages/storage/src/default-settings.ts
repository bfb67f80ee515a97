import type { Settings } from "./settings";

// Apart from the queries, so that the first screen can use it without loading Drizzle.
export const DEFAULT_SETTINGS: Settings = {
  locationMode: "none",
  lat: null,
  lon: null,
  tz: null,
  placeName: null,
  placeUtcOffsetMinutes: null,
  morningTime: "06:00",
  eveningTime: "20:00",
  remindHolyDays: false,
  remindFeasts: false,
  remindMorning: false,
  remindEvening: false,
  journalLock: false,
  theme: "system",
  textSize: 18,
  onboarded: false,
  lastBackupAt: null,
};
