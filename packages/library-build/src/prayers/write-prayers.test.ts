import {
  listPrayerTopics,
  readPrayers,
  readPrayerTopic,
} from "@devotional/library";
import { describe, expect, it } from "vitest";
import { loadCorpus } from "../sources/load-corpus";
import { buildContent, hasFullSources } from "../test/build-content";
import { readPrayerBook } from "./topics";
import { writePrayers } from "./write-prayers";

describe("the starter's prayer book", async () => {
  const db = await buildContent("starter", [writePrayers]);

  it("fills every topic that Prayers and Meditations has a prayer for", async () => {
    const empty = (await listPrayerTopics(db)).filter(
      ({ prayerCount }) => prayerCount === 0
    );
    expect(empty.map(({ id }) => id)).toEqual([
      "youth",
      "marriage",
      "spiritual-assembly",
      "the-fund",
      "huququllah",
      "america",
      "special-tablets",
      "opening",
    ]);
  });

  it("lists a prayer by the first words that are prayed, not by its rubric", async () => {
    const { prayers } = await readPrayerTopic(db, "obligatory");
    const { paragraphs } = loadCorpus("starter").section(prayers[1].id);
    expect(paragraphs[0].kind).toBe("rubric");
    expect(prayers[1].name).toBe("Medium Obligatory Prayer");
    expect(paragraphs.find(({ kind }) => kind === "text").text).toContain(
      prayers[1].firstLine.slice(0, -1)
    );
  });

  it("gives each prayer once for its paragraphs, and nothing for other texts", async () => {
    const prayers = await readPrayers(db, [
      "prayers-meditations.2.3",
      "gleanings.5.1",
      "prayers.healing-1.1",
      "prayers-meditations.1.1",
      "prayers-meditations.2.1",
    ]);
    expect(prayers.map(({ firstParagraphId }) => firstParagraphId)).toEqual([
      "prayers-meditations.2.1",
      "prayers-meditations.1.1",
    ]);
    expect(await readPrayerTopic(db, "no-such-topic")).toBeNull();
  });
});

it.skipIf(!hasFullSources)(
  "lists every prayer of the full prayer book once, under its own category",
  () => {
    const corpus = loadCorpus("full");
    const listed = readPrayerBook(corpus).topics.flatMap(({ title, prayers }) =>
      prayers.map(({ section }) => `${section.id} ${title}`)
    );
    expect(listed.sort()).toEqual(
      corpus
        .book("prayers")
        .sections.map(({ id, part }) => `${id} ${part.split(":")[0]}`)
        .sort()
    );
  }
);
