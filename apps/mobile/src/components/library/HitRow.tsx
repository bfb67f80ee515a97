import type { Prayer } from "@devotional/library";
import {
  type Hit,
  markMatches,
  type Query,
  queryAsFound,
  snippetOf,
} from "@devotional/library/search";
import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { Keyboard } from "react-native";
import { authorAndLength } from "@/components/prayer-book/PrayerRow";
import { Extract } from "@/components/scripture/Extract";
import { MatchedText } from "@/components/scripture/MatchedText";
import { CARD } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { cn } from "@/lib/theme/cn";

interface Props {
  hit: Hit;
  /** Given if the hit stands for a whole prayer. */
  prayer?: Prayer;
  query: Query;
}

const NO_WORDS: Query = { terms: [] };

function sourceOf({ bookTitle, sectionTitle, printedNumber }: Hit): string {
  const source = [...new Set([bookTitle, sectionTitle])].join(" · ");
  // A Hidden Word's number is in its title already.
  return printedNumber && !source.endsWith(` ${printedNumber}`)
    ? `${source} · ¶${printedNumber}`
    : source;
}

export const HitRow = memo(({ hit, prayer, query }: Props) => {
  const navigation = useNavigation();
  // The "for" of "prayer for healing" is not something to point out.
  const marked = hit.isNamed && query.terms.length > 1 ? NO_WORDS : query;
  const caption = prayer ? authorAndLength(prayer) : hit.author;

  function read() {
    Keyboard.dismiss();
    const search = queryAsFound(hit.text, marked);
    navigation.navigate("Reader", {
      paragraphId: hit.paragraphId,
      ...(search ? { search } : prayer && { isReading: false }),
    });
  }

  return (
    <Touchable
      className={cn(CARD, "mb-3 gap-1 px-4 py-3")}
      onPress={read}
      testID="hit"
    >
      <Text className="font-medium" tone="ink" variant="caption">
        {prayer ? (
          <MatchedText runs={markMatches(prayer.citation, marked)} />
        ) : (
          sourceOf(hit)
        )}
      </Text>
      <Extract>
        <MatchedText runs={snippetOf(prayer?.firstLine ?? hit.text, marked)} />
      </Extract>
      {caption ? <Text variant="caption">{caption}</Text> : null}
    </Touchable>
  );
});
