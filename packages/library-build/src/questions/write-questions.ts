import { QUESTIONS_SCHEMA } from "@devotional/library";
import { ADDED_QUESTION_IDS } from "@devotional/practice";
import { z } from "zod";
import { areDistinct, prose, readDataFile } from "../authored/data-file";
import type { BuildStep } from "../database/build-step";

const question = prose.endsWith("?");

const month = (days: number) =>
  z.strictObject({
    month: prose,
    questions: z.array(question).length(days),
  });

const MONTH = month(19);
const AYYAM_I_HA = month(5);

/** Eighteen months, Ayyám-i-Há and ‘Alá’: the order of the day index. */
export const questionsSchema = z
  .tuple([MONTH, ...new Array<typeof MONTH>(17).fill(MONTH), AYYAM_I_HA, MONTH])
  .transform((months) => months.flatMap(({ questions }) => questions))
  .refine(areDistinct, "A question is asked twice.");

const addedSchema = z.record(z.enum(Object.keys(ADDED_QUESTION_IDS)), question);

export const writeQuestions: BuildStep = (db) => {
  db.exec(QUESTIONS_SCHEMA);
  const added = readDataFile("added-questions.json", addedSchema);
  const rows = [
    ...readDataFile("questions.json", questionsSchema).entries(),
    ...Object.entries(ADDED_QUESTION_IDS).map(([name, id]) => [
      id,
      added[name],
    ]),
  ];
  for (const bind of rows) {
    db.exec("insert into daily_question values (?, ?)", { bind });
  }
};
