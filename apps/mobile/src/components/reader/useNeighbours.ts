import type { Prayer, Section } from "@devotional/library";
import { authorAndLength } from "@/components/prayer-book/PrayerRow";
import { usePrayerTopic } from "@/lib/db/prayers";

const neighbourOf = (prayer?: Prayer) =>
  prayer
    ? {
        firstParagraphId: prayer.firstParagraphId,
        title: prayer.name ?? authorAndLength(prayer),
      }
    : null;

/** A section's neighbours: in the topic that it was opened from, or else in its book. */
export function useNeighbours(
  section: Section,
  topicId?: string
): Pick<Section, "previous" | "next"> {
  const prayers = usePrayerTopic(topicId).data?.prayers ?? [];
  const at = prayers.findIndex(({ id }) => id === section.id);
  return at < 0
    ? section
    : {
        previous: neighbourOf(prayers[at - 1]),
        next: neighbourOf(prayers[at + 1]),
      };
}
