import { type HolyDayId, holyDaysOf } from "@devotional/almanac";

export const ROLES = ["passage", "quote", "reading", "prayer"] as const;
export type Role = (typeof ROLES)[number];

export const OCCASIONS = ["morning", "evening"] as const;
export type Occasion = (typeof OCCASIONS)[number];

/** Each theme, and the words in which a devotion's card names it. */
export const THEME_TITLES = {
  praise: "Praise of God",
  revelation: "The Day of God",
  beauty: "Nearness to God",
  love: "Love",
  light: "Light and guidance",
  mercy: "Mercy and grace",
  forgiveness: "Forgiveness",
  word: "The Word of God",
  remembrance: "Remembrance of God",
  virtue: "Character and deeds",
  names: "The signs of God",
  power: "The power of God",
  trust: "Trust in God",
  obedience: "Walking in His ways",
  knowledge: "Knowledge",
  search: "The search for truth",
  speech: "Speech and teaching",
  nobility: "The soul’s nobility",
  detachment: "Detachment",
  unity: "Unity",
  service: "Service",
  justice: "Justice",
  steadfastness: "Steadfastness",
  tests: "Tests and patience",
  protection: "Refuge in God",
  eternity: "Eternal life",
};
export type Theme = keyof typeof THEME_TITLES;
export const THEMES = Object.keys(THEME_TITLES) as Theme[];

/** Seasons of several days, which share their texts. */
export const PERIODS = ["ayyam-i-ha", "fast", "ridvan"] as const;

export type Season =
  | (typeof PERIODS)[number]
  | HolyDayId
  | `${"ayyam-i-ha" | "fast" | "feast"}-${number}`;

export const isPeriod = (season: Season) =>
  PERIODS.some((period) => period === season);

const upTo = (last: number) =>
  Array.from({ length: last }, (_, index) => index + 1);

/** Every year has the same eleven. */
export const HOLY_DAYS = holyDaysOf(183);

/** `fast-3` is the Fast's third day, and `feast-3` the third month's Feast. */
export const SEASONS: Season[] = [
  ...PERIODS,
  ...HOLY_DAYS.map(({ id }) => id),
  ...upTo(5).map((day) => `ayyam-i-ha-${day}` as const),
  ...upTo(19).flatMap((n) => [`fast-${n}`, `feast-${n}`] as const),
];
