import type { Piece } from "@devotional/library";
import { memo } from "react";
import { PieceView } from "@/components/scripture/PieceView";
import { Card } from "@/components/ui/card";
import { regionNamed } from "@/components/ui/region";

/** Memoised, since Today renders again every minute. */
export const PassageCard = memo(({ piece }: { piece: Piece }) => (
  <Card
    className="rounded-hero p-6 pb-4 shadow-hero"
    {...regionNamed("Passage of the day")}
  >
    <PieceView isQuote piece={piece} />
  </Card>
));
