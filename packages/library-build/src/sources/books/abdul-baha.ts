import { ABDUL_BAHA, EDITORS } from "../authors";
import type { BookFacts } from "../xhtml/facts";
import { byNumber, byTitle } from "./naming";

/** Numbered sections, after any unnumbered front matter by other hands. */
function numberedBook(
  title: string
): Pick<BookFacts, "author" | "name" | "title"> {
  return {
    title,
    author: ABDUL_BAHA,
    name: (section) =>
      section.number
        ? byNumber(title, section)
        : { ...byTitle(title, section), author: EDITORS },
  };
}

export const SELECTIONS_OF_ABDUL_BAHA: BookFacts = {
  ...numberedBook(`Selections from the Writings of ${ABDUL_BAHA}`),
  id: "selections-abdul-baha",
  file: "selections-writings-abdul-baha.xhtml",
  sectionCount: 1 + 237,
  end: "h2:contains('Notes on Translations')",
  roles: [
    ["h2:contains('Selections')", "omit"],
    ["p:contains('[Addressed to the readers')", "note"],
    ["p.hb.md", "rubric"],
  ],
};

const SAQ = numberedBook("Some Answered Questions");

export const SOME_ANSWERED_QUESTIONS: BookFacts = {
  ...SAQ,
  id: "some-answered-questions",
  file: "some-answered-questions.xhtml",
  sectionCount: 2 + 84,
  end: "h2:contains('Notes')",
  roles: [
    [".ic:has(> .j) > *", "part"],
    ["p:contains('Question:')", "note"],
  ],
  name: (section, placement) => ({
    ...SAQ.name(section, placement),
    ...(placement.inBook === 2 && {
      key: "preface",
      author: "Laura Clifford Barney",
    }),
  }),
};

/** What the recorder and the questioners said. */
const OTHER_VOICES = [
  ".hc p",
  "p.hb",
  "p.zd:contains('Bahá said:')",
  "p:contains('An Indian said to')",
  "p:contains('An Indian said to') + p",
].join(", ");

export const PARIS_TALKS: BookFacts = {
  ...numberedBook("Paris Talks"),
  id: "paris-talks",
  file: "paris-talks.xhtml",
  sectionCount: 59,
  roles: [
    ["h2", "part"],
    [OTHER_VOICES, "note"],
  ],
  leadIn: ".hc p",
};

export const DIVINE_PLAN: BookFacts = {
  ...numberedBook("Tablets of the Divine Plan"),
  id: "divine-plan",
  file: "tablets-divine-plan.xhtml",
  sectionCount: 14,
  roles: [
    [".hc p", "note"],
    ["p.ub.hb", "heading"],
  ],
};

export const MEMORIALS: BookFacts = {
  ...numberedBook("Memorials of the Faithful"),
  id: "memorials",
  file: "memorials-faithful.xhtml",
  sectionCount: 69,
};

export const WILL_AND_TESTAMENT: BookFacts = {
  id: "will-testament",
  title: `Will and Testament of ${ABDUL_BAHA}`,
  author: ABDUL_BAHA,
  file: "will-testament-abdul-baha.xhtml",
  sectionCount: 3,
  roles: [["p.id:contains('Herein Follow')", "heading"]],
  leadIn: "p.id:contains('Herein Follow')",
  name: (section, { inBook }) => ({
    ...byTitle("Will and Testament", section),
    key: String(inBook),
  }),
};
