import { sectionIdOf } from "./books";
import type { ContentDatabase } from "./content-database";
import { isInPrayer } from "./sharing";

/** Rowids give the topics' order. `prayer_ids` is a JSON list, in the order shown. */
export const PRAYERS_SCHEMA = `
create table prayer (
  id text primary key references section (id),
  name text,
  first_line text not null,
  word_count integer not null
) without rowid;
create table prayer_topic (
  id text not null unique,
  title text not null,
  heading text not null,
  prayer_ids text not null
);
`;

export interface Prayer {
  author: string;
  citation: string;
  firstLine: string;
  firstParagraphId: string;
  /** Its section's id. */
  id: string;
  /** Its title, or whom it is for, where the book gives one. */
  name: string | null;
  wordCount: number;
}

export interface PrayerTopic {
  /** The group of topics that it is listed under. */
  heading: string;
  id: string;
  /** Zero if only the full library has prayers for it. */
  prayerCount: number;
  title: string;
}

export const listPrayerTopics = (db: ContentDatabase): Promise<PrayerTopic[]> =>
  db.all(
    `select id, title, heading, json_array_length(prayer_ids) as prayerCount
     from prayer_topic order by rowid`
  );

const readPrayersById = (db: ContentDatabase, idsJson: string) =>
  db.all<Prayer>(
    `select p.id, p.id || '.1' as firstParagraphId, p.name, s.author, s.citation,
       p.first_line as firstLine, p.word_count as wordCount
     from json_each(?) wanted
     cross join prayer p on p.id = wanted.value
     cross join section s on s.id = p.id
     order by wanted.key`,
    [idsJson]
  );

/** A topic with its prayers, or null if there is no such topic. */
export async function readPrayerTopic(
  db: ContentDatabase,
  topicId: string
): Promise<{ title: string; prayers: Prayer[] } | null> {
  const [topic] = await db.all<{ title: string; ids: string }>(
    "select title, prayer_ids as ids from prayer_topic where id = ?",
    [topicId]
  );
  return topic
    ? { title: topic.title, prayers: await readPrayersById(db, topic.ids) }
    : null;
}

/** The prayers that any of these paragraphs are part of, each once and in the same order. */
export const readPrayers = (
  db: ContentDatabase,
  paragraphIds: string[]
): Promise<Prayer[]> =>
  readPrayersById(
    db,
    JSON.stringify([
      ...new Set(paragraphIds.filter(isInPrayer).map(sectionIdOf)),
    ])
  );
