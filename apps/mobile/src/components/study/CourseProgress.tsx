import type { CourseWithProgress } from "@devotional/library";
import { View } from "react-native";
import { Text } from "@/components/ui/text";
import { cn } from "@/lib/theme/cn";

function describe({
  lessons,
  completedCount,
  next,
}: CourseWithProgress): string {
  if (!next) {
    return `All ${lessons.length} lessons complete`;
  }
  return completedCount === 0
    ? `${lessons.length} lessons`
    : `${completedCount} of ${lessons.length} lessons complete`;
}

/** A dash for each lesson, and the same in words. */
export function CourseProgress({ course }: { course: CourseWithProgress }) {
  return (
    <View className="gap-2">
      <View aria-hidden className="flex-row gap-1">
        {course.lessons.map(({ id, isComplete }) => (
          <View
            className={cn(
              "h-1 flex-1 rounded-full",
              isComplete ? "bg-action" : "bg-hairline"
            )}
            key={id}
          />
        ))}
      </View>
      <Text variant="caption">{describe(course)}</Text>
    </View>
  );
}
