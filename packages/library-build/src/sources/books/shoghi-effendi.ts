import { ABDUL_BAHA, BAHAULLAH, SHOGHI_EFFENDI } from "../authors";
import type { BookFacts } from "../xhtml/facts";
import { byNumber, byTitle, epigraph, printedHead } from "./naming";

const ADVENT_TITLE = "The Advent of Divine Justice";

export const ADVENT: BookFacts = {
  id: "advent",
  title: ADVENT_TITLE,
  author: SHOGHI_EFFENDI,
  file: "advent-divine-justice.xhtml",
  sectionCount: 18,
  leadIn: "p.ob, p.fd",
  outline: {
    parts: "nav > ul > li > a[href], nav > ul > li > h3 > a[href]",
    sections:
      "nav > ul > li > a[href], nav > ul > li > ul > li > a[href], nav > ul > li > ul > li > h3 > a[href]",
  },
  name: (section, { inBook }) => ({
    ...printedHead(section),
    key: String(inBook),
    citation: ADVENT_TITLE,
  }),
};

const WORLD_ORDER_TITLE = "The World Order of Bahá’u’lláh";
const DISPENSATION = "The Dispensation of Bahá’u’lláh";
/** The sixth letter is printed in four parts. */
const LETTER_KEYS = "1 2 3 4 5 6-1 6-2 6-3 6-4 7".split(" ");

export const WORLD_ORDER: BookFacts = {
  id: "world-order",
  title: WORLD_ORDER_TITLE,
  author: SHOGHI_EFFENDI,
  file: "world-order-bahaullah.xhtml",
  sectionCount: 1 + LETTER_KEYS.length,
  roles: [
    [".hc p.zd + p", "attribution"],
    [`.ic ~ p.l, h2:contains('${DISPENSATION}')`, "omit"],
  ],
  name: (section, { inBook }) => {
    const key = LETTER_KEYS[inBook - 2];
    if (!key) {
      return epigraph(WORLD_ORDER_TITLE, BAHAULLAH);
    }
    const { title } = printedHead(section);
    const part = key.startsWith("6") ? DISPENSATION : null;
    const letter = part ?? title;
    const citation = letter.startsWith(WORLD_ORDER_TITLE)
      ? letter
      : `${WORLD_ORDER_TITLE}, ${letter}`;
    return { key, part, title, citation };
  },
};

export const PROMISED_DAY: BookFacts = {
  id: "promised-day",
  title: "The Promised Day Is Come",
  author: SHOGHI_EFFENDI,
  file: "promised-day-come.xhtml",
  sectionCount: 34,
  name: (section, { inBook }) => ({
    ...printedHead(section),
    key: String(inBook),
    citation: "The Promised Day Is Come",
  }),
};

export const GOD_PASSES_BY: BookFacts = {
  id: "god-passes-by",
  title: "God Passes By",
  author: SHOGHI_EFFENDI,
  file: "god-passes-by.xhtml",
  sectionCount: 1 + 25 + 1,
  roles: [
    [".ic:has(> .j) > *", "part"],
    ["p.c.p", "number"],
    ["p:contains('[END]')", "note"],
  ],
  name: (section, { inBook }) =>
    section.number
      ? {
          ...byNumber("God Passes By", section),
          key: String(inBook - 1),
          part: section.parts.join(", ").replace("Period ", "Period: "),
        }
      : { ...byTitle("God Passes By", section), part: null },
};

const FULL_STOP = /\.$/;

export const ADMINISTRATION: BookFacts = {
  id: "administration",
  title: "Bahá’í Administration",
  author: SHOGHI_EFFENDI,
  file: "bahai-administration.xhtml",
  sectionCount: 1 + 54,
  roles: [
    ["h2:contains('Will and Testament')", "title"],
    [".ic > :nth-child(-n+2)", "part"],
    [".ic > *", "omit"],
  ],
  name: (section, { inBook }) => {
    const { part, title: printed } = printedHead(section);
    const title = printed.replace(FULL_STOP, "");
    const name = { part, title, citation: `Bahá’í Administration, ${title}` };
    return inBook === 1
      ? { ...name, key: "will", author: ABDUL_BAHA }
      : { ...name, key: String(inBook - 1) };
  },
};

export const CITADEL: BookFacts = {
  id: "citadel",
  title: "Citadel of Faith",
  author: SHOGHI_EFFENDI,
  file: "citadel-faith.xhtml",
  sectionCount: 82 + 38,
  roles: [
    ["h2", "part"],
    ["p.eb, p.hb", "note"],
  ],
  name: (section, { inBook }) => ({
    ...byTitle("Citadel of Faith", section),
    key: String(inBook),
  }),
};

export const DECISIVE_HOUR: BookFacts = {
  id: "decisive-hour",
  title: "This Decisive Hour",
  author: SHOGHI_EFFENDI,
  file: "decisive-hour.xhtml",
  sectionCount: 165,
  end: "h2:contains('Notes')",
  name: (section) => byNumber("This Decisive Hour", section),
};
