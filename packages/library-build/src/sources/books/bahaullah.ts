import {
  BAHAULLAH,
  EDITORS,
  HOUSE_OF_JUSTICE,
  SHOGHI_EFFENDI,
} from "../authors";
import type { BookFacts, PrintedSection } from "../xhtml/facts";
import { byNumber, byTitle, epigraph, printedHead } from "./naming";

const NUMBERED_TABLETS = 16;

export const TABLETS: BookFacts = {
  id: "tablets",
  title: "Tablets of Bahá’u’lláh",
  author: BAHAULLAH,
  file: "tablets-bahaullah.xhtml",
  sectionCount: NUMBERED_TABLETS + 23,
  end: "h2:contains('Passages Translated')",
  roles: [
    [".ic:contains('Excerpts from Other') > .te", "omit"],
    ["h2:contains('Excerpts from Other')", "part"],
    [".hc p.zd:not(.l + p)", "note"],
  ],
  opens: "div.dd > p.zd:first-child",
  name: (section, { inPart }) =>
    section.number
      ? {
          ...byNumber("Tablets of Bahá’u’lláh", section),
          citation: byTitle("Tablets of Bahá’u’lláh", section).citation,
        }
      : {
          key: `excerpt-${inPart}`,
          part: section.parts[0],
          title: `Excerpt ${inPart}`,
          citation: "Tablets of Bahá’u’lláh, Excerpts from Other Tablets",
        },
};

export const DAYS_OF_REMEMBRANCE: BookFacts = {
  id: "days-remembrance",
  title: "Days of Remembrance",
  author: BAHAULLAH,
  file: "days-remembrance.xhtml",
  sectionCount: 1 + 45,
  end: "h2:contains('Key to Passages')",
  roles: [["h2:not(:contains('Preface'))", "part"]],
  name: (section) =>
    section.number
      ? byNumber("Days of Remembrance", section)
      : { ...byTitle("Days of Remembrance", section), author: EDITORS },
};

export const IQAN: BookFacts = {
  id: "iqan",
  title: "The Kitáb-i-Íqán",
  author: BAHAULLAH,
  file: "kitab-i-iqan.xhtml",
  sectionCount: 2 + 2,
  roles: [
    [".hc p.zd + p", "attribution"],
    ["p.xc.ub", "note"],
  ],
  name: (section, { inBook }) => {
    if (inBook === 1) {
      return epigraph("The Kitáb-i-Íqán", BAHAULLAH);
    }
    const name = byTitle("The Kitáb-i-Íqán", section);
    return inBook === 2
      ? { ...name, author: SHOGHI_EFFENDI }
      : { ...name, key: String(inBook - 2) };
  },
};

const AQDAS_TITLE = "The Kitáb-i-Aqdas";
const NOTE_NUMBER = /^\d+/;

/** By the first words of the printed title. */
const AQDAS_DIVISIONS: Record<string, { author?: string; key: string }> = {
  Preface: { key: "preface", author: EDITORS },
  Introduction: { key: "introduction", author: HOUSE_OF_JUSTICE },
  "A Description": { key: "description", author: SHOGHI_EFFENDI },
  "Some Texts": { key: "supplementary", author: EDITORS },
  "The Tablet of Ishráqát": { key: "eighth-ishraq" },
  Questions: { key: "questions" },
  Synopsis: { key: "synopsis", author: EDITORS },
};

function nameAqdasSection(section: PrintedSection) {
  const head = printedHead(section);
  const note = NOTE_NUMBER.exec(head.title)?.[0];
  if (note) {
    const citation = `${AQDAS_TITLE}, note ${note}`;
    return { ...head, key: `note-${note}`, citation, author: EDITORS };
  }
  if (head.title === AQDAS_TITLE) {
    return { ...head, key: "text", citation: AQDAS_TITLE };
  }
  const division = Object.entries(AQDAS_DIVISIONS).find(([opening]) =>
    head.title.startsWith(opening)
  );
  return { ...byTitle(AQDAS_TITLE, section), ...division?.[1] };
}

export const AQDAS: BookFacts = {
  id: "aqdas",
  title: AQDAS_TITLE,
  author: BAHAULLAH,
  file: "kitab-i-aqdas.xhtml",
  sectionCount: 12 + 194,
  end: "h2:contains('Key to Passages')",
  roles: [
    ["h2:contains('Notes')", "part"],
    ["p.s.ob", "title"],
    [".ic > p", "subtitle"],
    ["div:has(> .l) > blockquote + p", "note"],
    ["p.if + p.hb", "note"],
    ["p.l + p.zd, div:has(> .l) > blockquote > p.kd", "rubric"],
  ],
  name: nameAqdasSection,
};

export const SUMMONS: BookFacts = {
  id: "summons",
  title: "The Summons of the Lord of Hosts",
  author: BAHAULLAH,
  file: "summons-lord-hosts.xhtml",
  sectionCount: 1 + 5 + 5,
  end: "h2:contains('Endnotes')",
  roles: [["p.c.p", "title"]],
  name: (section, { inBook }) => {
    const name = byTitle("The Summons of the Lord of Hosts", section);
    // The Súriy-i-Haykal runs on through the five addresses to rulers.
    const isHaykal = inBook >= 2 && inBook <= 7;
    return {
      ...name,
      part: isHaykal ? "Súriy-i-Haykal" : null,
      author: inBook === 1 ? HOUSE_OF_JUSTICE : BAHAULLAH,
    };
  },
};

const EPISTLE_TITLE = "Epistle to the Son of the Wolf";

export const EPISTLE: BookFacts = {
  id: "epistle",
  title: EPISTLE_TITLE,
  author: BAHAULLAH,
  file: "epistle-son-wolf.xhtml",
  sectionCount: 1,
  name: () => ({ key: "1", title: EPISTLE_TITLE, citation: EPISTLE_TITLE }),
};
