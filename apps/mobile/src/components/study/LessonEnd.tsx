import type {
  CourseWithProgress,
  LessonWithProgress,
} from "@devotional/library";
import { StackActions, useNavigation } from "@react-navigation/native";
import Check from "lucide-react-native/icons/check";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useSetLessonComplete } from "@/lib/db/courses";

interface Props {
  course: CourseWithProgress;
  lesson: LessonWithProgress;
}

/** The button that ends a lesson, and afterwards the ways on. */
export function LessonEnd({ course, lesson }: Props) {
  const navigation = useNavigation();
  const courseId = course.id;
  const setComplete = useSetLessonComplete({ courseId, lessonId: lesson.id });

  if (!lesson.isComplete) {
    // The room beneath is where the way on appears, in sight without scrolling.
    return (
      <View className="min-h-44">
        <Button
          className="min-h-14 rounded-card"
          label="Mark complete"
          onPress={() => setComplete(true)}
        />
      </View>
    );
  }

  const following = course.lessons[lesson.number];
  return (
    <View className="gap-3">
      <View className="min-h-14 flex-row flex-wrap content-center items-center justify-between">
        <View className="shrink flex-row items-center gap-2">
          <Icon icon={Check} tone="action" />
          <Text className="shrink" tone="action" variant="strong">
            {course.next ? "Completed" : "You have finished this course"}
          </Text>
        </View>
        <Button
          accessibilityHint="Marks this lesson as not complete"
          label="Undo"
          onPress={() => setComplete(false)}
          variant="plain"
        />
      </View>
      {following ? (
        <Button
          label={`Next: ${following.title}`}
          // Replaced, so that the new lesson opens at its top and Back leads to the course.
          onPress={() =>
            navigation.dispatch(
              StackActions.replace("Lesson", {
                courseId,
                lessonId: following.id,
              })
            )
          }
        />
      ) : null}
      <Button
        label="Back to the course"
        onPress={() =>
          navigation.dispatch(StackActions.popTo("Course", { courseId }))
        }
        variant={following ? "plain" : "outline"}
      />
    </View>
  );
}
