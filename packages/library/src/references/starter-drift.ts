import { parseReference } from "./reference";

/**
 * Paragraphs that the starter's older printings punctuate differently, each with
 * the number of opening sentences that still agree with the publisher's text. A
 * sentence range that reaches further is passed over in the starter.
 */
export const STARTER_DRIFT: Readonly<Record<string, number>> = {
  "gleanings.16.3": 4,
  "gleanings.22.8": 0,
  "gleanings.44.1": 0,
  "gleanings.117.1": 6,
};

export function driftsInStarter(text: string): boolean {
  const reference = parseReference(text);
  const agreeing = STARTER_DRIFT[reference.id] ?? Number.POSITIVE_INFINITY;
  return reference.kind === "sentences" && reference.range.last > agreeing;
}
