import type { Piece, ProgrammeReading } from "@devotional/library";
import { z } from "zod";
import { prose, readDataFile } from "../authored/data-file";
import type { Corpus } from "../corpus";
import { resolveScripture } from "../references";

const ORDINALS = ["First", "Second", "Third", "Fourth"];

const feastsSchema = z
  .array(
    z.strictObject({
      month: prose,
      readings: z.array(prose).min(1).max(ORDINALS.length),
      /** The first that the edition holds is used. */
      prayers: z.array(prose),
    })
  )
  .length(19);

const titled = (title: string, piece: Piece): ProgrammeReading => ({
  title,
  author: piece.author,
  citation: piece.citation,
  piece,
  start: null,
});

/** For each month in order. A host needs texts to read aloud, so absent ones are passed over. */
export function feastReadingsOf(corpus: Corpus): ProgrammeReading[][] {
  const held = (references: string[]) =>
    references.flatMap(
      (reference) => resolveScripture(corpus, reference) ?? []
    );
  return readDataFile("programmes/feasts.json", feastsSchema).map(
    ({ month, readings, prayers }) => {
      const [prayer] = held(prayers);
      if (!prayer) {
        throw new Error(
          `The Feast of ${month} has no prayer in the ${corpus.edition} edition.`
        );
      }
      return [
        ...held(readings).map((piece, index) =>
          titled(`${ORDINALS[index]} reading`, piece)
        ),
        titled("A prayer for the gathering", prayer),
      ];
    }
  );
}
