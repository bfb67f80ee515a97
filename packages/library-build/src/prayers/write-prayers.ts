import { openingWordsOf, PRAYERS_SCHEMA } from "@devotional/library";
import type { Database } from "@sqlite.org/sqlite-wasm";
import type { Corpus } from "../corpus";
import { readPrayerBook } from "./topics";

/** Enough to get past the invocation with which many prayers open. */
const FIRST_LINE_WORDS = 20;

export function writePrayers(db: Database, corpus: Corpus): void {
  const { prayers, topics } = readPrayerBook(corpus);
  db.exec(PRAYERS_SCHEMA);
  for (const { section, name, text, wordCount } of prayers) {
    db.exec("insert into prayer values (?, ?, ?, ?)", {
      bind: [
        section.id,
        name,
        openingWordsOf(text, FIRST_LINE_WORDS),
        wordCount,
      ],
    });
  }
  for (const topic of topics) {
    const ids = topic.prayers.map(({ section }) => section.id);
    db.exec("insert into prayer_topic values (?, ?, ?, ?)", {
      bind: [topic.id, topic.title, topic.heading, JSON.stringify(ids)],
    });
  }
}
