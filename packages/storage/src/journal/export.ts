import { formatBadi, formatCivil, toBadi } from "@devotional/almanac";
import { journalEntry } from "../schema";
import type { Storage } from "../storage";
import { entryColumns, type Writing } from "./entry";

export const EXPORT_TITLE = "Devotional Journal: entries by date";

function headingOf(date: string): string {
  const heading = `${formatCivil(date)} (${formatBadi(toBadi(date))})`;
  return `${heading}\n${"=".repeat(heading.length)}`;
}

interface Sources {
  drafts: Writing[];
  questionOf: (dayIndex: number) => Promise<string>;
}

/** Every entry and draft as plain text, oldest first, each under its date and question. */
export async function exportJournal(
  storage: Storage,
  { drafts, questionOf }: Sources
): Promise<string> {
  const saved = await storage.read((db) =>
    db
      .select(entryColumns)
      .from(journalEntry)
      .orderBy(journalEntry.localDate, journalEntry.createdAt, journalEntry.id)
  );
  const entries = [...saved, ...drafts].sort(
    (a, b) => Date.parse(a.localDate) - Date.parse(b.localDate)
  );
  const linked = new Set(
    entries.flatMap((entry) => entry.questionDayIndex ?? [])
  );
  const questions = new Map<number | null, string>(
    await Promise.all(
      [...linked].map(async (day) => [day, await questionOf(day)] as const)
    )
  );
  const blocks = entries.map((entry, at) => {
    const { localDate, questionDayIndex, body } = entry;
    const isSameDay = entries[at - 1]?.localDate === localDate;
    const question = questions.get(questionDayIndex);
    return [
      isSameDay ? "* * *" : `\n${headingOf(localDate)}`,
      ...(drafts.includes(entry) ? ["(Draft)"] : []),
      ...(question ? [`Question: ${question}`] : []),
      body,
    ].join("\n\n");
  });
  return `${[EXPORT_TITLE, ...blocks].join("\n\n")}\n`;
}
