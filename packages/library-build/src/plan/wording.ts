import type { PoolEntry } from "./pools";
import { OCCASIONS, type Occasion } from "./tags";

/** Signs that a text leans on what comes before it in its book. */
const LEANINGS: [sign: RegExp, fault: string][] = [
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
    /\b(?:this (?:blessed night|evening)|(?:seeketh|choose) to sleep|broken my fast|break it now)\b/i,
};

/** A Holy Day's night comes before its date, whose evening devotion is a day late for it. */
const HOLY_NIGHT = /\bThis is th(?:e|at) (?:\w+ )?night\b/;

/** The weaknesses that a text's own words betray. The rest take reading. */
export function faultOfWording(
  text: string,
  { occasions, roles }: PoolEntry
): string | undefined {
  const leaning = LEANINGS.find(([sign]) => sign.test(text));
  if (leaning) {
    return leaning[1];
  }
  if (HOLY_NIGHT.test(text)) {
    return "it is for the eve of a Holy Day, and devotions follow the civil date";
  }
  const hour = OCCASIONS.find((occasion) => HOURS[occasion].test(text));
  if (hour && occasions.some((occasion) => occasion !== hour)) {
    return `it is for the ${hour} alone, so tag it "${hour}"`;
  }
  if (hour && roles.includes("passage")) {
    return `it is for the ${hour}, and a passage is shown all day`;
  }
}
