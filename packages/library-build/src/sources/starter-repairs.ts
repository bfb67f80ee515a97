/** Sections that the package breaks off, or prints with a word lost or changed. */
export const LEFT_OUT_OF_STARTER = [
  "hidden-words.persian-64",
  "hidden-words.persian-77",
  "gleanings.18",
  "gleanings.67",
  "gleanings.97",
  "gleanings.129",
];

/** Runs of the package's paragraphs that the publisher prints as one. */
const JOINS: Record<string, string> = {
  "gleanings.93": "5-6",
  "prayers-meditations.167": "3-6 7-12 13-15",
  "prayers-meditations.182": "7-8 10-11 15-25",
  "prayers-meditations.183":
    "3-5 7-8 12-13 15-19 22-23 24-25 27-28 34-36 40-42 44-45",
};

/** The one joined run whose lines stay lines. */
const SIX_VERSES = "prayers-meditations.167 7-12";

/** Paragraphs of the package that the publisher prints as two: the words in the first. */
const SPLITS: Record<string, number> = {
  "gleanings.160.4": 58,
  "prayers-meditations.30.2": 76,
};

function join(sectionId: string, texts: string[]) {
  const joined = [...texts];
  for (const run of JOINS[sectionId]?.split(" ").toReversed() ?? []) {
    const [first = 0, last = 0] = run.split("-").map(Number);
    const lines = joined.slice(first - 1, last);
    joined.splice(
      first - 1,
      lines.length,
      `${sectionId} ${run}` === SIX_VERSES
        ? lines.join("\n")
        : lines.join(" ").replaceAll("— ", "—")
    );
  }
  return joined;
}

function split(paragraphId: string, text: string) {
  const at = SPLITS[paragraphId];
  const words = text.split(" ");
  return at ? [words.slice(0, at).join(" "), words.slice(at).join(" ")] : text;
}

/** Divides a section as the publisher does, so that an id means the same words in both editions. */
export function reparagraph(sectionId: string, texts: string[]) {
  return join(sectionId, texts).flatMap((text, index) =>
    split(`${sectionId}.${index + 1}`, text)
  );
}
