import type { ContentDatabase } from "../content-database";

export const QUESTIONS_SCHEMA = `
create table daily_question (id integer primary key, text text not null);
`;

export async function readDailyQuestion(
  db: ContentDatabase,
  id: number
): Promise<string> {
  const [row] = await db.all<{ text: string }>(
    "select text from daily_question where id = ?",
    [id]
  );
  if (!row) {
    throw new Error(`The library has no question ${id}.`);
  }
  return row.text;
}

export const listDailyQuestions = (db: ContentDatabase) =>
  db.all<{ id: number; text: string }>("select id, text from daily_question");
