import type { SectionParagraph } from "@devotional/library";
import { markMatches, type Query } from "@devotional/library/search";
import type { ParagraphMarks } from "@devotional/storage";
import { Text as Span } from "react-native";
import { COLOURS } from "@/components/marks/colours";
import { linesOf, runsOn } from "@/components/scripture/lines";
import { MatchedText } from "@/components/scripture/MatchedText";
import { ScriptureText } from "@/components/scripture/ScriptureText";
import { cn } from "@/lib/theme/cn";

/** With no line height on a phone: iOS would give it to the whole paragraph. */
const NUMBER = "font-regular text-[0.875rem] text-ink-soft web:leading-none";

interface Props {
  colour: ParagraphMarks["colour"];
  paragraph: SectionParagraph;
  query: Query | null;
}

/** A paragraph's words, with its printed number, its highlight and a search's matches. */
export function ParagraphText({ paragraph, colour, query }: Props) {
  const { kind, text, printedNumber } = paragraph;
  const runs = query && markMatches(text, query);
  return linesOf(paragraph).map((line) => {
    const words = runs ? <MatchedText runs={runsOn(line, runs)} /> : line.text;
    return (
      <ScriptureText
        className={cn(kind === "heading" && "pt-2")}
        key={line.start}
        kind={kind}
        {...(kind === "heading" && { role: "heading", "aria-level": 3 })}
      >
        {printedNumber && line.start === 0 ? (
          <Span className={NUMBER}>{`${printedNumber}\u2002`}</Span>
        ) : null}
        {colour ? (
          <Span
            className={cn("text-ink", COLOURS[colour].className)}
            testID={`highlight-${colour}`}
          >
            {words}
          </Span>
        ) : (
          words
        )}
      </ScriptureText>
    );
  });
}
