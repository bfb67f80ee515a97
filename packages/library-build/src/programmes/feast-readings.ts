import type { Piece, ProgrammeReading } from "@devotional/library";
import { z } from "zod";
import { prose, readDataFile } from "../authored/data-file";
import type { Corpus } from "../corpus";
import { resolveScripture } from "../references";

const ORDINALS = ["First", "Second", "Third", "Fourth"];

/** The one prayer for gatherings that the starter's books print. */
const STARTER_PRAYER = "prayers-meditations.23";

const feastsSchema = z
  .array(
    z.strictObject({
      month: prose,
      readings: z.array(prose).min(1).max(ORDINALS.length),
      prayer: prose,
    })
  )
  .length(19);

const titled = (title: string, piece: Piece): ProgrammeReading => ({
  title,
  author: piece.author,
  citation: piece.citation,
  piece,
});

/** For each month in order. A host needs texts to read aloud, so absent ones are passed over. */
export function feastReadingsOf(corpus: Corpus): ProgrammeReading[][] {
  const held = (references: string[]) =>
    references.flatMap(
      (reference) => resolveScripture(corpus, reference) ?? []
    );
  return readDataFile("programmes/feasts.json", feastsSchema).map(
    ({ readings, prayer }) => [
      ...held(readings).map((piece, index) =>
        titled(`${ORDINALS[index]} reading`, piece)
      ),
      ...held([corpus.edition === "full" ? prayer : STARTER_PRAYER]).map(
        (piece) => titled("A prayer for the gathering", piece)
      ),
    ]
  );
}
