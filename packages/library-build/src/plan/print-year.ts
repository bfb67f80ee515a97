import {
  type ContentDatabase,
  type Devotion,
  labelledCitation,
  type Piece,
  readDayPlan,
  textOf,
} from "@devotional/library";
import { devotionDayOf } from "@devotional/practice";
import { datesOfYear } from "./year-dates";

/** The calendar took its present form in 172. */
const YEARS = { first: 172, last: 1000 };
const WHOLE_NUMBER = /^\d+$/;

export function parseYear(words: string[]): number {
  const [word = "", ...rest] = words;
  const year = Number(word);
  if (
    rest.length > 0 ||
    !WHOLE_NUMBER.test(word) ||
    year < YEARS.first ||
    year > YEARS.last
  ) {
    const given = words.length > 0 ? `, not "${words.join(" ")}"` : "";
    throw new Error(
      `Give one Badí‘ year from ${YEARS.first} to ${YEARS.last}${given}. For the year that begins in March 2027: npm run --silent plan -- 184`
    );
  }
  return year;
}

const printPiece = (piece: Piece) => ({
  text: textOf(piece),
  author: piece.author,
  citation: labelledCitation({
    citation: piece.citation,
    isTalk: piece.isTalk,
  }),
});

const printDevotion = ({ quote, reading, prayer }: Devotion) => ({
  quote: printPiece(quote),
  reading: printPiece(reading),
  prayer: printPiece(prayer),
});

/** One line of JSON a day, read as the app reads it. */
export function printYear(db: ContentDatabase, year: number) {
  return Promise.all(
    datesOfYear(year).map(async (date) => {
      const plan = await readDayPlan(db, devotionDayOf(date));
      return JSON.stringify({
        date,
        passage: printPiece(plan.passage),
        morning: printDevotion(plan.morning),
        evening: printDevotion(plan.evening),
      });
    })
  );
}
