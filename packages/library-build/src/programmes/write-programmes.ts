import {
  feastIdOf,
  PROGRAMMES_SCHEMA,
  type Programme,
  type ProgrammeReading,
} from "@devotional/library";
import { z } from "zod";
import { type Citer, createCiter, writeCitations } from "../authored/citations";
import { prose, readDataFile, sourcedParagraph } from "../authored/data-file";
import type { Corpus } from "../corpus";
import type { BuildStep } from "../database/build-step";
import { HOLY_DAYS } from "../plan/tags";
import { checkContext } from "../references";
import { feastReadingsOf } from "./feast-readings";

const programmeSchema = z.strictObject({
  history: z
    .array(
      sourcedParagraph.refine(
        ({ sources }) => sources.length > 0,
        "A history cites its sources."
      )
    )
    .min(1),
  readings: z.array(z.strictObject({ title: prose, reference: prose })).min(1),
  reflection: prose,
});

function programmeOf(holyDayId: string, citer: Citer): Programme {
  const { history, readings, reflection } = readDataFile(
    `programmes/${holyDayId}.json`,
    programmeSchema
  );
  return {
    history: history.map(({ text }) => text),
    sources: citer.sourcesOf(history),
    readings: readings.map(({ title, reference }) => ({
      title,
      ...citer.cite(reference),
    })),
    reflection,
  };
}

function checkReadings(corpus: Corpus, readings: ProgrammeReading[]) {
  for (const piece of readings.flatMap((reading) => reading.piece ?? [])) {
    checkContext(corpus, piece);
  }
}

export const writeProgrammes: BuildStep = (db, corpus) => {
  db.exec(PROGRAMMES_SCHEMA);
  const store = (id: string, value: object) =>
    db.exec("insert into programme values (?, ?)", {
      bind: [id, JSON.stringify(value)],
    });
  const citer = createCiter(corpus);
  for (const { id } of HOLY_DAYS) {
    const programme = programmeOf(id, citer);
    checkReadings(corpus, programme.readings);
    store(id, programme);
  }
  for (const [index, readings] of feastReadingsOf(corpus).entries()) {
    checkReadings(corpus, readings);
    store(feastIdOf(index + 1), readings);
  }
  writeCitations(db, corpus);
};
