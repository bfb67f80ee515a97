import { REMINDER_KINDS } from "../kinds";

export const CHICAGO = {
  name: "Chicago",
  lat: 41.85,
  lon: -87.65,
  zone: "America/Chicago",
};
const EVERY_SETTING: string[] = REMINDER_KINDS.map(({ setting }) => setting);

/** 09:00 on Wednesday 6 January 2027 in Chicago. `on` names the settings that are on. */
export const contextOf = ({
  on = EVERY_SETTING,
  at = "2027-01-06T15:00Z",
  times = {},
  ...changes
} = {}) => ({
  now: new Date(at),
  zone: CHICAGO.zone,
  place: CHICAGO,
  hourCycle: 24,
  logs: [],
  settings: {
    morningTime: "06:00",
    eveningTime: "20:00",
    ...times,
    ...Object.fromEntries(
      EVERY_SETTING.map((setting) => [setting, on.includes(setting)])
    ),
  },
  ...changes,
});
