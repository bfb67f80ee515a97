import type { HolyDayId } from "@devotional/almanac";

export const ROLES = ["passage", "quote", "reading", "prayer"] as const;
export type Role = (typeof ROLES)[number];

export const OCCASIONS = ["morning", "evening"] as const;
export type Occasion = (typeof OCCASIONS)[number];

export const THEMES = [
  "praise", // God's glory and transcendence; thanksgiving
  "revelation", // this Day, the Manifestations, glad tidings
  "beauty", // the Beloved's beauty; longing, nearness and reunion
  "love", // God's love for us and ours for Him
  "light", // illumination, guidance, radiance of heart
  "mercy", // grace, bounty, compassion
  "forgiveness", // repentance and pardon
  "word", // the Word of God and its power
  "remembrance", // prayer, meditation, worship
  "virtue", // character, purity, deeds, growth
  "names", // God's names, and His signs in creation
  "power", // God's might and sovereignty; strength from Him
  "trust", // His will; reliance and contentment
  "obedience", // His laws and commandments
  "knowledge", // knowing God; wisdom and learning
  "search", // the seeker; asking, reflecting, seeing for oneself
  "speech", // teaching the Cause; a truthful and kindly tongue
  "nobility", // the station and honour of the human soul
  "detachment", // from the world, wealth and self; humility
  "unity", // fellowship, kindness, peace, one human family
  "service", // to the Cause and to others; generosity
  "justice", // fairness, trustworthiness
  "steadfastness", // firmness, faithfulness, courage, the Covenant
  "tests", // hardship, patience, comfort
  "protection", // refuge, help and healing
  "eternity", // the soul's life, the worlds of God, His Kingdom
] as const;
export type Theme = (typeof THEMES)[number];

const HOLY_DAYS: HolyDayId[] = [
  "naw-ruz",
  "ridvan-first",
  "ridvan-ninth",
  "ridvan-twelfth",
  "declaration-of-the-bab",
  "ascension-of-bahaullah",
  "martyrdom-of-the-bab",
  "birth-of-the-bab",
  "birth-of-bahaullah",
  "day-of-the-covenant",
  "ascension-of-abdul-baha",
];

export const SEASONS = [
  "ayyam-i-ha",
  "ayyam-i-ha-first-day",
  "fast",
  "fast-first-day",
  "ridvan",
  ...HOLY_DAYS,
] as const;
export type Season = (typeof SEASONS)[number];
