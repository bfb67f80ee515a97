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
const NARROW = /[ ijlft.,;:!‘’()-]/;
const SANS_SERIF_SPREAD = 1.08;

interface Box {
  height: number;
  width: number;
}

function emsOf(text: string) {
  let ems = 0;
  for (const letter of text) {
    if (NARROW.test(letter)) {
      ems += WIDTHS.narrow;
    } else {
      ems += CAPITAL.test(letter) ? WIDTHS.capital : WIDTHS.other;
    }
  }
  return ems;
}

function countLines(text: string, emsPerLine: number) {
  let lines = 0;
  for (const line of text.split("\n")) {
    let used = Number.POSITIVE_INFINITY;
    for (const word of line.split(" ")) {
      const ems = emsOf(word);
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
 * The largest type at which the whole quote fits the box, between a line of
 * caption and its source; or 0, since a quote is never cut.
 */
export function quoteSizeIn(
  box: Box,
  { quote, source }: Pick<WidgetQuote, "quote" | "source">
): number {
  if (box.width <= 0) {
    return 0;
  }
  const { captionSize, gap, lineHeight } = WIDGET_TYPE;
  const captionLines =
    1 + countLines(source, box.width / (captionSize * SANS_SERIF_SPREAD));
  const room = box.height - captionLines * captionSize * lineHeight - 2 * gap;
  return (
    QUOTE_SIZES.find(
      (size) => countLines(quote, box.width / size) * size * lineHeight <= room
    ) ?? 0
  );
}
