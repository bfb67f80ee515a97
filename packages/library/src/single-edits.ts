export const ALPHABET = [..."abcdefghijklmnopqrstuvwxyz"];

export const splitsOf = (word: string) =>
  Array.from({ length: word.length + 1 }, (_, at): [string, string] => [
    word.slice(0, at),
    word.slice(at),
  ]);

/** The word with two letters swapped, one put back, or a doubled one made single. */
export const likelyEditsOf = (word: string): string[] =>
  splitsOf(word).flatMap(([head, tail]) => [
    head + tail.charAt(1) + tail.charAt(0) + tail.slice(2),
    ...ALPHABET.map((letter) => head + letter + tail),
    ...(head.at(-1) === tail[0] ? [head + tail.slice(1)] : []),
  ]);

/** The word with a stray letter taken out or changed. */
export const strayEditsOf = (word: string): string[] =>
  splitsOf(word).flatMap(([head, tail]) =>
    ["", ...ALPHABET].map((letter) => head + letter + tail.slice(1))
  );

/** Every text that is one typo away from the word. */
export const singleEditsOf = (word: string): string[] => [
  ...new Set([...likelyEditsOf(word), ...strayEditsOf(word)]),
];
