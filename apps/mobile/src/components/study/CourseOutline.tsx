import type {
  CourseWithProgress,
  LessonWithProgress,
} from "@devotional/library";
import { useNavigation } from "@react-navigation/native";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { Button } from "@/components/ui/button";
import { Card, Group } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Row } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { CourseProgress } from "./CourseProgress";
import { FullLibraryNote } from "./FullLibraryNote";

function captionOf({
  number,
  isComplete,
  needsFullLibrary,
}: LessonWithProgress) {
  if (isComplete) {
    return `Lesson ${number} · Complete`;
  }
  return `Lesson ${number}${needsFullLibrary ? " · Partly in the full library" : ""}`;
}

export function CourseOutline({ course }: { course: CourseWithProgress }) {
  const navigation = useNavigation();
  const { next, completedCount } = course;
  const open = ({ id }: LessonWithProgress) =>
    navigation.navigate("Lesson", { courseId: course.id, lessonId: id });

  return (
    <>
      <Text className="px-1 pb-1" level={2} variant="title">
        {course.title}
      </Text>
      <Card className="gap-4">
        <Text>{course.summary}</Text>
        <FullLibraryNote course={course} />
        <CourseProgress course={course} />
        {next ? (
          <Button
            label={
              completedCount === 0
                ? "Begin the course"
                : `Continue with lesson ${next.number}`
            }
            onPress={() => open(next)}
          />
        ) : null}
      </Card>
      <Group
        note="The introductions and questions are this app’s own words, and are not authoritative."
        title="Lessons"
      >
        {course.lessons.map((lesson) => (
          <Row
            caption={captionOf(lesson)}
            key={lesson.id}
            onPress={() => open(lesson)}
            title={lesson.title}
            trailing={
              lesson.isComplete ? (
                <Icon icon={CircleCheck} tone="action" />
              ) : undefined
            }
          />
        ))}
      </Group>
    </>
  );
}
