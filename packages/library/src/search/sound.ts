const SAME_SOUNDS: [RegExp, string][] = [
  [/[aeiouy]+(?:h$)?/g, "a"],
  [/ck|q/g, "k"],
  [/ph/g, "f"],
  [/w/g, "v"],
  [/(.)\1+/g, "$1"],
];

/** A key that a folded word shares with its spellings by ear: "tahereh" with "tahirih". */
export const soundOf = (word: string): string =>
  SAME_SOUNDS.reduce((key, [sounds, one]) => key.replace(sounds, one), word);
