import type { Devotion } from "@devotional/library";
import { PieceView } from "@/components/scripture/PieceView";
import { Part } from "@/components/ui/part";
import type { Accent } from "@/lib/theme/colors";

const PARTS = [
  ["quote", "Quote"],
  ["reading", "Reading"],
  ["prayer", "Prayer"],
] as const;

interface Props {
  accent: Accent;
  devotion: Devotion;
}

export function DevotionText({ devotion, accent }: Props) {
  return PARTS.map(([part, label]) => (
    <Part accent={accent} key={part} label={label}>
      <PieceView isQuote={part === "quote"} piece={devotion[part]} />
    </Part>
  ));
}
