import type { Course } from "@devotional/library";
import LibraryBig from "lucide-react-native/icons/library-big";
import { View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";

export function FullLibraryNote({ course: { lessons } }: { course: Course }) {
  const { length } = lessons.filter((lesson) => lesson.needsFullLibrary);
  if (length === 0) {
    return null;
  }
  return (
    <View className="flex-row items-center gap-2">
      <Icon icon={LibraryBig} size={16} />
      <Text className="flex-1" variant="caption">
        {length === lessons.length
          ? "Part of each lesson needs the full library."
          : `Parts of ${length} lessons need the full library.`}
      </Text>
    </View>
  );
}
