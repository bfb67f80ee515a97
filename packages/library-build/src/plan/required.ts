import { z } from "zod";
import { prose, readDataFile } from "../authored/data-file";
import type { Corpus } from "../corpus";
import { holds, resolveScripture } from "../references";
import type { Selection } from "./selections";

/** A text that every year must show, alone or within a longer one. */
export interface RequiredText {
  holders: Set<Selection>;
  /** Names it in a fault. */
  label: string;
  times: number;
}

const requiredSchema = z.strictObject({
  bestLoved: z.array(prose),
  teachings: z.record(prose, z.array(prose).min(1)),
  timesAYear: z.record(prose, z.int().min(2)),
});

/** Those that the edition has, each with the selections that hold it whole. */
export function requiredTexts(
  corpus: Corpus,
  selections: Selection[]
): RequiredText[] {
  const { bestLoved, teachings, timesAYear } = readDataFile(
    "required-texts.json",
    requiredSchema
  );
  return Object.entries({ "best loved": bestLoved, ...teachings }).flatMap(
    ([reason, references]) =>
      references.flatMap((reference) => {
        // Where the starter numbers sentences differently, their paragraph stands in.
        const [paragraph = ""] = reference.split(":");
        const part =
          resolveScripture(corpus, reference) ??
          resolveScripture(corpus, paragraph);
        return part
          ? {
              label: `${reference} (${reason})`,
              times: timesAYear[reference] ?? 1,
              holders: new Set(
                selections.filter(({ piece }) => holds(piece, part))
              ),
            }
          : [];
      })
  );
}
