import { readSection, type Section } from "@devotional/library";
import { useQuery } from "@tanstack/react-query";
import { content } from "./content";

/** Each is in the prayer book and, for the starter edition, in Prayers and Meditations. */
const SECTIONS = {
  short: ["prayers.obligatory-1", "prayers-meditations.181"],
  medium: ["prayers.obligatory-2", "prayers-meditations.182"],
  long: ["prayers.obligatory-3", "prayers-meditations.183"],
} as const;

export type PrayerLength = keyof typeof SECTIONS;

/** The prayer with its rubrics, and apart from it what the editors say about it. */
async function readObligatoryPrayer(length: PrayerLength) {
  const [inPrayerBook, inStarter] = SECTIONS[length];
  const section: Section | null =
    (await readSection(content, inPrayerBook)) ??
    (await readSection(content, inStarter));
  if (!section) {
    throw new Error(`The library lacks the ${length} Obligatory Prayer.`);
  }
  const { author, citation, paragraphs } = section;
  return {
    prayer: {
      author,
      citation,
      isExcerpt: false,
      isTalk: false,
      reference: section.id,
      paragraphs: paragraphs.filter(
        ({ kind }) => kind !== "note" && kind !== "attribution"
      ),
    },
    notes: paragraphs.filter(({ kind }) => kind === "note"),
  };
}

export const useObligatoryPrayer = (length: PrayerLength) =>
  useQuery({
    queryKey: ["obligatory-prayer", length],
    queryFn: () => readObligatoryPrayer(length),
  });
