import type { CivilDate } from "@devotional/almanac";
import { PieceView } from "@/components/scripture/PieceView";
import { Card } from "@/components/ui/card";
import { passageOn } from "@/lib/db/passages";

export const PassageCard = ({ date }: { date: CivilDate }) => (
  <Card
    aria-label="Passage of the day"
    className="rounded-hero p-6 pb-4 shadow-hero"
    role="region"
  >
    <PieceView isQuote piece={passageOn(date)} />
  </Card>
);
