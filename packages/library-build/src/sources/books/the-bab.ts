import { THE_BAB } from "../authors";
import type { BookFacts } from "../xhtml/facts";

const TITLE = "Selections from the Writings of the Báb";

/** The seven parts by a word of their titles: key, and name in a citation. */
const PARTS = [
  { word: "Addresses", key: "tablets", cited: "Tablets and Addresses" },
  { word: "Qayyúmu", key: "qayyumul-asma", cited: "Qayyúmu’l-Asmá’" },
  { word: "Bayán", key: "bayan", cited: "Persian Bayán" },
  { word: "Dalá", key: "seven-proofs", cited: "Dalá’il-i-Sab‘ih" },
  { word: "Kitáb", key: "kitab-i-asma", cited: "Kitáb-i-Asmá’" },
  { word: "Various", key: "various", cited: "Various Writings" },
  { word: "Prayers", key: "prayers", cited: "Prayers and Meditations" },
];

/** Where in its book an excerpt comes from, as printed at its end. */
const PLACE = /(?<=\s)(Chapter [IVXLC]+|[IVX]+, \d+)\.$/;

export const SELECTIONS_OF_THE_BAB: BookFacts = {
  id: "selections-bab",
  title: TITLE,
  author: THE_BAB,
  file: "selections-writings-bab.xhtml",
  sectionCount: 201,
  end: "h2:contains('Key to Passages')",
  roles: [
    [".ic .te, .ic .j", "omit"],
    ["h2", "part"],
  ],
  opens: "div.dd > p:first-child",
  trailingNote: PLACE,
  name: (
    { paragraphs, parts: [heading = ""], titles: [title] },
    { inPart }
  ) => {
    const part = PARTS.find(({ word }) => heading.includes(word));
    if (!part) {
      throw new Error(`${TITLE} has an unknown part, “${heading}”.`);
    }
    // Our count of the excerpts would pass for a chapter's number.
    const place = PLACE.exec(paragraphs.at(-1)?.text ?? "")?.[1];
    const name =
      title ?? (place ? `${part.cited}, ${place}` : `${part.cited} ${inPart}`);
    return {
      key: `${part.key}-${inPart}`,
      part: heading,
      title: name,
      citation: `${TITLE}, ${name}`,
    };
  },
};
