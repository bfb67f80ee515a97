import { formatBadi, formatCivil, toBadi } from "@devotional/almanac";
import { journalEntry } from "../schema";
import type { Storage } from "../storage";
import { entryColumns } from "./entry";

export const EXPORT_TITLE = "Devotional Journal: entries by date";

function headingOf(date: string): string {
  const heading = `${formatCivil(date)} (${formatBadi(toBadi(date))})`;
  return `${heading}\n${"=".repeat(heading.length)}`;
}

/** Every saved entry as plain text, oldest first, each under its date and question. */
export async function exportJournal(
  storage: Storage,
  questionOf: (dayIndex: number) => Promise<string>
): Promise<string> {
  const entries = await storage.read((db) =>
    db
      .select(entryColumns)
      .from(journalEntry)
      .orderBy(journalEntry.localDate, journalEntry.createdAt, journalEntry.id)
  );
  const linked = new Set(
    entries.flatMap((entry) => entry.questionDayIndex ?? [])
  );
  const questions = new Map<number | null, string>(
    await Promise.all(
      [...linked].map(async (day) => [day, await questionOf(day)] as const)
    )
  );
  const blocks = entries.map(({ localDate, questionDayIndex, body }, at) => {
    const isSameDay = entries[at - 1]?.localDate === localDate;
    const question = questions.get(questionDayIndex);
    return [
      isSameDay ? "* * *" : `\n${headingOf(localDate)}`,
      ...(question ? [`Question: ${question}`] : []),
      body,
    ].join("\n\n");
  });
  return `${[EXPORT_TITLE, ...blocks].join("\n\n")}\n`;
}
