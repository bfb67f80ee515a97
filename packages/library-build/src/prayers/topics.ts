import { countWords, isByAuthor, isInPrayer } from "@devotional/library";
import { z } from "zod";
import { prose, readDataFile } from "../authored/data-file";
import type { Corpus, CorpusSection } from "../corpus";
import { PRAYER_BOOK } from "../sources/books/prayer-book";
import { MEDITATIONS } from "../sources/books/starter-books";

const meditations = z.array(z.int().min(1).max(MEDITATIONS.sectionCount));

const topicsFile = z.strictObject({
  groups: z.array(
    z.strictObject({
      heading: prose,
      topics: z.array(
        z.strictObject({
          /** What the ids of the prayer book's sections begin with. */
          id: prose,
          title: prose,
          /** Other ways to finish "prayer for…" in a search. */
          alsoFor: z.array(prose),
          /** Numbers in Prayers and Meditations: those that the prayer book prints here, and others. */
          starter: z.strictObject({
            published: meditations,
            modelLabelled: meditations,
          }),
        })
      ),
    })
  ),
  /** The prayer book's names for prayers that Prayers and Meditations only numbers. */
  meditationNames: z.record(z.string(), prose),
});

export interface ListedPrayer {
  name: string | null;
  section: CorpusSection;
  /** The words that are prayed, without rubrics or notes. */
  text: string;
  wordCount: number;
}

export interface Topic {
  alsoFor: string[];
  heading: string;
  id: string;
  prayers: ListedPrayer[];
  title: string;
}

const LAST_NUMBER = /[ -]\d+$/;

/** The prayer book's own title or subheading for a prayer. */
function printedName({ title, subtitle }: CorpusSection): string | null {
  if (!LAST_NUMBER.test(title)) {
    return title;
  }
  return subtitle?.startsWith("General Prayers") ? null : subtitle;
}

/** Every prayer of an edition, and its topics: the prayer book's, or their likes in Prayers and Meditations. */
export function readPrayerBook(corpus: Corpus): {
  prayers: ListedPrayer[];
  topics: Topic[];
} {
  const { groups, meditationNames } = readDataFile(
    "prayer-topics.json",
    topicsFile
  );
  const prayers = corpus.books
    .flatMap(({ sections }) => sections)
    .filter(({ id }) => isInPrayer(id))
    .map((section) => {
      const text = section.paragraphs
        .filter(isByAuthor)
        .map((paragraph) => paragraph.text)
        .join(" ");
      const name = {
        [PRAYER_BOOK.id]: printedName(section),
        [MEDITATIONS.id]: meditationNames[section.ordinal],
      }[section.bookId];
      return { section, text, name: name ?? null, wordCount: countWords(text) };
    });

  const printedUnder = (topicId: string) =>
    prayers.filter(
      ({ section }) =>
        section.id.replace(LAST_NUMBER, "") === `${PRAYER_BOOK.id}.${topicId}`
    );
  const meditation = (number: number) =>
    prayers.filter(
      ({ section }) => section.id === `${MEDITATIONS.id}.${number}`
    );

  return {
    prayers,
    topics: groups.flatMap(({ heading, topics }) =>
      topics.map(({ starter, ...topic }) => ({
        ...topic,
        heading,
        prayers: corpus.book(PRAYER_BOOK.id)
          ? printedUnder(topic.id)
          : [...starter.published, ...starter.modelLabelled].flatMap(
              meditation
            ),
      }))
    ),
  };
}
