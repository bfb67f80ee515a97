import { formatCivil } from "@devotional/almanac";
import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { CARD } from "@/components/ui/card";
import { Chip } from "@/components/ui/chip";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { cn } from "@/lib/theme/cn";

interface Props {
  excerpt: string;
  id: string;
  localDate: string;
  tag?: "Draft" | "Earlier version";
}

export function EntryCard({ id, localDate, excerpt, tag }: Props) {
  const navigation = useNavigation();
  return (
    <Touchable
      className={cn(CARD, "gap-1 p-4")}
      onPress={() => navigation.navigate("Entry", { id })}
    >
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text className="shrink font-medium" variant="caption">
          {formatCivil(localDate)}
        </Text>
        {tag ? (
          <Chip accent={tag === "Draft" ? "dawn" : undefined} label={tag} />
        ) : null}
      </View>
      <Text numberOfLines={3}>{excerpt}</Text>
    </Touchable>
  );
}
