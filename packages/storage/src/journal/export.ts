import { formatBadi, formatCivil, toBadi } from "@devotional/almanac";
import { journalEntry } from "../schema";
import type { Storage } from "../storage";
import {
  entryColumns,
  isOtherVersion,
  type ListedDraft,
  withSoundDates,
} from "./entry";

export const EXPORT_TITLE = "Devotional Journal: entries by date";

function headingOf(date: string): string {
  const heading = `${formatCivil(date)} (${formatBadi(toBadi(date))})`;
  return `${heading}\n${"=".repeat(heading.length)}`;
}

interface Sources {
  drafts: ListedDraft[];
  passageOf: (reference: string) => Promise<string | null>;
  questionOf: (id: number) => Promise<string>;
}

/** The user's own words must come out even if the library cannot be read. */
async function lookUp<Key>(
  keys: (Key | null)[],
  read: (key: Key) => Promise<string | null>
) {
  const distinct = [...new Set(keys)].filter((key) => key !== null);
  return new Map<Key | null, string | null>(
    await Promise.all(
      distinct.map(
        async (key) => [key, await read(key).catch(() => null)] as const
      )
    )
  );
}

/** Every entry and draft as plain text, oldest first, each under its date, question and passage. */
export async function exportJournal(
  storage: Storage,
  { drafts, questionOf, passageOf }: Sources
): Promise<string> {
  await storage.repair();
  const saved = await storage.read((db) =>
    db
      .select(entryColumns)
      .from(journalEntry)
      .orderBy(journalEntry.localDate, journalEntry.createdAt, journalEntry.id)
      .then(withSoundDates)
  );
  const texts = [
    ...saved.map((entry) => ({
      ...entry,
      isDraft: false,
      isOtherVersion: isOtherVersion(entry),
    })),
    ...drafts.map((draft) => ({ ...draft, isDraft: true })),
  ].sort((a, b) => Date.parse(a.localDate) - Date.parse(b.localDate));
  const questions = await lookUp(
    texts.map((text) => text.questionDayIndex),
    questionOf
  );
  const passages = await lookUp(
    texts.map((text) => text.passageReference),
    passageOf
  );
  const blocks = texts.map((text, at) => {
    const isSameDay = texts[at - 1]?.localDate === text.localDate;
    const question = questions.get(text.questionDayIndex);
    const passage =
      passages.get(text.passageReference) ?? text.passageReference;
    return [
      isSameDay ? "* * *" : `\n${headingOf(text.localDate)}`,
      text.isDraft && "(Draft)",
      text.isOtherVersion && "(Other version)",
      passage && `Passage: ${passage}`,
      question && `Question: ${question}`,
      text.body,
    ]
      .filter(Boolean)
      .join("\n\n");
  });
  return `${[EXPORT_TITLE, ...blocks].join("\n\n")}\n`;
}
