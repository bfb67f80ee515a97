import { type Piece, referencedSectionId, textOf } from "@devotional/library";

const RUN_LENGTH = 8;
/** About two lines' worth: more than the closing formulas that prayers share. */
const MANY_RUNS = 20;
const SHARE_OF_SHORTER = 1 / 3;
const MARKS = /[\p{M}’‘'\-‑]/gu;
const WORD = /\p{L}+/gu;

export function wordsOf(piece: Piece): string[] {
  const folded = textOf(piece).normalize("NFD").replace(MARKS, "");
  return folded.toLowerCase().match(WORD) ?? [];
}

function runsOf(words: string[]): Set<string> {
  const runs = new Set<string>();
  for (let end = RUN_LENGTH; end <= words.length; end += 1) {
    runs.add(words.slice(end - RUN_LENGTH, end).join(" "));
  }
  return runs;
}

const shareParagraph = (one: Piece, other: Piece) =>
  one.paragraphs.some(({ id }) => other.paragraphs.some((p) => p.id === id));

/**
 * For each piece, those that a reader would take for the same text, itself
 * included: overlapping excerpts, and two books' printings of one passage.
 */
export function findSameTexts<Item extends { piece: Piece }>(
  items: Item[]
): Map<Item, Set<Item>> {
  const texts = items.map((item) => {
    const words = wordsOf(item.piece);
    const line = ` ${words.join(" ")} `;
    const sectionId = referencedSectionId(item.piece.reference);
    return {
      item,
      line,
      sectionId,
      runs: runsOf(words),
      same: new Set([item]),
    };
  });
  type Text = (typeof texts)[number];
  const link = (one: Text, other: Text) => {
    one.same.add(other.item);
    other.same.add(one.item);
  };

  const holdersOfRun = new Map<string, Text[]>();
  for (const text of texts) {
    const shared = new Map<Text, number>();
    for (const run of text.runs) {
      const holders = holdersOfRun.get(run) ?? [];
      for (const holder of holders) {
        shared.set(holder, (shared.get(holder) ?? 0) + 1);
      }
      holders.push(text);
      holdersOfRun.set(run, holders);
    }
    for (const [other, count] of shared) {
      const shorter = Math.min(text.runs.size, other.runs.size);
      // What two parts of one section have in common is a refrain.
      const isSame =
        text.sectionId === other.sectionId
          ? shareParagraph(text.item.piece, other.item.piece)
          : count >= Math.min(MANY_RUNS, shorter * SHARE_OF_SHORTER);
      if (isSame) {
        link(text, other);
      }
    }
  }
  for (const short of texts.filter(({ runs }) => runs.size === 0)) {
    for (const other of texts.filter(({ line }) => line.includes(short.line))) {
      link(short, other);
    }
  }
  return new Map(texts.map(({ item, same }) => [item, same]));
}
