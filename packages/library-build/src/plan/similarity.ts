import { wordsOf } from "./same-text";
import type { Selection } from "./selections";

/** For each text, how much of its vocabulary each other text shares, from 0 to 1. */
export type Similarities = Map<Selection, Map<Selection, number>>;

/** Enough of a word to match "illumine" with "illumined". */
const STEM_LENGTH = 6;
/** A word in more of the texts than this says nothing about any of them. */
const COMMON_SHARE = 0.08;
const FAINT = 0.04;
const CLEAR = 0.2;

/** Cosine similarity of the texts' words, the rarer words weighing more. */
export function findSimilarities(selections: Selection[]): Similarities {
  const holders = new Map<string, number[]>();
  for (const [index, { piece }] of selections.entries()) {
    const stems = wordsOf(piece).map((word) => word.slice(0, STEM_LENGTH));
    for (const stem of new Set(stems)) {
      holders.set(stem, [...(holders.get(stem) ?? []), index]);
    }
  }

  const count = selections.length;
  const products = new Float64Array(count * count);
  const productOf = (one: number, other: number) =>
    products[one * count + other] ?? 0;
  for (const texts of holders.values()) {
    // A square root, unlike a logarithm, rounds alike on every machine.
    const weight =
      texts.length > count * COMMON_SHARE ? 0 : 1 / Math.sqrt(texts.length);
    for (const one of weight > 0 ? texts : []) {
      for (const other of texts) {
        products[one * count + other] = productOf(one, other) + weight;
      }
    }
  }

  return new Map(
    selections.map((selection, one) => {
      const similarities = new Map<Selection, number>();
      for (const [other, text] of selections.entries()) {
        const cosine =
          productOf(one, other) /
          Math.sqrt(productOf(one, one) * productOf(other, other));
        if (cosine > FAINT) {
          similarities.set(text, Math.min(1, cosine / CLEAR));
        }
      }
      return [selection, similarities];
    })
  );
}
