import type { ContentDatabase } from "../content-database";

export const QUESTIONS_SCHEMA = `
create table daily_question (day_index integer primary key, text text not null);
`;

export async function readDailyQuestion(
  db: ContentDatabase,
  dayIndex: number
): Promise<string> {
  const [row] = await db.all<{ text: string }>(
    "select text from daily_question where day_index = ?",
    [dayIndex]
  );
  if (!row) {
    throw new Error(`The library has no question for day ${dayIndex}.`);
  }
  return row.text;
}
