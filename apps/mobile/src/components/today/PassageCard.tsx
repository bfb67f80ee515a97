import type { CivilDate } from "@devotional/almanac";
import { useQuery } from "@tanstack/react-query";
import { PieceView } from "@/components/scripture/PieceView";
import { Card } from "@/components/ui/card";
import { QueryState } from "@/components/ui/query-state";
import { dayPlanQuery } from "@/lib/db/day-plan";

export function PassageCard({ date }: { date: CivilDate }) {
  const plan = useQuery(dayPlanQuery(date));
  return (
    <Card
      aria-label="Passage of the day"
      className="rounded-hero p-6 pb-4 shadow-hero"
      role="region"
    >
      <QueryState query={plan} what="today’s passage">
        {({ passage }) => <PieceView isQuote piece={passage} />}
      </QueryState>
    </Card>
  );
}
