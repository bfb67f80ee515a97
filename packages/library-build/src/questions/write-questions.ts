import { QUESTIONS_SCHEMA } from "@devotional/library";
import { z } from "zod";
import { areDistinct, prose, readDataFile } from "../authored/data-file";
import type { BuildStep } from "../steps";

const month = (days: number) =>
  z.strictObject({
    month: prose,
    questions: z.array(prose.endsWith("?")).length(days),
  });

const MONTH = month(19);
const AYYAM_I_HA = month(5);

/** Eighteen months, Ayyám-i-Há and ‘Alá’: the order of the day index. */
export const questionsSchema = z
  .tuple([MONTH, ...new Array<typeof MONTH>(17).fill(MONTH), AYYAM_I_HA, MONTH])
  .transform((months) => months.flatMap(({ questions }) => questions))
  .refine(areDistinct, "A question is asked twice.");

export const writeQuestions: BuildStep = (db) => {
  db.exec(QUESTIONS_SCHEMA);
  const questions = readDataFile("questions.json", questionsSchema);
  for (const [dayIndex, text] of questions.entries()) {
    db.exec("insert into daily_question values (?, ?)", {
      bind: [dayIndex, text],
    });
  }
};
