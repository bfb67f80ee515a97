export const OCCASIONS = ["morning", "evening"] as const;
export const LOCATION_MODES = ["none", "device", "manual"] as const;
export const THEMES = ["system", "light", "dark"] as const;
export const MARK_KINDS = ["highlight", "note", "bookmark"] as const;
export const MARK_COLOURS = ["yellow", "green", "blue", "rose"] as const;
export const OBLIGATORY_PRAYERS = ["short", "medium", "long"] as const;

export const TEXT_SIZE_RANGE = { min: 16, max: 28 } as const;
/** Counted in code points, as SQLite's length() counts. */
export const MAX_ENTRY_LENGTH = 20_000;

export type Occasion = (typeof OCCASIONS)[number];
