import { splitSentences } from "@devotional/library";
import type { PoolEntry } from "./pools";
import { OCCASIONS, type Occasion, type Role } from "./tags";

/** Signs that a text depends on what comes before it in its book. */
const OUT_OF_CONTEXT: [sign: RegExp, fault: string][] = [
  [
    /^(?:And|But|Hence|However|In like manner|Likewise|Moreover|Then|Therefore|Therein|Thus|Wherefore)\b/,
    "it opens in the middle of an argument",
  ],
  [
    /^(?:[^\s.!?]+ ){1,3}(?:however|moreover|then|therefore)\b/,
    "it opens in the middle of an argument",
  ],
  [
    /^As (?:for|to)\b|\bthou (?:hast asked|didst write) (?:Me|of|about|concerning|regarding)\b/i,
    "it answers a letter",
  ],
  [
    /\b(?:first|second|third|\p{L}+th) (?:Ṭaráz|Tajallí|Ishráq|Glad-Tidings|leaf of)/u,
    "it is labelled as one of a series",
  ],
];

/** Words that are true at only one end of the day. */
const HOURS: Record<Occasion, RegExp> = {
  morning:
    /\b(?:this (?:morning|dawntide)|is (?:daybreak|early morning)|morning light of Thy favor|wakened me (?:from|out of) my sleep)\b/i,
  evening:
    /\b(?:this (?:evening|(?:is th(?:e|at) |is a )?(?:\w+ )?night)|(?:seeketh|choose) to sleep|broken my fast|break it now)\b/i,
};

/** Words that a devotee alone, and in good health, could not say as their own. */
const PARTICULAR_PRAYERS: [sign: RegExp, fault: string][] = [
  [
    /\b(?:I am (?:sore )?sick|this ailing one|ocean of Thy healing)\b/,
    "it is a prayer for the sick",
  ],
  [
    /\b(?:these (?:are )?(?:Thy )?(?:feeble )?(?:faces|servants|souls)|this (?:assemblage|gathering|meeting))\b/i,
    "it is a prayer for a gathering",
  ],
];

/** A capital inside a sentence, or a first word, that is not the head of "He Who…". */
const PRONOUN =
  /(?:^|[\p{L},;] )(?:He|His|Him|Himself)\b(?!,? (?:[Ww]ho|that\b|is My))/u;
/** A name or title. */
const NAMED =
  /\b(?:God|Lord|King|Creator|Most High|Son of Him|Beloved|Báb|Bahá|Beauty|Almighty|All-\p{Lu}|Self-Su|Manifestation|Ancient of Days|Desire of|Who(?:m|se)? \p{Ll}+ (?!it that))/u;
const OF_CREATION = /\b(?:creat|handiwork)/i;

/** Within a devotion, words on creation imply the Creator; a passage is shown alone. */
function hasDanglingPronoun(text: string, roles: Role[]): boolean {
  const [opening = ""] = splitSentences(text);
  const isImplied = !roles.includes("passage") && OF_CREATION.test(text);
  return PRONOUN.test(opening) && !NAMED.test(text) && !isImplied;
}

/** The faults that a pattern can find. Others are found only by reading. */
export function faultOfWording(
  text: string,
  { occasions, roles }: PoolEntry
): string | undefined {
  const signs = roles.includes("prayer") ? PARTICULAR_PRAYERS : OUT_OF_CONTEXT;
  const [, fault] = signs.find(([sign]) => sign.test(text)) ?? [];
  if (fault) {
    return fault;
  }
  if (hasDanglingPronoun(text, roles)) {
    return 'it never says who "He" is';
  }
  const hour = OCCASIONS.find((occasion) => HOURS[occasion].test(text));
  if (hour && occasions.some((occasion) => occasion !== hour)) {
    return `it is for the ${hour} alone, so tag it "${hour}"`;
  }
  if (hour && roles.includes("passage")) {
    return `it is for the ${hour}, and a passage is shown all day`;
  }
}
