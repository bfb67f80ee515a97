import {
  type Piece,
  referencedSectionId,
  splitSentences,
} from "@devotional/library";
import type { Corpus } from "../corpus";
import { holds, resolveReference } from "./resolve";

const LAW = "gives a law without its exemption";
const PERSON = "does not say of Whom it speaks";
const PLACE = "does not say of what place it speaks";
const REBUKE = "ends on a rebuke";

/** Words that mislead without certain others. */
const INSEPARABLE: [words: string, needed: string, fault: string][] = [
  ["aqdas.text.11:1", "aqdas.text.11:2", LAW],
  ["aqdas.text.17:1", "aqdas.text.17:7", LAW],
  ["aqdas.text.17:5", "aqdas.text.17:7", LAW],
  ["aqdas.text.18:3", "aqdas.text.17:7", LAW],
  ["days-remembrance.29.7:1", "days-remembrance.29.5:1", PERSON],
  ["days-remembrance.29.9:1", "days-remembrance.29.5:1", PERSON],
  ["days-remembrance.35.7:1", "days-remembrance.35.1", PERSON],
  ["gleanings.76.4:1", "gleanings.76.3:1", PERSON],
  ["gleanings.115.5:2", "gleanings.115.5:1", PERSON],
  ["gleanings.135.2:4", "gleanings.135.2:3", PERSON],
  ["prayers-meditations.178.9:1", "prayers-meditations.178.8:2", PERSON],
  ["selections-bab.bayan-27.2:4", "selections-bab.bayan-27.1:2", PERSON],
  ["some-answered-questions.8.2:1", "some-answered-questions.8.1:1", PERSON],
  ["days-remembrance.25.2:2", "days-remembrance.25.1:3", PLACE],
  ["gleanings.63.1:2", "gleanings.63.1:1", PLACE],
  ["days-remembrance.29.5:5", "days-remembrance.29.6", REBUKE],
  ["gleanings.14.2:4", "gleanings.14.3", REBUKE],
  ["gleanings.125.1", "gleanings.125.2", REBUKE],
];

const REBUKING =
  /\b(?:woe (?:betide|unto)|foolish ones|(?:evident|great|manifest) (?:error|loss)|shall never live|hath refused to seek|turned away from that)\b/i;

/** A whole section ends where its author ended it; any other ending was chosen. */
function isCutAtRebuke({ paragraphs, reference }: Piece): boolean {
  const ending = splitSentences(paragraphs.at(-1)?.text ?? "").at(-1) ?? "";
  return reference !== referencedSectionId(reference) && REBUKING.test(ending);
}

/** Throws if a text that is to be shown alone leaves out words that it needs. */
export function checkContext(corpus: Corpus, piece: Piece) {
  const section = `${referencedSectionId(piece.reference)}.`;
  const has = (reference: string) => {
    const part =
      reference.startsWith(section) && resolveReference(corpus, reference);
    return part && holds(piece, part);
  };
  const [, needed, fault] =
    INSEPARABLE.find(([words, others]) => has(words) && !has(others)) ?? [];
  if (fault) {
    throw new Error(`${piece.reference} ${fault}: it needs ${needed}`);
  }
  if (isCutAtRebuke(piece)) {
    throw new Error(`${piece.reference} ${REBUKE}`);
  }
}
