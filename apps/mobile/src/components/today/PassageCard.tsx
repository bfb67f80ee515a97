import type { CivilDate } from "@devotional/almanac";
import { PieceView } from "@/components/scripture/PieceView";
import { Card } from "@/components/ui/card";
import { regionNamed } from "@/components/ui/region";
import { passageOn } from "@/lib/db/day-plan";

export const PassageCard = ({ date }: { date: CivilDate }) => (
  <Card
    className="rounded-hero p-6 pb-4 shadow-hero"
    {...regionNamed("Passage of the day")}
  >
    <PieceView isQuote piece={passageOn(date)} />
  </Card>
);
