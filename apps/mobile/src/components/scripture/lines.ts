import type { Paragraph } from "@devotional/library";
import type { Run } from "@devotional/library/search";

type Line = Pick<Run, "start" | "text">;

/** Verse is set a line at a time, with gaps, so that a wrapped line is not taken for a new one. */
export const linesOf = ({ kind, text }: Paragraph): Line[] =>
  kind === "verse"
    ? Array.from(text.matchAll(/.+/g), ({ 0: line, index }) => ({
        start: index,
        text: line,
      }))
    : [{ start: 0, text }];

/** The parts of a paragraph's runs that fall on one of its lines. */
export const runsOn = (line: Line, runs: Run[]): Run[] =>
  runs.flatMap(({ start, text, isMatch }) => {
    const shown = line.text.slice(
      Math.max(0, start - line.start),
      Math.max(0, start + text.length - line.start)
    );
    return shown ? { start, text: shown, isMatch } : [];
  });
