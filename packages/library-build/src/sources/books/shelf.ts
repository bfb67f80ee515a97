import type { BookFacts } from "../xhtml/facts";
import {
  DIVINE_PLAN,
  MEMORIALS,
  PARIS_TALKS,
  SELECTIONS_OF_ABDUL_BAHA,
  SOME_ANSWERED_QUESTIONS,
  WILL_AND_TESTAMENT,
} from "./abdul-baha";
import {
  AQDAS,
  DAYS_OF_REMEMBRANCE,
  EPISTLE,
  IQAN,
  SUMMONS,
  TABLETS,
} from "./bahaullah";
import { PRAYER_BOOK } from "./prayer-book";
import {
  ADMINISTRATION,
  ADVENT,
  CITADEL,
  DECISIVE_HOUR,
  GOD_PASSES_BY,
  PROMISED_DAY,
  WORLD_ORDER,
} from "./shoghi-effendi";
import { GLEANINGS, HIDDEN_WORDS, MEDITATIONS } from "./starter-books";
import { SELECTIONS_OF_THE_BAB } from "./the-bab";

/** The full edition's books in library order. The messages follow them. */
export const SHELF: BookFacts[] = [
  PRAYER_BOOK,
  HIDDEN_WORDS,
  GLEANINGS,
  MEDITATIONS,
  TABLETS,
  DAYS_OF_REMEMBRANCE,
  IQAN,
  AQDAS,
  SUMMONS,
  EPISTLE,
  SELECTIONS_OF_THE_BAB,
  SELECTIONS_OF_ABDUL_BAHA,
  SOME_ANSWERED_QUESTIONS,
  PARIS_TALKS,
  DIVINE_PLAN,
  MEMORIALS,
  WILL_AND_TESTAMENT,
  ADVENT,
  WORLD_ORDER,
  PROMISED_DAY,
  GOD_PASSES_BY,
  ADMINISTRATION,
  CITADEL,
  DECISIVE_HOUR,
];
