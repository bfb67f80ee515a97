/** The translations are spelt some in the British way and some in the American. */
const VARIANTS = [
  {
    stems:
      "ard|arm|behavi|cand|clam|col|demean|enam|endeav|fav|ferv|flav|harb|hon|hum|lab|neighb|od|ranc|rig|rum|sav|savi|splend|succ|val|vap|vig",
    british: "our",
    american: "or",
    endings: ".*",
  },
  {
    stems: "cent|fib|lust|meag|met|scept|sepulch|somb|theat",
    british: "re",
    american: "er",
    endings: "s?",
  },
  { stems: "defen|offen|preten", british: "ce", american: "se", endings: ".*" },
  {
    stems: "cavi|counse|leve|marve|rave|riva|tranqui|trave",
    british: "ll",
    american: "l",
    endings: "[eio].+",
  },
  {
    stems: "enro|fulfi|insti",
    british: "l",
    american: "ll",
    endings: "s?|ments?",
  },
  { stems: "acknowledg|judg", british: "e", american: "", endings: "ments?" },
  {
    stems: "[a-z]{4,}",
    british: "is",
    american: "iz",
    endings: "e[ds]?|eth|ing|ations?",
  },
].map(({ stems, british, american, endings }) => ({
  british,
  american,
  pattern: new RegExp(
    `^((?:dis|un)?(?:${stems}))(${british}|${american})(${endings})$`
  ),
}));

/** A folded word as the other side of the Atlantic spells it; most come back unchanged. */
export function otherSpelling(word: string): string {
  for (const { pattern, british, american } of VARIANTS) {
    const [, stem, typed, ending] = pattern.exec(word) ?? [];
    if (stem) {
      return `${stem}${typed === british ? american : british}${ending}`;
    }
  }
  return word;
}
