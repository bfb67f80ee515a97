import { countWords, type Piece, textOf } from "@devotional/library";
import type { Corpus } from "../corpus";
import { checkContext, resolveScripture } from "../references";
import type { PoolEntry } from "./pools";
import { MAX_WORDS, PRAYER_GAPS } from "./rules";
import { faultOfWording } from "./wording";

export interface Selection extends PoolEntry {
  /** An ordinary day's prayer for the morning alone, or the evening. */
  isHourPrayer: boolean;
  piece: Piece;
  /** The days until it may return as a prayer, if fewer than the edition's. */
  prayerGap: number | null;
  words: number;
}

function select(corpus: Corpus, entry: PoolEntry) {
  const piece = resolveScripture(corpus, entry.reference);
  if (!piece) {
    if (!entry.editions.includes("full")) {
      throw new Error("it is meant for the starter, which lacks it");
    }
    return null;
  }
  checkContext(corpus, piece);
  const text = textOf(piece);
  const fault = faultOfWording(text, entry);
  if (fault) {
    throw new Error(fault);
  }
  if (piece.isTalk && entry.roles.includes("passage")) {
    throw new Error("a recorded talk is never the day's passage");
  }
  const words = countWords(text);
  const tooLongFor = (["passage", "quote"] as const).filter(
    (role) => entry.roles.includes(role) && words > MAX_WORDS[role]
  );
  if (corpus.edition === "full" && tooLongFor.length > 0) {
    throw new Error(`${words} words are too many for a ${tooLongFor[0]}`);
  }
  // The starter's older printings can run a word or two over.
  const roles = entry.roles.filter(
    (role) => !tooLongFor.some((barred) => barred === role)
  );
  return { ...entry, roles, piece, words };
}

/** The pools' texts in one edition, passing over what it lacks. */
export function resolvePools(corpus: Corpus, pools: PoolEntry[]): Selection[] {
  const faults: string[] = [];
  const selections = pools
    .filter(({ editions }) => editions.includes(corpus.edition))
    .flatMap((entry) => {
      try {
        return select(corpus, entry) ?? [];
      } catch (error) {
        const cause = error instanceof Error ? error.message : String(error);
        faults.push(`${entry.origin}: ${entry.reference}: ${cause}`);
        return [];
      }
    });
  if (faults.length > 0) {
    throw new Error(`The pools have faults:\n${faults.join("\n")}`);
  }
  const ordinary = new Set(
    selections
      .filter(({ seasons }) => seasons.length === 0)
      .map(({ reference }) => reference)
  );
  return selections.map((selection) => {
    const { occasions, reference, roles, seasons } = selection;
    const isHourPrayer =
      roles.includes("prayer") &&
      seasons.length === 0 &&
      occasions.length === 1;
    const seasonGap = ordinary.has(reference) ? null : PRAYER_GAPS.ofTheSeason;
    const prayerGap = isHourPrayer ? PRAYER_GAPS.ofTheHour : seasonGap;
    return { ...selection, isHourPrayer, prayerGap };
  });
}
