import { type Hit, type Query, snippetOf } from "@devotional/library/search";
import { useMemo } from "react";
import { Extract } from "@/components/scripture/Extract";
import { MatchedText } from "@/components/scripture/MatchedText";
import { CARD } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { cn } from "@/lib/theme/cn";

interface Props {
  hit: Hit;
  onPress: () => void;
  query: Query;
}

export function HitRow({ hit, query, onPress }: Props) {
  const runs = useMemo(() => snippetOf(hit.text, query), [hit.text, query]);
  return (
    <Touchable
      className={cn(CARD, "mb-3 gap-1 px-4 py-3")}
      onPress={onPress}
      testID="hit"
    >
      <Text className="font-medium" tone="ink" variant="caption">
        {[...new Set([hit.bookTitle, hit.sectionTitle])].join(" · ")}
      </Text>
      <Extract>
        <MatchedText runs={runs} />
      </Extract>
      {hit.author ? <Text variant="caption">{hit.author}</Text> : null}
    </Touchable>
  );
}
