export const BAHAULLAH = "Bahá’u’lláh";
export const THE_BAB = "The Báb";
export const ABDUL_BAHA = "‘Abdu’l‑Bahá";
export const SHOGHI_EFFENDI = "Shoghi Effendi";
export const HOUSE_OF_JUSTICE = "The Universal House of Justice";
export const ON_BEHALF_OF_THE_HOUSE =
  "On behalf of the Universal House of Justice";
/** Unsigned prefaces and annotations. Every paragraph of theirs is a note. */
export const EDITORS = "The editors";
