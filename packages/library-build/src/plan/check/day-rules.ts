import {
  countWords,
  type Piece,
  PLAN_SLOTS,
  textOf,
} from "@devotional/library";
import type { Corpus } from "../../corpus";
import { isScripture } from "../../references";
import {
  DEVOTION_WORDS,
  MANIFESTATIONS,
  MAX_WORDS,
  MAY_BORROW,
  MONTHS,
} from "../rules";
import type { Selection } from "../selections";
import { roleOf } from "../slots";
import { isPeriod, OCCASIONS, type Occasion } from "../tags";
import type { RestrictedPrayer } from "./restricted-prayers";
import type { ShownDay } from "./shown-days";

export interface DayContext {
  corpus: Corpus;
  restrictionsOn: (prayer: Selection) => RestrictedPrayer[];
}

export interface ShownDevotion {
  occasion: Occasion;
  prayer: Selection;
  quote: Selection;
  reading: Selection;
}

type Rule = [isBroken: boolean, fault: string];

const wordsIn = ({ piece }: Selection) => countWords(textOf(piece));

export function devotionsOf({ pieces }: ShownDay): ShownDevotion[] {
  return OCCASIONS.flatMap((occasion) => {
    const quote = pieces.get(`${occasion}.quote`);
    const reading = pieces.get(`${occasion}.reading`);
    const prayer = pieces.get(`${occasion}.prayer`);
    return quote && reading && prayer
      ? [{ occasion, quote, reading, prayer }]
      : [];
  });
}

function isWholePrayer(corpus: Corpus, piece: Piece): boolean {
  const first = corpus.paragraph(piece.paragraphs[0]?.id ?? "");
  const whole = corpus.section(first?.sectionId ?? "")?.paragraphs ?? [];
  return (
    textOf(piece) ===
    textOf({ ...piece, paragraphs: whole.filter(isScripture) })
  );
}

function devotionRules(
  { occasion, quote, reading, prayer }: ShownDevotion,
  day: ShownDay,
  { corpus, restrictionsOn }: DayContext
): Rule[] {
  const all = [quote, reading, prayer];
  const words = all.reduce((sum, piece) => sum + wordsIn(piece), 0);
  const now = [occasion, ...day.seasons];
  return [
    [
      wordsIn(quote) > MAX_WORDS.quote,
      `the ${occasion} quote ${quote.reference} is too long`,
    ],
    [
      wordsIn(reading) <= wordsIn(quote),
      `the ${occasion} reading ${reading.reference} is no longer than its quote`,
    ],
    [
      words < DEVOTION_WORDS.min || words > DEVOTION_WORDS.max,
      `the ${occasion} devotion has ${words} words`,
    ],
    [
      !all.some(({ piece }) => MANIFESTATIONS.has(piece.author)),
      `the ${occasion} devotion has no words of Bahá’u’lláh or the Báb`,
    ],
    [
      !isWholePrayer(corpus, prayer.piece),
      `${prayer.reference} is not a whole prayer`,
    ],
    [
      restrictionsOn(prayer).some(
        ({ only }) => !only.some((time) => now.includes(time))
      ),
      `${prayer.reference} is not a prayer for this ${occasion}`,
    ],
    ...all.map(
      ({ occasions, reference }): Rule => [
        !occasions.includes(occasion),
        `${reference} is not for the ${occasion}`,
      ]
    ),
  ];
}

function seasonRules(day: ShownDay, { corpus }: DayContext): Rule[] {
  const mayBorrow = day.seasons.some(isPeriod)
    ? MAY_BORROW[corpus.edition]
    : [];
  return [...day.pieces].map(
    ([slot, { seasons, reference }]): Rule =>
      seasons.length > 0
        ? [
            !seasons.some((season) => day.seasons.includes(season)),
            `the ${slot} ${reference} is out of season`,
          ]
        : [
            day.seasons.length > 0 && !mayBorrow.includes(roleOf(slot)),
            `the ${slot} is not one of the texts for ${day.seasons[0]}`,
          ]
  );
}

/** The last month's Feast keeps only its evening; the day is the Fast's first. */
function feastRules({ month, pieces, seasons }: ShownDay): Rule[] {
  const word = MONTHS[month - 1]?.word;
  if (!(word && seasons.includes(`feast-${month}`))) {
    return [];
  }
  return [...pieces]
    .filter(([slot]) => slot.startsWith("evening") || !seasons.includes("fast"))
    .map(([slot, { piece, reference }]) => [
      roleOf(slot) !== "prayer" && !word.test(textOf(piece)),
      `the Feast's ${slot} ${reference} does not speak of its month's name`,
    ]);
}

/** The faults that one day shows by itself. */
export function faultsOfDay(day: ShownDay, context: DayContext): string[] {
  const passage = day.pieces.get("passage");
  const rules: Rule[] = [
    ...PLAN_SLOTS.map((slot): Rule => [!day.pieces.has(slot), `no ${slot}`]),
    [
      passage !== undefined && wordsIn(passage) > MAX_WORDS.passage,
      `the passage ${passage?.reference} is too long`,
    ],
    ...seasonRules(day, context),
    ...feastRules(day),
    ...devotionsOf(day).flatMap((devotion) =>
      devotionRules(devotion, day, context)
    ),
  ];
  return rules
    .filter(([isBroken]) => isBroken)
    .map(([, fault]) => `${day.date}: ${fault}`);
}
