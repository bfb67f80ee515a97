import type { Piece } from "@devotional/library";
import type { Corpus } from "../../corpus";
import { resolveReference } from "../../references";
import { FAST_MEDITATIONS } from "../rules";
import type { Occasion, Season } from "../tags";

/** A prayer that may come only at these times; never, if there are none. */
export interface RestrictedPrayer {
  only: (Occasion | Season)[];
  piece: Piece;
}

interface Restriction {
  /** Categories, subcategories and titles in the prayer book. */
  categories: string[];
  /** Sections of Prayers and Meditations, which has no categories. */
  meditations: number[];
  only: (Occasion | Season)[];
}

/** Kept apart from the pools' tags, so that a wrong tag fails the build. */
const RESTRICTIONS: Restriction[] = [
  {
    only: [],
    categories: [
      "Obligatory Prayers",
      "America",
      "Children",
      "The Departed",
      "Husbands",
      "The Fund",
      "For Women",
      "For Infants",
      "The Long Healing Prayer",
      "Marriage",
      "Prayers for Teaching from the Tablets of the Divine Plan",
      "Women",
      "Youth",
      "Ḥuqúqu’lláh: The Right of God",
      "Martyrs and Their Families",
      "Spiritual Assembly",
      "Gatherings",
      "Fire Tablet",
      "Tablet of the Holy Mariner",
    ],
    meditations: [19, 146, 147, 164, 167, 169, 174, 181, 182, 183],
  },
  {
    only: ["morning"],
    categories: ["Morning"],
    meditations: [144, 156, 158, 175],
  },
  { only: ["evening"], categories: ["Evening"], meditations: [171, 172] },
  {
    only: ["fast"],
    categories: ["The Fast"],
    meditations: FAST_MEDITATIONS,
  },
  { only: ["ayyam-i-ha"], categories: ["Intercalary Days"], meditations: [45] },
  { only: ["naw-ruz"], categories: ["Naw-Rúz"], meditations: [46, 57, 58] },
  {
    only: [
      "ascension-of-bahaullah",
      "martyrdom-of-the-bab",
      "day-of-the-covenant",
      "ascension-of-abdul-baha",
    ],
    categories: ["Tablets of Visitation"],
    meditations: [180],
  },
];

export function restrictedPrayers(corpus: Corpus): RestrictedPrayer[] {
  const prayerBook = corpus.book("prayers")?.sections;
  const idsIn = (category: string) => {
    const sections = prayerBook?.filter(({ part, subtitle, title }) =>
      [part, subtitle, title].includes(category)
    );
    if (sections?.length === 0) {
      throw new Error(`The prayer book has no category "${category}".`);
    }
    return sections?.map(({ id }) => id) ?? [];
  };
  return RESTRICTIONS.flatMap(({ only, categories, meditations }) =>
    [
      ...categories.flatMap(idsIn),
      ...meditations.map((number) => `prayers-meditations.${number}`),
    ].flatMap((id) => {
      const piece = resolveReference(corpus, id);
      return piece ? [{ only, piece }] : [];
    })
  );
}
