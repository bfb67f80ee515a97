import {
  labelledCitation,
  sectionIdOf,
  shareTextOf,
} from "@devotional/library";
import { parseQuery, searchLibrary } from "@devotional/library/search";
import fc from "fast-check";
import { beforeAll, describe, expect, it } from "vitest";
import { readPrayerBook } from "../prayers/topics";
import { resolveReference } from "../references";
import { loadCorpus } from "../sources/load-corpus";
import { buildContent, hasFullSources } from "../test/build-content";
import { writeSearchIndex } from "./write-search-index";

describe.for(["starter", "full"])("references in the %s edition", (edition) => {
  const isSkipped = edition === "full" && !hasFullSources;
  const test = it.skipIf(isSkipped);
  const library = {};
  beforeAll(async () => {
    if (!isSkipped) {
      library.db = await buildContent(edition, [writeSearchIndex]);
    }
  }, 180_000);

  const search = (typed) => searchLibrary(library.db, parseQuery(typed));
  /** The hits that lead the list because the query names them. */
  async function named(typed) {
    const { hits } = await search(typed);
    const count = hits.filter((hit) => hit.isNamed).length;
    return hits.slice(0, count).map((hit) => hit.paragraphId);
  }

  test.for([
    ["Gleanings 27", "gleanings.27.1"],
    ["GWB xxvii:2", "gleanings.27.2"],
    ["Gleanings, CXXX, pp. 285–286", "gleanings.130.1"],
    ["Gleanings XXVII, p. 2", "gleanings.27.1"],
    ["gleanings v", "gleanings.5.1"],
    ["hidden words arabic 12", "hidden-words.arabic-12.1"],
    ["Persian Hidden Word no. 3", "hidden-words.persian-3.1"],
    ["HW A12", "hidden-words.arabic-12.1"],
    ["hidden words 80", "hidden-words.persian-80.1"],
    ["P&M #170", "prayers-meditations.170.1"],
    ["aqdas 149", "aqdas.text.150"],
    ["K149", "aqdas.text.150"],
    ["Kitab-i-Aqdas, n. 54", "aqdas.note-54.1"],
    ["aqdas q&a 12", "aqdas.questions.23"],
    ["Kitáb-i-Íqán, ¶213", "iqan.2.112"],
    ["iqan 27–42", "iqan.1.28"],
    ["SAQ 12.3", "some-answered-questions.12.3"],
    ["will and testament 1.21", "will-testament.1.22"],
    ["tablet of carmel", "tablets.1.1"],
    ["lawh-i-ahmad", "prayers.special-tablets-1.1"],
    ["W&T", "will-testament.1.1"],
    ["ighan 27", "iqan.1.28"],
    ["dispensation of bahaullah", "world-order.6-1.1"],
    ["28/12/2010", "messages.20101228_001.1"],
    ["12/28/2010", "messages.20101228_001.1"],
    ["ridvan 1996", "messages.19960421_001.1"],
    ["Riḍván 167 B.E.", "messages.20100421_001.1"],
    ["Dec 29th, 2015", "messages.20151229_001.1"],
  ])("takes %s for %s, if it has that", async ([typed, id]) => {
    const [first] = await named(typed);
    expect(first).toBe(loadCorpus(edition).paragraph(id)?.id);
  });

  test.for([
    "gleanings 999",
    "hidden words arabic 72",
    "aqdas 191",
    "advent",
    "prayers",
    "unity of",
    "of the fast",
    "teachings of bahaullah",
  ])("takes %s for no passage", async (typed) => {
    expect(await named(typed)).toEqual([]);
  });

  test("finds any citation as the app prints it", async () => {
    const corpus = loadCorpus(edition);
    const pick = fc.noBias(fc.nat());
    await fc.assert(
      fc.asyncProperty(pick, pick, pick, fc.nat(2), async (b, s, p, more) => {
        const { sections } = corpus.books[b % corpus.books.length];
        const { id, paragraphs } = sections[s % sections.length];
        const first = (p % paragraphs.length) + 1;
        const last = Math.min(first + more, paragraphs.length);
        const piece = resolveReference(corpus, `${id}.${first}-${last}`);
        const citation = labelledCitation({ ...piece, isExcerpt: more === 0 });
        const hits = await named(`${piece.author}, ${citation}`);
        expect(hits.map(sectionIdOf), citation).toContain(id);
        expect(corpus.section(sectionIdOf(hits[0])).citation).toBe(
          corpus.section(id).citation
        );
        if (/¶\d/.test(citation)) {
          expect(piece.paragraphs.map((each) => each.id)).toContain(hits[0]);
        }
      }),
      { seed: 19, numRuns: 300 }
    );
  });

  test("traces a shared text to the book that it cites, among all that hold its words", async () => {
    const corpus = loadCorpus(edition);
    for (const { sections } of corpus.books) {
      const paragraphs = sections.flatMap((section) => section.paragraphs);
      for (const { id } of fc.sample(fc.constantFrom(...paragraphs), {
        seed: 19,
        numRuns: 5,
      })) {
        const piece = resolveReference(corpus, id);
        const [paragraph] = piece.paragraphs;
        const text = paragraph.text.split(" ").slice(0, 5).join(" ");
        const excerpt = {
          ...piece,
          isExcerpt: true,
          paragraphs: [{ ...paragraph, text }],
        };
        for (const shared of [piece, excerpt].map(shareTextOf)) {
          const { hits, isApproximate } = await search(
            shared.replaceAll("\n", " ")
          );
          const found = resolveReference(corpus, hits[0].paragraphId);
          expect(found.citation, id).toBe(piece.citation);
          expect(found.paragraphs[0].text, id).toContain(text);
          expect(isApproximate, id).toBe(false);
        }
      }
    }
  });

  test("puts all of a topic's prayers first, however it is asked for", async () => {
    for (const { title, prayers } of readPrayerBook(loadCorpus(edition))
      .topics) {
      for (const typed of [
        title,
        `a prayer for ${title}`,
        `${title} prayers`,
      ]) {
        expect((await named(typed)).slice(0, prayers.length), typed).toEqual(
          prayers.map(({ section }) => `${section.id}.1`)
        );
      }
    }
  });

  test.for([
    ["departed", "the departed"],
    ["prayer for the sick", "healing"],
    ["prayer for heali", "healing"],
    ["prayer for my sick mother", "healing"],
    ["i need a prayer for healing please", "healing"],
    ["prayer for someone who has passed away", "the departed"],
    ["prayer to say in the morning", "morning"],
    ["prayer before sleep", "evening"],
    ["prayer for depression", "tests and difficulties"],
    ["childrens prayers", "children"],
    ["gratitude", "praise and gratitude"],
  ])("takes %s for the topic %s", async ([typed, topic]) => {
    const prayers = await named(topic);
    expect(prayers.length).toBeGreaterThan(1);
    expect(await named(typed)).toEqual(prayers);
  });
});
