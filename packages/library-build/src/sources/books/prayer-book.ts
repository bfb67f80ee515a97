import { ABDUL_BAHA, BAHAULLAH, THE_BAB } from "../authors";
import type { BookFacts, Placement, PrintedSection } from "../xhtml/facts";
import { slug } from "./naming";

const TITLE = "Bahá’í Prayers";
const VISITATION = "Tablets of Visitation";
const AUTHORS = [BAHAULLAH, THE_BAB, ABDUL_BAHA];

const under = (heading: string) => `div:has(> .ic > h2:contains('${heading}'))`;

// Each has an attribution of its own, which must not end a prayer.
const EPIGRAPHS = [
  `${under("Obligatory Prayers")} > div:not(:has(.l)) > p`,
  "p.l + p.zd.hb",
  "p.l + p.zd.hb + p.ac",
].join(", ");

const EDITORS_NOTES = [
  EPIGRAPHS,
  "p.kf.c:not(.jb)",
  "p.zd:not(.cb):contains('The Prayer for the Dead is')",
  "p.zd:contains('The pledge of marriage')",
  "div:has(> .l:contains('The Fast')) > p:not(.l)",
  "p.l:contains('Intercalary Days') + div > p",
  "p.l:contains('Naw-Rúz') + div > p",
  "p.dd.zd.hb",
].join(", ");

function authorOf({ paragraphs }: PrintedSection) {
  const signature = paragraphs.at(-1)?.text ?? "";
  const author = AUTHORS.find((name) => slug(name) === slug(signature));
  if (!author) {
    throw new Error(`A prayer ends without its author: “${signature}”.`);
  }
  return author;
}

function namePrayer(section: PrintedSection, { inPart }: Placement) {
  const part = section.parts.at(-1) ?? "Opening";
  const [category = part] = part.split(":");
  const printedTitle =
    part === VISITATION ? "Tablet of Visitation" : section.titles[0];
  const title = printedTitle ?? `${category} ${inPart}`;
  return {
    key: `${slug(category.replace(" Prayers", ""))}-${inPart}`,
    part,
    title,
    subtitle: printedTitle ? null : section.groups[0],
    author: authorOf(section),
    citation: `${TITLE}, ${printedTitle ?? category}`,
  };
}

export const PRAYER_BOOK: BookFacts = {
  id: "prayers",
  title: TITLE,
  author: `${BAHAULLAH}, the Báb and ${ABDUL_BAHA}`,
  file: "bahai-prayers.xhtml",
  sectionCount: 225,
  keepsFootnotes: true,
  roles: [
    [EDITORS_NOTES, "note"],
    [`p.l:contains('${VISITATION}')`, "part"],
    [`${under("Obligatory Prayers")} p.l`, "title"],
    [`${under("Special Tablets")} p.l`, "title"],
    ["p.kf.c:contains('Prayer for the Dead')", "title"],
    ["p.kf.c:contains('The Long Healing Prayer')", "title"],
    ["h2, p.l", "part"],
    ["p.kf.c", "group"],
    ["p.kf, p.kd.z", "rubric"],
  ],
  leadIn: EPIGRAPHS,
  closes: `p.hb.ac:not(${EPIGRAPHS})`,
  name: namePrayer,
};
