import { textOf } from "@devotional/library";
import { useQuery } from "@tanstack/react-query";
import BookOpen from "lucide-react-native/icons/book-open";
import { View } from "react-native";
import { Extract } from "@/components/scripture/Extract";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { citedTextQuery } from "@/lib/db/day-plan";
import { sourceOf } from "@/lib/db/journal";

interface Props {
  reference: string;
}

/** A passage that this library cannot find is shown by its bare reference. */
function usePassage(reference: string) {
  const { data, status } = useQuery(citedTextQuery(reference));
  const unknown = status === "pending" ? " " : reference;
  return { cited: data, source: data ? sourceOf(data) : unknown };
}

export function PassageSource({ reference }: Props) {
  return (
    <View className="flex-row items-center gap-2 pt-1">
      <Icon icon={BookOpen} size={14} />
      <Text className="shrink" variant="caption">
        {usePassage(reference).source}
      </Text>
    </View>
  );
}

/** The whole of the passage that an entry reflects on. Its source comes first, since a long one scrolls. */
export function EntryPassage({ reference }: Props) {
  const { cited, source } = usePassage(reference);
  return (
    <View className="mx-4 mb-2 gap-1 border-edge border-l-2 pl-3">
      <Text variant="caption">
        {source}
        {cited?.piece === null ? " (in the full library)" : null}
      </Text>
      {cited?.piece ? <Extract>{textOf(cited.piece)}</Extract> : null}
    </View>
  );
}
