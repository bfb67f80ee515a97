import type { ContentDatabase } from "./content-database";

/** A publisher's footnote. It is no paragraph, so it has no id and shifts none. */
export interface Footnote {
  /** The last few words before its mark. */
  lemma: string;
  number: number;
  paragraphId: string;
  text: string;
}

export const FOOTNOTES_SCHEMA = `
create table footnote (
  paragraph_id text not null references paragraph (id),
  number integer not null,
  lemma text not null,
  text text not null,
  primary key (paragraph_id, number)
) without rowid;
`;

export const readFootnotes = (
  db: ContentDatabase,
  sectionId: string
): Promise<Footnote[]> =>
  db.all<Footnote>(
    `select paragraph_id as paragraphId, number, lemma, f.text
     from footnote f join paragraph p on p.id = paragraph_id
     where p.section_id = ? order by number`,
    [sectionId]
  );
