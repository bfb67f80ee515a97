const IRREGULAR = new Map(
  Object.entries({
    art: ["are"],
    canst: ["can"],
    couldst: ["could"],
    didst: ["did"],
    doest: ["do"],
    dost: ["do"],
    doth: ["does"],
    goest: ["go"],
    hadst: ["had"],
    hast: ["have"],
    hath: ["has"],
    o: ["oh"],
    saith: ["says"],
    shalt: ["shall"],
    shouldst: ["should"],
    spake: ["spoke"],
    thee: ["you"],
    thine: ["your", "yours"],
    thou: ["you"],
    thy: ["your"],
    thyself: ["yourself"],
    wast: ["were"],
    wert: ["were"],
    wilt: ["will"],
    wouldst: ["would"],
    ye: ["you"],
  })
);

const ARCHAIC_VERB = /^(.*[aeiouy].*)(eth|est)$/;
const NOT_ARCHAIC =
  /^(?:teeth|(?:con|re|be)?quest|(?:dishon|earn|for|gu|hon|inter|mod|pri|temp)est)$/;
/** "Hateth" is "hates", never "hats". */
const LOST_AN_E = /^[^aeiou]*[aeiou][^aeiouwxy]$/;
const DOUBLED_LETTER = /(.)\1$/;
const FINAL_I = /i$/;

/**
 * How a folded word may be written in today's English; none if it is already.
 * Spelling alone cannot tell which, so some of them are not words.
 */
export function modernForms(word: string): string[] {
  const [, stem, ending] = ARCHAIC_VERB.exec(word) ?? [];
  if (!stem || IRREGULAR.has(word) || NOT_ARCHAIC.test(word)) {
    return IRREGULAR.get(word) ?? [];
  }
  const verbs = LOST_AN_E.test(stem)
    ? []
    : [stem, stem.replace(DOUBLED_LETTER, "$1"), stem.replace(FINAL_I, "y")];
  return [...new Set([`${stem}e`, ...verbs])].map((verb) =>
    ending === "eth" ? `${verb}s` : verb
  );
}
