import type { WidgetQuote } from "./entries";

/** In points. Widgets set their type at fixed sizes, so that a fit can be known beforehand. */
export const WIDGET_TYPE = {
  captionSize: 11,
  gap: 4,
  lineHeight: 1.25,
};

const QUOTE_SIZES = [22, 20, 18, 16, 15, 14, 13, 12];

/** Ems, set wide of the faces in use, since neither platform lets us measure. */
const WIDTHS = { capital: 0.74, other: 0.54, narrow: 0.32 };
const CAPITAL = /[\p{Lu}mw—…]/u;
const NARROW = /[ijlft.,;:!‘’()-]/;
const SANS_SERIF_SPREAD = 1.08;

interface Box {
  height: number;
  width: number;
}

// Regular expressions are slow on Hermes, so each letter is classified once.
const letterWidths = new Map<string, number>();

function classify(letter: string) {
  const wider = CAPITAL.test(letter) ? WIDTHS.capital : WIDTHS.other;
  const width = NARROW.test(letter) ? WIDTHS.narrow : wider;
  letterWidths.set(letter, width);
  return width;
}

function emsOf(word: string) {
  let ems = 0;
  for (const letter of word) {
    ems += letterWidths.get(letter) ?? classify(letter);
  }
  return ems;
}

/** The widths of the words in each line of verse or paragraph. */
const measure = (text: string) =>
  text.split("\n").map((paragraph) => paragraph.split(" ").map(emsOf));

function countLines(paragraphs: number[][], emsPerLine: number) {
  let lines = 0;
  for (const words of paragraphs) {
    let used = emsPerLine;
    for (const ems of words) {
      used += WIDTHS.narrow + ems;
      if (used > emsPerLine) {
        lines += Math.ceil(ems / emsPerLine);
        used = ems;
      }
    }
  }
  return lines;
}

/**
 * Measures a quote once. The result gives, for a box, the largest type at which
 * the whole quote fits between a line of caption and its source; or 0, since a
 * quote is never cut.
 */
export function quoteFitter(
  text: Pick<WidgetQuote, "quote" | "source">
): (box: Box) => number {
  const quote = measure(text.quote);
  const source = measure(text.source);
  const totalEms = quote.flat().reduce((sum, ems) => sum + ems, 0);
  const { captionSize, gap, lineHeight } = WIDGET_TYPE;
  return ({ width, height }) => {
    if (width <= 0) {
      return 0;
    }
    const captionLines =
      1 + countLines(source, width / (captionSize * SANS_SERIF_SPREAD));
    const room = height - captionLines * captionSize * lineHeight - 2 * gap;
    const fits = (size: number) => {
      const lines = Math.floor(room / (size * lineHeight));
      // Most sizes fail on length alone, with no need to wrap the words.
      return (
        totalEms <= (lines * width) / size &&
        countLines(quote, width / size) <= lines
      );
    };
    return QUOTE_SIZES.find(fits) ?? 0;
  };
}
