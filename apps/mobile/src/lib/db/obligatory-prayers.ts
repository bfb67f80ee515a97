import {
  type Footnote,
  readCitedText,
  readFootnotes,
  readSection,
} from "@devotional/library";
import {
  countToResume,
  type ObligatoryPrayer,
} from "@devotional/practice/obligatory-prayer";
import {
  readGreatestNameCount,
  saveGreatestNameCount,
} from "@devotional/storage";
import { throttle } from "@tanstack/pacer/throttler";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { content } from "./content";
import { useStorage } from "./storage";
import { useWrite } from "./write";

/** Each is in the prayer book and, for the starter edition, in Prayers and Meditations. */
const SECTIONS = {
  short: ["prayers.obligatory-1", "prayers-meditations.181"],
  medium: ["prayers.obligatory-2", "prayers-meditations.182"],
  long: ["prayers.obligatory-3", "prayers-meditations.183"],
} as const;

/** Prayers and Meditations has no footnotes, and the long prayer cannot be said without this fact. */
const STARTER_FOOTNOTE: Footnote = {
  paragraphId: "prayers-meditations.183.11",
  number: 1,
  lemma: "the Greatest Name",
  text: "Alláh-u-Abhá.",
};

const ABLUTIONS = {
  title: "Ablutions come first",
  reference: "aqdas.note-34.1",
};

export const COUNT_REFERENCE = "aqdas.text.19";

const LAWS = [
  { title: "Choosing one of the three", reference: "aqdas.questions.129-130" },
  { title: "The hours", reference: "aqdas.questions.165-166" },
  { title: "Noon, and praying at dawn", reference: "aqdas.note-5" },
  {
    title: "The hours in the prayer book",
    reference: "prayers.obligatory-1.3",
  },
  { title: "In the far north or south", reference: "aqdas.note-17.1" },
  { title: "The daily 95", reference: COUNT_REFERENCE },
];

async function readLaw({ title, reference }: typeof ABLUTIONS) {
  const cited = await readCitedText(content, reference);
  return {
    title,
    caption: cited?.citation,
    /** Absent where the text is only in the full library. */
    paragraphId: cited?.piece?.paragraphs[0]?.id,
  };
}

/** The prayer with its rubrics and, apart from it, the editors' notes and the texts on its law. */
async function readPrayerText(prayer: ObligatoryPrayer) {
  const [inPrayerBook, inStarter] = SECTIONS[prayer];
  const [section, footnotes, ablutions, laws] = await Promise.all([
    readSection(content, inPrayerBook).then(
      (found) => found ?? readSection(content, inStarter)
    ),
    readFootnotes(content, inPrayerBook),
    readLaw(ABLUTIONS),
    Promise.all(LAWS.map(readLaw)),
  ]);
  if (!section) {
    throw new Error(`The library lacks the ${prayer} Obligatory Prayer.`);
  }
  const { id, author, citation, paragraphs } = section;
  return {
    prayer,
    piece: {
      author,
      citation,
      isExcerpt: false,
      isTalk: false,
      reference: id,
      paragraphs: paragraphs.filter(
        ({ kind }) => kind !== "note" && kind !== "attribution"
      ),
    },
    notes: paragraphs.filter(({ kind }) => kind === "note"),
    footnotes: id === inStarter ? [STARTER_FOOTNOTE] : footnotes,
    ablutions,
    laws,
  };
}

export type PrayerText = Awaited<ReturnType<typeof readPrayerText>>;

export const usePrayerText = (prayer: ObligatoryPrayer) =>
  useQuery({
    queryKey: ["obligatory-prayer", prayer],
    queryFn: () => readPrayerText(prayer),
    placeholderData: keepPreviousData,
  });

/** Read afresh for each visit, since whether it resumes depends on the time. */
export function useSavedCount() {
  const storage = useStorage();
  return useQuery({
    queryKey: ["greatest-name-count"],
    queryFn: async () =>
      countToResume(await readGreatestNameCount(storage), storage.now()),
    gcTime: 0,
  });
}

/** Keeps a burst of taps from queuing more writes than the disk can take. */
const SAVE_INTERVAL_MS = 200;

export function useSaveCount() {
  const storage = useStorage();
  const { write } = useWrite({
    action: "keep the count",
    toast: "first",
    run: (count: number) => saveGreatestNameCount(storage, count),
  });
  return useMemo(() => throttle(write, { wait: SAVE_INTERVAL_MS }), [write]);
}
